import { randomUUID } from "node:crypto";
import { befriend } from "@bandstand/dev-host";
import { expect, test } from "vitest";
import { caughtUp, DAY_MS, expectRefusal } from "../helpers";
import { GAME_NIGHT, MINUTE_MS, startPlanning } from "./helpers";

const pushesTo = (user) =>
  user
    .heard("push")
    .map(({ push }) => push)
    .filter(({ kind }) => kind === "event");

/** Sockets do not outlive a leap of the clock, so reminders are read where they are handed over. */
function watchNews(host) {
  const news = [];
  host.app.hooks.add(
    "notify",
    async (userIds, { wording = "reminder", startsAt }) => {
      news.push({
        wording,
        userIds: [...userIds].sort(),
        startsAt: new Date(startsAt).toISOString(),
      });
    },
  );
  return news;
}

async function remindersDue({ db }) {
  const jobs = await db
    .selectFrom("jobs")
    .select("runAt")
    .where("kind", "=", "event.remind")
    .execute();
  return jobs.map(({ runAt }) => new Date(runAt).toISOString());
}

test("answers are counted and named live, and each person has one", async () => {
  const { ada, ben, plan, serverId } = await startPlanning();
  const { id: eventId } = await plan({ location: "The Crown" });
  await ben.api.answerEvent({ eventId, answer: "going" });
  await ada.hears("event.update", ({ event }) => event.counts.going === 2);
  await ben.api.answerEvent({ eventId, answer: "maybe" });

  const { event } = await ada.hears(
    "event.update",
    (update) => update.event.counts.maybe === 1,
  );
  expect(event).toMatchObject({
    counts: { going: 1, maybe: 1, no: 0 },
    goingIds: [ada.id],
  });
  expect(await ben.api.listEvents({ serverId })).toEqual({ events: [event] });
  expect(
    (await ada.api.listRsvps({ eventId, answer: "maybe" })).users,
  ).toMatchObject([{ id: ben.id }]);
  expect(await ben.api.getCalendar()).toMatchObject({
    events: [event],
    rsvps: [{ eventId, answer: "maybe" }],
  });

  await ben.api.leaveServer({ serverId });
  expect((await ada.api.getEvent({ eventId })).counts.maybe).toBe(0);
  expect(await ben.api.getCalendar()).toMatchObject({ events: [], rsvps: [] });
});

test("bad events are refused by field, and store nothing", async () => {
  const { ada, plan, serverId, general } = await startPlanning();
  for (const [changes, code, field] of [
    [{ endsAt: "2027-03-27T18:59:00Z" }, "end_before_start", "endsAt"],
    [{ endsAt: GAME_NIGHT.startsAt }, "end_before_start", "endsAt"],
    [{ endsAt: "2029-01-01T00:00:00Z" }, "lasts_too_long", "endsAt"],
    [
      { endsAt: "2027-04-27T00:00:00Z", repeat: "weekly" },
      "event_overlaps_itself",
      "endsAt",
    ],
    [{ startsAt: "0001-01-01T00:00:00Z" }, "time_out_of_range", "startsAt"],
    [
      { startsAt: "2027-03-01T10:00:00Z", endsAt: "2027-03-01T11:00:00Z" },
      "event_in_past",
      "startsAt",
    ],
    [{ timeZone: "Mars/Olympus" }, "time_zone_unknown", "timeZone"],
    [{ title: " " }, "title_length", "title"],
    [{ voiceChannelId: general }, "event_room_unknown", "voiceChannelId"],
    [
      { voiceChannelId: general, location: "The Crown" },
      "event_two_places",
      "location",
    ],
  ]) {
    await expectRefusal(plan(changes), code, { field });
  }
  expect(await ada.api.listEvents({ serverId })).toEqual({ events: [] });
});

test("a repeated request makes one event, and a server holds a hundred", async () => {
  const { ada, ben, plan, serverId } = await startPlanning();
  const id = randomUUID();
  expect(await plan({ id })).toEqual(await plan({ id }));
  await expectRefusal(
    ben.api.createEvent({ ...GAME_NIGHT, id, serverId }),
    "event_id_taken",
  );
  await Promise.all(Array.from({ length: 99 }, () => plan()));
  await expectRefusal(plan(), "event_limit");
  await ada.api.cancelEvent({ eventId: id });
  await plan();
});

