import type { Cancel, Clock } from "@bandstand/client";
import type { Lifetime } from "../Lifetime";

/**
 * Runs `work` now, and again `ms` after each run settles. Timers set from
 * within timers are what a hidden tab slows to one a minute; these are not.
 */
export function repeat(
  clock: Clock,
  ms: number,
  work: () => Promise<unknown>,
  lifetime: Lifetime,
): Cancel {
  let isStopped = false;
  let cancel: Cancel | undefined;
  const run = (): void =>
    lifetime.inBackground(
      work().finally(() => {
        if (!isStopped) cancel = clock.after(ms, run);
      }),
    );
  run();
  return () => {
    isStopped = true;
    cancel?.();
  };
}
