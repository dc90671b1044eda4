import { chromium } from "@playwright/test";
import { addAccount, ownRow, switchTo } from "../support/account";
import { messageRow } from "../support/chat";
import { findWholeChromium, QUIET_FLAGS } from "../support/chromium";
import { expect, gather, signIn, test } from "../support/fixtures";

test("a system notification opens its place as its account, with the app open or closed @account @pc-only", async ({
  host,
  newUser,
}, { outputDir }) => {
  const [ada, ben, cleo] = [
    await newUser("Ada"),
    await newUser("Ben"),
    await newUser("Cleo"),
  ];
  const { general } = await gather(cleo, ada, ben);
  // Neither the headless shell nor a private window has notifications.
  const context = await chromium.launchPersistentContext(
    `${outputDir}/profile`,
    {
      executablePath: findWholeChromium(),
      args: QUIET_FLAGS,
      baseURL: host.url,
      permissions: ["notifications"],
    },
  );
  try {
    const [page] = context.pages();
    const starting = context.waitForEvent("serviceworker");
    await page.goto("/");
    const worker = await starting;
    await signIn(page, ben.login);
    await addAccount(page, ada);
    const shown = () =>
      worker.evaluate(async () =>
        (await self.registration.getNotifications()).map(
          ({ title, body, data }) => ({ title, body, data }),
        ),
      );
    /** Only a real click may open a window, so this gives the address that one would have. */
    const tap = () =>
      worker.evaluate(async () => {
        const [notification] = await self.registration.getNotifications();
        self.clients.openWindow = async (address) => address;
        self.WindowClient.prototype.focus = async () => "focused";
        const event = new NotificationEvent("notificationclick", {
          notification,
        });
        return new Promise((waitUntil) =>
          self.dispatchEvent(Object.assign(event, { waitUntil })),
        );
      });

    const { body } = await cleo.say(
      general.id,
      `@${ben.login.username} bring boots`,
    );
    await expect
      .poll(shown)
      .toMatchObject([{ title: "Cleo in #general · Hiking Crew", body }]);
    const [{ data }] = await shown();
    expect(await tap()).toBe("focused");
    await expect(messageRow(page, "bring boots")).toBeVisible();
    await expect(ownRow(page)).toContainText(ben.login.username);

    await switchTo(page, ada);
    await expect(ownRow(page)).toContainText(ada.login.username);
    await page.goto("/settings/notifications");
    await page.getByRole("switch", { name: "Friends going live" }).click();
    await expect
      .poll(async () => (await ada.api.getPushSettings()).switches.live)
      .toBe(false);

    // With the app closed, it comes as a relay's Web Push does.
    await page.goto("about:blank");
    const openWindows = () =>
      worker.evaluate(
        async () =>
          (await self.clients.matchAll({ includeUncontrolled: true })).length,
      );
    await expect.poll(openWindows).toBe(0);
    await worker.evaluate((json) => {
      const event = new PushEvent("push", { data: json });
      return new Promise((waitUntil) =>
        self.dispatchEvent(Object.assign(event, { waitUntil })),
      );
    }, JSON.stringify(data));
    await expect.poll(shown).toMatchObject([{ body }]);
    await page.goto(await tap());
    await expect(messageRow(page, "bring boots")).toBeVisible();
    await expect(ownRow(page)).toContainText(ben.login.username);
    expect((await ada.connect()).unreads).toMatchObject([{ count: 1 }]);
  } finally {
    await context.close();
  }
});
