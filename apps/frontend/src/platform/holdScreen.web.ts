import type { Cancel } from "@bandstand/client";
import { watchForeground } from "./foreground";

/** Keeps the screen awake. A browser lets go whenever the page is hidden, so each return asks again. */
export function holdScreen(): Cancel {
  let lock: Promise<WakeLockSentinel | undefined> | undefined;
  const ask = async (): Promise<WakeLockSentinel> =>
    navigator.wakeLock.request();
  const stopWatching = watchForeground((isShown) => {
    // A battery saver may say no, which is the user's own choice.
    if (isShown) lock = ask().catch(() => undefined);
  });
  return () => {
    stopWatching();
    void lock?.then((held) => held?.release());
  };
}
