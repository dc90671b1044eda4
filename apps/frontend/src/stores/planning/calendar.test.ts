import { randomUUID } from "node:crypto";
import { parseDate } from "@internationalized/date";
import { expect, test } from "vitest";
import {
  GAME_NIGHT,
  startPlanning,
} from "../../../../backend/test/planning/helpers";
import { TestDevice } from "../../../test/device";
import { daysFrom, monthAround } from "./agenda";

const NOTHING = { entries: [], events: [], rsvps: [] };

/** The titles on each busy day of a fortnight. */
function agendaOf(calendar, timeZone: string) {
  const days = daysFrom(calendar, parseDate("2027-03-24"), 14, timeZone).filter(
    ({ plans }) => plans.length > 0,
  );
  return Object.fromEntries(
    days.map(({ date, plans }) => [
      date.toString(),
      plans.map(({ title }) => title).join(),
    ]),
  );
}

test.each([
  ["en-US", "2027-04-25", 42],
  ["en-GB", "2027-04-26", 42],
  ["ar-EG", "2027-05-01", 35],
])("in %s, May 2027 is drawn from %s", (locale, first, length) => {
  const days = monthAround(NOTHING, parseDate("2027-05-20"), locale, "UTC");
  expect([days[0].date.toString(), days.length]).toEqual([first, length]);
});

test.each(["Pacific/Kiritimati", "Europe/London", "Pacific/Pago_Pago"])(
  "an all-day entry keeps its dates in %s",
  (timeZone) => {
    const trip = {
      id: "a",
      title: "Trip",
      allDay: true,
      startsAt: "2027-03-27T00:00:00.000Z",
      endsAt: "2027-03-29T00:00:00.000Z",
    };
    expect(agendaOf({ ...NOTHING, entries: [trip] }, timeZone)).toEqual({
      "2027-03-27": "Trip",
      "2027-03-28": "Trip",
    });
  },
);

test("an entry with times falls on the reader's days, and not on one that it only reaches", () => {
  const calendar = {
    ...NOTHING,
    entries: [
      {
        id: "a",
        title: "Gig",
        allDay: false,
        startsAt: "2027-03-27T22:00:00Z",
        endsAt: "2027-03-28T00:00:00Z",
      },
    ],
  };
  expect(agendaOf(calendar, "Europe/London")).toEqual({ "2027-03-27": "Gig" });
  expect(agendaOf(calendar, "Europe/Paris")).toEqual({
    "2027-03-27": "Gig",
    "2027-03-28": "Gig",
  });
  expect(agendaOf(calendar, "Asia/Tokyo")).toEqual({ "2027-03-28": "Gig" });
});

test("the calendar follows answers, edits and cancellations, and is there offline", async () => {
  const { ada, ben, plan } = await startPlanning();
  const device = new TestDevice();
  const { calendar } = await device.signIn(ben);
  const shown = () => agendaOf(device.profile.calendar.contents, "Asia/Tokyo");

  const { id: eventId } = await plan({ repeat: "weekly" });
  const declined = await plan({ title: "Karaoke" });
  await plan({ title: "Unanswered" });
  await ben.api.answerEvent({ eventId: declined.id, answer: "no" });
  await ben.api.answerEvent({ eventId, answer: "going" });
  await ada.api.editEvent({ eventId, title: "Quiz" });
  await expect
    .poll(shown)
    .toEqual({ "2027-03-28": "Quiz", "2027-04-04": "Quiz" });

  await ada.api.cancelEvent({ eventId });
  await calendar.saveEntry({
    ...GAME_NIGHT,
    entryId: randomUUID(),
    title: "Run",
    startsAt: "2027-03-27T21:00:00Z",
  });
  await expect.poll(shown).toEqual({ "2027-03-28": "Quiz,Run" });

  await expect
    .poll(() => JSON.stringify([...device.storage.values]))
    .toContain("Run");
  device.quit();
  device.network.set(false);
  await device.launch();
  await expect.poll(shown).toEqual({ "2027-03-28": "Quiz,Run" });
});
