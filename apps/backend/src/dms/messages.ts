import type { Roster } from "@bandstand/client/encryption";
import type { CheckedCommand, EncryptedEnvelope } from "@bandstand/protocol";
import { accessConversation, accessMessage } from "../access";
import type { Tx } from "../db/Tx";
import { refuse } from "../failures";
import { requireUnblocked } from "../friends/queries";
import { appendMessages, confirmRepeat } from "../messages/append";
import { changeMessage } from "../messages/change";
import { extraOf, type SendCommand } from "../messages/parts";
import type { Peer } from "../realtime/Peer";
import { requireFresh } from "./envelopes";
import { loadRoster } from "./queries";

/** A member's roster, unless a block has closed the conversation. */
async function rosterToWriteIn(
  tx: Tx,
  userId: string,
  conversationId: string,
): Promise<Roster> {
  const roster = await loadRoster(tx, conversationId);
  const otherId = roster.memberIds.find((id) => id !== userId);
  if (otherId && !roster.isGroup) await requireUnblocked(tx, userId, otherId);
  return roster;
}

function requireNextEdit(
  envelope: EncryptedEnvelope,
  before: EncryptedEnvelope | null | undefined,
): void {
  if (envelope.edit !== (before ? before.edit + 1 : 0)) refuse("keys_stale");
}

export async function sendSealed(
  tx: Tx,
  peer: Peer,
  { id, envelope, attachmentIds }: CheckedCommand<"dm.send">,
): Promise<void> {
  const { userId } = peer;
  const { conversationId } = envelope;
  const access = await accessConversation(tx, userId, conversationId);
  if (await confirmRepeat(tx, peer, access, id)) return;
  const roster = await rosterToWriteIn(tx, userId, conversationId);
  await requireFresh(tx, roster, envelope, {
    senderId: userId,
    messageId: id,
    kinds: ["message"],
  });
  requireNextEdit(envelope, undefined);

  const plain: SendCommand = {
    type: "message.send",
    id,
    conversationId,
    body: "",
    attachmentIds,
  };
  const parts = tx.hooks
    .get("messagePart")
    .filter((part) => part.carriedBy?.(plain));
  await appendMessages(tx, [
    {
      id,
      place: access,
      authorId: userId,
      body: "",
      extra: { sealed: { envelope, responses: [] } },
      parts: parts.map(({ name }) => name),
      attach: async () => {
        for (const part of parts)
          await part.attach?.(tx, plain, access, userId);
      },
    },
  ]);
}

export async function editSealed(
  tx: Tx,
  userId: string,
  { id, envelope }: CheckedCommand<"dm.edit">,
): Promise<void> {
  const { row } = await accessMessage(tx, userId, id);
  const { sealed } = extraOf(row);
  if (!sealed || row.authorId !== userId) refuse("forbidden");
  const roster = await rosterToWriteIn(tx, userId, row.conversationId);
  await requireFresh(tx, roster, envelope, {
    senderId: userId,
    messageId: id,
    kinds: ["message"],
  });
  requireNextEdit(envelope, sealed.envelope);
  await changeMessage(tx, id, {
    editedAt: tx.now,
    extra: { sealed: { ...sealed, envelope } },
  });
}

export async function respondSealed(
  tx: Tx,
  userId: string,
  { messageId, envelope }: CheckedCommand<"dm.respond">,
): Promise<void> {
  const { row } = await accessMessage(tx, userId, messageId);
  const sealed = extraOf(row).sealed ?? refuse("forbidden");
  const roster = await rosterToWriteIn(tx, userId, row.conversationId);
  await requireFresh(tx, roster, envelope, {
    senderId: userId,
    messageId,
    kinds: ["reaction", "vote"],
  });

  const before = sealed.responses.find(
    (other) => other?.senderId === userId && other.kind === envelope.kind,
  );
  requireNextEdit(envelope, before);
  const responses = before
    ? sealed.responses.map((other) => (other === before ? envelope : other))
    : [...sealed.responses, envelope];
  await changeMessage(tx, messageId, {
    extra: { sealed: { ...sealed, responses } },
  });
}
