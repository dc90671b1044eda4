import { observer } from "mobx-react";
import { BellIcon } from "phosphor-react-native/src/icons/Bell";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { Badge, IconButton } from "../../ui";
import { openInbox } from "./openInbox";

/** The bell, with the unread mentions of every server. */
export const InboxButton = observer(function InboxButton() {
  const { t } = useTranslation(["boards", "common"]);
  const { mentions: count } = useProfile().unreads.badgeWhere(
    ({ serverId }) => serverId !== undefined,
  );
  const label = t("inbox.title");
  return (
    <IconButton
      icon={BellIcon}
      label={
        count > 0
          ? t("common:labelled", { label, value: t("mentions", { count }) })
          : label
      }
      tooltip={label}
      badge={<Badge count={count} />}
      onPress={openInbox}
    />
  );
});
