import dayjs, { extend } from "dayjs";
import relativeTime from "dayjs/plugin/relativeTime";
import { i18n, t } from "./i18n";
import { formatAs } from "./region";

extend(relativeTime);

/** A date, an ISO string, or milliseconds since 1970. */
type Moment = Date | string | number;

const NEAR_DAYS = ["time.yesterday", "time.today", "time.tomorrow"] as const;
const SIZE_UNITS = ["bytes", "kilobytes", "megabytes", "gigabytes"] as const;
const SIZE_STEP = 1024;

const msOf = (moment: Moment): number => new Date(moment).getTime();

function nearDay(moment: Moment): string | undefined {
  const key =
    NEAR_DAYS[
      dayjs(moment).startOf("day").diff(dayjs().startOf("day"), "day") + 1
    ];
  return key && t(key);
}

/** "8:02 PM" */
export const formatTime = (moment: Moment): string =>
  formatAs("time", msOf(moment));

/** "Aug 16, 2026" */
export const formatDate = (moment: Moment): string =>
  formatAs("date", msOf(moment));

/** "Aug 16, 2026, 8:02 PM" */
export const formatDateTime = (moment: Moment): string =>
  formatAs("dateTime", msOf(moment));

/** "Today", or "August 16, 2026" */
export const formatDay = (moment: Moment): string =>
  nearDay(moment) ?? formatAs("longDate", msOf(moment));

/** "Today at 8:02 PM", or the date and time */
export function formatMessageTime(moment: Moment): string {
  const day = nearDay(moment);
  return day
    ? t("time.dayAt", { day, time: formatTime(moment) })
    : formatDateTime(moment);
}

/** "5 minutes ago", "in 2 days" */
export const formatRelative = (moment: Moment): string =>
  dayjs(moment).fromNow();

const numberFormats: Record<string, Intl.NumberFormat> = {};

/** "12,345.6" */
export function formatNumber(value: number): string {
  const { language } = i18n;
  numberFormats[language] ??= new Intl.NumberFormat(language, {
    maximumFractionDigits: 1,
  });
  return numberFormats[language].format(value);
}

/** "120%" for 1.2 */
export const formatPercent = (share: number): string =>
  share.toLocaleString(i18n.language, { style: "percent" });

/** "2.4 MB" */
export function formatBytes(bytes: number): string {
  const power = Math.max(
    0,
    SIZE_UNITS.findLastIndex((_, index) => bytes >= SIZE_STEP ** index),
  );
  return t(`size.${SIZE_UNITS[power] ?? "bytes"}`, {
    value: formatNumber(bytes / SIZE_STEP ** power),
  });
}

/** "0:07", "1:02:03" */
export function formatDuration(seconds: number): string {
  const whole = Math.max(0, Math.floor(seconds));
  const hours = Math.floor(whole / 3600);
  const minutes = Math.floor(whole / 60) % 60;
  const pad = (part: number): string => String(part).padStart(2, "0");
  return `${hours > 0 ? `${hours}:${pad(minutes)}` : minutes}:${pad(whole % 60)}`;
}
