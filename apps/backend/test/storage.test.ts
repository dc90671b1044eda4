import { randomBytes } from "node:crypto";
import { mkdtemp, readdir, rm, stat } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { Readable } from "node:stream";
import { text } from "node:stream/consumers";
import Sqlite from "better-sqlite3";
import { sql } from "kysely";
import { expect, onTestFinished, test, vi } from "vitest";
import { openSqlite } from "../src";
import { refuse } from "../src/failures";
import { appendMessage } from "../src/messages/append";
import { loadSecret, Secrets } from "../src/Secrets";
import { DiskFileStore } from "../src/services/DiskFileStore";
import {
  caughtUp,
  expectRefusal,
  ManualClock,
  startCommunity,
} from "./helpers";

async function makeFolder() {
  const folder = await mkdtemp(join(tmpdir(), "bandstand-disk-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}

async function startOnDisk() {
  const path = join(await makeFolder(), "bandstand.db");
  const database = openSqlite(path);
  const logStream = { write: vi.fn() };
  const community = await startCommunity({
    services: { database },
    logStream,
    clock: new ManualClock(),
  });
  return { ...community, path, database };
}

const bodiesHeard = (user) =>
  user.heard("message.new").map(({ message }) => message.body);

test("sends that arrive together share one synced commit and a handful of statements", async () => {
  const { ada, general, database } = await startOnDisk();
  expect((await sql`pragma synchronous`.execute(database.writer)).rows).toEqual(
    [{ synchronous: 2 }],
  );
  const statement = Object.getPrototypeOf(new Sqlite().prepare("select 1"));
  const spies = [vi.spyOn(statement, "run"), vi.spyOn(statement, "all")];
  onTestFinished(() => void vi.restoreAllMocks());

  await Promise.all(Array.from({ length: 30 }, () => ada.say(general, "hi")));
  const statements = spies.flatMap(({ mock }) =>
    mock.contexts.map(({ source }) => source),
  );
  // Loopback may hand the frames over in more than one packet.
  const commits = statements.filter((source) => source === "commit").length;
  expect(commits).toBeLessThan(10);
  expect(statements).toHaveLength(8 * commits);
});

test("a write that fails takes nothing else in its batch with it, and announces nothing", async () => {
  const { host, ada, general: conversationId } = await startOnDisk();
  const write = (body, then?) =>
    host.app.write((tx) =>
      appendMessage(tx, { conversationId, authorId: ada.id, body }).then(then),
    );
  await Promise.allSettled([
    write("first"),
    write("refused", () => refuse("forbidden")),
    write("broken", () => JSON.parse("{")),
    write("last"),
  ]);
  await caughtUp(ada);
  expect(bodiesHeard(ada)).toEqual(["first", "last"]);
  expect(
    (await ada.api.listMessages({ conversationId })).messages,
  ).toMatchObject([{ seq: 1 }, { seq: 2 }]);
});

test("a locked database gives busy, still reads, and recovers", async () => {
  const { ada, general, path } = await startOnDisk();
  const other = new Sqlite(path).exec("begin immediate");
  await expectRefusal(ada.say(general, "lost"), "busy");
  await ada.api.listMessages({ conversationId: general });
  other.close();
  await ada.say(general, "kept");
  expect(bodiesHeard(ada)).toEqual(["kept"]);
});

test("a full disk is named, and the backend recovers when there is room", async () => {
  const { ada, general, database } = await startOnDisk();
  await sql`pragma max_page_count = 1`.execute(database.writer);
  await expectRefusal(ada.say(general, "山".repeat(4000)), "disk_full");
  await sql`pragma max_page_count = 100000`.execute(database.writer);
  expect((await ada.say(general, "山".repeat(4000))).seq).toBe(1);
});

test("the disk store reads ranges, and keeps nothing of a file that failed", async () => {
  const root = await makeFolder();
  const store = await DiskFileStore.open(root);
  async function* broken() {
    yield Buffer.from("half");
    throw new Error("cut off");
  }
  expect(
    await store.put("notes/a", Readable.from([Buffer.from("0123456789")])),
  ).toBe(10);
  await expect(store.put("notes/b", broken())).rejects.toThrow("cut off");
  await expect(store.get("../a")).rejects.toThrow("folder/name");

  expect(await text(await store.get("notes/a", { start: 2, end: 4 }))).toBe(
    "234",
  );
  expect(await Readable.from(store.list("notes")).toArray()).toEqual([
    { key: "notes/a", bytes: 10 },
  ]);
  await store.delete("notes/a");
  expect(await store.get("notes/a")).toBeUndefined();
  expect((await readdir(root, { recursive: true })).sort()).toEqual([
    "notes",
    "unfinished",
  ]);
});

test("the secret is made once, kept private, and keeps its purposes apart", async () => {
  const path = join(await makeFolder(), "secret");
  const before = new Secrets(await loadSecret(path));
  const after = new Secrets(await loadSecret(path));
  expect((await stat(path)).mode & 0o077).toBe(0);

  const encrypted = before.encrypt("stream key", "clé");
  expect(after.decrypt("stream key", encrypted)).toBe("clé");
  expect(() => after.decrypt("token", encrypted)).toThrow();
  expect(() =>
    new Secrets(randomBytes(32)).decrypt("stream key", encrypted),
  ).toThrow();
  expect(after.verify("link", "a", before.sign("link", "a"))).toBe(true);
  expect(after.verify("link", "b", before.sign("link", "a"))).toBe(false);
  expect(after.verify("link", "a", "")).toBe(false);
});
