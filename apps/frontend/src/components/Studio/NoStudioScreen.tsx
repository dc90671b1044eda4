import { router } from "expo-router";
import { DesktopIcon } from "phosphor-react-native/src/icons/Desktop";
import { useTranslation } from "../../i18n";
import { paths } from "../../paths";
import { Button, EmptyState, Header, Screen } from "../../ui";

/** For a phone, or a browser that cannot run the studio. */
export function NoStudioScreen() {
  const { t } = useTranslation("studio");
  return (
    <Screen
      scroll
      center
      header={
        <Header
          title={t("title")}
          onBack={() => router.dismissTo(paths.home)}
        />
      }
    >
      <EmptyState
        icon={DesktopIcon}
        title={t("unsupported.title")}
        description={t("unsupported.hint")}
      >
        <Button
          label={t("deck.title")}
          onPress={() => router.replace(paths.streamDeck)}
        />
        <Button
          look="tinted"
          label={t("camera.title")}
          onPress={() => router.replace(paths.phoneCamera)}
        />
      </EmptyState>
    </Screen>
  );
}
