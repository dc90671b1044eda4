import { existsSync } from "node:fs";
import { copyFile, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { expect, onTestFinished, test, vi } from "vitest";
import { pathsIn } from "../../src/data-folder";
import { MIGRATIONS } from "../../src/migrations";
import { DiskFileStore } from "../../src/services/DiskFileStore";
import { upgrade } from "../../src/upkeep/upgrade";
import { bytesOf, fetchAs, upload } from "../files";
import { admin, makeFolder, startOnDisk } from "./disk-host";

async function startLivedIn() {
  const dataDir = await makeFolder();
  const host = await startOnDisk(dataDir);
  const ada = await host.person("Ada");
  const server = await ada.api.createServer({ name: "Hiking Crew" });
  const general = server.channels[0].id;
  await ada.say(general, "heron before");
  const file = await upload(ada, Buffer.from("the route"), "route.txt");
  const find = async ({ api }) => {
    const found = await api.searchMessages({ serverId: server.id, q: "heron" });
    return found.messages.map(({ body }) => body);
  };
  const paths = pathsIn(dataDir);
  return { dataDir, paths, host, ada, general, file, find };
}

function alter(path: string, statements: string) {
  new Sqlite(path).exec(statements).close();
}

test("a restore overwrites no database, rebuilds search, and revives no session", async () => {
  const { dataDir, paths, host, ada, general, file, find } =
    await startLivedIn();
  const saved = await makeFolder();
  expect(await admin(dataDir, "backup", saved)).toContain("files: 1 of 1");
  await expect(admin(dataDir, "backup", saved)).rejects.toThrow("not empty");
  await ada.api.deleteMessage({
    messageId: ada.heard("message.new").at(-1).message.id,
  });
  await ada.say(general, "heron after");
  expect(await find(ada)).toEqual(["heron after"]);
  await expect(admin(dataDir, "restore", saved)).rejects.toThrow("exists");

  await host.stop();
  await rm(paths.database);
  await rm(paths.files, { recursive: true });
  await admin(dataDir, "restore", saved);
  const again = await (await startOnDisk(dataDir)).signIn(ada.login);
  expect(await find(again)).toEqual(["heron before"]);
  expect(String(await bytesOf(again, file.url))).toBe("the route");
  const withOldToken = { host: again.host, session: ada.session };
  expect((await fetchAs(withOldToken, file.url)).status).toBe(401);
});

test("a database put back by other means is marked, which ends its sessions and rebuilds search", async () => {
  const { dataDir, paths, host, ada, file, find } = await startLivedIn();
  const saved = await makeFolder();
  await admin(dataDir, "backup", saved);
  const { id } = ada.heard("message.new").at(-1).message;
  await ada.request({ type: "message.edit", id, body: "egret" });
  expect(await find(ada)).toEqual([]);

  await host.stop();
  await copyFile(pathsIn(saved).database, paths.database);
  await expect(admin(dataDir, "mark-restored", "Monday")).rejects.toThrow(
    "Write the time like",
  );
  await admin(dataDir, "mark-restored", "2027-01-31T04:00:00Z");
  const again = await (await startOnDisk(dataDir)).signIn(ada.login);
  expect(again.heard("ready")[0].lastRestore.backupAt).toBe(
    "2027-01-31T04:00:00.000Z",
  );
  expect(await find(again)).toEqual(["heron before"]);
  const withOldToken = { host: again.host, session: ada.session };
  expect((await fetchAs(withOldToken, file.url)).status).toBe(401);
});

test("a file that is deleted during a backup leaves no hole in it", async () => {
  const { dataDir, ada, file, paths } = await startLivedIn();
  onTestFinished(() => void vi.restoreAllMocks());
  vi.spyOn(DiskFileStore.prototype, "get").mockImplementationOnce(
    async function (key) {
      await ada.api.deleteFile({ fileId: file.id });
      await expect.poll(() => existsSync(join(paths.files, key))).toBe(false);
      return this.get(key);
    },
  );
  const [saved, elsewhere] = [await makeFolder(), await makeFolder()];
  await admin(dataDir, "backup", saved);
  await admin(elsewhere, "restore", saved);
  expect(await admin(elsewhere, "check")).toContain("Nothing is wrong");

  await rm(join(saved, "backup.json"));
  await expect(admin(await makeFolder(), "restore", saved)).rejects.toThrow(
    "no whole backup",
  );
});

test("the check names a cut file, disorder and a broken reference", async () => {
  const { dataDir, paths, general } = await startLivedIn();
  const check = () => expect(admin(dataDir, "check")).rejects;
  const [name] = await readdir(join(paths.files, "uploads"));
  await writeFile(join(paths.files, "uploads", name), "the");
  await check().toThrow(`uploads/${name}`);
  alter(paths.database, "update conversations set rev = 0");
  await check().toThrow(general);
  alter(paths.database, "pragma foreign_keys = off; delete from conversations");
  await check().toThrow("Rows of messages refer to conversations");
});

test("an upgrade is all or nothing, and can be undone from the backup that it takes", async () => {
  const { dataDir, paths, host, ada, file, find } = await startLivedIn();
  const wipe = (db) => db.deleteFrom("messages").execute();
  const next = { ...MIGRATIONS, "998-wipe": wipe };
  const failing = {
    ...next,
    "999-fail": () => Promise.reject(new Error("No")),
  };
  await expect(upgrade(host.app, failing)).rejects.toThrow("No");
  expect(await find(ada)).toEqual(["heron before"]);
  await upgrade(host.app, next);
  expect(await find(ada)).toEqual([]);
  await host.stop();

  const before = await readFile(paths.database);
  await expect(startOnDisk(dataDir)).rejects.toThrow("newer release");
  expect(before.equals(await readFile(paths.database))).toBe(true);

  await rm(paths.database);
  await admin(dataDir, "restore", paths.beforeUpgrade);
  const again = await (await startOnDisk(dataDir)).signIn(ada.login);
  expect(await find(again)).toEqual(["heron before"]);
  expect(String(await bytesOf(again, file.url))).toBe("the route");
});
