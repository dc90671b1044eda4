import { Dimensions } from "react-native";
import { t } from "../../i18n";
import { holdScreen } from "../../platform/holdScreen";
import { CameraRig } from "../../stores/live/CameraRig";
import type { Profile } from "../../stores/Profile";
import { toast } from "../../ui";

const rigs = new WeakMap<Profile, CameraRig>();

function onMicrophoneSwitched(name: string): void {
  toast.info(t("live:microphone.switched", { name }));
}

/** Made when Go Live first opens. It outlives that screen, as a stream does. */
export function cameraRigOf(profile: Profile): CameraRig {
  const { width, height } = Dimensions.get("window");
  const rig =
    rigs.get(profile) ??
    new CameraRig(
      profile,
      { holdScreen, onMicrophoneSwitched },
      height > width ? "portrait" : "landscape",
    );
  rigs.set(profile, rig);
  return rig;
}
