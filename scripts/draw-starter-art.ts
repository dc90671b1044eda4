// Draws the starter stickers and GIFs: npx tsx scripts/draw-starter-art.ts
import { mkdir, rm, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import sharp from "sharp";
import { v5 } from "uuid";
import { GIFS, PACKS, type Scene } from "./starter-art/scenes";

const FOLDER = new URL("../apps/backend/assets/art/", import.meta.url);
const CATALOGUE = new URL(
  "../apps/backend/src/art/starter.json",
  import.meta.url,
);
const FONT = "@expo-google-fonts/rubik/800ExtraBold/Rubik_800ExtraBold.ttf";
const STICKER = { width: 320, height: 320 };
const GIF = { width: 320, height: 240 };
const FRAMES = 14;
const FRAME_MS = 70;

/** Messages refer to art by id, so a name must keep its id when it is redrawn. */
const idOf = (name: string) => v5(`bandstand:${name}`, v5.URL);
const slug = (name: string) =>
  name.toLowerCase().replace(/\W+/g, " ").trim().replaceAll(" ", "-");

const svg = ({ width, height }: typeof GIF, viewBox: string, art: string) =>
  Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${viewBox}">${art}</svg>`,
  );

/** The white edge of a cut-out sticker, which also sets it off from a dark theme. */
const DIE_CUT = `<filter id="cut" filterUnits="userSpaceOnUse" x="-110" y="-110" width="220" height="220">
  <feGaussianBlur in="SourceAlpha" stdDeviation="3.4"/>
  <feColorMatrix values="0 0 0 0 1 0 0 0 0 1 0 0 0 0 1 0 0 0 40 -1.6"/>
  <feMerge><feMergeNode/><feMergeNode in="SourceGraphic"/></feMerge>
</filter>`;

function drawSticker({ draw }: Scene): Promise<Buffer> {
  const art = `${DIE_CUT}<g filter="url(#cut)">${draw(0)}</g>`;
  return sharp(svg(STICKER, "-110 -110 220 220", art))
    .webp({ quality: 85, effort: 6, smartSubsample: true })
    .toBuffer();
}

async function drawGif({ draw }: Scene): Promise<Buffer> {
  const frames = Array.from({ length: FRAMES }, (_, frame) =>
    sharp(svg(GIF, "-160 -120 320 240", draw(frame / FRAMES)))
      .png()
      .toBuffer(),
  );
  return sharp(await Promise.all(frames), { join: { animated: true } })
    .gif({
      delay: frames.map(() => FRAME_MS),
      colours: 32,
      dither: 0,
      effort: 10,
    })
    .toBuffer();
}

async function store(file: string, { name, tags }: Scene, bytes: Buffer) {
  await writeFile(new URL(file, FOLDER), bytes);
  return { id: idOf(file), file, name, tags, bytes: bytes.length };
}

// Drawing any text with a font file makes that font known to SVG too.
const fontfile = createRequire(import.meta.url).resolve(FONT);
await sharp({ text: { text: "a", fontfile } }).toBuffer();
await rm(FOLDER, { recursive: true, force: true });
await mkdir(FOLDER, { recursive: true });

const packs = [];
for (const [name, scenes] of Object.entries(PACKS)) {
  const stickers = scenes.map(async (scene) =>
    store(
      `${slug(`${name} ${scene.name}`)}.webp`,
      scene,
      await drawSticker(scene),
    ),
  );
  packs.push({ id: idOf(name), name, stickers: await Promise.all(stickers) });
}
const gifs = await Promise.all(
  GIFS.map(async (scene) =>
    store(`${slug(scene.name)}.gif`, scene, await drawGif(scene)),
  ),
);
const catalogue = { stickerSize: STICKER, gifSize: GIF, packs, gifs };
await writeFile(CATALOGUE, `${JSON.stringify(catalogue, null, 2)}\n`);
