import { isWorkAccount } from "@bandstand/protocol";
import { router, usePathname } from "expo-router";
import { GitPullRequestIcon } from "phosphor-react-native/src/icons/GitPullRequest";
import { useTranslation } from "../../i18n";
import { paths } from "../../paths";
import { Notice } from "../../ui";
import { SidebarRow } from "../Channels/SidebarRow";
import { useLinkedAccounts } from "../Integrations/useLinkedAccounts";
import { goTo } from "../Shell/goTo";
import { hostOf } from "./looks";

export function WorkFeedRow() {
  const { t } = useTranslation("work");
  return (
    <SidebarRow
      name={t("feed.title")}
      icon={GitPullRequestIcon}
      selected={usePathname() === paths.work}
      onPress={() => goTo(paths.work)}
    />
  );
}

/** A connection fails while nobody is looking, and only its owner can mend it. */
export function ExpiredToolBanner() {
  const { t } = useTranslation("work");
  const expired = useLinkedAccounts().data?.accounts.find(
    (account) => account.status === "expired" && isWorkAccount(account),
  );
  if (!expired) return null;
  return (
    <Notice
      banner
      intent="warning"
      text={t("tools.expired", { host: hostOf(expired.address) })}
      action={{
        label: t("tools.reconnect"),
        onPress: () => router.push(paths.settings("integrations")),
      }}
    />
  );
}
