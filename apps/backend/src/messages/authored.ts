import { setImmediate as nextTurn } from "node:timers/promises";
import { chunksOf } from "../collections";
import type { Scope } from "../db/Tx";

const CONVERSATIONS_PER_PAGE = 500;
const SEQS_PER_LOOK = 20_000;
const MESSAGES_PER_BATCH = 200;

async function* conversationsAfter(
  { db }: Scope,
  lastId = "",
): AsyncGenerator<{ id: string; rev: number }> {
  for (let isFull = true; isFull;) {
    const page = await db
      .selectFrom("conversations")
      .select(["id", "rev"])
      .where("id", ">", lastId)
      .orderBy("id")
      .limit(CONVERSATIONS_PER_PAGE)
      .execute();
    yield* page;
    lastId = page.at(-1)?.id ?? "";
    isFull = page.length === CONVERSATIONS_PER_PAGE;
  }
}

/**
 * The ids of all that someone has written, tombstones too, in batches. An index
 * by author would slow every send, so this walks each conversation's own instead.
 */
export async function* messageIdsBy(
  scope: Scope,
  authorId: string,
): AsyncGenerator<string[]> {
  for await (const { id, rev } of conversationsAfter(scope)) {
    for (let seq = 1; seq <= rev; seq += SEQS_PER_LOOK) {
      await nextTurn();
      const rows = await scope.db
        .selectFrom("messages")
        .select("id")
        .where((eb) => eb.and({ conversationId: id, authorId }))
        .where((eb) => eb.between("seq", seq, seq + SEQS_PER_LOOK - 1))
        .execute();
      yield* chunksOf(
        rows.map((row) => row.id),
        MESSAGES_PER_BATCH,
      );
    }
  }
}
