import {
  channelList,
  channelNames,
  channelRow,
  chooseInMenuOf,
  chooseInServerMenu,
  chooseItem,
  dragOnto,
  openSettingsPage,
  pressInSheet,
  saveChanges,
  select,
  sheet,
} from "../support/community";
import { expect, gather, test } from "../support/fixtures";
import { button, railItem, showList } from "../support/shell";

test("an owner arranges channels, and a member's list follows @community", async ({
  newUser,
  openAs,
}) => {
  const [ada, ben] = await Promise.all([newUser("Ada"), newUser("Ben")]);
  const { server, general } = await gather(ada, ben);
  const serverId = server.id;
  const [owner, member] = await Promise.all(
    [ada, ben].map((user) => openAs(user, `/servers/${serverId}`)),
  );
  const expectList = (...names: string[]) =>
    expect
      .poll(() => channelNames(member))
      .toEqual(["Events", "Notes", ...names]);

  await test.step("categories and channels, one of them private", async () => {
    await chooseInServerMenu(owner, "Create category");
    await owner.getByLabel("Category name").fill("Trips");
    await pressInSheet(owner, "Create");
    for (const [name, role, choice] of [
      ["routes", "radio", "Forum"],
      ["secret", "switch", "Private channel"],
      ["Campfire", "radio", "Voice"],
    ] as const) {
      await button(owner, "Create channel in Trips").click();
      await owner.getByLabel("Channel name").fill(name);
      await owner.getByRole(role, { name: choice }).click();
      await pressInSheet(owner, "Create");
    }
    await expect(channelRow(owner, "secret Private")).toBeVisible();
    await expectList("general", "routes", "Campfire");
  });

  await test.step("badges, marking read and muting", async () => {
    const row = channelRow(member, "general");
    await channelRow(member, "routes").click();
    await showList(member);
    await ada.say(general.id, "Anyone about?");
    await expect(row).toHaveAccessibleName("general Unread");
    await ada.say(general.id, `@${ben.login.username} you?`);
    await expect(row).toHaveAccessibleName("general 1 mention");
    await chooseInMenuOf(row, "Mark as read");
    await expect(row).toHaveAccessibleName("general");

    await ada.say(general.id, "Hello?");
    await expect(row).toHaveAccessibleName("general Unread");
    await chooseInMenuOf(row, "Notifications");
    await member.getByRole("radio", { name: "Nothing" }).click();
    await expect(row).toHaveAccessibleName("general Muted");
  });

  await test.step("a collapsed category stays so after a restart", async () => {
    await channelRow(member, "general").click();
    await showList(member);
    await button(member, "Trips").click();
    await expectList("general");
    await member.reload();
    await showList(member);
    await expectList("general");
    await button(member, "Trips").click();
  });

  await test.step("reordering, by dragging and by menu", async () => {
    await chooseInServerMenu(owner, "Server settings");
    await openSettingsPage(owner, "Channels");
    await dragOnto(owner, "general", "routes");
    await expectList("routes", "general", "Campfire");
    await button(owner, "routes").click();
    await chooseItem(owner, "Move down");
    await expectList("general", "routes", "Campfire");
  });

  await test.step("a category moves with its channels, and is deleted without them", async () => {
    const { id: categoryId } = await ada.api.createCategory({
      serverId,
      name: "Kit",
    });
    await ada.api.createChannel({
      serverId,
      categoryId,
      type: "board",
      name: "loans",
    });
    await owner.getByRole("tab", { name: "Categories" }).click();
    await dragOnto(owner, "Kit", "Trips");
    await expectList("loans", "general", "routes", "Campfire");

    await button(owner, "Kit").click();
    await chooseItem(owner, "Rename category");
    await owner.getByLabel("Category name").fill("Gear");
    await pressInSheet(owner, "Save");
    await expect(button(member, "Gear")).toBeVisible();
    await button(owner, "Gear").click();
    await chooseItem(owner, "Delete category");
    await pressInSheet(owner, "Delete category");
    await expect(button(member, "Gear")).toBeHidden();
    await owner.getByRole("tab", { name: "Channels" }).click();
  });

  await test.step("editing and deleting", async () => {
    await button(owner, "Campfire").click();
    await chooseItem(owner, "Delete channel");
    await pressInSheet(owner, "Delete channel");
    await button(owner, "general").click();
    await chooseItem(owner, "Edit channel");
    await owner.getByLabel("Channel name").fill("lobby");
    await owner.getByLabel("Topic").fill("Say hello");
    await select(owner, "Slow mode", "30 seconds");
    await pressInSheet(owner, "Save");

    await expectList("loans", "lobby", "routes");
    await channelRow(member, "lobby").click();
    await expect(member.getByText("Say hello").first()).toBeVisible();
    await expect(member.getByText("Slow mode: one message")).toBeVisible();
  });
});

test("a server is renamed, handed over, left and deleted @community", async ({
  newUser,
  openAs,
}) => {
  const [ada, ben] = await Promise.all([newUser("Ada"), newUser("Ben")]);
  const serverId = (await gather(ada, ben)).server.id;
  const [founder, heir] = await Promise.all([
    openAs(ada, `/server-settings/${serverId}/overview`),
    openAs(ben, `/servers/${serverId}`),
  ]);

  await founder.getByLabel("Server name").fill("R");
  await button(founder, "Save").click();
  await expect(founder.getByText("2 to 100 characters")).toBeVisible();
  await founder.getByLabel("Server name").fill("Ramblers");
  await founder.getByLabel("Description").fill("Slow walks");
  await founder.getByRole("switch", { name: "Public server" }).click();
  const chooser = founder.waitForEvent("filechooser");
  await button(founder, "Choose a picture").click();
  await (
    await chooser
  ).setFiles({
    name: "icon.png",
    mimeType: "image/png",
    buffer: await founder.screenshot(),
  });
  await expect(button(founder, "Remove")).toBeVisible();
  await select(founder, "Discover category", "Music");
  await saveChanges(founder);
  await expect(channelList(heir)).toContainText("Ramblers");
  expect(await ben.api.getServer({ serverId })).toMatchObject({
    description: "Slow walks",
    category: "music",
    iconUrl: expect.any(String),
    isPublic: false,
  });

  await chooseInServerMenu(heir, "Change nickname");
  await sheet(heir).getByRole("textbox").fill("Marmot");
  await pressInSheet(heir, "Save");
  await expect(sheet(heir)).toBeHidden();

  await openSettingsPage(founder, "Transfer ownership");
  await founder.getByRole("radio", { name: "Marmot" }).click();
  await pressInSheet(founder, "Transfer");
  await chooseInServerMenu(founder, "Leave server");
  await pressInSheet(founder, "Leave server");
  await expect(railItem(founder, "Ramblers")).toBeHidden();
  await expect(channelList(heir)).toContainText("1 member");

  await chooseInServerMenu(heir, "Server settings");
  await openSettingsPage(heir, "Delete server");
  await pressInSheet(heir, "Delete server");
  await expect(heir.getByText("That isn't this server's name.")).toBeVisible();
  await sheet(heir).getByRole("textbox").fill("ramblers");
  await pressInSheet(heir, "Delete server");
  await expect(
    heir.getByRole("heading", { name: "Join or create a server" }),
  ).toBeVisible();
});
