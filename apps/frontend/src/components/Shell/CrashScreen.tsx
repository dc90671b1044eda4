import type { ErrorBoundaryProps } from "expo-router";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import { useDevice } from "../../contexts/device";
import { useTranslation } from "../../i18n";
import { Button, EmptyState, KitProvider, Screen, Text } from "../../ui";
import { restartApp } from "./installedApp";

/** Stands in for the whole app, theme included, when a screen cannot be drawn or fetched. */
export function CrashScreen({ error }: ErrorBoundaryProps) {
  const { t } = useTranslation("shell");
  const { theme, textScale } = useDevice().appearance;
  return (
    <KitProvider themeId={theme} textScale={textScale}>
      <Screen scroll center>
        <EmptyState
          icon={WarningIcon}
          intent="danger"
          title={t("crash.title")}
          description={t("crash.hint")}
        >
          <Button label={t("restart")} onPress={() => restartApp()} />
        </EmptyState>
        <Text selectable variant="code" tone="muted" align="center" lines={4}>
          {error.message}
        </Text>
      </Screen>
    </KitProvider>
  );
}
