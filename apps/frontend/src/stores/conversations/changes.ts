import type { EventOf, Message, Reaction } from "@bandstand/protocol";

export const CHANGE_TYPES = [
  "message.new",
  "message.update",
  "reaction.update",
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

  const { message, prevRev } = event;
  return {
    conversationId: message.conversationId,
    messageId: message.id,
    prevRev,
    rev: message.rev,
    apply: (before) => ({
      ...message,
      reactions: keepReader(message.reactions, readerId, (emoji) =>
        gave(before, emoji),
      ),
    }),
  };
}
