import {
  mayChangePost,
  type Permission,
  type Thread,
} from "@bandstand/protocol";
import { accessChannel, type ChannelAccess } from "../access";
import type { Scope } from "../db/Tx";
import { refuse } from "../failures";
import { loadThread } from "../threads/queries";

export async function accessForum(
  scope: Scope,
  userId: string,
  channelId: string,
  needs?: Permission,
): Promise<ChannelAccess> {
  const access = await accessChannel(scope, userId, channelId, needs);
  return access.channel.type === "forum" ? access : refuse("not_found");
}

/** A post that the caller wrote or moderates. */
export async function accessPostToChange(
  scope: Scope,
  userId: string,
  threadId: string,
): Promise<ChannelAccess & { post: Thread }> {
  const post = await loadThread(scope, threadId);
  const access = await accessForum(scope, userId, post.channelId);
  if (!mayChangePost(post, userId, access.permissions)) refuse("forbidden");
  return { ...access, post };
}
