import { useLocalSearchParams } from "expo-router";
import { observer } from "mobx-react";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { paths } from "../../paths";
import { IdentityCard } from "./IdentityCard";
import { SettingsFrame } from "./SettingsFrame";
import { useSettingsGroups } from "./useSettingsGroups";

export const SettingsScreen = observer(function SettingsScreen() {
  const { t } = useTranslation("shell");
  const { page } = useLocalSearchParams<{ page?: string }>();
  const profile = useProfile();
  const { id, displayName, username, avatarUrl } = profile.user;
  return (
    <SettingsFrame
      title={t("settings.title")}
      groups={useSettingsGroups()}
      pageId={page}
      pathOf={paths.settings}
      summary={
        <IdentityCard
          id={id}
          name={displayName}
          detail={`@${username}`}
          uri={profile.addressOf(avatarUrl)}
        />
      }
    />
  );
});
