import { ArchiveIcon } from "phosphor-react-native/src/icons/Archive";
import { BellIcon } from "phosphor-react-native/src/icons/Bell";
import { DevicesIcon } from "phosphor-react-native/src/icons/Devices";
import { FolderIcon } from "phosphor-react-native/src/icons/Folder";
import { GlobeHemisphereWestIcon } from "phosphor-react-native/src/icons/GlobeHemisphereWest";
import { KeyIcon } from "phosphor-react-native/src/icons/Key";
import { KeyboardIcon } from "phosphor-react-native/src/icons/Keyboard";
import { PaletteIcon } from "phosphor-react-native/src/icons/Palette";
import { PasswordIcon } from "phosphor-react-native/src/icons/Password";
import { PlugsIcon } from "phosphor-react-native/src/icons/Plugs";
import { SignOutIcon } from "phosphor-react-native/src/icons/SignOut";
import { StarIcon } from "phosphor-react-native/src/icons/Star";
import { UserCircleIcon } from "phosphor-react-native/src/icons/UserCircle";
import { Platform } from "react-native";
import { useDevice } from "../../contexts/device";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { useIsWide } from "../../ui";
import { LoginPage } from "../Account/LoginPage";
import { OwnDataPage } from "../Account/OwnDataPage";
import { IntegrationsPage } from "../Integrations/IntegrationsPage";
import { LinkedDevices } from "../Keys/LinkedDevices";
import { RecoveryKeySettings } from "../Keys/RecoveryKeySettings";
import { MyFilesPage } from "../MyFiles/MyFilesPage";
import { NotificationsPage } from "../Notifications/NotificationsPage";
import { PlanPage } from "../Plan/PlanPage";
import { EditProfile } from "../Profile/EditProfile";
import { AppearancePage } from "./AppearancePage";
import { askToSignOut } from "./askToSignOut";
import { LanguagePage } from "./LanguagePage";
import type { SettingsGroup } from "./settings.types";
import { SettingsPage } from "./SettingsPage";
import { ShortcutsPage } from "./ShortcutsPage";
import { useLanguageChoice } from "./useLanguageChoice";

/** The user's settings, a page to an entry. */
export function useSettingsGroups(): SettingsGroup[] {
  const { t } = useTranslation([
    "shell",
    "account",
    "friends",
    "keys",
    "live",
    "media",
  ]);
  const device = useDevice();
  const profile = useProfile();
  const language = useLanguageChoice();
  const isPc = useIsWide() && Platform.OS === "web";
  const shortcuts = {
    id: "shortcuts",
    title: t("shortcuts.title"),
    icon: KeyboardIcon,
    render: () => <ShortcutsPage />,
  };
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
          id: "login",
          title: t("account:login.title"),
          icon: PasswordIcon,
          render: () => <LoginPage />,
        },
        {
          id: "plan",
          title: t("account:plan.title"),
          value:
            profile.account && t(`account:plan.names.${profile.account.plan}`),
          icon: StarIcon,
          render: () => <PlanPage />,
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
        {
          id: "data",
          title: t("account:data"),
          icon: ArchiveIcon,
          render: () => <OwnDataPage />,
        },
      ],
    },
    {
      title: t("settings.app"),
      entries: [
        {
          id: "notifications",
          title: t("account:notifications.title"),
          icon: BellIcon,
          render: () => <NotificationsPage />,
        },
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
        ...(isPc ? [shortcuts] : []),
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
