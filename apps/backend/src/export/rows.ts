import { setImmediate as nextTurn } from "node:timers/promises";
import type { Kysely } from "kysely";
import type { Scope } from "../db/Tx";
import { messageIdsBy } from "../messages/authored";
import { extraOf } from "../messages/parts";
import { toInstant } from "../services/clock";

type Row = Record<string, unknown>;

/** A row is someone's own if the first of these that its table has names them. */
const OWNER_COLUMNS = [
  "userId",
  "ownerId",
  "creatorId",
  "reporterId",
  "starterId",
  "authorId",
  "updatedBy",
];
/** What would let the archive's finder in, and who moderated its owner. */
const WITHHELD = /hash|salt|secret|token|credential|key$|^code$|^moderatorId$/i;

function readable(row: Row): Row {
  const isTime = (column: string) => /(?:At|Until)$/.test(column);
  return Object.fromEntries(
    Object.entries(row)
      .filter(([column]) => !WITHHELD.test(column))
      .map(([column, value]) => [
        column,
        isTime(column) && typeof value === "number" ? toInstant(value) : value,
      ]),
  );
}

async function* asJson(
  batches: AsyncIterable<Row[]> | Row[][],
): AsyncGenerator<string> {
  let separator = "\n";
  yield "[";
  for await (const rows of batches) {
    if (rows.length === 0) continue;
    // Each piece is a trip to the thread that compresses.
    const lines = rows.map((row) => JSON.stringify(readable(row)));
    yield separator + lines.join(",\n");
    separator = ",\n";
    await nextTurn();
  }
  yield "\n]\n";
}

/** Without other people's reactions. */
async function* ownMessages(
  scope: Scope,
  userId: string,
): AsyncGenerator<Row[]> {
  for await (const ids of messageIdsBy(scope, userId)) {
    const rows = await scope.db
      .selectFrom("messages as m")
      .innerJoin("conversations as c", "c.id", "m.conversationId")
      .select(["m.id", "c.kind", "c.serverId", "c.channelId", "conversationId"])
      .select(["m.createdAt", "editedAt", "replyToId", "body", "extra"])
      .where("m.id", "in", ids)
      .where("deletedAt", "is", null)
      .orderBy("seq")
      .execute();
    yield rows.map(({ extra, ...row }) => ({
      ...row,
      envelope: extraOf({ extra }).sealed?.envelope,
    }));
  }
}

/** Someone's rows as JSON, by table. It follows the schema, so a new table needs no line here. */
export async function ownRows(
  scope: Scope,
  userId: string,
): Promise<Map<string, AsyncIterable<string>>> {
  const db = scope.db as unknown as Kysely<Record<string, Row>>;
  const found = new Map([["messages", asJson(ownMessages(scope, userId))]]);
  for (const { name: table, columns } of await db.introspection.getTables()) {
    const owner =
      table === "users"
        ? "id"
        : OWNER_COLUMNS.find((name) =>
            columns.some((column) => column.name === name),
          );
    // A mention repeats what its message says.
    if (!owner || table === "messages" || table === "mentions") continue;
    await nextTurn();
    const rows = await db
      .selectFrom(table)
      .selectAll()
      .where(owner, "=", userId)
      .execute();
    if (rows.length > 0) found.set(table, asJson([rows]));
  }
  return found;
}
