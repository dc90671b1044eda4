import { expect, type Locator, type Page } from "@playwright/test";
import { button, isWide } from "./shell";

export const channelList = (page: Page) =>
  page.getByRole("navigation", { name: "Channels" });

/** A channel, thread or shortcut. Its spoken name goes on to its badges. */
export const channelRow = (page: Page, name: string) =>
  channelList(page).getByRole("link", { name });

/** The sheet or dialog in front. */
export const sheet = (page: Page) => page.getByRole("dialog").last();

export const pressInSheet = (page: Page, name: string) =>
  sheet(page).getByRole("button", { name, exact: true }).click();

export const chooseItem = (page: Page, name: string) =>
  page.getByRole("menuitem", { name }).click();

/** From the channel list. */
export async function chooseInServerMenu(page: Page, name: string) {
  await channelList(page)
    .getByRole("button", { name: / menu$/ })
    .click();
  await chooseItem(page, name);
}

/** From anywhere in the server's settings but a role or a channel. */
export async function openSettingsPage(page: Page, name: string) {
  const entry = button(page, name);
  if (!isWide(page)) {
    const back = button(page, "Back");
    await expect(entry.or(back)).toBeVisible();
    if (await back.isVisible()) await back.click();
  }
  await entry.click();
}

export async function select(page: Page, label: string, option: string) {
  await page.getByRole("button", { name: `${label}:` }).click();
  await page.getByRole("radio", { name: option, exact: true }).click();
}

export async function saveChanges(page: Page) {
  await button(page, "Save").click();
  await expect(page.getByText("You have unsaved changes")).toBeHidden();
}

async function centreOf(target: Locator) {
  await target.hover({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Puts a finger down on a phone, or the mouse button on a PC. */
async function hold(page: Page, at: { x: number; y: number }) {
  if (isWide(page)) {
    await page.mouse.move(at.x, at.y);
    await page.mouse.down();
    return {
      moveTo: (y: number) => page.mouse.move(at.x, y),
      lift: () => page.mouse.up(),
    };
  }
  // Clicks leave a pointer hovering, which a phone does not have.
  await page.mouse.move(0, 0);
  const finger = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    finger.send("Input.dispatchTouchEvent", { type, touchPoints });
  await touch("touchStart", at);
  return {
    moveTo: (y: number) => touch("touchMove", { x: at.x, y }),
    lift: () => touch("touchEnd"),
  };
}

/** Opens a row's menu as this device would, and chooses from it. */
export async function chooseInMenuOf(row: Locator, name: string) {
  const page = row.page();
  if (isWide(page)) await row.click({ button: "right" });
  else {
    const { lift } = await hold(page, await centreOf(row));
    await expect(page.getByRole("menu")).toBeVisible();
    await lift();
  }
  await chooseItem(page, name);
}

/** Drags a sortable card by its grip, until it has taken the place of another. */
export async function dragOnto(page: Page, name: string, otherName: string) {
  const gripOf = (text: string) =>
    page
      .locator("div")
      .filter({ has: page.getByTestId("grip") })
      .filter({ has: page.getByText(text, { exact: true }) })
      .last()
      .getByTestId("grip");
  const from = await centreOf(gripOf(name));
  const to = await centreOf(gripOf(otherName));
  const restingPlace = await gripOf(otherName).boundingBox();

  const { moveTo, lift } = await hold(page, from);
  const steps = Math.ceil(Math.abs(to.y - from.y) / 4);
  for (let step = 1; step <= steps; step++) {
    await moveTo(from.y + ((to.y - from.y) * step) / steps);
  }
  await expect
    .poll(() => gripOf(otherName).boundingBox())
    .not.toEqual(restingPlace);
  await lift();
}

/** From top to bottom as drawn, since a recycling list keeps no order in the page. */
export function channelNames(page: Page) {
  return channelList(page)
    .getByRole("link")
    .evaluateAll((rows) =>
      rows
        .sort(
          (a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y,
        )
        .map((row) => row.textContent),
    );
}
