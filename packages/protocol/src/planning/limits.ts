import type { Rate } from "../limits";

export const PLANNING_LIMITS = {
  firstDay: "2000-01-01",
  lastDay: "2099-12-31",
  periodDays: 366,
  repeatingPeriodDays: 7,
  /** In a server, or made by one person among friends. */
  upcomingEvents: 100,
  invitees: 50,
  skippedDates: 200,
  descriptionLength: { min: 0, max: 1000 },
  locationLength: { min: 0, max: 200 },
  reminderMinutes: 7 * 24 * 60,
  entries: 2000,
  /** Past this many, a calendar leaves out the events that ended first. */
  calendarEvents: 500,
  questionLength: { min: 1, max: 300 },
  options: { min: 2, max: 10 },
  optionLength: { min: 1, max: 100 },
  noteLength: { min: 0, max: 100_000 },
} as const;

export const PLANNING_RATES = {
  /** Votes, answers and calendar entries. */
  answers: { count: 5, periodMs: 1000, burst: 50 },
  /** Changes that notify people, and notes, whose every version is kept. */
  edits: { count: 10, periodMs: 60_000, burst: 30 },
} satisfies Record<string, Rate>;
