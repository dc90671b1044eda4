import type { Login } from "@bandstand/dev-host";
import { expect, type Page } from "@playwright/test";

export const button = (page: Page, name: string) =>
  page.getByRole("button", { name, exact: true });

export const heading = (page: Page, name: string) =>
  page.getByRole("heading", { name, exact: true });

/** A server, or Home, by the start of its spoken name. */
export const railItem = (page: Page, name: string) =>
  page
    .getByRole("navigation", { name: "Servers" })
    .getByRole("button", { name });

export const isWide = (page: Page) => page.viewportSize().width >= 900;

/** Playwright's own goBack waits for a navigation, which the app may refuse. */
export async function pressBrowserBack(page: Page) {
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send(
    "Page.getNavigationHistory",
  );
  await browser.send("Page.navigateToHistoryEntry", {
    entryId: entries[currentIndex - 1].id,
  });
}

/** From the centre. On wide screens the list is always there. */
export async function showList(page: Page) {
  if (!isWide(page)) await button(page, "Back").click();
  await expect(railItem(page, "Home")).toBeVisible();
}

export async function makeAccount(page: Page, { email, password }: Login) {
  await expect(heading(page, "Create your account")).toBeVisible();
  await page.getByLabel("Email").fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await button(page, "Continue").click();
}

export async function introduce(page: Page, { username, displayName }: Login) {
  await page.getByLabel("Username").fill(username);
  await expect(page.getByText(`@${username} is available`)).toBeVisible();
  await page.getByLabel("Display name").fill(displayName);
  await button(page, "Finish").click();
}

/** Drags a finger from the middle of the screen. */
export async function swipe(page: Page, dx: number, dy = 0) {
  const { width, height } = page.viewportSize();
  const finger = await page.context().newCDPSession(page);
  const steps = 10;
  for (let step = 0; step <= steps; step++) {
    const along = step / steps - 0.5;
    await finger.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints: [{ x: width / 2 + dx * along, y: height / 2 + dy * along }],
    });
  }
  await finger.send("Input.dispatchTouchEvent", {
    type: "touchEnd",
    touchPoints: [],
  });
  await finger.detach();
}
