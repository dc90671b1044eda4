import { allows, EVERYONE, type Message } from "@bandstand/protocol";
import { findHandles, roleHandle } from "@bandstand/protocol/markdown";
import type { ServerAccess } from "../access";
import type { Scope, Tx } from "../db/Tx";

/** Whom a body mentions: members, roles, and everyone if its author may. */
export async function findMentions(
  { db }: Scope,
  { server, permissions }: Pick<ServerAccess, "server" | "permissions">,
  body: string,
): Promise<string[]> {
  const handles = findHandles(body);
  if (handles.length === 0) return [];

  const users = await db
    .selectFrom("members")
    .select("userId as id")
    .where("serverId", "=", server.id)
    .where(
      "userId",
      "in",
      db.selectFrom("users").select("id").where("username", "in", handles),
    )
    .execute();
  const roles = server.roles.filter(({ kind, name }) => {
    const handle = roleHandle(name);
    return (
      kind !== "everyone" && handle !== EVERYONE && handles.includes(handle)
    );
  });
  const mentions = [...users, ...roles].map(({ id }) => id);
  if (handles.includes(EVERYONE) && allows(permissions, "manageChannels"))
    mentions.push(EVERYONE);
  return mentions;
}

/** One row for each target, however many people that is. */
export async function storeMentions(
  { db }: Tx,
  message: Message,
): Promise<void> {
  const { id, conversationId, serverId, seq, authorId, mentions } = message;
  if (!serverId || mentions.length === 0) return;
  const createdAt = Date.parse(message.createdAt);
  const rows = mentions.map((target) => ({
    messageId: id,
    targetId: target === EVERYONE ? serverId : target,
    conversationId,
    seq,
    authorId,
    createdAt,
  }));
  await db.insertInto("mentions").values(rows).execute();
}

export async function removeMentions(
  { db }: Tx,
  messageIds: readonly string[],
): Promise<void> {
  await db
    .deleteFrom("mentions")
    .where("messageId", "in", messageIds)
    .execute();
}
