import type { Repeat } from "@bandstand/protocol";
import {
  LAST,
  placeInMonth,
  type Occurrence,
} from "@bandstand/protocol/schedule";
import { getLocales } from "expo-localization";
import { i18n, t } from "../../i18n";

const STYLES = {
  time: { hour: "numeric", minute: "2-digit" },
  day: { weekday: "short", month: "short", day: "numeric" },
  dayOfYear: {
    weekday: "short",
    month: "short",
    day: "numeric",
    year: "numeric",
  },
  longDay: { weekday: "long", month: "long", day: "numeric" },
  weekday: { weekday: "long" },
  shortWeekday: { weekday: "short" },
  narrowWeekday: { weekday: "narrow" },
  month: { month: "long", year: "numeric" },
  shortMonth: { month: "short" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const WEEKS = ["first", "second", "third", "fourth"] as const;
const SETTINGS_KEPT_MS = 10_000;

const formats = new Map<string, Intl.DateTimeFormat>();
let settings = { timeZone: "", region: "", readAt: 0 };

/** Asking is slow, and the answer changes when the device travels. */
function deviceSettings(): typeof settings {
  const readAt = Date.now();
  if (Math.abs(readAt - settings.readAt) > SETTINGS_KEPT_MS) {
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    settings = { timeZone, region: getLocales()[0].regionCode ?? "", readAt };
  }
  return settings;
}

export const ownZone = (): string => deviceSettings().timeZone;

/** The app's language in the device's region, which decides the clock and the first day of the week. */
export function ownLocale(): string {
  const { region } = deviceSettings();
  const { language } = i18n;
  return region && !language.includes("-") ? `${language}-${region}` : language;
}

export function formatAs(
  style: keyof typeof STYLES,
  at: number,
  timeZone = ownZone(),
): string {
  const locale = ownLocale();
  const key = `${locale} ${timeZone} ${style}`;
  const format =
    formats.get(key) ??
    new Intl.DateTimeFormat(locale, { ...STYLES[style], timeZone });
  formats.set(key, format);
  return format.format(at);
}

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
