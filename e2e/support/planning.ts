import type { Locator, Page } from "@playwright/test";

export const LONDON = { timezoneId: "Europe/London", locale: "en-GB" };
export const NEW_YORK = { timezoneId: "America/New_York", locale: "en-US" };

export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true });

export const link = (page: Page, name: string) =>
  page.getByRole("link", { name, exact: true });

/** Words on the front page of a sheet, and not on those that it hides. */
export const words = (within: Page | Locator, text: string | RegExp) =>
  within.getByText(text).filter({ visible: true });

export async function setTime(
  page: Page,
  label: string,
  date: string,
  time?: string,
) {
  await field(page, `${label}: date`).fill(date);
  if (time) await field(page, `${label}: time`).fill(time);
}

export async function select(page: Page, label: string, option: string) {
  await page.getByRole("button", { name: `${label}: ` }).click();
  await page.getByRole("radio", { name: option }).click();
}
