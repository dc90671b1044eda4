import { randomUUID } from "node:crypto";
import { ScriptedUser } from "@bandstand/dev-host";
import { CompiledQuery, Kysely } from "kysely";
import { expect, test } from "vitest";
import { openSqlite } from "../src";
import { sqliteDialect } from "../src/db/sqlite-dialect";
import { caughtUp, ManualClock, startCommunity } from "./helpers";

const TRANSACTION_STEP = /^(?:begin|savepoint|release|rollback|commit)/;
/** Reading these through costs no more than the query's own input or limit. */
const BOUNDED_SCAN =
  /^SCAN (json_each|CONSTANT ROW|\d+ CONSTANT ROWS|\d+-ROW VALUES|\(subquery|(unread|newest|searchStale)$)/;

/** A community on a database that notes each statement. No timer runs, so every statement has a caller. */
async function startWatched() {
  const database = openSqlite(":memory:");
  const statements = [];
  const watched = (db) =>
    new Kysely({
      dialect: sqliteDialect((sql, parameters) => {
        const query = CompiledQuery.raw(sql, [...parameters]);
        if (!TRANSACTION_STEP.test(sql)) statements.push(query);
        return db.executeQuery(query);
      }),
    });
  const community = await startCommunity({
    clock: new ManualClock(),
    services: {
      database: {
        ...database,
        reader: watched(database.reader),
        writer: watched(database.writer),
      },
    },
  });
  return { ...community, statements, unwatched: database.writer };
}

/** Adds people who each mention Ben here and in a server of their own, and react, reply, pin and open a thread. */
async function grow({ host, ada, ben, serverId, general }, people: number) {
  for (let count = 0; count < people; count++) {
    const person = await host.person("Cleo");
    await person.api.joinServer({ serverId });
    const hello = `Hello @${ben.login.username}`;
    const { id: messageId } = await person.say(general, hello);
    await person.say(general, "Hello again", { replyToId: messageId });
    await person.request({ type: "reaction.add", messageId, emoji: "👍" });
    await ada.api.setPinned({ messageId, pinned: true });
    await person.say((await person.api.openThread({ messageId })).id, hello);
    await ada.api.createChannel({ serverId, type: "text", name: "more" });
    await person.api.requestFriend({ username: ben.login.username });

    const own = await person.api.createServer({ name: "Own", isPublic: true });
    await ben.api.joinServer({ serverId: own.id });
    await person.say(own.channels[0].id, hello);
  }
}

function everydayCalls({ ben, serverId, general: conversationId }) {
  const { api } = ben;
  return {
    async connect() {
      const anotherTab = new ScriptedUser(ben.host, ben.login, ben.session);
      await anotherTab.connect();
      await caughtUp(anotherTab);
    },
    history: () => api.listMessages({ conversationId }),
    changes: () => api.listChanges({ conversationId, sinceRev: 0 }),
    pins: () => api.listPins({ conversationId }),
    server: () => api.getServer({ serverId }),
    members: () => api.listMembers({ serverId }),
    mentions: () => api.listMentions(),
    friends: () => api.listFriends(),
    places: () => api.listPlaces(),
    search: () => api.searchMessages({ serverId, q: "hello" }),
    recount: () => ben.request({ type: "read.recount", serverId }),
    read: () => ben.request({ type: "read.set", conversationId, seq: 0 }),
    typing: () => ben.request({ type: "typing", conversationId }),
    send: () => ben.say(conversationId, "Plain words"),
  };
}

/** What each call runs the second time, when the caches are warm. */
async function statementsByCall(community) {
  const byCall = {};
  for (const [name, call] of Object.entries(everydayCalls(community))) {
    for (let time = 0; time < 2; time++) {
      community.statements.length = 0;
      await call();
      await caughtUp(community.ben);
      byCall[name] = [...community.statements];
    }
  }
  return Object.entries<CompiledQuery[]>(byCall);
}

test("everyday calls take no more statements as people, servers and messages are added", async () => {
  const community = await startWatched();
  const counts = async () =>
    (await statementsByCall(community))
      // The inbox looks people up once for each server on its page.
      .filter(([name]) => name !== "mentions")
      .map(([name, all]) => [name, all.length]);
  await grow(community, 1);
  const few = await counts();
  await grow(community, 5);
  expect(await counts()).toEqual(few);
  expect(Object.fromEntries(few)).toMatchObject({ typing: 1, send: 4 });
});

test("no everyday call reads a whole table or index", async () => {
  const community = await startWatched();
  await grow(community, 1);
  const scans = [];
  for (const [name, statements] of await statementsByCall(community)) {
    for (const { sql, parameters } of statements) {
      const { rows } = await community.unwatched.executeQuery(
        CompiledQuery.raw(`explain query plan ${sql}`, [...parameters]),
      );
      for (const { detail } of rows) {
        if (/^SCAN|AUTOMATIC/.test(detail) && !BOUNDED_SCAN.test(detail))
          scans.push({ name, detail, sql });
      }
    }
  }
  expect(scans).toEqual([]);
});

test("messages that are sent together share their statements", async () => {
  const { ben, general, statements } = await startWatched();
  await ben.say(general, "First");
  statements.length = 0;
  await Promise.all(
    Array.from({ length: 30 }, () => ben.say(general, randomUUID())),
  );
  expect(statements.length).toBeLessThanOrEqual(12);
});
