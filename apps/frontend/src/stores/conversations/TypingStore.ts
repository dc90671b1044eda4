import type { Cancel } from "@bandstand/client";
import { TYPING_REPEAT_MS, TYPING_SHOWN_MS } from "@bandstand/protocol";
import { action, observable } from "mobx";
import type { Profile } from "../Profile";

interface Typist {
  userId: string;
  cancelExpiry: Cancel;
}

/** Who is typing, by conversation. */
export class TypingStore {
  private readonly typists = observable.map<string, Typist[]>([], {
    deep: false,
  });
  private lastAnnounced: { conversationId: string; at: number } | undefined;

  constructor(private readonly profile: Profile) {
    profile.events.on("typing", ({ conversationId, userId }) => {
      if (userId !== profile.userId) this.add(conversationId, userId);
    });
    profile.events.on("message.new", ({ message }) => {
      if (message.authorId === profile.userId) this.lastAnnounced = undefined;
      this.remove(message.conversationId, message.authorId);
    });
  }

  /** User ids, in the order that they started. */
  in(conversationId: string): string[] {
    return this.typists.get(conversationId)?.map(({ userId }) => userId) ?? [];
  }

  /** Call on every key press; the host hears only as often as it needs to. */
  announce(conversationId: string): void {
    const at = this.profile.services.clock.now();
    const last = this.lastAnnounced;
    if (
      last?.conversationId === conversationId &&
      at - last.at < TYPING_REPEAT_MS
    ) {
      return;
    }
    this.lastAnnounced = { conversationId, at };
    this.profile.link.send({ type: "typing", conversationId });
  }

  private add(conversationId: string, userId: string): void {
    const cancelExpiry = this.profile.services.clock.after(
      TYPING_SHOWN_MS,
      () => this.remove(conversationId, userId),
    );
    const typists = this.typists.get(conversationId) ?? [];
    const known = typists.find((typist) => typist.userId === userId);
    if (known) {
      known.cancelExpiry();
      known.cancelExpiry = cancelExpiry;
    } else {
      this.typists.set(conversationId, [...typists, { userId, cancelExpiry }]);
    }
  }

  private readonly remove = action((conversationId: string, userId: string) => {
    const typists = this.typists.get(conversationId) ?? [];
    const leaving = typists.find((typist) => typist.userId === userId);
    if (!leaving) return;
    leaving.cancelExpiry();
    const rest = typists.filter((typist) => typist !== leaving);
    if (rest.length > 0) this.typists.set(conversationId, rest);
    else this.typists.delete(conversationId);
  });
}
