import { DevicesIcon } from "phosphor-react-native/src/icons/Devices";
import { FolderIcon } from "phosphor-react-native/src/icons/Folder";
import { GlobeHemisphereWestIcon } from "phosphor-react-native/src/icons/GlobeHemisphereWest";
import { KeyIcon } from "phosphor-react-native/src/icons/Key";
import { PaletteIcon } from "phosphor-react-native/src/icons/Palette";
import { PlugsIcon } from "phosphor-react-native/src/icons/Plugs";
import { SignOutIcon } from "phosphor-react-native/src/icons/SignOut";
import { UserCircleIcon } from "phosphor-react-native/src/icons/UserCircle";
import { useDevice } from "../../contexts/device";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { IntegrationsPage } from "../Integrations/IntegrationsPage";
import { LinkedDevices } from "../Keys/LinkedDevices";
import { RecoveryKeySettings } from "../Keys/RecoveryKeySettings";
import { MyFilesPage } from "../MyFiles/MyFilesPage";
import { EditProfile } from "../Profile/EditProfile";
import { AppearancePage } from "./AppearancePage";
import { askToSignOut } from "./askToSignOut";
import { LanguagePage } from "./LanguagePage";
import type { SettingsGroup } from "./settings.types";
import { SettingsPage } from "./SettingsPage";
import { useLanguageChoice } from "./useLanguageChoice";

/** The user's settings, a page to an entry. */
export function useSettingsGroups(): SettingsGroup[] {
  const { t } = useTranslation(["shell", "friends", "keys", "live", "media"]);
  const device = useDevice();
  const profile = useProfile();
  const language = useLanguageChoice();
  return [
    {
      title: t("settings.account"),
      entries: [
        {
          id: "profile",
          title: t("friends:profile.label"),
          icon: UserCircleIcon,
          render: () => <EditProfile />,
        },
        {
          id: "files",
          title: t("media:myFiles.title"),
          icon: FolderIcon,
          render: () => <MyFilesPage />,
        },
        {
          id: "integrations",
          title: t("live:integrations.title"),
          icon: PlugsIcon,
          render: () => <IntegrationsPage />,
        },
        {
          id: "devices",
          title: t("keys:devices.title"),
          icon: DevicesIcon,
          render: () => (
            <SettingsPage>
              <LinkedDevices />
            </SettingsPage>
          ),
        },
        {
          id: "recovery-key",
          title: t("keys:recovery.title"),
          icon: KeyIcon,
          render: () => (
            <SettingsPage>
              <RecoveryKeySettings />
            </SettingsPage>
          ),
        },
      ],
    },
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
          icon: GlobeHemisphereWestIcon,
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
