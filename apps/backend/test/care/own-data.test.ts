import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { strFromU8, unzipSync } from "fflate";
import { expect, test } from "vitest";
import { stageDemo } from "../../../../dev/host/src/demo";
import { DemoClock } from "../../../../dev/host/src/demo/DemoClock";
import { ASSETS_DIR } from "../../src/assets";
import { startFriends } from "../dms/helpers";
import { upload } from "../files";
import { expectRefusal, startCommunity, startHost } from "../helpers";
import { asFile, PDF } from "../samples";
import { wholeSearchIndex } from "../search-index";

const DAY_MINUTES = 24 * 60;
const PICTURE = join(ASSETS_DIR, "art/hello.gif");
const SOON = { timeout: 30_000, interval: 200 };

/** The tables that hold any of these anywhere, whatever tables there are. */
async function tablesHolding({ db }, traces: string[]) {
  const holding: string[] = [];
  for (const { name } of await db.introspection.getTables()) {
    const text = JSON.stringify(
      await db.selectFrom(name).selectAll().execute(),
    );
    if (traces.some((trace) => text.includes(trace))) holding.push(name);
  }
  return holding;
}

async function closeAccount(user) {
  const { servers } = await user.connect();
  for (const { id: serverId, ownerId } of servers)
    if (ownerId === user.id) await user.api.deleteServer({ serverId });
  await user.api.deleteAccount({ password: user.login.password });
}

/** All that names these people or is in their words, and where their files are kept. */
async function tracesOf({ db }, people) {
  const ids = people.map(({ id }) => id);
  const users = await db
    .selectFrom("users")
    .selectAll()
    .where("id", "in", ids)
    .execute();
  const said = await db
    .selectFrom("messages")
    .select("body")
    .where("authorId", "in", ids)
    .execute();
  const blobs = await db
    .selectFrom("blobs")
    .innerJoin("files", "files.id", "fileId")
    .select("blobs.id")
    .where("ownerId", "in", ids)
    .execute();
  return [
    ...users.flatMap(({ id, email, displayName, passwordHash }) => [
      id,
      email,
      displayName,
      passwordHash,
    ]),
    ...users.flatMap(({ avatarUrl }) => avatarUrl?.split("/").at(-1) ?? []),
    ...said
      .map(({ body }) => JSON.stringify(body).slice(1, 31))
      .filter((start) => start.length === 30),
    ...blobs.map(({ id }) => id),
  ];
}

test("30 days on, no table, stored file or search entry holds anything of purged people", async () => {
  // The demo puts every feature to use, so a new table is covered as soon as it has a demo.
  const clock = new DemoClock();
  const host = await startHost({
    clock,
    settings: { OUTBOUND_ALLOW: "127.0.0.1" },
  });
  const { ada, ...others } = await stageDemo(host.url, host.app, clock);
  const leaving = Object.values(others);
  await upload(others.ben);
  const picture = await others.ben.api.uploadPicture(
    {},
    asFile(await readFile(PICTURE), "me.gif"),
  );
  await others.ben.api.updateAccount({ avatarUrl: picture.url });
  const traces = await tracesOf(host, leaving);
  const keptFiles = () =>
    [...host.services.files.contents.keys()].filter((key) =>
      traces.some((trace) => key.includes(trace)),
    );
  const indexed = async () => {
    const index = await wholeSearchIndex(host);
    return leaving.filter(({ id }) => index.includes(id.slice(-12))).length;
  };
  expect((await tablesHolding(host, traces)).length).toBeGreaterThan(15);
  expect(keptFiles()).not.toEqual([]);
  await expect.poll(indexed, SOON).toBeGreaterThan(0);

  // A group that outlives them keeps its signed roster, which the next test covers.
  await host.app.write(({ db }) =>
    db
      .deleteFrom("conversationMembers")
      .where("userId", "=", ada.id)
      .where(
        "conversationId",
        "in",
        db
          .selectFrom("dms")
          .select("conversationId")
          .where("pairKey", "is", null),
      )
      .execute(),
  );
  for (const user of leaving) await closeAccount(user);
  clock.rewind(-30 * DAY_MINUTES);

  await expect.poll(() => tablesHolding(host, traces), SOON).toEqual([]);
  await expect.poll(keptFiles, SOON).toEqual([]);
  await expect.poll(indexed, SOON).toBe(0);
  expect(await tablesHolding(host, [ada.id])).toEqual(
    expect.arrayContaining(["messages", "servers"]),
  );
}, 120_000);

