// Draws the app's icons from the mark: npx tsx scripts/draw-brand.ts
import { fileURLToPath } from "node:url";
import sharp from "sharp";
import { MARK_PATH, MARK_SIDE } from "../apps/frontend/src/ui/brand/mark";
import { PALETTES } from "../apps/frontend/src/ui/theme/palettes";

const ASSETS = new URL("../apps/frontend/assets/", import.meta.url);
const [evening, day] = PALETTES;

interface Picture {
  pixels: number;
  /** How much of the side the mark takes. */
  share: number;
  /** The ground's corner radius. Without one, the mark stands alone. */
  corner?: number;
}

const PICTURES: Record<string, Picture> = {
  "icon.png": { pixels: 1024, share: 0.68, corner: 0 },
  // Android may crop everything outside the middle 61%.
  "adaptive-icon.png": { pixels: 1024, share: 0.48 },
  "splash.png": { pixels: 1024, share: 0.8 },
  "favicon.png": { pixels: 96, share: 0.8, corner: 14 },
};

function draw({ pixels, share, corner }: Picture): string {
  const margin = (MARK_SIDE * (1 - share)) / 2;
  const ground =
    corner === undefined
      ? ""
      : `<rect width="100%" height="100%" rx="${corner}" fill="url(#glow)"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${MARK_SIDE} ${MARK_SIDE}">
    <radialGradient id="glow" cy="0.62" r="0.75">
      <stop stop-color="${day.brand}"/><stop offset="1" stop-color="${evening.page}"/>
    </radialGradient>
    <linearGradient id="brass" x2="0" y2="1">
      <stop stop-color="${evening.accent}"/><stop offset="0.6" stop-color="${evening.brand}"/>
    </linearGradient>
    ${ground}
    <path d="${MARK_PATH}" fill="url(#brass)" transform="translate(${margin} ${margin - share}) scale(${share})"/>
  </svg>`;
}

for (const [name, picture] of Object.entries(PICTURES)) {
  await sharp(Buffer.from(draw(picture)))
    // The App Store refuses an icon with an alpha channel.
    .flatten(picture.corner === 0)
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(name, ASSETS)));
}
