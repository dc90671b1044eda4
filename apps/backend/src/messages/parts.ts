import type { CheckedCommand, Message } from "@bandstand/protocol";
import type { ConversationAccess } from "../access";
import type { Scope, Tx } from "../db/Tx";
import type { MessageRow } from "./tables";

export type SendCommand = CheckedCommand<"message.send">;

/**
 * Something that a feature keeps about a message in its own tables. A message
 * names the parts that it carries, so one without any costs no query.
 */
export interface MessagePart {
  name: string;
  /** Whether a message being sent has this part. One that has needs no text. */
  carriedBy?: (command: SendCommand) => boolean;
  /** Checks and stores it, once the message's row exists. A refusal undoes the message. */
  attach?: (
    tx: Tx,
    command: SendCommand,
    access: ConversationAccess,
    authorId: string,
  ) => Promise<void>;
  /** Its fields, by message id. There is no reader when they are for everyone, in an event. */
  load?: (
    scope: Scope,
    messages: Message[],
    readerId?: string,
  ) => Promise<Map<string, Partial<Message>>>;
  /** The messages are being deleted, by themselves or with their conversation. */
  remove?: (tx: Tx, messageIds: string[]) => Promise<unknown>;
}

declare module "../hooks" {
  interface HookTypes {
    messagePart: MessagePart;
  }
}

export function partsOf({ parts }: Pick<MessageRow, "parts">): string[] {
  return parts === null ? [] : (JSON.parse(parts) as string[]);
}

export function extraOf({
  extra,
}: Pick<MessageRow, "extra">): Partial<Message> {
  return extra === null ? {} : (JSON.parse(extra) as Partial<Message>);
}

/** An empty list or object is stored as null, which is smaller and needs no parsing. */
export function toJsonColumn(value: object | undefined): string | null {
  if (value === undefined) return null;
  const json = JSON.stringify(value);
  return json === "{}" || json === "[]" ? null : json;
}
