import type { CheckedCommand, EventOf, Member } from "@bandstand/protocol";
import {
  accessConversation,
  accessServer,
  demand,
  enterChannel,
  loadStructure,
} from "../access";
import type { Scope, Tx } from "../db/Tx";
import { toUser } from "../realtime/topics";
import { conversationsOf, countUnreads, viewableIds } from "./count";
import { movePosition } from "./queries";

async function readToTheEnd(
  { db }: Tx,
  userId: string,
  conversationIds: readonly string[],
): Promise<void> {
  const ends = db
    .selectFrom("conversations")
    .select((eb) => [eb.val(userId).as("userId"), "id", "rev"])
    .where("id", "in", conversationIds)
    .where("rev", ">", 0);
  await db
    .insertInto("reads")
    .columns(["userId", "conversationId", "seq"])
    .expression(ends)
    .onConflict((conflict) =>
      conflict
        .columns(["userId", "conversationId"])
        .doUpdateSet((eb) => ({ seq: eb.ref("excluded.seq") })),
    )
    .execute();
}

/** What was said before someone joined is history, not news. */
export async function startUpToDate(
  tx: Tx,
  { serverId, userId }: Member,
): Promise<void> {
  const { channels } = await loadStructure(tx, serverId);
  await readToTheEnd(
    tx,
    userId,
    await conversationsOf(tx, [...channels.keys()]),
  );
}

export async function setRead(
  tx: Tx,
  userId: string,
  input: CheckedCommand<"read.set">,
): Promise<void> {
  const { conversationId } = input;
  const { conversation, member } = await accessConversation(
    tx,
    userId,
    conversationId,
  );
  // A position past the end would swallow messages that are yet to come.
  const seq = Math.min(input.seq, conversation.rev);
  const ifBefore = input.back ? Number.MAX_SAFE_INTEGER : seq;
  await movePosition(tx, { userId, conversationId, seq, ifBefore });
  const unreads = await countUnreads(tx, userId, member ? [member] : [], [
    conversationId,
  ]);
  tx.announce(toUser(userId), { type: "read.update", unreads });
}

export async function readAll(
  tx: Tx,
  userId: string,
  { serverId, channelId }: CheckedCommand<"read.all">,
): Promise<void> {
  const access = await accessServer(tx, userId, serverId);
  if (channelId) demand(tx, enterChannel(access, channelId));
  const ids = await conversationsOf(
    tx,
    channelId ? [channelId] : viewableIds([access]),
  );
  await readToTheEnd(tx, userId, ids);
  tx.announce(toUser(userId), {
    type: "read.update",
    unreads: await countUnreads(tx, userId, [access.member], ids),
    wholeServerId: channelId ? undefined : serverId,
  });
}

export async function recount(
  scope: Scope,
  userId: string,
  serverId: string,
): Promise<EventOf<"read.update">> {
  const access = await accessServer(scope, userId, serverId);
  const ids = await conversationsOf(scope, viewableIds([access]));
  const all = await countUnreads(scope, userId, [access.member], ids);
  return {
    type: "read.update",
    unreads: all.filter(({ count }) => count > 0),
    wholeServerId: serverId,
  };
}
