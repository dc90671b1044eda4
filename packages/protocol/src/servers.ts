import { z } from "zod";
import { LIMITS } from "./limits";
import { memberSchema } from "./members";
import { ALL_PERMISSIONS } from "./permissions";
import { noAnswer, route } from "./route";
import { line } from "./text";
import { threadSchema } from "./threads";
import { pictureUrl } from "./users";
import { id, instant } from "./values";

export const serverName = line(LIMITS.serverNameLength, "server_name_length");
export const permissionSet = z.int().min(0).max(ALL_PERMISSIONS);

export const serverSchema = z.object({
  id,
  name: z.string(),
  description: z.string(),
  iconUrl: pictureUrl.nullable(),
  ownerId: id,
  isPublic: z.boolean(),
  /** Where Discover lists it. */
  category: z.string().nullable(),
  joinsPaused: z.boolean(),
  memberCount: z.int(),
  /** Moves with its settings, channels, categories and roles. */
  rev: z.int(),
  createdAt: instant,
});
export type Server = z.infer<typeof serverSchema>;

/** The name that the owner's role has until it is given another. */
export const OWNER_ROLE_NAME = "Owner";

export const roleSchema = z.object({
  id,
  serverId: id,
  kind: z.enum(["everyone", "owner", "custom"]),
  name: z.string(),
  /** `#rrggbb`, or empty for the plain text colour. */
  color: z.string(),
  /** Higher outranks lower; @everyone is 0. */
  position: z.int(),
  permissions: permissionSet,
});
export type Role = z.infer<typeof roleSchema>;

export const overrideSchema = z.object({
  roleId: id,
  allow: permissionSet,
  deny: permissionSet,
});
export type Override = z.infer<typeof overrideSchema>;

export const channelSchema = z.object({
  id,
  serverId: id,
  type: z.enum(["text", "voice", "forum", "board"]),
  name: z.string(),
  topic: z.string(),
  categoryId: id.nullable(),
  position: z.int(),
  overrides: z.array(overrideSchema),
  slowModeSec: z.int(),
});
export type Channel = z.infer<typeof channelSchema>;

export const categorySchema = z.object({
  id,
  serverId: id,
  name: z.string(),
  position: z.int(),
});
export type Category = z.infer<typeof categorySchema>;

/** A server as one member sees it: only the channels that they can view. */
export const serverDetailSchema = serverSchema.extend({
  channels: z.array(channelSchema),
  categories: z.array(categorySchema),
  roles: z.array(roleSchema),
  /** The active threads of its text channels. */
  threads: z.array(threadSchema),
  me: memberSchema,
});
export type ServerDetail = z.infer<typeof serverDetailSchema>;

export const newServerForm = z.object({
  name: serverName,
  isPublic: z.boolean().default(false),
  iconUrl: pictureUrl.nullish(),
});

export const inServer = z.object({ serverId: id });

export const serverRoutes = {
  createServer: route({
    method: "POST",
    path: "/servers",
    summary: "Make a server, with #general, @everyone and the Owner role",
    input: newServerForm,
    answer: serverDetailSchema,
  }),
  getServer: route({
    method: "GET",
    path: "/servers/:serverId",
    summary: "A server, with the channels that the caller can view",
    input: inServer,
    answer: serverDetailSchema,
  }),
  joinServer: route({
    method: "POST",
    path: "/servers/:serverId/join",
    summary: "Join a public server",
    input: inServer,
    answer: serverDetailSchema,
  }),
  leaveServer: route({
    method: "POST",
    path: "/servers/:serverId/leave",
    summary: "Leave a server",
    input: inServer,
    answer: noAnswer,
  }),
};

export const serverEvents = [
  /** To the devices of whoever made or joined it. */
  z.object({
    type: z.literal("server.add"),
    server: serverSchema,
    me: memberSchema,
  }),
  /** Says nothing of channels, which differ by member: a new `rev` means "fetch it again". */
  z.object({ type: z.literal("server.update"), server: serverSchema }),
  /** The reader left or was removed, or the server was deleted. */
  z.object({ type: z.literal("server.remove"), serverId: id }),
] as const;
