import { isDeepStrictEqual } from "node:util";
import type { CallMedia, CheckedCommand } from "@bandstand/protocol";
import type { App } from "../app";
import { refuse } from "../failures";
import type { Peer } from "../realtime/Peer";
import { topicsOf } from "../realtime/topics";
import { iceServersFor } from "./ice";
import type { Janus } from "./janus/Janus";
import { openRoom, takeSeat } from "./joining";
import { accessRoom, audienceOf, review } from "./rights";
import {
  describeCall,
  seatOf,
  setMedia,
  unseat,
  unseatAll,
  type Room,
  type Seat,
} from "./room";
import type { Rooms } from "./Rooms";

const ROLL_EVERY_MS = 5000;
const WHEREABOUTS = "calls:whereabouts";
const WHEREABOUTS_LIFE_MS = 60_000;

interface Attendee {
  peer: Peer;
  roomId: string;
  heardAt: number;
  media: CallMedia;
}

/** This node's sockets that are in calls: their coming and going, and the roll call that keeps their seats. */
export class Attendance {
  private readonly here = new Map<string, Attendee>();
  private cancelRoll: (() => void) | undefined;

  constructor(
    private readonly app: App,
    private readonly rooms: Rooms,
    private readonly janus: Janus,
  ) {
    this.callRollLater();
  }

  async join(peer: Peer, input: CheckedCommand<"call.join">): Promise<void> {
    const { app } = this;
    const { roomId, media } = input;
    const { userId } = peer;
    const access = await accessRoom(app, userId, roomId);
    const arrival = { ...input, peer, access };
    const elsewhere = await this.roomOf(userId);
    const isMoving = elsewhere !== undefined && elsewhere !== roomId;
    if (isMoving && input.formerSeatId) refuse("call_moved");

    const enter = async (room: Room): Promise<void> => {
      if (room.call.path === "janus") await this.janus.reach();
      const { seatId } = await takeSeat(app, room, arrival);
      this.here.set(peer.id, { peer, roomId, media, heardAt: app.now });
      await this.noteWhereabouts(userId, roomId);
      const iceServers = iceServersFor(app, userId);
      const call = describeCall(room);
      peer.send({ type: "call.seated", call, seatId, iceServers });
    };
    await this.rooms.change(roomId, enter, () => openRoom(app, arrival));
    if (!isMoving) return;
    await this.rooms.change(elsewhere, async (room) => {
      const seat = seatOf(room, userId);
      if (seat) await this.hangUp(room, seat, "moved");
    });
  }

  async report(peer: Peer, roomId: string, media: CallMedia): Promise<void> {
    const attendee = this.here.get(peer.id);
    if (attendee?.roomId !== roomId) refuse("not_in_call");
    attendee.heardAt = this.app.now;
    if (isDeepStrictEqual(attendee.media, media)) return;
    attendee.media = media;
    await this.changeSeat(peer, roomId, (seat) => setMedia(seat, media));
  }

  leave(peer: Peer, roomId: string): Promise<void> {
    if (this.here.get(peer.id)?.roomId === roomId) this.here.delete(peer.id);
    return this.changeSeat(peer, roomId, (seat, room) =>
      this.hangUp(room, seat, "left"),
    );
  }

  /** The seat is kept for a while, since the device may only be changing networks. */
  async lose(peer: Peer): Promise<void> {
    const attendee = this.here.get(peer.id);
    if (!attendee) return;
    if (peer.hasGoneAway) return this.leave(peer, attendee.roomId);
    this.here.delete(peer.id);
    await this.changeSeat(peer, attendee.roomId, (seat) => {
      seat.heardAt = attendee.heardAt;
      seat.away = true;
      seat.publishing = false;
    });
  }

  /** Someone is in one call at a time, whichever node holds it. */
  async roomOf(userId: string): Promise<string | undefined> {
    const roomId = await this.app.services.state.get(WHEREABOUTS, userId);
    const room = roomId && (await this.rooms.read(roomId));
    return room && seatOf(room, userId) ? roomId : undefined;
  }

  stop(): void {
    this.cancelRoll?.();
  }

  private changeSeat(
    { id }: Peer,
    roomId: string,
    edit: (seat: Seat, room: Room) => unknown,
  ): Promise<void> {
    return this.rooms.change(roomId, (room) => {
      const seat = room.seats.find(({ peerId }) => peerId === id);
      return seat && edit(seat, room);
    });
  }

  /** Between two people, either one's leaving ends the call. */
  private async hangUp(
    room: Room,
    seat: Seat,
    reason: "left" | "moved",
  ): Promise<void> {
    unseat(room, seat, reason);
    if (room.call.serverId) return;
    const members = topicsOf(await audienceOf(this.app, room.call.roomId));
    if (members.length <= 2) unseatAll(room, "ended");
  }

  private noteWhereabouts(userId: string, roomId: string): Promise<void> {
    const { state } = this.app.services;
    return state.set(WHEREABOUTS, userId, roomId, WHEREABOUTS_LIFE_MS);
  }

  private callRollLater(): void {
    this.cancelRoll = this.app.clock.after(ROLL_EVERY_MS, () => {
      this.callRollLater();
      this.app.background(this.callRoll());
    });
  }

  /** Every node visits every room, so the seats of one that died are cleared by the rest. */
  private async callRoll(): Promise<void> {
    for (const roomId of await this.rooms.openIds()) {
      await this.rooms
        .change(roomId, (room) => this.callRollIn(room))
        .catch((err: unknown) =>
          this.app.log.error({ err, roomId }, "A room's roll call failed"),
        );
    }
  }

  private async callRollIn(room: Room): Promise<void> {
    const { app } = this;
    const { roomId } = room.call;
    for (const seat of room.seats) {
      const attendee = this.here.get(seat.peerId);
      if (attendee?.roomId !== roomId) continue;
      const { seatId, userId } = seat;
      seat.heardAt = attendee.heardAt;
      await this.noteWhereabouts(userId, roomId);
      // Nothing announces some changes of rights, such as the end of a timeout.
      await review(app, room, [seat]);
      const iceServers = iceServersFor(app, userId);
      attendee.peer.send({ type: "call.roll", seatId, iceServers });
    }
  }
}
