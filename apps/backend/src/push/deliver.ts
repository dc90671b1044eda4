import { randomUUID } from "node:crypto";
import type { Push, PushSwitch } from "@bandstand/protocol";
import { loadUsers } from "../accounts/users";
import type { App } from "../app";
import { groupBy } from "../collections";
import { statusOf } from "../presence/statuses";
import { toUser } from "../realtime/topics";
import { fill, fromNow, wordsFor } from "../words";
import type { Occasion } from "./notify";
import type { Relay } from "./Relay";

/** Asking again to be friends, or restarting a stream, is no news for this long. */
const REPEAT_AFTER_MS = 10 * 60 * 1000;

/** Those who have neither turned this kind off nor blocked the actor. */
function listeners(
  { db }: App,
  userIds: string[],
  { kind, actorId = "" }: Occasion,
) {
  const muting = (name: PushSwitch) =>
    db
      .selectFrom("pushMutes")
      .select("userId")
      .where("userId", "in", userIds)
      .where("name", "=", name);
  const blocking = db
    .selectFrom("friendships")
    .select("userId")
    .where((eb) => eb.and({ otherId: actorId, state: "blocked" }));
  return db
    .selectFrom("users")
    .select((eb) => [
      "id",
      "locale",
      eb("id", "not in", muting("preview")).as("wantsPreview"),
    ])
    .where("id", "in", userIds)
    .where("id", "!=", actorId)
    .where("id", "not in", muting(kind))
    .where("id", "not in", blocking)
    .execute();
}

async function mayDisturb(
  { services: { state } }: App,
  userId: string,
  { kind, actorId }: Occasion,
): Promise<boolean> {
  if ((await statusOf(state, userId)) === "busy") return false;
  if (kind !== "friendRequest" && kind !== "live") return true;
  return state.claim(`pushed:${kind}:${actorId}`, userId, "", REPEAT_AFTER_MS);
}

/** Sends to their sockets and subscriptions. People who get the same words share one event. */
export async function deliver(
  app: App,
  relay: Relay | undefined,
  userIds: string[],
  occasion: Occasion,
): Promise<void> {
  const { kind, wording = kind, place, eventId, preview } = occasion;
  const { actorId, startsAt } = occasion;
  const [actor] = await loadUsers(app, actorId ? [actorId] : []);
  const people = await listeners(app, userIds, occasion);
  const allowed = await Promise.all(
    people.map(({ id }) => mayDisturb(app, id, occasion)),
  );
  const alike = groupBy(
    people.filter((_, index) => allowed[index]),
    ({ locale, wantsPreview }) => `${locale} ${wantsPreview}`,
  );

  for (const readers of alike.values()) {
    const [{ locale, wantsPreview }] = readers;
    const words = wordsFor(locale).push[wording];
    const values = {
      ...occasion.values,
      name: actor?.displayName ?? "",
      when: startsAt ? fromNow(startsAt - app.now, locale) : "",
    };
    const push: Push = {
      id: randomUUID(),
      kind,
      topic: `${kind}:${place?.conversationId ?? eventId ?? actorId ?? ""}`,
      place,
      eventId,
      title: fill(words.title, values),
      body: wantsPreview && preview ? preview : fill(words.body, values),
    };
    const ids = readers.map(({ id }) => id);
    await app.announce(ids.map(toUser), { type: "push", push });
    await relay?.add(ids, push);
  }
}
