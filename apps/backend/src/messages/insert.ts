import { chunksOf } from "../collections";
import { prepared } from "../db/prepared";
import type { Tx } from "../db/Tx";
import type { MessageRow } from "./tables";

/** Each size is a prepared statement of its own, so there are not many. */
const ROWS_PER_INSERT = 32;
/** A new message is not yet pinned, edited or deleted. */
const COLUMNS = [
  "id",
  "conversationId",
  "authorId",
  "seq",
  "rev",
  "body",
  "replyToId",
  "extra",
  "parts",
  "createdAt",
] as const satisfies (keyof MessageRow)[];

type NewRow = Pick<MessageRow, (typeof COLUMNS)[number]>;

/** Each takes its rows' values in one flat list. */
const INSERTS_BY_SIZE = Array.from({ length: ROWS_PER_INSERT + 1 }, (_, size) =>
  prepared((db, values: unknown[]) => {
    let next = 0;
    const nextRow = (): NewRow =>
      Object.fromEntries(
        COLUMNS.map((name) => [name, values[next++]]),
      ) as NewRow;
    return db
      .insertInto("messages")
      .values(Array.from({ length: size }, nextRow));
  }),
);

export async function insertMessages(
  tx: Tx,
  rows: readonly NewRow[],
): Promise<void> {
  for (const chunk of chunksOf(rows, ROWS_PER_INSERT)) {
    const values: unknown[] = [];
    for (const row of chunk) for (const name of COLUMNS) values.push(row[name]);
    await INSERTS_BY_SIZE[chunk.length]?.(tx, values);
  }
}