test("those who answered are told of a new time and of a cancellation, and nobody else is", async () => {
  const { host, ada, ben, plan, serverId } = await startPlanning();
  const cleo = await host.person("Cleo");
  await cleo.api.joinServer({ serverId });
  const { id: eventId } = await plan({ location: "The Crown" });
  await ben.api.answerEvent({ eventId, answer: "no" });

  await ada.api.editEvent({ eventId, description: "Bring snacks" });
  expect(
    await ada.api.editEvent({ eventId, startsAt: "2027-03-27T20:00:00Z" }),
  ).toMatchObject({
    description: "Bring snacks",
    location: "The Crown",
    changedAt: expect.any(String),
  });
  await ada.api.cancelEvent({ eventId });
  await ben.hears("push", ({ push }) => /cancel/i.test(push.title + push.body));
  expect(pushesTo(ben)).toMatchObject([{ eventId }, { eventId }]);
  await Promise.all([ada, cleo].map(caughtUp));
  expect([ada, cleo].flatMap(pushesTo)).toEqual([]);

  await expectRefusal(
    ben.api.answerEvent({ eventId, answer: "going" }),
    "event_cancelled",
  );
  expect(await ben.api.listEvents({ serverId })).toEqual({ events: [] });
  expect(await remindersDue(host)).toEqual([]);
});

test("a reminder survives a restart, spares those who said no, and follows the clock change", async () => {
  const { host, ada, ben, plan, clock, serverId } = await startPlanning();
  const cleo = await host.person("Cleo");
  await cleo.api.joinServer({ serverId });
  const { id: eventId } = await plan({ repeat: "weekly" });
  await ben.api.answerEvent({ eventId, answer: "maybe" });
  await cleo.api.answerEvent({ eventId, answer: "no" });

  await host.restart(() => clock.advance(44 * MINUTE_MS));
  const news = watchNews(host);
  await expect
    .poll(() => {
      clock.advance(10_000);
      return remindersDue(host);
    })
    .toEqual(["2027-04-03T17:45:00.000Z"]);
  await expect
    .poll(() => news)
    .toEqual([
      {
        wording: "reminder",
        userIds: [ada.id, ben.id].sort(),
        startsAt: GAME_NIGHT.startsAt,
      },
    ]);

  await ada.api.cancelEvent({ eventId, startsAt: "2027-04-03T18:00:00Z" });
  expect(await remindersDue(host)).toEqual(["2027-04-10T17:45:00.000Z"]);
  await expectRefusal(
    ada.api.cancelEvent({ eventId, startsAt: "2027-04-10T19:00:00Z" }),
    "event_date_unknown",
  );
});

test("an event that ended while the host was down takes no more answers", async () => {
  const { host, ben, plan, clock, serverId } = await startPlanning();
  const { id: eventId } = await plan();
  await host.restart(() => clock.advance(DAY_MS));
  await expect.poll(() => remindersDue(host)).toEqual([]);
  await expectRefusal(
    ben.api.answerEvent({ eventId, answer: "going" }),
    "event_over",
  );
  expect(await ben.api.listEvents({ serverId })).toEqual({ events: [] });
});

test("an event among friends is seen by the invited alone, for as long as they are", async () => {
  const { host, ada, ben, plan } = await startPlanning();
  const cleo = await host.person("Cleo");
  await befriend(ada, cleo);
  await expectRefusal(
    plan({ serverId: null, inviteeIds: [ben.id] }),
    "invitee_not_friend",
  );
  const { id: eventId } = await plan({ serverId: null, inviteeIds: [cleo.id] });

  await cleo.hears("push", ({ push }) => push.eventId === eventId);
  expect(await cleo.api.getCalendar()).toMatchObject({
    events: [{ id: eventId, inviteeIds: [cleo.id] }],
    rsvps: [],
  });
  await expectRefusal(
    cleo.api.editEvent({ eventId, title: "Mine" }),
    "forbidden",
  );
  for (const route of [
    "getEvent",
    "exportEvent",
    "answerEvent",
    "listRsvps",
    "editEvent",
    "cancelEvent",
  ]) {
    await expectRefusal(
      ben.api[route]({ eventId, answer: "going" }),
      "not_found",
    );
  }
  await caughtUp(ben);
  expect(ben.heard("event.update")).toEqual([]);

  await befriend(ada, ben);
  await ada.api.editEvent({ eventId, inviteeIds: [ben.id] });
  await cleo.hears("event.remove");
  await expectRefusal(cleo.api.getEvent({ eventId }), "not_found");

  await ben.api.setBlocked({ userId: ada.id, blocked: true });
  await expectRefusal(ben.api.getEvent({ eventId }), "not_found");
  expect((await ada.api.getEvent({ eventId })).inviteeIds).toEqual([]);
});

test("an event is shared as a card in its own server only", async () => {
  const { ada, ben, plan, general } = await startPlanning();
  const { id: eventId } = await plan();
  await ben.say(general, "", { eventId });
  expect(
    (await ada.api.listMessages({ conversationId: general })).messages,
  ).toMatchObject([{ eventId }]);

  const secret = await plan({ serverId: null });
  await expectRefusal(
    ada.say(general, "", { eventId: secret.id }),
    "not_found",
  );
});
