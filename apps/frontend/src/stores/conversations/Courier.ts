import type { Unreadable } from "@bandstand/client/encryption";
import type { Command, FileCipher, Message } from "@bandstand/protocol";
import type { Unsent } from "../outbox/Unsent";

/** A message as the reader is shown it. */
export interface ShownMessage extends Message {
  /** Why a direct message did not open. It then has no content. */
  unreadable?: Unreadable;
}

/** How a conversation's content crosses the wire: as it is in channels, sealed in DMs. */
export interface Courier {
  /** Runs inside a computed, so it runs again when anything that it read changes. */
  open: (stored: Message) => ShownMessage;
  /** What encrypts the conversation's files. Absent where they go as they are. */
  loadFileCipher?: () => Promise<FileCipher>;
  send: (unsent: Unsent) => Promise<void>;
  edit: (stored: Message, body: string) => Promise<void>;
  react: (stored: Message, emoji: string, added: boolean) => Promise<void>;
  vote: (stored: Message, optionIds: string[]) => Promise<void>;
}

export function plainCourier(
  request: (command: Command) => Promise<void>,
): Courier {
  return {
    open: (stored) => stored,
    send: ({ id, conversationId, body, replyToId, attachments, poll }) =>
      request({
        type: "message.send",
        id,
        conversationId,
        body,
        replyToId,
        poll,
        attachmentIds: attachments.map((file) => file.id),
      }),
    edit: ({ id }, body) => request({ type: "message.edit", id, body }),
    vote: ({ id }, optionIds) =>
      request({ type: "poll.vote", messageId: id, optionIds }),
    react: ({ id }, emoji, added) =>
      request({
        type: added ? "reaction.add" : "reaction.remove",
        messageId: id,
        emoji,
      }),
  };
}
