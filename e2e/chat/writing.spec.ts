import { composer, messageRow, pressSend, say } from "../support/chat";
import { expect, gather, test } from "../support/fixtures";

const FAMILY = "👨‍👩‍👧‍👦";

/** Where some words start on the screen, measured from its left. */
function leftOf(row, words) {
  return row.evaluate((element, wanted) => {
    const texts = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    while (!texts.nextNode().textContent.includes(wanted));
    const range = document.createRange();
    range.selectNode(texts.currentNode);
    return range.getBoundingClientRect().left;
  }, words);
}

test(
  "Markdown is drawn, and nothing in it runs or misleads",
  { tag: "@chat" },
  async ({ newUser, openAs, host }) => {
    const [ada, star] = await Promise.all([newUser("Ada"), newUser("Star")]);
    await star.api.updateAccount({ displayName: "نجمة" });
    const { server, general, path } = await gather(ada, star);
    const page = await openAs(ada, path, {
      permissions: ["clipboard-read", "clipboard-write"],
    });

    await test.step("code is coloured and can be copied", async () => {
      await say(
        page,
        '> Pack light\n\n- **map**\n- water\n\n```json\n{ "metres": 914 }\n```',
      );
      const row = messageRow(page, "Pack light");
      await expect(row.getByRole("listitem")).toHaveText(["•map", "•water"]);
      await expect(row.getByText("map", { exact: true })).toHaveCSS(
        "font-family",
        /Bold/,
      );
      const plain = await row
        .getByText("water")
        .evaluate((text) => getComputedStyle(text).color);
      await expect(row.getByText("914", { exact: true })).not.toHaveCSS(
        "color",
        plain,
      );
      await row.getByRole("button", { name: "Copy code" }).click();
      await expect
        .poll(() => page.evaluate(() => navigator.clipboard.readText()))
        .toBe('{ "metres": 914 }');
    });

    await test.step("a spoiler is hidden until pressed, and stays hidden in a quote", async () => {
      const { id } = await star.say(general.id, "The prize is ||a compass||");
      await ada.say(general.id, "No way", { replyToId: id });
      await expect(messageRow(page, "No way")).toContainText(
        "The prize is [spoiler]",
      );
      await expect(page.getByText("a compass")).toHaveCount(0);
      await page.getByRole("button", { name: "Reveal spoiler" }).click();
      await expect(page.getByText("a compass")).toHaveCount(1);
    });

    await test.step("addresses stay whole, and markup stays text", async () => {
      const url = "https://example.test/a_-_b_c_(d)";
      await say(
        page,
        `${url} (see https://example.test/x). <b>hi</b> [run](javascript:alert(1))`,
      );
      const row = messageRow(page, "<b>hi</b> [run](javascript:alert(1))");
      await expect(row.getByRole("link")).toHaveText([
        url,
        "https://example.test/x",
      ]);
      await expect(row.getByRole("link").first()).toHaveAttribute("href", url);
    });

    await test.step("a name does not decide which way its line runs", async () => {
      await ada.say(general.id, `@${star.login.username} see you at 5.`);
      const english = messageRow(page, "see you at 5.");
      expect(await leftOf(english, "@نجمة")).toBeLessThan(
        await leftOf(english, "see you"),
      );
      await star.say(general.id, `@${ada.login.username} أراك في الخامسة`);
      const arabic = messageRow(page, "أراك");
      expect(await leftOf(arabic, "@Ada")).toBeGreaterThan(
        await leftOf(arabic, "أراك"),
      );
    });

    await test.step("a masked link shows where it goes, and our own open in the app", async () => {
      const gear = await ada.api.createChannel({
        serverId: server.id,
        name: "gear",
        type: "text",
      });
      await say(
        page,
        `[The map](https://example.test/not-a-map) or [the list](${host.url}/servers/${server.id}/${gear.id})`,
      );
      await page.getByRole("link", { name: "The map" }).click();
      await expect(page.getByRole("dialog")).toContainText(
        "https://example.test/not-a-map",
      );
      await page.getByRole("button", { name: "Cancel" }).click();
      await page.getByRole("link", { name: "the list" }).click();
      await expect(page.getByText("Welcome to #gear")).toBeVisible();
      expect(page.context().pages()).toHaveLength(1);
    });
  },
);

test(
  "the length limit counts what a reader sees, and a refusal keeps the draft",
  { tag: "@chat" },
  async ({ newUser, openAs }) => {
    const ada = await newUser("Ada");
    const page = await openAs(ada, (await gather(ada)).path);
    const longest = "a".repeat(3999) + FAMILY;

    await composer(page).fill(`${longest}a`);
    await expect(page.getByText("4,001 / 4,000")).toBeVisible();
    await pressSend(page);
    await expect(
      page.getByText("A message has up to 4,000 characters."),
    ).toBeVisible();
    await expect(composer(page)).toHaveValue(`${longest}a`);

    await composer(page).press("Backspace");
    await expect(page.getByText("4,000 / 4,000")).toBeVisible();
    await pressSend(page);
    expect((await ada.hears("message.new")).message.body).toBe(longest);
    await expect(composer(page)).toHaveValue("");
  },
);

test(
  "the keyboard sends, completes and edits, and an input method's Enter sends nothing",
  { tag: ["@chat", "@pc-only"] },
  async ({ newUser, openAs }) => {
    const ada = await newUser("Ada");
    const page = await openAs(ada, (await gather(ada)).path);
    const { keyboard } = page;
    const sent = () =>
      ada.heard("message.new").map(({ message }) => message.body);
    await expect(page.getByText("Welcome to #general")).toBeVisible();
    await expect(composer(page)).toBeFocused();

    const ime = await page.context().newCDPSession(page);
    await ime.send("Input.imeSetComposition", {
      text: "にほん",
      selectionStart: 3,
      selectionEnd: 3,
    });
    await ime.send("Input.dispatchKeyEvent", {
      type: "rawKeyDown",
      key: "Enter",
      code: "Enter",
      windowsVirtualKeyCode: 229,
    });
    await ime.send("Input.insertText", { text: "日本" });
    await expect(composer(page)).toHaveValue("日本");
    await keyboard.press("Enter");
    await expect(composer(page)).toHaveValue("");

    await keyboard.type("Two");
    await keyboard.press("Shift+Enter");
    await keyboard.type("lines :tada");
    await expect(page.getByRole("option", { name: ":tada:" })).toBeVisible();
    await keyboard.press("Enter");
    await keyboard.press("Enter");
    await expect.poll(sent).toEqual(["日本", "Two\nlines 🎉"]);

    const row = messageRow(page, "lines");
    await row.hover();
    await row.getByRole("button", { name: "Reply" }).click();
    await expect(page.getByText("Replying to Ada")).toBeVisible();
    await keyboard.press("Escape");
    await expect(page.getByText("Replying to Ada")).toBeHidden();

    await keyboard.press("ArrowUp");
    await expect(composer(page)).toHaveValue("Two\nlines 🎉");
    await keyboard.press("Escape");
    await expect(composer(page)).toHaveValue("");
    await keyboard.press("ArrowUp");
    await keyboard.type(" and more");
    await keyboard.press("Enter");
    await expect(row).toContainText("lines 🎉 and more (edited)");

    await page
      .getByRole("button", { name: "Emoji, GIFs and stickers" })
      .click();
    await page.getByRole("searchbox", { name: "Search emoji" }).fill("tent");
    await page.getByRole("button", { name: "tent", exact: true }).click();
    await expect(composer(page)).toHaveValue("⛺");
    await expect(composer(page)).toBeFocused();
  },
);
