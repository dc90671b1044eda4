import { PaletteIcon } from "phosphor-react-native/src/icons/Palette";
import { SignOutIcon } from "phosphor-react-native/src/icons/SignOut";
import { TranslateIcon } from "phosphor-react-native/src/icons/Translate";
import { useDevice } from "../../contexts/device";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { AppearancePage } from "./AppearancePage";
import { askToSignOut } from "./askToSignOut";
import { LanguagePage } from "./LanguagePage";
import type { SettingsGroup } from "./settings.types";
import { useLanguageChoice } from "./useLanguageChoice";

/** The user's settings, a page to an entry. */
export function useSettingsGroups(): SettingsGroup[] {
  const { t } = useTranslation("shell");
  const device = useDevice();
  const profile = useProfile();
  const language = useLanguageChoice();
  return [
    {
      title: t("settings.app"),
      entries: [
        {
          id: "appearance",
          title: t("appearance.title"),
          icon: PaletteIcon,
          render: () => <AppearancePage />,
        },
        {
          id: "language",
          title: language.label,
          value: language.name,
          icon: TranslateIcon,
          render: () => <LanguagePage />,
        },
      ],
    },
    {
      entries: [
        {
          id: "sign-out",
          title: t("signOut.title"),
          icon: SignOutIcon,
          danger: true,
          onPress: () => askToSignOut(device, profile),
        },
      ],
    },
  ];
}
