import type { StreamCard } from "@bandstand/protocol";
import { accessChannel, findMessageRow, type ChannelAccess } from "../access";
import type { App } from "../app";
import type { Scope, Tx } from "../db/Tx";
import { refuse } from "../failures";
import { scheduleJob } from "../jobs/schedule";
import { appendMessage } from "../messages/append";
import { changeMessage } from "../messages/change";
import {
  isSlowed,
  refuseBlockedWords,
  takeSlowModeTurn,
} from "../messages/house-rules";
import { extraOf } from "../messages/parts";
import { toInstant } from "../services/clock";
import { openThread } from "../threads/threads";
import { streamOf } from "./registry";

const CHECK_EVERY_MS = 60_000;

interface CardCheck {
  messageId: string;
  lastSeenAt: number;
}

declare module "../jobs/schedule" {
  interface Jobs {
    checkStreamCard: CardCheck;
  }
}

export async function accessForCard(
  scope: Scope,
  { userId, title }: Pick<StreamCard, "userId" | "title">,
  channelId: string,
): Promise<ChannelAccess> {
  const access = await accessChannel(scope, userId, channelId, "send");
  if (access.channel.type !== "text") refuse("forbidden", "announceIn");
  refuseBlockedWords(access.server, title, "title");
  return access;
}

async function checkLater(tx: Tx, messageId: string): Promise<void> {
  await scheduleJob(
    tx,
    "checkStreamCard",
    { messageId, lastSeenAt: tx.now },
    { key: messageId, at: tx.now + CHECK_EVERY_MS },
  );
}

/** Posts a stream's card as its streamer, with a thread under it. */
export async function postCard(
  tx: Tx,
  stream: StreamCard,
  channelId: string,
): Promise<{ messageId: string; threadId: string }> {
  const { userId, title } = stream;
  const access = await accessForCard(tx, stream, channelId);
  if (isSlowed(access)) await takeSlowModeTurn(tx, access, channelId);
  const { id: messageId } = await appendMessage(tx, {
    conversationId: channelId,
    authorId: userId,
    body: "",
    extra: { stream },
  });
  const thread = await openThread(tx, userId, { messageId, title });
  await checkLater(tx, messageId);
  return { messageId, threadId: thread.id };
}

/** Ends the card of a stream whose node died without doing so. */
export async function checkCard(
  app: App,
  { messageId, lastSeenAt }: CardCheck,
): Promise<void> {
  const cardIn = async (scope: Scope): Promise<StreamCard | undefined> => {
    const row = await findMessageRow(scope, messageId);
    const card = row && extraOf(row).stream;
    return card?.state === "ended" ? undefined : card;
  };
  const card = await cardIn(app);
  if (!card) return;
  const isRunning = (await streamOf(app, card.userId))?.id === card.id;
  const stream: StreamCard = {
    ...card,
    state: "ended",
    endedAt: toInstant(lastSeenAt),
    viewers: null,
    links: [],
  };
  await app.write(async (tx) => {
    if (isRunning) await checkLater(tx, messageId);
    else if (await cardIn(tx))
      await changeMessage(tx, messageId, { extra: { stream } });
  });
}
