import {
  RATES,
  RESET_PASSWORD_PATH,
  type Rate,
  type RouteAnswer,
} from "@bandstand/protocol";
import type { App } from "../app";
import type { Scope, Tx } from "../db/Tx";
import { refuse } from "../failures";
import type { RouteCall } from "../http/Router";
import { sendMail } from "../mail";
import { hashToken, randomToken } from "../Secrets";
import { hashPassword, passwordMatches } from "./passwords";
import { endSessions } from "./sessions";
import { announceAccount, findByEmail, loadAccount } from "./users";

const HOUR_MS = 60 * 60 * 1000;
const RESET_LINK_LIFE_MS = HOUR_MS;
const RESETS_PER_ADDRESS: Rate = { count: 20, periodMs: HOUR_MS, burst: 20 };
const MAILS_PER_ACCOUNT: Rate = { count: 3, periodMs: HOUR_MS, burst: 3 };

async function passwordHashOf({ db }: Scope, userId: string) {
  const user = await db
    .selectFrom("users")
    .select("passwordHash")
    .where("id", "=", userId)
    .executeTakeFirst();
  return user?.passwordHash;
}

/** Runs an action for someone who has typed their password again. */
export async function withPassword<T>(
  app: App,
  userId: string,
  password: string,
  action: (tx: Tx) => Promise<T>,
): Promise<T> {
  await app.limit(`password-checks:${userId}`, RATES.failedSignIns);
  const checked = await passwordHashOf(app, userId);
  const isRight = await passwordMatches(checked, password);
  return app.write(async (tx) => {
    // It may have been changed while it was being checked.
    if (!isRight || (await passwordHashOf(tx, userId)) !== checked)
      refuse("password_wrong", "password");
    return action(tx);
  });
}

/** Reset links were for the login as it was, so they end with it. */
async function changeLogin(
  { db }: Tx,
  userId: string,
  login: { email: string } | { passwordHash: string },
): Promise<void> {
  await db.updateTable("users").set(login).where("id", "=", userId).execute();
  await db.deleteFrom("resetLinks").where("userId", "=", userId).execute();
}

export async function changePassword(
  app: App,
  { userId, deviceId, input }: RouteCall<"changePassword">,
): Promise<void> {
  await app.limit(`password-changes:${userId}`, RATES.failedSignIns);
  const passwordHash = await hashPassword(input.newPassword);
  await withPassword(app, userId, input.password, async (tx) => {
    await changeLogin(tx, userId, { passwordHash });
    const others = await tx.db
      .selectFrom("sessions")
      .select("id")
      .where("userId", "=", userId)
      .where("id", "!=", deviceId)
      .execute();
    await endSessions(
      tx,
      userId,
      others.map(({ id }) => id),
    );
  });
  sendMail(app, await loadAccount(app, userId), "passwordChanged");
}

export async function changeEmail(
  app: App,
  { userId, input: { email, password } }: RouteCall<"changeEmail">,
): Promise<void> {
  const before = await loadAccount(app, userId);
  await withPassword(app, userId, password, async (tx) => {
    const holder = await findByEmail(tx, email);
    if (holder && holder.id !== userId) refuse("email_taken", "email");
    await changeLogin(tx, userId, { email });
    await announceAccount(tx, userId);
  });
  if (email !== before.email) sendMail(app, before, "emailChanged", { email });
}

/** Gives the link's path on the host. */
export async function issueResetLink(
  { db, now }: Tx,
  userId: string,
): Promise<string> {
  const token = randomToken();
  await db.deleteFrom("resetLinks").where("expiresAt", "<=", now).execute();
  await db
    .insertInto("resetLinks")
    .values({
      tokenHash: hashToken(token),
      userId,
      expiresAt: now + RESET_LINK_LIFE_MS,
    })
    .execute();
  return `${RESET_PASSWORD_PATH}?token=${token}`;
}

async function mailResetLink(app: App, email: string): Promise<void> {
  const user = await findByEmail(app, email);
  if (!user) return;
  const path = await app.write((tx) => issueResetLink(tx, user.id));
  const link = new URL(path, app.settings.PUBLIC_URL).href;
  sendMail(app, await loadAccount(app, user.id), "reset", { link });
}

/** Nothing that the caller waits for depends on whether the address has an account. */
export async function requestPasswordReset(
  app: App,
  { input, request }: RouteCall<"requestPasswordReset">,
): Promise<void> {
  if (!app.services.mailer) refuse("mail_not_set_up");
  await app.limit(`resets:${request.ip}`, RESETS_PER_ADDRESS);
  await app.limit(`reset-mails:${input.email}`, MAILS_PER_ACCOUNT);
  app.background(mailResetLink(app, input.email));
}

export async function resetPassword(
  app: App,
  { input, request }: RouteCall<"resetPassword">,
): Promise<RouteAnswer<"resetPassword">> {
  await app.limit(`resets:${request.ip}`, RESETS_PER_ADDRESS);
  const passwordHash = await hashPassword(input.newPassword);
  const account = await app.write(async (tx) => {
    const link = await tx.db
      .deleteFrom("resetLinks")
      .where("tokenHash", "=", hashToken(input.token))
      .where("expiresAt", ">", tx.now)
      .returning("userId")
      .executeTakeFirst();
    const { userId } = link ?? refuse("reset_link_invalid");
    await changeLogin(tx, userId, { passwordHash });
    await endSessions(tx, userId, "all");
    return loadAccount(tx, userId);
  });
  sendMail(app, account, "passwordChanged");
  return { userId: account.id };
}
