import { chooseAction, composer, messageRow } from "../support/chat";
import { expect, gather, test } from "../support/fixtures";
import {
  button,
  heading,
  isWide,
  railItem,
  showList,
  swipe,
} from "../support/shell";

test(
  "addresses, Back, reload and titles follow the user, and each server remembers its channel",
  { tag: "@chat" },
  async ({ newUser, openAs }) => {
    const [maya, omar] = [await newUser("Maya"), await newUser("Omar")];
    const { server, general, path } = await gather(maya, omar);
    const trails = await maya.api.createChannel({
      serverId: server.id,
      type: "text",
      name: "trails",
    });
    const trailsPath = `/servers/${server.id}/${trails.id}`;
    const page = await openAs(maya, path);
    await expect(heading(page, "general")).toBeVisible();
    await showList(page);
    const rail = await railItem(page, "Home").elementHandle();
    await page.getByText("trails", { exact: true }).click();
    await expect(page).toHaveURL(trailsPath);
    await page.goBack();
    await expect(heading(page, "general")).toBeVisible();
    await page.goForward();
    await expect(heading(page, "trails")).toBeVisible();

    await showList(page);
    await button(page, "Settings").click();
    await page.getByRole("button", { name: "Language" }).click();
    await expect(page).toHaveTitle("Language · Settings · Bandstand");
    if (!isWide(page)) await button(page, "Back").click();
    await button(page, "Close").click();
    await expect(page).toHaveURL(trailsPath);
    await railItem(page, "Home").click();
    await expect(page).toHaveURL("/");
    expect(
      await rail.evaluate((node) => node.isConnected),
      "the shell stayed mounted",
    ).toBe(true);

    await omar.say(general.id, `@${maya.login.username} boots or trainers?`);
    await expect(page).toHaveTitle("(1) Home · Bandstand");
    await page.reload();
    await railItem(page, "Hiking Crew: 1 mention").click();
    await expect(page).toHaveTitle("(1) #trails · Hiking Crew · Bandstand");
    await railItem(page, "Hiking Crew").click({ button: "right" });
    await page.getByRole("menuitem", { name: "Mark as read" }).click();
    await expect(page).toHaveTitle("#trails · Hiking Crew · Bandstand");

    const secret = await omar.api.createServer({ name: "Surprise party" });
    await page.goto(`/servers/${secret.id}/${secret.channels[0].id}`);
    await expect(heading(page, "You're not in this server")).toBeVisible();
    await page.goto("/no/such/page");
    await button(page, "Go to Home").click();
    await expect(page).toHaveTitle("Home · Bandstand");
  },
);

test(
  "a finger slides between the list, the chat and the members",
  { tag: ["@chat", "@phone-only"] },
  async ({ newUser, openAs }) => {
    const maya = await newUser("Maya");
    const { server, general, path } = await gather(maya);
    for (let n = 1; n <= 40; n++) await maya.say(general.id, `Step ${n}.`);
    const page = await openAs(maya, `/servers/${server.id}`);
    const panels = {
      list: railItem(page, "Home"),
      chat: composer(page),
      members: heading(page, "Members"),
    };
    const expectOnly = async (shown: string) => {
      for (const [name, part] of Object.entries(panels)) {
        if (name === shown) await part.tap({ trial: true });
        else await expect(part).toBeHidden();
      }
    };

    await expectOnly("list");
    await swipe(page, -300);
    await expectOnly("chat");
    await expect(page).toHaveURL(path);
    await expect(messageRow(page, "Step 40.")).toBeInViewport();
    await swipe(page, 40, 400);
    await expect(messageRow(page, "Step 40.")).not.toBeInViewport();
    await expectOnly("chat");
    await swipe(page, -300);
    await expectOnly("members");
    await swipe(page, 300);
    await expectOnly("chat");
    await swipe(page, 300);
    await expectOnly("list");
    await page
      .getByRole("navigation", { name: "Channels" })
      .getByText("general")
      .tap();
    await expectOnly("chat");

    await chooseAction(page, "Step 20.", "Open thread");
    await expect(page).toHaveURL(new RegExp(`${path}/.+`));
    await page
      .getByRole("complementary")
      .getByRole("textbox")
      .tap({ trial: true });
    await swipe(page, 300);
    await expect(page).toHaveURL(path);
    await expectOnly("chat");
  },
);

test(
  "columns keep the width that they were dragged to, and give way to panels in a narrow window",
  { tag: ["@chat", "@pc-only"] },
  async ({ newUser, openAs }) => {
    const maya = await newUser("Maya");
    const { path } = await gather(maya);
    const page = await openAs(maya, path);
    const handle = page.getByRole("separator", { name: "Width of the list" });
    const edge = async () => (await handle.boundingBox()).x;
    const usual = await edge();
    await handle.hover();
    await page.mouse.down();
    await page.mouse.move(usual + 100, 400, { steps: 20 });
    await page.mouse.up();
    await button(page, "Members").click();
    await expect(heading(page, "Members")).toBeHidden();
    await composer(page).fill("Half a thought");

    await page.reload();
    expect(await edge()).toBeGreaterThan(usual + 80);
    await expect(heading(page, "Members")).toBeHidden();
    await handle.dblclick();
    await expect.poll(edge).toBe(usual);

    await page.setViewportSize({ width: 600, height: 800 });
    await expect(button(page, "Back")).toBeVisible();
    await expect(composer(page)).toHaveValue("Half a thought");
    await expect(page).toHaveURL(path);
    await showList(page);
    await railItem(page, "Home").click();
    await expect(page).toHaveURL("/");
  },
);
