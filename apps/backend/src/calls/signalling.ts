import type { Rate } from "@bandstand/protocol";
import type { App } from "../app";
import { refuse } from "../failures";
import type { Peer } from "../realtime/Peer";
import { toSocket } from "../realtime/topics";
import type { Guest } from "./janus/Guest";
import type { Janus } from "./janus/Janus";
import type { Room, Seat } from "./room";
import type { Rooms } from "./Rooms";

/** Joining a full mesh sends nine descriptions, each with its candidates. */
const SIGNALS: Rate = { count: 50, periodMs: 1000, burst: 1000 };

/** Passes descriptions and candidates between seats, or between a seat and Janus. */
export function handleSignalling(app: App, rooms: Rooms, janus: Janus): void {
  /** Only the very socket that holds a seat may signal, and only for its room's path. */
  async function seated(
    peer: Peer,
    roomId: string,
    { toJanus }: { toJanus: boolean },
  ): Promise<{ room: Room; seat: Seat }> {
    await app.limit(`signals:${peer.userId}`, SIGNALS);
    const room = await rooms.read(roomId);
    const seat = room?.seats.find(({ peerId }) => peerId === peer.id);
    if (!room || !seat) refuse("not_in_call");
    if ((room.call.path === "janus") !== toJanus) refuse("invalid_request");
    return { room, seat };
  }

  async function inJanus(
    peer: Peer,
    roomId: string,
    work: (guest: Guest, room: Room) => Promise<void>,
  ): Promise<void> {
    const { room, seat } = await seated(peer, roomId, { toJanus: true });
    const { seatId } = seat;
    const onPublishing = (publishing: boolean): void =>
      app.background(
        rooms.change(roomId, ({ seats }) => {
          const own = seats.find((other) => other.seatId === seatId);
          if (own) own.publishing = publishing;
        }),
      );
    await janus.asGuest(
      { peer, roomId, seatId, onPublishing },
      async (guest) => {
        // An eviction while they were entering found nobody to evict.
        await seated(peer, roomId, { toJanus: true });
        await work(guest, room);
      },
    );
  }

  app.command("call.signal", async ({ peer, input }) => {
    const { roomId, to: seatId, signal } = input;
    const { room, seat } = await seated(peer, roomId, { toJanus: false });
    const target = room.seats.find((other) => other.seatId === seatId);
    if (!target) refuse("not_in_call", "to");
    await app.announce(toSocket(target.peerId), {
      type: "call.signal",
      seatId,
      from: seat.seatId,
      signal,
    });
  });

  app.command("call.publish", ({ peer, input: { roomId, offer } }) =>
    inJanus(peer, roomId, async (guest) => {
      const answer = await guest.publish(offer);
      const { seat } = await seated(peer, roomId, { toJanus: true });
      if (!seat.maySpeak || !seat.mayStream) await janus.enforce(roomId, seat);
      peer.send({ type: "call.published", seatId: seat.seatId, answer });
    }),
  );
  app.command("call.subscribe", ({ peer, input: { roomId, feeds } }) =>
    inJanus(peer, roomId, (guest, { seats }) =>
      guest.subscribe(
        feeds.filter(({ seatId }) =>
          seats.some((seat) => seat.seatId === seatId && seat.publishing),
        ),
      ),
    ),
  );
  app.command("call.receive", ({ peer, input: { roomId, answer } }) =>
    inJanus(peer, roomId, (guest) => guest.receive(answer)),
  );
}
