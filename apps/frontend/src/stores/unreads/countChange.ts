import {
  LIMITS,
  mentionsReader,
  type Message,
  type RoleHolder,
  type Unread,
} from "@bandstand/protocol";

/** Brings a conversation's badge up to date with one new, edited or deleted message. */
export function countChange(
  known: Unread | undefined,
  message: Message,
  reader: RoleHolder,
): Unread | undefined {
  const { conversationId, serverId, channelId, seq, rev } = message;
  const isNew = seq === rev;
  if (message.authorId === reader.userId) return known;
  if (!known && !isNew) return known;

  // Having no badge means that everything before this message was read.
  const unread = known ?? {
    conversationId,
    serverId,
    channelId,
    readSeq: seq - 1,
    count: 0,
    mentionSeqs: [],
    rev: seq - 1,
  };
  if (rev <= unread.rev || seq <= unread.readSeq) return known;

  const others = unread.mentionSeqs.filter((other) => other !== seq);
  const mentionSeqs = mentionsReader(message, reader)
    ? [...others, seq].sort((a, b) => a - b).slice(-LIMITS.unreadCount)
    : others;
  const count = unread.count + Number(isNew) - Number(Boolean(message.deleted));
  return {
    ...unread,
    count: Math.max(0, Math.min(count, LIMITS.unreadCount)),
    mentionSeqs,
    rev,
  };
}
