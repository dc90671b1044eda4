import { readFileSync } from "node:fs";
import { setTimeout as hold } from "node:timers/promises";
import type { Page } from "@playwright/test";
import { PHONE } from "../support/config";
import { expect, signIn, test } from "../support/fixtures";
import { button } from "../support/shell";
import {
  addSource,
  cameraStatus,
  choose,
  pair,
  programOf,
  shrinkProgram,
  startSmallCamera,
} from "../support/studio";
import { delayOf, filmTestCard } from "../support/test-card";
import { Machine } from "./Machine";
import { tunnelTo } from "./tunnel";

const STALL_MS = 2000;
const RECOVERY_MS = 5000;

/** By the kernel's count, which owes nothing to what the app believes. */
function bytesReceivedOn(link: string): number {
  const counters = readFileSync("/proc/self/net/dev", "utf8");
  return Number(new RegExp(`${link}: *(\\d+)`).exec(counters)[1]);
}

/** A browser takes a moment to notice a new link, so its user may have to ask twice. */
function moveToCable(phone: Page) {
  return expect(async () => {
    if (await button(phone, "Set up USB").isVisible()) {
      await button(phone, "Set up USB").click();
      await choose(phone, "Try the cable again");
    }
    await expect(cameraStatus(phone)).toHaveText(/^USB/, { timeout: 5000 });
  }).toPass({ timeout: 30_000 });
}

test(
  "the camera is pinned to the cable, falls back to Wi-Fi, and sheds a stall's delay",
  { tag: ["@studio", "@usb"] },
  async ({ host, newUser, openAs }) => {
    const machine = await Machine.start();
    try {
      const wifi = machine.link("wifi", "192.168.7");
      const { origin } = await tunnelTo(host, wifi.here);
      const browser = await machine.launchBrowser(origin);
      const ada = await newUser("Ada");
      const permissions = ["camera", "microphone"];
      const phone = await browser.newPage({ ...PHONE, permissions });
      await phone.goto(`${origin}/remote/camera`);
      await signIn(phone, ada.login);
      await filmTestCard(phone);

      const pc = await openAs(ada, "/studio", { permissions });
      await shrinkProgram(pc);
      await addSource(pc, "Phone camera");
      await pair(pc, phone);
      const delay = (frames?: number) => delayOf(programOf(pc), frames);

      await test.step("with no cable, USB is not claimed", async () => {
        await phone.getByRole("radio", { name: /^USB/ }).click();
        await startSmallCamera(phone);
        await expect(phone.getByText("No USB link was found")).toBeVisible();
        await expect(cameraStatus(phone)).toHaveText(/^Wi-Fi/);
      });

      await test.step("after a stall, the delay is what it was", async () => {
        const usual = await delay(60);
        wifi.unplug();
        await hold(STALL_MS);
        expect(await delay(1)).toBeGreaterThan(STALL_MS / 2);
        wifi.plugIn();

        await expect
          .poll(delay, { timeout: RECOVERY_MS, intervals: [0] })
          .toBeLessThan(usual + 100);
      });

      const usb = machine.link("usb", "192.168.42");
      await test.step("plugged in, the picture takes the cable", async () => {
        await moveToCable(phone);
        const before = bytesReceivedOn("usb");
        expect(await delay(90)).toBeLessThan(1000);
        expect(bytesReceivedOn("usb") - before).toBeGreaterThan(10_000);
      });

      await test.step("pulled, it moves to Wi-Fi and says so", async () => {
        usb.unplug();
        await expect(
          phone.getByText("The cable was disconnected"),
        ).toBeVisible();
        await expect(cameraStatus(phone)).toHaveText(/^Wi-Fi/);
        await expect.poll(delay).toBeLessThan(1000);
      });

      await test.step("plugged in again, it returns to the cable", async () => {
        usb.plugIn();
        await button(phone, "Try the cable again").click();
        await moveToCable(phone);
      });
    } finally {
      await machine.stop();
    }
  },
);
