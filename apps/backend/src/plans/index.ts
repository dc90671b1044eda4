import { GIB, type Plan, type Rate } from "@bandstand/protocol";
import { spendCode } from "../accounts/codes";
import { announceAccount } from "../accounts/users";
import type { Feature } from "../app";
import type { Scope, Tx } from "../db/Tx";
import { announceStorage } from "../files/storage";
import { cancelJob, scheduleJob } from "../jobs/schedule";
import { toInstant } from "../services/clock";

const DAY_MS = 24 * 60 * 60 * 1000;
const CODES_TRIED: Rate = { count: 10, periodMs: 60_000, burst: 10 };

declare module "../jobs/schedule" {
  interface Jobs {
    "plan.lapse": { userId: string };
  }
}

async function endOfTerm(
  { db }: Scope,
  userId: string,
): Promise<number | null> {
  const term = await db
    .selectFrom("planTerms")
    .select("endsAt")
    .where("userId", "=", userId)
    .executeTakeFirst();
  return term?.endsAt ?? null;
}

/** Every limit reads the plan when it is checked, so this applies at once. */
async function setPlan(tx: Tx, userId: string, plan: Plan): Promise<void> {
  await tx.db
    .updateTable("users")
    .set({ plan })
    .where("id", "=", userId)
    .execute();
  await announceAccount(tx, userId);
  await announceStorage(tx, userId);
}

async function redeem(tx: Tx, userId: string, code: string): Promise<void> {
  const { days } = await spendCode(tx, "plan", code, "code");
  const from = Math.max(tx.now, (await endOfTerm(tx, userId)) ?? 0);
  const endsAt = from + days * DAY_MS;
  await tx.db
    .insertInto("planTerms")
    .values({ userId, endsAt })
    .onConflict((conflict) => conflict.column("userId").doUpdateSet({ endsAt }))
    .execute();
  await scheduleJob(tx, "plan.lapse", { userId }, { key: userId, at: endsAt });
  await setPlan(tx, userId, "paid");
}

async function endPlan(tx: Tx, userId: string): Promise<void> {
  await tx.db.deleteFrom("planTerms").where("userId", "=", userId).execute();
  await cancelJob(tx, "plan.lapse", userId);
  await setPlan(tx, userId, "free");
}

export const plans: Feature = {
  register(app) {
    const termOf = async (userId: string) => ({
      endsAt: toInstant(await endOfTerm(app, userId)),
      paidQuotaBytes: app.settings.PAID_QUOTA_GB * GIB,
    });
    app.route("getPlan", ({ userId }) => termOf(userId));
    app.route("redeemPlanCode", async ({ userId, input }) => {
      await app.limit(`plan-codes:${userId}`, CODES_TRIED);
      await app.write((tx) => redeem(tx, userId, input.code));
      return termOf(userId);
    });
    app.route("endPlan", ({ userId }) =>
      app.write((tx) => endPlan(tx, userId)),
    );

    app.jobs.handle("plan.lapse", ({ userId }) =>
      app.write(async (tx) => {
        // Another code may have been redeemed since this fell due.
        const endsAt = (await endOfTerm(tx, userId)) ?? Infinity;
        if (endsAt <= tx.now) await endPlan(tx, userId);
      }),
    );
    app.hooks.add("purging", (tx, userId) =>
      cancelJob(tx, "plan.lapse", userId),
    );
  },
};
