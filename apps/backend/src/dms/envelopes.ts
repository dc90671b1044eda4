import {
  isSignedEnvelope,
  keysVersionOf,
  type Roster,
} from "@bandstand/client/encryption";
import type { EncryptedEnvelope } from "@bandstand/protocol";
import type { Scope } from "../db/Tx";
import { refuse } from "../failures";
import { crypto } from "../keys/crypto";
import { keyVersionsOf, loadKeyList } from "../keys/lists";
import { memberIdsOf } from "./queries";

interface Expected {
  senderId: string;
  messageId: string;
  kinds: EncryptedEnvelope["kind"][];
}

/**
 * Refuses an envelope that today's members and devices could not all open, or
 * that a removed one could. Readers do not rely on this, and check it again.
 */
export async function requireFresh(
  scope: Scope,
  { conversationId, head }: Roster,
  envelope: EncryptedEnvelope,
  { senderId, messageId, kinds }: Expected,
): Promise<void> {
  if (
    envelope.conversationId !== conversationId ||
    envelope.senderId !== senderId ||
    envelope.messageId !== messageId ||
    !kinds.includes(envelope.kind)
  ) {
    refuse("invalid_request", "envelope");
  }

  const memberIds = await memberIdsOf(scope, conversationId);
  const versions = await keyVersionsOf(scope, memberIds);
  const isFresh =
    envelope.rosterHead === head &&
    envelope.readers.length === memberIds.length &&
    memberIds.every((id) => keysVersionOf(envelope, id) === versions.get(id));
  if (!isFresh) refuse("keys_stale");

  const senderKeys = await loadKeyList(scope, senderId);
  if (!isSignedEnvelope(crypto, envelope, senderKeys)) refuse("keys_invalid");
}
