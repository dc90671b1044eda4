import { z } from "zod";
import { orElse } from "./errors";
import { inviteCode } from "./invites";
import { LIMITS } from "./limits";
import { noAnswer, noInput, route } from "./route";
import { fitsIn, hasLength, line } from "./text";
import { id } from "./values";

const MAX_EMAIL_LENGTH = 254;

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, orElse("email_invalid"))
  .regex(
    /^[^\s@\p{C}]+@[^\s@\p{C}]+\.[^\s@.\p{C}]+$/u,
    orElse("email_invalid"),
  );

// Keyboards differ in how they encode "é"; a password must not.
const typedPassword = z.string().normalize("NFKC");

export const newPassword = typedPassword.refine(
  (text) => hasLength(text, LIMITS.passwordLength),
  orElse("password_length"),
);

export const currentPassword = typedPassword
  .min(1, orElse("password_missing"))
  .refine(
    (text) => fitsIn(text, LIMITS.passwordLength.max),
    orElse("password_length"),
  );

export const signUpForm = z.object({ email, password: newPassword });
export const signInForm = z.object({ email, password: currentPassword });

/** Proves one sign-in with the host's provider, once. */
export const providerToken = z.string().min(1).max(200);

const device = {
  deviceName: line(LIMITS.titleLength, "title_length").optional(),
};
const refreshToken = z.string().max(200);

/** One sign-in. It keeps its `deviceId` through every refresh. */
export const sessionSchema = z.object({
  userId: id,
  deviceId: id,
  accessToken: z.string(),
  refreshToken,
});
export type Session = z.infer<typeof sessionSchema>;

export const authRoutes = {
  health: route({
    method: "GET",
    path: "/health",
    summary: "Whether the backend is ready",
    openTo: "anyone",
    input: noInput,
    answer: z.object({ status: z.literal("ok") }),
  }),
  register: route({
    method: "POST",
    path: "/auth/register",
    summary:
      "The first step of sign-up, with an email and a password or a provider token",
    openTo: "anyone",
    input: signUpForm
      .extend({ providerToken, invite: inviteCode, ...device })
      .partial(),
    answer: sessionSchema,
  }),
  login: route({
    method: "POST",
    path: "/auth/login",
    summary: "Sign in, with an email and a password or a provider token",
    openTo: "anyone",
    input: signInForm.extend({ providerToken, ...device }).partial(),
    answer: sessionSchema,
  }),
  refresh: route({
    method: "POST",
    path: "/auth/refresh",
    summary:
      "Trade a refresh token for new tokens; repeatable until they are used",
    openTo: "anyone",
    input: z.object({ refreshToken }),
    answer: sessionSchema,
  }),
  logout: route({
    method: "POST",
    path: "/auth/logout",
    summary: "End the caller's session and close its sockets",
    openTo: "account",
    input: noInput,
    answer: noAnswer,
  }),
};
