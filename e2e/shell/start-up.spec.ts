import { expect, gather, signIn, test } from "../support/fixtures";

/** What it takes today, with a little room. docs/performance.md tells how to stay under it. */
const MOST_SCRIPT_KB = { signIn: 750, chat: 1620 };
const SIGNED_IN = "**/signedIn-*.js";

test(
  "the first screens fetch no more script than they must",
  { tag: "@pc-only" },
  async ({ newUser, newDevice }) => {
    const ada = await newUser("Ada");
    const { general, path } = await gather(ada);
    await ada.say(general.id, "Good morning");
    const page = await newDevice({ serviceWorkers: "block" });
    const scripts = new Set<string>();
    page.on("requestfinished", (request) => {
      if (request.resourceType() === "script") scripts.add(request.url());
    });
    async function gzippedKb() {
      let bytes = 0;
      for (const url of [...scripts]) {
        const { headers } = await fetch(url, {
          method: "HEAD",
          headers: { "accept-encoding": "gzip" },
        });
        expect(headers.get("content-encoding")).toBe("gzip");
        bytes += parseInt(headers.get("content-length"));
      }
      return bytes / 1000;
    }

    // The signed-in screens follow by themselves, and the first must not need them.
    const held = [];
    await page.route(SIGNED_IN, (route) => held.push(route));
    await page.goto(path, { waitUntil: "commit" });
    await expect(page.getByLabel("Email")).toBeVisible();
    expect(await gzippedKb()).toBeLessThan(MOST_SCRIPT_KB.signIn);
    await expect.poll(() => held.length).toBe(1);
    await held[0].continue();
    await signIn(page, ada.login);
    await expect(page.getByText("Good morning")).toBeVisible();
    expect(await gzippedKb()).toBeLessThan(MOST_SCRIPT_KB.chat);

    // The address holds while the signed-in screens are on their way.
    const addresses = new Set<string>();
    page.on("framenavigated", (frame) =>
      addresses.add(new URL(frame.url()).pathname),
    );
    await page.route(SIGNED_IN, async (route) => {
      await page.waitForFunction(
        () => document.fonts.size > 0 && document.fonts.status === "loaded",
      );
      await route.continue();
    });
    await page.reload();
    await expect(page.getByText("Good morning")).toBeVisible();
    expect([...addresses]).toEqual([path]);

    const hasStudio = () => [...scripts].some((url) => url.includes("Studio"));
    await page.getByRole("button", { name: "Home" }).click();
    expect(hasStudio()).toBe(false);
    await page.getByRole("link", { name: "Studio" }).click();
    await expect(page.getByRole("button", { name: "Record" })).toBeVisible();
    expect(hasStudio()).toBe(true);
  },
);
