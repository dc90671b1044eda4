import type { EncryptedEnvelope, KeyList } from "@bandstand/protocol";
import type { z } from "zod";
import { orUnverifiable, type Primitives } from "../Primitives";
import type { OwnDevice } from "./device";
import { insist } from "./insist";
import { isSignedByDevice } from "./keyList";

/** Content is padded to a multiple of this, so that its size gives no emoji or short answer away. */
const PADDING_BYTES = 128;

export type Address = Pick<
  EncryptedEnvelope,
  "kind" | "conversationId" | "messageId" | "senderId" | "edit" | "rosterHead"
>;

function padded(content: unknown): string {
  const json = JSON.stringify(content);
  const bytes = new TextEncoder().encode(json).length;
  return json + " ".repeat(PADDING_BYTES - (bytes % PADDING_BYTES));
}

/** Inside the cipher too, so that nobody can sign another's ciphertext as their own. */
function boundTo(address: Address): string {
  const { kind, conversationId, messageId, senderId, edit } = address;
  return [kind, conversationId, messageId, senderId, edit].join("/");
}

/** Encrypts under a fresh key, wrapped for every device and history key in `readers`. */
export function sealEnvelope(
  crypto: Primitives,
  address: Address,
  content: unknown,
  readers: readonly KeyList[],
  sender: OwnDevice,
): EncryptedEnvelope {
  const key = crypto.random();
  const oneTime = crypto.boxPair(crypto.random());
  const signed: Omit<EncryptedEnvelope, "signature"> = {
    version: 1,
    ...address,
    senderDeviceId: sender.keys.id,
    readers: readers.map(({ userId, version, historyKey }) => ({
      userId,
      keysVersion: version,
      wrappedKey: crypto.wrap(key, historyKey, oneTime),
    })),
    perDeviceKeys: readers
      .flatMap(({ devices }) => devices)
      .map(({ id, boxKey }) => ({
        deviceId: id,
        wrappedKey: crypto.wrap(key, boxKey, oneTime),
      })),
    wrapKey: oneTime.publicKey,
    keyHash: crypto.hash("message-key", null, key),
    ciphertext: crypto.encrypt(boundTo(address), padded(content), key),
  };
  const signature = crypto.sign("envelope", signed, sender.signing);
  return { ...signed, signature };
}

/** The version of someone's key list that an envelope was sealed for; 0 if they are no reader. */
export function keysVersionOf(
  { readers }: EncryptedEnvelope,
  userId: string,
): number {
  return readers.find((reader) => reader.userId === userId)?.keysVersion ?? 0;
}

export function isSignedEnvelope(
  crypto: Primitives,
  { signature, ...value }: EncryptedEnvelope,
  senderKeys: KeyList | undefined,
): boolean {
  const signed = { purpose: "envelope", value, signature };
  return isSignedByDevice(crypto, senderKeys, value.senderDeviceId, signed);
}

/** The signed hash of the key means that every reader, and a report, sees the same content. */
export function readEnvelope<T>(
  crypto: Primitives,
  envelope: EncryptedEnvelope,
  key: Uint8Array,
  schema: z.ZodType<T>,
): T {
  return orUnverifiable(() => {
    insist(crypto.hash("message-key", null, key) === envelope.keyHash);
    const { ciphertext } = envelope;
    const json = crypto.decryptText(boundTo(envelope), ciphertext, key);
    return schema.parse(JSON.parse(json));
  });
}
