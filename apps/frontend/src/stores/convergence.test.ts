import { systemClock } from "@bandstand/client";
import { isRefusal } from "@bandstand/protocol";
import fc from "fast-check";
import { expect, test, vi } from "vitest";
import { startCommunity } from "../../../backend/test/helpers";
import { show, TestDevice } from "../../test/device";
import { Wire } from "../../test/wire";
import { takeSnapshot } from "./snapshot";

const TIME_SPEED_UP = 10;
const LATE_MS = 15;

const quickClock = {
  now: systemClock.now,
  after: (ms, run) => systemClock.after(ms / TIME_SPEED_UP, run),
};

const step = fc.record({
  kind: fc.oneof(
    {
      weight: 12,
      arbitrary: fc.constantFrom("send", "send", "edit", "delete", "react"),
    },
    { weight: 2, arbitrary: fc.constantFrom("read", "cut", "restart") },
  ),
  who: fc.nat(2),
  which: fc.nat(),
});

const scenario = fc.record({
  steps: fc.array(step, { minLength: 25, maxLength: 40 }),
  fates: fc.array(
    fc.constantFrom("pass", "pass", "pass", "repeat", "delay", "drop"),
    {
      minLength: 11,
      maxLength: 23,
    },
  ),
  dropsFrames: fc.boolean(),
});

/** Spoils frames in both directions, taking the fates in turn. */
function spoil(client, fates) {
  let turn = 0;
  client.wire.inbound = client.wire.outbound = (frame, pass) => {
    // The handshake is the one order that the protocol takes from the transport.
    const isHandshake = /"type":"(auth|ready)"/.test(frame);
    const fate = isHandshake ? "pass" : fates[turn++ % fates.length];
    if (fate === "pass" || fate === "repeat") pass(frame);
    if (fate === "drop") client.lostFrames = true;
    if (fate === "delay" || fate === "repeat") {
      client.late.push(
        new Promise((done) => setTimeout(() => done(pass(frame)), LATE_MS)),
      );
    }
  };
}

function act({ profile, view, wire }, { kind, which }, body) {
  const { messages } = view.history;
  const pick = (list) => list[which % list.length];
  const own = pick(messages.filter(({ isMine }) => isMine));
  const actions = {
    send: () => profile.outbox.add(view, { body }),
    edit: () => own?.edit(`${own.shown.body}!`),
    delete: () => own && profile.api.deleteMessage({ messageId: own.id }),
    react: () => pick(messages)?.toggleReaction(pick(["👍", "🎉"])),
    read: () => profile.unreads.readThrough(view.id, messages.at(-1)?.seq ?? 0),
    cut: () => wire.cut(),
  };
  return Promise.resolve(actions[kind]()).catch((error) => {
    if (!isRefusal(error, "offline", "busy", "message_deleted")) throw error;
  });
}

/** Mends a client's wire, and waits until it has nothing more to say. */
async function settle(client) {
  const { wire, profile } = client;
  wire.mend();
  await Promise.all(client.late.splice(0));
  // A real socket loses frames only by breaking.
  if (client.lostFrames) wire.cut();
  client.lostFrames = false;

  await expect
    .poll(async () => {
      const failed = profile.outbox.items.findLast(({ failure }) => failure);
      if (failed) await profile.outbox.retry(failed);
      await profile.link.request({ type: "ping" });
      return profile.outbox.items;
    })
    .toEqual([]);
}

test("whatever happens to frames and the backend, every client ends equal to a fresh snapshot", async () => {
  const { host, ada, ben } = await startCommunity();
  const clients = await Promise.all(
    [ada, ben, await host.person("Cleo")].map(async (user) => {
      const wire = new Wire();
      const device = new TestDevice({
        clock: quickClock,
        openSocket: wire.openSocket,
      });
      return { user, wire, late: [], profile: await device.signIn(user) };
    }),
  );

  async function converges({ steps, fates, dropsFrames }) {
    const server = await ada.api.createServer({
      name: "Chaos",
      isPublic: true,
    });
    const ref = { id: server.channels[0].id, serverId: server.id };
    for (const { user } of clients) await user.api.joinServer(ref);
    for (const client of clients) {
      await settle(client);
      client.view = await show(client.profile, ref);
      spoil(
        client,
        fates.map((f) => (f === "drop" && !dropsFrames ? "pass" : f)),
      );
    }

    const acting = [];
    for (const [index, step] of steps.entries()) {
      if (step.kind === "restart") await host.restart();
      else acting.push(act(clients[step.who], step, `${step.who}:${index}`));
      await new Promise((next) => setTimeout(next, LATE_MS / 2));
    }
    await Promise.all(clients.map(settle));
    await Promise.all(acting);

    for (const [who, { user, profile, view }] of clients.entries()) {
      await vi.waitFor(async () => {
        const { type, ...fresh } = await user.connect();
        const page = await user.api.listMessages({ conversationId: ref.id });
        expect(view.history.messages.map(({ stored }) => stored)).toEqual(
          page.messages,
        );
        expect(comparable(takeSnapshot(profile))).toEqual(comparable(fresh));
      }, 10_000);

      // Each was stored once and in the order written; a deleted one leaves a tombstone.
      const all = await user.api.listChanges({
        conversationId: ref.id,
        sinceRev: 0,
      });
      const theirs = all.messages
        .filter(({ authorId }) => authorId === user.id)
        .sort((a, b) => a.seq - b.seq);
      const written = steps.flatMap((step, index) =>
        step.kind === "send" && step.who === who ? `${who}:${index}` : [],
      );
      expect(
        theirs.map(({ body, deleted }, i) =>
          deleted ? written[i] : body.replace(/!+$/, ""),
        ),
      ).toEqual(written);
    }
  }

  await fc.assert(fc.asyncProperty(scenario, converges), {
    seed: 2027,
    numRuns: 12,
    endOnFailure: true,
  });
}, 180_000);

function comparable({ user, servers, memberships, unreads }) {
  const badges = unreads.map(({ conversationId, count, mentionSeqs }) => ({
    conversationId,
    count,
    mentionSeqs,
  }));
  return [user, new Set(servers), new Set(memberships), new Set(badges)];
}
