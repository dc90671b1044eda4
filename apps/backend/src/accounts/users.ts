import {
  EVERYONE,
  type Account,
  type CheckedInput,
  type User,
} from "@bandstand/protocol";
import { v7 as newId } from "uuid";
import { prepared, type OfUser, type WithIds } from "../db/prepared";
import type { Scope, Tx } from "../db/Tx";
import { refuse } from "../failures";
import { requirePicture } from "../pictures/pictures";
import { toUser } from "../realtime/topics";

declare module "../hooks" {
  interface HookTypes {
    /** Someone's names or avatar changed. Gives the topics that should hear of it. */
    userChanged: (tx: Tx, user: User) => Promise<string[]>;
  }
}

export function findByEmail(
  { db }: Scope,
  email: string,
): Promise<{ id: string; passwordHash: string | null } | undefined> {
  return db
    .selectFrom("users")
    .select(["id", "passwordHash"])
    .where("email", "=", email)
    .executeTakeFirst();
}

export async function createUser(
  tx: Tx,
  login: { email: string | null; passwordHash: string | null },
): Promise<string> {
  if (login.email && (await findByEmail(tx, login.email)))
    refuse("email_taken", "email");
  const id = newId();
  await tx.db
    .insertInto("users")
    .values({ id, ...login, createdAt: tx.now })
    .execute();
  return id;
}

const readUsers = prepared((db, { ids }: WithIds) =>
  db
    .selectFrom("users")
    .select(["id", "username", "displayName", "avatarUrl"])
    .where("id", "in", ids)
    .where("username", "is not", null)
    .$narrowType<{ username: string }>(),
);

/** What anyone may see of these people. Unknown ids are left out. */
export async function loadUsers(
  scope: Scope,
  ids: readonly string[],
): Promise<User[]> {
  return ids.length === 0 ? [] : readUsers(scope, { ids });
}

const readAccount = prepared((db, { userId }: OfUser) =>
  db
    .selectFrom("users")
    .select(["id", "username", "displayName", "avatarUrl", "email", "bio"])
    .select(["locale", "theme", "textPercent", "plan", "identityPublicKey"])
    .where("id", "=", userId),
);

export async function loadAccount(
  scope: Scope,
  userId: string,
): Promise<Account> {
  const [row] = await readAccount(scope, { userId });
  const { username, textPercent, ...rest } = row ?? refuse("unauthorized");
  return { ...rest, username: username ?? "", textScale: textPercent / 100 };
}

/** Tells a user's devices of a change to their row. */
export async function announceAccount(
  tx: Tx,
  userId: string,
): Promise<Account> {
  const account = await loadAccount(tx, userId);
  tx.announce(toUser(userId), { type: "account.update", account });
  return account;
}

export async function isUsernameFree(
  { db }: Scope,
  username: string,
): Promise<boolean> {
  const holder = await db
    .selectFrom("users")
    .select("id")
    .where("username", "=", username)
    .executeTakeFirst();
  return !holder && username !== EVERYONE;
}

export async function updateAccount(
  tx: Tx,
  userId: string,
  { textScale, ...changes }: CheckedInput<"updateAccount">,
): Promise<Account> {
  const before = await loadAccount(tx, userId);
  const { username = before.username, avatarUrl = before.avatarUrl } = changes;
  const displayName = changes.displayName ?? (before.displayName || username);
  if (username !== before.username && !(await isUsernameFree(tx, username))) {
    refuse("username_taken", "username");
  }
  await requirePicture(tx, changes.avatarUrl, "avatarUrl");

  const textPercent = Math.round((textScale ?? before.textScale) * 100);
  await tx.db
    .updateTable("users")
    .set({ ...changes, displayName, textPercent })
    .where("id", "=", userId)
    .execute();

  if (
    username !== before.username ||
    displayName !== before.displayName ||
    avatarUrl !== before.avatarUrl
  ) {
    const user = { id: userId, username, displayName, avatarUrl };
    const audience = [toUser(userId)];
    for (const hook of tx.hooks.get("userChanged"))
      audience.push(...(await hook(tx, user)));
    tx.announce(audience, { type: "user.update", user });
  }
  return announceAccount(tx, userId);
}
