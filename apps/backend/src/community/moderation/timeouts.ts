import type { CheckedInput, Member } from "@bandstand/protocol";
import type { Tx } from "../../db/Tx";
import { updateMember } from "../../members/membership";
import { record } from "../audit/record";
import { governServer, pickMember, requireOutranks } from "../authority";

export async function setTimeoutEnd(
  tx: Tx,
  { serverId, userId }: Member,
  endsAt: number | null,
): Promise<void> {
  await tx.db
    .deleteFrom("timeouts")
    .where((eb) => eb.and({ serverId, userId }))
    .execute();
  if (endsAt !== null) {
    const row = { serverId, userId, endsAt };
    await tx.db.insertInto("timeouts").values(row).execute();
  }
  await updateMember(tx, serverId, userId, { timeoutUntil: endsAt });
}

export async function timeOutMember(
  tx: Tx,
  actorId: string,
  { serverId, userId, seconds, reason }: CheckedInput<"timeOutMember">,
): Promise<void> {
  const actor = await governServer(tx, actorId, serverId, "kick");
  const target = await pickMember(tx, actor, userId);
  requireOutranks(actor, target);
  await setTimeoutEnd(tx, target, seconds > 0 ? tx.now + seconds * 1000 : null);
  await record(tx, actor, seconds > 0 ? "timeoutSet" : "timeoutEnded", {
    targetId: userId,
    seconds,
    reason,
  });
}

/** Someone who left during a timeout comes back to the rest of it. */
export async function resumeTimeout(
  tx: Tx,
  { serverId, userId }: Member,
): Promise<void> {
  const running = await tx.db
    .selectFrom("timeouts")
    .select("endsAt as timeoutUntil")
    .where((eb) => eb.and({ serverId, userId }))
    .where("endsAt", ">", tx.now)
    .executeTakeFirst();
  if (running) await updateMember(tx, serverId, userId, running);
}
