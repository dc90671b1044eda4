import type { App } from "../app";
import { prepared } from "../db/prepared";
import { refuse } from "../failures";
import { hashToken } from "../Secrets";

const NOTE_USE_EVERY_MS = 5 * 60 * 1000;

export interface Caller {
  userId: string;
  /** The id of their session. */
  deviceId: string;
  /** Whether they have chosen a username. */
  signedUp: boolean;
}

export type Authenticate = (accessToken: string) => Promise<Caller>;

const findSession = prepared(
  (db, { accessHash, now }: { accessHash: string; now: number }) =>
    db
      .selectFrom("sessions")
      .innerJoin("users", "users.id", "sessions.userId")
      .select([
        "sessions.id",
        "userId",
        "lastUsedAt",
        "previousHash",
        "username",
      ])
      .where("accessHash", "=", accessHash)
      .where("accessExpiresAt", ">", now),
);

export async function authenticate(
  app: App,
  accessToken: string,
): Promise<Caller> {
  const now = app.clock.now();
  const accessHash = hashToken(accessToken);
  const [session] = await findSession(app, { accessHash, now });
  if (!session) refuse("unauthorized");

  // Using a new token proves that it arrived, so its refresh is not repeatable any more.
  if (session.previousHash || now - session.lastUsedAt > NOTE_USE_EVERY_MS) {
    app.background(
      app.write(({ db }) =>
        db
          .updateTable("sessions")
          .set({ lastUsedAt: now, previousHash: null })
          .where("accessHash", "=", accessHash)
          .execute(),
      ),
    );
  }
  const { id: deviceId, userId, username } = session;
  return { userId, deviceId, signedUp: username !== null };
}
