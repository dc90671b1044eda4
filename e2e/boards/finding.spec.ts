import { deleteMessage, messageRow } from "../support/chat";
import { expect, gather, test } from "../support/fixtures";
import { button, heading, isWide } from "../support/shell";

test(
  "a member searches in any script, narrows it down and jumps to the message",
  { tag: "@community" },
  async ({ newUser, openAs }) => {
    const [ada, ben] = [await newUser("Ada"), await newUser("Ben")];
    const { server, general, path } = await gather(ada, ben);
    const trips = await ada.api.createChannel({
      serverId: server.id,
      type: "text",
      name: "trips",
    });
    await ada.say(general.id, "Meet at the Café Noir");
    await ada.say(general.id, "明日は東京で会議です");
    await ada.say(general.id, "我们周末去爬山");
    await ben.say(general.id, "Which cafe?");
    await ada.say(trips.id, "The summit cafe is shut");
    await Promise.all(
      Array.from({ length: 120 }, (_, n) => ben.say(general.id, `stile ${n}`)),
    );
    await ben.request({ type: "read.all", serverId: server.id });

    const page = await openAs(ben, path);
    await button(page, "Search").click();
    const field = page.getByRole("searchbox", { name: "Search Hiking Crew" });
    const results = page.getByRole("region", { name: "Search results" });
    const matches = results.getByTestId("search-match");

    for (const word of ["東京", "爬山", "山"]) {
      await field.fill(word);
      await expect(matches).toHaveText([word]);
    }

    await field.fill("stile");
    await expect(results.getByText("stile 119")).toBeVisible();
    await results.hover();
    await expect(async () => {
      await page.mouse.wheel(0, 5000);
      await expect(results.getByText("stile 0")).toBeVisible({ timeout: 300 });
    }, "older pages load as the list is scrolled").toPass({ intervals: [100] });

    await field.fill("CAFE");
    await expect(matches).toHaveCount(3);
    await button(page, "Only general").click();
    await expect(matches).toHaveCount(2);
    await button(page, "From anyone").click();
    await page.getByRole("radio", { name: "Ada" }).click();
    await expect(matches).toHaveText(["Café"]);

    await matches.click();
    await expect(messageRow(page, "Meet at the Café Noir")).toBeInViewport();
  },
);

test(
  "deleted words leave search, pins and quotes, even for someone who was away",
  { tag: "@community" },
  async ({ newUser, openAs }) => {
    const [ada, ben] = [await newUser("Ada"), await newUser("Ben")];
    const { general, path } = await gather(ada, ben);
    for (const body of ["blue heron", "grey heron"]) {
      const { id } = await ada.say(general.id, body);
      await ada.api.setPinned({ messageId: id, pinned: true });
      await ben.say(general.id, "Where?", { replyToId: id });
    }
    const [hers, his] = await Promise.all([
      openAs(ada, path),
      openAs(ben, path),
    ]);
    await expect(messageRow(his, "grey heron")).toBeVisible();
    await button(his, "Search").click();
    await his
      .getByRole("searchbox", { name: "Search Hiking Crew" })
      .fill("heron");
    await expect(his.getByTestId("search-match")).toHaveCount(2);

    await deleteMessage(hers, "blue heron");
    await expect(his.getByTestId("search-match")).toHaveCount(1);

    await his.context().setOffline(true);
    await expect(his.getByText("You're offline").first()).toBeVisible();
    await deleteMessage(hers, "grey heron");
    await his.context().setOffline(false);
    await expect(his.getByText("No messages match")).toBeVisible();

    await button(his, isWide(his) ? "Close" : "Back").click();
    await expect(his.getByText("Original message was deleted")).toHaveCount(2);
    await button(his, "Pinned messages").click();
    await expect(his.getByText("Nothing is pinned yet")).toBeVisible();
    await expect(his.getByText("heron")).toHaveCount(0);
  },
);

test(
  "the quick switcher reaches any server's channels and threads by keyboard",
  { tag: ["@community", "@pc-only"] },
  async ({ newUser, openAs }) => {
    const [ada, ben] = [await newUser("Ada"), await newUser("Ben")];
    const { path } = await gather(ada, ben);
    const { id: serverId } = await ada.api.createServer({
      name: "Night Jam",
      isPublic: true,
    });
    await ben.api.joinServer({ serverId });
    const sets = await ada.api.createChannel({
      serverId,
      type: "text",
      name: "set-lists",
    });
    await ada.api.createChannel({
      serverId,
      type: "text",
      name: "secrets",
      isPrivate: true,
    });
    const ask = await ada.say(sets.id, `Any requests, @${ben.login.username}?`);
    const thread = await ada.api.openThread({
      messageId: ask.id,
      title: "Encores",
    });

    const page = await openAs(ben, path);
    const { keyboard } = page;
    const chosen = page.getByRole("option", { selected: true });
    async function summon(text: string) {
      await expect(page.getByRole("dialog")).toBeHidden();
      await keyboard.press("ControlOrMeta+k");
      await expect(page.getByRole("combobox", { name: "Go to" })).toBeFocused();
      await keyboard.type(text);
    }
    await expect(heading(page, "general")).toBeVisible();

    await summon("");
    await expect(chosen).toContainText("set-lists");
    await keyboard.press("Enter");
    await expect(heading(page, "set-lists")).toBeVisible();

    await summon("general");
    await expect(chosen).toContainText("Night Jam");
    await keyboard.press("ArrowDown");
    await expect(chosen).toContainText("Hiking Crew");
    await keyboard.press("Enter");
    await expect(page).toHaveURL(path);

    await summon("enco");
    await keyboard.press("Enter");
    await expect(page).toHaveURL(new RegExp(thread.id));

    await summon("secrets");
    await expect(page.getByText("Nothing has that name")).toBeVisible();
    await keyboard.press("Escape");
    await expect(page.getByRole("dialog")).toBeHidden();
  },
);
