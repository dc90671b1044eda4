import { z } from "zod";
import { orElse } from "../errors";
import { LIMITS } from "../limits";
import { noAnswer, noInput, route } from "../route";
import { id, instant } from "../values";

/** Bytes travel as URL-safe base64 without padding. */
export const base64 = z.string().regex(/^[\w-]*$/);

export function base64Of(bytes: number): z.ZodString {
  return base64.length(Math.ceil((bytes * 4) / 3));
}

/** A public key, a hash or a random value. */
export const bytes32 = base64Of(32);
export const signature = base64Of(64);
/** Names a device's keys. Unlike a session's `deviceId`, it outlives a sign-in. */
export const deviceKeyId = base64Of(12);

const deviceKeysSchema = z.object({
  id: deviceKeyId,
  signKey: bytes32,
  boxKey: bytes32,
});
export type DeviceKeys = z.infer<typeof deviceKeysSchema>;

const sealedSecret = base64.max(200);

/** One version of the keys that a user's identity key vouches for. */
export const keyListSchema = z.object({
  userId: id,
  version: z.int().positive(),
  /** The hash of the version before. */
  previous: bytes32.nullable(),
  madeAt: instant,
  identityKey: bytes32,
  historyKey: bytes32,
  devices: z
    .array(deviceKeysSchema)
    .max(LIMITS.devicesPerUser, orElse("device_limit")),
  recovery: z
    .object({
      boxKey: bytes32,
      /** Tells the recovery key's holder which identity it was made for. */
      vouch: bytes32,
      madeAt: instant,
    })
    .nullable(),
  signature,
  /** When an identity hands over to a new one, the old one signs too. */
  endorsement: signature.optional(),
  /** Given only to the user. The public keys above authenticate what they hold. */
  secrets: z
    .object({
      /** The identity and history seeds, sealed to each device in its order. */
      devices: z.array(sealedSecret).max(LIMITS.devicesPerUser),
      recovery: sealedSecret.optional(),
      /** The history seed that this version replaces, encrypted under the new one. */
      earlierHistory: sealedSecret.optional(),
    })
    .optional(),
});
export type KeyList = z.infer<typeof keyListSchema>;

export const LINK_LIFE_MS = 10 * 60 * 1000;

/** A signed-in device that asks another to link it. */
const linkRequestSchema = z.object({
  /** Binds the device's keys and its `reveal`, and names the request. */
  commitment: bytes32,
  device: deviceKeysSchema,
  name: z.string().nullable(),
  challenge: bytes32.nullable(),
  reveal: bytes32.nullable(),
  /** Shows that the approver scanned the QR code. */
  proof: bytes32.nullable(),
});
export type LinkRequest = z.infer<typeof linkRequestSchema>;

/** A device that is signed in, linked, or both. */
const deviceSchema = z.object({
  sessionId: id.nullable(),
  keyId: deviceKeyId.nullable(),
  name: z.string().nullable(),
  lastSeenAt: instant,
  current: z.boolean(),
});
export type Device = z.infer<typeof deviceSchema>;

const oneLink = z.object({ commitment: bytes32 });

export const keyRoutes = {
  lookUpKeys: route({
    method: "POST",
    path: "/keys/lookup",
    summary: "People's key lists, after the versions that the caller holds",
    input: z.object({
      known: z
        .array(z.object({ userId: id, version: z.int().nonnegative() }))
        .max(LIMITS.peoplePerLookup),
    }),
    answer: z.object({ lists: z.array(keyListSchema) }),
  }),
  publishKeys: route({
    method: "POST",
    path: "/me/keys",
    summary: "Add the caller's next key list, signing out the devices it drops",
    input: z.object({ list: keyListSchema.required({ secrets: true }) }),
    answer: noAnswer,
  }),
  listDevices: route({
    method: "GET",
    path: "/me/devices",
    summary: "Where the caller is signed in or linked",
    input: noInput,
    answer: z.object({ devices: z.array(deviceSchema) }),
  }),
  claimDevice: route({
    method: "PUT",
    path: "/me/devices/:keyId",
    summary: "Tie the caller's session to a linked device, by signing its id",
    input: z.object({ keyId: deviceKeyId, signature }),
    answer: noAnswer,
  }),
  endSession: route({
    method: "DELETE",
    path: "/me/sessions/:sessionId",
    summary: "Sign one of the caller's devices out, and close its sockets",
    input: z.object({ sessionId: id }),
    answer: noAnswer,
  }),
  listLinks: route({
    method: "GET",
    path: "/me/links",
    summary: "The caller's devices that are waiting to be linked",
    input: noInput,
    answer: z.object({ links: z.array(linkRequestSchema) }),
  }),
  requestLink: route({
    method: "POST",
    path: "/me/links",
    summary: "Ask the caller's other devices to link this one",
    input: linkRequestSchema.pick({ commitment: true, device: true }),
    answer: noAnswer,
  }),
  advanceLink: route({
    method: "PATCH",
    path: "/me/links/:commitment",
    summary: "Take the next step of linking; each can be taken once",
    input: oneLink.extend({
      step: z.enum(["challenge", "reveal", "proof"]),
      value: bytes32,
    }),
    answer: noAnswer,
  }),
  endLink: route({
    method: "DELETE",
    path: "/me/links/:commitment",
    summary: "Finish, withdraw or turn down a request to link",
    input: oneLink,
    answer: noAnswer,
  }),
};

export const keyEvents = [
  /** To the user, and to everyone in a direct conversation with them. */
  z.object({ type: z.literal("keys.update"), userId: id, version: z.int() }),
  /** To the user: a session has shown which linked device it is. */
  z.object({ type: z.literal("devices.update") }),
  /** To the user: every request that is now open. */
  z.object({
    type: z.literal("links.update"),
    links: z.array(linkRequestSchema),
  }),
] as const;
