import type { Message } from "@bandstand/protocol";
import { findMessageRow, loadPlace } from "../access";
import { unique } from "../collections";
import type { Tx } from "../db/Tx";
import { describeMessage } from "./describe";
import { extraOf, partsOf, toJsonColumn } from "./parts";
import type { MessageRow } from "./tables";

interface MessageChanges extends Partial<
  Pick<MessageRow, "body" | "editedAt" | "pinnedAt">
> {
  /** Laid over the fields that it has. An undefined one is removed. */
  extra?: Partial<Message>;
  /** The name of a `MessagePart` that it carries from now on. */
  addPart?: string;
}

/** Changes a row and moves its `rev` by one. For a caller that announces an event of its own. */
export async function reviseMessage(
  { db }: Tx,
  row: MessageRow,
  { extra, addPart, ...columns }: MessageChanges = {},
): Promise<MessageRow> {
  const { rev } = await db
    .updateTable("conversations")
    .set((eb) => ({ rev: eb("rev", "+", 1) }))
    .where("id", "=", row.conversationId)
    .returning("rev")
    .executeTakeFirstOrThrow();
  return db
    .updateTable("messages")
    .set({
      ...columns,
      rev,
      extra: extra && toJsonColumn({ ...extraOf(row), ...extra }),
      parts: addPart && toJsonColumn(unique([...partsOf(row), addPart])),
    })
    .where("id", "=", row.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/**
 * Changes a message and announces `message.update`, with its parts as they are
 * now. It checks nobody's access, and leaves a deleted message alone.
 */
export async function changeMessage(
  tx: Tx,
  messageId: string,
  changes?: MessageChanges,
): Promise<Message | undefined> {
  const before = await findMessageRow(tx, messageId);
  if (before?.deletedAt !== null) return undefined;
  const { conversation, audience } = await loadPlace(tx, before.conversationId);
  const row = await reviseMessage(tx, before, changes);
  const message = await describeMessage(tx, row, conversation);
  tx.announce(audience, {
    type: "message.update",
    message,
    prevRev: row.rev - 1,
  });
  return message;
}
