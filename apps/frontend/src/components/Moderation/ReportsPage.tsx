import { observer } from "mobx-react";
import { ShieldCheckIcon } from "phosphor-react-native/src/icons/ShieldCheck";
import { useTranslation } from "../../i18n";
import { Column, EmptyState, SkeletonRows, SPACE_PT } from "../../ui";
import { PagedList } from "../Lists/PagedList";
import { ListPage } from "../ServerSettings/ListPage";
import type { ServerPageProps } from "../ServerSettings/page.types";
import { ReportCard } from "./ReportCard";
import { useReports } from "./useReports";

export const ReportsPage = observer(function ReportsPage({
  server,
}: ServerPageProps) {
  const { t } = useTranslation("community");
  const query = useReports(server);
  const count = query.data?.pages[0]?.total;
  return (
    <ListPage subtitle={count ? t("reports.waiting", { count }) : undefined}>
      <PagedList
        query={query}
        itemsOf={(page) =>
          page.reports.map((report) => ({ id: report.message.id, report }))
        }
        renderItem={({ item }) => (
          <Column px={4} py={2}>
            <ReportCard server={server} report={item.report} />
          </Column>
        )}
        contentContainerStyle={{ paddingVertical: 2 * SPACE_PT }}
        skeleton={<SkeletonRows avatar={36} />}
        empty={
          <EmptyState
            icon={ShieldCheckIcon}
            intent="success"
            title={t("reports.empty")}
            description={t("reports.emptyHint")}
          />
        }
      />
    </ListPage>
  );
});
