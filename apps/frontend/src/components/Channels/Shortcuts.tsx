import { router } from "expo-router";
import { observer } from "mobx-react";
import { FlagIcon } from "phosphor-react-native/src/icons/Flag";
import { HandPalmIcon } from "phosphor-react-native/src/icons/HandPalm";
import type { ComponentType } from "react";
import { useTranslation } from "../../i18n";
import { paths } from "../../paths";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import { Badge } from "../../ui";
import { useReports } from "../Moderation/useReports";
import { PlanningShortcuts } from "../Planning/mounts";
import { SidebarRow } from "./SidebarRow";

interface Props {
  server: JoinedServer;
}

const Reports = observer(function Reports({ server }: Props) {
  const { t } = useTranslation("community");
  const count = useReports(server).data?.pages[0]?.total ?? 0;
  if (count === 0 || !server.can("kick")) return null;
  return (
    <SidebarRow
      icon={FlagIcon}
      name={t("pages.reports")}
      onPress={() => router.push(paths.serverSettings(server.id, "reports"))}
    >
      <Badge
        intent="warning"
        count={count}
        label={t("reports.waiting", { count })}
      />
    </SidebarRow>
  );
});

/** A pause is easily forgotten once the raid is over. */
const JoinsPaused = observer(function JoinsPaused({ server }: Props) {
  const { t } = useTranslation("community");
  if (!server.info.joinsPaused || !server.can("kick")) return null;
  return (
    <SidebarRow
      icon={HandPalmIcon}
      name={t("safety.joinsArePaused")}
      onPress={() => router.push(paths.serverSettings(server.id, "safety"))}
    />
  );
});

/** The rows above the channels. Each decides whether it shows. */
const SHORTCUTS: Record<string, ComponentType<Props>> = {
  PlanningShortcuts,
  Reports,
  JoinsPaused,
};

export function Shortcuts({ server }: Props) {
  return Object.entries(SHORTCUTS).map(([name, Shortcut]) => (
    <Shortcut key={name} server={server} />
  ));
}
