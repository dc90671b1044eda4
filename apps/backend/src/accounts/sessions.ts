import { LIMITS, type Session } from "@bandstand/protocol";
import { v7 as newId } from "uuid";
import type { Tx } from "../db/Tx";
import { refuse } from "../failures";
import { toDevice } from "../realtime/topics";
import { hashToken, randomToken, type Secrets } from "../Secrets";

const ACCESS_LIFE_MS = 60 * 60 * 1000;

declare module "../hooks" {
  interface HookTypes {
    /** Someone is about to be signed in. Refuse to keep them out. */
    sessionStarting: (tx: Tx, userId: string) => Promise<void>;
    /** Runs while the sessions' rows still exist. */
    sessionsEnding: (
      tx: Tx,
      userId: string,
      deviceIds: string[],
    ) => Promise<void>;
  }
}

type TokenPair = Pick<Session, "accessToken" | "refreshToken">;

function storedForm(tokens: TokenPair, now: number) {
  return {
    accessHash: hashToken(tokens.accessToken),
    accessExpiresAt: now + ACCESS_LIFE_MS,
    refreshHash: hashToken(tokens.refreshToken),
    lastUsedAt: now,
  };
}

/** Signs a device in. Past the limit, it replaces the one that was used longest ago. */
export async function startSession(
  tx: Tx,
  userId: string,
  deviceName = "",
): Promise<Session> {
  for (const hook of tx.hooks.get("sessionStarting")) await hook(tx, userId);
  const others = await tx.db
    .selectFrom("sessions")
    .select("id")
    .where("userId", "=", userId)
    .orderBy("lastUsedAt", "desc")
    .orderBy("id", "desc")
    .execute();
  const surplus = others.slice(LIMITS.devicesPerUser - 1).map(({ id }) => id);
  await endSessions(tx, userId, surplus);

  const id = newId();
  const tokens = { accessToken: randomToken(), refreshToken: randomToken() };
  await tx.db
    .insertInto("sessions")
    .values({
      id,
      userId,
      deviceName,
      salt: "",
      createdAt: tx.now,
      ...storedForm(tokens, tx.now),
    })
    .execute();
  return { userId, deviceId: id, ...tokens };
}

/**
 * Rotates a session's tokens. A repeat gives the very same ones, so neither a
 * lost answer nor a request that arrives late can sign a device out.
 */
export async function refreshSession(
  tx: Tx,
  secrets: Secrets,
  refreshToken: string,
): Promise<Session> {
  const hash = hashToken(refreshToken);
  const session = await tx.db
    .selectFrom("sessions")
    .select(["id", "userId", "previousHash", "salt"])
    .where((eb) => eb.or({ refreshHash: hash, previousHash: hash }))
    .executeTakeFirst();
  if (!session) refuse("unauthorized");

  const salt = session.previousHash === hash ? session.salt : randomToken();
  const tokens = {
    accessToken: secrets.sign("access token", salt + refreshToken),
    refreshToken: secrets.sign("refresh token", salt + refreshToken),
  };
  await tx.db
    .updateTable("sessions")
    .set({ salt, previousHash: hash, ...storedForm(tokens, tx.now) })
    .where("id", "=", session.id)
    .execute();
  return { userId: session.userId, deviceId: session.id, ...tokens };
}

/** Signs out some of a user's devices, or all, and closes their sockets. Others' ids are ignored. */
export async function endSessions(
  tx: Tx,
  userId: string,
  deviceIds: readonly string[] | "all",
): Promise<void> {
  const sessions = await tx.db
    .selectFrom("sessions")
    .select("id")
    .where("userId", "=", userId)
    .execute();
  const ending = sessions
    .map(({ id }) => id)
    .filter((id) => deviceIds === "all" || deviceIds.includes(id));
  if (ending.length === 0) return;

  for (const hook of tx.hooks.get("sessionsEnding"))
    await hook(tx, userId, ending);
  await tx.db.deleteFrom("sessions").where("id", "in", ending).execute();
  tx.disconnect(ending.map(toDevice));
}
