// Apart from the package's index, so that only what needs these libraries loads them.
import {
  fromAbsolute,
  parseDateTime,
  toCalendarDateTime,
  toZoned,
} from "@internationalized/date";
import * as recurrence from "rrule";
import { Refusal } from "../refusal";
import type { PlannedEvent, Repeat } from "./events";
import { MS_PER_DAY, plannedInstant } from "./period";

// Node loads its CommonJS build, whose exports all sit under `default`.
const { RRule } = (Reflect.get(recurrence, "default") ??
  recurrence) as typeof recurrence;

const WALL_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d$/;
const LONGEST_MONTH_DAYS = 31;
const WEEKS_IN_EVERY_MONTH = 4;
/** Counts from the end of the month, as in iCalendar. */
export const LAST = -1;

export type Schedule = Pick<
  PlannedEvent,
  "startsAt" | "endsAt" | "timeZone" | "repeat" | "skipped"
>;

/** In milliseconds since 1970. */
export interface Occurrence {
  start: number;
  end: number;
}

/** What the clocks of a zone read at an instant, held in a date's UTC fields. */
function onTheWall(at: number, timeZone: string): Date {
  return toCalendarDateTime(fromAbsolute(at, timeZone)).toDate("UTC");
}

/** As in iCalendar, a time that occurs twice is the first, and one that is skipped moves forward. */
function offTheWall(wall: Date, timeZone: string): number {
  const time = toCalendarDateTime(fromAbsolute(wall.getTime(), "UTC"));
  return toZoned(time, timeZone).toDate().getTime();
}

/** "2027-03-27T19:00" */
export function wallTimeOf(at: number, timeZone: string): string {
  return onTheWall(at, timeZone)
    .toISOString()
    .slice(0, "YYYY-MM-DDThh:mm".length);
}

/** The instant that a wall time names in a zone. Any refusal is for this field. */
export function instantOf(
  wallTime: string,
  timeZone: string,
  field?: string,
): string {
  if (!WALL_TIME.test(wallTime)) throw new Refusal("time_missing", { field });
  if (!plannedInstant.safeParse(`${wallTime}:00Z`).success)
    throw new Refusal("time_out_of_range", { field });
  const at = parseDateTime(wallTime).toDate(timeZone);
  if (wallTimeOf(at.getTime(), timeZone) !== wallTime)
    throw new Refusal("time_skipped", { field });
  return at.toISOString();
}

/** Where a day lies in its month. The 31st and a fifth week count as the last, which every month has. */
export function placeInMonth(wall: Date): { date: number; week: number } {
  const date = wall.getUTCDate();
  const week = Math.ceil(date / 7);
  return {
    date: date === LONGEST_MONTH_DAYS ? LAST : date,
    week: week > WEEKS_IN_EVERY_MONTH ? LAST : week,
  };
}

function ruleFrom(first: Date, repeat: Repeat): string {
  const { date, week } = placeInMonth(first);
  const weekday = first.toUTCString().slice(0, 2).toUpperCase();
  return {
    weekly: `FREQ=WEEKLY;BYDAY=${weekday}`,
    monthly: `FREQ=MONTHLY;BYMONTHDAY=${date}`,
    monthlyWeekday: `FREQ=MONTHLY;BYDAY=${week}${weekday}`,
  }[repeat];
}

/** Its RRULE, if it repeats. */
export function recurrenceRuleOf({
  startsAt,
  timeZone,
  repeat,
}: Schedule): string | null {
  return repeat && ruleFrom(onTheWall(Date.parse(startsAt), timeZone), repeat);
}

/** In order, the occurrences that end after `from` and start before `until`. */
export function occurrencesOf(
  { startsAt, endsAt, timeZone, repeat, skipped }: Schedule,
  from: number,
  until: number,
  most = Infinity,
): Occurrence[] {
  const first = { start: Date.parse(startsAt), end: Date.parse(endsAt) };
  const isWanted = ({ start, end }: Occurrence) => end > from && start < until;
  if (!repeat) return [first].filter(isWanted);

  // The rule runs on wall times, so the time of day holds when the clocks change.
  const dtstart = onTheWall(first.start, timeZone);
  const options = { ...RRule.parseString(ruleFrom(dtstart, repeat)), dtstart };
  const length = first.end - first.start;
  const cancelled = new Set(skipped.map(Date.parse));
  const found: Occurrence[] = [];
  new RRule(options, true).all((wall, index) => {
    // No zone is a day from UTC, so these ended too early to be worth converting.
    if (wall.getTime() + length + MS_PER_DAY < from) return true;
    const start = index === 0 ? first.start : offTheWall(wall, timeZone);
    const occurrence = { start, end: start + length };
    if (isWanted(occurrence) && !cancelled.has(start)) found.push(occurrence);
    return start < until && found.length < most;
  });
  return found;
}

/** The occurrence that is under way, or else the next. */
export function nextOccurrence(
  schedule: Schedule,
  now: number,
): Occurrence | undefined {
  return occurrencesOf(schedule, now, Infinity, 1)[0];
}

/** The one to show for an event: the next, the one that was next when it was cancelled, or its only one. */
export function shownOccurrence(
  event: Schedule & Pick<PlannedEvent, "cancelledAt">,
  now: number,
): Occurrence {
  const { cancelledAt, startsAt, endsAt } = event;
  return (
    nextOccurrence(event, cancelledAt ? Date.parse(cancelledAt) : now) ?? {
      start: Date.parse(startsAt),
      end: Date.parse(endsAt),
    }
  );
}
