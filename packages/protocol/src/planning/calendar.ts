import { z } from "zod";
import { bytesAnswer, noAnswer, noInput, route } from "../route";
import { title } from "../threads";
import { id, instant } from "../values";
import { plannedEventSchema, rsvpSchema } from "./events";
import { periodSchema } from "./period";

const entrySchema = z.object({
  id,
  userId: id,
  title: z.string(),
  startsAt: instant,
  endsAt: instant,
  /**
   * It covers the same dates in every time zone. Its times are then midnights
   * in UTC: that of its first day, and the one after its last.
   */
  allDay: z.boolean(),
});
export type CalendarEntry = z.infer<typeof entrySchema>;

export const calendarSchema = z.object({
  entries: z.array(entrySchema),
  /** Those that the user has answered, or is invited to. */
  events: z.array(plannedEventSchema),
  rsvps: z.array(rsvpSchema),
});
export type Calendar = z.infer<typeof calendarSchema>;

export const entryForm = z.object({ title, allDay: z.boolean() });

const oneEntry = z.object({ entryId: id });
/** On the host. Null while there is no feed. */
const feedSchema = z.object({ path: z.string().nullable() });

export const calendarRoutes = {
  getCalendar: route({
    method: "GET",
    path: "/calendar",
    summary: "The user's entries, events and answers",
    input: noInput,
    answer: calendarSchema,
  }),
  saveCalendarEntry: route({
    method: "PUT",
    path: "/calendar/entries/:entryId",
    summary: "Make or replace a personal entry",
    input: oneEntry.extend({
      ...periodSchema.shape,
      title,
      allDay: entryForm.shape.allDay.default(false),
    }),
    answer: entrySchema,
  }),
  deleteCalendarEntry: route({
    method: "DELETE",
    path: "/calendar/entries/:entryId",
    summary: "Delete a personal entry",
    input: oneEntry,
    answer: noAnswer,
  }),
  getCalendarFeed: route({
    method: "GET",
    path: "/calendar/feed",
    summary: "The address from which other apps read the user's calendar",
    input: noInput,
    answer: feedSchema,
  }),
  createCalendarFeed: route({
    method: "POST",
    path: "/calendar/feed",
    summary: "Make a feed address, revoking any earlier one",
    input: noInput,
    answer: feedSchema,
  }),
  revokeCalendarFeed: route({
    method: "DELETE",
    path: "/calendar/feed",
    summary: "Revoke the feed address",
    input: noInput,
    answer: noAnswer,
  }),
  readCalendarFeed: route({
    method: "GET",
    path: "/calendar/feeds/:token/bandstand.ics",
    summary: "A calendar as iCalendar, for whoever has its address",
    openTo: "anyone",
    input: z.object({ token: z.string() }),
    answer: bytesAnswer,
  }),
};

export const calendarEvents = [
  z.object({ type: z.literal("entry.update"), entry: entrySchema }),
  z.object({ type: z.literal("entry.remove"), entryId: id }),
] as const;
