import type { Rate } from "@bandstand/protocol";
import type { Feature } from "../app";
import { Attendance } from "./Attendance";
import { handleEnquiries } from "./enquiries";
import { noteOutcome } from "./history";
import { Janus } from "./janus/Janus";
import { disconnectParticipant, setSilenced } from "./moderation";
import { review } from "./rights";
import { stopRinging } from "./room";
import { Rooms } from "./Rooms";
import { callSettings } from "./settings";
import { handleSignalling } from "./signalling";
import { SWEEP_EVERY_MS, sweepCalls } from "./sweep";

const JOINS: Rate = { count: 20, periodMs: 60_000, burst: 20 };
const REPORTS: Rate = { count: 3, periodMs: 1000, burst: 30 };

export const calls: Feature = {
  settings: callSettings,
  register(app) {
    const janus = new Janus(app);
    const rooms = new Rooms(app, ({ call: { path, roomId } }, was, is) => {
      if (path !== "janus") return;
      if (!is) app.background(janus.evict(roomId, was));
      else if (was.maySpeak !== is.maySpeak || was.mayStream !== is.mayStream)
        app.background(janus.enforce(roomId, is));
    });
    const attendance = new Attendance(app, rooms, janus);

    const reviewRoom = (roomId: string): Promise<void> =>
      rooms.change(roomId, (room) => review(app, room));
    async function reviewRoomOf(userId: string): Promise<void> {
      const roomId = await attendance.roomOf(userId);
      if (roomId) await reviewRoom(roomId);
    }

    handleEnquiries(app, rooms);
    handleSignalling(app, rooms, janus);

    app.command("call.join", async ({ peer, userId, input }) => {
      await app.limit(`call-joins:${userId}`, JOINS);
      await attendance.join(peer, input);
    });
    app.command("call.media", async ({ peer, userId, input }) => {
      await app.limit(`call-media:${userId}`, REPORTS);
      await attendance.report(peer, input.roomId, input.media);
    });
    app.command("call.leave", ({ peer, input }) =>
      attendance.leave(peer, input.roomId),
    );
    app.command("call.decline", ({ userId, input }) =>
      rooms.change(input.roomId, async (room) => {
        const { call } = room;
        if (call.id !== input.callId || !call.ringingIds.includes(userId))
          return;
        stopRinging(room, userId);
        await app.write((tx) => noteOutcome(tx, call, userId, "declined"));
      }),
    );

    app.route("setSilenced", async ({ userId, input }) => {
      await app.write((tx) => setSilenced(tx, userId, input));
      await reviewRoomOf(input.userId);
    });
    app.route("disconnectParticipant", ({ userId, input }) =>
      disconnectParticipant(app, rooms, userId, input),
    );

    app.hooks.add("restructured", (tx, server) =>
      tx.afterCommit(async () => {
        for (const id of await rooms.openIds(server.id)) await reviewRoom(id);
      }),
    );
    app.hooks.add("memberChanged", (tx, { userId }) =>
      tx.afterCommit(() => reviewRoomOf(userId)),
    );
    // Leaving a server or a group, being removed from one, and a block.
    app.hooks.add("acquaintanceEnded", reviewRoomOf);
    app.hooks.add("socketClosed", async (peer) => {
      await attendance.lose(peer);
      await janus.release(peer.id);
    });
    app.hooks.add("shutdown", () => {
      attendance.stop();
      return janus.close();
    });
    app.jobs.every("calls.sweep", SWEEP_EVERY_MS, () => sweepCalls(app, rooms));
  },
};
