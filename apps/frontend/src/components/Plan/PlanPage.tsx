import { observer } from "mobx-react";
import { DesktopIcon } from "phosphor-react-native/src/icons/Desktop";
import { MusicNoteIcon } from "phosphor-react-native/src/icons/MusicNote";
import { StarIcon } from "phosphor-react-native/src/icons/Star";
import { Platform } from "react-native";
import { useProfile } from "../../contexts/profile";
import { useAnswer, useServerEvent } from "../../hooks/useApi";
import { formatDate, useTranslation } from "../../i18n";
import { Card, Column, Icon, Notice, Row, Text, useIsWide } from "../../ui";
import { useHostInfo } from "../Auth/useHostInfo";
import { Unloaded } from "../Lists/Unloaded";
import { SettingsPage } from "../Settings/SettingsPage";
import { ManagePlan } from "./ManagePlan";
import { PlanTable } from "./PlanTable";

const EMBLEM_PT = 52;

export const PlanPage = observer(function PlanPage() {
  const { t } = useTranslation(["account", "errors"]);
  const { account, host } = useProfile();
  const isDesktop = useIsWide() && Platform.OS === "web";
  const hostInfo = useHostInfo(host);
  const { data, error, refetch } = useAnswer("getPlan", {});
  useServerEvent("account.update", () => refetch());
  const plan = account?.plan ?? "free";
  const isPaid = plan === "paid";

  function comparison() {
    if (data)
      return <PlanTable current={plan} paidQuotaBytes={data.paidQuotaBytes} />;
    return <Unloaded compact query={{ error, refetch }} />;
  }

  return (
    <SettingsPage>
      <Card gap={4}>
        <Row gap={4}>
          <Column
            center
            width={EMBLEM_PT}
            height={EMBLEM_PT}
            radius="xl"
            tint="brand"
          >
            <Icon
              glyph={isPaid ? StarIcon : MusicNoteIcon}
              size={26}
              tone="brand"
            />
          </Column>
          <Column flex>
            <Text role="heading" aria-level={2} variant="title">
              {t(`plan.current.${plan}`)}
            </Text>
            <Text variant="small" tone="muted">
              {isPaid && data?.endsAt
                ? t("plan.until", { date: formatDate(data.endsAt) })
                : t(`plan.about.${plan}`)}
            </Text>
          </Column>
        </Row>
        {isDesktop ? (
          <ManagePlan isPaid={isPaid} />
        ) : (
          <Notice
            intent="neutral"
            icon={DesktopIcon}
            title={t("plan.onDesktop")}
            text={t("plan.onDesktopHint")}
          />
        )}
      </Card>
      {comparison()}
      {hostInfo?.hasAi === false && <Notice text={t("errors:ai_not_set_up")} />}
    </SettingsPage>
  );
});
