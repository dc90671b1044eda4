import { countVotes, hasClosed, type Poll } from "@bandstand/protocol";
import { findMessageRow, loadPlace } from "../access";
import type { Tables } from "../db/database";
import type { Scope, Tx } from "../db/Tx";
import { scheduleJob } from "../jobs/schedule";
import { reviseMessage } from "../messages/change";
import { toUser } from "../realtime/topics";

/** However fast the votes come, a channel hears of them no more often than this. */
const COUNT_EVERY_MS = 500;

declare module "../jobs/schedule" {
  interface Jobs {
    "poll.count": { pollId: string };
    "poll.close": { pollId: string };
  }
}

type PollRow = Tables["polls"];

export const parseChoices = (optionIds: string): string[] =>
  JSON.parse(optionIds) as string[];

export function findPollRow(
  { db }: Scope,
  pollId: string,
): Promise<PollRow | undefined> {
  return db
    .selectFrom("polls")
    .selectAll()
    .where("id", "=", pollId)
    .executeTakeFirst();
}

/** The clock closes a poll. Its job only announces that, and may be late. */
export function toPoll({ counted }: PollRow, now: number): Poll {
  const poll = JSON.parse(counted) as Poll;
  return { ...poll, closed: hasClosed(poll, now) };
}

/** Derives the totals from the stored votes, and announces them. */
export async function tally(tx: Tx, pollId: string): Promise<void> {
  const { db, now } = tx;
  const row = await findPollRow(tx, pollId);
  const message = await findMessageRow(tx, pollId);
  if (!row || !message) return;

  const ballots = await db
    .selectFrom("pollVotes")
    .select(({ fn }) => ["optionIds", fn.countAll<number>().as("count")])
    .where("pollId", "=", pollId)
    .groupBy("optionIds")
    .execute();
  const poll = countVotes(
    toPoll(row, now),
    ballots.map(({ optionIds, count }) => ({
      optionIds: parseChoices(optionIds),
      count,
    })),
  );
  await db
    .updateTable("polls")
    .set({ counted: JSON.stringify(poll), countedAt: now, isBehind: 0 })
    .where("id", "=", pollId)
    .execute();
  const fresh = await db
    .updateTable("pollVotes")
    .set({ isCounted: 1 })
    .where((eb) => eb.and({ pollId, isCounted: 0 }))
    .returning(["userId", "optionIds"])
    .execute();

  const { conversationId, rev } = await reviseMessage(tx, message);
  const { audience } = await loadPlace(tx, conversationId);
  const update = {
    type: "poll.update",
    conversationId,
    messageId: pollId,
    prevRev: rev - 1,
    rev,
  } as const;
  // A voter's devices take their own copy, and then drop everyone's as a rev that they have.
  for (const { userId, optionIds } of fresh) {
    const mine = parseChoices(optionIds);
    tx.announce(toUser(userId), { ...update, poll: { ...poll, mine } });
  }
  tx.announce(audience, { ...update, poll });
}

/** Counts at once in a quiet poll. In a busy one, leaves a job to count many votes together. */
export async function tallySoon(
  tx: Tx,
  { id: pollId, countedAt, isBehind }: PollRow,
): Promise<void> {
  if (isBehind) return;
  const at = Math.min(countedAt, tx.now) + COUNT_EVERY_MS;
  if (at <= tx.now) return tally(tx, pollId);
  await tx.db
    .updateTable("polls")
    .set({ isBehind: 1 })
    .where("id", "=", pollId)
    .execute();
  await scheduleJob(tx, "poll.count", { pollId }, { key: pollId, at });
}
