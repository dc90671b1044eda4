import { z } from "zod";
import { orElse } from "./errors";
import { DAY_SEC } from "./limits";
import { peopleSchema } from "./members";
import { noAnswer, route } from "./route";
import { inServer, serverDetailSchema, serverSchema } from "./servers";
import { tidyCode } from "./text";
import { userSchema } from "./users";
import { id, instant } from "./values";

export const DEFAULT_INVITE_LIFE_SEC = 7 * DAY_SEC;

const WEB_LINK = /(?<host>[^\s<("']+)\/invite\/(?<code>[\w-]+)/i;
const APP_LINK =
  /bandstand:\/+invite\/(?<code>[\w-]+)(?:\?host=(?<host>[^\s&]+))?/i;

export function inviteLink(host: string, code: string): string {
  return `${host}/invite/${code}`;
}

/** Opens the phone app, which cannot otherwise know the host. */
export function inviteAppLink(host: string, code: string): string {
  return `bandstand://invite/${code}?host=${encodeURIComponent(host)}`;
}

/** Reads either kind of link, or a bare code. */
export function parseInvite(text: string): { code: string; host?: string } {
  const { code = text, host } =
    (APP_LINK.exec(text) ?? WEB_LINK.exec(text))?.groups ?? {};
  return {
    code: tidyCode(code),
    host: host?.replace(/%3A/gi, ":").replace(/%2F/gi, "/"),
  };
}

export const inviteCode = z
  .string()
  .max(500, orElse("invite_unknown"))
  .overwrite((text) => parseInvite(text).code)
  .regex(/^[a-z0-9]+$/, orElse("invite_unknown"));

const inviteSchema = z.object({
  code: z.string(),
  serverId: id,
  creatorId: id,
  uses: z.int(),
  maxUses: z.int().nullable(),
  expiresAt: instant.nullable(),
  createdAt: instant,
});
export type Invite = z.infer<typeof inviteSchema>;

const byCode = z.object({ code: inviteCode });

export const inviteRoutes = {
  createInvite: route({
    method: "POST",
    path: "/servers/:serverId/invites",
    summary: "Make an invite; null means no expiry, or no use limit",
    input: inServer.extend({
      expiresInSec: z
        .int()
        .min(1)
        .max(365 * DAY_SEC)
        .nullable()
        .default(DEFAULT_INVITE_LIFE_SEC),
      maxUses: z.int().min(1).max(100_000).nullable().default(null),
    }),
    answer: inviteSchema,
  }),
  listInvites: route({
    method: "GET",
    path: "/servers/:serverId/invites",
    summary: "Working invites, newest first: all for managers, else one's own",
    input: inServer,
    answer: peopleSchema.extend({ invites: z.array(inviteSchema) }),
  }),
  previewInvite: route({
    method: "GET",
    path: "/invites/:code",
    summary: "Where an invite leads",
    openTo: "anyone",
    input: byCode,
    answer: z.object({
      server: serverSchema.pick({
        id: true,
        name: true,
        description: true,
        iconUrl: true,
        memberCount: true,
      }),
      inviter: userSchema,
    }),
  }),
  acceptInvite: route({
    method: "POST",
    path: "/invites/:code/accept",
    summary: "Join by invite; a member uses none of it up",
    input: byCode,
    answer: serverDetailSchema,
  }),
  revokeInvite: route({
    method: "DELETE",
    path: "/invites/:code",
    summary: "Revoke an invite, as its maker or a manager",
    input: byCode,
    answer: noAnswer,
  }),
};
