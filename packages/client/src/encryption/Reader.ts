import {
  blankPoll,
  countVotes,
  isRefusal,
  LIMITS,
  type EncryptedEnvelope,
  type Message,
  type NewPoll,
  type Poll,
  type Reaction,
} from "@bandstand/protocol";
import type { z } from "zod";
import { CONTENT, type MessageContent, type ResponseKind } from "./content";
import type { Context } from "./context";
import type { Directory } from "./Directory";
import {
  isSignedEnvelope,
  keysVersionOf,
  readEnvelope,
} from "./formats/envelope";
import { insist } from "./formats/insist";
import type { OwnKeys } from "./OwnKeys";
import { ReplayGuard } from "./ReplayGuard";
import type { Rosters } from "./Rosters";

export type Unreadable =
  /** It needs keys or a roster that `prepare` has yet to bring. */
  | "waiting"
  /** It is genuine, but was not sealed for any key that this device has. */
  | "no_key"
  | "unverifiable";

export type Opened =
  | { content: MessageContent; unreadable?: undefined }
  | { content?: undefined; unreadable: Unreadable };

function envelopesOf({ sealed }: Message): EncryptedEnvelope[] {
  const all = sealed ? [sealed.envelope, ...sealed.responses] : [];
  return all.flatMap((envelope) => envelope ?? []);
}

function unlessUnverifiable<T>(work: () => T, otherwise: T): T {
  try {
    return work();
  } catch (error) {
    if (isRefusal(error, "unverifiable")) return otherwise;
    throw error;
  }
}

/** Verifies and opens envelopes. Only `prepare` waits, so a list can open its rows as it draws them. */
export class Reader {
  private readonly guard: ReplayGuard;
  private readonly prepared = new WeakSet<Message>();

  constructor(
    private readonly context: Context,
    private readonly directory: Directory,
    private readonly own: OwnKeys,
    private readonly rosters: Rosters,
  ) {
    this.guard = new ReplayGuard(context);
  }

  /** Brings the roster and the key lists that one conversation's messages name. */
  async prepare(conversationId: string, messages: Message[]): Promise<void> {
    const envelopes = messages.flatMap(envelopesOf);
    await this.guard.restore(conversationId);
    await this.rosters.get(conversationId);
    if (envelopes.some((envelope) => this.stepOf(envelope) < 0)) {
      await this.rosters.refresh(conversationId);
    }
    await this.directory.ensure(envelopes.flatMap((e) => this.listsFor(e)));
    for (const message of messages) this.prepared.add(message);
  }

  open(message: Message): Opened {
    if (!this.isPrepared(message)) return { unreadable: "waiting" };
    return unlessUnverifiable<Opened>(
      () => {
        const envelope = message.sealed?.envelope;
        insist(envelope?.kind === "message");
        insist(envelope.senderId === message.authorId);
        insist(this.governs(envelope, message.seq));
        const content = this.readPart(message, envelope, CONTENT.message);
        return content ? { content } : { unreadable: "no_key" };
      },
      { unreadable: "unverifiable" },
    );
  }

  /** Each person's reactions or vote. One that fails a check is left out. */
  responsesTo(message: Message, kind: ResponseKind): Map<string, string[]> {
    const byUser = new Map<string, string[]>();
    for (const envelope of message.sealed?.responses ?? []) {
      if (envelope?.kind !== kind) continue;
      const chosen = unlessUnverifiable(
        () => this.readPart(message, envelope, CONTENT[kind]),
        undefined,
      );
      if (chosen) byUser.set(envelope.senderId, [...new Set(chosen)]);
    }
    return byUser;
  }

  reactionsTo(message: Message): Reaction[] {
    const byEmoji = new Map<string, string[]>();
    for (const [userId, chosen] of this.responsesTo(message, "reaction")) {
      for (const emoji of chosen) {
        byEmoji.set(emoji, [...(byEmoji.get(emoji) ?? []), userId]);
      }
    }
    return [...byEmoji]
      .slice(0, LIMITS.reactionsPerMessage)
      .map(([emoji, userIds]) => ({ emoji, userIds, count: userIds.length }));
  }

  countPoll(message: Message, asked: NewPoll): Poll {
    const votes = this.responsesTo(message, "vote");
    const ballots = [...votes.values()].map((optionIds) => ({
      optionIds,
      count: 1,
    }));
    return {
      ...countVotes(blankPoll(message.id, asked), ballots),
      mine: votes.get(this.context.userId) ?? [],
    };
  }

  /** Empty when the group has none, and undefined when this device cannot read it. */
  nameOf(conversationId: string): string | undefined {
    const envelope = this.rosters.peek(conversationId)?.dm.name;
    if (envelope === null) return "";
    return unlessUnverifiable(() => {
      insist(envelope?.kind === "name");
      insist(envelope.conversationId === conversationId);
      return this.read(envelope, CONTENT.name);
    }, undefined);
  }

  private isPrepared(message: Message): boolean {
    const isAtHand = (envelope: EncryptedEnvelope): boolean =>
      this.stepOf(envelope) >= 0 &&
      this.listsFor(envelope).every((list) => this.directory.at(...list));
    return (
      this.prepared.has(message) ||
      (this.guard.isReady(message.conversationId) &&
        envelopesOf(message).every(isAtHand))
    );
  }

  private listsFor(envelope: EncryptedEnvelope): [string, number][] {
    const needed = [envelope.senderId, this.context.userId];
    return envelope.readers
      .filter(({ userId }) => needed.includes(userId))
      .map(({ userId, keysVersion }) => [userId, keysVersion]);
  }

  private stepOf({ conversationId, rosterHead }: EncryptedEnvelope): number {
    const steps = this.rosters.peek(conversationId)?.steps ?? [];
    return steps.findIndex(({ head }) => head === rosterHead);
  }

  /** Someone who has left cannot go on writing under the roster that they were in. */
  private governs(envelope: EncryptedEnvelope, seq: number): boolean {
    const { steps = [] } = this.rosters.peek(envelope.conversationId) ?? {};
    return seq <= (steps[this.stepOf(envelope) + 1]?.afterSeq ?? Infinity);
  }

  private readPart<T>(
    message: Message,
    envelope: EncryptedEnvelope,
    schema: z.ZodType<T>,
  ): T | undefined {
    insist(envelope.conversationId === message.conversationId);
    insist(envelope.messageId === message.id);
    const content = this.read(envelope, schema);
    this.guard.admit(message, envelope);
    return content;
  }

  private read<T>(
    envelope: EncryptedEnvelope,
    schema: z.ZodType<T>,
  ): T | undefined {
    const { crypto } = this.context;
    const { conversationId, senderId } = envelope;
    const step =
      this.rosters.peek(conversationId)?.steps[this.stepOf(envelope)];
    insist(step?.memberIds.includes(senderId));
    const keys = this.directory.at(senderId, keysVersionOf(envelope, senderId));
    insist(isSignedEnvelope(crypto, envelope, keys));

    const key = this.own.keyring.messageKey(envelope);
    return key && readEnvelope(crypto, envelope, key, schema);
  }
}
