import { randomUUID } from "node:crypto";
import { LIMITS, MIB } from "@bandstand/protocol";
import { expect, test } from "vitest";
import { expectRefusal, startCommunity } from "../helpers";
import { transparentPng } from "../samples";

/** Far above what any of these takes, and far below what quadratic work would. */
const CPU_CAP_MS = 3000;
const HEAP_CAP_BYTES = 300 * MIB;

async function underCaps(work: () => Promise<unknown>) {
  const [cpu, { heapUsed }] = [process.cpuUsage(), process.memoryUsage()];
  await work();
  expect(process.cpuUsage(cpu).user / 1000).toBeLessThan(CPU_CAP_MS);
  expect(process.memoryUsage().heapUsed - heapUsed).toBeLessThan(
    HEAP_CAP_BYTES,
  );
}

test("text that fills a whole request is refused by name, at little cost", async () => {
  const { host, ada, general, serverId } = await startCommunity();
  const calls = {
    "message_too_(long|large)": (body) => ada.say(general, body),
    password_length: (password) =>
      host.stranger.register({ email: "new@example.test", password }),
    bio_length: (bio) => ada.api.updateAccount({ bio }),
    server_name_length: (name) => ada.api.createServer({ name }),
    channel_name_length: (name) =>
      ada.api.createChannel({ serverId, type: "text", name }),
    role_name_length: (name) => ada.api.createRole({ serverId, name }),
  };
  for (const unit of ["a", "\u0301", "👨‍", "🇸🇪"]) {
    const count = (LIMITS.requestBytes - 1000) / Buffer.byteLength(unit);
    const text = `a${unit.repeat(count)}a`;
    for (const [code, call] of Object.entries(calls))
      await underCaps(() =>
        expectRefusal(call(text), expect.stringMatching(code)),
      );
  }
});

test("Markdown that never closes is stored and indexed at little cost", async () => {
  const { ada, general, serverId } = await startCommunity();
  for (const unit of ["> ", "*a ", "[", "[a](", "`a", "||", "@a", "- "]) {
    const body = `@ada\n${unit.repeat(4000)}`.slice(0, LIMITS.messageLength);
    await underCaps(() => ada.say(general, body));
  }
  await underCaps(() =>
    ada.api.searchMessages({ serverId, q: "a ".repeat(100) }),
  );
});

test("a server's emoji end at 500", async () => {
  const { host, ada, serverId } = await startCommunity();
  const file = new Blob([await transparentPng()]);
  const add = (name) => ada.api.createEmoji({ serverId, name }, { file });
  const { id } = await add("first");
  await host.app.write(async ({ db }) => {
    const row = await db
      .selectFrom("art")
      .selectAll()
      .where("id", "=", id)
      .executeTakeFirst();
    const copies = Array.from({ length: 498 }, (_, at) => ({
      ...row,
      id: randomUUID(),
      name: `copy${at}`,
    }));
    await db.insertInto("art").values(copies).execute();
  });
  await add("last");
  await expectRefusal(add("one_more"), "emoji_limit");
});
