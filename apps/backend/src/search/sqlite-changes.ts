import { sql } from "kysely";
import type { Db } from "../db/database";
import { prepared } from "../db/prepared";
import type { Scope } from "../db/Tx";
import { TITLE, TITLED_MESSAGE } from "./titles";
import type { Indexable } from "./tokens";

const ROWS_PER_BATCH = 2000;

interface Changes {
  /** Positions whose indexed words are out of date. */
  stale: number[];
  /** Give this to `forgetStale` once the index has the batch on disk. */
  lastNote: number | undefined;
  /** A message's position is its `rowid`. */
  messages: Indexable[];
  /** The position up to which the index is complete after this batch. */
  cursor: number;
  hasMore: boolean;
}

/**
 * New messages are found by their `rowid`, which costs sending nothing. Edits
 * and deletes are noted by triggers, which also see a channel's cascade.
 */
export async function trackChanges(db: Db): Promise<void> {
  const note = sql`begin insert into "searchStale" (position) values (old.rowid); end`;
  for (const statement of [
    sql`create table if not exists "searchStale" (note integer primary key, position integer not null)`,
    sql`create trigger if not exists "searchEdited" after update of body on messages ${note}`,
    sql`create trigger if not exists "searchDeleted" after delete on messages ${note}`,
    sql`create trigger if not exists "searchRetitled" after update of title on threads
      begin insert into "searchStale" (position) select rowid from ${TITLED_MESSAGE}; end`,
  ]) {
    await statement.execute(db);
  }
}

export async function forgetStale(db: Db, lastNote: number): Promise<void> {
  await sql`delete from "searchStale" where note <= ${lastNote}`.execute(db);
}

const POSITION = sql<number>`m.rowid`;

function selectMessages(db: Db) {
  return db
    .selectFrom("messages as m")
    .leftJoin("conversations as c", (join) =>
      join.onRef("c.id", "=", "m.conversationId").on("m.deletedAt", "is", null),
    )
    .select([
      POSITION.as("position"),
      "m.id",
      "body",
      TITLE.as("title"),
      "authorId",
      "serverId",
      "channelId",
    ])
    .orderBy(POSITION)
    .limit(ROWS_PER_BATCH);
}

const readNotes = prepared((db) => ({
  compile: () =>
    sql<{ note: number; position: number }>`
      select note, position from "searchStale" order by note limit ${ROWS_PER_BATCH}
    `.compile(db),
}));
const readAt = prepared((db, { positions }: { positions: number[] }) =>
  selectMessages(db).where(POSITION, "in", positions),
);
const readAfter = prepared((db, { cursor }: { cursor: number }) =>
  selectMessages(db).where(POSITION, ">", cursor),
);
const readEnd = prepared((db) =>
  db
    .selectFrom("messages")
    .select(sql<number | null>`max(rowid)`.as("position")),
);

/** No write can come between these reads, since they wait for nothing. */
export async function readChanges(
  scope: Scope,
  cursor: number,
): Promise<Changes> {
  const notes = await readNotes(scope, {});
  const stale = notes.map((note) => note.position);
  const positions = stale.filter((at) => at <= cursor);
  const changed = await readAt(scope, { positions });
  const added = await readAfter(scope, { cursor });

  // When the newest rows are deleted, SQLite hands their rowids out again.
  const [end] = await readEnd(scope, {});

  return {
    stale,
    lastNote: notes.at(-1)?.note,
    messages: [...changed, ...added],
    cursor: added.at(-1)?.position ?? end?.position ?? 0,
    hasMore: Math.max(notes.length, added.length) === ROWS_PER_BATCH,
  };
}
