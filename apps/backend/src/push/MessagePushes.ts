import { setImmediate as nextTurn } from "node:timers/promises";
import { shorten, tidyText, type Message } from "@bandstand/protocol";
import { findMessageRow, loadStructure } from "../access";
import type { App } from "../app";
import { memberIdsOf } from "../dms/queries";
import { extraOf } from "../messages/parts";
import { loadServer } from "../servers/summary";
import { mentioned } from "./mentioned";
import { notify, type Occasion } from "./notify";

/** A device that shows a conversation reports it read within two seconds. */
export const TIME_TO_READ_MS = 2500;
const PREVIEW_CHARACTERS = 160;
/** However many marks a character stacks, a push must fit a relay's 4 KB. */
const PREVIEW_CODE_UNITS = 500;

/**
 * Notifies of mentions and direct messages. It waits a moment first, so that
 * what was read on any device, or deleted, disturbs nobody.
 */
export class MessagePushes {
  private turn: Promise<unknown> = Promise.resolve();
  private readonly lastByPlace = new Map<string, Promise<unknown>>();
  private isStopped = false;

  constructor(private readonly app: App) {}

  add(messages: Message[]): void {
    this.app.clock.after(TIME_TO_READ_MS, () => {
      if (this.isStopped) return;
      for (const message of messages)
        this.app.background(this.sendInOrder(message));
    });
  }

  stop(): void {
    this.isStopped = true;
  }

  /** All messages together get one page of people a turn, so chat never waits for more. */
  private takeTurn(): Promise<unknown> {
    return (this.turn = this.turn.then(() => nextTurn()));
  }

  /** A notification replaces the one before it, so a later one must not arrive first. */
  private async sendInOrder(message: Message): Promise<void> {
    const place = message.serverId ?? message.conversationId;
    const sent = Promise.allSettled([this.lastByPlace.get(place)]).then(() =>
      this.isStopped ? undefined : this.send(message),
    );
    this.lastByPlace.set(place, sent);
    await sent.finally(() => {
      if (this.lastByPlace.get(place) === sent) this.lastByPlace.delete(place);
    });
  }

  private async send(message: Message): Promise<void> {
    const { app } = this;
    const { id: messageId, conversationId, serverId, channelId } = message;
    await this.takeTurn();
    const row = await findMessageRow(app, messageId);
    if (row?.deletedAt !== null) return;
    const about = {
      actorId: message.authorId,
      place: { conversationId, serverId, channelId, messageId },
    };
    if (!serverId) {
      const userIds = await memberIdsOf(app, conversationId);
      return this.tell(userIds, message, { ...about, kind: "dm" });
    }

    const server = await loadStructure(app, serverId);
    const channel = server.channels.get(channelId ?? conversationId);
    if (!channel) return;
    const { name } = await loadServer(app, serverId);
    const occasion: Occasion = {
      ...about,
      kind: "mention",
      values: { server: name, channel: channel.name },
      preview: shorten(
        tidyText(row.body.slice(0, PREVIEW_CODE_UNITS)),
        PREVIEW_CHARACTERS,
      ),
    };
    const { mentions = [] } = extraOf(row);
    for await (const userIds of mentioned(app, server, channel, mentions)) {
      await this.tell(userIds, message, occasion);
      await this.takeTurn();
      if (this.isStopped) return;
    }
  }

  private async tell(
    userIds: string[],
    { conversationId, seq }: Message,
    occasion: Occasion,
  ): Promise<void> {
    const readers = await this.app.db
      .selectFrom("reads")
      .select("userId")
      .where("userId", "in", userIds)
      .where("conversationId", "=", conversationId)
      .where("seq", ">=", seq)
      .execute();
    const haveRead = new Set(readers.map(({ userId }) => userId));
    const unaware = userIds.filter((userId) => !haveRead.has(userId));
    await notify(this.app, unaware, occasion);
  }
}
