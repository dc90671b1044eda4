import { readFile } from "node:fs/promises";
import { expect, type Page } from "@playwright/test";
import { BufferSource, Input, MP4 } from "mediabunny";
import { button } from "./shell";

const panel = (page: Page, name: string) => page.getByRole("region", { name });
export const programOf = (pc: Page) =>
  pc.getByLabel("Program", { exact: true });
export const cameraStatus = (phone: Page) =>
  phone.getByRole("group", { name: "Camera status" });
export const takesOf = (pc: Page, kind: "Clip" | "Recording") =>
  button(panel(pc, "Clips and recordings"), new RegExp(`^${kind} ·`));

export const expectOnAir = (page: Page, scene: string) =>
  expect(button(page, scene)).toHaveAttribute("aria-current", "true");

export async function choose(page: Page, name: string) {
  await page
    .getByRole("dialog")
    .last()
    .getByText(name, { exact: true })
    .click();
}

export async function changeSetting(pc: Page, setting: string, value: string) {
  await button(pc, "Studio settings").click();
  await pc.getByLabel(`${setting}:`).click();
  await choose(pc, value);
  await expect(pc.getByRole("dialog")).toHaveCount(1);
  await button(pc.getByRole("dialog"), "Close").click();
}

/** Small, to spare the machine that runs the tests. */
export const shrinkProgram = (pc: Page) =>
  changeSetting(pc, "Resolution", "360p");

export async function addScene(pc: Page, name: string) {
  await button(pc, "New scene").click();
  await pc.getByRole("textbox", { name: "Name" }).fill(name);
  await button(pc, "Save").click();
}

export async function addSource(pc: Page, kind: string) {
  await button(pc, "Add a source").click();
  await choose(pc, kind);
}

export async function showCode(pc: Page) {
  await button(pc, "Pair a phone").click();
  return pc.getByRole("group", { name: "Pairing code" }).innerText();
}

export async function typeCode(phone: Page, code: string) {
  await phone.getByRole("textbox", { name: "Pairing code" }).fill(code);
  await button(phone, "Pair").click();
}

export async function pair(pc: Page, phone: Page) {
  await button(phone, "Pair with a desktop").click();
  await typeCode(phone, await showCode(pc));
  await expect(phone.getByText(/^Connected ·/)).toBeVisible();
}

export async function startSmallCamera(phone: Page) {
  await button(phone, "Start camera").click();
  await button(phone, "Resolution").click();
  await choose(phone, "360p");
}

/** Downloads the newest take of a kind, and reads it as a player would. */
export async function exportTake(pc: Page, kind: "Clip" | "Recording") {
  await button(pc, new RegExp(`^Options for ${kind} ·`))
    .first()
    .click();
  const [download] = await Promise.all([
    pc.waitForEvent("download"),
    choose(pc, "Export as MP4"),
  ]);
  const path = await download.path();
  const input = new Input({
    source: new BufferSource(await readFile(path)),
    formats: [MP4],
  });
  const tracks = await input.getTracks();
  return {
    path,
    seconds: await input.computeDuration(),
    codecs: await Promise.all(tracks.map((track) => track.getCodec())),
    frames: (await tracks[0].computePacketStats()).packetCount,
  };
}
