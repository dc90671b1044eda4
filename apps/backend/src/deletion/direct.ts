import type { EncryptedEnvelope, RosterChange } from "@bandstand/protocol";
import type { App } from "../app";
import type { Scope, Tx } from "../db/Tx";
import { getDm, loadRoster, memberIdsOf } from "../dms/queries";
import { dismiss } from "../dms/rosters";
import { changeMessage } from "../messages/change";
import { deleteConversations } from "../messages/delete";
import { loadMessageRows } from "../messages/describe";
import { extraOf } from "../messages/parts";
import { toUser } from "../realtime/topics";

/** The direct conversations that someone is in, or once was. */
function everIn({ db }: Scope, userId: string) {
  return db
    .selectFrom("dms")
    .select(["conversationId", "roster"])
    .where("roster", "like", `%${userId}%`)
    .execute();
}

/** Whether some group's members can only be verified with this person's public keys. */
export async function signedARoster(
  scope: Scope,
  userId: string,
): Promise<boolean> {
  return (await everIn(scope, userId))
    .flatMap(({ roster }) => JSON.parse(roster) as RosterChange[])
    .some(({ authorId }) => authorId === userId);
}

async function withdrawResponses(
  tx: Tx,
  messageId: string,
  userId: string,
): Promise<void> {
  const [row] = await loadMessageRows(tx, [messageId]);
  const sealed = row && extraOf(row).sealed;
  if (!sealed) return;
  const responses = sealed.responses.filter(
    (response) => response?.senderId !== userId,
  );
  await changeMessage(tx, messageId, {
    extra: { sealed: { ...sealed, responses } },
  });
}

/** A group goes on without them. A conversation of two, whose every envelope is addressed to them, ends. */
async function leave(
  tx: Tx,
  conversationId: string,
  userId: string,
): Promise<void> {
  const { db } = tx;
  const memberIds = await memberIdsOf(tx, conversationId);
  const [otherId] = memberIds.filter((id) => id !== userId);
  const dm = await db
    .selectFrom("dms")
    .innerJoin("conversations", "id", "conversationId")
    .select(["rev", "name"])
    .where("id", "=", conversationId)
    .executeTakeFirst();
  // Another purge may have ended it meanwhile.
  if (!dm) return;
  const { rev, name } = dm;
  const roster = { ...(await loadRoster(tx, conversationId)), afterSeq: rev };
  if (!otherId || !roster.isGroup) {
    for (const id of memberIds) await dismiss(tx, roster, id);
    await db
      .deleteFrom("dms")
      .where("conversationId", "=", conversationId)
      .execute();
    return deleteConversations(tx, [conversationId]);
  }

  await dismiss(tx, roster, userId);
  if (name && (JSON.parse(name) as EncryptedEnvelope).senderId === userId) {
    await db
      .updateTable("dms")
      .set({ name: null })
      .where("conversationId", "=", conversationId)
      .execute();
  }
  const answer = await getDm(tx, otherId, conversationId);
  tx.announce(answer.dm.memberIds.map(toUser), {
    type: "dm.update",
    ...answer,
  });
}

export async function leaveDirectConversations(
  app: App,
  userId: string,
): Promise<void> {
  for (const { conversationId } of await everIn(app, userId)) {
    const answered = await app.db
      .selectFrom("messages")
      .select("id")
      .where("conversationId", "=", conversationId)
      .whereRef("rev", ">", "seq")
      .where("extra", "like", `%"senderId":"${userId}"%`)
      .execute();
    for (const { id } of answered)
      await app.write((tx) => withdrawResponses(tx, id, userId));
    await app.write((tx) => leave(tx, conversationId, userId));
  }
}
