import { sql } from "kysely";
import type { App } from "../app";
import type { Db } from "../db/database";
import type { SearchHit, SearchIndex, SearchQuery } from "./SearchIndex";
import { TITLE, TITLED_MESSAGE } from "./titles";
import { termsOf, tokensOf, type Indexable } from "./tokens";

const ROWS_PER_BATCH = 500;
/** PostgreSQL refuses a token of 2 KiB. */
const MAX_TOKEN_LENGTH = 400;

// An entry without words waits to be indexed. A trigger makes it so, in the
// same commit as the message, and the reference removes it with the message.
const SET_UP = sql`do $$ begin
  if to_regclass('"searchEntries"') is not null then return; end if;
  create table "searchEntries" (
    position bigint generated always as identity primary key,
    "messageId" text collate "C" not null unique references messages on delete cascade,
    words tsvector
  );
  insert into "searchEntries" ("messageId") select id from messages order by "createdAt", seq;
  create index on "searchEntries" using gin (words);
  create index on "searchEntries" (position) where words is null;
  create or replace function "searchAgain"() returns trigger language plpgsql as '
    begin
      insert into "searchEntries" ("messageId") values (new.id)
        on conflict ("messageId") do update set words = null;
      return null;
    end';
  create or replace trigger "searchAgain" after insert or update of body on messages
    for each row execute function "searchAgain"();
  create or replace function "searchRetitled"() returns trigger language plpgsql as '
    begin
      update "searchEntries" set words = null where "messageId" = (select id from ${TITLED_MESSAGE});
      return null;
    end';
  create or replace trigger "searchRetitled" after update of title on threads
    for each row execute function "searchRetitled"();
end $$`;

const WAITING = sql<Indexable>`
  select e.position, m.id, m.body, ${TITLE} as title, m."authorId", c."serverId", c."channelId"
  from "searchEntries" e
  join messages m on m.id = e."messageId"
  left join conversations c on c.id = m."conversationId" and m."deletedAt" is null
  where e.words is null order by e.position limit ${ROWS_PER_BATCH}`;

// Quoted tokens skip PostgreSQL's own parser, so both engines split words alike.
const quoted = (token: string): string =>
  `'${token.slice(0, MAX_TOKEN_LENGTH)}'`;

function toVector(message: Indexable): string {
  return tokensOf(message)
    .map((token, at) => `${quoted(token)}:${at + 1}`)
    .join(" ");
}

/** In the writer's turn, so that no edit comes between the reading and the writing. */
async function indexBatch(db: Db): Promise<boolean> {
  const { rows } = await WAITING.execute(db);
  await sql`
    update "searchEntries" e set words = given.words::tsvector
    from unnest(${rows.map((row) => row.position)}::bigint[], ${rows.map(toVector)}::text[])
      as given (position, words)
    where e.position = given.position`.execute(db);
  return rows.length === ROWS_PER_BATCH;
}

/** PostgreSQL's full-text search. Every node reads it, and any of them may fill it. */
export class PostgresIndex implements SearchIndex {
  private isSetUp = false;

  async catchUp({ db, write }: Pick<App, "db" | "write">): Promise<boolean> {
    if (!this.isSetUp) await write((tx) => SET_UP.execute(tx.db));
    this.isSetUp = true;
    const waiting = await sql`
      select from "searchEntries" where words is null order by position limit 1`.execute(
      db,
    );
    return waiting.rows.length > 0 && write((tx) => indexBatch(tx.db));
  }

  async find(query: SearchQuery, db: Db): Promise<SearchHit[]> {
    const { before = Number.MAX_SAFE_INTEGER, limit } = query;
    const { wanted, unwanted } = termsOf(query);
    const match = [
      ...wanted.map((phrase) => phrase.map(quoted).join(" <-> ")),
      ...unwanted.map((token) => `!${quoted(token)}`),
    ].join(" & ");
    const { rows } = await sql<SearchHit>`
      select "messageId", position from "searchEntries"
      where words @@ ${match}::tsquery and position < ${before}
      order by position desc limit ${limit}`.execute(db);
    return rows;
  }
}
