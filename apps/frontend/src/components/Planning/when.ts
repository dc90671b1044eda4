import type { Repeat } from "@bandstand/protocol";
import {
  LAST,
  placeInMonth,
  type Occurrence,
} from "@bandstand/protocol/schedule";
import { formatAs, t } from "../../i18n";

const WEEKS = ["first", "second", "third", "fourth"] as const;

/** "Sat, Mar 27", with the year unless it is this one. */
export function formatShortDay(at: number): string {
  const isThisYear = new Date(at).getFullYear() === new Date().getFullYear();
  return formatAs(isThisYear ? "day" : "dayOfYear", at);
}

/** "Sat, Mar 27 · 7:00 PM – 10:00 PM" */
export function formatOccurrence({ start, end }: Occurrence): string {
  const [startDay, endDay] = [formatShortDay(start), formatShortDay(end)];
  return t(`planning:when.${startDay === endDay ? "oneDay" : "manyDays"}`, {
    startDay,
    endDay,
    start: formatAs("time", start),
    end: formatAs("time", end),
  });
}

/** "New York", for America/New_York. */
export function zoneName(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf("/") + 1).replaceAll("_", " ");
}

/** Wall times are reckoned with as if in UTC, where no hour is skipped. */
export const wallMs = (wallTime: string): number =>
  Date.parse(`${wallTime}:00Z`);

/** "Every Saturday", for a series that starts at this wall time. */
export function describeRepeat(repeat: Repeat, wallTime: string): string {
  const first = wallMs(wallTime);
  const weekday = formatAs("weekday", first, "UTC");
  const { date, week } = placeInMonth(new Date(first));
  if (repeat === "weekly") return t("planning:repeat.weekly", { weekday });
  if (repeat === "monthly")
    return t(`planning:repeat.${date === LAST ? "lastDay" : "date"}`, { date });
  return t(`planning:repeat.${WEEKS[week - 1] ?? "last"}`, { weekday });
}
