import { z } from "zod";
import { orElse } from "../errors";
import { peopleSchema } from "../members";
import { route } from "../route";
import { line, paragraph } from "../text";
import { title } from "../threads";
import { id, instant } from "../values";
import { PLANNING_LIMITS } from "./limits";
import { periodSchema, plannedInstant } from "./period";

/** Monthly is on a date, such as the 12th; `monthlyWeekday` is on, say, the second Friday. */
export const REPEATS = ["weekly", "monthly", "monthlyWeekday"] as const;
export type Repeat = (typeof REPEATS)[number];

export const RSVP_ANSWERS = ["going", "maybe", "no"] as const;
const answer = z.enum(RSVP_ANSWERS);
export type RsvpAnswer = z.infer<typeof answer>;

export const DEFAULT_REMINDER_MINUTES = 15;

export const plannedEventSchema = periodSchema.extend({
  id,
  /** Null for an event among friends. */
  serverId: id.nullable(),
  creatorId: id,
  /** Moves with every change, answers included. */
  rev: z.int(),
  title: z.string(),
  description: z.string(),
  location: z.string().nullable(),
  voiceChannelId: id.nullable(),
  /** Where a repeating event keeps its time of day. */
  timeZone: z.string(),
  repeat: z.enum(REPEATS).nullable(),
  /** The starts of the dates that were cancelled singly. */
  skipped: z.array(instant),
  reminderMinutes: z.int().nullable(),
  inviteeIds: z.array(id),
  counts: z.record(answer, z.int()),
  /** The first few who said that they are going. */
  goingIds: z.array(id),
  /** When its title, time or place last changed. */
  changedAt: instant.nullable(),
  cancelledAt: instant.nullable(),
});
export type PlannedEvent = z.infer<typeof plannedEventSchema>;

export const rsvpSchema = z.object({
  eventId: id,
  userId: id,
  answer,
  answeredAt: instant,
});
export type Rsvp = z.infer<typeof rsvpSchema>;

export function isUpcoming(
  event: Pick<PlannedEvent, "cancelledAt" | "repeat" | "endsAt">,
  now: number,
): boolean {
  const { cancelledAt, repeat, endsAt } = event;
  return !cancelledAt && (repeat !== null || Date.parse(endsAt) > now);
}

export const eventForm = z.object({
  title,
  description: paragraph(
    PLANNING_LIMITS.descriptionLength,
    "event_description_length",
  ),
  location: line(
    PLANNING_LIMITS.locationLength,
    "event_location_length",
  ).nullable(),
  voiceChannelId: id.nullable(),
  timeZone: z
    .string()
    .regex(/^[a-z][\w+/-]{1,63}$/i, orElse("time_zone_unknown")),
  repeat: z.enum(REPEATS).nullable(),
  reminderMinutes: z
    .int()
    .min(0)
    .max(PLANNING_LIMITS.reminderMinutes)
    .nullable(),
  inviteeIds: z
    .array(id)
    .max(PLANNING_LIMITS.invitees, orElse("invitee_limit")),
});
const fields = eventForm.extend(periodSchema.shape);
export type EventFields = z.infer<typeof fields>;

const oneEvent = z.object({ eventId: id });

export const plannedEventRoutes = {
  listEvents: route({
    method: "GET",
    path: "/servers/:serverId/events",
    summary: "A server's upcoming events",
    input: z.object({ serverId: id }),
    answer: z.object({ events: z.array(plannedEventSchema) }),
  }),
  createEvent: route({
    method: "POST",
    path: "/events",
    summary:
      "Plan an event in a server or among friends; the same id again makes no second one",
    input: fields.extend({
      id: id.optional(),
      serverId: id.nullable().default(null),
      description: fields.shape.description.default(""),
      location: fields.shape.location.default(null),
      voiceChannelId: fields.shape.voiceChannelId.default(null),
      timeZone: fields.shape.timeZone.default("UTC"),
      repeat: fields.shape.repeat.default(null),
      reminderMinutes: fields.shape.reminderMinutes.default(
        DEFAULT_REMINDER_MINUTES,
      ),
      inviteeIds: fields.shape.inviteeIds.default([]),
    }),
    answer: plannedEventSchema,
  }),
  getEvent: route({
    method: "GET",
    path: "/events/:eventId",
    summary: "One event",
    input: oneEvent,
    answer: plannedEventSchema,
  }),
  editEvent: route({
    method: "PATCH",
    path: "/events/:eventId",
    summary: "Change an event, telling those who answered",
    input: oneEvent.extend(fields.partial().shape),
    answer: plannedEventSchema,
  }),
  cancelEvent: route({
    method: "POST",
    path: "/events/:eventId/cancel",
    summary:
      "Cancel an event, or just the date of it that has this start, telling those who answered",
    input: oneEvent.extend({ startsAt: plannedInstant.optional() }),
    answer: plannedEventSchema,
  }),
  answerEvent: route({
    method: "PUT",
    path: "/events/:eventId/rsvp",
    summary: "Answer going, maybe or no",
    input: oneEvent.extend({ answer }),
    answer: rsvpSchema,
  }),
  listRsvps: route({
    method: "GET",
    path: "/events/:eventId/rsvps",
    summary: "A page of the people who gave one answer",
    input: oneEvent.extend({ answer, cursor: id.optional() }),
    answer: peopleSchema.extend({ nextCursor: z.string().nullable() }),
  }),
  exportEvent: route({
    method: "GET",
    path: "/events/:eventId/ics",
    summary: "An event as the text of an iCalendar file",
    input: oneEvent,
    answer: z.object({ ics: z.string() }),
  }),
};

export const plannedEventUpdates = [
  z.object({ type: z.literal("event.update"), event: plannedEventSchema }),
  /** It is gone, or the reader is no longer invited. */
  z.object({ type: z.literal("event.remove"), eventId: id }),
  /** The reader's own answer. The event's update follows it. */
  z.object({ type: z.literal("rsvp.update"), rsvp: rsvpSchema }),
] as const;
