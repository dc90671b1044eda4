import { randomUUID } from "node:crypto";
import type { Tx } from "../db/Tx";

/** Payloads by kind of job. Each feature merges its own in. */
export interface Jobs {
  /** One round of something registered with `jobs.every`. */
  repeat: { name: string };
}

declare module "../hooks" {
  interface HookTypes {
    jobScheduled: () => void;
  }
}

/** Stores a job with the change that needs it. It replaces one of the same kind and key. */
export async function scheduleJob<Kind extends keyof Jobs>(
  tx: Tx,
  kind: Kind,
  payload: Jobs[Kind],
  { key = randomUUID(), at = tx.now }: { key?: string; at?: number } = {},
): Promise<void> {
  const job = {
    payload: JSON.stringify(payload),
    runAt: Math.ceil(at),
    failures: 0,
    claim: null,
  };
  await tx.db
    .insertInto("jobs")
    .values({ id: jobId(kind, key), kind, ...job })
    .onConflict((conflict) => conflict.column("id").doUpdateSet(job))
    .execute();
  for (const wake of tx.hooks.get("jobScheduled")) tx.afterCommit(wake);
}

export async function cancelJob(
  tx: Tx,
  kind: keyof Jobs,
  key: string,
): Promise<void> {
  await tx.db.deleteFrom("jobs").where("id", "=", jobId(kind, key)).execute();
}

export function jobId(kind: keyof Jobs, key: string): string {
  return `${kind}:${key}`;
}
