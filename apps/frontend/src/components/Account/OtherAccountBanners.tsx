import { observer } from "mobx-react";
import { BroadcastIcon } from "phosphor-react-native/src/icons/Broadcast";
import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import { useDevice } from "../../contexts/device";
import { useTranslation } from "../../i18n";
import type { Profile } from "../../stores/Profile";
import { Notice } from "../../ui";

function doingsOf({ calls, live }: Profile) {
  if (calls.incoming) return "ringing";
  if (live.isSending) return "live";
  return calls.session && "inCall";
}

/** A profile that is not on screen may be ringing, or still have the microphone or camera on. */
export const OtherAccountBanners = observer(function OtherAccountBanners() {
  const { t } = useTranslation("account");
  const device = useDevice();
  return device.profiles.map((profile) => {
    const doing = profile !== device.active && doingsOf(profile);
    return (
      doing && (
        <Notice
          key={profile.id}
          banner
          intent={doing === "live" ? "danger" : "success"}
          icon={doing === "live" ? BroadcastIcon : PhoneIcon}
          text={t(`switcher.${doing}`, { name: profile.user.displayName })}
          action={{
            label: t("switcher.switch"),
            onPress: () => device.activate(profile),
          }}
        />
      )
    );
  });
});
