import type { Page } from "@playwright/test";
import { messageRow, say } from "../support/chat";
import { expect, gather, test } from "../support/fixtures";
import { button, isWide } from "../support/shell";

const post = (page: Page, name: string) =>
  page.getByRole("article", { name, exact: true });
const leavePost = (page: Page) =>
  button(page, isWide(page) ? "Close" : "Back").click();

async function expectAbove(page: Page, upper: string, lower: string) {
  const top = async (title) => (await post(page, title).boundingBox())?.y;
  await expect
    .poll(async () => (await top(upper)) < (await top(lower)))
    .toBe(true);
}

test(
  "a member posts in a forum, and a moderator answers and tidies up",
  { tag: "@community" },
  async ({ newUser, openAs }) => {
    const [ada, ben] = [await newUser("Ada"), await newUser("Ben")];
    const { server } = await gather(ada, ben);
    const { id: channelId } = await ada.api.createChannel({
      serverId: server.id,
      type: "forum",
      name: "help",
    });
    const path = `/servers/${server.id}/${channelId}`;
    const [hers, his] = await Promise.all([
      openAs(ada, path),
      openAs(ben, path),
    ]);
    await expect(hers.getByText("No posts yet")).toBeVisible();

    await test.step("a draft outlives its sheet, a reload and a refusal", async () => {
      await button(his, "New post").click();
      await his.getByLabel("Title").fill("Wet boots");
      await his.getByLabel("Post", { exact: true }).fill("Mine **leak**.");
      await his
        .getByRole("dialog")
        .getByRole("button", { name: "Close" })
        .click();
      await expect(his.getByText("Your draft is kept")).toBeVisible();
      await his.reload();
      await button(his, "Continue draft").click();

      const tags = his.getByLabel("Tags", { exact: true });
      await tags.fill("a, b, c, d, e, f");
      await button(his, "Publish").click();
      await expect(
        his.getByText("A post can have up to 5 tags."),
      ).toBeVisible();
      await tags.fill("#Gear, rain");
      await button(his, "Publish").click();
      await expect(
        his.getByRole("textbox", { name: "Message this post" }),
      ).toBeVisible();
      await leavePost(his);
      await expect(button(his, "New post")).toBeVisible();
    });

    await test.step("posts and replies arrive live, marked unread", async () => {
      await expect(post(hers, "Wet boots")).toContainText(
        /Mine leak\..*0 replies.*New.*gear.*rain/,
      );
      await ada.api.createPost({
        channelId,
        title: "Huts",
        body: "Book early",
        tags: ["trips"],
      });
      await expectAbove(hers, "Huts", "Wet boots");

      await post(hers, "Wet boots").getByRole("link").click();
      await say(hers, "Try wax");
      await expect(messageRow(hers, "Try wax")).toBeVisible();
      await leavePost(hers);
      await expect(post(hers, "Wet boots")).not.toContainText(/new/i);
      await expect(post(his, "Wet boots")).toContainText(/1 reply.*1 new/);
    });

    await test.step("sort and filter", async () => {
      await expectAbove(his, "Wet boots", "Huts");
      await button(his, "Latest activity").click();
      await his.getByRole("radio", { name: "Newest" }).click();
      await expectAbove(his, "Huts", "Wet boots");

      await button(his, "Options for Huts").click();
      await expect(his.getByRole("menuitem")).toHaveText([
        "Mark as read",
        "Copy link",
      ]);
      await his.getByRole("menuitem", { name: "Mark as read" }).click();
      await expect(post(his, "Huts")).not.toContainText("New");
      await button(his, "gear").click();
      await expect(post(his, "Huts")).toBeHidden();
    });

    await test.step("the author edits, and the moderator deletes", async () => {
      await button(his, "Options for Wet boots").click();
      await his.getByRole("menuitem", { name: "Edit post" }).click();
      await his.getByLabel("Title").fill("Dry boots");
      await his.getByLabel("Post", { exact: true }).fill("Wax worked.");
      await button(his, "Save").click();
      await expect(post(hers, "Dry boots")).toContainText("Wax worked.");

      await post(his, "Dry boots").getByRole("link").click();
      await expect(messageRow(his, "Try wax")).toBeVisible();
      await say(his, `Thanks @${ada.login.username}!`);
      await expect(
        post(hers, "Dry boots").getByLabel("1 mention"),
      ).toBeVisible();

      await button(hers, "Options for Dry boots").click();
      await hers.getByRole("menuitem", { name: "Delete post" }).click();
      await button(hers, "Delete").click();
      await expect(his.getByText("That post was deleted.")).toBeVisible();
      await expect(his.getByText("No posts have that tag")).toBeVisible();
      await expect(post(hers, "Dry boots")).toBeHidden();
      await expect(hers.getByLabel("1 mention")).toHaveCount(0);
    });
  },
);
