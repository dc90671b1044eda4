import type { Page } from "@playwright/test";
import { chooseAction, messageRow } from "../support/chat";
import { channelRow, chooseInMenuOf } from "../support/community";
import { expect, gather, test } from "../support/fixtures";
import { button, railItem, showList } from "../support/shell";

test(
  "a member returns to 600 messages, and both devices agree on what is left",
  { tag: "@community" },
  async ({ newUser, openAs }) => {
    const [ada, ben] = [await newUser("Ada"), await newUser("Ben")];
    const { server } = await gather(ada, ben);
    const { id } = await ada.api.createChannel({
      serverId: server.id,
      type: "text",
      name: "trips",
    });
    const atBen = `@${ben.login.username}`;
    const { seq } = await ada.say(id, "Before you left");
    await ben.request({ type: "read.set", conversationId: id, seq });
    const asks = {
      150: `Can you drive, ${atBen}?`,
      450: `Bring the stove, ${atBen}`,
    };
    await Promise.all(
      Array.from({ length: 600 }, (_, n) =>
        ada.say(id, asks[n] ?? `Chatter ${n}.`),
      ),
    );

    const path = `/servers/${server.id}`;
    const both = await Promise.all([openAs(ben, path), openAs(ben, path)]);
    const [first, second] = both;
    async function expectBadges(pages: Page[], news = "") {
      for (const page of pages) {
        await expect(channelRow(page, "trips")).toHaveAccessibleName(
          new RegExp(`^trips ?(Muted)?${news}$`, "i"),
        );
        await expect(railItem(page, "Hiking Crew")).toHaveAccessibleName(
          news ? `Hiking Crew: ${news}` : "Hiking Crew",
        );
      }
    }
    async function stepOut(page: Page) {
      await showList(page);
      await channelRow(page, "general").click();
      await showList(page);
    }
    await expectBadges(both, "2 mentions");

    await test.step("the inbox holds what matters", async () => {
      await button(first, "Inbox: 2 mentions").click();
      const mentions = first.getByRole("dialog").getByRole("article");
      await expect(mentions).toHaveText([
        /Hiking Crew › #trips.*Bring the stove/,
        /Can you drive/,
      ]);
      await mentions
        .last()
        .getByRole("button", { name: "Mark as read" })
        .click();
      await expectBadges([second], "1 mention");

      await mentions.first().getByText("#trips").click();
      await expect(first.getByRole("dialog")).toBeHidden();
      await expect(messageRow(first, /Bring the stove/)).toBeInViewport();
    });

    await test.step("a bar leads to the first-unread line", async () => {
      await button(first, "100+ new messages").click();
      await expect(messageRow(first, "Chatter 151.")).toBeInViewport();
      await expect(first.getByText("New", { exact: true })).toBeInViewport();
      await expectBadges([second], "1 mention");
    });

    await test.step("reading and marking unread reach the other device", async () => {
      await button(first, "Jump to present").click();
      await expectBadges([second]);
      await chooseAction(first, "Chatter 598.", "Mark unread");
      await stepOut(first);
      await expectBadges(both, "unread");
    });

    await test.step("marking a channel read clears its threads too", async () => {
      const last = await ada.say(id, "Who has a tent?");
      const thread = await ada.api.openThread({
        messageId: last.id,
        title: "Tents",
      });
      await ada.say(thread.id, "I do");
      await ada.say(thread.id, "It sleeps two");
      await expect(channelRow(second, "Tents Unread")).toBeVisible();
      await chooseInMenuOf(channelRow(second, "trips"), "Mark as read");
      await expectBadges(both);
    });

    await test.step("a deleted mention leaves no badge, also after a restart", async () => {
      const slip = await ada.say(id, `Oops ${atBen}`);
      await expectBadges(both, "1 mention");
      await ada.api.deleteMessage({ messageId: slip.id });
      await expectBadges(both);
      await second.goto(path);
      await expectBadges([second]);
    });

    await test.step("only mentions, and then nothing", async () => {
      await ada.say(id, "More chatter");
      await expectBadges(both, "unread");
      await chooseInMenuOf(railItem(first, "Hiking Crew"), "Notifications");
      await first.getByRole("radio", { name: /^Only mentions/ }).click();
      await expectBadges(both);

      await ada.say(id, `Last call, ${atBen}`);
      await expectBadges(both, "1 mention");
      await chooseInMenuOf(channelRow(second, "trips"), "Notifications");
      await second.getByRole("radio", { name: "Nothing" }).click();
      await expectBadges(both);
    });
  },
);