test("a group outlives its purged founder, and keeps only their id and public keys, until it ends", async () => {
  const clock = new DemoClock();
  const { host, ada, ben, pair, friendOfAda, newDevice } = await startFriends({
    clock,
  });
  const cleo = await friendOfAda("Cleo");
  const group = await ada.groups.startGroup([ben.id, cleo.id], "Hut trip");
  await ada.say(pair, "just us");
  await ada.say(group, "from Ada");
  const kept = await ben.say(group, "from Ben");
  await ada.writer.react(kept, "👍", true);

  await closeAccount(ada.user);
  clock.rewind(-30 * DAY_MINUTES);
  await expect
    .poll(() => tablesHolding(host, [ada.user.login.username]), SOON)
    .toEqual([]);

  expect(await tablesHolding(host, [ada.id])).toEqual([
    "dms",
    "formerSigners",
    "keyLists",
    "messages",
    "users",
  ]);
  expect(await tablesHolding(host, [`senderId\\":\\"${ada.id}`, pair])).toEqual(
    [],
  );
  const lists = await host.db
    .selectFrom("keyLists")
    .select("list")
    .where("userId", "=", ada.id)
    .execute();
  expect(lists.map(({ list }) => JSON.parse(list).secrets)).toEqual([
    undefined,
  ]);
  const laptop = await newDevice(ben);
  await ben.link(laptop);
  expect(await laptop.read(group)).toEqual(["from Ben"]);
  await laptop.say(group, "and on we go");
  expect(await cleo.read(group)).toEqual(["from Ben", "and on we go"]);

  for (const { groups } of [ben, cleo]) await groups.leave(group);
  clock.rewind(-40 * DAY_MINUTES);
  await expect.poll(() => tablesHolding(host, [ada.id]), SOON).toEqual([]);
}, 60_000);

test("deletion needs the password and no owned server, and then signs out every device", async () => {
  const { host, ada, ben, serverId } = await startCommunity();
  const laptop = await host.anotherDevice(ada);
  const { password } = ada.login;
  await expectRefusal(ada.api.deleteAccount(), "password_missing");
  await expectRefusal(
    ada.api.deleteAccount({ password: "a guess" }),
    "password_wrong",
  );
  await expectRefusal(ada.api.deleteAccount({ password }), "owns_servers");

  await ada.api.transferServer({ serverId, userId: ben.id });
  await ada.api.deleteAccount({ password });

  await expectRefusal(laptop.api.getAccount(), "unauthorized");
  await expectRefusal(host.stranger.login(ada.login), "account_deleted");
  expect((await ben.hears("member.remove")).userId).toBe(ada.id);
  expect(await host.stranger.wasDeleted({ userId: ada.id })).toEqual({
    deleted: true,
  });
  expect(await host.stranger.wasDeleted({ userId: ben.id })).toEqual({
    deleted: false,
  });
});

test("the archive holds one's own rows and files, and no secret or anyone else's words", async () => {
  const { host, ada, ben, general } = await startCommunity();
  await ada.say(general, "blue heron");
  await ben.say(general, "Bring boots");
  const { id } = await upload(ben, PDF, "Отчёт: 50% #2.pdf");
  const address = host.url + (await ben.api.prepareExport()).path;

  const response = await fetch(address);
  const archive = unzipSync(new Uint8Array(await response.arrayBuffer()));

  const rows = (table) => JSON.parse(strFromU8(archive[`data/${table}.json`]));
  expect(rows("users")).toMatchObject([{ email: ben.login.email }]);
  expect(rows("messages")).toMatchObject([
    { body: "Bring boots", conversationId: general },
  ]);
  expect(rows("members")).toMatchObject([{ userId: ben.id }]);
  expect(archive[`files/${id}/Отчёт_ 50% #2.pdf`]).toEqual(new Uint8Array(PDF));
  const everything = Object.values(archive)
    .map((bytes) => strFromU8(bytes))
    .join();
  expect(everything).not.toMatch(/heron|argon2|Hash|salt/);

  await ben.api.logout();
  expect((await fetch(address)).status).toBe(404);
});
