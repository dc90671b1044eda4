import { expect, test } from "vitest";
import {
  instantOf,
  nextOccurrence,
  occurrencesOf,
  wallTimeOf,
} from "./schedule";

const LONDON = "Europe/London";
const HOUR_MS = 3_600_000;

function series(repeat: string, wallTime: string, timeZone = LONDON) {
  const startsAt = instantOf(wallTime, timeZone);
  const endsAt = new Date(Date.parse(startsAt) + 3 * HOUR_MS).toISOString();
  return { repeat, startsAt, endsAt, timeZone, skipped: [] };
}

const firstOf = (schedule, count: number, seenFrom = schedule.timeZone) =>
  occurrencesOf(schedule, 0, Infinity, count).map(({ start }) =>
    wallTimeOf(start, seenFrom),
  );

test("a weekly event keeps its time in its own zone when the clocks change", () => {
  const gameNight = series("weekly", "2027-03-27T19:00");
  expect(firstOf(gameNight, 2)).toEqual([
    "2027-03-27T19:00",
    "2027-04-03T19:00",
  ]);
  expect(firstOf(gameNight, 2, "UTC")).toEqual([
    "2027-03-27T19:00",
    "2027-04-03T18:00",
  ]);
  expect(firstOf(gameNight, 2, "America/New_York")).toEqual([
    "2027-03-27T15:00",
    "2027-04-03T14:00",
  ]);
});

test.each([
  ["2027-03-28T01:30", LONDON, "time_skipped"],
  ["2027-10-03T02:15", "Australia/Lord_Howe", "time_skipped"],
  ["2027-03-28T", LONDON, "time_missing"],
  ["0027-03-28T19:00", LONDON, "time_out_of_range"],
  ["2027-02-30T19:00", LONDON, "time_out_of_range"],
])("%s in %s is refused", (wallTime, zone, code) => {
  expect(() => instantOf(wallTime, zone, "startsAt")).toThrow(
    expect.objectContaining({ code, field: "startsAt" }),
  );
});

test("a time that occurs twice is the first, and a series steps over a skipped one", () => {
  expect(instantOf("2027-10-31T01:30", LONDON)).toBe(
    "2027-10-31T00:30:00.000Z",
  );
  expect(firstOf(series("weekly", "2027-03-21T01:30"), 3)).toEqual([
    "2027-03-21T01:30",
    "2027-03-28T02:30",
    "2027-04-04T01:30",
  ]);
});

test.each([
  ["monthly", ["2027-01-12", "2027-02-12", "2027-03-12"]],
  ["monthly", ["2027-01-30", "2027-03-30", "2027-04-30"]],
  ["monthly", ["2027-01-31", "2027-02-28", "2027-03-31"]],
  ["monthlyWeekday", ["2027-01-08", "2027-02-12", "2027-03-12"]],
  ["monthlyWeekday", ["2027-01-29", "2027-02-26", "2027-03-26"]],
])("%s runs %j, by the date in its own zone", (repeat, dates) => {
  const times = dates.map((date) => `${date}T08:00`);
  expect(firstOf(series(repeat, times[0], "Pacific/Auckland"), 3)).toEqual(
    times,
  );
});

test("the next occurrence is the one under way, and never a cancelled date", () => {
  const gameNight = {
    ...series("weekly", "2027-03-27T19:00"),
    skipped: ["2027-04-03T18:00:00.000Z"],
  };
  const nextAt = (now: string) =>
    wallTimeOf(nextOccurrence(gameNight, Date.parse(now)).start, LONDON);
  expect(nextAt("2027-03-27T21:59:00Z")).toBe("2027-03-27T19:00");
  expect(nextAt("2027-03-27T22:00:00Z")).toBe("2027-04-10T19:00");
});
