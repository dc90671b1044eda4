import { Refusal } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { DesktopIcon } from "phosphor-react-native/src/icons/Desktop";
import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash";
import { useProfile } from "../../contexts/profile";
import { describeError, useTranslation } from "../../i18n";
import type { Remote } from "../../stores/studio/phone/Remote";
import {
  Button,
  Card,
  EmptyState,
  ErrorState,
  Notice,
  openSheet,
  SkeletonRows,
} from "../../ui";
import { nameOf } from "./LinkRow";
import { pairPage } from "./pairing";

/** Says why the desktop cannot be used just now, and what to do about it. */
export const LinkNotice = observer(function LinkNotice({
  remote,
}: {
  remote: Remote;
}) {
  const { t } = useTranslation(["studio", "common"]);
  const { link } = useProfile();
  const { desktops, desktop, state, deck, loadError } = remote;
  if (link.isOffline) {
    return (
      <Notice
        intent="warning"
        icon={WifiSlashIcon}
        title={t("common:offline")}
        text={t("common:offlineHint")}
      />
    );
  }
  if (!desktops) {
    return loadError ? (
      <ErrorState compact error={loadError} onRetry={remote.load} />
    ) : (
      <SkeletonRows count={1} />
    );
  }
  if (!desktop) {
    return (
      <Card p={0}>
        <EmptyState
          compact
          icon={DesktopIcon}
          title={t("link.none")}
          description={t("link.noneHint")}
        >
          <Button
            label={t("pair.withDesktop")}
            onPress={() => openSheet(pairPage(remote))}
          />
        </EmptyState>
      </Card>
    );
  }
  const name = nameOf(desktop);
  if (state === "paired") return <Notice text={t("link.waiting", { name })} />;
  if (state === "lost")
    return <Notice intent="warning" text={t("link.lost", { name })} />;
  const code = deck?.fault ?? (deck?.isReady ? null : "obs_not_connected");
  if (!code) return null;
  return (
    <Notice
      intent="warning"
      text={describeError(Refusal.from({ code, message: code }))}
    />
  );
});
