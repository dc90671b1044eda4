import type { CheckedInput } from "@bandstand/protocol";
import type { App } from "../app";
import { record } from "../community/audit/record";
import {
  governChannel,
  governServer,
  pickMember,
  requireOutranks,
} from "../community/authority";
import type { Tx } from "../db/Tx";
import { seatOf, unseat } from "./room";
import type { Rooms } from "./Rooms";

export async function setSilenced(
  tx: Tx,
  actorId: string,
  { serverId, userId, silenced }: CheckedInput<"setSilenced">,
): Promise<void> {
  const actor = await governServer(tx, actorId, serverId, "kick");
  requireOutranks(actor, await pickMember(tx, actor, userId));
  const row = { serverId, userId };
  await tx.db
    .deleteFrom("silences")
    .where((eb) => eb.and(row))
    .execute();
  if (silenced) await tx.db.insertInto("silences").values(row).execute();
  await record(tx, actor, silenced ? "voiceMuted" : "voiceUnmuted", {
    targetId: userId,
  });
}

export async function disconnectParticipant(
  app: App,
  rooms: Rooms,
  actorId: string,
  { roomId, userId }: CheckedInput<"disconnectParticipant">,
): Promise<void> {
  const actor = await governChannel(app, actorId, roomId, "kick");
  requireOutranks(actor, await pickMember(app, actor, userId));
  await rooms.change(roomId, async (room) => {
    const seat = seatOf(room, userId);
    if (!seat) return;
    await app.write((tx) =>
      record(tx, actor, "voiceDisconnected", { targetId: userId }),
    );
    unseat(room, seat, "disconnected");
  });
}
