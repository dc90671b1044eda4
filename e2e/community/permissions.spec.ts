import type { Page } from "@playwright/test";
import { composer, messageRow, say } from "../support/chat";
import {
  channelRow,
  chooseInMenuOf,
  chooseInServerMenu,
  chooseItem,
  dragOnto,
  openSettingsPage,
  pressInSheet,
  saveChanges,
  sheet,
} from "../support/community";
import { expect, gather, test } from "../support/fixtures";
import { button, isWide, showList } from "../support/shell";

const NO_SENDING =
  "You don't have permission to send messages in this channel.";

const setOverride = (page: Page, permission: string, name: string) =>
  page
    .getByRole("radiogroup", { name: permission })
    .getByRole("radio", { name })
    .click();

const preview = (page: Page) => page.getByRole("group", { name: "Preview" });

test("denying send to @everyone disables a member's composer @check-03", async ({
  newUser,
  openAs,
}) => {
  const [ada, ben] = await Promise.all([newUser("Ada"), newUser("Ben")]);
  const { server } = await gather(ada, ben);
  const owner = await openAs(ada, `/servers/${server.id}`);

  await chooseInServerMenu(owner, "Create channel");
  await owner.getByLabel("Channel name").fill("rules");
  if (isWide(owner)) await owner.keyboard.press("Enter");
  else await pressInSheet(owner, "Create");
  await chooseInMenuOf(channelRow(owner, "rules"), "Permissions");
  await expect(preview(owner)).toContainText("Send messages");
  await setOverride(owner, "Send messages", "Deny");
  await expect(preview(owner)).not.toContainText("Send messages");
  await saveChanges(owner);

  const member = await openAs(ben, `/servers/${server.id}`);
  await channelRow(member, "rules").click();
  await expect(member.getByText(NO_SENDING)).toBeVisible();
  await expect(composer(member)).toBeDisabled();

  await button(owner, "Back").click();
  await channelRow(owner, "rules").click();
  await say(owner, "Leave no trace");
  await expect(messageRow(member, "Leave no trace")).toBeVisible();

  await showList(owner);
  await chooseInMenuOf(channelRow(owner, "rules"), "Permissions");
  await button(owner, "Clear overrides for @everyone").click();
  await saveChanges(owner);
  await expect(member.getByText(NO_SENDING)).toBeHidden();
  await say(member, "Understood");
});

test("a role opens a private channel, and losing it closes it @community", async ({
  newUser,
  openAs,
}) => {
  const [ada, ben] = await Promise.all([newUser("Ada"), newUser("Ben")]);
  const serverId = (await gather(ada, ben)).server.id;
  await ada.api.createRole({ serverId, name: "Guides" });
  const staff = await ada.api.createChannel({
    serverId,
    type: "text",
    name: "staff",
  });
  const { id: messageId } = await ada.say(staff.id, "blue heron");
  await ada.api.openThread({ messageId, title: "Sightings" });
  const [owner, member] = await Promise.all([
    openAs(ada, `/server-settings/${serverId}/roles`),
    openAs(ben, `/server-settings/${serverId}`),
  ]);
  const ranking = async () =>
    (await ben.api.getServer({ serverId })).roles
      .map(({ name }) => name)
      .join();

  await test.step("settings are closed to a plain member", async () => {
    await expect(
      member.getByText("These settings are for moderators"),
    ).toBeVisible();
    await button(member, "Close").click();
    await expect(channelRow(member, "staff")).toBeVisible();
  });

  await test.step("the owner makes a role, and ranks it", async () => {
    await button(owner, "Create role").click();
    await sheet(owner).getByLabel("Role name").fill("Mods");
    await pressInSheet(owner, "Create");
    await owner.getByRole("radio", { name: "Teal" }).click();
    await owner.getByRole("switch", { name: "Kick members" }).click();
    await button(owner, "Back").click();
    await pressInSheet(owner, "Keep editing");
    await saveChanges(owner);
    await button(owner, "Back").click();

    await dragOnto(owner, "Mods", "Guides");
    await expect.poll(ranking).toBe("Owner,Mods,Guides,@everyone");
    await button(owner, "Mods menu").click();
    await chooseItem(owner, "Move down");
    await expect.poll(ranking).toBe("Owner,Guides,Mods,@everyone");
  });

  await test.step("the channel is hidden from all but that role", async () => {
    await openSettingsPage(owner, "Channels");
    await button(owner, "staff").click();
    await chooseItem(owner, "Permissions");
    await owner.getByRole("switch", { name: "Private channel" }).click();
    await button(owner, "Add role").click();
    await owner.getByRole("radio", { name: "Mods" }).click();
    await expect(preview(owner)).toContainText("Moderate messages");
    await button(owner, "Try a member").click();
    await owner.getByRole("radio", { name: "Ben" }).click();
    await expect(preview(owner)).toContainText("Can't see this channel");
    await saveChanges(owner);
    await expect(channelRow(member, "staff")).toBeHidden();
    await button(owner, "Back").click();
  });

  await test.step("it comes and goes with the role", async () => {
    await openSettingsPage(owner, "Members");
    await owner.getByRole("searchbox", { name: "Search members" }).fill("be");
    await expect(
      owner.getByRole("button", { name: `@${ada.login.username}` }),
    ).toBeHidden();
    await owner.getByRole("button", { name: `@${ben.login.username}` }).click();
    await pressInSheet(owner, "Assign roles");
    const mods = owner.getByRole("checkbox", { name: "Mods" });
    await mods.click();
    await expect(channelRow(member, "staff")).toBeVisible({ timeout: 2000 });
    await expect(channelRow(member, "Sightings")).toBeVisible();
    await channelRow(member, "staff").click();
    await expect(messageRow(member, "blue heron")).toBeVisible();

    await expect(mods).toBeChecked();
    await mods.click();
    await expect(
      member.getByText("This channel isn't available"),
    ).toBeVisible();
    await expect(member.getByText(/blue heron|Sightings|staff/)).toHaveCount(0);
  });
});
