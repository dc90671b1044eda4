import type { Clock } from "../services/clock";

/** Gives false, at once, if `signal` ends the wait. */
export function wait(
  clock: Clock,
  ms: number,
  signal: AbortSignal,
): Promise<boolean> {
  if (signal.aborted) return Promise.resolve(false);
  return new Promise((resolve) => {
    const finish = (): void => {
      cancel();
      signal.removeEventListener("abort", finish);
      resolve(!signal.aborted);
    };
    const cancel = clock.after(ms, finish);
    signal.addEventListener("abort", finish);
  });
}
