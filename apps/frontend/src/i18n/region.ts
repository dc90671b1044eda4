import { getLocales } from "expo-localization";
import { i18n } from "./i18n";

const TIME = { hour: "numeric", minute: "2-digit" } as const;
const DATE = { day: "numeric", month: "short", year: "numeric" } as const;
const STYLES = {
  time: TIME,
  date: DATE,
  longDate: { ...DATE, month: "long" },
  dateTime: { ...DATE, ...TIME },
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

const SETTINGS_KEPT_MS = 10_000;

const formats = new Map<string, Intl.DateTimeFormat>();
let settings = { timeZone: "", region: "", readAt: -Infinity };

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
