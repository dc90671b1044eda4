import { z } from "zod";
import { LIMITS } from "./limits";
import { id } from "./values";

/** Someone who chooses `offline` is invisible. */
export const statusSchema = z.enum(["online", "idle", "busy", "offline"]);
export type Status = z.infer<typeof statusSchema>;

/** A typist repeats the event this often, and is shown for a little longer. */
export const TYPING_REPEAT_MS = 5000;
export const TYPING_SHOWN_MS = 8000;

export const presenceCommands = [
  z.object({ type: z.literal("typing"), conversationId: id }),
  z.object({ type: z.literal("presence"), status: statusSchema }),
  /** Replaces the set of people whose status this socket hears, now and as it changes. */
  z.object({
    type: z.literal("presence.watch"),
    userIds: z.array(id).max(LIMITS.peoplePerLookup),
  }),
] as const;

export const presenceEvents = [
  z.object({ type: z.literal("typing"), conversationId: id, userId: id }),
  z.object({ type: z.literal("presence"), userId: id, status: statusSchema }),
] as const;
