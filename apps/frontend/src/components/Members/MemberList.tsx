import { FlashList } from "@shopify/flash-list";
import { observer } from "mobx-react";
import { useProfile } from "../../contexts/profile";
import { formatNumber, useTranslation } from "../../i18n";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import {
  Column,
  ErrorState,
  Header,
  OfflineState,
  Screen,
  SkeletonRows,
  Text,
  useIsWide,
} from "../../ui";
import { Afterwards } from "../Shell/Afterwards";
import { useShell } from "../Shell/useShell";
import { MemberRow } from "./MemberRow";
import { useMembers } from "./useMembers";

interface Props {
  server: JoinedServer;
}

const Rows = observer(function Rows({ server }: Props) {
  const { t } = useTranslation("shell");
  const { link } = useProfile();
  const { entries, query } = useMembers(server);

  const failure = link.isOffline ? (
    <OfflineState compact />
  ) : (
    <ErrorState compact error={query.error} onRetry={query.refetch} />
  );
  const isLoading = query.isPending || query.hasNextPage;
  const progress = isLoading ? (
    <SkeletonRows count={entries.length > 0 ? 2 : 6} avatar={36} />
  ) : null;

  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => ("userId" in entry ? entry.userId : entry.group)}
      getItemType={(entry) => ("userId" in entry ? "member" : "heading")}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 8, paddingBottom: 8 }}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetchingNextPage)
          void query.fetchNextPage();
      }}
      ListFooterComponent={query.isError ? failure : progress}
      renderItem={({ item }) =>
        "userId" in item ? (
          <MemberRow server={server} {...item} />
        ) : (
          <Column px={2} pt={4} pb={1}>
            <Text role="heading" aria-level={2} variant="overline" tone="muted">
              {t(`members.${item.group}`, {
                total: formatNumber(item.total),
              })}
            </Text>
          </Column>
        )
      }
    />
  );
});

export function MemberList({ server }: Props) {
  const { t } = useTranslation("shell");
  const wide = useIsWide();
  const { closeSide } = useShell();
  const header = (
    <Header title={t("members.title")} onBack={wide ? undefined : closeSide} />
  );
  return (
    <Screen edges={["bottom"]} header={header}>
      <Afterwards>
        <Rows server={server} />
      </Afterwards>
    </Screen>
  );
}
