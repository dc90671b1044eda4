import { checkPeriod, type EventFields } from "@bandstand/protocol";
import { enterChannel, type ServerAccess } from "../access/servers";
import type { Scope } from "../db/Tx";
import { refuse } from "../failures";
import { refuseBlockedWords } from "../messages/house-rules";
import type { EventRow } from "./tables";

export type EventColumns = Pick<
  EventRow,
  Exclude<keyof EventFields, "inviteeIds">
>;

const WORDED_FIELDS = ["title", "description", "location"] as const;

/** Mends the letter case, but keeps a name such as Asia/Kolkata that Node knows by an older one. */
function knownZone(timeZone: string): string {
  try {
    const known = new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions()
      .timeZone;
    return known.toLowerCase() === timeZone.toLowerCase() ? known : timeZone;
  } catch {
    return refuse("time_zone_unknown", "timeZone");
  }
}

/** Recurrence rules and iCalendar know nothing finer than a second. */
function toWholeSeconds(instant: string): number {
  return new Date(instant).setUTCMilliseconds(0);
}

/** Checks an event's fields, and gives them as they are stored. What `before` had already may stay. */
export function toColumns(
  { now }: Scope,
  inServer: ServerAccess | undefined,
  fields: EventFields,
  before?: EventRow,
): EventColumns {
  const {
    title,
    description,
    location,
    voiceChannelId,
    repeat,
    reminderMinutes,
  } = fields;
  checkPeriod(fields);
  const endsAt = toWholeSeconds(fields.endsAt);
  const isRetimed = endsAt !== before?.endsAt || repeat !== before.repeat;
  if (isRetimed && !repeat && endsAt <= now)
    refuse("event_in_past", "startsAt");

  if (location && voiceChannelId) refuse("event_two_places", "location");
  if (voiceChannelId && voiceChannelId !== before?.voiceChannelId) {
    const room = inServer && enterChannel(inServer, voiceChannelId);
    if (room?.channel.type !== "voice")
      refuse("event_room_unknown", "voiceChannelId");
  }
  if (inServer) {
    if (fields.inviteeIds.length > 0) refuse("invalid_request", "inviteeIds");
    for (const name of WORDED_FIELDS)
      refuseBlockedWords(inServer.server, fields[name] ?? "", name);
  }
  return {
    ...{ title, description, voiceChannelId, repeat, reminderMinutes, endsAt },
    location: location === "" ? null : location,
    startsAt: toWholeSeconds(fields.startsAt),
    timeZone: knownZone(fields.timeZone),
  };
}
