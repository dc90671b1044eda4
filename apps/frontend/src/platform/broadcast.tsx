import { ExtensionStorage } from "@bacons/apple-targets";
import { pause, systemClock } from "@bandstand/client";
import Constants from "expo-constants";
import { createRef, type Component, type ComponentType } from "react";
import { findNodeHandle, NativeModules, Platform } from "react-native";
import { ScreenCapturePickerView } from "react-native-webrtc";
import type { VideoQuality } from "../stores/rtc";

/** iOS never says that its picker was dismissed, so that is assumed after a while. */
const START_WITHIN_MS = 30_000;
const LOOK_EVERY_MS = 250;

const picker = createRef<Component>();
const Picker = ScreenCapturePickerView as ComponentType<{ ref: typeof picker }>;

/** Draws nothing. On iOS, the screen can be shared only while this is mounted. */
export function BroadcastPicker() {
  return Platform.OS === "ios" ? <Picker ref={picker} /> : null;
}

/** Has the user start `targets/broadcast`, and gives whether they did. The two share these keys. */
export async function startBroadcast(
  { width, height, frameRate }: VideoQuality,
  signal?: AbortSignal,
): Promise<boolean> {
  const bundleId = Constants.expoConfig?.ios?.bundleIdentifier ?? "";
  const shared = new ExtensionStorage(`group.${bundleId}`);
  shared.set("longSide", width);
  shared.set("shortSide", height);
  shared.set("frameRate", frameRate);
  shared.remove("started");

  const manager = NativeModules.ScreenCapturePickerViewManager as {
    show: (tag: number | null) => void;
  };
  manager.show(findNodeHandle(picker.current));

  for (let waited = 0; waited < START_WITHIN_MS; waited += LOOK_EVERY_MS) {
    await pause(systemClock, LOOK_EVERY_MS);
    if (signal?.aborted) return false;
    if (shared.get("started")) return true;
  }
  return false;
}
