import { befriend, ScriptedDms } from "@bandstand/dev-host";
import { chooseAction, messageRow, say } from "../support/chat";
import { sheet } from "../support/community";
import { closeSheet, confirmWith, homeRow, keysMade } from "../support/dms";
import { expect, gather, test } from "../support/fixtures";
import { button, heading } from "../support/shell";

const tab = (page, name: string) => page.getByRole("tab", { name });

test(
  "two people become friends, read a profile, talk, report and block",
  { tag: "@dms" },
  async ({ host, newUser, openAs }) => {
    const [ada, ben] = await Promise.all([newUser("Ada"), newUser("Ben")]);
    await gather(ada, ben);
    const [adas, bens] = await Promise.all([
      openAs(ada, "/friends"),
      openAs(ben, "/settings/profile"),
    ]);

    await bens.getByLabel("About you").fill("Carries the flask");
    await button(bens, "Save").click();
    await expect(bens.getByText("Profile saved")).toBeVisible();
    await bens.goto("/");

    await expect(adas.getByText("No friends yet")).toBeVisible();
    await tab(adas, "Add").click();
    await adas.getByLabel("Username").fill("nobody_at_all");
    await button(adas, "Send request").click();
    await expect(adas.getByText("Nobody has that username")).toBeVisible();
    await adas.getByLabel("Username").fill(`@${ben.login.username}`);
    await button(adas, "Send request").click();
    await expect(adas.getByText("Request sent to Ben.")).toBeVisible();

    await expect(bens.getByLabel("1 friend request")).toBeVisible();
    await homeRow(bens, "Friends").click();
    await button(bens, "Accept Ada").click();

    await tab(adas, "Online").click();
    await adas.getByText(`@${ben.login.username}`).click();
    await expect(sheet(adas)).toContainText("Carries the flask");
    await expect(
      sheet(adas).getByRole("group", { name: "Mutual servers" }),
    ).toContainText("Hiking Crew");
    await sheet(adas).getByLabel("Message Ben").fill("Hello, friend");
    await button(sheet(adas), "Send").click();
    await expect(messageRow(adas, "Hello, friend")).toBeVisible();

    await adas.goto("/friends");
    await adas.getByText(`@${ben.login.username}`).click();
    await button(adas, "Message").click();
    await expect(messageRow(adas, "Hello, friend")).toBeVisible();

    await tab(bens, "All").click();
    await button(bens, "Message Ada").click();
    await say(bens, "Something unkind");

    await chooseAction(adas, "Something unkind", "Report");
    await expect(
      adas.getByRole("checkbox", { name: /Something unkind/ }),
    ).toBeChecked();
    await expect(
      adas.getByRole("checkbox", { name: /Hello, friend/ }),
    ).not.toBeChecked();
    await button(adas, "Send report").click();
    await expect
      .poll(() => host.log)
      .toContain("Direct messages were reported");

    await messageRow(adas, "Something unkind")
      .getByText("Ben", { exact: true })
      .click();
    await button(adas, "More about Ben").click();
    await adas.getByRole("menuitem", { name: "Block" }).click();
    await confirmWith(adas, "Block");
    await expect(sheet(adas)).toContainText("You've blocked this person.");

    await say(bens, "Are you there?");
    await expect(messageRow(bens, "Are you there?")).toContainText(
      "You can't reach this person.",
    );
    await button(adas, "Unblock").click();
    await expect(button(adas, "Add friend")).toBeVisible();
    await closeSheet(adas);
    await say(bens, "Sorry");
    await expect(messageRow(adas, "Sorry")).toBeVisible();
    await expect(adas.getByText("Are you there?")).toHaveCount(0);
  },
);

test(
  "a group is made, renamed, joined, thinned out and left",
  { tag: "@dms" },
  async ({ newUser, openAs }) => {
    const [ada, ben, cleo, dara] = await Promise.all(
      ["Ada", "Ben", "Cleo", "Dara"].map(newUser),
    );
    for (const friend of [ben, cleo, dara]) await befriend(ada, friend);
    const [bensDevice] = await Promise.all(
      [ben, cleo].map((user) => ScriptedDms.start(user)),
    );
    const [adas, daras] = await Promise.all([openAs(ada), openAs(dara)]);

    await button(adas, "New message").click();
    for (const name of [/Ben/, /Cleo/])
      await adas.getByRole("checkbox", { name }).click();
    await button(adas, "Create group").click();
    await expect(
      adas.getByText("Ada started the group with Ben, Cleo."),
    ).toBeVisible();
    await say(adas, "Before Dara came");
    const { message } = await ben.hears("message.new");

    await button(adas, "Conversation details").click();
    await sheet(adas).getByText("Rename group").click();
    await adas.getByLabel("Group name").fill("Picnic");
    await button(adas, "Save").click();
    await keysMade(dara);
    await sheet(adas).getByText("Add people").click();
    await adas.getByRole("checkbox", { name: /Dara/ }).click();
    await button(adas, "Add to group").click();
    await button(adas, "Remove Cleo").click();
    await confirmWith(adas, "Remove");
    await cleo.hears("dm.remove");
    await closeSheet(adas);

    await bensDevice.say(message.conversationId, "Welcome, Dara");
    await homeRow(daras, "Picnic").click();
    await expect(messageRow(daras, "Welcome, Dara")).toBeVisible();
    await expect(daras.getByText("Ada added Dara.")).toBeVisible();
    await expect(daras.getByText("Ada removed Cleo.")).toBeVisible();
    await expect(daras.getByRole("article")).toHaveCount(1);

    await button(daras, "Conversation details").click();
    await expect(button(daras, "Remove Ben")).toHaveCount(0);
    await sheet(daras).getByText("Leave group").click();
    await confirmWith(daras, "Leave group");
    await expect(daras.getByText("No messages yet")).toBeVisible();
    await expect(adas.getByText("Dara left the group.")).toBeVisible();
    await expect(heading(adas, "Picnic").first()).toBeVisible();
  },
);
