import { randomUUID } from "node:crypto";
import type { CheckedInput, LinkTransport } from "@bandstand/protocol";
import type { Scope, Tx } from "../db/Tx";
import { refuse } from "../failures";
import { toDevice } from "../realtime/topics";

export interface Pairing {
  id: string;
  desktopId: string;
  desktopName: string;
  phoneId: string;
  phoneName: string;
  transport: LinkTransport;
  createdAt: number;
}

/** Those that a device is either end of, newest first. */
export function pairingsOf(
  { db }: Scope,
  deviceId: string,
): Promise<Pairing[]> {
  return db
    .selectFrom("pairings")
    .innerJoin("sessions as desktop", "desktop.id", "pairings.desktopId")
    .innerJoin("sessions as phone", "phone.id", "pairings.phoneId")
    .selectAll("pairings")
    .select([
      "desktop.deviceName as desktopName",
      "phone.deviceName as phoneName",
    ])
    .where((is) => is.or({ desktopId: deviceId, phoneId: deviceId }))
    .orderBy("pairings.createdAt", "desc")
    .execute();
}

export async function accessPairing(
  scope: Scope,
  deviceId: string,
  linkId: string,
  end?: "desktopId" | "phoneId",
): Promise<Pairing> {
  const pairings = await pairingsOf(scope, deviceId);
  return (
    pairings.find(
      (each) => each.id === linkId && (!end || each[end] === deviceId),
    ) ?? refuse("not_paired")
  );
}

export async function pair(
  tx: Tx,
  desktopId: string,
  phoneId: string,
): Promise<Pairing> {
  const ends = [desktopId, phoneId];
  const signedIn = await tx.db
    .selectFrom("sessions")
    .select("id")
    .where("id", "in", ends)
    .execute();
  if (signedIn.length < ends.length) refuse("pairing_code_expired");

  const createdAt = tx.now;
  const { id: linkId } = await tx.db
    .insertInto("pairings")
    .values({ id: randomUUID(), desktopId, phoneId, createdAt })
    .onConflict((conflict) =>
      conflict.columns(["desktopId", "phoneId"]).doUpdateSet({ createdAt }),
    )
    .returning("id")
    .executeTakeFirstOrThrow();
  tx.announce(ends.map(toDevice), { type: "desktop.paired", linkId });
  return accessPairing(tx, phoneId, linkId);
}

export async function setTransport(
  tx: Tx,
  deviceId: string,
  { linkId, transport }: CheckedInput<"updateDesktopLink">,
): Promise<void> {
  await accessPairing(tx, deviceId, linkId, "phoneId");
  await tx.db
    .updateTable("pairings")
    .set({ transport })
    .where("id", "=", linkId)
    .execute();
}

async function end(tx: Tx, { id, desktopId, phoneId }: Pairing): Promise<void> {
  await tx.db.deleteFrom("pairings").where("id", "=", id).execute();
  tx.announce([desktopId, phoneId].map(toDevice), {
    type: "desktop.unpaired",
    linkId: id,
  });
}

export async function unpair(
  tx: Tx,
  deviceId: string,
  linkId: string,
): Promise<void> {
  await end(tx, await accessPairing(tx, deviceId, linkId));
}

export async function unpairAll(tx: Tx, deviceIds: string[]): Promise<void> {
  for (const deviceId of deviceIds) {
    for (const each of await pairingsOf(tx, deviceId)) await end(tx, each);
  }
}
