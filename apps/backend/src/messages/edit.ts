import type { CheckedCommand } from "@bandstand/protocol";
import { accessMessage, refuseIfTimedOut } from "../access";
import type { Tx } from "../db/Tx";
import { refuse } from "../failures";
import { changeMessage } from "./change";
import { refuseBlockedWords } from "./house-rules";
import { findMentions, removeMentions, storeMentions } from "./mentions";
import { partsOf } from "./parts";

export async function editMessage(
  tx: Tx,
  userId: string,
  { id, body }: CheckedCommand<"message.edit">,
): Promise<void> {
  const access = await accessMessage(tx, userId, id);
  const { row } = access;
  if (!access.server || row.authorId !== userId) refuse("forbidden");
  refuseIfTimedOut(tx, access.member);
  if (body === row.body) return;

  const hasMoreThanText = tx.hooks
    .get("messagePart")
    .some(
      (part) =>
        part.carriedBy !== undefined && partsOf(row).includes(part.name),
    );
  if (!body && !hasMoreThanText) refuse("message_empty", "body");
  refuseBlockedWords(access.server, body);

  const mentions = await findMentions(tx, access, body);
  const message = await changeMessage(tx, id, {
    body,
    editedAt: tx.now,
    extra: { mentions },
  });
  await removeMentions(tx, [id]);
  if (message) await storeMentions(tx, message);
}
