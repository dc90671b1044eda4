import type { Message, MessageList } from "@bandstand/protocol";
import type { Conversation } from "../access";
import { byId, groupBy, unique } from "../collections";
import { prepared, type WithIds } from "../db/prepared";
import type { Scope } from "../db/Tx";
import { loadPeople } from "../members/people";
import { toInstant } from "../services/clock";
import { extraOf, partsOf } from "./parts";
import type { MessageRow } from "./tables";

type Whereabouts = Pick<Conversation, "id" | "kind" | "serverId" | "channelId">;

/** A row as the protocol gives it, less whatever its parts add. */
export function toMessage(
  row: MessageRow,
  where: Whereabouts | undefined,
): Message {
  const message: Message = {
    id: row.id,
    conversationId: row.conversationId,
    serverId: where?.serverId ?? undefined,
    authorId: row.authorId,
    seq: row.seq,
    rev: row.rev,
    body: row.body,
    pinned: row.pinnedAt !== null,
    mentions: [],
    attachments: [],
    reactions: [],
    createdAt: toInstant(row.createdAt),
  };
  if (where?.kind === "thread")
    message.channelId = where.channelId ?? undefined;
  if (row.replyToId !== null) message.replyToId = row.replyToId;
  if (row.editedAt !== null) message.editedAt = toInstant(row.editedAt);
  if (row.deletedAt !== null) message.deleted = true;
  return row.extra === null ? message : Object.assign(message, extraOf(row));
}

async function loadParts(
  scope: Scope,
  described: [MessageRow, Message][],
  readerId?: string,
): Promise<void> {
  for (const part of scope.hooks.get("messagePart")) {
    const carriers = described
      .filter(([row]) => partsOf(row).includes(part.name))
      .map(([, message]) => message);
    if (!part.load || carriers.length === 0) continue;
    const fields = await part.load(scope, carriers, readerId);
    for (const message of carriers)
      Object.assign(message, fields.get(message.id));
  }
}

export async function describeMessage(
  scope: Scope,
  row: MessageRow,
  where: Whereabouts,
  readerId?: string,
): Promise<Message> {
  const message = toMessage(row, where);
  await loadParts(scope, [[row, message]], readerId);
  return message;
}

/** The rows may be from any conversations. The caller has checked that the reader can view them. */
export async function describeMessages(
  scope: Scope,
  rows: readonly MessageRow[],
  readerId?: string,
): Promise<Message[]> {
  if (rows.length === 0) return [];
  const conversations = await scope.db
    .selectFrom("conversations")
    .select(["id", "kind", "serverId", "channelId"])
    .where("id", "in", unique(rows.map((row) => row.conversationId)))
    .execute();
  const places = byId(conversations);
  const described = rows.map((row): [MessageRow, Message] => [
    row,
    toMessage(row, places.get(row.conversationId)),
  ]);
  await loadParts(scope, described, readerId);
  return described.map(([, message]) => message);
}

const readMessages = prepared((db, { ids }: WithIds) =>
  db.selectFrom("messages").selectAll().where("id", "in", ids),
);

/** These messages' rows, in the order given, tombstones included. */
export async function loadMessageRows(
  scope: Scope,
  ids: readonly string[],
): Promise<MessageRow[]> {
  if (ids.length === 0) return [];
  const rows = byId(await readMessages(scope, { ids }));
  return rows.size === 0 ? [] : unique(ids).flatMap((id) => rows.get(id) ?? []);
}

/** Messages with what they reply to, and the people who wrote or are mentioned in them. */
export async function toMessageList(
  scope: Scope,
  rows: readonly MessageRow[],
  readerId: string,
): Promise<MessageList> {
  const quoted = await loadMessageRows(
    scope,
    rows.flatMap((row) => row.replyToId ?? []),
  );
  const all = await describeMessages(scope, [...rows, ...quoted], readerId);

  const list: MessageList = {
    messages: all.slice(0, rows.length),
    quoted: all.slice(rows.length),
    users: [],
    members: [],
  };
  for (const [serverId, messages] of groupBy(
    all,
    (message) => message.serverId,
  )) {
    const ids = messages.flatMap(({ authorId, mentions }) => [
      authorId,
      ...mentions,
    ]);
    const { users, members } = await loadPeople(scope, ids, serverId);
    list.users.push(...users);
    list.members.push(...members);
  }
  return { ...list, users: [...byId(list.users).values()] };
}
