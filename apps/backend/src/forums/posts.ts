import {
  OPENING_SEQ,
  type CheckedInput,
  type Thread,
} from "@bandstand/protocol";
import { v7 as newId } from "uuid";
import {
  accessMessageOrTombstone,
  findMessageRow,
  loadPlace,
  refuseIfTimedOut,
} from "../access";
import type { Tx } from "../db/Tx";
import { refuse } from "../failures";
import { deleteConversations } from "../messages/delete";
import { editMessage } from "../messages/edit";
import {
  isSlowed,
  refuseBlockedWords,
  takeSlowModeTurn,
} from "../messages/house-rules";
import { postMessage } from "../messages/send";
import { loadThread } from "../threads/queries";
import { announceThread, createThread } from "../threads/threads";
import { accessForum, accessPostToChange } from "./access";
import { loadOpenings } from "./queries";

async function openingIdOf(tx: Tx, threadId: string): Promise<string> {
  const [opening = refuse("not_found")] = await loadOpenings(tx, [threadId]);
  return opening.id;
}

export async function createPost(
  tx: Tx,
  userId: string,
  { channelId, id = newId(), title, body, tags }: CheckedInput<"createPost">,
): Promise<Thread> {
  const access = await accessForum(tx, userId, channelId, "send");

  const earlier = await findMessageRow(tx, id);
  if (earlier) {
    if (earlier.authorId !== userId || earlier.seq !== OPENING_SEQ)
      refuse("message_id_taken");
    const post = await loadThread(tx, earlier.conversationId);
    if (post.channelId !== channelId) refuse("message_id_taken");
    // The answer was lost, and the author may have typed more before trying again.
    return updatePost(tx, userId, { threadId: post.id, title, body, tags });
  }

  refuseBlockedWords(access.server, tags.join(), "tags");
  if (isSlowed(access)) await takeSlowModeTurn(tx, access, channelId);
  const post = await createThread(tx, access, { title, tags });
  await postMessage(tx, userId, { id, conversationId: post.id, body });
  return loadThread(tx, post.id);
}

export async function updatePost(
  tx: Tx,
  userId: string,
  { threadId, body, ...heading }: CheckedInput<"updatePost">,
): Promise<Thread> {
  const access = await accessPostToChange(tx, userId, threadId);
  const { title = access.post.title, tags = access.post.tags } = heading;
  refuseIfTimedOut(tx, access.member);
  refuseBlockedWords(access.server, title, "title");
  refuseBlockedWords(access.server, tags.join(), "tags");

  if (body !== undefined) {
    const id = await openingIdOf(tx, threadId);
    await editMessage(tx, userId, { type: "message.edit", id, body });
  }
  await tx.db
    .updateTable("threads")
    .set({ title, tags: JSON.stringify(tags) })
    .where("id", "=", threadId)
    .execute();
  return announceThread(tx, threadId);
}

export async function deletePost(
  tx: Tx,
  userId: string,
  threadId: string,
): Promise<void> {
  const { post, audience, member } = await accessPostToChange(
    tx,
    userId,
    threadId,
  );
  if (post.authorId !== userId) {
    refuseIfTimedOut(tx, member);
    const openingId = await openingIdOf(tx, threadId);
    const opening = await accessMessageOrTombstone(tx, userId, openingId);
    for (const hook of tx.hooks.get("messageModerated"))
      await hook(tx, opening);
  }
  const { rev } = (await loadPlace(tx, threadId)).conversation;
  await deleteConversations(tx, [threadId]);

  const { serverId, channelId } = post;
  // Nobody can open it any more, so its badges would never clear.
  const allRead = { readSeq: rev, rev, count: 0, mentionSeqs: [] };
  tx.announce(audience, {
    type: "read.update",
    unreads: [{ conversationId: threadId, serverId, channelId, ...allRead }],
  });
  tx.announce(audience, { type: "post.remove", serverId, channelId, threadId });
}
