import { z } from "zod";
import { noAnswer, noInput, route } from "../route";
import { id } from "../values";

export const MAX_LINKED_ACCOUNTS = 50;

/** The app's page to which a provider's answer is sent on. */
export const INTEGRATIONS_PATH = "/settings/integrations";
export const INTEGRATIONS_APP_LINK = `bandstand:/${INTEGRATIONS_PATH}`;

/** A user's account at a streaming platform or a work tool. Its secrets never leave the backend. */
export const linkedAccountSchema = z.object({
  id,
  provider: z.string(),
  name: z.string(),
  /** Where it is, as far as that is safe to show. */
  address: z.string().nullable(),
  scopes: z.array(z.string()),
  status: z.enum(["ok", "expired"]),
});
export type LinkedAccount = z.infer<typeof linkedAccountSchema>;

export const linkedRoutes = {
  listLinkedAccounts: route({
    method: "GET",
    path: "/linked-accounts",
    summary: "The caller's linked accounts, and what can be linked by OAuth",
    input: noInput,
    answer: z.object({
      accounts: z.array(linkedAccountSchema),
      oauthProviders: z.array(z.string()),
    }),
  }),
  beginAuthorization: route({
    method: "POST",
    path: "/linked-accounts/authorizations",
    summary: "The provider's page on which to grant access",
    input: z.object({
      provider: z.string().max(32),
      returnTo: z.enum(["phone", "pc"]),
    }),
    answer: z.object({ url: z.string() }),
  }),
  finishAuthorization: route({
    method: "POST",
    path: "/linked-accounts",
    summary: "Link an account, or renew its link, with the provider's answer",
    input: z.object({ state: z.string().max(100), code: z.string().max(8000) }),
    answer: linkedAccountSchema,
  }),
  removeLinkedAccount: route({
    method: "DELETE",
    path: "/linked-accounts/:accountId",
    summary: "Disconnect an account and erase its secrets",
    input: z.object({ accountId: id }),
    answer: noAnswer,
  }),
};

export const linkedEvents = [
  /** The receiver's linked accounts have changed. */
  z.object({ type: z.literal("linked.update") }),
] as const;
