import { chooseAction, messageRow, say } from "../support/chat";
import { expect, gather, test } from "../support/fixtures";

const MOST_DRIFT_PX = 2;

const note = (number) => `Note ${number}.`;

/** Posts numbered messages of several heights, taking turns. */
async function fill(conversationId, authors, count) {
  const messages = [];
  for (let number = 1; number <= count; number++) {
    const author = authors[Math.floor(number / 3) % authors.length];
    messages[number] = await author.say(
      conversationId,
      note(number) + "\nAnd a line.".repeat(number % 4),
    );
  }
  return messages;
}

const unreadCount = async (user) =>
  (await user.connect()).unreads.reduce((sum, { count }) => sum + count, 0);

test(
  "a message holds still while pages, taller rows and new messages arrive around it",
  { tag: "@chat" },
  async ({ newUser, openAs }) => {
    const [ada, ben] = await Promise.all([newUser("Ada"), newUser("Ben")]);
    const { general, path } = await gather(ada, ben);
    const messages = await fill(general.id, [ada, ben], 500);
    const page = await openAs(ada, `${path}?message=${messages[220].id}`);
    await expect(messageRow(page, note(220))).toBeInViewport();

    let olderPage;
    await page.route(/before=/, (route) => (olderPage = route));
    await messageRow(page, note(220)).hover();
    await expect(async () => {
      await page.mouse.wheel(0, -120);
      expect(olderPage).toBeDefined();
      await expect(messageRow(page, note(200))).toBeInViewport({
        timeout: 100,
      });
    }).toPass({ intervals: [0] });

    // Watches the topmost row on every frame, once the wheel has come to rest.
    const watch = await page
      .getByRole("region", { name: "Conversation" })
      .evaluateHandle(async (region) => {
        const painted = () =>
          new Promise((done) => requestAnimationFrame(() => setTimeout(done)));
        const topOf = (element) => element.getBoundingClientRect().top;
        const topmost = () =>
          [...region.querySelectorAll("[role=article]")]
            .filter((row) => topOf(row) >= topOf(region))
            .sort((a, b) => topOf(a) - topOf(b))[0];
        for (let still = 0; still < 20;) {
          const before = topOf(topmost());
          await painted();
          still = topOf(topmost()) === before ? still + 1 : 0;
        }
        const row = topmost();
        const start = topOf(row);
        const result = {
          number: Number(/Note (\d+)/.exec(row.textContent)[1]),
          drift: 0,
        };
        const measure = () => {
          result.drift = Math.max(result.drift, Math.abs(topOf(row) - start));
          requestAnimationFrame(measure);
        };
        measure();
        return result;
      });
    const { number } = await watch.jsonValue();

    const loaded = page.waitForResponse(/before=/);
    await olderPage.continue();
    await loaded;
    for (let above = 2; above <= 6; above++) {
      await ben.request({
        type: "reaction.add",
        messageId: messages[number - above].id,
        emoji: "⛰️",
      });
    }
    for (const body of ["One", "Two", "Three"])
      await ben.say(general.id, `${body} more`);
    await ben.request({
      type: "reaction.add",
      messageId: messages[number + 1].id,
      emoji: "🏁",
    });
    await expect(
      page.getByRole("button", { name: "🏁, 1 reaction" }),
    ).toBeVisible();
    expect((await watch.jsonValue()).drift).toBeLessThanOrEqual(MOST_DRIFT_PX);

    await page.unrouteAll();
    await page.getByRole("button", { name: "Jump to present" }).click();
    await expect(messageRow(page, "Three more")).toBeInViewport();
    await ben.say(general.id, "About the start", { replyToId: messages[2].id });
    await expect(messageRow(page, "About the start")).toBeInViewport({
      ratio: 0.9,
    });

    await page.getByRole("button", { name: "In reply to" }).click();
    await expect(
      messageRow(page, note(2)).getByTestId("flash"),
    ).toBeInViewport();
    await say(page, "Back to today");
    await expect(messageRow(page, "Back to today")).toBeInViewport();

    // A flood arrives screenfuls at a time, and is followed to its end.
    await fill(general.id, [ben], 300);
    await ben.say(general.id, "That was all");
    await expect(messageRow(page, "That was all")).toBeInViewport();
    await expect.poll(() => unreadCount(ada)).toBe(0);
  },
);

