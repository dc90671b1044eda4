import {
  ENTITLEMENTS,
  GIB,
  type Entitlements,
  type Plan,
  type StorageUse,
} from "@bandstand/protocol";
import { z } from "zod";
import type { Scope, Tx } from "../db/Tx";
import { toUser } from "../realtime/topics";

export const storageSettings = z.object({
  PAID_QUOTA_GB: z.coerce
    .number()
    .positive()
    .default(ENTITLEMENTS.paid.quotaBytes / GIB),
});

declare module "../settings" {
  interface Settings {
    PAID_QUOTA_GB: number;
  }
}

declare module "../hooks" {
  interface HookTypes {
    /** What this host's settings change of a plan. */
    entitlements: Partial<Record<Plan, Partial<Entitlements>>>;
  }
}

export async function entitlementsOf(
  { db, hooks }: Scope,
  userId: string,
): Promise<Entitlements> {
  const user = await db
    .selectFrom("users")
    .select("plan")
    .where("id", "=", userId)
    .executeTakeFirst();
  const plan = user?.plan ?? "free";
  return hooks
    .get("entitlements")
    .reduce<Entitlements>(
      (all, changes) => ({ ...all, ...changes[plan] }),
      ENTITLEMENTS[plan],
    );
}

/** Summed each time, so that no counter can drift from the files. */
export async function storageOf(
  scope: Scope,
  userId: string,
): Promise<StorageUse> {
  const { quotaBytes } = await entitlementsOf(scope, userId);
  const { used } = await scope.db
    .selectFrom("files")
    .select(({ fn }) => fn.sum("bytes").as("used"))
    .where("ownerId", "=", userId)
    .executeTakeFirstOrThrow();
  return { usedBytes: Number(used), quotaBytes };
}

export async function announceStorage(
  tx: Tx,
  userId: string,
): Promise<StorageUse> {
  const use = await storageOf(tx, userId);
  tx.announce(toUser(userId), { type: "storage.update", ...use });
  return use;
}
