import { RATES, type Rate } from "@bandstand/protocol";
import type { Feature } from "../app";
import { toFlag } from "../db/database";
import type { Tx } from "../db/Tx";
import { hasBlocked } from "../friends/queries";
import { directContacts } from "../presence/acquaintances";
import { toUser } from "../realtime/topics";
import { editSealed, respondSealed, sendSealed } from "./messages";
import { getDm, listDms, pairKeyOf } from "./queries";
import { fileReport } from "./reports";
import { changeGroup, createDm } from "./rosters";

const ROSTER_RATE: Rate = { count: 20, periodMs: 60_000, burst: 40 };
const REPORT_RATE: Rate = { count: 10, periodMs: 3_600_000, burst: 10 };

/** A block from either side closes a pair's conversation, which stops typing, pins and calls too. */
async function followBlocks(
  tx: Tx,
  oneId: string,
  otherId: string,
): Promise<void> {
  const closed =
    (await hasBlocked(tx, oneId, otherId)) ||
    (await hasBlocked(tx, otherId, oneId));
  const pair = tx.db
    .selectFrom("dms")
    .select("conversationId")
    .where("pairKey", "=", pairKeyOf([oneId, otherId]));
  await tx.db
    .updateTable("conversations")
    .set({ closed: toFlag(closed) })
    .where("id", "in", pair)
    .execute();
}

export const dms: Feature = {
  register(app) {
    app.route("listDms", ({ userId }) => listDms(app, userId));
    app.route("getDm", ({ userId, input }) =>
      getDm(app, userId, input.conversationId),
    );
    app.route("createDm", async ({ userId, input }) => {
      await app.limit(`rosters:${userId}`, ROSTER_RATE);
      return app.write((tx) => createDm(tx, userId, input));
    });
    app.route("changeGroup", async ({ userId, input }) => {
      await app.limit(`rosters:${userId}`, ROSTER_RATE);
      return app.write((tx) => changeGroup(tx, userId, input));
    });
    app.route("reportDm", async ({ userId, input }) => {
      await app.limit(`reports:${userId}`, REPORT_RATE);
      const reportId = await app.write((tx) => fileReport(tx, userId, input));
      app.log.info({ reportId }, "Direct messages were reported");
    });

    app.command("dm.send", async ({ userId, peer, input }) => {
      await app.limit(`messages:${userId}`, RATES.messages);
      await app.write((tx) => sendSealed(tx, peer, input));
    });
    app.command("dm.edit", async ({ userId, input }) => {
      await app.limit(`edits:${userId}`, RATES.messages);
      await app.write((tx) => editSealed(tx, userId, input));
    });
    app.command("dm.respond", async ({ userId, input }) => {
      await app.limit(`reactions:${userId}`, RATES.messages);
      await app.write((tx) => respondSealed(tx, userId, input));
    });

    app.hooks.add("friendshipChanged", followBlocks);
    app.hooks.add("keysChanged", async (tx, userId) =>
      (await directContacts(tx, userId)).map(toUser),
    );
  },
};
