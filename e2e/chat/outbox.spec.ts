import { composer, messageRow, say } from "../support/chat";
import { expect, gather, test } from "../support/fixtures";

const bodiesHeardBy = (user) =>
  user.heard("message.new").map(({ message }) => message.body);

test(
  "a message written offline is pending, and is sent on reconnecting",
  { tag: "@check-06" },
  async ({ newUser, openAs }) => {
    const [ada, ben] = await Promise.all([newUser("Ada"), newUser("Ben")]);
    const { general, path } = await gather(ada, ben);
    await ben.say(general.id, "Where are you?");
    const [adas, bens] = await Promise.all([
      openAs(ada, path),
      openAs(ben, path),
    ]);
    await expect(messageRow(adas, "Where are you?")).toBeVisible();

    await adas.context().setOffline(true);
    await expect(adas.getByText("You're offline").first()).toBeVisible();
    await say(adas, "In the tunnel");
    await expect(messageRow(adas, "In the tunnel")).toContainText("Pending");
    await expect(messageRow(adas, "Where are you?")).toBeVisible();
    await expect(messageRow(bens, "In the tunnel")).toBeHidden();

    await adas.context().setOffline(false);
    await expect(messageRow(bens, "In the tunnel")).toBeVisible();
    await expect(messageRow(adas, "In the tunnel")).toContainText("Sent");
    await expect(messageRow(adas, "In the tunnel")).not.toContainText(
      "Pending",
    );
  },
);

test(
  "a refused message says why, and can be edited, retried or discarded",
  { tag: "@chat" },
  async ({ newUser, openAs }) => {
    const [ada, ben] = await Promise.all([newUser("Ada"), newUser("Ben")]);
    const { server, path } = await gather(ada, ben);
    await ada.api.setBlockedWords({ serverId: server.id, words: ["shortcut"] });
    const page = await openAs(ben, path);
    const press = (text, name) =>
      messageRow(page, text).getByRole("button", { name }).click();

    await say(page, "Take the shortcut");
    await expect(messageRow(page, "Take the shortcut")).toContainText(
      "Failed to send. That has a word that this server blocks.",
    );
    await press("Take the shortcut", "Edit");
    await expect(composer(page)).toHaveValue("Take the shortcut");
    await expect(messageRow(page, "Take the shortcut")).toBeHidden();

    await say(page, "A shortcut, I said");
    await press("A shortcut, I said", "Discard");
    await page
      .getByRole("dialog")
      .getByRole("button", { name: "Discard" })
      .click();
    await expect(messageRow(page, "A shortcut, I said")).toBeHidden();

    await say(page, "No shortcut, then");
    await expect(messageRow(page, "No shortcut, then")).toContainText(
      "Failed to send",
    );
    await ada.api.setBlockedWords({ serverId: server.id, words: [] });
    await press("No shortcut, then", "Retry");
    await expect.poll(() => bodiesHeardBy(ada)).toEqual(["No shortcut, then"]);
  },
);

test(
  "two tabs of one profile share its outbox and renew its tokens once",
  { tag: ["@chat", "@pc-only"] },
  async ({ newUser, openAs }) => {
    const [ada, ben] = await Promise.all([newUser("Ada"), newUser("Ben")]);
    const { path } = await gather(ada, ben);
    const first = await openAs(ada, path);
    const context = first.context();
    const second = await context.newPage();
    const history = second.waitForRequest(/\/api\/conversations\//);
    await second.goto(path);
    const tabs = [first, second];
    for (const tab of tabs)
      await expect(tab.getByText("Welcome to #general")).toBeVisible();

    await test.step("an expired token is renewed by one tab for both", async () => {
      const expired = (await history).headers().authorization;
      let renewals = 0;
      await context.route("**/api/**", (route) => {
        const headers = route.request().headers();
        if (route.request().url().endsWith("/auth/refresh")) renewals++;
        if (headers.authorization === expired)
          headers.authorization = "Bearer expired";
        return route.continue({ headers });
      });
      for (const tab of tabs) {
        await tab.getByRole("button", { name: "Pinned messages" }).click();
        await expect(tab.getByText("Nothing is pinned yet")).toBeVisible();
        await tab.keyboard.press("Escape");
      }
      expect(renewals).toBe(1);
      await context.unrouteAll();
    });

    await test.step("what a closed tab left unsent goes out once, in order", async () => {
      await context.setOffline(true);
      await say(first, "From the first tab");
      await expect(messageRow(first, "From the first tab")).toContainText(
        "Pending",
      );
      await say(second, "From the second tab");
      await expect(messageRow(second, "From the second tab")).toContainText(
        "Pending",
      );
      await first.close();
      await context.setOffline(false);
      await expect
        .poll(() => bodiesHeardBy(ben))
        .toEqual(["From the first tab", "From the second tab"]);
      await expect(second.getByRole("article")).toHaveCount(2);
    });
  },
);
