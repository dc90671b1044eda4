import { befriend } from "@bandstand/dev-host";
import type { Page } from "@playwright/test";
import ICAL from "ical.js";
import { closeSheet, confirmWith } from "../support/dms";
import { expect, test } from "../support/fixtures";
import {
  field,
  LONDON,
  NEW_YORK,
  select,
  setTime,
  words,
} from "../support/planning";
import { button, heading } from "../support/shell";

const days = (page: Page) =>
  page.getByRole("button", { name: /: (nothing planned|\d+ plans?)$/ });
const plans = (page: Page, title: string) =>
  page.getByRole("button", { name: new RegExp(`^${title}`) });

test("friends' calendars show an invitation and their own entries, each in their own zone and locale @planning", async ({
  newUser,
  openAs,
}) => {
  const [ada, ben] = await Promise.all(["Ada", "Ben"].map(newUser));
  await befriend(ada, ben);
  const [london, newYork] = await Promise.all([
    openAs(ada, "/calendar", LONDON),
    openAs(ben, "/calendar", NEW_YORK),
  ]);
  for (const page of [london, newYork]) {
    await page.clock.setSystemTime("2027-03-20T12:00:00Z");
    await page.reload();
    await expect(heading(page, "March 2027")).toBeVisible();
  }
  await expect(days(london).first()).toHaveAccessibleName(/^Monday,? 1 March/);
  await expect(days(newYork).first()).toHaveAccessibleName(
    /^Sunday, February 28/,
  );

  await test.step("an invitation joins the calendar once it is accepted", async () => {
    await button(london, "Events with friends").click();
    await button(london, "Create event").click();
    await field(london, "Title").fill("Game night");
    await setTime(london, "Starts", "2027-03-27", "19:00");
    await select(london, "Repeat", "Every Saturday");
    await button(london, "Invite friends").click();
    await london.getByRole("checkbox", { name: "Ben" }).click();
    await button(london, "Done").click();
    await button(london, "Create event").click();

    await expect(words(newYork, "1 invitation to answer")).toBeVisible();
    await button(newYork, "View").click();
    await newYork.getByRole("radio", { name: "Going: 1" }).click();
    await expect(words(london, "Ada, Ben")).toBeVisible();
    await closeSheet(newYork);
    await button(newYork, "Saturday, March 27: 1 plan").click();
    await expect(plans(newYork, "Game night")).toContainText(
      /3:00\sPM – 4:00\sPM/,
    );
  });

  await test.step("entries are made and edited, all-day and over several days", async () => {
    await button(newYork, "New entry").click();
    await field(newYork, "Title").fill("Dentist");
    await button(newYork, "Save").click();
    await plans(newYork, "Dentist").click();
    await field(newYork, "Starts: time").fill("11:30");
    await button(newYork, "Save").click();
    await expect(plans(newYork, "Dentist")).toContainText(
      /11:30\sAM – 12:30\sPM/,
    );

    await button(newYork, "New entry").click();
    await field(newYork, "Title").fill("Hut trip");
    await newYork.getByRole("switch", { name: "All day" }).click();
    await setTime(newYork, "Ends", "2027-03-26");
    await button(newYork, "Save").click();
    await expect(
      words(newYork, "The end must come after the start."),
    ).toBeVisible();
    await setTime(newYork, "Ends", "2027-03-28");
    await button(newYork, "Save").click();
    await expect(button(newYork, "Sunday, March 28: 1 plan")).toBeVisible();
    await expect(
      button(newYork, "Monday, March 29: nothing planned"),
    ).toBeVisible();
    await closeSheet(london);
    await expect(
      london.getByRole("button", { name: "27 March: 1 plan" }),
    ).toBeVisible();
  });

  await test.step("the agenda is readable offline", async () => {
    await newYork.context().setOffline(true);
    await newYork.getByRole("tab", { name: "Agenda" }).click();
    await expect(plans(newYork, "Hut trip")).toHaveCount(2);
    await plans(newYork, "Game night")
      .filter({ hasText: /2:00\sPM – 3:00\sPM/ })
      .first()
      .click();
    await expect(words(newYork, /Apr 3 · 2:00\sPM/)).toBeVisible();
    await closeSheet(newYork);
    await newYork.context().setOffline(false);

    await plans(newYork, "Dentist").click();
    await button(newYork, "Delete entry").click();
    await confirmWith(newYork, "Delete");
    await expect(heading(newYork, "Edit entry")).toBeHidden();
    await expect(plans(newYork, "Dentist")).toBeHidden();
  });

  await test.step("a feed serves the calendar until it is revoked", async () => {
    await button(newYork, "Show in another calendar app").click();
    await button(newYork, "Create address").click();
    const address = await words(newYork, /bandstand\.ics$/).innerText();
    const feed = ICAL.Component.fromString(await (await fetch(address)).text());
    expect(
      feed
        .getAllSubcomponents("vevent")
        .map((event) => event.getFirstPropertyValue("summary")),
    ).toEqual(["Game night", "Hut trip"]);

    await button(newYork, "Revoke address").click();
    await confirmWith(newYork, "Revoke address");
    await expect(button(newYork, "Create address")).toBeVisible();
    expect((await fetch(address)).status).toBe(404);
  });
});