test(
  "someone who missed 600 messages can jump to the first, read on and mark one unread",
  { tag: "@community" },
  async ({ newUser, openAs }) => {
    const [ada, ben] = await Promise.all([newUser("Ada"), newUser("Ben")]);
    const { general, path } = await gather(ada, ben);
    const messages = await fill(general.id, [ada], 640);
    await ben.request({
      type: "read.set",
      conversationId: general.id,
      seq: messages[40].seq,
    });
    await ada.request({
      type: "message.edit",
      id: messages[300].id,
      body: `Bring rope, @${ben.login.username}`,
    });
    const page = await openAs(ben, path);
    await expect(messageRow(page, note(640))).toBeInViewport();

    const bar = page.getByRole("button", { name: /new messages?$/ });
    await expect(bar).toHaveText("100+ new messages");
    const expectNothingLost = async (count, mention) =>
      expect((await ben.connect()).unreads).toMatchObject([
        { count, mentionSeqs: [mention.seq] },
      ]);
    await expectNothingLost(100, messages[300]);
    await page
      .getByRole("button", { name: "Jump to the next mention" })
      .click();
    await expect(messageRow(page, "Bring rope")).toBeInViewport();
    await bar.click();
    await expect(page.getByText("New", { exact: true })).toBeInViewport();
    await expect(messageRow(page, note(41))).toBeInViewport();
    await expect(bar).toBeHidden();

    await test.step("it all stays unread until the reader reaches the end", async () => {
      await ada.say(general.id, "Still there?");
      await messageRow(page, note(41)).hover();
      await expect(async () => {
        await page.mouse.wheel(0, 400);
        await expect(messageRow(page, note(80))).toBeAttached({ timeout: 100 });
      }).toPass({ intervals: [0] });
      await expectNothingLost(100, messages[300]);
      await page.getByRole("button", { name: "Jump to present" }).click();
      await expect.poll(() => unreadCount(ben)).toBe(0);
    });

    await test.step("marking unread holds even at the bottom", async () => {
      await chooseAction(page, note(640), "Mark unread");
      await expect.poll(() => unreadCount(ben)).toBe(2);
      await ada.say(general.id, "Hello?");
      await expect(messageRow(page, "Hello?")).toBeInViewport();
      expect(await unreadCount(ben)).toBe(3);
      await say(page, "Here now");
      await expect.poll(() => unreadCount(ben)).toBe(0);
    });

    await test.step("a flood is followed to its end", async () => {
      for (let number = 1; number <= 300; number++)
        await ada.say(general.id, `Flood ${number}.`);
      await expect(messageRow(page, "Flood 300.")).toBeInViewport();
      await say(page, "Phew");
      await expect.poll(() => unreadCount(ben)).toBe(0);
    });

    await test.step("coming back to a cached channel marks nothing read unseen", async () => {
      await page.goto("about:blank");
      const mention = await ada.say(general.id, `Psst, @${ben.login.username}`);
      for (let number = 1; number <= 60; number++)
        await ada.say(general.id, `Later ${number}.`);
      await page.goto(path);
      await expect(messageRow(page, "Later 60.")).toBeInViewport();
      await expect(bar).toHaveText("61 new messages");
      await expectNothingLost(61, mention);
      await page.getByRole("button", { name: "Mark as read" }).click();
      await expect.poll(() => unreadCount(ben)).toBe(0);
    });

    await test.step("what fits on the screen is read on opening", async () => {
      await page.goto("about:blank");
      for (const body of ["Tea?", "Or cocoa?"]) await ada.say(general.id, body);
      await page.goto(path);
      await expect(messageRow(page, "Or cocoa?")).toBeInViewport();
      await expect.poll(() => unreadCount(ben)).toBe(0);
    });
  },
);
