import { isSignedByDevice } from "@bandstand/client/encryption";
import type { CheckedInput, Device, KeyList } from "@bandstand/protocol";
import type { Caller } from "../access/sessions";
import { endSessions } from "../accounts/sessions";
import type { Scope, Tx } from "../db/Tx";
import { refuse } from "../failures";
import { toUser } from "../realtime/topics";
import { toInstant } from "../services/clock";
import { crypto } from "./crypto";
import { loadKeyList } from "./lists";

function linkedDevicesOf({ db }: Scope, userId: string) {
  return db
    .selectFrom("linkedDevices")
    .selectAll()
    .where("userId", "=", userId)
    .execute();
}

export async function nameOfSession(
  { db }: Scope,
  sessionId: string,
): Promise<string> {
  const session = await db
    .selectFrom("sessions")
    .select("deviceName")
    .where("id", "=", sessionId)
    .executeTakeFirst();
  return session?.deviceName ?? refuse("unauthorized");
}

export async function listDevices(
  scope: Scope,
  { userId, deviceId }: Caller,
): Promise<Device[]> {
  const linked = await linkedDevicesOf(scope, userId);
  const sessions = await scope.db
    .selectFrom("sessions")
    .select(["id", "deviceName as name", "lastUsedAt as lastSeenAt"])
    .where("userId", "=", userId)
    .execute();

  const signedIn = sessions.map(({ id, ...session }) => ({
    ...session,
    sessionId: id,
    keyId: linked.find(({ sessionId }) => sessionId === id)?.keyId ?? null,
  }));
  const signedOut = linked
    .filter(({ keyId }) => !signedIn.some((other) => other.keyId === keyId))
    .map((device) => ({ ...device, sessionId: null }));
  return [...signedIn, ...signedOut]
    .sort((a, b) => b.lastSeenAt - a.lastSeenAt)
    .map(({ sessionId, keyId, name, lastSeenAt }) => ({
      sessionId,
      keyId,
      name: name || null,
      lastSeenAt: toInstant(lastSeenAt),
      current: sessionId === deviceId,
    }));
}

export async function claimDevice(
  tx: Tx,
  { userId, deviceId: sessionId }: Caller,
  { keyId, signature }: CheckedInput<"claimDevice">,
): Promise<void> {
  const list = await loadKeyList(tx, userId);
  const signed = { purpose: "session", value: sessionId, signature };
  if (!isSignedByDevice(crypto, list, keyId, signed)) refuse("keys_invalid");

  const name = await nameOfSession(tx, sessionId);
  await tx.db
    .updateTable("linkedDevices")
    .set({ sessionId, name, lastSeenAt: tx.now })
    .where((eb) => eb.and({ userId, keyId }))
    .execute();
  tx.announce(toUser(userId), { type: "devices.update" });
}

/** Makes the rows match a new key list, and signs out the devices that it drops. */
export async function followKeyList(
  tx: Tx,
  { userId, deviceId }: Caller,
  list: KeyList,
): Promise<void> {
  const before = await linkedDevicesOf(tx, userId);
  const rows = list.devices.map(({ id: keyId }) => ({
    userId,
    keyId,
    name: "",
    lastSeenAt: tx.now,
    ...before.find((row) => row.keyId === keyId),
  }));
  await tx.db
    .deleteFrom("linkedDevices")
    .where("userId", "=", userId)
    .execute();
  if (rows.length > 0) {
    await tx.db.insertInto("linkedDevices").values(rows).execute();
  }

  const droppedSessions = before
    .filter(({ keyId }) => !rows.some((row) => row.keyId === keyId))
    .flatMap(({ sessionId }) => sessionId ?? [])
    .filter((sessionId) => sessionId !== deviceId);
  await endSessions(tx, userId, droppedSessions);
}
