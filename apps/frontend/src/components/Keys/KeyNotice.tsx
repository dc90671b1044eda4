import { observer } from "mobx-react";
import { DevicesIcon } from "phosphor-react-native/src/icons/Devices";
import { KeyIcon } from "phosphor-react-native/src/icons/Key";
import { LockKeyIcon } from "phosphor-react-native/src/icons/LockKey";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { paths } from "../../paths";
import { Notice, openSheet } from "../../ui";
import { goTo } from "../Shell/goTo";
import { ApproveLinkPage } from "./ApproveLinkPage";

/** Other devices that are waiting for this one to let them in. */
export const LinkRequests = observer(function LinkRequests() {
  const { t } = useTranslation("keys");
  const { keys } = useProfile();
  if (keys.status !== "linked") return null;
  return keys.links.requests.map((request) => {
    function review() {
      openSheet({
        title: t("approve.title"),
        content: (sheet) => <ApproveLinkPage asked={request} sheet={sheet} />,
      });
    }
    return (
      <Notice
        key={request.commitment}
        intent="warning"
        icon={DevicesIcon}
        text={t("approve.asks", { name: request.name ?? t("unnamedDevice") })}
        action={{ label: t("approve.review"), onPress: review }}
      />
    );
  });
});

/** The most pressing thing that the user's keys need, if any. */
export const KeyNotice = observer(function KeyNotice() {
  const { t } = useTranslation("keys");
  const { keys, dms } = useProfile();
  const leadTo = (page: string, label: string) => ({
    label,
    onPress: () => goTo(paths.settings(page)),
  });

  if (keys.status === "unknown") return null;
  if (keys.status === "unlinked") {
    return (
      <Notice
        intent="warning"
        icon={LockKeyIcon}
        text={t("locked.short")}
        action={leadTo("devices", t("locked.action"))}
      />
    );
  }
  if (keys.links.requests.length > 0) return <LinkRequests />;
  // Asked only once there is something to lose.
  if (keys.recoveryKeyMadeAt || dms.all.length === 0) return null;
  return (
    <Notice
      intent="brand"
      icon={KeyIcon}
      text={t("recovery.reminder")}
      action={leadTo("recovery-key", t("recovery.setUp"))}
    />
  );
});
