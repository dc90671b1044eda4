import type { ScriptedUser } from "@bandstand/dev-host";
import { expect, type Page } from "@playwright/test";
import { button } from "./shell";

export const liveNow = (page: Page) =>
  page.getByRole("group", { name: "Live now" });

export function expectState(page: Page, state: string) {
  const shown = page.getByRole("status", { name: "Stream state" });
  return expect(shown).toHaveText(state, { timeout: 45_000 });
}

export function addIngest(
  { api }: ScriptedUser,
  name: string,
  address: string,
  key: string,
) {
  return api.saveIngest({ name, address, key, watchUrl: "" });
}

export async function startStream(
  page: Page,
  title: string,
  ...alsoTo: string[]
) {
  await page.getByLabel("Title", { exact: true }).fill(title);
  for (const name of alsoTo) await page.getByRole("checkbox", { name }).check();
  await button(page, "Start stream").click();
  await expectState(page, "Live");
}

export async function stopStream(page: Page) {
  await button(page, "Stop").click();
  await button(page, "End stream").click();
  await expect(button(page, "Start stream")).toBeVisible();
}
