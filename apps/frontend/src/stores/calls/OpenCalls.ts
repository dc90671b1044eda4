import {
  isRefusal,
  type Call,
  type CallPath,
  type EventOf,
} from "@bandstand/protocol";
import { observable, runInAction } from "mobx";
import type { Profile } from "../Profile";

type Change = EventOf<"call.update" | "call.end" | "call.missed"> & {
  serverId?: string;
};

/** The calls going on where the user can see them, and the conversations where they missed one. */
export class OpenCalls {
  readonly byRoom = observable.map<string, Call>([], { deep: false });
  readonly missedIn = observable.set<string>();
  /** By server, the path of a room that opens now. */
  readonly paths = observable.map<string, CallPath>();
  /** For each list on its way, what has been heard since it was asked for. */
  private readonly heardMeanwhile = new Map<string | undefined, Change[]>();

  constructor(private readonly profile: Profile) {
    const { events } = profile;
    for (const type of ["call.update", "call.end", "call.missed"] as const)
      events.on(type, (change) => this.hear(change));
    events.on("call.seated", ({ call }) => this.byRoom.set(call.roomId, call));
    // Coming into a group, or leaving one, brings no news of its call.
    for (const type of ["dm.update", "dm.remove"] as const)
      events.on(type, () => this.refresh());
  }

  /** Of a server, or without one of the direct conversations. */
  refresh(serverId?: string): void {
    this.profile.lifetime.inBackground(this.fetch(serverId));
  }

  private async fetch(serverId: string | undefined): Promise<void> {
    const { api } = this.profile;
    const heard: Change[] = [];
    this.heardMeanwhile.set(serverId, heard);
    const isLatest = () => this.heardMeanwhile.get(serverId) === heard;
    try {
      const answer = serverId
        ? { serverId, ...(await api.listServerCalls({ serverId })) }
        : await api.listDirectCalls();
      if (!isLatest()) return;
      runInAction(() => {
        for (const call of [...this.byRoom.values()]) {
          if (call.serverId === serverId) this.byRoom.delete(call.roomId);
        }
        for (const call of answer.calls) this.byRoom.set(call.roomId, call);
        if ("path" in answer) this.paths.set(answer.serverId, answer.path);
        else this.missedIn.replace(answer.missedIn);
        for (const change of heard) this.apply(change);
      });
    } catch (error) {
      // The user has just left that server.
      if (!isRefusal(error, "not_found")) throw error;
    } finally {
      if (isLatest()) this.heardMeanwhile.delete(serverId);
    }
  }

  private hear(change: Change): void {
    this.apply(change);
    const { serverId } = change.type === "call.update" ? change.call : change;
    const heard = this.heardMeanwhile.get(serverId);
    heard?.push(change);
    if (heard || change.type !== "call.update") return;

    const isFollowed = !serverId || this.paths.has(serverId);
    const size = this.byRoom.get(change.call.roomId)?.participants.length;
    if (isFollowed && size !== change.size) this.refresh(serverId);
  }

  private apply(change: Change): void {
    if (change.type === "call.end") this.byRoom.delete(change.roomId);
    else if (change.type === "call.missed") {
      this.missedIn[change.seen ? "delete" : "add"](change.roomId);
    } else {
      const { call, changed, leftIds } = change;
      const held = this.byRoom.get(call.roomId);
      const before = held?.id === call.id ? held.participants : [];
      const seats = new Map(
        [...before, ...changed].map((seat) => [seat.userId, seat]),
      );
      const participants = [...seats.values()].filter(
        ({ seatId }) => !leftIds.includes(seatId),
      );
      this.byRoom.set(call.roomId, { ...call, participants });
    }
  }
}
