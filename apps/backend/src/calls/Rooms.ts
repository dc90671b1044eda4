import { setTimeout as sleep } from "node:timers/promises";
import { isDeepStrictEqual } from "node:util";
import type { App } from "../app";
import { toSocket } from "../realtime/topics";
import { endCall } from "./history";
import { audienceOf } from "./rights";
import { describeSeat, settle, type Room, type Seat } from "./room";

/** Renewed by every round of the roll call, on any node. */
const ROOM_LIFE_MS = 120_000;
/** Frees a room whose node died in the middle of a change. */
const LOCK_LIFE_MS = 15_000;
const LOCK_RETRY_MS = 10;

const ROOMS = "calls:rooms";
const LOCKS = "calls:locks";
const indexOf = (serverId = "all"): string => `calls:open:${serverId}`;

type Edit = (room: Room) => unknown;
type Open = () => Promise<Room>;

/** The host's open rooms, in shared state. Each changes in one place at a time, and announces in that order. */
export class Rooms {
  private readonly queues = new Map<string, Promise<unknown>>();

  constructor(
    private readonly app: App,
    private readonly onSeat: (room: Room, was: Seat, is?: Seat) => void,
  ) {}

  async read(roomId: string): Promise<Room | undefined> {
    const text = await this.app.services.state.get(ROOMS, roomId);
    return text ? (JSON.parse(text) as Room) : undefined;
  }

  async readAll(roomIds: string[]): Promise<Room[]> {
    const rooms = await Promise.all(roomIds.map((id) => this.read(id)));
    return rooms.filter((room) => room !== undefined);
  }

  /** Of one server, or of the whole host. */
  async openIds(serverId?: string): Promise<string[]> {
    const { state } = this.app.services;
    return [...(await state.getAll(indexOf(serverId))).keys()];
  }

  /** Without `open`, a room that has no call is left alone. If `edit` refuses, nothing changes. */
  change(roomId: string, edit: Edit, open?: Open): Promise<void> {
    return this.exclusively(roomId, async () => {
      const before = await this.read(roomId);
      const room = before ? structuredClone(before) : await open?.();
      if (!room) return;
      await edit(room);
      settle(room, this.app.now);
      await this.store(room);
      await this.announce(before, room);
    });
  }

  /** This node's changes queue here, so only other nodes' ever wait on the lock. */
  private exclusively(id: string, work: () => Promise<void>): Promise<void> {
    const { state } = this.app.services;
    const earlier = this.queues.get(id);
    const run = async (): Promise<void> => {
      await Promise.allSettled([earlier]);
      while (!(await state.claim(LOCKS, id, "held", LOCK_LIFE_MS)))
        await sleep(LOCK_RETRY_MS);
      await work().finally(() => state.take(LOCKS, id));
    };
    const turn = run().finally(() => {
      if (this.queues.get(id) === turn) this.queues.delete(id);
    });
    this.queues.set(id, turn);
    return turn;
  }

  private async store(room: Room): Promise<void> {
    const { state } = this.app.services;
    const { roomId, serverId } = room.call;
    const values = new Map([
      [ROOMS, JSON.stringify({ ...room, parted: [] })],
      [indexOf(), "open"],
      [indexOf(serverId), "open"],
    ]);
    for (const [key, value] of values) {
      if (room.seats.length === 0) await state.take(key, roomId);
      else await state.set(key, roomId, value, ROOM_LIFE_MS);
    }
  }

  private async announce(before: Room | undefined, room: Room): Promise<void> {
    const { app } = this;
    const { call, seats, parted } = room;
    const { roomId, serverId } = call;
    for (const { seat, reason } of parted) {
      const { peerId, seatId } = seat;
      const event = { type: "call.unseated", seatId, reason } as const;
      await app.announce(toSocket(peerId), event);
      this.onSeat(room, seat);
    }
    if (seats.length === 0) {
      if (!serverId) await app.write((tx) => endCall(tx, call.id, tx.now));
      const audience = await audienceOf(app, roomId);
      await app.announce(audience, { type: "call.end", roomId, serverId });
      return;
    }

    const changed = seats.flatMap((seat) => {
      const was = before?.seats.find(({ seatId }) => seatId === seat.seatId);
      const shown = describeSeat(seat);
      if (was && isDeepStrictEqual(describeSeat(was), shown)) return [];
      if (was) this.onSeat(room, was, seat);
      return shown;
    });
    const isSame = isDeepStrictEqual(before?.call, call);
    if (isSame && changed.length + parted.length === 0) return;
    await app.announce(await audienceOf(app, roomId), {
      type: "call.update",
      call,
      changed,
      leftIds: parted.map(({ seat }) => seat.seatId),
      size: seats.length,
    });
  }
}
