import { router } from "expo-router";
import { GitPullRequestIcon } from "phosphor-react-native/src/icons/GitPullRequest";
import { PlugsIcon } from "phosphor-react-native/src/icons/Plugs";
import { useTranslation } from "../../i18n";
import { paths } from "../../paths";
import { Header, IconButton, Screen, useIsWide } from "../../ui";
import { useShell } from "../Shell/useShell";
import { openWorkItem } from "./openWorkItem";
import { WorkBrowser } from "./WorkBrowser";

export function WorkFeedScreen() {
  const { t } = useTranslation(["work", "live"]);
  const { showList } = useShell();
  const wide = useIsWide();
  const header = (
    <Header
      icon={GitPullRequestIcon}
      title={t("feed.title")}
      onBack={wide ? undefined : showList}
      actions={
        <IconButton
          icon={PlugsIcon}
          label={t("live:integrations.title")}
          onPress={() => router.push(paths.settings("integrations"))}
        />
      }
    />
  );
  return (
    <Screen edges={["bottom"]} header={header}>
      <WorkBrowser onChoose={openWorkItem} />
    </Screen>
  );
}
