import { befriend } from "@bandstand/dev-host";
import type { Locator, Page } from "@playwright/test";
import { sheet } from "../support/community";
import { closeSheet, keysMade } from "../support/dms";
import { expect, gather, test } from "../support/fixtures";
import { field, LONDON, NEW_YORK, setTime, words } from "../support/planning";
import { button } from "../support/shell";

const option = (within: Page | Locator, name: string) =>
  within
    .getByRole("radio", { name })
    .or(within.getByRole("checkbox", { name }));

async function startPoll(page: Page, question: string, ...options: string[]) {
  await button(page, "Add to message").click();
  await page.getByRole("menuitem", { name: "Poll" }).click();
  await field(page, "Question").fill(question);
  for (const [index, text] of options.entries()) {
    await page.keyboard.press("Enter");
    await expect(field(page, `Option ${index + 1}`)).toBeFocused();
    await page.keyboard.insertText(text);
  }
}

test("polls are asked, voted on live and closed, in a channel and in a direct message @planning", async ({
  newUser,
  openAs,
}) => {
  const [ada, ben] = await Promise.all(["Ada", "Ben"].map(newUser));
  const { general, path } = await gather(ada, ben);
  const [hers, his] = await Promise.all([
    openAs(ada, path, LONDON),
    openAs(ben, path, NEW_YORK),
  ]);

  await test.step("one option and a past close time are refused, and the form is kept", async () => {
    await startPoll(hers, "Which evening?", "Friday");
    await button(hers, "Send poll").click();
    await expect(words(hers, "A poll has 2 to 10 options.")).toBeVisible();
    await field(hers, "Option 2").fill("Saturday");
    await hers.getByRole("switch", { name: "Set a close time" }).click();
    await setTime(hers, "Closes", "2020-01-01", "12:00");
    await button(hers, "Send poll").click();
    await expect(
      words(hers, "Choose a close time in the future."),
    ).toBeVisible();
    await setTime(hers, "Closes", "2090-01-01", "19:00");
    await button(hers, "Send poll").click();
  });

  await test.step("votes move live, among the pins too", async () => {
    await expect(words(his, /Closes.*2:00\sPM/)).toBeVisible();
    await option(his, "Friday, 0 votes").click();
    await option(hers, "Friday, 1 vote").click();
    await expect(option(his, "Friday, 2 votes")).toBeChecked();

    const { message } = await ada.hears("message.new");
    await ada.api.setPinned({ messageId: message.id, pinned: true });
    await button(hers, "Pinned messages").click();
    await expect(option(sheet(hers), "Friday, 2 votes")).toBeChecked();
    await option(his, "Saturday, 0 votes").click();
    await expect(option(sheet(hers), "Saturday, 1 vote")).not.toBeChecked();
    await closeSheet(hers);
    await his.reload();
    await expect(option(his, "Saturday, 1 vote")).toBeChecked();
  });

  await test.step("a closed poll is read-only", async () => {
    const closesAt = new Date(Date.now() + 5000).toISOString();
    await ada.say(general.id, "Snacks?", {
      poll: { options: ["Crisps", "Cake"], closesAt },
    });
    await expect(words(his, "Final result")).toBeVisible();
    await option(his, "Cake, 0 votes").click();
    await expect(words(his, "This poll has closed.")).toBeVisible();
    await expect(option(his, "Cake, 0 votes")).not.toBeChecked();
  });

  await test.step("a direct poll of several choices is counted on both devices", async () => {
    await befriend(ada, ben);
    await Promise.all([ada, ben].map(keysMade));
    await hers.goto("/friends");
    await button(hers, "Message Ben").click();
    await expect(hers).toHaveURL(/dms/);
    await startPoll(hers, "What shall I bring?", "Map", "Stove", "Rope");
    await hers.getByRole("switch", { name: "Allow several choices" }).click();
    await button(hers, "Send poll").click();

    await his.goto(hers.url());
    await option(his, "Map, 0 votes").click();
    await option(his, "Rope, 0 votes").click();
    await option(hers, "Rope, 1 vote").click();
    await expect(option(his, "Rope, 2 votes")).toBeChecked();
    await expect(option(hers, "Map, 1 vote")).not.toBeChecked();
    expect(JSON.stringify(ben.events)).not.toContain("Stove");
  });
});
