import {
  dayPart,
  type Calendar,
  type CalendarEntry,
  type PlannedEvent,
  type RsvpAnswer,
} from "@bandstand/protocol";
import {
  occurrencesOf,
  shownOccurrence,
  type Occurrence,
} from "@bandstand/protocol/schedule";
import {
  getWeeksInMonth,
  parseDate,
  startOfMonth,
  startOfWeek,
  type CalendarDate,
} from "@internationalized/date";

export const DAYS_PER_WEEK = 7;

/** An entry, or one occurrence of an event. */
export type Plan = Occurrence & { key: string; title: string } & (
    | { entry: CalendarEntry; event?: undefined; answer?: undefined }
    | { entry?: undefined; event: PlannedEvent; answer: RsvpAnswer }
  );

/** A day in the reader's zone. It lasts 23 or 25 hours when the clocks change. */
export interface Day extends Occurrence {
  date: CalendarDate;
  plans: Plan[];
}

function planOfEntry(entry: CalendarEntry, timeZone: string): Plan {
  const at = (time: string) =>
    entry.allDay
      ? parseDate(dayPart(time)).toDate(timeZone).getTime()
      : Date.parse(time);
  return {
    key: entry.id,
    title: entry.title,
    start: at(entry.startsAt),
    end: at(entry.endsAt),
    entry,
  };
}

function plansOfEvents(
  { events, rsvps }: Calendar,
  from: number,
  until: number,
): Plan[] {
  const answers = new Map(
    rsvps.map(({ eventId, answer }) => [eventId, answer]),
  );
  return events.flatMap((event) => {
    const answer = answers.get(event.id);
    if (!answer || answer === "no") return [];
    // A cancelled event leaves one mark, where the user would have looked for it.
    const occurrences = event.cancelledAt
      ? [shownOccurrence(event, from)]
      : occurrencesOf(event, from, until);
    return occurrences.map((when) => ({
      ...when,
      key: `${event.id}/${when.start}`,
      title: event.title,
      event,
      answer,
    }));
  });
}

/** A run of days, each with whatever touches it. */
export function daysFrom(
  calendar: Calendar,
  first: CalendarDate,
  count: number,
  timeZone: string,
): Day[] {
  const midnight = (days: number) =>
    first.add({ days }).toDate(timeZone).getTime();
  const plans = [
    ...calendar.entries.map((entry) => planOfEntry(entry, timeZone)),
    ...plansOfEvents(calendar, midnight(0), midnight(count)),
  ].sort(
    (a, b) => a.start - b.start || b.end - a.end || (a.key < b.key ? -1 : 1),
  );

  return Array.from({ length: count }, (_, days) => {
    const [start, end] = [midnight(days), midnight(days + 1)];
    return {
      date: first.add({ days }),
      start,
      end,
      plans: plans.filter((plan) => plan.start < end && plan.end > start),
    };
  });
}

/** The whole weeks that cover a date's month, starting on the locale's first day. */
export function monthAround(
  calendar: Calendar,
  date: CalendarDate,
  locale: string,
  timeZone: string,
): Day[] {
  const first = startOfWeek(startOfMonth(date), locale);
  return daysFrom(
    calendar,
    first,
    getWeeksInMonth(date, locale) * DAYS_PER_WEEK,
    timeZone,
  );
}
