import {
  chooseAction,
  composer,
  messageRow,
  pressSend,
  say,
} from "../support/chat";
import {
  channelRow,
  openSettingsPage,
  pressInSheet,
  saveChanges,
  select,
} from "../support/community";
import { expect, gather, test } from "../support/fixtures";
import { button } from "../support/shell";

test("a member reports a spammer, whom a moderator bans @community", async ({
  newUser,
  openAs,
}) => {
  const [ada, ben, sam] = await Promise.all(["Ada", "Ben", "Sam"].map(newUser));
  const { server, general, path } = await gather(ada, ben, sam);
  const serverId = server.id;
  for (const body of ["Hello all", "Cheap boots", "Free coins"])
    await sam.say(general.id, body);
  const [owner, member] = await Promise.all([
    openAs(ada, `/servers/${serverId}`),
    openAs(ben, path),
  ]);
  const rejoin = () => sam.api.joinServer({ serverId });
  async function report(text: string) {
    await chooseAction(member, text, "Report");
    await member.getByLabel("Anything to add?").fill("Looks like a scam");
    await pressInSheet(member, "Send report");
  }

  await test.step("the queue fills live, and empties as it is dealt with", async () => {
    await report("Hello all");
    await channelRow(owner, "Reports 1 waiting").click();
    await expect(owner.getByRole("article")).toContainText("Looks like a scam");
    await button(owner, "Dismiss").click();
    await expect(owner.getByText("No reports waiting")).toBeVisible();

    await report("Cheap boots");
    await button(owner, "Delete message").click();
    await pressInSheet(owner, "Delete");
    await expect(owner.getByText("No reports waiting")).toBeVisible();
    await expect(messageRow(member, "Cheap boots")).toBeHidden();
    await expect(messageRow(member, "Hello all")).toBeVisible();
  });

  await test.step("a ban takes the recent messages with it", async () => {
    await report("Free coins");
    await button(owner, "Moderate Sam").click();
    await pressInSheet(owner, "Ban");
    await select(owner, "Delete their recent messages", "Going back 7 days");
    await owner.getByLabel("Reason").fill("Scam links");
    await pressInSheet(owner, "Ban");
    await expect(member.getByRole("article")).toHaveCount(0);
    await expect(rejoin()).rejects.toMatchObject({ code: "banned" });
  });

  await test.step("once unbanned, only a pause keeps them out", async () => {
    await openSettingsPage(owner, "Bans");
    await expect(owner.getByText("Scam links")).toBeVisible();
    await button(owner, "Unban").click();
    await pressInSheet(owner, "Unban");
    await expect(owner.getByText("Nobody is banned")).toBeVisible();

    await openSettingsPage(owner, "Safety");
    const pause = owner.getByRole("switch", { name: "Pause joins" });
    await pause.click();
    await expect(pause).toBeChecked();
    await expect(rejoin()).rejects.toMatchObject({ code: "joins_paused" });
  });

  await openSettingsPage(owner, "Audit log");
  for (const line of [
    "Ada paused joins",
    "Ada unbanned Sam",
    "Ada banned Sam",
    "Reason: Scam links",
    "Ada deleted a message by Sam in #general",
    "Ada dismissed a report about Sam in #general",
  ]) {
    await expect(owner.getByText(line)).toBeVisible();
  }
});

test("a member meets a blocked word, a timeout and a kick @community", async ({
  newUser,
  openAs,
}) => {
  const [ada, ben] = await Promise.all([newUser("Ada"), newUser("Ben")]);
  const { server, path } = await gather(ada, ben);
  const [owner, member] = await Promise.all([
    openAs(ada, `/server-settings/${server.id}/safety`),
    openAs(ben, path),
  ]);

  await owner.getByLabel("Blocked words").fill("spoiler, free coins");
  await saveChanges(owner);
  await composer(member).fill("Get FREE coins");
  await pressSend(member);
  await expect(
    member.getByText("a word that this server blocks"),
  ).toBeVisible();

  await openSettingsPage(owner, "Members");
  await owner.getByRole("button", { name: `@${ben.login.username}` }).click();
  await pressInSheet(owner, "Time out");
  await select(owner, "For how long", "1 hour");
  await pressInSheet(owner, "Time out");
  await expect(member.getByText("You're timed out until")).toBeVisible();
  await owner.getByRole("button", { name: "End timeout" }).click();
  await expect(member.getByText("You're timed out until")).toBeHidden();
  await say(member, "Sorry");
  await ada.hears("message.new", ({ message }) => message.body === "Sorry");

  await pressInSheet(owner, "Kick");
  await owner.getByLabel("Reason").fill("Not sorry enough");
  await pressInSheet(owner, "Kick");
  await expect(
    member.getByRole("heading", {
      name: /not in this server|Join or create a server/,
    }),
  ).toBeVisible();
});
