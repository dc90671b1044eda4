import { Platform } from "react-native";
import InCallManager from "react-native-incall-manager";
import { t } from "../i18n";
import type { MediaDevice, Rtc } from "../stores/rtc";

const LOOK_EVERY_MS = 1500;

/** WebRTC calls it "Audio" there, whichever it is. What is plugged in wins. */
async function nameOnAndroid(): Promise<string> {
  const plug = await InCallManager.getIsWiredHeadsetPluggedIn();
  return t(
    plug.isWiredHeadsetPluggedIn
      ? "live:microphone.external"
      : "live:microphone.builtIn",
  );
}

/**
 * A phone lists one microphone, and the system chooses what is behind it: iOS
 * then renames it. react-native-webrtc never sends `devicechange`, so this looks.
 */
export function followSystemMicrophone(
  listNative: Rtc["listDevices"],
): Pick<Rtc, "listDevices" | "watchDevices"> {
  async function listDevices(): Promise<MediaDevice[]> {
    const devices = await listNative();
    if (Platform.OS === "ios") return devices;
    const label = await nameOnAndroid();
    return devices.map((device) =>
      device.kind === "microphone" ? { ...device, label } : device,
    );
  }

  return {
    listDevices,
    watchDevices(onChange) {
      let seen: string | undefined;
      async function look(): Promise<void> {
        const before = seen;
        seen = JSON.stringify(await listDevices());
        if (before && before !== seen) onChange();
      }
      void look();
      const timer = setInterval(() => void look(), LOOK_EVERY_MS);
      return () => clearInterval(timer);
    },
  };
}
