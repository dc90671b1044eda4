import { befriend } from "@bandstand/dev-host";
import { messageRow, say } from "../support/chat";
import {
  closeSheet,
  codeIn,
  confirmWith,
  homeRow,
  keysMade,
  openSafetyCode,
  penFriend,
  pointCameraAt,
} from "../support/dms";
import { expect, signIn, test } from "../support/fixtures";
import { button } from "../support/shell";

test(
  "devices are linked by code and by QR, and signed out at once when removed",
  { tag: "@dms" },
  async ({ newUser, openAs }) => {
    const ada = await newUser("Ada");
    const first = await openAs(ada);
    const ben = await penFriend(await newUser("Ben"), ada);
    await ben.say(ben.pair, "From before linking");

    async function askToLink() {
      const page = await openAs(ada, `/dms/${ben.pair}`);
      await page.getByText("Approve from another device").click();
      await expect(page.getByText("From before linking")).toHaveCount(0);
      await button(first, "Review").click();
      return page;
    }

    const second = await askToLink();
    await button(first, "Scan its QR code").click();
    await expect(
      first.getByText("Bandstand can't use the camera"),
    ).toBeVisible();
    await button(first, "Compare a code instead").click();
    expect(await codeIn(first, "Linking code")).toBe(
      await codeIn(second, "Linking code"),
    );
    await button(first, "They match").click();
    await button(second, "They match").click();
    await expect(messageRow(second, "From before linking")).toBeVisible();

    await first.goto("/settings/devices");
    const linked = first.getByRole("group", {
      name: "Can read your direct messages",
    });
    await linked.getByRole("button", { name: /^Manage/ }).click();
    await first
      .getByRole("menuitem", { name: "Report lost or stolen" })
      .click();
    await confirmWith(first, "Report lost or stolen");
    await expect(second).toHaveURL(/sign-in/);
    await expect(first.getByText("Your keys were replaced.")).toBeVisible();

    const third = await askToLink();
    await pointCameraAt(first, third.getByRole("img", { name: /^QR code/ }));
    await button(first, "Scan its QR code").click();
    await expect(messageRow(third, "From before linking")).toBeVisible();
    await expect(third.getByText("Your keys changed")).toBeVisible();
  },
);

test(
  "a recovery key brings everything back after every device is lost",
  { tag: "@dms" },
  async ({ newUser, openAs }) => {
    const ada = await newUser("Ada");
    const lost = await openAs(ada);
    const ben = await penFriend(await newUser("Ben"), ada);
    await ben.say(ben.pair, "Keep this safe");

    await button(lost, "Set up").click();
    await button(lost, "Create a recovery key").click();
    const key = await codeIn(lost, "Recovery key");
    await button(lost, "I've saved it").click();
    await expect(lost.getByText("Your recovery key is set")).toBeVisible();
    await lost.context().close();
    await ben.say(ben.pair, "Sent while you had no phone");

    const found = await openAs(ada, `/dms/${ben.pair}`);
    await found.getByText("Use your recovery key").click();
    const field = found.getByLabel("Recovery key", { exact: true });
    await field.fill("0".repeat(32));
    await button(found, "Unlock my messages").click();
    await expect(
      found.getByText("That isn't this account's recovery key."),
    ).toBeVisible();
    await field.fill(key.toLowerCase());
    await button(found, "Unlock my messages").click();

    await expect(messageRow(found, "Keep this safe")).toBeVisible();
    await expect(
      messageRow(found, "Sent while you had no phone"),
    ).toBeVisible();
    expect(await openSafetyCode(found)).toBe(
      ben.directory.safetyCodeWith(ada.id).groups.join(" "),
    );
  },
);

test(
  "signing out of the last device warns, and starting over tells friends",
  { tag: "@dms" },
  async ({ newUser, openAs }) => {
    const [ada, ben] = await Promise.all([newUser("Ada"), newUser("Ben")]);
    await befriend(ada, ben);
    const [adas, bens] = await Promise.all([
      openAs(ada, "/settings"),
      openAs(ben, "/friends"),
    ]);
    await keysMade(ada);
    await button(bens, "Message Ada").click();
    await say(bens, "Under the old keys");
    const code = await openSafetyCode(bens);
    await button(bens, "Mark as verified").click();
    await closeSheet(bens);
    await expect(
      button(bens, "End-to-end encrypted and verified"),
    ).toBeVisible();

    await adas.getByText("Sign out", { exact: true }).click();
    await expect(adas.getByText(/will be lost for good/)).toBeVisible();
    await confirmWith(adas, "Sign out");
    await signIn(adas, ada.login);
    await adas.goto("/");
    await homeRow(adas, "Ben").click();
    await adas.getByText("Start over with new keys").click();
    await expect(
      adas.getByText(/You'll lose every direct message/),
    ).toBeVisible();
    await confirmWith(adas, "Start over");
    await expect(
      adas.getByText("locked with keys that you no longer have"),
    ).toBeVisible();
    await say(adas, "It's still me");

    await expect(messageRow(bens, "It's still me")).toBeVisible();
    await expect(
      bens.getByText("Your safety code with Ada changed."),
    ).toBeVisible();
    await expect(bens.getByText("Ada is no longer verified.")).toBeVisible();
    expect(await openSafetyCode(bens)).not.toBe(code);
  },
);
