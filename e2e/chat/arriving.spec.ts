import { expect, gather, test } from "../support/fixtures";

test(
  "a message fades in as it arrives, unless the reader wants less motion",
  { tag: ["@chat", "@pc-only"] },
  async ({ newUser, openAs }) => {
    const [ada, ben] = [await newUser("Ada"), await newUser("Ben")];
    const { general, path } = await gather(ada, ben);
    await ada.say(general.id, "From before");
    const page = await openAs(ben, path);
    await expect(page.getByText("From before")).toBeVisible();
    const faded = await page.evaluateHandle(() => {
      const rows: string[] = [];
      addEventListener("animationstart", ({ target }) => {
        if (target.querySelector("[role=article]"))
          rows.push(target.textContent);
      });
      return rows;
    });

    await ada.say(general.id, "Just now");
    await expect.poll(() => faded.jsonValue()).toEqual(["Just now"]);

    await page.emulateMedia({ reducedMotion: "reduce" });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await ada.say(general.id, "Holding still");
    await expect(page.getByRole("article").last()).toHaveText("Holding still");
    await page.evaluate(() => new Promise(requestAnimationFrame));
    expect(await faded.jsonValue()).toEqual(["Just now"]);
  },
);
