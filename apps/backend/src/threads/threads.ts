import type { CheckedInput, Message, Thread } from "@bandstand/protocol";
import { v7 as newId } from "uuid";
import {
  accessMessage,
  demand,
  loadPlace,
  type ChannelAccess,
} from "../access";
import { unique } from "../collections";
import type { Tx } from "../db/Tx";
import { refuse } from "../failures";
import { changeMessage } from "../messages/change";
import { refuseBlockedWords } from "../messages/house-rules";
import { extraOf } from "../messages/parts";
import { loadThread } from "./queries";

/** Tells a thread's channel how it is now. */
export async function announceThread(
  tx: Tx,
  threadId: string,
): Promise<Thread> {
  const thread = await loadThread(tx, threadId);
  const { audience } = await loadPlace(tx, threadId);
  tx.announce(audience, { type: "thread.update", thread });
  return thread;
}

/** Makes an empty thread, by the member whose access this is. Without a parent it is a forum post. */
export async function createThread(
  tx: Tx,
  {
    server,
    channel,
    member,
  }: Pick<ChannelAccess, "server" | "channel" | "member">,
  details: Partial<Pick<Thread, "id" | "parentMessageId" | "title" | "tags">>,
): Promise<Thread> {
  const { id = newId(), parentMessageId, title = "", tags = [] } = details;
  refuseBlockedWords(server, title, "title");
  await tx.db
    .insertInto("conversations")
    .values({
      id,
      kind: "thread",
      serverId: server.id,
      channelId: channel.id,
      activeAt: tx.now,
    })
    .execute();
  await tx.db
    .insertInto("threads")
    .values({
      id,
      parentMessageId,
      authorId: member.userId,
      title,
      tags: JSON.stringify(tags),
      createdAt: tx.now,
    })
    .execute();
  return announceThread(tx, id);
}

export async function openThread(
  tx: Tx,
  userId: string,
  { messageId, title }: CheckedInput<"openThread">,
): Promise<Thread> {
  const access = await accessMessage(tx, userId, messageId);
  const { threadId } = extraOf(access.row);
  if (threadId) return loadThread(tx, threadId);

  if (!access.server || access.conversation.kind !== "channel")
    refuse("forbidden");
  demand(tx, access, "send");
  const thread = await createThread(tx, access, {
    parentMessageId: messageId,
    title,
  });
  await changeMessage(tx, messageId, {
    extra: { threadId: thread.id, threadSize: 0 },
  });
  return thread;
}

/** Brings the threads that gained or lost these messages, and their parents, up to date. */
export async function recountThreads(
  tx: Tx,
  messages: Message[],
): Promise<void> {
  const inThreads = messages.filter((message) => message.channelId);
  for (const threadId of unique(
    inThreads.map((message) => message.conversationId),
  )) {
    const { parentMessageId, messageCount } = await announceThread(
      tx,
      threadId,
    );
    if (parentMessageId)
      await changeMessage(tx, parentMessageId, {
        extra: { threadSize: messageCount },
      });
  }
}
