import { z } from "zod";
import { orElse } from "./errors";
import { LIMITS } from "./limits";
import { bytesAnswer, noInput, route } from "./route";
import { line, paragraph } from "./text";
import { id } from "./values";

export const username = z
  .string()
  .overwrite((text) =>
    text.normalize("NFKC").trim().replace(/^@/, "").toLowerCase(),
  )
  .min(LIMITS.usernameLength.min, orElse("username_length"))
  .max(LIMITS.usernameLength.max, orElse("username_length"))
  .regex(/^\w+(?:[.-]\w+)*$/, orElse("username_characters"));

export const displayName = line(
  LIMITS.displayNameLength,
  "display_name_length",
);

/** The path of an uploaded avatar or icon, on the host. */
export const pictureUrl = z.string().regex(/^\/api\/pictures\/[0-9a-f-]{36}$/);

/** What other people see of someone. */
export const userSchema = z.object({
  id,
  username: z.string(),
  displayName: z.string(),
  avatarUrl: pictureUrl.nullable(),
});
export type User = z.infer<typeof userSchema>;

export const planSchema = z.enum(["free", "paid"]);
export type Plan = z.infer<typeof planSchema>;

/** What someone sees of themselves. Both names are empty until sign-up ends. */
export const accountSchema = userSchema.extend({
  email: z.string().nullable(),
  bio: z.string(),
  locale: z.string(),
  /** Null follows the device's light or dark setting. */
  theme: z.string().nullable(),
  textScale: z.number(),
  plan: planSchema,
  identityPublicKey: z.string().nullable(),
});
export type Account = z.infer<typeof accountSchema>;

export const locale = z.string().regex(/^[a-z]{2,3}(-[A-Za-z0-9]{2,8}){0,2}$/);

export const accountChanges = z
  .object({
    username,
    displayName,
    avatarUrl: pictureUrl.nullable(),
    bio: paragraph(LIMITS.bioLength, "bio_length"),
    locale,
    theme: z
      .string()
      .regex(/^[a-z-]{1,32}$/)
      .nullable(),
    textScale: z.number().min(LIMITS.textScale.min).max(LIMITS.textScale.max),
  })
  .partial();

export const userRoutes = {
  checkUsername: route({
    method: "GET",
    path: "/users/check-username",
    summary: "Whether a username is free",
    openTo: "anyone",
    input: z.object({ username }),
    answer: z.object({ available: z.boolean() }),
  }),
  getAccount: route({
    method: "GET",
    path: "/users/me",
    summary: "The caller's account",
    openTo: "account",
    input: noInput,
    answer: accountSchema,
  }),
  updateAccount: route({
    method: "POST",
    path: "/users/me",
    summary: "Change the caller's account; a first username ends sign-up",
    openTo: "account",
    input: accountChanges,
    answer: accountSchema,
  }),
  uploadPicture: route({
    method: "POST",
    path: "/pictures",
    summary: "Store an avatar or a server icon, cropped square",
    openTo: "account",
    upload: true,
    input: noInput,
    answer: z.object({ url: pictureUrl }),
  }),
  getPicture: route({
    method: "GET",
    path: "/pictures/:pictureId",
    summary: "An avatar or a server icon",
    openTo: "anyone",
    input: z.object({ pictureId: id }),
    answer: bytesAnswer,
  }),
};

export const userEvents = [
  /** To everyone who shares a server or a conversation with them. */
  z.object({ type: z.literal("user.update"), user: userSchema }),
  /** To the user's own devices. */
  z.object({ type: z.literal("account.update"), account: accountSchema }),
] as const;
