import { randomBytes } from "node:crypto";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import type { ScriptedUser } from "@bandstand/dev-host";
import { Client } from "pg";
import { bytesOf, fetchAs, upload } from "../../apps/backend/test/files";
import { BEAT, pairUp, pressOn } from "../../apps/backend/test/pairing";
import { expect, gather } from "../support/fixtures";
import { Host } from "../support/host";
import { startPostgres, startRedis, startS3 } from "./engines";
import { admin, signInAt, signUpAt, Talker, test } from "./operating";

const MEDIA = { audio: true, video: false, screen: false, deafened: false };

const healthOf = async ({ url }: Host) =>
  (await fetch(`${url}/api/health`)).status;
const lineOf = (user: ScriptedUser) =>
  user.request({ type: "ping" }).then(
    () => "open",
    () => "closed",
  );
const seqsHeard = (user: ScriptedUser) =>
  user.heard("message.new").map(({ message }) => message.seq);

test(
  "a host moves from SQLite to two nodes, which act as one and survive faults",
  { tag: "@cluster" },
  async ({ afterwards }) => {
    const postgres = await startPostgres();
    afterwards(postgres.stop);
    const redis = await startRedis();
    afterwards(redis.stop);
    const s3 = await startS3();
    afterwards(s3.stop);
    const DATABASE_URL = postgres.url("postgres");
    async function launch(settings = {}) {
      const host = await Host.launch(settings);
      afterwards(() => host.destroy());
      return host;
    }
    async function runSql(statement: string) {
      const client = new Client(DATABASE_URL);
      await client.connect();
      await client.query(statement).finally(() => client.end());
    }

    const alone = await launch();
    const founder = await signUpAt(alone, "Ada");
    const { server, general } = await gather(founder);
    const serverId = server.id;
    const map = await upload(founder, Buffer.from("the old map"), "map.txt");
    await founder.say(general.id, "héron, before", { attachmentIds: [map.id] });
    const move = () =>
      admin({ ...alone.env, DATABASE_URL, ...s3.settings }, "move-to-postgres");
    await expect(move()).rejects.toThrow("Stop the backend");
    await alone.stop();
    expect(await move()).toContain("messages: 1 of 1");
    await expect(move()).rejects.toThrow("already has accounts");

    const SECRET_KEY = await readFile(join(alone.dataDir, "secret"), "utf8");
    const shared = {
      DATABASE_URL,
      REDIS_URL: redis.url,
      SECRET_KEY,
      ...s3.settings,
    };
    const [one, two] = await Promise.all([launch(shared), launch(shared)]);
    const [ada, ben] = [
      await signInAt(one, founder),
      await signUpAt(two, "Ben"),
    ];
    await ben.api.joinServer({ serverId });
    const addChannel = async (name: string, type = "text") =>
      (await ada.api.createChannel({ serverId, name, type })).id;

    await test.step("search and files, old and new", async () => {
      const { messages } = await ben.api.searchMessages({
        serverId,
        q: "heron",
      });
      expect(messages).toMatchObject([{ body: "héron, before" }]);
      const part = await fetchAs(ben, map.url, { range: "bytes=4-6" });
      expect(await part.text()).toBe("old");

      // Large enough to go in several parts.
      const bytes = randomBytes(12_000_000);
      const { id, url } = await upload(ada, bytes, "film.bin");
      await ada.say(general.id, "the film", { attachmentIds: [id] });
      await ben.hears(
        "message.new",
        ({ message }) => message.body === "the film",
      );
      expect(bytes.equals(await bytesOf(ben, url))).toBe(true);
      await expect(upload(ada, Buffer.alloc(27_000_000))).rejects.toMatchObject(
        { status: 413 },
      );
    });

    await test.step("presence, a call and pairing", async () => {
      await ada.request({ type: "presence.watch", userIds: [ben.id] });
      await ben.request({ type: "presence", status: "busy" });
      await ada.hears("presence", ({ status }) => status === "busy");

      const roomId = await addChannel("campfire", "voice");
      const [hers, his] = await Promise.all(
        [ada, ben].map(async (user) => {
          await user.request({
            type: "call.join",
            roomId,
            media: MEDIA,
            allowsDirect: true,
          });
          return user.hears("call.seated");
        }),
      );
      expect(hers.call.id).toBe(his.call.id);
      const signal = { kind: "redial", attempt: 1 } as const;
      await ben.request({
        type: "call.signal",
        roomId,
        to: hers.seatId,
        signal,
      });
      expect((await ada.hears("call.signal")).from).toBe(his.seatId);

      const phone = await signInAt(two, ada);
      const linkId = await pairUp(ada, phone);
      await phone.request({ type: "desktop.follow", linkId });
      await ada.request(BEAT);
      await phone.request(pressOn(linkId));
      await ada.hears("deck.press");
      await ada.api.endSession({ sessionId: phone.session.deviceId });
      await expect.poll(() => lineOf(phone)).toBe("closed");
    });

    await test.step("a kick and a rate limit hold on the other node", async () => {
      const cleo = await signUpAt(two, "Cleo");
      await cleo.api.joinServer({ serverId });
      await cleo.request({ type: "presence.watch", userIds: [ada.id] });
      await ada.api.kickMember({ serverId, userId: cleo.id });
      const { id } = await ben.say(general.id, "not for Cleo");
      expect(await lineOf(cleo)).toBe("open");
      expect(JSON.stringify(cleo.events)).not.toContain(id);
      await cleo.hears("presence", ({ status }) => status === "offline");

      const strict = { ...shared, RATE_LIMIT_FACTOR: "0.1" };
      const nodes = await Promise.all([launch(strict), launch(strict)]);
      const guesser = { login: { ...cleo.login, password: "a wrong guess" } };
      await expect(signInAt(nodes[0], guesser)).rejects.toMatchObject({
        status: 401,
      });
      await expect(signInAt(nodes[1], guesser)).rejects.toMatchObject({
        status: 429,
      });
      for (const node of nodes) await node.stop();
    });

    const talker = new Talker(await addChannel("busy"));
    await test.step("both nodes deliver one order, with no gap", async () => {
      await Promise.all([ada.connect(), ben.connect()]);
      const hasMore = () => talker.confirmed.length < 300;
      await Promise.all([ada, ben].map((user) => talker.talk(user, hasMore)));
      const all = talker.confirmed.map((_, at) => at + 1);
      for (const user of [ada, ben])
        await expect.poll(() => seqsHeard(user)).toEqual(all);
    });

    await test.step("a commit that never reached the bus sends clients to catch up", async () => {
      await runSql('update "busTurn" set turn = turn + 1');
      for (const user of [ada, ben])
        await expect.poll(() => lineOf(user)).toBe("closed");
    });

    await test.step("a node is killed, then Redis restarts, then connections are cut", async () => {
      await Promise.all([ada.connect(), ben.connect()]);
      const talking = [ada, ben].map((user) => talker.talk(user));
      await talker.confirms(100);
      await one.stop("SIGKILL");
      // If it died between a commit and its post, Ben is sent to catch up.
      await expect(async () => {
        if ((await lineOf(ben)) === "closed") {
          await ben.connect();
          talking.push(talker.talk(ben));
        }
        await ben.say(general.id, "carrying on");
      }).toPass();

      await redis.stop();
      await Promise.all(talking);
      await expect.poll(() => healthOf(two)).toBe(503);
      await redis.start();
      await runSql(
        "select pg_terminate_backend(pid) from pg_stat_activity where datname = 'postgres' and pid != pg_backend_pid()",
      );
      await one.start();
      await expect.poll(() => healthOf(two)).toBe(200);

      await expect(async () => {
        await Promise.all([ada.connect(), ben.connect()]);
        await ben.say(general.id, "all back");
      }).toPass();
      await ada.hears(
        "message.new",
        ({ message }) => message.body === "all back",
      );
      await talker.expectEachStoredOnce(ada, ben);
      expect(await admin(two.env, "check")).toContain("Nothing is wrong");
    });
  },
);

test(
  "one machine loads none of a cluster's libraries",
  { tag: "@cluster" },
  async ({ afterwards }) => {
    // With this, Node names each file that it loads.
    const host = await Host.launch({ NODE_DEBUG: "module" });
    afterwards(() => host.destroy());
    const ada = await signUpAt(host, "Ada");
    const { general } = await gather(ada);
    const { id } = await upload(ada, Buffer.from("the map"), "map.txt");
    await ada.say(general.id, "Here it is", { attachmentIds: [id] });
    await host.stop();

    const libraries = ["better-sqlite3", "pg", "ioredis", "@aws-sdk"];
    expect(
      libraries.filter((name) => host.log.includes(`/node_modules/${name}/`)),
    ).toEqual(["better-sqlite3"]);
  },
);
