import type { CalendarEntry, PlannedEvent } from "@bandstand/protocol";
import { recurrenceRuleOf } from "@bandstand/protocol/schedule";
import { TZDate } from "@date-fns/tz";
import {
  formatDate,
  ICalAlarmType,
  ICalCalendar,
  ICalEventStatus,
  type ICalEventData,
} from "ical-generator";
import { tzlib_get_ical_block } from "timezones-ical-library";
import { enterChannel, findServerAccess } from "../access/servers";
import type { Scope } from "../db/Tx";

const REFRESH_EVERY_SEC = 60 * 60;

/** iCalendar has no way to write a control character, bar a tab or a line end. */
const printable = (text: string): string =>
  text.replace(/(?![\t\n])\p{Cc}/gu, " ");

/** A zone's VTIMEZONE, under the name that our times use, which may be an alias. */
export function describeZone(timeZone: string): string | null {
  const [block] = tzlib_get_ical_block(timeZone);
  return block?.replace(/^TZID:.*$/m, `TZID:${timeZone}`) ?? null;
}

/** A single event is written in UTC. A series needs its zone, to keep its time of day. */
function timesOf(event: PlannedEvent): ICalEventData {
  const { startsAt, endsAt, timeZone, skipped } = event;
  const rule = recurrenceRuleOf(event);
  if (!rule) return { start: startsAt, end: endsAt };

  const timezone = timeZone === "UTC" ? null : timeZone;
  const zoned = (instant: string) => new TZDate(instant, timeZone);
  const exceptions = skipped.map((start) =>
    timezone
      ? `EXDATE;TZID=${timezone}:${formatDate(timezone, zoned(start))}`
      : `EXDATE:${formatDate(null, start)}`,
  );
  return {
    start: timezone ? zoned(startsAt) : startsAt,
    end: timezone ? zoned(endsAt) : endsAt,
    timezone,
    repeating: [`RRULE:${rule}`, ...exceptions].join("\n"),
  };
}

async function placeOf(
  scope: Scope,
  readerId: string,
  { serverId, voiceChannelId, location }: PlannedEvent,
): Promise<string | null> {
  if (!serverId || !voiceChannelId) return location;
  const access = await findServerAccess(scope, readerId, serverId);
  const room = access && enterChannel(access, voiceChannelId);
  return room ? `${room.channel.name} (Bandstand)` : null;
}

interface Contents {
  events: PlannedEvent[];
  entries?: CalendarEntry[];
  /** The events to which the reader said maybe. */
  tentativeIds?: string[];
  isFeed?: boolean;
}

export async function writeIcs(
  scope: Scope,
  readerId: string,
  { events, entries = [], tentativeIds = [], isFeed }: Contents,
): Promise<string> {
  const calendar = new ICalCalendar({
    prodId: "//Bandstand//Calendar//EN",
    timezone: { name: null, generator: describeZone },
    ...(isFeed && { name: "Bandstand", ttl: REFRESH_EVERY_SEC }),
  });
  const stamp = new Date(scope.now);
  for (const event of events) {
    const { id, title, reminderMinutes, cancelledAt } = event;
    const standing = tentativeIds.includes(id)
      ? ICalEventStatus.TENTATIVE
      : ICalEventStatus.CONFIRMED;
    const written = calendar.createEvent({
      ...timesOf(event),
      id: `event-${id}`,
      stamp,
      sequence: event.rev,
      summary: title,
      description: printable(event.description) || null,
      location: await placeOf(scope, readerId, event),
      status: cancelledAt ? ICalEventStatus.CANCELLED : standing,
    });
    if (reminderMinutes !== null && !cancelledAt) {
      written.createAlarm({
        type: ICalAlarmType.display,
        trigger: reminderMinutes * 60,
      });
    }
  }
  for (const { id, title, startsAt, endsAt, allDay } of entries) {
    calendar.createEvent({
      id: `entry-${id}`,
      stamp,
      summary: title,
      start: startsAt,
      end: endsAt,
      allDay,
    });
  }
  return `${calendar.toString()}\r\n`;
}
