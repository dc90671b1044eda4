import type { App } from "../app";
import type { SearchHit, SearchIndex, SearchQuery } from "./SearchIndex";
import { forgetStale, readChanges, trackChanges } from "./sqlite-changes";
import { SqliteThread } from "./SqliteThread";
import { termsOf, tokensOf, type Indexable } from "./tokens";

// The words arrive already split, so the `ascii` tokenizer only parts them at
// spaces. With both kinds of secure delete and no WAL, deleted words leave the file.
const SET_UP = `
  pragma journal_mode = truncate;
  pragma cache_size = -2048;
  pragma secure_delete = on;
  create table if not exists progress as select 0 as cursor;
  create virtual table if not exists entries
    using fts5(words, messageId unindexed, tokenize = "ascii tokenchars '#@$-'", columnsize = 0);
  insert into entries (entries, rank) values ('secure-delete', 1);
`;

function toEntries(message: Indexable): [number, string, string][] {
  const words = tokensOf(message).join(" ");
  return words ? [[message.position, words, message.id]] : [];
}

/** Tokens hold no quotes, so nothing that a user types is read as FTS5 syntax. */
function toMatch(query: SearchQuery): string {
  const { wanted, unwanted } = termsOf(query);
  const all = wanted.map((phrase) => `"${phrase.join(" ")}"`).join(" AND ");
  const hidden = unwanted.map((token) => `"${token}"`).join(" OR ");
  return hidden ? `(${all}) NOT (${hidden})` : all;
}

/** SQLite's full-text search, in a file of its own. Delete the file, and it is built again. */
export class Fts5Index implements SearchIndex {
  private readonly thread: SqliteThread;
  private cursor: number | undefined;

  constructor(path: string) {
    this.thread = new SqliteThread(path, SET_UP);
  }

  /** The cursor is committed with its batch, and a batch may be applied twice, so a crash loses nothing. */
  async catchUp(source: App): Promise<boolean> {
    this.cursor ??= await this.resume(source);
    const { stale, lastNote, messages, cursor, hasMore } = await readChanges(
      source,
      this.cursor,
    );
    if (cursor === this.cursor && lastNote === undefined) return false;

    await this.thread.run(
      {
        sql: "delete from entries where rowid = ?",
        rows: stale.map((position) => [position]),
      },
      {
        sql: "insert or replace into entries (rowid, words, messageId) values (?, ?, ?)",
        rows: messages.flatMap(toEntries),
      },
      { sql: "update progress set cursor = ?", rows: [[cursor]] },
    );
    this.cursor = cursor;
    if (lastNote !== undefined)
      await source.write(({ db }) => forgetStale(db, lastNote));
    return hasMore;
  }

  find(query: SearchQuery): Promise<SearchHit[]> {
    const { before = Number.MAX_SAFE_INTEGER, limit } = query;
    return this.thread.run({
      sql: `select messageId, rowid as position from entries
        where entries match ? and rowid < cast(? as integer) order by rowid desc limit ?`,
      rows: [[toMatch(query), before, limit]],
    });
  }

  close(): Promise<void> {
    return this.thread.close();
  }

  private async resume({ write }: Pick<App, "write">): Promise<number> {
    await write(({ db }) => trackChanges(db));
    const [progress] = await this.thread.run<{ cursor: number }>({
      sql: "select cursor from progress",
      rows: [[]],
    });
    return progress?.cursor ?? 0;
  }
}
