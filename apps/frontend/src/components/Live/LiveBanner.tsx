import { router } from "expo-router";
import { observer } from "mobx-react";
import { BroadcastIcon } from "phosphor-react-native/src/icons/Broadcast";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { paths } from "../../paths";
import { Notice } from "../../ui";

/** A camera that is on air is never out of mind. */
export const LiveBanner = observer(function LiveBanner() {
  const { t } = useTranslation("live");
  const { stream } = useProfile().live;
  if (!stream) return null;
  const isDown = stream.state === "error";
  return (
    <Notice
      banner
      intent={isDown ? "warning" : "danger"}
      icon={BroadcastIcon}
      text={t(isDown ? "trouble.offAir" : "banner.live")}
      action={{
        label: t("banner.open"),
        onPress: () => router.navigate(paths.goLive),
      }}
    />
  );
});
