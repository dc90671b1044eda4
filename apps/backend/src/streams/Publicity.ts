import { isDeepStrictEqual } from "node:util";
import { Refusal, type LiveStream, type StreamCard } from "@bandstand/protocol";
import type { App } from "../app";
import { friendIdsOf } from "../friends/queries";
import { changeMessage } from "../messages/change";
import { notify } from "../push/notify";
import { toUser } from "../realtime/topics";
import { postCard } from "./card";

type Announced = Partial<Pick<LiveStream, "threadId" | "announceProblem">>;

/** Keeps friends, and the chosen channel, up to date from the moment a stream is first live. */
export class Publicity {
  private last: StreamCard | undefined;
  private messageId: string | undefined;
  private queue: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly app: App,
    private readonly channelId: string | null,
    private readonly onAnnounced: (outcome: Announced) => void,
  ) {}

  show(card: StreamCard): void {
    if (!card.startedAt || isDeepStrictEqual(card, this.last)) return;
    const { last } = this;
    this.last = card;
    if (card.state === "live" || last?.state === "live")
      this.inTurn(() => this.tellFriends(card, !last));
    this.inTurn(() => (last ? this.update(card) : this.post(card)));
  }

  private inTurn(work: () => Promise<void>): void {
    this.queue = this.queue.then(work, work);
    this.app.background(this.queue);
  }

  private async tellFriends(card: StreamCard, isNews: boolean): Promise<void> {
    const friendIds = await friendIdsOf(this.app, card.userId);
    await this.app.announce(friendIds.map(toUser), {
      type: "friend.live",
      userId: card.userId,
      stream: card.state === "live" ? card : null,
    });
    if (isNews)
      await notify(this.app, friendIds, { kind: "live", actorId: card.userId });
  }

  private async post(card: StreamCard): Promise<void> {
    const { app, channelId } = this;
    if (!channelId) return;
    try {
      const posted = await app.write((tx) => postCard(tx, card, channelId));
      this.messageId = posted.messageId;
      this.onAnnounced({ threadId: posted.threadId });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      this.onAnnounced({ announceProblem: error.code });
    }
  }

  private async update(stream: StreamCard): Promise<void> {
    const { app, messageId } = this;
    if (!messageId) return;
    await app.write((tx) =>
      changeMessage(tx, messageId, { extra: { stream } }),
    );
  }
}
