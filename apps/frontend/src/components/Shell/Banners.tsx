import { observer } from "mobx-react";
import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { Notice, useTheme } from "../../ui";
import { restartApp, useHasUpdate } from "./installedApp";

export const OfflineBanner = observer(function OfflineBanner() {
  const { t } = useTranslation(["shell", "common", "errors"]);
  const { largeText, wide } = useTheme();
  const { link } = useProfile();
  if (link.isOutdated)
    return <Notice banner intent="warning" text={t("errors:app_too_old")} />;
  if (!link.isOffline) return null;
  return (
    <Notice
      banner
      intent="warning"
      icon={WifiSlashIcon}
      text={t(largeText && !wide ? "common:offline" : "offline.banner")}
      action={
        link.hasNetwork
          ? { label: t("offline.reconnect"), onPress: link.retry }
          : undefined
      }
    />
  );
});

export function UpdateBanner() {
  const { t } = useTranslation("shell");
  if (!useHasUpdate()) return null;
  return (
    <Notice
      banner
      text={t("update")}
      action={{ label: t("restart"), onPress: () => restartApp() }}
    />
  );
}
