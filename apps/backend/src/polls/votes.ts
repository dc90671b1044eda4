import { checkVote, type CheckedCommand } from "@bandstand/protocol";
import { accessMessage, refuseIfTimedOut } from "../access";
import { unique } from "../collections";
import type { Tx } from "../db/Tx";
import { refuse } from "../failures";
import { findPollRow, tallySoon, toPoll } from "./tally";

/** Whoever can view a poll may vote, so that a channel of announcements can ask a question. */
export async function vote(
  tx: Tx,
  userId: string,
  { messageId: pollId, optionIds }: CheckedCommand<"poll.vote">,
): Promise<void> {
  const { member } = await accessMessage(tx, userId, pollId);
  refuseIfTimedOut(tx, member);
  const row = (await findPollRow(tx, pollId)) ?? refuse("not_found");
  const chosen = unique(optionIds).sort();
  checkVote(toPoll(row, tx.now), chosen, tx.now);

  const ballot = { optionIds: JSON.stringify(chosen), isCounted: 0 } as const;
  await tx.db
    .insertInto("pollVotes")
    .values({ pollId, userId, ...ballot })
    .onConflict((conflict) =>
      conflict.columns(["pollId", "userId"]).doUpdateSet(ballot),
    )
    .execute();
  await tallySoon(tx, row);
}

export async function removeVotesOf(tx: Tx, userId: string): Promise<void> {
  const removed = await tx.db
    .deleteFrom("pollVotes")
    .where("userId", "=", userId)
    .returning("pollId")
    .execute();
  for (const { pollId } of removed) {
    const row = await findPollRow(tx, pollId);
    if (row) await tallySoon(tx, row);
  }
}
