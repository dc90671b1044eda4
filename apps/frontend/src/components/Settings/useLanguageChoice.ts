import { useDevice } from "../../contexts/device";
import { LANGUAGES, useTranslation } from "../../i18n";
import type { Choice } from "../../ui";

const OPTIONS = LANGUAGES.map(({ code, name }) => ({
  value: code,
  label: name,
}));

interface LanguageChoice {
  label: string;
  options: Choice<string>[];
  value: string;
  /** What the current language calls itself. */
  name: string;
  onChange: (locale: string) => Promise<void>;
}

/** The app's language as props for a picker. A choice applies at once. */
export function useLanguageChoice(): LanguageChoice {
  const { t, i18n } = useTranslation("shell");
  const device = useDevice();
  const { language } = i18n;
  return {
    label: t("settings.language"),
    options: OPTIONS,
    value: language,
    name: OPTIONS.find(({ value }) => value === language)?.label ?? language,
    onChange: (locale) => device.chooseAppearance({ locale }),
  };
}
