import { setImmediate as nextTurn } from "node:timers/promises";
import { serverIdsOf } from "../access";
import { withPassword } from "../accounts/credentials";
import { endSessions } from "../accounts/sessions";
import type { App, Feature } from "../app";
import type { Scope, Tx } from "../db/Tx";
import { refuse } from "../failures";
import { removeFriend } from "../friends/friendships";
import { friendshipsOf } from "../friends/queries";
import type { RouteCall } from "../http/Router";
import { scheduleJob } from "../jobs/schedule";
import { removeMember } from "../members/membership";
import { redeemProviderToken, userKnownAs } from "../provider/tickets";
import { forgetFormerSigners, purge } from "./purge";

/** Leaves moderators time for open reports, and backups time to age out within 30 days. */
const PURGE_AFTER_MS = 7 * 24 * 60 * 60 * 1000;

const markOf = ({ secrets }: App, userId: string): string =>
  secrets.sign("deleted account", userId);

async function isDeleted({ db }: Scope, mark: string): Promise<boolean> {
  const row = await db
    .selectFrom("deletions")
    .select("mark")
    .where("mark", "=", mark)
    .executeTakeFirst();
  return !!row;
}

/** They leave their servers and friends at once, so that nothing new can be handed to them. */
async function markForDeletion(
  tx: Tx,
  userId: string,
  mark: string,
): Promise<void> {
  const joined = await serverIdsOf(tx.db, userId).select("ownerId").execute();
  if (joined.some(({ ownerId }) => ownerId === userId)) refuse("owns_servers");

  await tx.db
    .insertInto("deletions")
    .values({ mark })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await endSessions(tx, userId, "all");
  for (const { serverId } of joined) await removeMember(tx, serverId, userId);
  for (const { otherId } of await friendshipsOf(tx, userId))
    await removeFriend(tx, userId, otherId);
  await scheduleJob(
    tx,
    "account.purge",
    { userId },
    { key: userId, at: tx.now + PURGE_AFTER_MS },
  );
}

async function deleteAccount(
  app: App,
  { userId, input: { password, providerToken } }: RouteCall<"deleteAccount">,
): Promise<void> {
  const mark = (tx: Tx) => markForDeletion(tx, userId, markOf(app, userId));
  if (!providerToken)
    return withPassword(
      app,
      userId,
      password ?? refuse("password_missing", "password"),
      mark,
    );

  const { identity, afresh } = await redeemProviderToken(app, providerToken);
  if (!afresh) refuse("sign_in_unfinished");
  if ((await userKnownAs(app, identity)) !== userId) refuse("sign_in_mismatch");
  await app.write(mark);
}

export const deletion: Feature = {
  register(app) {
    app.route("deleteAccount", (call) => deleteAccount(app, call));
    app.route("wasDeleted", async ({ input }) => ({
      deleted: await isDeleted(app, markOf(app, input.userId)),
    }));
    app.hooks.add("sessionStarting", async (tx, userId) => {
      if (await isDeleted(tx, markOf(app, userId))) refuse("account_deleted");
    });

    app.jobs.handle("account.purge", ({ userId }, { signal }) =>
      purge(app, userId, signal),
    );
    app.jobs.every("signers.sweep", PURGE_AFTER_MS, () =>
      forgetFormerSigners(app),
    );
    app.jobs.handle("database.scrub", async () => {
      // No transaction is open between turns.
      await nextTurn();
      app.services.database.scrub?.();
    });
  },
};
