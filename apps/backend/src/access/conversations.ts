import {
  permissionBits,
  type Channel,
  type Member,
  type Permission,
} from "@bandstand/protocol";
import { byId, unique } from "../collections";
import type { Tables } from "../db/database";
import { prepared, type WithIds } from "../db/prepared";
import type { Scope } from "../db/Tx";
import { refuse } from "../failures";
import type { MessageRow } from "../messages/tables";
import { toUser, type Audience } from "../realtime/topics";
import { accessAt, demand, enterChannel, type ServerRevs } from "./servers";
import { loadStructure, type Structure } from "./structure";
import { toChannel } from "./topics";

const IN_DIRECT = permissionBits("view", "send", "pin", "speak", "stream");
const IN_CLOSED_DIRECT = permissionBits("view");

export interface Conversation {
  id: string;
  kind: Tables["conversations"]["kind"];
  serverId: string | null;
  channelId: string | null;
  rev: number;
}

/** A conversation, and everyone who can view it. */
export interface Place {
  conversation: Conversation;
  audience: Audience;
}

export type ConversationAccess = Place & {
  permissions: number;
  /** Messages up to this one are not the caller's to see. */
  sinceSeq: number;
} & (
    | { server: Structure; member: Member; channel: Channel }
    | { server?: undefined; member?: undefined; channel?: undefined }
  );

export type MessageAccess = ConversationAccess & { row: MessageRow };

const readConversations = prepared((db, { ids }: WithIds) =>
  db
    .selectFrom("conversations as c")
    .leftJoin("servers as s", "s.id", "c.serverId")
    .select([
      "c.id",
      "c.kind",
      "c.serverId",
      "c.channelId",
      "c.rev",
      "c.closed",
    ])
    .select(["s.rev as serverRev", "s.memberRev"])
    .where("c.id", "in", ids),
);

type Row = Awaited<ReturnType<typeof readConversations>>[number];

function isInServer(row: Row): row is Row & ServerRevs & { channelId: string } {
  return row.serverId !== null;
}

const directMembers = prepared((db, { id }: Pick<Conversation, "id">) =>
  db
    .selectFrom("conversationMembers")
    .select(["userId", "sinceSeq"])
    .where("conversationId", "=", id),
);

async function enter(
  scope: Scope,
  userId: string,
  conversation: Row,
): Promise<ConversationAccess | undefined> {
  if (isInServer(conversation)) {
    const inServer = await accessAt(scope, userId, conversation);
    const access = inServer && enterChannel(inServer, conversation.channelId);
    return access && Object.assign(access, { conversation, sinceSeq: 0 });
  }
  const people = await directMembers(scope, conversation);
  const own = people.find((person) => person.userId === userId);
  if (!own) return undefined;
  return {
    conversation,
    audience: people.map((person) => toUser(person.userId)),
    permissions: conversation.closed ? IN_CLOSED_DIRECT : IN_DIRECT,
    sinceSeq: own.sinceSeq,
  };
}

type EnterConversation = (
  userId: string,
  conversationId: string,
) => Promise<ConversationAccess | undefined> | undefined;

/** Reads many conversations at once, and gives a way to ask for anyone's access to each. */
export async function approachConversations(
  scope: Scope,
  ids: readonly string[],
): Promise<EnterConversation> {
  const rows = byId(await readConversations(scope, { ids: unique(ids) }));
  return (userId, conversationId) => {
    const row = rows.get(conversationId);
    return row && enter(scope, userId, row);
  };
}

export async function accessConversation(
  scope: Scope,
  userId: string,
  conversationId: string,
  needs?: Permission,
): Promise<ConversationAccess> {
  const [row] = await readConversations(scope, { ids: [conversationId] });
  return demand(scope, row && (await enter(scope, userId, row)), needs);
}

export function findMessageRow(
  { db }: Scope,
  messageId: string,
): Promise<MessageRow | undefined> {
  return db
    .selectFrom("messages")
    .selectAll()
    .where("id", "=", messageId)
    .executeTakeFirst();
}

export async function accessMessageOrTombstone(
  scope: Scope,
  userId: string,
  messageId: string,
): Promise<MessageAccess> {
  const row = (await findMessageRow(scope, messageId)) ?? refuse("not_found");
  const access = await accessConversation(scope, userId, row.conversationId);
  if (row.seq <= access.sinceSeq) refuse("not_found");
  return { ...access, row };
}

export async function accessMessage(
  scope: Scope,
  userId: string,
  messageId: string,
  needs?: Permission,
): Promise<MessageAccess> {
  const access = await accessMessageOrTombstone(scope, userId, messageId);
  if (access.row.deletedAt !== null) refuse("message_deleted");
  return demand(scope, access, needs);
}

/** Checks nobody's access: for work that no user asked for, or that is authorised already. */
export async function loadPlace(
  scope: Scope,
  conversationId: string,
): Promise<Place> {
  const [conversation = refuse("not_found")] = await readConversations(scope, {
    ids: [conversationId],
  });
  if (!isInServer(conversation)) {
    const people = await directMembers(scope, conversation);
    return {
      conversation,
      audience: people.map(({ userId }) => toUser(userId)),
    };
  }
  const server = await loadStructure(scope, conversation.serverId);
  const channel =
    server.channels.get(conversation.channelId) ?? refuse("not_found");
  return { conversation, audience: toChannel(server, channel) };
}
