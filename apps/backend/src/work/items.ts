import {
  foldForSearch,
  shorten,
  tidyText,
  WORK_STATES,
} from "@bandstand/protocol";
import { v7 as newId } from "uuid";
import { chunksOf } from "../collections";
import type { Tx } from "../db/Tx";
import { appendMessage } from "../messages/append";
import { changeMessage } from "../messages/change";
import type { MessagePart } from "../messages/parts";
import { announceWork } from "./access";
import { toCard } from "./feed";
import { followOnBoards } from "./links";
import type { Report } from "./providers/provider";
import { kindsOf, type IntegrationRow, type WorkItemRow } from "./tables";

const MAX_LENGTHS = { title: 300, name: 60, description: 8000 };
const MAX_NAMES = 20;
const UNITS_PER_CHARACTER = 4;
const LOOKED_UP_AT_ONCE = 100;
/** A bulk edit or an import still reaches the feed, but does not bury the channel. */
const NEW_CARDS = { count: 30, periodMs: 10 * 60_000 };

type Source = "poll" | "webhook";
type Content = Omit<
  WorkItemRow,
  "id" | "integrationId" | "messageId" | "postedAt"
>;

/** A card's fields are in its message's own row. This only lets an item know when its card has gone. */
export const workCardPart: MessagePart = {
  name: "work",
  remove: ({ db }, messageIds) =>
    db
      .updateTable("workItems")
      .set({ messageId: null })
      .where("messageId", "in", messageIds)
      .execute(),
};

function cut(text: string, length: number): string {
  return shorten(tidyText(text.slice(0, length * UNITS_PER_CHARACTER)), length);
}

function contentOf(report: Report, knownAuthor = ""): Content {
  const cutNames = (names: string[]): string[] =>
    names.slice(0, MAX_NAMES).map((name) => cut(name, MAX_LENGTHS.name));
  const title = cut(report.title, MAX_LENGTHS.title).replace(/\s+/g, " ");
  const author = cut(report.author ?? knownAuthor, MAX_LENGTHS.name);
  const assignees = cutNames(report.assignees);
  const labels = cutNames(report.labels);
  const words = [report.reference, title, author, ...assignees, ...labels];
  return {
    ...report,
    title,
    author,
    assignees: JSON.stringify(assignees),
    labels: JSON.stringify(labels),
    description: cut(report.description, MAX_LENGTHS.description),
    searchText: foldForSearch(words.join(" ")),
  };
}

/**
 * Reports come repeated and out of order, and most tools give whole seconds.
 * Within one second a poll is believed, while a webhook can only move work forward.
 */
function supersedes(
  content: Content,
  stored: WorkItemRow,
  source: Source,
): boolean {
  if (stored.state === "merged" && content.state !== "merged") return false;
  if (content.updatedAt !== stored.updatedAt)
    return content.updatedAt > stored.updatedAt;
  const goesBack =
    WORK_STATES.indexOf(content.state) < WORK_STATES.indexOf(stored.state);
  if (goesBack && source === "webhook") return false;
  return Object.entries(content).some(
    ([name, value]) => stored[name as keyof Content] !== value,
  );
}

async function postCard(
  tx: Tx,
  integration: IntegrationRow,
  item: WorkItemRow,
): Promise<void> {
  if (integration.syncedTo === null || item.postedAt !== null) return;
  const { count } = await tx.db
    .selectFrom("workItems")
    .select((eb) => eb.fn.countAll<number>().as("count"))
    .where("integrationId", "=", integration.id)
    .where("postedAt", ">", tx.now - NEW_CARDS.periodMs)
    .executeTakeFirstOrThrow();
  if (count >= NEW_CARDS.count) return;

  // Nothing from outside goes in the body, so nothing is read as Markdown or as a mention.
  const { id: messageId } = await appendMessage(tx, {
    conversationId: integration.channelId,
    authorId: integration.userId,
    body: "",
    extra: { work: toCard(integration, item) },
    parts: [workCardPart.name],
  });
  await tx.db
    .updateTable("workItems")
    .set({ messageId, postedAt: tx.now })
    .where("id", "=", item.id)
    .execute();
}

async function addItem(
  tx: Tx,
  integration: IntegrationRow,
  content: Content,
): Promise<WorkItemRow> {
  const item = {
    ...content,
    id: newId(),
    integrationId: integration.id,
    messageId: null,
    postedAt: null,
  };
  await tx.db.insertInto("workItems").values(item).execute();
  await postCard(tx, integration, item);
  return item;
}

async function updateItem(
  tx: Tx,
  integration: IntegrationRow,
  before: WorkItemRow,
  content: Content,
): Promise<WorkItemRow> {
  const item = { ...before, ...content };
  await tx.db
    .updateTable("workItems")
    .set(content)
    .where("id", "=", item.id)
    .execute();
  if (item.messageId) {
    await changeMessage(tx, item.messageId, {
      extra: { work: toCard(integration, item) },
    });
  }
  if (item.state !== before.state) {
    await postCard(tx, integration, item);
    await followOnBoards(tx, integration.serverId, item.id);
  }
  return item;
}

/** The one way in for polls and webhooks: it brings the feed, the channel and the boards up to date. */
export async function takeReports(
  tx: Tx,
  integration: IntegrationRow,
  reports: Report[],
  source: Source,
): Promise<void> {
  const kinds = kindsOf(integration);
  const wanted = reports.filter(({ kind }) => kinds.includes(kind));
  let hasNews = false;
  for (const chunk of chunksOf(wanted, LOOKED_UP_AT_ONCE)) {
    const rows = await tx.db
      .selectFrom("workItems")
      .selectAll()
      .where("integrationId", "=", integration.id)
      .where(
        "reference",
        "in",
        chunk.map(({ reference }) => reference),
      )
      .execute();
    const known = new Map(rows.map((row) => [row.reference, row]));

    // Oldest first, so that cards are posted in the order that things happened.
    for (const report of chunk.reverse()) {
      const stored = known.get(report.reference);
      const content = contentOf(report, stored?.author);
      if (stored && !supersedes(content, stored, source)) continue;
      const item = stored
        ? await updateItem(tx, integration, stored, content)
        : await addItem(tx, integration, content);
      known.set(item.reference, item);
      hasNews = true;
    }
  }
  if (hasNews) await announceWork(tx, integration);
}
