import type { Db } from "../db/database";
import { blobKey } from "../files/blobs";
import { pictureKey } from "../pictures/pictures";
import type { FileStore } from "../services/file-store";

const REPORT_EVERY_MS = 2000;

/** Sizes by key. A picture's is not recorded. */
type Inventory = Map<string, number | undefined>;
export type Print = (line: string) => void;

/** Gives a function to call with each step's amount. It reports now and then, and at the end. */
export function progress(print: Print, what: string, total: number) {
  let done = 0;
  let reportedAt = Date.now();
  return (amount = 1): void => {
    done += amount;
    if (done < total && Date.now() - reportedAt < REPORT_EVERY_MS) return;
    reportedAt = Date.now();
    print(`  ${what}: ${done} of ${total}`);
  };
}

/** Every file that a database refers to. */
export async function filesNeededBy(db: Db): Promise<Inventory> {
  const blobs = await db
    .selectFrom("blobs")
    .select(["id", "bytes"])
    .where((eb) => eb("fileId", "is not", null).or("artId", "is not", null))
    .execute();
  const pictures = await db.selectFrom("pictures").select("id").execute();
  return new Map<string, number | undefined>([
    ...blobs.map(({ id, bytes }) => [blobKey(id), bytes] as const),
    ...pictures.map(({ id }) => [pictureKey(id), undefined] as const),
  ]);
}

export async function filesHeldBy(store: FileStore): Promise<Inventory> {
  const held: Inventory = new Map();
  for (const prefix of [blobKey(""), pictureKey("")]) {
    for await (const { key, bytes } of store.list(prefix.slice(0, -1)))
      held.set(key, bytes);
  }
  return held;
}

/** Those that a store does not hold, or holds at another size. */
export async function filesLacking(
  store: FileStore,
  needed: Inventory,
): Promise<string[]> {
  const held = await filesHeldBy(store);
  return [...needed]
    .filter(([key, bytes]) =>
      bytes === undefined ? !held.has(key) : held.get(key) !== bytes,
    )
    .map(([key]) => key);
}

/** Copies what `to` lacks, and gives what it lacks even then. */
export async function copyFiles(
  needed: Inventory,
  { from, to }: { from: FileStore; to: FileStore },
  print: Print,
): Promise<string[]> {
  const keys = await filesLacking(to, needed);
  const step = progress(print, "files", keys.length);
  for (const key of keys) {
    const source = await from.get(key);
    if (source) await to.put(key, source);
    step();
  }
  return filesLacking(to, needed);
}

export const describeLoss = (key: string): string =>
  `The file ${key} is missing, or has the wrong size.`;

/** Ends a command that did all that it could, so that a script notices. */
export function failForLosses(lost: string[]): void {
  if (lost.length > 0) throw new Error(lost.map(describeLoss).join("\n"));
}
