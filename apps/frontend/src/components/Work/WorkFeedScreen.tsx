import { router } from "expo-router";
import { GitPullRequestIcon } from "phosphor-react-native/src/icons/GitPullRequest";
import { PlugsIcon } from "phosphor-react-native/src/icons/Plugs";
import { useTranslation } from "../../i18n";
import { paths } from "../../paths";
import { Column, Header, IconButton, Screen, useIsWide } from "../../ui";
import { useShell } from "../Shell/useShell";
import { openWorkItem } from "./openWorkItem";
import { WorkBrowser } from "./WorkBrowser";

const MAX_WIDTH_PT = 840;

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
      <Column flex self="center" width="100%" maxWidth={MAX_WIDTH_PT}>
        <WorkBrowser onChoose={openWorkItem} />
      </Column>
    </Screen>
  );
}
