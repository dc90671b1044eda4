import { readFile } from "node:fs/promises";
import ICAL from "ical.js";
import { sheet } from "../support/community";
import { closeSheet, confirmWith } from "../support/dms";
import { expect, gather, test } from "../support/fixtures";
import {
  field,
  link,
  LONDON,
  NEW_YORK,
  select,
  setTime,
  words,
} from "../support/planning";
import { button, showList } from "../support/shell";

test("a weekly game night is planned in London, and answered in New York across a clock change @planning", async ({
  newUser,
  openAs,
}) => {
  const [ada, ben] = await Promise.all(["Ada", "Ben"].map(newUser));
  const { server, path } = await gather(ada, ben);
  const room = await ada.api.createChannel({
    serverId: server.id,
    name: "Campfire",
    type: "voice",
  });
  const [london, newYork] = await Promise.all([
    openAs(ada, path, LONDON),
    openAs(ben, path, NEW_YORK),
  ]);
  for (const page of [london, newYork])
    await page.clock.setSystemTime("2027-03-20T12:00:00Z");

  await test.step("bad times are refused beside their field, and the form is kept", async () => {
    await showList(london);
    await link(london, "Events").click();
    await expect(words(london, "No upcoming events")).toBeVisible();
    await button(london, "Create event").click();
    await field(london, "Title").fill("Game night; bring dice, please");
    await setTime(london, "Starts", "2027-03-28", "01:30");
    await button(london, "Create event").click();
    await expect(words(london, "That time does not exist")).toBeVisible();

    await setTime(london, "Starts", "2027-03-27", "19:00");
    await expect(field(london, "Ends: time")).toHaveValue("20:00");
    await field(london, "Ends: time").fill("18:00");
    await button(london, "Create event").click();
    await expect(
      words(london, "The end must come after the start."),
    ).toBeVisible();

    await field(london, "Ends: time").fill("22:00");
    await select(london, "Repeat", "Every Saturday");
    await select(london, "Where", "Campfire");
    await button(london, "Create event").click();
  });

  await test.step("its card is shared, and answered in the reader's own time", async () => {
    await words(london, /27 Mar · 19:00 – 22:00/).click();
    await button(london, "Share to a channel").click();
    await london.getByRole("radio", { name: "general" }).click();

    await expect(words(newYork, /Mar 27 · 3:00\sPM – 6:00\sPM/)).toBeVisible();
    await newYork.getByRole("radio", { name: "Maybe: 0" }).click();
    await expect(
      sheet(london).getByRole("radio", { name: "Maybe: 1" }),
    ).toBeVisible();
    await newYork.getByRole("radio", { name: "Going: 1" }).click();
    await expect(
      newYork.getByRole("radio", { name: "Going: 2" }),
    ).toBeChecked();
    await expect(london.getByRole("tabpanel")).toContainText("Ben");
  });

  await test.step("another parser reads its file", async () => {
    const [download] = await Promise.all([
      london.waitForEvent("download"),
      button(london, "Download as .ics").click(),
    ]);
    expect(download.suggestedFilename()).toBe(
      "Game-night-bring-dice-please.ics",
    );
    const file = ICAL.Component.fromString(
      await readFile(await download.path(), "utf8"),
    );
    const event = new ICAL.Event(file.getFirstSubcomponent("vevent"));
    const starts = event.iterator();
    expect([
      event.summary,
      starts.next().toJSDate(),
      starts.next().toJSDate(),
    ]).toEqual([
      "Game night; bring dice, please",
      new Date("2027-03-27T19:00:00Z"),
      new Date("2027-04-03T18:00:00Z"),
    ]);
  });

  await test.step("an edit and a cancelled date reach the guest", async () => {
    await button(london, "Edit event").click();
    await field(london, "Title").fill("Quiz night");
    await button(london, "Save").click();
    await expect(
      newYork.getByRole("group", { name: "Quiz night" }),
    ).toContainText("Changed since you answered");

    await london.getByRole("button", { name: "Cancel only" }).click();
    await london.getByRole("button", { name: "Cancel only" }).last().click();
    await expect(words(newYork, /Apr 3 · 2:00\sPM – 5:00\sPM/)).toBeVisible();
    await expect(words(sheet(london), /3 Apr · 19:00 – 22:00/)).toBeVisible();
  });

  await test.step("as it begins, its card leads to the voice room", async () => {
    await newYork.clock.setSystemTime("2027-04-03T18:01:00Z");
    await expect(words(newYork, "Happening now")).toBeVisible();
    await button(newYork, "Join Campfire").click();
    await expect(newYork).toHaveURL(new RegExp(room.id));
  });

  await test.step("a notification's address opens it, cancelled", async () => {
    await button(london, "Cancel event").click();
    await confirmWith(london, "Cancel event");
    await closeSheet(london);
    const { push } = await ben.hears("push");
    await newYork.goto(`/calendar?event=${push.eventId}`);
    await expect(words(sheet(newYork), "Cancelled")).toBeVisible();
  });
});
