import {
  CALL_LIMITS,
  isPicture,
  isRefusal,
  midOf,
  SOURCES,
  type Participant,
} from "@bandstand/protocol";
import type { App } from "../../app";
import { refuse } from "../../failures";
import type { Seat } from "../room";
import { Guest, type Visit } from "./Guest";
import { JanusError, Line, type Handle } from "./Line";

/** Already so: no such room, the room exists, no such participant or stream. */
const NOTHING_TO_DO = [426, 427, 428];
/** A paid plan's screen and a camera together. */
const PUBLISHER_BITS_PER_SEC = 6_000_000;

interface Contact {
  line: Line;
  /** For requests about a room, which any node may make. */
  desk: Handle;
}

/** This node's dealings with Janus. Clients never speak to it: only their media goes there. */
export class Janus {
  private contact: Promise<Contact> | undefined;
  /** By socket. */
  private readonly guests = new Map<string, Guest>();

  constructor(private readonly app: App) {}

  reach(): Promise<Contact> {
    return (this.contact ??= this.connect());
  }

  /** Runs a client's request. Why Janus refused it is for the operator's log. */
  async asGuest(
    visit: Visit,
    work: (guest: Guest) => Promise<void>,
  ): Promise<void> {
    try {
      await work(await this.guestFor(visit));
    } catch (err) {
      if (!(err instanceof JanusError)) throw err;
      this.app.log.warn({ err }, "Janus refused a request");
      refuse("voice_unavailable");
    }
  }

  /** Has Janus drop what someone may not send, whatever their app does. */
  async enforce(room: string, seat: Participant): Promise<void> {
    await Promise.all(
      SOURCES.map((source) =>
        this.order({
          request: "moderate",
          room,
          id: seat.seatId,
          mid: midOf(source),
          mute: !(isPicture(source) ? seat.mayStream : seat.maySpeak),
        }),
      ),
    );
  }

  /** Ends a seat's sending and listening, on whichever node it was. */
  async evict(room: string, { peerId, seatId }: Seat): Promise<void> {
    try {
      if (this.guests.get(peerId)?.visit.seatId === seatId)
        await this.release(peerId);
      else await this.order({ request: "kick", room, id: seatId });
    } catch (error) {
      // That is logged where the line closes.
      if (!isRefusal(error, "voice_unavailable")) throw error;
    }
  }

  async release(peerId: string): Promise<void> {
    const guest = this.guests.get(peerId);
    this.guests.delete(peerId);
    await guest?.leave();
  }

  async close(): Promise<void> {
    const [contact] = await Promise.allSettled([this.contact]);
    if (contact.status === "fulfilled") contact.value?.line.close();
  }

  private async connect(): Promise<Contact> {
    const { JANUS_URL = refuse("voice_unavailable"), JANUS_SECRET } =
      this.app.settings;
    const line = await Line.open(JANUS_URL, JANUS_SECRET, (err) => {
      if (err !== undefined || this.guests.size > 0)
        this.app.log.error({ err }, "Janus cannot be reached");
      this.contact = undefined;
      this.guests.clear();
    });
    try {
      return { line, desk: await line.attach() };
    } catch (error) {
      line.close();
      throw error;
    }
  }

  private async guestFor(visit: Visit): Promise<Guest> {
    const { peer, roomId: room, seatId } = visit;
    const known = this.guests.get(peer.id);
    if (known?.visit.seatId === seatId) return known;
    await this.release(peer.id);
    // An empty room costs Janus next to nothing, so none is ever destroyed.
    await this.order({
      request: "create",
      room,
      is_private: true,
      require_pvtid: true,
      publishers: CALL_LIMITS.peopleThroughJanus,
      bitrate: PUBLISHER_BITS_PER_SEC,
      opus_dtx: true,
    });
    const guest = await Guest.enter((await this.reach()).line, visit);
    this.guests.set(peer.id, guest);
    return guest;
  }

  private async order(body: object): Promise<void> {
    try {
      await (await this.reach()).desk.ask(body);
    } catch (error) {
      if (error instanceof JanusError && NOTHING_TO_DO.includes(error.code))
        return;
      throw error;
    }
  }
}
