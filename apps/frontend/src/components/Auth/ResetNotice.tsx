import { LockKeyIcon } from "phosphor-react-native/src/icons/LockKey";
import { useTranslation } from "../../i18n";
import { Notice } from "../../ui";

/** What a password reset means for direct messages. */
export function ResetNotice() {
  const { t } = useTranslation("account");
  return (
    <Notice
      icon={LockKeyIcon}
      title={t("reset.dms")}
      text={t("reset.dmsHint")}
    />
  );
}
