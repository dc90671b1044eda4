import { z } from "zod";
import { orElse } from "./errors";
import { base64, base64Of, bytes32, deviceKeyId, signature } from "./dms/keys";
import { KIB, LIMITS } from "./limits";
import { id } from "./values";

export const MAX_GROUP_SIZE = 10;

/** Room for the longest body once it is escaped, with its attachments, as base64. */
const MAX_MESSAGE_CIPHERTEXT = 384 * KIB;
const MAX_SMALL_CIPHERTEXT = 8 * KIB;

const wrappedKey = base64Of(48);

/** All that the backend holds of anything said in a direct conversation. */
export const envelopeSchema = z.object({
  version: z.literal(1),
  kind: z.enum(["message", "reaction", "vote", "name"]),
  conversationId: id,
  /** For a reaction or a vote, the message that it answers; for a name, the group. */
  messageId: id,
  senderId: id,
  senderDeviceId: deviceKeyId,
  /** Rises each time the sender replaces this envelope. */
  edit: z.int().nonnegative(),
  /** The hash of the last roster change. */
  rosterHead: bytes32,
  /** Each member, the key list used for them, and the key wrapped for their history key. */
  readers: z
    .array(z.object({ userId: id, keysVersion: z.int(), wrappedKey }))
    .max(MAX_GROUP_SIZE),
  perDeviceKeys: z
    .array(z.object({ deviceId: deviceKeyId, wrappedKey }))
    .max(MAX_GROUP_SIZE * LIMITS.devicesPerUser),
  /** The public half of the one-time key that did the wrapping. */
  wrapKey: bytes32,
  keyHash: bytes32,
  ciphertext: base64.max(MAX_MESSAGE_CIPHERTEXT, orElse("message_too_large")),
  signature,
});
export type EncryptedEnvelope = z.infer<typeof envelopeSchema>;

export const smallEnvelopeSchema = envelopeSchema.extend({
  ciphertext: base64.max(MAX_SMALL_CIPHERTEXT),
});

/** A malformed envelope reads as null, so that it spoils its own row and not the page. */
export const envelopeOrNull = envelopeSchema.nullable().catch(null);

/** Stands in for a direct message's body, attachments, reply and reactions. */
export const sealedSchema = z
  .object({
    envelope: envelopeOrNull,
    /** At most one reaction and one vote from each person. */
    responses: z.array(envelopeOrNull),
  })
  .catch({ envelope: null, responses: [] });
