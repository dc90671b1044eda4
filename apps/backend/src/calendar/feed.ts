import { API_PREFIX, ROUTES, type RsvpAnswer } from "@bandstand/protocol";
import type { App } from "../app";
import type { Tx } from "../db/Tx";
import { refuse } from "../failures";
import { hashToken, randomToken } from "../Secrets";
import { loadCalendar } from "./calendar";
import { writeIcs } from "./ics";

const PURPOSE = "calendar feed";
const FEED_READ_RATE = { count: 30, periodMs: 60_000, burst: 30 };

const pathOf = (token: string): string =>
  API_PREFIX + ROUTES.readCalendarFeed.path.replace(":token", token);

export async function feedPathOf(
  { db, secrets }: App,
  userId: string,
): Promise<string | null> {
  const feed = await db
    .selectFrom("calendarFeeds")
    .select("encryptedToken")
    .where("userId", "=", userId)
    .executeTakeFirst();
  return feed ? pathOf(secrets.decrypt(PURPOSE, feed.encryptedToken)) : null;
}

export async function revokeFeed({ db }: Tx, userId: string): Promise<void> {
  await db.deleteFrom("calendarFeeds").where("userId", "=", userId).execute();
}

export async function createFeed(
  { secrets }: App,
  tx: Tx,
  userId: string,
): Promise<string> {
  const token = randomToken();
  await revokeFeed(tx, userId);
  await tx.db
    .insertInto("calendarFeeds")
    .values({
      userId,
      tokenHash: hashToken(token),
      encryptedToken: secrets.encrypt(PURPOSE, token),
    })
    .execute();
  return pathOf(token);
}

export async function readFeed(app: App, token: string): Promise<string> {
  const { userId } =
    (await app.db
      .selectFrom("calendarFeeds")
      .select("userId")
      .where("tokenHash", "=", hashToken(token))
      .executeTakeFirst()) ?? refuse("not_found");
  await app.limit(`feed:${userId}`, FEED_READ_RATE);
  // The address stands in for a sign-in, so it stops for a suspended or deleted account.
  await app.write(async (tx) => {
    for (const hook of tx.hooks.get("sessionStarting")) await hook(tx, userId);
  });

  const { entries, events, rsvps } = await loadCalendar(app, userId);
  const answered = (answer: RsvpAnswer) =>
    rsvps
      .filter((rsvp) => rsvp.answer === answer)
      .map(({ eventId }) => eventId);
  const tentativeIds = answered("maybe");
  const attended = new Set([...answered("going"), ...tentativeIds]);
  return writeIcs(app, userId, {
    events: events.filter(({ id }) => attended.has(id)),
    entries,
    tentativeIds,
    isFeed: true,
  });
}
