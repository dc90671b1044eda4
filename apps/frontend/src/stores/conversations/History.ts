import type { Message } from "@bandstand/protocol";
import { makeObservable, observable, observableRef } from "mobx";
import type { HeldMessage } from "./HeldMessage";

interface Stretch {
  messages: Message[];
  quoted: Message[];
}

/**
 * The part of a conversation that is in memory: one unbroken run of messages,
 * plus those that they quote. Its owner changes it inside actions.
 */
export class History {
  /** Oldest first, with no deleted ones. */
  messages: HeldMessage[] = [];
  hasOlder = false;
  hasNewer = false;
  private readonly byId = observable.map<string, HeldMessage>([], {
    deep: false,
  });

  constructor(private readonly hold: (message: Message) => HeldMessage) {
    makeObservable(this, {
      messages: observableRef,
      hasOlder: observable,
      hasNewer: observable,
    });
  }

  get(messageId: string): HeldMessage | undefined {
    return this.byId.get(messageId);
  }

  /** Keeps a message outside the run, or brings one that is held up to date. */
  keep(message: Message): HeldMessage {
    const held = this.byId.get(message.id) ?? this.hold(message);
    this.byId.set(held.id, held);
    if (message.rev > held.stored.rev) {
      held.stored = message;
      if (message.deleted) {
        this.messages = this.messages.filter((other) => other !== held);
      }
    }
    return held;
  }

  /** Adds messages that adjoin or overlap the run. */
  extend({ messages, quoted }: Stretch): void {
    for (const message of quoted) this.keep(message);
    const added = messages
      .map((message) => this.keep(message))
      .filter((held) => !held.stored.deleted);
    if (added.length === 0) return;
    this.messages = [...new Set([...this.messages, ...added])].sort(
      (a, b) => a.seq - b.seq,
    );
  }

  /** Starts again from one page. Rows that stay keep their identity. */
  replace(page: Stretch & { hasOlder: boolean; hasNewer: boolean }): void {
    const kept = [...page.messages, ...page.quoted].map((message) => {
      const held = this.keep(message);
      held.stored = message;
      return [held.id, held] as const;
    });
    this.byId.replace(new Map(kept));
    this.messages = [];
    this.hasOlder = page.hasOlder;
    this.hasNewer = page.hasNewer;
    this.extend(page);
  }

  /** The newest `count` of the run, with what they quote. */
  tail(count: number): Stretch & { hasOlder: boolean } {
    const held = this.messages.slice(-count);
    const quoted = held.flatMap(
      ({ shown }) => this.get(shown.replyToId ?? "") ?? [],
    );
    return {
      messages: held.map(({ stored }) => stored),
      quoted: [...new Set(quoted)]
        .filter((parent) => !held.includes(parent))
        .map(({ stored }) => stored),
      hasOlder: this.hasOlder || held.length < this.messages.length,
    };
  }

  /** Lets go of all but `count` messages at one end of the run. */
  trimTo(end: "oldest" | "newest", count: number): void {
    if (this.messages.length <= count) return;
    if (end === "newest") this.hasOlder = true;
    else this.hasNewer = true;
    this.messages =
      end === "newest"
        ? this.messages.slice(-count)
        : this.messages.slice(0, count);

    const needed = new Set(
      this.messages.flatMap(({ id, shown }) => [id, shown.replyToId]),
    );
    for (const id of [...this.byId.keys()]) {
      if (!needed.has(id)) this.byId.delete(id);
    }
  }
}
