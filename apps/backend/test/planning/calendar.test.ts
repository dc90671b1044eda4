import { randomUUID } from "node:crypto";
import { instantOf, occurrencesOf } from "@bandstand/protocol/schedule";
import ICAL from "ical.js";
import { expect, test } from "vitest";
import { describeZone } from "../../src/calendar/ics";
import { caughtUp, expectRefusal } from "../helpers";
import { GAME_NIGHT, startPlanning } from "./helpers";

const TRIP = {
  title: "Hut trip",
  allDay: true,
  startsAt: "2027-04-02T00:00:00.000Z",
  endsAt: "2027-04-05T00:00:00.000Z",
};

/** By Thunderbird's parser, which knows a time zone only from the file itself. */
function readBack(ics: string) {
  return new ICAL.Component(ICAL.parse(ics))
    .getAllSubcomponents("vevent")
    .map((component) => new ICAL.Event(component));
}

function timesIn(event, count: number) {
  const starts = event.iterator();
  return Array.from({ length: count }, () => {
    const { startDate, endDate } = event.getOccurrenceDetails(starts.next());
    return {
      start: startDate.toUnixTime() * 1000,
      end: endDate.toUnixTime() * 1000,
    };
  });
}

test("entries reach their owner's other devices, and nobody else", async () => {
  const { host, ada, ben } = await startPlanning();
  const laptop = await host.anotherDevice(ada);
  const entryId = randomUUID();
  await ada.api.saveCalendarEntry({ entryId, ...TRIP });
  const entry = await ada.api.saveCalendarEntry({
    entryId,
    ...TRIP,
    title: "Long hut trip",
  });
  await laptop.hears(
    "entry.update",
    (update) => update.entry.title === entry.title,
  );
  await caughtUp(ben);
  expect(ben.heard("entry.update")).toEqual([]);

  await ben.api.saveCalendarEntry({ entryId, ...TRIP });
  await ben.api.deleteCalendarEntry({ entryId });
  await expectRefusal(
    ada.api.saveCalendarEntry({
      entryId,
      ...TRIP,
      endsAt: "2027-04-01T00:00:00Z",
    }),
    "end_before_start",
    { field: "endsAt" },
  );
  expect((await ada.api.getCalendar()).entries).toEqual([entry]);

  await ada.api.deleteCalendarEntry({ entryId });
  await laptop.hears("entry.remove");
  expect((await ada.api.getCalendar()).entries).toEqual([]);
});

test("another parser reads a year of each kind of series with the same times", async () => {
  const { ada, plan } = await startPlanning();
  for (const timeZone of [
    "Europe/London",
    "America/New_York",
    "Australia/Lord_Howe",
    "Asia/Calcutta",
    "Asia/Kolkata",
    "UTC",
  ]) {
    for (const [repeat, day, count] of [
      ["weekly", "2027-03-27", 53],
      ["monthly", "2027-04-12", 12],
      ["monthly", "2027-03-31", 12],
      ["monthlyWeekday", "2027-04-09", 12],
      ["monthlyWeekday", "2027-04-30", 12],
    ]) {
      const startsAt = instantOf(`${day}T19:00`, timeZone);
      const endsAt = instantOf(`${day}T22:00`, timeZone);
      const whole = await plan({ repeat, timeZone, startsAt, endsAt });
      const [, , third] = occurrencesOf(whole, 0, Infinity, 3);
      const event = await ada.api.cancelEvent({
        eventId: whole.id,
        startsAt: new Date(third.start).toISOString(),
      });
      const [read] = readBack(
        (await ada.api.exportEvent({ eventId: event.id })).ics,
      );
      expect(
        timesIn(read, count),
        `${repeat} from ${day} in ${timeZone}`,
      ).toEqual(occurrencesOf(event, 0, Infinity, count));
    }
  }
});

test("every time zone that a device can name has a description", () => {
  const lacking = Intl.supportedValuesOf("timeZone").filter(
    (zone) => !describeZone(zone)?.includes(`TZID:${zone}\r\n`),
  );
  expect(lacking).toEqual([]);
});

test("what people type stays text in a file", async () => {
  const { ada, plan } = await startPlanning();
  const event = await plan({
    title: `Dice; "cards", \\n and ${"🎲".repeat(30)}\r\nEND:VEVENT\r\nBEGIN:VEVENT`,
    description: "One\nATTENDEE:mailto:x@example.test\nEND:VCALENDAR",
    location: "The Crown, 1; High St",
  });
  const { ics } = await ada.api.exportEvent({ eventId: event.id });
  const [read, ...others] = readBack(ics);
  expect(others).toEqual([]);
  expect([
    read.summary,
    read.description,
    read.location,
    read.attendees,
  ]).toEqual([event.title, event.description, event.location, []]);
  expect(timesIn(read, 1)).toEqual([
    {
      start: Date.parse(GAME_NIGHT.startsAt),
      end: Date.parse(GAME_NIGHT.endsAt),
    },
  ]);
  expect(
    ics
      .split("\r\n")
      .filter((line) => Buffer.byteLength(line) > 75 || line.includes("\n")),
  ).toEqual([]);
});

test("the feed holds entries and attended events, until it is replaced or revoked", async () => {
  const { host, ada, ben, plan } = await startPlanning();
  for (const [title, answer] of [
    ["Going", "going"],
    ["Unsure", "maybe"],
    ["Declined", "no"],
    ["Off", "going"],
    ["Ignored"],
  ]) {
    const { id: eventId } = await plan({ title });
    if (answer) await ben.api.answerEvent({ eventId, answer });
    if (title === "Off") await ada.api.cancelEvent({ eventId });
  }
  await ben.api.saveCalendarEntry({ entryId: randomUUID(), ...TRIP });
  expect(await ben.api.getCalendarFeed()).toEqual({ path: null });
  const feed = await ben.api.createCalendarFeed();
  expect(await ben.api.getCalendarFeed()).toEqual(feed);

  const response = await fetch(host.url + feed.path);
  expect(response.headers.get("content-type")).toBe(
    "text/calendar; charset=utf-8",
  );
  const read = readBack(await response.text());
  expect(
    Object.fromEntries(
      read.map(({ summary, component }) => [
        summary,
        component.getFirstPropertyValue("status"),
      ]),
    ),
  ).toEqual({
    Going: "CONFIRMED",
    Unsure: "TENTATIVE",
    Off: "CANCELLED",
    "Hut trip": null,
  });
  const { startDate, endDate } = read.find(
    ({ summary }) => summary === TRIP.title,
  );
  expect([startDate, endDate].map(String)).toEqual([
    "2027-04-02",
    "2027-04-05",
  ]);

  const statusOf = async ({ path }) => (await fetch(host.url + path)).status;
  const second = await ben.api.createCalendarFeed();
  expect([await statusOf(feed), await statusOf(second)]).toEqual([404, 200]);
  await ben.api.revokeCalendarFeed();
  expect(await statusOf(second)).toBe(404);
});

test("a feed stops as soon as its owner asks to be deleted", async () => {
  const { host, ben } = await startPlanning();
  const { path } = await ben.api.createCalendarFeed();
  expect((await fetch(host.url + path)).ok).toBe(true);
  await ben.api.deleteAccount({ password: ben.login.password });
  expect((await fetch(host.url + path)).ok).toBe(false);
});
