import { composer, messageRow } from "../support/chat";
import {
  channelRow,
  chooseInMenuOf,
  pressInSheet,
  sheet,
} from "../support/community";
import { expect, gather, test } from "../support/fixtures";
import { button, pressBrowserBack } from "../support/shell";

test(
  "a double click does one thing, and leaving by the browser asks about unsaved work",
  { tag: ["@pc-only", "@community"] },
  async ({ newUser, openAs }) => {
    const ada = await newUser("Ada");
    const page = await openAs(ada, (await gather(ada)).path);

    await test.step("Send does not give way to the microphone", async () => {
      await composer(page).fill("Once");
      await page.evaluate(() => {
        navigator.mediaDevices.getUserMedia = () => {
          document.body.dataset.microphone = "opened";
          return new Promise(() => undefined);
        };
      });
      await button(page, "Send").dblclick();
      await expect(messageRow(page, "Once")).toHaveCount(1);
      await expect(button(page, "Record a voice note")).toBeVisible();
      await expect(page.locator("body")).not.toHaveAttribute("data-microphone");
    });

    await test.step("a sheet stays open", async () => {
      await channelRow(page, "Notes").dblclick({ delay: 50 });
      await pressInSheet(page, "History");
      await pressInSheet(page, "Close");
      await expect(sheet(page)).toBeHidden();
    });

    await chooseInMenuOf(channelRow(page, "general"), "Permissions");
    const deny = page.getByRole("radio", { name: "Deny" }).last();
    await deny.click();

    const asked = page.waitForEvent("dialog");
    await page.close({ runBeforeUnload: true });
    await (await asked).dismiss();

    await pressBrowserBack(page);
    await pressInSheet(page, "Keep editing");
    await expect(deny).toBeChecked();
    await pressBrowserBack(page);
    await pressInSheet(page, "Discard");
    await expect(page).not.toHaveURL(/settings/);
    await expect(sheet(page)).toBeHidden();
  },
);
