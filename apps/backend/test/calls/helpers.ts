import type { MemoryBackendOptions, ScriptedUser } from "@bandstand/dev-host";
import { expect } from "vitest";
import { caughtUp, ManualClock, startCommunity } from "../helpers";

export const TALKING = {
  audio: true,
  video: false,
  screen: false,
  deafened: false,
};
const ROLL_EVERY_MS = 5000;

/** Gives the seat and the call as the user was told them. */
export async function join(user: ScriptedUser, roomId: string, more = {}) {
  const command = { roomId, media: TALKING, allowsDirect: true, ...more };
  await user.request({ type: "call.join", ...command });
  return user.hears("call.seated");
}

export async function partingOf(user: ScriptedUser, { seatId }) {
  const event = await user.hears("call.unseated", (e) => e.seatId === seatId);
  return event.reason;
}

/** Lets time pass, while these users answer each roll call that reaches them. */
export async function pass(
  clock: ManualClock,
  ms: number,
  roomId: string,
  ...present: ScriptedUser[]
) {
  const news = (user) =>
    user.heard("call.roll").length + user.heard("call.unseated").length;
  for (let passed = 0; passed < ms; passed += ROLL_EVERY_MS) {
    const before = present.map(news);
    clock.advance(ROLL_EVERY_MS);
    for (const [index, user] of present.entries()) {
      await expect.poll(() => news(user)).toBeGreaterThan(before[index]);
      await user.request({ type: "call.media", roomId, media: TALKING });
      await caughtUp(user);
    }
  }
}

/** A public server with a voice room. Ada owns it, and Ben is a member. */
export async function startRoom(options: MemoryBackendOptions = {}) {
  const clock = (options.clock as ManualClock) ?? new ManualClock();
  const community = await startCommunity({ ...options, clock });
  const { host, ada, server, serverId } = community;
  const { id: roomId } = await ada.api.createChannel({
    serverId,
    type: "voice",
    name: "Campfire",
  });
  const { id: roleId } = server.roles.find(({ kind }) => kind === "everyone");
  return {
    ...community,
    clock,
    roomId,
    async member(name: string) {
      const user = await host.person(name);
      await user.api.joinServer({ serverId });
      return user;
    },
    async occupants() {
      const { calls } = await ada.api.listServerCalls({ serverId });
      return calls.flatMap(({ participants }) => participants);
    },
    deny: (deny: number) =>
      ada.api.setOverrides({
        channelId: roomId,
        overrides: [{ roleId, allow: 0, deny }],
      }),
  };
}
