import { keptDisk, locate } from "./disk.web";

const FOLDER = "transcoding";

/** Chromium writes to a second file, whose name only adds an extension. */
const lockOf = (name: string) => `${FOLDER}/${name.replace(/\..*/, "")}`;

/** A file for what may not fit in memory. Its lock tells other tabs that it is in use. */
export async function workFile(): Promise<{
  handle: FileSystemFileHandle;
  remove: () => Promise<void>;
}> {
  const [folder, name] = await locate(`${FOLDER}/${crypto.randomUUID()}`, true);
  const unlock = await new Promise<() => void>((granted, refused) => {
    navigator.locks
      .request(lockOf(name), () => new Promise<void>((end) => granted(end)))
      .catch(refused);
  });
  const handle = await folder.getFileHandle(name, { create: true });
  return { handle, remove: () => folder.removeEntry(name).finally(unlock) };
}

export async function clearLeftovers(): Promise<void> {
  // There is none before the first video, or where the browser gives no storage.
  const found = await locate(`${FOLDER}/`).catch(() => undefined);
  for await (const name of found?.[0].keys() ?? []) {
    await navigator.locks.request(
      lockOf(name),
      { ifAvailable: true },
      (lock) => lock && keptDisk.remove(`${FOLDER}/${name}`),
    );
  }
}
