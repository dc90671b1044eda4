import {
  isRefusal,
  LIMITS,
  parseOrRefuse,
  type EncryptedEnvelope,
  type Message,
} from "@bandstand/protocol";
import { CONTENT, type MessageContent, type ResponseKind } from "./content";
import { takeTurns, type Context } from "./context";
import type { Directory } from "./Directory";
import { sealEnvelope, type Address } from "./formats/envelope";
import { insist } from "./formats/insist";
import type { Roster } from "./formats/roster";
import type { OwnKeys } from "./OwnKeys";
import type { Reader } from "./Reader";
import type { CheckedDm, Rosters } from "./Rosters";

const MOST_TRIES = 5;

/** Tries again, told that it is a retry, while the backend finds the work out of date. */
export async function untilFresh<T>(
  attempt: (isRetry: boolean) => Promise<T>,
): Promise<T> {
  for (let tries = 1; ; tries++) {
    try {
      return await attempt(tries > 1);
    } catch (error) {
      if (tries === MOST_TRIES || !isRefusal(error, "keys_stale")) throw error;
    }
  }
}

/** The backend may leave a member out, as it does a deleted account. It cannot put one in. */
function audienceOf({ current, dm }: CheckedDm): Roster {
  return { ...current, memberIds: dm.memberIds };
}

/** Seals at the moment of sending, for the members and devices of that moment. */
export class Writer {
  private readonly inTurn = takeTurns();

  constructor(
    private readonly context: Context,
    private readonly directory: Directory,
    private readonly own: OwnKeys,
    private readonly rosters: Rosters,
    private readonly reader: Reader,
  ) {}

  seal(
    { conversationId, head, memberIds }: Roster,
    address: Pick<Address, "kind" | "messageId" | "edit">,
    content: unknown,
  ): EncryptedEnvelope {
    const { crypto, userId: senderId } = this.context;
    const sender = this.own.linkedDevice;
    const readers = memberIds.map((userId) => {
      const list = this.directory.latest(userId);
      insist(list, "keys_missing");
      return list;
    });
    return sealEnvelope(
      crypto,
      { ...address, conversationId, senderId, rosterHead: head },
      parseOrRefuse<unknown>(CONTENT[address.kind], content),
      readers,
      sender,
    );
  }

  send(
    conversationId: string,
    id: string,
    content: MessageContent,
  ): Promise<void> {
    return untilFresh(async (isRetry) => {
      const audience = await this.audience(conversationId, isRetry);
      const address = { kind: "message", messageId: id, edit: 0 } as const;
      await this.context.request({
        type: "dm.send",
        id,
        envelope: this.seal(audience, address, content),
        attachmentIds: content.attachments.map((file) => file.id),
      });
    });
  }

  edit(stored: Message, body: string, mentions?: string[]): Promise<void> {
    return this.withCurrent(stored, (message, audience) => {
      const { id, sealed } = message;
      const { content } = this.reader.open(message);
      insist(content && sealed?.envelope);
      insist(body || content.attachments.length > 0, "message_empty");

      const edit = sealed.envelope.edit + 1;
      const address = { kind: "message", messageId: id, edit } as const;
      const edited = { ...content, body, mentions };
      const envelope = this.seal(audience, address, edited);
      return this.context.request({ type: "dm.edit", id, envelope });
    });
  }

  react(stored: Message, emoji: string, added: boolean): Promise<void> {
    return this.respond(stored, "reaction", (mine, message) => {
      const kept = mine.filter((other) => other !== emoji);
      if (!added) return kept;
      const others = this.reader
        .reactionsTo(message)
        .filter((reaction) => reaction.emoji !== emoji);
      insist(others.length < LIMITS.reactionsPerMessage, "reaction_limit");
      return [...kept, emoji];
    });
  }

  vote(stored: Message, optionIds: string[]): Promise<void> {
    return this.respond(stored, "vote", () => optionIds);
  }

  /** Hands the operator the keys of these messages alone. */
  async report(messages: Message[], reason: string): Promise<void> {
    const { api, crypto } = this.context;
    const revealed = messages.map(({ sealed }) => {
      const envelope = sealed?.envelope;
      const key = envelope && this.own.keyring.messageKey(envelope);
      insist(key);
      return { envelope, key: crypto.encode(key) };
    });
    await api.reportDm({ messages: revealed, reason });
  }

  private respond(
    stored: Message,
    kind: ResponseKind,
    choose: (mine: string[], message: Message) => string[],
  ): Promise<void> {
    const { userId, request } = this.context;
    const messageId = stored.id;
    return this.withCurrent(stored, (message, audience) => {
      const mine = this.reader.responsesTo(message, kind).get(userId) ?? [];
      const before = message.sealed?.responses.find(
        (other) => other?.kind === kind && other.senderId === userId,
      );
      const address = { kind, messageId, edit: before ? before.edit + 1 : 0 };
      const envelope = this.seal(audience, address, choose(mine, message));
      return request({ type: "dm.respond", messageId, envelope });
    });
  }

  /** A change builds on the message as it is, so a retry fetches it again. */
  private withCurrent(
    stored: Message,
    change: (message: Message, audience: Roster) => Promise<void>,
  ): Promise<void> {
    const { id: messageId, conversationId } = stored;
    return this.inTurn(() =>
      untilFresh(async (isRetry) => {
        const message = isRetry
          ? await this.context.api.getMessage({ messageId })
          : stored;
        insist(message.id === messageId);
        insist(message.conversationId === conversationId);
        insist(!message.deleted, "message_deleted");
        await this.reader.prepare(conversationId, [message]);
        await change(message, await this.audience(conversationId, isRetry));
      }),
    );
  }

  private async audience(id: string, isStale: boolean): Promise<Roster> {
    const { rosters } = this;
    return audienceOf(await (isStale ? rosters.refresh(id) : rosters.get(id)));
  }
}
