import {
  LIMITS,
  type CheckedInput,
  type MessageList,
} from "@bandstand/protocol";
import { accessConversation, accessMessage } from "../access";
import type { Scope, Tx } from "../db/Tx";
import { refuse } from "../failures";
import { changeMessage } from "./change";
import { toMessageList } from "./describe";

function pinsIn({ db }: Scope, conversationId: string) {
  return db
    .selectFrom("messages")
    .where("conversationId", "=", conversationId)
    .where("pinnedAt", "is not", null);
}

export async function setPinned(
  tx: Tx,
  userId: string,
  { messageId, pinned }: CheckedInput<"setPinned">,
): Promise<void> {
  const { row } = await accessMessage(tx, userId, messageId, "pin");
  if (pinned === (row.pinnedAt !== null)) return;
  // Counted afterwards, when the change holds the conversation's lock.
  await changeMessage(tx, messageId, { pinnedAt: pinned ? tx.now : null });
  const pins = await pinsIn(tx, row.conversationId)
    .select("pinnedAt")
    .execute();
  if (pins.length > LIMITS.pinsPerChannel) refuse("pin_limit");
}

export async function listPins(
  scope: Scope,
  userId: string,
  conversationId: string,
): Promise<MessageList> {
  const { sinceSeq } = await accessConversation(scope, userId, conversationId);
  const pins = await pinsIn(scope, conversationId).selectAll().execute();
  const rows = pins
    .filter(({ seq }) => seq > sinceSeq)
    .sort((a, b) => b.seq - a.seq);
  return toMessageList(scope, rows, userId);
}
