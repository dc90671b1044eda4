import {
  LIMITS,
  THREAD_ACTIVE_MS,
  type Member,
  type Unread,
} from "@bandstand/protocol";
import {
  accessAllServers,
  viewableChannels,
  type ServerAccess,
} from "../access";
import { unique } from "../collections";
import type { Scope } from "../db/Tx";
import {
  countMessages,
  directConversationsOf,
  newestMentions,
  threadsActiveIn,
} from "./queries";

/** The `targetId`s that mean this member: themselves, their roles, and everyone in the server. */
export function targetsOf({ userId, roleIds, serverId }: Member): string[] {
  return [userId, serverId, ...roleIds];
}

/**
 * How many mention rows are sure to hold this many messages, one of which can
 * name a reader in several ways. `distinct` would read them all instead.
 */
export function rowsFor(
  messages: number,
  memberships: readonly Member[],
): number {
  return (
    messages *
    Math.max(1, ...memberships.map((member) => targetsOf(member).length))
  );
}

/** The conversations that can be unread in some channels: their own, and their active threads. */
export async function conversationsOf(
  scope: Scope,
  channelIds: readonly string[],
): Promise<string[]> {
  const since = scope.now - THREAD_ACTIVE_MS;
  const threads = await threadsActiveIn(scope, { ids: channelIds, since });
  return [...channelIds, ...threads.map(({ id }) => id)];
}

export function viewableIds(joined: readonly ServerAccess[]): string[] {
  return joined.flatMap(viewableChannels).map(({ id }) => id);
}

async function addMentionSeqs(
  scope: Scope,
  userId: string,
  memberships: readonly Member[],
  unreads: Unread[],
): Promise<void> {
  const rows = await newestMentions(scope, {
    userId,
    ids: unreads.map((unread) => unread.conversationId),
    most: rowsFor(LIMITS.unreadCount, memberships),
  });

  const found = new Map(
    rows.map(({ id, seqs }) => [id, seqs?.split(",").map(Number)]),
  );
  for (const unread of unreads) {
    unread.mentionSeqs = unique(found.get(unread.conversationId) ?? [])
      .sort((a, b) => a - b)
      .slice(-LIMITS.unreadCount);
  }
}

/** Counts conversations that the reader can view. `memberships` are theirs in the servers concerned. */
export async function countUnreads(
  scope: Scope,
  userId: string,
  memberships: readonly Member[],
  conversationIds: readonly string[],
): Promise<Unread[]> {
  const rows = await countMessages(scope, {
    userId,
    ids: unique(conversationIds),
  });
  const unreads = rows.map((row): Unread => ({
    conversationId: row.id,
    serverId: row.serverId ?? undefined,
    channelId: row.kind === "thread" ? (row.channelId ?? undefined) : undefined,
    readSeq: row.readSeq,
    count: row.count,
    mentionSeqs: [],
    rev: row.rev,
  }));
  const inServers = unreads.filter(({ count, serverId }) => count && serverId);
  if (inServers.length > 0)
    await addMentionSeqs(scope, userId, memberships, inServers);
  return unreads;
}

/** Every conversation in which someone has something to read. */
export async function countAllUnreads(
  scope: Scope,
  userId: string,
): Promise<Unread[]> {
  const joined = await accessAllServers(scope, userId);
  const direct = await directConversationsOf(scope, { userId });
  const ids = await conversationsOf(scope, viewableIds(joined));
  const unreads = await countUnreads(
    scope,
    userId,
    joined.map(({ member }) => member),
    ids.concat(direct.map((row) => row.conversationId)),
  );
  return unreads.filter(({ count }) => count > 0);
}
