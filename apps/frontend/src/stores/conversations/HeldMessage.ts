import {
  messageBody,
  parseOrRefuse,
  qualifyEmoji,
  type Message,
} from "@bandstand/protocol";
import { computed, makeObservable, observableRef } from "mobx";
import type { Courier, ShownMessage } from "./Courier";

/** One message, updated in place, so that a change redraws only its own row. */
export class HeldMessage {
  // What never changes is plain, so that laying out the list observes no message.
  readonly id: string;
  readonly seq: number;
  readonly authorId: string;
  readonly createdAt: string;

  constructor(
    /** As the host has it. */
    public stored: Message,
    private readonly courier: Courier,
    private readonly readerId: string,
  ) {
    this.id = stored.id;
    this.seq = stored.seq;
    this.authorId = stored.authorId;
    this.createdAt = stored.createdAt;
    makeObservable(this, { stored: observableRef, shown: computed });
  }

  get shown(): ShownMessage {
    return this.courier.open(this.stored);
  }

  get isMine(): boolean {
    return this.authorId === this.readerId;
  }

  hasMyReaction(emoji: string): boolean {
    const wanted = qualifyEmoji(emoji);
    return this.shown.reactions.some(
      (reaction) =>
        reaction.emoji === wanted && reaction.userIds.includes(this.readerId),
    );
  }

  toggleReaction(emoji: string): Promise<void> {
    const added = !this.hasMyReaction(emoji);
    return this.courier.react(this.stored, qualifyEmoji(emoji), added);
  }

  async edit(body: string): Promise<void> {
    await this.courier.edit(this.stored, parseOrRefuse(messageBody, body));
  }
}
