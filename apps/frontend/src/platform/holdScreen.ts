import type { Cancel } from "@bandstand/client";
import type { Orientation } from "@bandstand/protocol";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import {
  lockAsync,
  OrientationLock,
  unlockAsync,
} from "expo-screen-orientation";
import { attempt } from "../ui";

const TAG = "go-live";
const LOCKS = {
  portrait: OrientationLock.PORTRAIT_UP,
  landscape: OrientationLock.LANDSCAPE,
};

/** Keeps the screen awake, and turned the way that the camera's picture must be. */
export function holdScreen(orientation: Orientation): Cancel {
  void attempt(() =>
    Promise.all([activateKeepAwakeAsync(TAG), lockAsync(LOCKS[orientation])]),
  );
  return () =>
    void attempt(() => Promise.all([deactivateKeepAwake(TAG), unlockAsync()]));
}
