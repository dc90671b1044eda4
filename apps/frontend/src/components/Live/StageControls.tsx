import { observer } from "mobx-react";
import { CameraRotateIcon } from "phosphor-react-native/src/icons/CameraRotate";
import { MicrophoneIcon } from "phosphor-react-native/src/icons/Microphone";
import { MicrophoneSlashIcon } from "phosphor-react-native/src/icons/MicrophoneSlash";
import { PauseIcon } from "phosphor-react-native/src/icons/Pause";
import { PlayIcon } from "phosphor-react-native/src/icons/Play";
import { StopIcon } from "phosphor-react-native/src/icons/Stop";
import { useProfile } from "../../contexts/profile";
import { t, useTranslation } from "../../i18n";
import type { CameraRig } from "../../stores/live/CameraRig";
import type { LiveStore } from "../../stores/live/LiveStore";
import { confirm, toast } from "../../ui";
import { RoundControl, RoundControls } from "../Rtc/RoundControls";

export async function askToStop(live: LiveStore): Promise<void> {
  const isSure =
    live.stream?.state !== "live" ||
    (await confirm({
      title: t("live:stop.question"),
      message: t("live:stop.consequence"),
      confirmLabel: t("live:stop.confirm"),
      danger: true,
    }));
  if (!isSure) return;
  await live.stop();
  toast.success(t("live:stop.done"));
}

export const StageControls = observer(function StageControls({
  rig,
}: {
  rig: CameraRig;
}) {
  const { t } = useTranslation("live");
  const { live } = useProfile();
  const { isCovered } = live;
  return (
    <RoundControls label={t("controls.label")}>
      <RoundControl
        icon={rig.isMuted ? MicrophoneSlashIcon : MicrophoneIcon}
        label={t(rig.isMuted ? "controls.unmute" : "controls.mute")}
        lit={rig.isMuted && "danger"}
        onPress={rig.toggleMute}
      />
      {rig.canFlip && (
        <RoundControl
          icon={CameraRotateIcon}
          label={t("controls.flip")}
          onPress={rig.flip}
        />
      )}
      {rig.isOnAir && (
        <RoundControl
          icon={isCovered ? PlayIcon : PauseIcon}
          label={t(isCovered ? "cover.lift" : "cover.text")}
          lit={isCovered && "brand"}
          onPress={() => live.setCovered(!isCovered)}
        />
      )}
      <RoundControl
        icon={StopIcon}
        label={t("stop.label")}
        lit="danger"
        onPress={() => askToStop(live)}
      />
    </RoundControls>
  );
});
