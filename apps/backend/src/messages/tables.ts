import { sql, type Generated } from "kysely";
import type { Flag } from "../db/database";
import {
  belongsTo,
  mayBelongTo,
  primaryKey,
  required,
  startsAs,
  type Migration,
} from "../db/migrate";

/** To purge an author, give their messages to `deleteMessages`. A tombstone keeps only ids. */
export interface MessageRow {
  id: string;
  conversationId: string;
  authorId: string;
  seq: number;
  rev: number;
  body: string;
  replyToId: string | null;
  /** JSON: further fields of the protocol's Message, served as they are. */
  extra: string | null;
  /** JSON: the names of the `MessagePart`s that it carries. */
  parts: string | null;
  pinnedAt: number | null;
  createdAt: number;
  editedAt: number | null;
  deletedAt: number | null;
}

declare module "../db/database" {
  interface Tables {
    conversations: {
      id: string;
      /** A deleted one has no channel and no members, and is being erased. */
      kind: "channel" | "thread" | "direct" | "deleted";
      /** Both are null when it is direct. A channel's `channelId` is its own id. */
      serverId: string | null;
      channelId: string | null;
      rev: Generated<number>;
      messageCount: Generated<number>;
      /** A closed direct conversation can only be read. */
      closed: Generated<Flag>;
      /** When it last had a message, or else when it was made. */
      activeAt: number;
    };
    /** Who is in a direct conversation. Each sees only the messages after their `sinceSeq`. */
    conversationMembers: {
      conversationId: string;
      userId: string;
      sinceSeq: Generated<number>;
    };
    messages: MessageRow;
    mentions: {
      messageId: string;
      /** A user, a role, or the server when everyone is meant. */
      targetId: string;
      conversationId: string;
      seq: number;
      authorId: string;
      createdAt: number;
    };
    /** When someone last sent under slow mode, which deleting the message does not undo. */
    slowModeTurns: { conversationId: string; userId: string; sentAt: number };
  }
}

export const createMessageTables: Migration = async ({ schema }) => {
  await schema
    .createTable("conversations")
    .addColumn("id", "text", primaryKey)
    .addColumn("kind", "text", required)
    .addColumn("serverId", "text")
    .addColumn("channelId", "text", mayBelongTo("channels"))
    .addColumn("rev", "bigint", startsAs(0))
    .addColumn("messageCount", "bigint", startsAs(0))
    .addColumn("closed", "integer", startsAs(0))
    .addColumn("activeAt", "bigint", required)
    .execute();
  await schema
    .createIndex("conversationsByChannel")
    .on("conversations")
    .column("channelId")
    .execute();
  await schema
    .createIndex("threadsByActivity")
    .on("conversations")
    .columns(["channelId", "activeAt"])
    .where(sql.ref("kind"), "=", "thread")
    .execute();

  await schema
    .createTable("conversationMembers")
    .addColumn("conversationId", "text", belongsTo("conversations"))
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("sinceSeq", "bigint", startsAs(0))
    .addPrimaryKeyConstraint("conversationMembersKey", [
      "conversationId",
      "userId",
    ])
    .execute();
  await schema
    .createIndex("conversationMembersByUser")
    .on("conversationMembers")
    .column("userId")
    .execute();

  await schema
    .createTable("messages")
    .addColumn("id", "text", primaryKey)
    .addColumn("conversationId", "text", belongsTo("conversations"))
    .addColumn("authorId", "text", required)
    .addColumn("seq", "bigint", required)
    .addColumn("rev", "bigint", required)
    .addColumn("replyToId", "text")
    .addColumn("pinnedAt", "bigint")
    .addColumn("createdAt", "bigint", required)
    .addColumn("editedAt", "bigint")
    .addColumn("deletedAt", "bigint")
    .addColumn("parts", "text")
    .addColumn("body", "text", required)
    .addColumn("extra", "text")
    .execute();
  // The last two columns let unreads be counted without visiting the rows.
  await schema
    .createIndex("messagesInOrder")
    .on("messages")
    .columns(["conversationId", "seq", "deletedAt", "authorId"])
    .execute();
  // A new message is in neither of these, so they cost sending nothing.
  await schema
    .createIndex("messagesChanged")
    .on("messages")
    .columns(["conversationId", "rev"])
    .where("rev", ">", sql.ref("seq"))
    .execute();
  await schema
    .createIndex("messagesPinned")
    .on("messages")
    .columns(["conversationId", "pinnedAt"])
    .where("pinnedAt", "is not", null)
    .execute();

  await schema
    .createTable("mentions")
    .addColumn("messageId", "text", belongsTo("messages"))
    .addColumn("targetId", "text", required)
    .addColumn("conversationId", "text", required)
    .addColumn("seq", "bigint", required)
    .addColumn("authorId", "text", required)
    .addColumn("createdAt", "bigint", required)
    .addPrimaryKeyConstraint("mentionsKey", ["messageId", "targetId"])
    .execute();
  await schema
    .createIndex("mentionsByTarget")
    .on("mentions")
    .columns(["targetId", "createdAt", "messageId"])
    .execute();
  await schema
    .createIndex("mentionsByConversation")
    .on("mentions")
    .columns(["conversationId", "targetId", "seq", "authorId"])
    .execute();

  await schema
    .createTable("slowModeTurns")
    .addColumn("conversationId", "text", belongsTo("conversations"))
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("sentAt", "bigint", required)
    .addPrimaryKeyConstraint("slowModeTurnsKey", ["conversationId", "userId"])
    .execute();
};
