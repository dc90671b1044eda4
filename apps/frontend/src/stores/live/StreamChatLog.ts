import {
  mergeChat,
  type Message,
  type StreamChatLine,
} from "@bandstand/protocol";
import { makeObservable, observableRef } from "mobx";
import type { Profile } from "../Profile";

const KEEP_LINES = 100;

export type ChatEntry = StreamChatLine | Message;

/** The platforms' chat and the stream's thread, in the order that they arrived. */
export class StreamChatLog {
  entries: ChatEntry[] = [];

  constructor({ events }: Profile, threadId: () => string | null | undefined) {
    makeObservable(this, { entries: observableRef });
    const merge = (lines: ChatEntry[], removed: string[] = []): void => {
      this.entries = mergeChat(this.entries, { lines, removed }, KEEP_LINES);
    };
    const hear = ({ message }: { message: Message }): void => {
      if (message.conversationId === threadId())
        merge([message], message.deleted ? [message.id] : []);
    };
    events.on("stream.chat", ({ lines, removed }) => merge(lines, removed));
    events.on("message.new", hear);
    events.on("message.update", hear);
  }
}
