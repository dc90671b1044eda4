import { randomUUID } from "node:crypto";
import { MAX_LINKED_ACCOUNTS, type LinkedAccount } from "@bandstand/protocol";
import type { App } from "../app";
import type { Scope, Tx } from "../db/Tx";
import { refuse } from "../failures";
import { toUser } from "../realtime/topics";
import type { LinkedAccountRow } from "./tables";

const PURPOSE = "linked account";

export interface Credentials {
  /** An access token, a personal token or a stream's whole address. */
  secret: string;
  refreshToken?: string;
  expiresAt?: number;
}

export interface Identity {
  externalId: string;
  name: string;
  address?: string;
}

export function seal({ secrets }: App, credentials: Credentials): string {
  return secrets.encrypt(PURPOSE, JSON.stringify(credentials));
}

export function credentialsOf(app: App, row: LinkedAccountRow): Credentials {
  return JSON.parse(
    app.secrets.decrypt(PURPOSE, row.credentials),
  ) as Credentials;
}

export function describeAccount(row: LinkedAccountRow): LinkedAccount {
  const { id, provider, name, address, status } = row;
  const scopes = row.scopes.split(" ").filter(Boolean);
  return { id, provider, name, address, scopes, status };
}

export function linkedAccountsOf(
  { db }: Scope,
  userId: string,
): Promise<LinkedAccountRow[]> {
  return db
    .selectFrom("linkedAccounts")
    .selectAll()
    .where("userId", "=", userId)
    .orderBy("createdAt")
    .orderBy("id")
    .execute();
}

/** Someone else's account is as good as absent. */
export async function ownLinkedAccount(
  { db }: Scope,
  userId: string,
  accountId: string,
): Promise<LinkedAccountRow> {
  const row = await db
    .selectFrom("linkedAccounts")
    .selectAll()
    .where("id", "=", accountId)
    .where("userId", "=", userId)
    .executeTakeFirst();
  return row ?? refuse("not_found");
}

/** Stores an account. One that is linked already keeps its id, and is `ok` again. */
export function linkAccount(
  app: App,
  account: Identity & { userId: string; provider: string; scopes?: string[] },
  credentials: Credentials,
): Promise<LinkedAccount> {
  const { userId, provider, externalId } = account;
  const renewed = {
    name: account.name,
    address: account.address ?? null,
    scopes: account.scopes?.join(" ") ?? "",
    credentials: seal(app, credentials),
    status: "ok" as const,
  };
  return app.write(async (tx) => {
    const id = randomUUID();
    const row = await tx.db
      .insertInto("linkedAccounts")
      .values({
        ...renewed,
        id,
        userId,
        provider,
        externalId,
        createdAt: tx.now,
      })
      .onConflict((same) =>
        same.columns(["userId", "provider", "externalId"]).doUpdateSet(renewed),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    const all = await linkedAccountsOf(tx, userId);
    if (all.length > MAX_LINKED_ACCOUNTS) refuse("too_many_linked_accounts");
    tx.announce(toUser(userId), { type: "linked.update" });
    return describeAccount(row);
  });
}

/** Changes an account, unless it has been renewed or removed since `row` was read. */
export async function changeAccount(
  tx: Tx,
  row: LinkedAccountRow,
  change: Partial<Pick<LinkedAccountRow, "credentials" | "status">>,
): Promise<void> {
  await tx.db
    .updateTable("linkedAccounts")
    .set(change)
    .where("id", "=", row.id)
    .where("credentials", "=", row.credentials)
    .execute();
  if (change.status) tx.announce(toUser(row.userId), { type: "linked.update" });
}

export async function unlinkAccount(
  tx: Tx,
  userId: string,
  accountId: string,
): Promise<void> {
  const row = await ownLinkedAccount(tx, userId, accountId);
  for (const hook of tx.hooks.get("unlinking")) await hook(tx, row);
  await tx.db.deleteFrom("linkedAccounts").where("id", "=", row.id).execute();
  tx.announce(toUser(userId), { type: "linked.update" });
}

declare module "../hooks" {
  interface HookTypes {
    /** Runs before a linked account's row is deleted, and may refuse. */
    unlinking: (tx: Tx, account: LinkedAccountRow) => void | Promise<void>;
  }
}
