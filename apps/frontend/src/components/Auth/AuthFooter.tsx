import { router } from "expo-router";
import { GlobeHemisphereWestIcon } from "phosphor-react-native/src/icons/GlobeHemisphereWest";
import { useTranslation } from "../../i18n";
import { paths } from "../../paths";
import { Button, openChoices, Row } from "../../ui";
import { useLanguageChoice } from "../Settings/useLanguageChoice";
import type { Errand } from "./errand";

const QUIET = { look: "bare", intent: "neutral", size: "sm" } as const;

/** The language, and a way back for someone who was adding an account. */
export function AuthFooter({ errand }: { errand: Errand }) {
  const { t } = useTranslation();
  const { name, ...choice } = useLanguageChoice();
  return (
    <Row wrap justify="center">
      <Button
        {...QUIET}
        icon={GlobeHemisphereWestIcon}
        label={name}
        aria-label={t("labelled", { label: choice.label, value: name })}
        onPress={(anchor) => openChoices({ ...choice, anchor })}
      />
      {!!errand.beside && (
        <Button
          {...QUIET}
          label={t("cancel")}
          onPress={() => router.replace(paths.home)}
        />
      )}
    </Row>
  );
}
