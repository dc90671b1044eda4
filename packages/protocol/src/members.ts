import { z } from "zod";
import { LIMITS } from "./limits";
import { statusSchema } from "./presence";
import { route } from "./route";
import { userSchema } from "./users";
import { id, instant, queryInteger } from "./values";

export const memberSchema = z.object({
  serverId: id,
  userId: id,
  /** Leaves out @everyone, which every member holds. */
  roleIds: z.array(id),
  nickname: z.string().nullable(),
  timeoutUntil: instant.nullable(),
  joinedAt: instant,
});
export type Member = z.infer<typeof memberSchema>;

/** Who some ids are, and how those still in the server appear there. */
export const peopleSchema = z.object({
  users: z.array(userSchema),
  members: z.array(memberSchema),
});
export type People = z.infer<typeof peopleSchema>;

export const memberRoutes = {
  listMembers: route({
    method: "GET",
    path: "/servers/:serverId/members",
    summary: "A page of members: those online first, then by name",
    input: z.object({
      serverId: id,
      /** The start of a username, display name or nickname. */
      q: z.string().max(100).optional(),
      roleId: id.optional(),
      cursor: z.string().max(2000).optional(),
      limit: queryInteger.min(1).max(100).default(50),
    }),
    answer: peopleSchema.extend({
      statuses: z.record(id, statusSchema),
      onlineCount: z.int(),
      nextCursor: z.string().nullable(),
    }),
  }),
  lookUpPeople: route({
    method: "POST",
    path: "/users/lookup",
    summary: "Names and avatars for user ids, with their place in one server",
    input: z.object({
      userIds: z.array(id).max(LIMITS.peoplePerLookup),
      serverId: id.optional(),
    }),
    answer: peopleSchema,
  }),
};

export const memberEvents = [
  /** They joined, or their roles, nickname or timeout changed. */
  z.object({
    type: z.literal("member.update"),
    member: memberSchema,
    memberCount: z.int(),
  }),
  z.object({
    type: z.literal("member.remove"),
    serverId: id,
    userId: id,
    memberCount: z.int(),
  }),
] as const;
