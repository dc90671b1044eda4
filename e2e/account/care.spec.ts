import { readFile } from "node:fs/promises";
import { test } from "../support/account";
import { messageRow } from "../support/chat";
import { sheet } from "../support/community";
import { homeRow, penFriend } from "../support/dms";
import { expect, gather, signIn } from "../support/fixtures";
import { button, heading } from "../support/shell";

test("a forgotten password is reset by mail, and this device's DMs still open @account @phone-only", async ({
  host,
  newUser,
  openAs,
  newDevice,
}) => {
  const ada = await newUser("Ada");
  const linked = await openAs(ada);
  const ben = await penFriend(await newUser("Ben"), ada);
  await ben.say(ben.pair, "from before the reset");

  const page = await newDevice();
  await page.goto("/");
  await page.getByLabel("Email").fill(ada.login.email);
  await button(page, "Forgot your password?").click();
  await button(page, "Send a reset link").click();
  await expect(heading(page, "Check your mail")).toBeVisible();
  const letter = () =>
    host.mailbox.letters.find(({ to }) => to === ada.login.email);
  await expect.poll(letter).toBeDefined();
  const [link] = /\S+token=\S+/.exec(letter().text);
  const password = "a whole new tune";
  async function followLink() {
    await page.goto(link);
    await expect(
      page.getByText("doesn't unlock direct messages"),
    ).toBeVisible();
    await page.getByLabel("New password").fill(password);
    await button(page, "Set password").click();
  }
  await followLink();
  await expect(heading(page, "Welcome back")).toBeVisible();
  await followLink();
  await expect(heading(page, "This link no longer works")).toBeVisible();

  await signIn(linked, { ...ada.login, password });
  await homeRow(linked, "Ben").click();
  await expect(messageRow(linked, "from before the reset")).toBeVisible();
});

test("someone changes their login, takes their archive and deletes the account @account", async ({
  newUser,
  openAs,
}) => {
  const ada = await newUser("Ada");
  await gather(ada, await newUser("Ben"));
  const password = "a whole new tune";
  const email = `new.${ada.login.email}`;
  const page = await openAs(ada, "/settings/login");

  await button(page, "Change password").click();
  await page.getByLabel("Current password").fill(ada.login.password);
  await page.getByLabel("New password").fill(password);
  await button(page, "Save").click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await page.getByRole("button", { name: "Change email" }).click();
  await page.getByLabel("New email").fill(email);
  await page.getByLabel("Current password").fill(password);
  await button(page, "Save").click();
  await expect(page.getByText(email)).toBeVisible();

  await page.goto("/settings/data");
  const downloading = page.waitForEvent("download");
  await button(page, "Download archive").click();
  const archive = await readFile(await (await downloading).path());
  expect(archive.includes("data/servers.json")).toBe(true);

  await expect(button(page, "Delete account")).toBeHidden();
  await button(page, "Delete").click();
  await sheet(page).getByRole("textbox").fill("Hiking Crew");
  await button(page, "Delete server").click();
  await button(page, "Delete account").click();
  await page.getByLabel("Current password").fill("a guess");
  await button(page, "Delete for good").click();
  await expect(page.getByText("isn't your current password")).toBeVisible();
  await page.getByLabel("Current password").fill(password);
  await button(page, "Delete for good").click();

  await expect(heading(page, "Welcome back")).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(ada.id);
});
