import {
  chooseAction,
  composer,
  deleteMessage,
  editMessage,
  messageRow,
  openActions,
  react,
  reactionChip,
  say,
} from "../support/chat";
import { expect, gather, test } from "../support/fixtures";

const REACTION_WITHIN_MS = 2000;

test(
  "a reply quotes its parent, and a reaction reaches both devices",
  { tag: "@check-04" },
  async ({ newUser, openAs }) => {
    const [ada, ben] = await Promise.all([newUser("Ada"), newUser("Ben")]);
    const { path } = await gather(ada, ben);
    const pages = await Promise.all([openAs(ada, path), openAs(ben, path)]);
    const [adas, bens] = pages;

    await say(adas, "Ridge trail on Saturday?");
    await chooseAction(bens, "Ridge trail on Saturday?", "Reply");
    await expect(bens.getByText("Replying to Ada")).toBeVisible();
    await say(bens, "Count me in");
    for (const page of pages) {
      const quote = messageRow(page, "Count me in").getByRole("button", {
        name: "In reply to Ada",
      });
      await expect(quote).toContainText("Ridge trail on Saturday?");
    }

    await react(bens, "Ridge trail on Saturday?", "👍");
    await Promise.all(
      pages.map((page) =>
        expect(
          reactionChip(messageRow(page, "Ridge trail on Saturday?"), "👍", 1),
        ).toBeVisible({ timeout: REACTION_WITHIN_MS }),
      ),
    );
  },
);

test(
  "typing, edits and deletions reach the other person, and drafts are kept",
  { tag: "@chat" },
  async ({ newUser, openAs }) => {
    const [ada, ben] = await Promise.all([newUser("Ada"), newUser("Ben")]);
    const { server, general, path } = await gather(ada, ben);
    const gear = await ada.api.createChannel({
      serverId: server.id,
      name: "gear",
      type: "text",
    });
    const [adas, bens] = await Promise.all([
      openAs(ada, path),
      openAs(ben, path, { permissions: ["clipboard-read", "clipboard-write"] }),
    ]);

    await test.step("typing shows until the message arrives", async () => {
      for (const page of [adas, bens])
        await expect(page.getByText("Welcome to #general")).toBeVisible();
      await composer(adas).pressSequentially("I saw");
      await expect(bens.getByText("Ada is typing…")).toBeVisible();
      await say(adas, "I saw a grey heron");
      await expect(messageRow(bens, "grey heron")).toBeVisible();
      await expect(bens.getByText("Ada is typing…")).toBeHidden();
    });

    await test.step("a member's menu leaves out what they may not do", async () => {
      const menu = await openActions(bens, "grey heron");
      await expect(
        menu.getByRole("menuitem", { name: /^(Edit|Delete|Pin)$/ }),
      ).toHaveCount(0);
      await menu.getByRole("menuitem", { name: "Copy text" }).click();
      await expect
        .poll(() => bens.evaluate(() => navigator.clipboard.readText()))
        .toBe("I saw a grey heron");
    });

    const { message: heron } = await ben.hears("message.new");
    await ben.say(general.id, "Lucky you", { replyToId: heron.id });

    await test.step("an edit changes the row and its quote, and leaves the draft alone", async () => {
      await composer(adas).fill("Half a thought");
      await editMessage(adas, "grey heron", "I saw a blue heron");
      await expect(messageRow(bens, "blue heron")).toContainText("(edited)");
      await expect(messageRow(bens, "Lucky you")).toContainText("blue heron");
      await expect(composer(adas)).toHaveValue("Half a thought");
    });

    await test.step("deleted words survive in no quote or pin", async () => {
      await chooseAction(adas, "blue heron", "Pin");
      await bens.getByRole("button", { name: "Pinned messages" }).click();
      await expect(bens.getByRole("dialog")).toContainText("blue heron");
      await deleteMessage(adas, "blue heron");
      await expect(bens.getByText("Nothing is pinned yet")).toBeVisible();
      await expect(bens.getByText("heron")).toHaveCount(0);
      await bens.reload();
      await expect(messageRow(bens, "Lucky you")).toContainText(
        "Original message was deleted",
      );
      await expect(bens.getByText("heron")).toHaveCount(0);
    });

    await test.step("each channel keeps its own draft through a restart", async () => {
      await adas.goto(`/servers/${server.id}/${gear.id}`);
      await expect(composer(adas)).toHaveValue("");
      await adas.goto(path);
      await expect(composer(adas)).toHaveValue("Half a thought");
    });
  },
);

test(
  "one emoji is one chip however it is spelt, and a skin tone is its own",
  { tag: "@chat" },
  async ({ newUser, openAs }) => {
    const [ada, ben] = await Promise.all([newUser("Ada"), newUser("Ben")]);
    const { general, path } = await gather(ada, ben);
    const { id: messageId } = await ben.say(general.id, "Summit by noon");
    await ben.request({
      type: "reaction.add",
      messageId,
      emoji: "\u{1F44D}\uFE0F",
    });
    const page = await openAs(ada, path);
    const row = messageRow(page, "Summit by noon");

    await react(page, "Summit by noon", "👍");
    await expect(reactionChip(row, "👍", 2)).toHaveAttribute(
      "aria-pressed",
      "true",
    );

    await chooseAction(page, "Summit by noon", "See who reacted");
    const reactors = page.getByRole("dialog", { name: "Reactions" });
    await expect(
      reactors.getByText(/^(Ada|Ben)$/).filter({ visible: true }),
    ).toHaveText(["Ben", "Ada"]);
    await reactors.getByRole("button", { name: "Close" }).click();

    const picker = page.getByRole("dialog", { name: "Add reaction" });
    await row.getByRole("button", { name: "Add another reaction" }).click();
    await picker.getByRole("button", { name: "Flags" }).click();
    await expect(
      picker.getByRole("button", { name: "rainbow flag" }),
    ).toBeInViewport();
    await picker.getByRole("button", { name: "Skin tone" }).click();
    await picker.getByRole("button", { name: "Medium skin tone" }).click();
    await picker.getByRole("searchbox").fill("Thumbs");
    await picker.getByRole("button", { name: "thumbs up" }).click();
    await expect(reactionChip(row, "👍🏽", 1)).toBeVisible();

    await reactionChip(row, "👍", 2).click();
    await expect(reactionChip(row, "👍", 1)).toHaveAttribute(
      "aria-pressed",
      "false",
    );
    await ben.request({
      type: "reaction.remove",
      messageId,
      emoji: "\u{1F44D}",
    });
    await expect(reactionChip(row, "👍", 1)).toBeHidden();

    await page.reload();
    await row.getByRole("button", { name: "Add another reaction" }).click();
    await expect(
      picker.getByRole("heading", { name: "Recently used" }),
    ).toBeVisible();
    await expect(picker.getByRole("button", { name: "thumbs up" })).toHaveText(
      "👍🏽",
    );
  },
);
