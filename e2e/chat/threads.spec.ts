import {
  chooseAction,
  composer,
  messageRow,
  pressSend,
  say,
} from "../support/chat";
import { expect, gather, test } from "../support/fixtures";

test(
  "a thread grows from a message, and the other person joins it",
  { tag: "@community" },
  async ({ newUser, openAs }) => {
    const [ada, ben] = await Promise.all([newUser("Ada"), newUser("Ben")]);
    const { general, path } = await gather(ada, ben);
    const parent = await ada.say(general.id, "Who can drive?");
    const [adas, bens] = await Promise.all([
      openAs(ada, path),
      openAs(ben, path),
    ]);

    await chooseAction(bens, "Who can drive?", "Open thread");
    await expect(composer(bens)).toHaveAccessibleName("Message this thread");
    await say(bens, "I have three seats");

    await messageRow(adas, "Who can drive?")
      .getByRole("button", { name: "1 reply" })
      .click();
    await expect(messageRow(adas, "I have three seats")).toBeInViewport();
    await say(adas, "Save me one");
    await expect(messageRow(bens, "Save me one")).toBeInViewport();
    const { messages } = await ada.api.listMessages({
      conversationId: general.id,
    });
    expect(messages).toMatchObject([{ id: parent.id, threadSize: 2 }]);

    await bens.reload();
    const thread = bens
      .getByRole("region", { name: "Conversation" })
      .filter({ hasText: "Save me one" });
    await expect(thread).toContainText("Who can drive?");
    await ada.api.deleteMessage({ messageId: parent.id });
    await expect(thread).toContainText("This message was deleted");
    await expect(bens.getByText("Who can drive?")).toHaveCount(0);
  },
);

test(
  "a pin leads back to its message, and the fifty-first is refused",
  { tag: "@community" },
  async ({ newUser, openAs }) => {
    const [ada, ben] = await Promise.all([newUser("Ada"), newUser("Ben")]);
    const { general, path } = await gather(ada, ben);
    for (let number = 1; number <= 80; number++) {
      const { id } = await ada.say(general.id, `Tip ${number}.`);
      if (number < 50) await ada.api.setPinned({ messageId: id, pinned: true });
    }
    const [adas, bens] = await Promise.all([
      openAs(ada, path),
      openAs(ben, path),
    ]);

    await chooseAction(adas, "Tip 79.", "Pin");
    await expect(
      messageRow(bens, "Tip 79.").getByRole("img", { name: "Pinned" }),
    ).toBeVisible();
    await chooseAction(adas, "Tip 80.", "Pin");
    await expect(adas.getByText("Pin limit reached")).toBeVisible();

    await bens.getByRole("button", { name: "Pinned messages" }).click();
    await expect(bens.getByText("50 of 50 pins")).toBeAttached();
    await expect(bens.getByRole("button", { name: "Unpin" })).toHaveCount(0);
    await chooseAction(adas, "Tip 79.", "Unpin");
    await expect(bens.getByText("49 of 50 pins")).toBeAttached();
    await bens.getByRole("link", { name: "Tip 3." }).click();
    await expect(messageRow(bens, "Tip 3.")).toBeInViewport();
  },
);

test(
  "mentions are completed and stand out to those they name, and house rules show in the composer",
  { tag: "@community" },
  async ({ newUser, openAs }) => {
    const [ada, ben] = await Promise.all([newUser("Ada"), newUser("Ben")]);
    const { server, general, path } = await gather(ada, ben);
    const serverId = server.id;
    const role = await ada.api.createRole({ serverId, name: "Trail Leads" });
    await ada.api.setMemberRole({
      serverId,
      userId: ben.id,
      roleId: role.id,
      held: true,
    });
    const [adas, bens] = await Promise.all([
      openAs(ada, path),
      openAs(ben, path),
    ]);

    for (const [typed, name] of [
      ["be", "Ben"],
      ["lead", "Trail Leads"],
      ["ev", "everyone"],
    ]) {
      await composer(adas).fill(`Over to @${typed}`);
      await adas.getByRole("option", { name }).click();
      await pressSend(adas);
      await expect(
        messageRow(bens, `@${name}`).getByTestId("wash-warning"),
      ).toBeVisible();
    }

    await composer(bens).fill("@");
    await expect(bens.getByRole("option", { name: "Ada" })).toBeVisible();
    await expect(bens.getByRole("option", { name: "@everyone" })).toBeHidden();
    await say(bens, "@everyone look at me");
    await expect(messageRow(adas, "@everyone look at me")).toBeVisible();
    await expect(adas.getByTestId("wash-warning")).toHaveCount(0);

    await ada.api.updateChannel({ channelId: general.id, slowModeSec: 60 });
    await expect(bens.getByText(/^Slow mode/)).toBeVisible();
    await expect(adas.getByText(/^Slow mode/)).toBeHidden();
  },
);
