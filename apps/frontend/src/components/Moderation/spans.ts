import { DAY_SEC, HOUR_SEC, MINUTE_SEC } from "@bandstand/protocol";
import { t } from "../../i18n";

const UNITS = [
  ["days", DAY_SEC],
  ["hours", HOUR_SEC],
  ["minutes", MINUTE_SEC],
] as const;

/** "30 seconds" or "7 days", in the largest unit that is exact. */
export function formatSpan(seconds: number): string {
  const exact = UNITS.find(([, size]) => seconds % size === 0);
  const [unit, size] = exact ?? (["seconds", 1] as const);
  return t(`community:span.${unit}`, { count: seconds / size });
}
