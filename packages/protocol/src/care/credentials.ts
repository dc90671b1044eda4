import { z } from "zod";
import { currentPassword, email, newPassword } from "../auth";
import { orElse } from "../errors";
import { noAnswer, noInput, route } from "../route";
import { id } from "../values";

export const ACCOUNTS_PER_DEVICE = 5;

export const PROVIDER_RETURN_PATH = "/from-provider";
export const PROVIDER_RETURN_APP_LINK = `bandstand:/${PROVIDER_RETURN_PATH}`;
export const RESET_PASSWORD_PATH = "/reset-password";

/** What the operator has set up. */
const hostInfoSchema = z.object({
  /** The name of the sign-in provider. */
  provider: z.string().nullable(),
  inviteOnly: z.boolean(),
  sendsMail: z.boolean(),
  hasAi: z.boolean(),
});
export type HostInfo = z.infer<typeof hostInfoSchema>;

export const passwordChange = z.object({
  password: currentPassword,
  newPassword,
});
export const emailChange = z.object({ email, password: currentPassword });

export const credentialRoutes = {
  describeHost: route({
    method: "GET",
    path: "/host",
    summary: "Which optional services this host has",
    openTo: "anyone",
    input: noInput,
    answer: hostInfoSchema,
  }),
  beginProviderSignIn: route({
    method: "POST",
    path: "/auth/provider",
    summary:
      "Where to send the browser. It returns with a ticket, and `ticket.verifier` is a provider token",
    openTo: "anyone",
    input: z.object({
      returnTo: z.enum(["phone", "pc"]),
      /** The provider asks who it is, even if it remembers someone. */
      afresh: z.boolean().default(false),
    }),
    answer: z.object({
      url: z.url({ protocol: /^https?$/ }),
      verifier: z.string(),
    }),
  }),
  requestPasswordReset: route({
    method: "POST",
    path: "/auth/reset-requests",
    summary: "Mail a reset link. The answer is the same for any address",
    openTo: "anyone",
    input: z.object({ email }),
    answer: noAnswer,
  }),
  resetPassword: route({
    method: "POST",
    path: "/auth/reset",
    summary: "Set a password with a reset link's token, and end every session",
    openTo: "anyone",
    input: z.object({
      token: z.string().max(200, orElse("reset_link_invalid")),
      newPassword,
    }),
    answer: z.object({ userId: id }),
  }),
  changePassword: route({
    method: "PUT",
    path: "/me/password",
    summary: "Change the caller's password, and end their other sessions",
    input: passwordChange,
    answer: noAnswer,
  }),
  changeEmail: route({
    method: "PUT",
    path: "/me/email",
    summary: "Change the address that the caller signs in with",
    input: emailChange,
    answer: noAnswer,
  }),
};
