import { messageRow } from "../support/chat";
import { expect, gather, test } from "../support/fixtures";
import { button, heading, showList } from "../support/shell";

test(
  "the app starts offline where it was left, in the chosen look",
  { tag: "@chat" },
  async ({ newUser, openAs, host }) => {
    const maya = await newUser("Maya");
    const { general, path } = await gather(maya);
    await maya.say(general.id, "The gate code is 4711");
    const first = await openAs(maya, path);
    await expect(messageRow(first, "The gate code")).toBeVisible();
    await showList(first);
    await button(first, "Settings").click();
    await button(first, "Appearance").click();
    await first.getByRole("slider", { name: "Text size" }).press("End");
    const ground = () => getComputedStyle(document.body).backgroundColor;
    const usualGround = await first.evaluate(ground);
    await first.getByRole("radio", { name: "Theme 7:" }).check();
    const chosenGround = await first.evaluate(ground);
    expect(chosenGround).not.toBe(usualGround);
    await first.waitForFunction(() => navigator.serviceWorker.controller);

    const page = await first.context().newPage();
    const banner = page
      .getByRole("status")
      .filter({ hasText: "You're offline" });
    await host.stop();
    try {
      await first.close();
      const devTools = await page.context().newCDPSession(page);
      await devTools.send("Network.clearBrowserCache");
      await page.goto("/");
      await expect(page.getByText("The gate code")).toHaveCSS(
        "font-size",
        "25.6px",
      );
      await expect(page).toHaveURL(path);
      expect(await page.evaluate(ground)).toBe(chosenGround);
      await expect(banner).toBeVisible();
    } finally {
      await host.start();
    }
    await expect(banner).toBeHidden({
      timeout: 40_000,
    });
  },
);

test(
  "a new version waits until the user restarts",
  { tag: ["@chat", "@pc-only"] },
  async ({ newUser, openAs }) => {
    const page = await openAs(await newUser("Maya"));
    const running = () =>
      page.evaluate(() => navigator.serviceWorker.controller?.scriptURL);
    await expect.poll(running).toBeDefined();
    // To a browser, a worker at another address is another version.
    await page.evaluate(() =>
      navigator.serviceWorker.register("/service-worker.js?newer"),
    );
    await expect(page.getByText("A new version of Bandstand")).toBeVisible();
    expect(await running()).not.toContain("newer");

    const reloaded = page.waitForEvent("load");
    await button(page, "Restart").click();
    await reloaded;
    expect(await running()).toContain("newer");
  },
);

test(
  "a screen that cannot be fetched offers a restart",
  { tag: ["@chat", "@pc-only"] },
  async ({ newUser, openAs }) => {
    const page = await openAs(await newUser("Maya"), "/", {
      serviceWorkers: "block",
    });
    await expect(heading(page, "Join or create a server")).toBeVisible();
    await page.route("**/signedIn-*.js", (route) => route.abort());
    await page.reload();
    await expect(heading(page, "Bandstand hit a wrong note")).toBeVisible();
    await page.unrouteAll();
    await button(page, "Restart").click();
    await expect(heading(page, "Join or create a server")).toBeVisible();
  },
);
