import {
  checkNewPoll,
  checkVote,
  isRefusal,
  Refusal,
  type FileCipher,
  type Message,
} from "@bandstand/protocol";
import { createAtom, untracked } from "mobx";
import type { Courier, ShownMessage } from "../conversations/Courier";
import type { Unsent } from "../outbox/Unsent";
import type { Profile } from "../Profile";

/** Only these come from the host. Anything else that it puts on a direct message is dropped. */
function frameOf(stored: Message): ShownMessage {
  const { id, conversationId, authorId, seq, rev, createdAt } = stored;
  return {
    ...{ id, conversationId, authorId, seq, rev, createdAt },
    editedAt: stored.sealed?.envelope?.edit
      ? (stored.editedAt ?? createdAt)
      : undefined,
    pinned: stored.pinned,
    deleted: stored.deleted,
    body: "",
    mentions: [],
    attachments: [],
    reactions: [],
  };
}

/** Carries direct messages: sealed on the way out, verified and opened for showing. */
export class SealedCourier implements Courier {
  private readonly opened = new WeakMap<Message, ShownMessage>();
  private asked = new WeakSet<Message>();
  private readonly waiting = new Map<string, Message[]>();
  private readonly preparation = createAtom("preparation");

  constructor(private readonly profile: Profile) {
    profile.events.on("ready", () => {
      this.asked = new WeakSet();
      this.preparation.reportChanged();
    });
  }

  open(stored: Message): ShownMessage {
    const shown = this.opened.get(stored) ?? untracked(() => this.read(stored));
    if (!shown.unreadable) {
      this.opened.set(stored, shown);
      return shown;
    }
    // Only a row that did not open is drawn again when keys arrive.
    this.preparation.reportObserved();
    if (!this.profile.keys.current || shown.unreadable === "waiting") {
      this.prepareSoon(stored);
    }
    return shown;
  }

  /** For messages outside a timeline, once whatever they need has been fetched. */
  async openAll(
    conversationId: string,
    messages: Message[],
  ): Promise<ShownMessage[]> {
    const { reader } = await this.profile.keys.ready();
    await reader.prepare(conversationId, messages);
    return messages.map((message) => this.read(message));
  }

  readonly loadFileCipher = async (): Promise<FileCipher> =>
    (await this.profile.keys.load()).files;

  async send(unsent: Unsent): Promise<void> {
    const { id, conversationId, body, replyToId, attachments, poll } = unsent;
    if (poll) checkNewPoll(poll, this.profile.services.clock.now());
    const writer = await this.writerFor(conversationId);
    const mentions = await this.mentionsIn(conversationId, body);
    const content = { body, mentions, replyToId, attachments, poll };
    await writer.send(conversationId, id, content);
  }

  async edit(stored: Message, body: string): Promise<void> {
    const mentions = await this.mentionsIn(stored.conversationId, body);
    const writer = await this.writerFor(stored.conversationId);
    await writer.edit(stored, body, mentions);
  }

  async react(stored: Message, emoji: string, added: boolean): Promise<void> {
    const writer = await this.writerFor(stored.conversationId);
    await writer.react(stored, emoji, added);
  }

  /** The host cannot read a sealed poll, so its rules are kept here. */
  async vote(stored: Message, optionIds: string[]): Promise<void> {
    const writer = await this.writerFor(stored.conversationId);
    const { poll } = this.read(stored);
    if (!poll) throw new Refusal("not_found");
    checkVote(poll, optionIds, this.profile.services.clock.now());
    await writer.vote(stored, optionIds);
  }

  private async writerFor(conversationId: string) {
    const { dms, keys } = this.profile;
    const refusal = dms.whyCannotSend(conversationId);
    if (refusal === "keys_untrusted") throw new Refusal(refusal);
    return (await keys.ready()).writer;
  }

  /** In a channel the host finds these. Here it cannot read the body. */
  private async mentionsIn(id: string, body: string): Promise<string[]> {
    if (!body.includes("@")) return [];
    const { dms, people, services } = this.profile;
    const { findHandles } = await services.loadMarkdown();
    const handles = findHandles(body);
    return (dms.get(id)?.memberIds ?? []).filter((userId) =>
      handles.includes(people.peek(userId)?.user.username ?? ""),
    );
  }

  private read(stored: Message): ShownMessage {
    const frame = frameOf(stored);
    if (stored.deleted) return frame;
    const reader = this.profile.keys.current?.reader;
    if (!reader) return { ...frame, unreadable: "waiting" };

    const { content, unreadable } = reader.open(stored);
    if (!content) return { ...frame, unreadable };
    const isRemoved = (fileId: string) =>
      stored.attachments.find(({ id }) => id === fileId)?.removed;
    return {
      ...frame,
      ...content,
      attachments: content.attachments.map((file) => ({
        ...file,
        removed: isRemoved(file.id),
      })),
      reactions: reader.reactionsTo(stored),
      poll: content.poll && reader.countPoll(stored, content.poll),
    };
  }

  /** Gathers the rows of one drawing into one request. */
  private prepareSoon(stored: Message): void {
    if (this.asked.has(stored)) return;
    this.asked.add(stored);
    const { conversationId } = stored;
    const batch = this.waiting.get(conversationId) ?? [];
    this.waiting.set(conversationId, batch);
    if (batch.push(stored) > 1) return;
    queueMicrotask(() => {
      this.waiting.delete(conversationId);
      this.profile.lifetime.inBackground(this.prepare(conversationId, batch));
    });
  }

  private async prepare(id: string, messages: Message[]): Promise<void> {
    try {
      await (await this.profile.keys.ready()).reader.prepare(id, messages);
      this.preparation.reportChanged();
    } catch (error) {
      if (isRefusal(error, "keys_untrusted")) this.profile.dms.distrust(id);
      else if (!isRefusal(error, "not_found")) throw error;
    }
  }
}
