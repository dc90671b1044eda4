import { newId } from "@bandstand/client";
import {
  isRefusal,
  messageBody,
  parseOrRefuse,
  Refusal,
} from "@bandstand/protocol";
import {
  action,
  compareStructural,
  makeObservable,
  observableRef,
  runInAction,
} from "mobx";
import type { ConversationRef } from "../conversations/Conversation";
import type { Profile } from "../Profile";
import type { Shelf } from "../storage/Shelf";
import { Delivery } from "./Delivery";
import { unsentSchema, type Composition, type Unsent } from "./Unsent";

/** The stored queue of messages that the host has not confirmed. All tabs share it. */
export class Outbox {
  /** In the order that they were written. */
  items: Unsent[] = [];
  private beingStored: Unsent[] = [];
  private readonly shelf: Shelf<Unsent>;
  private readonly deliveries = new Map<string, Delivery>();

  constructor(private readonly profile: Profile) {
    this.shelf = profile.keys.vault.mixedShelf("outbox", unsentSchema);
    makeObservable<this, "beingStored" | "show">(this, {
      items: observableRef,
      beingStored: observableRef,
      show: action,
    });

    const { events, lifetime } = profile;
    events.on("message.new", ({ message }) => {
      if (message.authorId !== profile.userId) return;
      if (this.has(message.id)) lifetime.inBackground(this.forget(message.id));
    });
    // Another tab may have left messages behind when it closed.
    events.on("ready", () => lifetime.inBackground(this.restore()));
  }

  in(conversationId: string): Unsent[] {
    return this.items.filter((item) => item.conversationId === conversationId);
  }

  /** With those that are not stored yet, and so cannot be sent yet: their writer should not wait for the disk. */
  shownIn(conversationId: string): Unsent[] {
    return [
      ...this.in(conversationId),
      ...this.beingStored.filter(
        (item) => item.conversationId === conversationId && !this.has(item.id),
      ),
    ];
  }

  restore(): Promise<void> {
    return this.exclusively(async () => {
      const stored = await this.shelf.all();
      runInAction(() => {
        const kept = new Set(stored.map(({ id }) => id));
        for (const { id } of this.items) if (!kept.has(id)) this.hide(id);
        this.show(stored);
      });
    });
  }

  /** Resolves once it is safely stored. Bad input is refused before anything changes. */
  async add(conversation: ConversationRef, draft: Composition): Promise<void> {
    const body = parseOrRefuse(messageBody, draft.body);
    const { fileIds = [], art } = draft;
    if (!body && !art && fileIds.length === 0)
      throw new Refusal("message_empty");

    const { staging, storage } = this.profile.files;
    const files = fileIds.flatMap((id) => staging.get(id) ?? []);
    if (!storage.hasRoomFor(files)) throw new Refusal("quota_exceeded");
    staging.dismissRejections(conversation.id);

    const { randomBytes, clock } = this.profile.services;
    const orders = [...this.items, ...this.beingStored].map((i) => i.order + 1);
    const item: Unsent = {
      ...draft,
      body,
      fileIds,
      attachments: [],
      id: newId(randomBytes),
      conversationId: conversation.id,
      serverId: conversation.serverId,
      createdAt: new Date(clock.now()).toISOString(),
      order: Math.max(clock.now(), ...orders),
    };
    runInAction(() => (this.beingStored = [...this.beingStored, item]));
    await this.exclusively(() => this.put(item)).finally(
      action(() => {
        this.beingStored = this.beingStored.filter((each) => each !== item);
      }),
    );
  }

  /** Also retries what failed before it for want of an answer, to keep the order. */
  async retry(item: Unsent): Promise<void> {
    const unanswered = this.in(item.conversationId).filter(
      ({ order, failure }) => order < item.order && failure?.code === "offline",
    );
    for (const { id } of [...unanswered, item]) {
      await this.change(id, { failure: undefined });
    }
    this.profile.link.retry();
  }

  /** Does nothing to a message that has left the queue, here or in another tab. */
  change(id: string, changes: Partial<Unsent>): Promise<Unsent | undefined> {
    return this.exclusively(async () => {
      const stored = await this.shelf.get(id);
      if (stored) return this.put({ ...stored, ...changes });
      this.hide(id);
      return undefined;
    });
  }

  /** Gives a message up: its upload stops, and what has arrived of it is deleted. */
  remove(id: string): Promise<void> {
    const { api, lifetime } = this.profile;
    const item = this.items.find((each) => each.id === id);
    for (const file of item?.attachments.filter(({ art }) => !art) ?? []) {
      lifetime.inBackground(
        api.deleteFile({ fileId: file.id }).catch((error: unknown) => {
          if (!isRefusal(error, "not_found")) throw error;
        }),
      );
    }
    return this.forget(id);
  }

  /** The same, but its files return to the conversation's tray. */
  async takeBack(id: string): Promise<void> {
    // Marked as failed, so that it cannot go without them in between.
    const failure = new Refusal("offline").toJSON();
    await this.change(id, { fileIds: [], failure });
    await this.remove(id);
  }

  /** Takes a message out of the queue, and its files off the device. */
  forget(id: string): Promise<void> {
    this.hide(id);
    return this.exclusively(async () => {
      await this.shelf.remove(id);
      this.hide(id);
    });
  }

  has(id: string): boolean {
    return this.items.some((item) => item.id === id);
  }

  private async put(item: Unsent): Promise<Unsent> {
    await this.shelf.put(item.id, item);
    this.show([item]);
    return item;
  }

  private show(items: Unsent[]): void {
    const byId = new Map(this.items.map((item) => [item.id, item]));
    for (const item of items) {
      if (!compareStructural(item, byId.get(item.id))) byId.set(item.id, item);
    }
    this.items = [...byId.values()].sort((a, b) => a.order - b.order);
    for (const { conversationId } of items) this.deliver(conversationId);
  }

  private hide(id: string): void {
    const { files, lifetime } = this.profile;
    const item = this.items.find((each) => each.id === id);
    if (!item) return;
    runInAction(() => {
      this.items = this.items.filter((each) => each !== item);
      lifetime.inBackground(files.staging.discard(item.fileIds));
    });
  }

  private deliver(conversationId: string): void {
    const delivery =
      this.deliveries.get(conversationId) ??
      new Delivery(this.profile, conversationId);
    this.deliveries.set(conversationId, delivery);
    this.profile.lifetime.inBackground(delivery.run());
  }

  private exclusively<T>(work: () => Promise<T>): Promise<T> {
    return this.profile.services.withLock(`outbox.${this.profile.id}`, work);
  }
}
