import { blankPoll, checkNewPoll } from "@bandstand/protocol";
import { cancelJob, scheduleJob } from "../jobs/schedule";
import { refuseBlockedWords } from "../messages/house-rules";
import type { MessagePart } from "../messages/parts";
import { parseChoices, toPoll } from "./tally";

export const pollPart: MessagePart = {
  name: "poll",
  carriedBy: ({ poll }) => poll !== undefined,

  async attach(tx, { id, poll }, { server }) {
    if (!poll || !server) return;
    checkNewPoll(poll, tx.now);
    for (const text of poll.options)
      refuseBlockedWords(server, text, "options");
    const counted = JSON.stringify(blankPoll(id, poll));
    await tx.db
      .insertInto("polls")
      .values({ id, counted, countedAt: 0, isBehind: 0 })
      .execute();
    if (poll.closesAt) {
      const at = Date.parse(poll.closesAt);
      await scheduleJob(tx, "poll.close", { pollId: id }, { key: id, at });
    }
  },

  async load({ db, now }, messages, readerId) {
    const rows = await db
      .selectFrom("polls")
      .leftJoin("pollVotes", (join) =>
        join.onRef("pollId", "=", "polls.id").on("userId", "=", readerId ?? ""),
      )
      .selectAll("polls")
      .select("optionIds")
      .where(
        "id",
        "in",
        messages.map(({ id }) => id),
      )
      .execute();
    return new Map(
      rows.map((row) => {
        const mine = readerId ? parseChoices(row.optionIds ?? "[]") : undefined;
        return [row.id, { poll: { ...toPoll(row, now), mine } }];
      }),
    );
  },

  async remove(tx, ids) {
    await tx.db.deleteFrom("polls").where("id", "in", ids).execute();
    for (const id of ids) await cancelJob(tx, "poll.close", id);
  },
};
