import { z } from "zod";
import { orElse } from "../errors";
import { linkedAccountSchema } from "../live/linked";
import { noAnswer, noInput, route } from "../route";
import { id, instant } from "../values";
import {
  WORK_KINDS,
  WORK_PROVIDERS,
  type WorkKind,
  type WorkProvider,
} from "./items";

export const MAX_FOLLOWED_PER_CONNECTION = 50;

export const KINDS_BY_PROVIDER: Record<WorkProvider, WorkKind[]> = {
  github: ["pr", "issue"],
  gitlab: ["pr", "issue"],
  gitea: ["pr", "issue"],
  jira: ["task"],
};

export function isWorkAccount<Account extends { provider: string }>(
  account: Account,
): account is Account & { provider: WorkProvider } {
  return WORK_PROVIDERS.some((provider) => provider === account.provider);
}

const tokenProvider = z.enum(WORK_PROVIDERS).exclude(["jira"]);
export type TokenProvider = z.infer<typeof tokenProvider>;

export const workTokenForm = z.object({
  address: z.string().trim().min(1, orElse("work_address_invalid")).max(300),
  token: z
    .string()
    .trim()
    .regex(/^[!-~]{1,1000}$/, orElse("work_token_invalid")),
});

const kinds = z
  .array(z.enum(WORK_KINDS))
  .min(1, orElse("work_choose_kind"))
  .max(WORK_KINDS.length);

export const followForm = z.object({
  /** Each is a path such as owner/name, a Jira key, or a whole address. */
  projects: z
    .array(z.string().trim().min(1).max(500))
    .min(1, orElse("work_choose_project"))
    .max(MAX_FOLLOWED_PER_CONNECTION, orElse("work_too_many")),
  targetChannelId: z.guid(orElse("work_choose_channel")),
  kinds,
});

/** One repository or project, followed in one channel through someone's linked account. */
const integrationSchema = z.object({
  id,
  provider: z.enum(WORK_PROVIDERS),
  project: z.string(),
  serverId: id,
  targetChannelId: id,
  /** Absent once the caller can no longer view the channel. */
  channelName: z.string().optional(),
  kinds: z.array(z.enum(WORK_KINDS)),
  status: linkedAccountSchema.shape.status,
  /** Only whoever connected it is told the account and its scopes. */
  accountId: id.optional(),
  scopes: z.array(z.string()),
  mayRemove: z.boolean(),
  /** The first sync is still filling the feed. */
  isFilling: z.boolean(),
  /** The code of the error that the last sync met. */
  problem: z.string().nullable(),
});
export type Integration = z.infer<typeof integrationSchema>;

const oneAccount = z.object({ accountId: id });
const oneIntegration = z.object({ integrationId: id });
const integrationList = z.object({ integrations: z.array(integrationSchema) });

export const integrationRoutes = {
  connectWorkTool: route({
    method: "POST",
    path: "/work/accounts",
    summary: "Link an account by its access token, or renew its link",
    input: workTokenForm.extend({ provider: tokenProvider }),
    answer: linkedAccountSchema,
  }),
  listWorkProjects: route({
    method: "GET",
    path: "/work/accounts/:accountId/projects",
    summary: "The first thousand repositories or projects of an account",
    input: oneAccount,
    answer: z.object({
      projects: z.array(z.object({ path: z.string(), about: z.string() })),
    }),
  }),
  getWorkWebhook: route({
    method: "GET",
    path: "/work/accounts/:accountId/webhook",
    summary: "What to enter at the tool, and how its last delivery went",
    input: oneAccount,
    answer: z.object({
      url: z.string(),
      secret: z.string(),
      lastDelivery: z.object({ at: instant, isSigned: z.boolean() }).nullable(),
    }),
  }),
  listIntegrations: route({
    method: "GET",
    path: "/work/integrations",
    summary: "The caller's integrations, and all in the channels they can view",
    input: noInput,
    answer: integrationList,
  }),
  addIntegrations: route({
    method: "POST",
    path: "/work/integrations",
    summary: "Follow repositories or projects in a channel",
    input: oneAccount.extend(followForm.shape),
    answer: integrationList,
  }),
  updateIntegration: route({
    method: "PATCH",
    path: "/work/integrations/:integrationId",
    summary: "Change which kinds of item are followed",
    input: oneIntegration.extend({ kinds }),
    answer: noAnswer,
  }),
  syncIntegration: route({
    method: "POST",
    path: "/work/integrations/:integrationId/sync",
    summary: "Poll now, unless the tool has asked us to wait",
    input: oneIntegration,
    answer: noAnswer,
  }),
  removeIntegration: route({
    method: "DELETE",
    path: "/work/integrations/:integrationId",
    summary: "Stop following, as whoever connected it or the channel's manager",
    input: oneIntegration,
    answer: noAnswer,
  }),
};
