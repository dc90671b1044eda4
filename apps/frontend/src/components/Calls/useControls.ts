import { MicrophoneIcon } from "phosphor-react-native/src/icons/Microphone";
import { MicrophoneSlashIcon } from "phosphor-react-native/src/icons/MicrophoneSlash";
import { HeadphonesIcon } from "phosphor-react-native/src/icons/Headphones";
import { MonitorArrowUpIcon } from "phosphor-react-native/src/icons/MonitorArrowUp";
import { PhoneDisconnectIcon } from "phosphor-react-native/src/icons/PhoneDisconnect";
import { SpeakerSlashIcon } from "phosphor-react-native/src/icons/SpeakerSlash";
import { VideoCameraIcon } from "phosphor-react-native/src/icons/VideoCamera";
import { VideoCameraSlashIcon } from "phosphor-react-native/src/icons/VideoCameraSlash";
import type { ComponentProps } from "react";
import { useProfile } from "../../contexts/profile";
import { t } from "../../i18n";
import type { CallSession } from "../../stores/calls/CallSession";
import type { RoundControl } from "../Rtc/RoundControls";

type Control = ComponentProps<typeof RoundControl>;

interface Controls extends Record<
  "mute" | "deafen" | "camera" | "leave",
  Control
> {
  /** Absent where no screen can be captured. */
  screen: Control | undefined;
}

type Look = Pick<Control, "icon" | "label" | "lit">;

export const muteLook = (muted: boolean): Look => ({
  icon: muted ? MicrophoneSlashIcon : MicrophoneIcon,
  label: t(muted ? "calls:controls.unmute" : "calls:controls.mute"),
  lit: muted && "danger",
});

export const cameraLook = (isOn: boolean): Look => ({
  icon: isOn ? VideoCameraIcon : VideoCameraSlashIcon,
  label: t(isOn ? "calls:controls.cameraOff" : "calls:controls.cameraOn"),
  lit: isOn && "success",
});

/** For an observer: the buttons that the call screen and the strips choose from. */
export function useControls({ media, own, leave }: CallSession): Controls {
  const { rtc } = useProfile().services;
  const { deafened, camera, screen } = media.wishes;
  const hasFailed = media.failures.has("microphone");
  const muted = media.wishes.muted || deafened || hasFailed;
  return {
    mute: {
      ...muteLook(muted),
      disabled: !own?.maySpeak,
      onPress: media.toggleMute,
    },
    deafen: {
      icon: deafened ? SpeakerSlashIcon : HeadphonesIcon,
      label: t(deafened ? "calls:controls.undeafen" : "calls:controls.deafen"),
      lit: deafened && "danger",
      onPress: () => media.wish({ deafened: !deafened }),
    },
    camera: {
      ...cameraLook(camera),
      disabled: !own?.mayStream,
      onPress: () => media.wish({ camera: !camera }),
    },
    screen: rtc.openScreen && {
      icon: MonitorArrowUpIcon,
      label: t(screen ? "calls:controls.stopSharing" : "calls:controls.share"),
      lit: screen && "success",
      disabled: !own?.mayStream,
      onPress: () => media.wish({ screen: !screen }),
    },
    leave: {
      icon: PhoneDisconnectIcon,
      label: t("calls:controls.leave"),
      lit: "danger",
      onPress: leave,
    },
  };
}
