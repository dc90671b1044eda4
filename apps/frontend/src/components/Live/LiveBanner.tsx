import { router } from "expo-router";
import { observer } from "mobx-react";
import { BroadcastIcon } from "phosphor-react-native/src/icons/Broadcast";
import { useDevice } from "../../contexts/device";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { paths } from "../../paths";
import { Notice } from "../../ui";

/** A camera that is on air is never out of mind, even after switching accounts. */
export const LiveBanner = observer(function LiveBanner() {
  const { t } = useTranslation("live");
  const device = useDevice();
  const active = useProfile();
  const profile = device.profiles.find(({ live }) => live.isSending) ?? active;
  const { stream } = profile.live;
  if (!stream) return null;
  const isDown = stream.state === "error";
  return (
    <Notice
      banner
      intent={isDown ? "warning" : "danger"}
      icon={BroadcastIcon}
      text={t(isDown ? "trouble.offAir" : "banner.live")}
      action={
        profile === active
          ? {
              label: t("banner.open"),
              onPress: () => router.navigate(paths.goLive),
            }
          : {
              label: t("banner.switch", { name: profile.user.displayName }),
              onPress: () => device.activate(profile),
            }
      }
    />
  );
});
