import {
  LIMITS,
  type CheckedInput,
  type MessagePage,
  type RouteAnswer,
} from "@bandstand/protocol";
import {
  accessConversation,
  findMessageRow,
  type ConversationAccess,
} from "../access";
import type { Scope } from "../db/Tx";
import { refuse } from "../failures";
import { toMessageList } from "./describe";
import type { MessageRow } from "./tables";

type PageQuery = CheckedInput<"listMessages">;

/** Up to `limit` live messages strictly between two seqs, from the lower end or the upper. */
function liveBetween(
  { db }: Scope,
  { conversation, sinceSeq }: ConversationAccess,
  [afterSeq, beforeSeq]: [number, number],
  direction: "asc" | "desc",
  limit: number,
): Promise<MessageRow[]> {
  return db
    .selectFrom("messages")
    .selectAll()
    .where("conversationId", "=", conversation.id)
    .where("seq", ">", Math.max(afterSeq, sinceSeq))
    .where("seq", "<", beforeSeq)
    .where("deletedAt", "is", null)
    .orderBy("seq", direction)
    .limit(limit)
    .execute();
}

/** Every page is some messages below a seq, and some from it upwards. This says where, and how many at most. */
async function cutOf(
  scope: Scope,
  end: number,
  { conversationId, before, after, around, aroundSeq, limit }: PageQuery,
): Promise<{ seq: number; older: number; newer: number }> {
  const seqOf = async (id: string): Promise<number> => {
    const row = await findMessageRow(scope, id);
    return row?.conversationId === conversationId
      ? row.seq
      : refuse("not_found");
  };
  const cursors = [before, after, around, aroundSeq].filter(
    (given) => given !== undefined,
  );
  if (cursors.length > 1) refuse("invalid_request");

  if (before) return { seq: await seqOf(before), older: limit, newer: 0 };
  if (after) return { seq: (await seqOf(after)) + 1, older: 0, newer: limit };
  const seq = around ? await seqOf(around) : Math.min(aroundSeq ?? end, end);
  return { seq, older: limit, newer: limit };
}

export async function listMessages(
  scope: Scope,
  userId: string,
  query: PageQuery,
): Promise<MessagePage> {
  const access = await accessConversation(scope, userId, query.conversationId);
  const { rev } = access.conversation;
  const cut = await cutOf(scope, rev + 1, query);
  const older = await liveBetween(
    scope,
    access,
    [0, cut.seq],
    "desc",
    cut.older + 1,
  );
  const newer = await liveBetween(
    scope,
    access,
    [cut.seq - 1, rev + 1],
    "asc",
    cut.newer + 1,
  );

  // Each side gets half, and whatever the other cannot fill.
  const { limit } = query;
  const roomForOlder = Math.max(
    Math.floor(limit / 2),
    limit - Math.min(newer.length, cut.newer),
  );
  const olderCount = Math.min(older.length, cut.older, roomForOlder);
  const newerCount = Math.min(cut.newer, limit - olderCount);
  const rows = [
    ...older.slice(0, olderCount).reverse(),
    ...newer.slice(0, newerCount),
  ];
  return {
    ...(await toMessageList(scope, rows, userId)),
    hasOlder: older.length > olderCount,
    hasNewer: newer.length > newerCount,
    rev,
  };
}

export async function listChanges(
  scope: Scope,
  userId: string,
  { conversationId, sinceRev }: CheckedInput<"listChanges">,
): Promise<RouteAnswer<"listChanges">> {
  const { conversation, sinceSeq } = await accessConversation(
    scope,
    userId,
    conversationId,
  );
  const messages = scope.db
    .selectFrom("messages")
    .selectAll()
    .where("conversationId", "=", conversationId)
    .limit(LIMITS.changesPerCatchUp + 1);
  // Two indexes, because only changed messages are kept in order of `rev`.
  const made = await messages
    .where("seq", ">", Math.max(sinceRev, sinceSeq))
    .execute();
  const changed = await messages
    .whereRef("rev", ">", "seq")
    .where("rev", ">", sinceRev)
    .execute();

  const older = changed.filter(({ seq }) => seq > sinceSeq && seq <= sinceRev);
  const rows = [...older, ...made].sort((a, b) => a.seq - b.seq);
  const { rev } = conversation;
  const reset =
    sinceRev > rev ||
    Math.max(rows.length, changed.length) > LIMITS.changesPerCatchUp;
  return {
    ...(await toMessageList(scope, reset ? [] : rows, userId)),
    rev,
    reset,
  };
}
