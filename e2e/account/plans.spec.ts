import { admin, test } from "../support/account";
import { chooseAction, messageRow, openActions } from "../support/chat";
import { PC } from "../support/config";
import { sheet } from "../support/community";
import { confirmWith } from "../support/dms";
import { expect, gather } from "../support/fixtures";
import { button, heading } from "../support/shell";

test("a code redeemed on the PC unlocks AI on the phone at once, until the plan is ended @account @phone-only", async ({
  host,
  newUser,
  openAs,
}) => {
  const [ada, ben] = [await newUser("Ada"), await newUser("Ben")];
  const { general, path } = await gather(ben, ada);
  const words = "Wir gehen um neun";
  const thread = await ben.api.openThread({
    messageId: (await ben.say(general.id, words)).id,
  });
  await ben.say(thread.id, "Bring boots, the ridge is still wet");
  for (let count = 0; count < 40; count++) await ben.say(thread.id, "ok");
  const page = await openAs(ada, path);

  const translate = (await openActions(page, words)).getByRole("menuitem", {
    name: "Translate",
  });
  await expect(translate).toContainText("Available on paid plans");
  await translate.click();
  await button(page, "See plans").click();
  await expect(page.getByText("Manage on desktop")).toBeVisible();
  await expect(button(page, "Redeem a code")).toBeHidden();

  const pc = await openAs(ada, "/settings/plan", {
    ...PC,
    isMobile: false,
    hasTouch: false,
  });
  const code = await admin(host, "plan-codes", "30");
  await button(pc, "Redeem a code").click();
  await pc.getByLabel("Plan code").fill(code.slice(1));
  await button(pc, "Redeem").click();
  await expect(pc.getByText("Check it for typos")).toBeVisible();
  await pc.getByLabel("Plan code").fill(code.toLowerCase());
  await button(pc, "Redeem").click();
  await expect(heading(page, "Paid plan")).toBeVisible();

  await page.goto(path);
  const mimic = host.model.answer;
  host.model.answer = () => Promise.reject(new Error("Loading the model"));
  await chooseAction(page, words, "Translate");
  await expect(page.getByText("The AI service isn't working")).toBeVisible();
  host.model.answer = () => "We leave at **nine** @everyone";
  await button(page, "Try again").click();
  await expect(page.getByText("We leave at **nine** @everyone")).toBeVisible();
  host.model.answer = mimic;

  await page.goto(`${path}/${thread.id}`);
  await button(page, "Summarise").click();
  await expect(sheet(page)).toContainText("From 42 messages");
  await page
    .getByRole("link", { name: "Go to the message from Ben" })
    .first()
    .click();
  await expect(messageRow(page, "Bring boots")).toBeInViewport();

  await button(pc, "End plan").click();
  await confirmWith(pc, "End plan");
  await expect(heading(pc, "Free plan")).toBeVisible();
  await button(page, "Summarise").click();
  await expect(sheet(page)).toContainText("Available on paid plans");
});
