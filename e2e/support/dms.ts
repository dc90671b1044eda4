import { befriend, ScriptedDms, type ScriptedUser } from "@bandstand/dev-host";
import { expect, type Locator, type Page } from "@playwright/test";
import { sheet } from "./community";
import { button } from "./shell";

export async function closeSheet(page: Page) {
  await sheet(page)
    .getByRole("button", { name: "Close", exact: true })
    .last()
    .click();
}

/** A row of Home's list, by the start of its name. */
export const homeRow = (page: Page, name: string) =>
  page.getByRole("link", { name: new RegExp(`^${name}`) });

/** Resolves once someone's first device has made their keys. */
export async function keysMade({ api }: ScriptedUser) {
  await expect
    .poll(async () => (await api.getAccount()).identityPublicKey)
    .toBeTruthy();
}

/** A scripted friend, and their conversation with someone who has signed in to the app. */
export async function penFriend(friend: ScriptedUser, of: ScriptedUser) {
  await befriend(friend, of);
  await keysMade(of);
  const device = await ScriptedDms.start(friend);
  const pair = await device.groups.pairWith(of.id);
  return Object.assign(device, { pair });
}

export async function codeIn(page: Page, label: string) {
  return (await page.getByRole("group", { name: label }).innerText()).replace(
    /\s+/g,
    " ",
  );
}

export async function openSafetyCode(page: Page) {
  await page.getByRole("button", { name: /^End-to-end encrypted/ }).click();
  return codeIn(page, "Safety code digits");
}

export async function confirmWith(page: Page, label: string) {
  await page
    .getByRole("alertdialog")
    .or(sheet(page))
    .last()
    .locator(button(page, label))
    .click();
}

/** Gives a page a camera that sees a picture of something on another screen. */
export async function pointCameraAt(page: Page, target: Locator) {
  const png = [...(await target.screenshot())];
  await page.evaluate(async (bytes) => {
    const picture = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
    const canvas = Object.assign(document.createElement("canvas"), {
      width: 480,
      height: 480,
    });
    setInterval(
      () => canvas.getContext("2d").drawImage(picture, 0, 0, 480, 480),
      100,
    );
    navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
  }, png);
}
