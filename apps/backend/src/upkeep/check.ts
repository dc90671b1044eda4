import type { AdminCommand } from "../admin/command";
import { pathsIn } from "../data-folder";
import type { Database, Db } from "../db/database";
import type { FileStore } from "../services/file-store";
import { openFiles } from "../services/open";
import { withSqlite } from "./backup-folder";
import {
  describeLoss,
  filesLacking,
  filesNeededBy,
  type Print,
} from "./stored-files";

/** Catching up misses a message that is ahead of its conversation, or shares a place. */
async function findDisorder(db: Db): Promise<string[]> {
  const rows = await db
    .selectFrom("conversations as c")
    .innerJoin("messages as m", "m.conversationId", "c.id")
    .select("c.id")
    .groupBy(["c.id", "c.rev"])
    .having((eb) =>
      eb.or([
        eb(eb.fn.max("m.rev"), ">", eb.ref("c.rev")),
        eb(eb.fn.count("m.seq").distinct(), "<", eb.fn.countAll()),
      ]),
    )
    .execute();
  return rows.map(({ id }) => `The conversation ${id} is out of order.`);
}

async function findLosses(db: Db, files: FileStore): Promise<string[]> {
  const suspects = new Set(await filesLacking(files, await filesNeededBy(db)));
  if (suspects.size === 0) return [];
  // A running backend may have deleted some meanwhile, or finished storing them.
  const needed = [...(await filesNeededBy(db))].filter(([key]) =>
    suspects.has(key),
  );
  return (await filesLacking(files, new Map(needed))).map(describeLoss);
}

async function findProblems(
  database: Database,
  files: FileStore,
  print: Print,
): Promise<string[]> {
  print("Checking the database");
  const damage = database.findDamage?.() ?? [];
  if (damage.length > 0) return damage;
  print("Checking the order of messages");
  const disorder = await findDisorder(database.reader);
  print("Checking the files");
  return [...disorder, ...(await findLosses(database.reader, files))];
}

export const check: AdminCommand = {
  takes: [],
  summary: "Look for damage and missing files, even while the backend runs",
  async run({ settings, open, print }) {
    const inspect = async (database: Database): Promise<string[]> =>
      findProblems(database, await openFiles(settings), print);
    const problems = settings.DATABASE_URL
      ? await inspect((await open()).services.database)
      : await withSqlite(pathsIn(settings.DATA_DIR).database, inspect);
    if (problems.length > 0) throw new Error(problems.join("\n"));
    print("Nothing is wrong.");
  },
};
