import { uniqueLogin } from "@bandstand/dev-host";
import {
  accountRow,
  addAccount,
  ownRow,
  startAddingAccount,
  switchTo,
  test,
} from "../support/account";
import { composer, messageRow } from "../support/chat";
import { confirmWith, homeRow, penFriend } from "../support/dms";
import { expect } from "../support/fixtures";
import { button, heading, introduce, showList } from "../support/shell";

test("switching loads the other account's DMs and signs nobody out @account @check-11", async ({
  newUser,
  openAs,
}) => {
  const [ada, ben, cleo, dara] = await Promise.all(
    ["Ada", "Ben", "Cleo", "Dara"].map((name) => newUser(name)),
  );
  const page = await openAs(ben);
  await addAccount(page, ada);
  const [ofAda, ofBen] = [
    await penFriend(cleo, ada),
    await penFriend(dara, ben),
  ];
  await ofAda.say(ofAda.pair, "for Ada alone");
  await ofBen.say(ofBen.pair, "for Ben alone");
  await homeRow(page, "Cleo").click();
  await composer(page).fill("half a thought");
  await showList(page);

  await ownRow(page).click();
  await expect(accountRow(page, ben).getByLabel("1 unread")).toBeVisible();
  await accountRow(page, ben).click();

  await expect(homeRow(page, "Dara")).toBeVisible();
  await expect(homeRow(page, "Cleo")).toBeHidden();
  await homeRow(page, "Dara").click();
  await expect(messageRow(page, "for Ben alone")).toBeVisible();
  await expect(composer(page)).toHaveValue("");
  await page.reload();
  await expect(messageRow(page, "for Ben alone")).toBeVisible();

  await showList(page);
  await switchTo(page, ada);
  await expect(messageRow(page, "for Ada alone")).toBeVisible();
  await expect(composer(page)).toHaveValue("half a thought");
});

test("a provider's account is added in two steps, and deleted after signing in afresh @account @phone-only", async ({
  newUser,
  openAs,
}) => {
  const ada = await newUser("Ada");
  const maya = uniqueLogin("Maya");
  const page = await openAs(ada);
  async function beMaya() {
    await expect(heading(page, "Demo ID")).toBeVisible();
    await page.getByLabel("Name").fill(maya.username);
    await button(page, "Continue").click();
  }

  await startAddingAccount(page);
  await button(page, "Continue with Demo ID").click();
  await beMaya();
  await introduce(page, maya);
  await expect(ownRow(page)).toContainText(maya.username);

  await page.goto("/settings/data");
  await button(page, "Confirm with Demo ID first").click();
  await beMaya();
  await button(page, "Delete account").click();
  await confirmWith(page, "Delete for good");
  await expect(ownRow(page)).toContainText(ada.login.username);
});
