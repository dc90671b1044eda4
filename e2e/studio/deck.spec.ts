import { PHONE } from "../support/config";
import { expect, test } from "../support/fixtures";
import { button } from "../support/shell";
import {
  addScene,
  expectOnAir,
  showCode,
  shrinkProgram,
  takesOf,
  typeCode,
} from "../support/studio";
import { fakeDevices } from "../support/webrtc";

test.use(fakeDevices());

test(
  "the deck switches the desktop's scene, and greys out when the desktop hangs or closes",
  { tag: ["@check-10", "@studio", "@pc-only"] },
  async ({ newUser, openAs }) => {
    test.slow();
    const ada = await newUser("Ada");
    const phone = await openAs(ada, "/remote/deck", PHONE);
    await expect(button(phone, "Clip")).toBeDisabled();
    const pc = await openAs(ada, "/studio");
    await shrinkProgram(pc);
    await addScene(pc, "Interval");

    await test.step("pairs after a wrong code", async () => {
      const code = await showCode(pc);
      await button(phone, "Pair with a desktop").click();
      await typeCode(
        phone,
        code.replace(/^\d/, (digit) => (digit === "0" ? "1" : "0")),
      );
      await expect(phone.getByText("That code doesn't match.")).toBeVisible();
      await typeCode(phone, code);
      await expectOnAir(phone, "Main");
    });

    await test.step("switches scene, and names a stopped replay buffer", async () => {
      await button(phone, "Interval").click();
      await expectOnAir(pc, "Interval");
      await expectOnAir(phone, "Interval");
      await button(phone, "Clip").click();
      await expect(
        phone.getByText("The replay buffer is stopped."),
      ).toBeVisible();
    });

    await test.step("shows what was done while it was closed", async () => {
      await button(phone, "Back").press("Enter");
      await button(pc, "Start replay buffer").click();
      await button(pc, "Mute Microphone").click();
      await button(pc, "Main").click();
      await phone.getByRole("link", { name: "Stream Deck" }).click();
      await expectOnAir(phone, "Main");
      await expect(button(phone, "Unmute mic")).toBeEnabled();
      await expect(button(phone, "Stop replay buffer")).toBeEnabled();
      await button(phone, "Clip").click();
      await expect(takesOf(pc, "Clip")).toHaveCount(1);
      await button(phone, "Stop replay buffer").click();
    });

    await test.step("works while the desktop's user reads chat", async () => {
      await button(pc, "Back").click();
      await button(phone, "Record").click();
      await expect(pc.getByText("Your studio is recording")).toBeVisible();
      await expect(phone.getByRole("timer")).toHaveText(/0:0[3-9]/);
      await button(phone, "Stop recording").click();
      await button(pc, "Back to the studio").click();
      await expect(takesOf(pc, "Recording")).toHaveCount(1);
    });

    await test.step("a hung desktop greys it out, and never acts on a press made meanwhile", async () => {
      const inspector = await pc.context().newCDPSession(pc);
      await inspector.send("Debugger.enable");
      const hung = new Promise((resolve) =>
        inspector.once("Debugger.paused", resolve),
      );
      await inspector.send("Debugger.pause");
      await hung;
      const greyAfterMs = await button(phone, "Interval").evaluate(
        (key: HTMLElement) => {
          const start = Date.now();
          key.click();
          return new Promise((resolve) =>
            new MutationObserver(() => resolve(Date.now() - start)).observe(
              key,
              { attributeFilter: ["aria-disabled"] },
            ),
          );
        },
      );
      expect(Math.round(greyAfterMs / 1000)).toBeLessThanOrEqual(10);
      await expect(button(phone, "Clip")).toBeDisabled();

      await inspector.detach();
      await expectOnAir(phone, "Main");
      await button(phone, "Unmute mic").click();
      await expect(button(pc, "Mute Microphone")).toBeVisible();
      await expectOnAir(pc, "Main");
    });

    await test.step("so does a closed one, and it recovers by itself", async () => {
      await pc.close();
      await expect(button(phone, "Interval")).toBeDisabled({ timeout: 10_000 });
      await expect(phone.getByText(/^Connection lost ·/)).toBeVisible();

      const again = await pc.context().newPage();
      await again.goto("/studio");
      await button(phone, "Interval").click();
      await expectOnAir(again, "Interval");

      await button(again, /^Unpair ./).click();
      await button(again, "Unpair").click();
      await expect(phone.getByText("No desktop is paired")).toBeVisible();
      await expect(button(phone, "Clip")).toBeDisabled();
    });
  },
);
