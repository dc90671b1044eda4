/** Twenty-five a second is as fast as anyone reads. */
const TURN_MS = 40;
/** Calm earns this much, so that a few turns in quick succession wait for nothing. */
const CREDIT_MS = 200;
const LONGEST_REST_MS = 60;

/** When a crowd may be served again, after some turns. That is in the past unless they keep coming too fast. */
export function restEndAfter(
  turns: number,
  lastEnd: number | undefined,
  now: number,
): number {
  const start = Math.max(lastEnd ?? -Infinity, now - CREDIT_MS);
  return Math.min(start + turns * TURN_MS, now + LONGEST_REST_MS);
}
