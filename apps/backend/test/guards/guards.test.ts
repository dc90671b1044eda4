import { randomUUID } from "node:crypto";
import { once } from "node:events";
import type { ScriptedUser } from "@bandstand/dev-host";
import {
  COMMANDS,
  permissionBits,
  ROUTES,
  SOCKET_PATH,
} from "@bandstand/protocol";
import { describe, expect, test } from "vitest";
import { WebSocket } from "ws";
import { caughtUp, expectRefusal, startHost } from "../helpers";
import { everyRow } from "../rows";
import type { Restricted } from "./guard";
import { entries, SECRETS, setScene, type Host } from "./scene";

async function tryAsStranger(host: Host, name: string, input?: object) {
  if (name in ROUTES) {
    const fields = Object.keys(ROUTES[name].input.shape);
    const anyIds = Object.fromEntries(fields.map((key) => [key, randomUUID()]));
    await expectRefusal(host.stranger[name](input ?? anyIds), "unauthorized");
    return;
  }
  const socket = new WebSocket(host.url.replace("http", "ws") + SOCKET_PATH);
  await once(socket, "open");
  socket.send(JSON.stringify({ type: name, ...input }));
  const heard = [];
  socket.on("message", (frame) => heard.push(...JSON.parse(String(frame))));
  await once(socket, "close");
  // A command without its fields is turned away for that, before anything else.
  const code = input ? "unauthorized" : expect.any(String);
  expect(heard).toMatchObject([{ type: "error", code }]);
}

test("every route and command has exactly one entry", () => {
  expect(entries.map(([name]) => name).sort()).toEqual(
    [...Object.keys(ROUTES), ...COMMANDS.keys()].sort(),
  );
});

test("what needs no account is just what is meant to need none", () => {
  const meant = entries.filter(([, guard]) => guard === "anyone");
  const declared = Object.keys(ROUTES).filter(
    (name) => ROUTES[name].openTo === "anyone",
  );
  expect(["auth", ...declared].sort()).toEqual(
    meant.map(([name]) => name).sort(),
  );
});

test("what any user may do is refused to a stranger", async () => {
  const host = await startHost();
  const before = await everyRow(host);
  for (const [name, guard] of entries) {
    if (guard === "user") await tryAsStranger(host, name);
  }
  expect(await everyRow(host)).toEqual(before);
});

describe("refuses those who may not, tells them nothing and changes nothing", () => {
  const restricted = entries.filter(
    (entry): entry is [string, Restricted] => typeof entry[1] === "object",
  );

  test.each(restricted)("%s", async (name, guard) => {
    const { needs, caller = "owner" } = guard;
    const host = await startHost({ settings: { OUTBOUND_ALLOW: "127.0.0.1" } });
    const { scene, member, outsider, withhold } = await setScene(host);
    const input = await guard.input(scene);
    const file = await guard.file?.();
    await withhold(Array.isArray(needs) ? permissionBits(...needs) : 0);
    const callAs = (user: ScriptedUser) =>
      name in ROUTES
        ? user.api[name](input, { file })
        : user.request({ type: name, ...input });

    await caughtUp(scene.owner);
    scene.owner.events = [];
    const before = await everyRow(host);

    await tryAsStranger(host, name, input);
    const refused = needs === "membership" ? [outsider] : [outsider, member];
    for (const user of refused) {
      const refusal = await callAs(user).then(
        () => expect.fail(`${user.login.displayName} was let through`),
        (error) => error,
      );
      expect(refusal.status, refusal.code).toBeOneOf([403, 404]);
      for (const secret of SECRETS) {
        expect(JSON.stringify(refusal)).not.toContain(secret);
      }
    }

    await caughtUp(scene.owner);
    expect(await everyRow(host)).toEqual(before);
    expect(scene.owner.events.map(({ type }) => type)).toEqual([
      "pong",
      "done",
    ]);
    await callAs(scene[caller]);
  });
});
