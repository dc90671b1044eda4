import { z } from "zod";
import { orElse } from "../errors";
import { Refusal } from "../refusal";
import { instant } from "../values";
import { PLANNING_LIMITS } from "./limits";

export const MS_PER_DAY = 24 * 60 * 60 * 1000;

/** "2027-03-27", from an instant in UTC or from a wall time. */
export const dayPart = (time: string): string => time.split("T")[0] ?? "";

export const plannedInstant = instant.refine(
  (time) =>
    dayPart(time) >= PLANNING_LIMITS.firstDay &&
    dayPart(time) <= PLANNING_LIMITS.lastDay,
  orElse("time_out_of_range"),
);

export const periodSchema = z.object({
  startsAt: plannedInstant,
  endsAt: plannedInstant,
});
export type Period = z.infer<typeof periodSchema>;

export function checkPeriod({
  startsAt,
  endsAt,
  repeat,
}: Period & { repeat?: string | null }): void {
  const days = (Date.parse(endsAt) - Date.parse(startsAt)) / MS_PER_DAY;
  const field = "endsAt";
  if (days <= 0) throw new Refusal("end_before_start", { field });
  if (repeat && days > PLANNING_LIMITS.repeatingPeriodDays)
    throw new Refusal("event_overlaps_itself", { field });
  if (days > PLANNING_LIMITS.periodDays)
    throw new Refusal("lasts_too_long", { field });
}
