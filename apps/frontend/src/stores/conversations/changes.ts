import type { EventOf, Message, Poll, Reaction } from "@bandstand/protocol";

export const CHANGE_TYPES = [
  "message.new",
  "message.update",
  "reaction.update",
  "poll.update",
] as const;

type ChangeEvent = EventOf<(typeof CHANGE_TYPES)[number]>;

/** An event that moves a conversation from one rev to the next. */
export interface Change {
  conversationId: string;
  messageId: string;
  prevRev: number;
  rev: number;
  /** The message afterwards, where that can be known. */
  apply: (before: Message | undefined) => Message | undefined;
}

/**
 * An event is the same for everyone and names only the first few who reacted,
 * so whether the reader is among the rest has to be remembered.
 */
function keepReader(
  reactions: Reaction[],
  readerId: string,
  readerGave: (emoji: string) => boolean,
): Reaction[] {
  return reactions.map((reaction) => {
    const { emoji, count, userIds } = reaction;
    const isUnnamed = count > userIds.length && !userIds.includes(readerId);
    return isUnnamed && readerGave(emoji)
      ? { ...reaction, userIds: [...userIds, readerId] }
      : reaction;
  });
}

/** Only a voter's own copy of an event says how they voted. */
function keepVote(poll: Poll, before: Message | undefined): Poll {
  return { ...poll, mine: poll.mine ?? before?.poll?.mine ?? [] };
}

export function describeChange(event: ChangeEvent, readerId: string): Change {
  const gave = (before: Message | undefined, emoji: string) =>
    before?.reactions.some(
      (old) => old.emoji === emoji && old.userIds.includes(readerId),
    ) ?? false;

  if (event.type === "reaction.update") {
    const { rev, userId, added } = event;
    return {
      ...event,
      apply: (before) =>
        before && {
          ...before,
          rev,
          reactions: keepReader(event.reactions, readerId, (emoji) =>
            userId === readerId && emoji === event.emoji
              ? added
              : gave(before, emoji),
          ),
        },
    };
  }

  if (event.type === "poll.update") {
    const { rev, poll } = event;
    return {
      ...event,
      apply: (before) =>
        before && { ...before, rev, poll: keepVote(poll, before) },
    };
  }

  const { message, prevRev } = event;
  return {
    conversationId: message.conversationId,
    messageId: message.id,
    prevRev,
    rev: message.rev,
    apply: (before) => ({
      ...message,
      ...(message.poll && { poll: keepVote(message.poll, before) }),
      reactions: keepReader(message.reactions, readerId, (emoji) =>
        gave(before, emoji),
      ),
    }),
  };
}
