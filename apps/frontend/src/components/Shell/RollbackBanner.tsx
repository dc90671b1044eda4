import { observer } from "mobx-react";
import { useProfile } from "../../contexts/profile";
import { formatDateTime, useTranslation } from "../../i18n";
import { Notice } from "../../ui";
import { restartApp } from "./installedApp";

export const RollbackBanner = observer(function RollbackBanner() {
  const { t } = useTranslation("shell");
  const { rollback } = useProfile();
  if (!rollback.pending) return null;

  async function accept(): Promise<void> {
    await rollback.accept();
    await restartApp();
  }
  const time = formatDateTime(rollback.pending.backupAt);
  return (
    <Notice
      banner
      intent="warning"
      text={t("rollback.banner", { time })}
      action={{ label: t("rollback.accept"), onPress: accept }}
    />
  );
});
