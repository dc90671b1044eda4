import type { Cancel } from "@bandstand/client";
import { setAudioModeAsync, type AudioMode } from "expo-audio";
import { Platform } from "react-native";

/** What each use needs, the most pressing first. */
const MODES = {
  recording: { allowsRecording: true, playsInSilentMode: true },
  // Calls, streams and videos set the session up themselves, and any mode would undo that.
  selfManaged: undefined,
  listening: { playsInSilentMode: true },
  chime: { playsInSilentMode: false, interruptionMode: "mixWithOthers" },
} satisfies Record<string, Partial<AudioMode> | undefined>;
type Use = keyof typeof MODES;

/** As each system starts an app: only iOS heeds silent mode. */
const AT_REST = {
  allowsRecording: false,
  playsInSilentMode: Platform.OS === "android",
};

export interface AudioClaim {
  /** Settles once the session suits the use. */
  ready: Promise<void>;
  release: Cancel;
}

const claims = new Set<{ use: Use }>();
let applied: Partial<AudioMode> = AT_REST;

async function applyMode(): Promise<void> {
  const uses = [...claims].map(({ use }) => use);
  const first = (Object.keys(MODES) as Use[]).find((use) => uses.includes(use));
  const mode = first ? MODES[first] : AT_REST;
  if (!mode || mode === applied) return;
  applied = mode;
  await setAudioModeAsync(mode);
}

export const isAudioInUse = (): boolean => claims.size > 0;

/**
 * A phone has one audio session for the whole app. Setting its mode stops a
 * recording and reroutes a call, so whatever plays or records claims it here.
 */
export function claimAudio(use: Use): AudioClaim {
  const claim = { use };
  claims.add(claim);
  return {
    ready: applyMode(),
    release() {
      // The system may refuse during a cellular call. The next use sets its own mode.
      if (claims.delete(claim)) applyMode().catch(() => undefined);
    },
  };
}
