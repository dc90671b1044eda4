import type { Cancel } from "@bandstand/client";
import type { Channel, Message } from "@bandstand/protocol";
import { runInAction } from "mobx";
import { Lifetime } from "../Lifetime";
import type { Profile } from "../Profile";
import { CHANGE_TYPES, describeChange } from "./changes";
import { Conversation, type ConversationRef } from "./Conversation";
import { plainCourier, type Courier } from "./Courier";
import { HistoryCache } from "./HistoryCache";

const MOST_KEPT_OFF_SCREEN = 20;
const MESSAGES_KEPT_OFF_SCREEN = 100;

interface Entry {
  conversation: Conversation;
  lifetime: Lifetime;
  viewers: number;
  /** Events may have been missed since it was last brought up to date. */
  isStale: boolean;
  filled: Promise<void>;
}

/** The conversations in memory: those on screen, and the last few that were. */
export class ConversationStore {
  /** Least recently shown first. */
  private readonly entries = new Map<string, Entry>();
  private readonly cache: HistoryCache;
  private readonly plain: Courier;

  constructor(private readonly profile: Profile) {
    this.cache = new HistoryCache(profile);
    this.plain = plainCourier((command) => profile.link.request(command));

    profile.events.on("ready", () => {
      for (const entry of this.entries.values()) {
        entry.isStale = true;
        if (entry.viewers > 0) void this.refresh(entry);
      }
    });
    for (const type of CHANGE_TYPES) {
      profile.events.on(type, (event) => {
        const change = describeChange(event, profile.userId);
        const entry = this.entries.get(change.conversationId);
        entry?.conversation.hear(change);
        if (entry?.viewers === 0) {
          entry.conversation.trim(MESSAGES_KEPT_OFF_SCREEN);
        }
      });
    }
    profile.lifetime.onEnd(() => this.entries.forEach((e) => this.drop(e)));
  }

  restore(): Promise<void> {
    return this.cache.restore();
  }

  courierFor({ serverId }: Pick<ConversationRef, "serverId">): Courier {
    return serverId ? this.plain : this.profile.dms.courier;
  }

  /** Safe to call while rendering. It stays empty until someone calls `show`. */
  get(ref: ConversationRef): Conversation {
    return this.entryFor(ref).conversation;
  }

  /** Keeps a conversation loaded and current until the returned function is called. */
  show(ref: ConversationRef): Cancel {
    const entry = this.entryFor(ref);
    this.entries.delete(ref.id);
    this.entries.set(ref.id, entry);
    entry.viewers++;
    void this.refresh(entry);

    return () => {
      entry.viewers--;
      const offScreen = [...this.entries.values()].filter((e) => !e.viewers);
      for (const old of offScreen.slice(0, -MOST_KEPT_OFF_SCREEN))
        this.drop(old);
    };
  }

  /** The poll may be away from its timeline, as among the pins. */
  async vote(shown: Message, optionIds: string[]): Promise<void> {
    const { id: messageId, conversationId } = shown;
    const { history } = this.entries.get(conversationId)?.conversation ?? {};
    const stored =
      history?.get(messageId)?.stored ??
      (await this.profile.api.getMessage({ messageId }));
    await this.courierFor(shown).vote(stored, optionIds);
  }

  isShown(conversationId: string): boolean {
    return Boolean(this.entries.get(conversationId)?.viewers);
  }

  /** Forgets what the user can no longer view in a server, in memory and in the cache. */
  keepOnly(serverId: string, channels: Channel[]): void {
    const isGone = (place: { serverId?: string; channelId?: string }) =>
      place.serverId === serverId &&
      !channels.some((channel) => channel.id === place.channelId);

    for (const { conversation } of this.entries.values()) {
      const first = conversation.history.messages[0]?.stored;
      if (first && isGone({ channelId: first.conversationId, ...first })) {
        this.empty(conversation);
      }
    }
    this.profile.lifetime.inBackground(this.cache.forget(isGone));
  }

  empty(conversation: Conversation): void {
    const { id, history } = conversation;
    runInAction(() => {
      history.replace({
        messages: [],
        quoted: [],
        hasOlder: false,
        hasNewer: false,
      });
      conversation.rev = undefined;
    });
    this.profile.lifetime.inBackground(
      this.cache.forget((label) => label.id === id),
    );
  }

  private entryFor(ref: ConversationRef): Entry {
    const known = this.entries.get(ref.id);
    if (known) return known;

    const { profile, cache } = this;
    const conversation = new Conversation(profile, ref, this.courierFor(ref));
    const lifetime = new Lifetime(profile.services);
    const filled = cache
      .fill(conversation)
      .catch(profile.services.reportError)
      .then(() =>
        lifetime.keepSaved(
          () => [conversation.rev, conversation.history.messages],
          () => cache.save(conversation),
        ),
      );
    const entry = { conversation, lifetime, viewers: 0, isStale: true, filled };
    this.entries.set(ref.id, entry);
    return entry;
  }

  private async refresh(entry: Entry): Promise<void> {
    const { conversation } = entry;
    await entry.filled;
    const isCurrent =
      !entry.isStale && conversation.isLoaded && !conversation.syncError;
    if (isCurrent || this.profile.link.state !== "ready") return;
    entry.isStale = false;
    await conversation.sync();
  }

  private drop({ conversation, lifetime }: Entry): void {
    lifetime.end();
    this.entries.delete(conversation.id);
  }
}
