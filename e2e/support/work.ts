import { randomUUID } from "node:crypto";
import type { ScriptedUser } from "@bandstand/dev-host";
import type { Page } from "@playwright/test";
import { expect } from "./fixtures";
import { button } from "./shell";

/** An item's card, in a channel or in the feed. */
export const workTile = (page: Page, title: string) =>
  page
    .getByRole("button")
    .filter({ has: page.getByText(title, { exact: true }) });

export const cardsIn = (page: Page, column: string) =>
  page.getByRole("group", { name: column, exact: true }).getByRole("listitem");

/** Makes a board with Doing and Done, and these cards in Doing. Gives its path. */
export async function makeRoadmap(
  { api }: ScriptedUser,
  serverId: string,
  ...titles: string[]
) {
  const { id: channelId } = await api.createChannel({
    serverId,
    type: "board",
    name: "roadmap",
  });
  const column = randomUUID();
  await api.addColumn({ channelId, id: column, name: "Doing" });
  await api.addColumn({ channelId, id: randomUUID(), name: "Done" });
  for (const title of titles)
    await api.addCard({ channelId, id: randomUUID(), column, title });
  return `/servers/${serverId}/${channelId}`;
}

export async function submitToken(page: Page, address: string, token: string) {
  await page.getByLabel("Address", { exact: true }).fill(address);
  await page.getByLabel("Access token", { exact: true }).fill(token);
  await button(page, "Connect").click();
}

/** From the list that opens after connecting. */
export async function followInGeneral(page: Page, typed: string) {
  await page.getByLabel("Name or address").fill(typed);
  await page.getByRole("checkbox", { name: typed }).click();
  await button(page, "Continue with 1").click();
  await page.getByRole("button", { name: "Channel: " }).click();
  await page.getByRole("radio", { name: "general" }).click();
  await expect(
    page.getByText("Anyone, since Hiking Crew is public"),
  ).toBeVisible();
  await button(page, "Follow").click();
  await expect(page.getByText("#general in Hiking Crew")).toBeVisible();
  await expect(page.getByLabel("Filling the feed")).toBeHidden();
}

export async function readWebhook(page: Page) {
  await page.getByRole("button", { name: "Instant updates" }).click();
  const read = async (name: string) =>
    (await page.getByRole("group", { name }).innerText()).trim();
  return {
    url: await read("Webhook address"),
    secret: await read("Webhook secret"),
  };
}

export async function linkCard(page: Page, card: string, item: string) {
  await page
    .getByRole("listitem")
    .filter({ hasText: card })
    .getByRole("button")
    .last()
    .click();
  await page.getByRole("menuitem", { name: "Link a work item" }).click();
  await workTile(page, item).click();
  await expect(page.getByRole("radio", { name: "Move to Done" })).toBeChecked();
  await button(page, "Link").click();
  await expect(page.getByRole("dialog")).toBeHidden();
}
