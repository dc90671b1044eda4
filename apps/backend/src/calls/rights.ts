import {
  allows,
  isRefusal,
  Refusal,
  type CallPath,
  type Participant,
} from "@bandstand/protocol";
import { accessConversation, loadPlace } from "../access";
import type { Flag } from "../db/database";
import type { Scope } from "../db/Tx";
import { refuse } from "../failures";
import type { Audience } from "../realtime/topics";
import type { Settings } from "../settings";
import { setMedia, unseat, type Room } from "./room";

type Rights = Pick<Participant, "maySpeak" | "mayStream" | "silenced">;

export interface RoomAccess {
  rights: Rights;
  /** Absent in a direct conversation. */
  venue?: Venue;
}

interface Venue {
  id: string;
  isPublic: Flag;
}

export function loadVenue({ db }: Scope, serverId: string): Promise<Venue> {
  return db
    .selectFrom("servers")
    .select(["id", "isPublic"])
    .where("id", "=", serverId)
    .executeTakeFirstOrThrow(() => new Refusal("not_found"));
}

function unlessShutOut(error: unknown): undefined {
  if (isRefusal(error, "not_found", "unreachable")) return undefined;
  throw error;
}

/** Nobody, once the room's channel or conversation has been deleted. */
export async function audienceOf(
  scope: Scope,
  roomId: string,
): Promise<Audience> {
  return (await loadPlace(scope, roomId).catch(unlessShutOut))?.audience ?? [];
}

/** Whoever can view a voice channel may listen in it. */
export async function accessRoom(
  scope: Scope,
  userId: string,
  roomId: string,
): Promise<RoomAccess> {
  const access = await accessConversation(scope, userId, roomId);
  const { server, channel, member, permissions } = access;
  if (!server) {
    if (!allows(permissions, "speak")) refuse("unreachable");
    return { rights: { maySpeak: true, mayStream: true, silenced: false } };
  }

  if (channel.id !== roomId || channel.type !== "voice") refuse("not_a_room");
  const silenced = !!(await scope.db
    .selectFrom("silences")
    .select("userId")
    .where((eb) => eb.and({ serverId: server.id, userId }))
    .executeTakeFirst());
  const isFree = !(Date.parse(member.timeoutUntil ?? "") > scope.now);
  const rights = {
    maySpeak: isFree && !silenced && allows(permissions, "speak"),
    mayStream: isFree && allows(permissions, "stream"),
    silenced,
  };
  return { rights, venue: await loadVenue(scope, server.id) };
}

/** Chosen when a room opens, and kept until it empties. */
export function pathFor(settings: Settings, venue?: Venue): CallPath {
  if (venue && settings.JANUS_URL) return "janus";
  return venue?.isPublic && settings.TURN_URLS.length > 0 ? "relay" : "direct";
}

export function showsAddressToStrangers(
  { call }: Room,
  { venue }: RoomAccess,
): boolean {
  return call.path === "direct" && !!venue?.isPublic;
}

/** Brings seats into line with what their users may do now. */
export async function review(
  scope: Scope,
  room: Room,
  seats = room.seats,
): Promise<void> {
  for (const seat of seats) {
    const access = await accessRoom(scope, seat.userId, room.call.roomId).catch(
      unlessShutOut,
    );
    if (!access) unseat(room, seat, "shutOut");
    else if (showsAddressToStrangers(room, access) && !seat.allowsDirect)
      unseat(room, seat, "wentPublic");
    else setMedia(Object.assign(seat, access.rights), seat);
  }
}
