import { composer, messageRow, say } from "../support/chat";
import { channelRow } from "../support/community";
import { expect, gather, test } from "../support/fixtures";
import { button, pressBrowserBack } from "../support/shell";

test("the browser's Back closes a sheet and stays on the screen", async ({
  newUser,
  openAs,
}) => {
  const page = await openAs(await newUser("Ada"));
  await button(page, "Settings").click();
  await button(page, "Sign out").click();
  const question = page.getByRole("dialog", { name: /^Sign out of/ });
  await expect(question).toBeVisible();

  await pressBrowserBack(page);
  await expect(question).toBeHidden();
  await expect(page).toHaveURL(/settings/);
  await pressBrowserBack(page);
  await expect(page).not.toHaveURL(/settings/);
});

test(
  "at midnight, Today becomes Yesterday by itself",
  { tag: "@pc-only" },
  async ({ newUser, openAs }) => {
    const ada = await newUser("Ada");
    const page = await openAs(ada, (await gather(ada)).path, {
      timezoneId: "UTC",
    });
    await say(page, "Good night");
    const { message } = await ada.hears("message.new");
    const midnight = new Date(message.createdAt).setUTCHours(24, 0, 0, 0);
    await page.clock.setSystemTime(midnight - 3_600_000);
    await page.reload();
    await expect(messageRow(page, "Good night")).toContainText("Today at");

    await page.clock.fastForward("01:00:00");
    await expect(messageRow(page, "Good night")).toContainText("Yesterday at");
    await expect(page.getByText("Today")).toBeHidden();
  },
);

test(
  "with a keyboard up and six lines typed, the caret and Send stay in view",
  { tag: "@phone-only" },
  async ({ newUser, openAs }) => {
    const ada = await newUser("Ada");
    const { general, path } = await gather(ada);
    const { id } = await ada.say(general.id, "Who brings what?");
    const page = await openAs(ada, `${path}?message=${id}`);
    await composer(page).tap();

    // With this, a phone's browser shrinks the page for its keyboard.
    await expect(page.locator("meta[name=viewport]")).toHaveAttribute(
      "content",
      /interactive-widget=resizes-content/,
    );
    await page.setViewportSize({ width: 320, height: 300 });
    for (const item of ["Map", "Stove", "Tent", "Rope", "Torch"]) {
      await page.keyboard.insertText(item);
      await page.keyboard.press("Shift+Enter");
    }
    await page.keyboard.insertText("Cake");

    await expect(composer(page)).toHaveValue(/^(\w+\n){5}Cake$/);
    await expect(composer(page)).toBeInViewport({ ratio: 1 });
    await expect(button(page, "Send")).toBeInViewport({ ratio: 1 });
    const hiddenBelow = await composer(page).evaluate(
      (field) => field.scrollHeight - field.scrollTop - field.clientHeight,
    );
    expect(hiddenBelow).toBeLessThan(4);
  },
);

test(
  "a toast can be swiped away",
  { tag: "@pc-only" },
  async ({ newUser, openAs }) => {
    const page = await openAs(await newUser("Ada"), "/settings/profile");
    await page.getByLabel("Display name").fill("Ada L");
    // Its own timer must not be what removes it.
    await page.evaluate(() => {
      const { setTimeout } = window;
      window.setTimeout = (run, ms) => (ms > 3000 ? 0 : setTimeout(run, ms));
    });
    await button(page, "Save").click();
    const toast = page.getByText("Profile saved");
    await toast.hover();
    const { x, y, width } = await toast.boundingBox();
    await page.mouse.down();
    // Let go below it, so that this is no click.
    await page.mouse.move(x + width + 100, y + 80, { steps: 8 });
    await page.mouse.up();
    await expect(toast).toHaveCount(0);
  },
);

test(
  "Enter opens a channel, and a leaving sheet gives back the focus and takes no clicks",
  { tag: "@pc-only" },
  async ({ newUser, openAs }) => {
    const ada = await newUser("Ada");
    const { server, path } = await gather(ada);
    const { id } = await ada.api.createChannel({
      serverId: server.id,
      type: "text",
      name: "gear",
    });
    const page = await openAs(ada, path);
    await channelRow(page, "gear").press("Enter");
    await expect(page).toHaveURL(new RegExp(id));

    await button(page, "Pinned messages").press("Enter");
    await expect(page.getByText("Nothing is pinned yet")).toBeVisible();
    // With time stopped, the sheet stays as it is while leaving.
    const browser = await page.context().newCDPSession(page);
    await browser.send("Animation.setPlaybackRate", { playbackRate: 0 });
    await page.keyboard.press("Escape");
    await expect(button(page, "Pinned messages")).toBeFocused();
    const leaving = page.locator("body > [inert]");
    await expect(leaving).toBeVisible();
    await expect(page.getByRole("dialog")).toHaveCount(0);
    await channelRow(page, "general").click();
    await expect(page).toHaveURL(new RegExp(path));
    await browser.send("Animation.setPlaybackRate", { playbackRate: 1 });
    await expect(leaving).toHaveCount(0);
  },
);
