import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { dirname, join } from "node:path";
import { expect, type Locator, type Page } from "@playwright/test";
import { PLACE } from "../../apps/backend/test/samples";
import { pressSend } from "./chat";

/** Gives pages a microphone that beeps. */
export const FAKE_MICROPHONE_FLAG = "--use-fake-device-for-media-stream";

export const button = (within: Page | Locator, name: string) =>
  within.getByRole("button", { name, exact: true });

export const tray = (page: Page) =>
  page.getByRole("group", { name: "Attachments to send" });

type Files = Record<string, Buffer>;

/** Presses something that opens the system's file picker, and picks there. */
export async function choose(opener: Locator, files: Files) {
  const chooser = opener.page().waitForEvent("filechooser");
  await opener.click();
  // The app must not need the system to know a file's type.
  const mimeType = "application/octet-stream";
  await (
    await chooser
  ).setFiles(
    Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType })),
    // Playwright hands the bytes to the page as text, which is slow for a large video.
    { timeout: 90_000 },
  );
}

export async function attach(
  page: Page,
  files: Files,
  way = "Photos and videos",
) {
  await button(page, "Add to message").last().click();
  await choose(page.getByRole("menuitem", { name: way }), files);
}

export async function openPicker(page: Page, tab: string) {
  await button(page, "Emoji, GIFs and stickers").click();
  await page.getByRole("tab", { name: tab }).click();
}

/** Every file in the browser's storage for the app, with a letter for each byte. */
export function filesKeptBy(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const read = async (handle) =>
      handle.kind === "file"
        ? new TextDecoder("latin1").decode(
            await (await handle.getFile()).arrayBuffer(),
          )
        : (await Array.fromAsync(handle.values(), read)).flat();
    return read(await navigator.storage.getDirectory());
  });
}

/** Sends what is in the tray, and waits until the host has it. */
export async function sendTray(page: Page) {
  await expect(tray(page)).toBeVisible();
  await pressSend(page);
  await expect(tray(page)).toBeHidden();
  await expect(button(page, "Cancel upload")).toBeHidden({ timeout: 90_000 });
}

export async function save(within: Page | Locator, name: string) {
  const opener = button(within, `Save ${name}`);
  const started = opener.page().waitForEvent("download");
  await opener.click();
  const download = await started;
  expect(download.suggestedFilename()).toBe(name);
  return readFile(await download.path());
}

/** Waits for a picture to load, and gives the bytes that it shows. */
export async function shownBytes(within: Page | Locator, name: string) {
  const picture = within.getByRole("img", { name, exact: true }).last();
  await expect(picture).not.toHaveJSProperty("naturalWidth", 0);
  const bytes = await picture.evaluate(async ({ src }: HTMLImageElement) =>
    (await fetch(src)).bytes(),
  );
  return Buffer.from(bytes);
}

/** Three busy seconds of H.264, tagged with a place, made in a spare page. */
export async function makeVideo(
  page: Page,
  { rotation = 0 } = {},
): Promise<Buffer> {
  const bundles = dirname(createRequire(import.meta.url).resolve("mediabunny"));
  await page.route("/spare", (route) =>
    route.fulfill({ contentType: "text/html" }),
  );
  await page.route("/spare.js", (route) =>
    route.fulfill({ path: join(bundles, "mediabunny.min.mjs") }),
  );
  await page.goto("/spare");
  const bytes = await page.evaluate(
    async ({ place, rotation, library }) => {
      const { BufferTarget, CanvasSource, Mp4OutputFormat, Output, Quality } =
        await import(library);
      const canvas = new OffscreenCanvas(1600, 900);
      const context = canvas.getContext("2d");
      const source = new CanvasSource(canvas, {
        codec: "avc",
        quality: new Quality({ bitrate: 12e6 }),
      });
      const output = new Output({
        format: new Mp4OutputFormat({ metadataFormat: "udta" }),
        target: new BufferTarget(),
      });
      output.addVideoTrack(source, { rotation, frameRate: 10 });
      output.setMetadataTags({ raw: { "©xyz": place } });
      await output.start();
      for (let frame = 0; frame < 30; frame++) {
        for (let cell = 0; cell < 32 * 18; cell++) {
          context.fillStyle = `hsl(${cell * (frame + 7) * 13} 60% 50%)`;
          context.fillRect(
            (cell % 32) * 50,
            Math.floor(cell / 32) * 50,
            50,
            50,
          );
        }
        await source.add(frame / 10, 0.1);
      }
      await output.finalize();
      return new Uint8Array(output.target.buffer);
    },
    { place: PLACE, rotation, library: "/spare.js" },
  );
  await page.close();
  return Buffer.from(bytes);
}
