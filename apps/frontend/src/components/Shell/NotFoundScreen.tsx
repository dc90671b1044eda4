import { router } from "expo-router";
import { SignpostIcon } from "phosphor-react-native/src/icons/Signpost";
import { useTranslation } from "../../i18n";
import { paths } from "../../paths";
import { Button, EmptyState, Screen } from "../../ui";
import { DocumentTitle } from "./DocumentTitle";

export function NotFoundScreen() {
  const { t } = useTranslation("shell");
  return (
    <Screen scroll center>
      <DocumentTitle parts={[t("notFound.title")]} />
      <EmptyState
        icon={SignpostIcon}
        title={t("notFound.title")}
        description={t("notFound.hint")}
      >
        <Button
          label={t("goHome")}
          onPress={() => router.replace(paths.home)}
        />
      </EmptyState>
    </Screen>
  );
}
