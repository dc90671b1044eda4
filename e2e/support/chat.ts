import { expect, type Locator, type Page } from "@playwright/test";

/** The field of the conversation in front: a thread's if one is open, or else the channel's or DM's. */
export function composer(page: Page): Locator {
  return page.getByRole("textbox", { name: /^Message / }).last();
}

/** The row that says these words itself, and not in a quote of another. */
export function messageRow(page: Page, text: string | RegExp): Locator {
  const outsideQuotes = page.locator(':not([aria-label^="In reply to"] *)');
  return page
    .getByRole("article")
    .filter({ has: page.getByText(text).and(outsideQuotes) });
}

export function reactionChip(
  row: Locator,
  emoji: string,
  count: number,
): Locator {
  return row.getByRole("button", { name: `${emoji}, ${count} reaction` });
}

export async function pressSend(page: Page) {
  await page.getByRole("button", { name: "Send", exact: true }).last().click();
}

export async function say(page: Page, text: string) {
  await composer(page).fill(text);
  await pressSend(page);
  await expect(composer(page)).toHaveValue("");
}

/** Opens a message's menu as this device would: by a held finger, or a right click. */
export async function openActions(
  page: Page,
  text: string | RegExp,
): Promise<Locator> {
  const row = messageRow(page, text);
  const menu = page.getByRole("dialog", { name: "Message actions" });
  // In the row's margin, where there is never a link or a picture.
  const position = { x: 8, y: 12 };
  if (await page.evaluate(() => navigator.maxTouchPoints > 0)) {
    await row.tap({ position, trial: true });
    const box = await row.boundingBox();
    const finger = await page.context().newCDPSession(page);
    await finger.send("Input.dispatchTouchEvent", {
      type: "touchStart",
      touchPoints: [{ x: box.x + position.x, y: box.y + position.y }],
    });
    await expect(menu).toBeVisible();
    await finger.send("Input.dispatchTouchEvent", {
      type: "touchEnd",
      touchPoints: [],
    });
  } else {
    await row.click({ position, button: "right" });
  }
  await expect(menu).toBeVisible();
  return menu;
}

export async function chooseAction(
  page: Page,
  text: string | RegExp,
  name: string,
) {
  const menu = await openActions(page, text);
  await menu.getByRole("menuitem", { name, exact: true }).click();
}

/** Gives one of the menu's quick reactions: 👍, ❤️, 😂 or 🎉. */
export async function react(page: Page, text: string | RegExp, emoji: string) {
  const menu = await openActions(page, text);
  await menu.getByRole("button", { name: `React with ${emoji}` }).click();
}

export async function editMessage(
  page: Page,
  text: string | RegExp,
  body: string,
) {
  await chooseAction(page, text, "Edit");
  await expect(page.getByText("Editing message")).toBeVisible();
  await composer(page).fill(body);
  await page.getByRole("button", { name: "Save edit" }).click();
  await expect(page.getByText("Editing message")).toBeHidden();
}

export async function deleteMessage(page: Page, text: string | RegExp) {
  await chooseAction(page, text, "Delete");
  await page.getByRole("button", { name: "Delete", exact: true }).click();
  await expect(messageRow(page, text)).toBeHidden();
}
