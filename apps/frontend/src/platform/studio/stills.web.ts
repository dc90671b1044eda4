import { Refusal } from "@bandstand/protocol";
import { fitWithin, square, type Size } from "../../stores/files/device";
import type { Still } from "../../stores/studio/desktop/engine";
import { fontFor } from "../../ui";
import { blobOf } from "../blobFile.web";
import { newSurface, type Surface } from "./surface.web";
import { wrapText } from "./wrapText.web";

// Viewers see these, so they follow no theme.
const INK = "#FFFFFF";
const NAME_INK = "#F2C66D";
const PLATE = "rgba(10, 20, 21, 0.72)";

const LINE_HEIGHT = 1.25;
const SMALLEST_TEXT_PX = 6;
const CHAT_LINES_PER_PROGRAM = 32;
const LONGEST_IMAGE_SIDE_PX = 1920;

type StillOf<Kind> = Extract<Still, { kind: Kind }>;

function setFont(surface: Surface, weight: "regular" | "bold", px: number) {
  surface.font = `${px}px ${fontFor(weight)}`;
  surface.textBaseline = "middle";
}

function wrapOn(surface: Surface, text: string, width: number): string[] {
  return wrapText(text, (line) => surface.measureText(line).width <= width);
}

function drawPlate(surface: Surface, top: number, size: Size, radius: number) {
  surface.fillStyle = PLATE;
  surface.beginPath();
  surface.roundRect(0, top, size.width, size.height, radius);
  surface.fill();
}

/** As large as fits its frame, and centred in it. */
function drawText({ text, hasPlate, size }: StillOf<"text">): Surface {
  const surface = newSurface(size);
  const margin = Math.min(size.width, size.height) * 0.16;
  let px = (size.height - 2 * margin) / LINE_HEIGHT;
  let lines: string[];
  for (; ; px *= 0.92) {
    setFont(surface, "bold", px);
    lines = wrapOn(surface, text, size.width - 2 * margin);
    const spare = size.height - 2 * margin - lines.length * px * LINE_HEIGHT;
    if (spare > -1 || px < SMALLEST_TEXT_PX) break;
  }

  if (hasPlate) drawPlate(surface, 0, size, margin);
  else Object.assign(surface, { shadowColor: PLATE, shadowBlur: px / 6 });
  surface.fillStyle = INK;
  surface.textAlign = "center";
  lines.forEach((line, index) => {
    const offset = (index - (lines.length - 1) / 2) * px * LINE_HEIGHT;
    surface.fillText(line, size.width / 2, size.height / 2 + offset);
  });
  return surface;
}

/** The newest at the bottom, and above it as many as fit whole. */
function drawChat({ lines, size, programHeight }: StillOf<"chat">): Surface {
  const surface = newSurface(size);
  const px = programHeight / CHAT_LINES_PER_PROGRAM;
  const [step, margin] = [px * LINE_HEIGHT, px / 2];
  const room = size.width - 2 * margin;
  const mostRows = Math.floor((size.height - 2 * margin) / step) - 1;
  let bottom = size.height;
  for (const { author, text } of lines.toReversed()) {
    setFont(surface, "regular", px);
    const rows = wrapOn(surface, text, room).slice(0, Math.max(1, mostRows));
    const height = (rows.length + 1) * step + 2 * margin;
    const top = bottom - height;
    if (top < 0) break;
    const write = (words: string, row: number) =>
      surface.fillText(words, margin, top + margin + (row + 0.5) * step, room);

    drawPlate(surface, top, { width: size.width, height }, margin);
    Object.assign(surface, { fillStyle: INK, textAlign: "left" });
    rows.forEach((row, index) => write(row, index + 1));
    setFont(surface, "bold", px);
    surface.fillStyle = NAME_INK;
    write(author, 0);
    bottom = top - margin / 2;
  }
  return surface;
}

async function drawImage({ file }: StillOf<"image">): Promise<Surface> {
  const image = await createImageBitmap(blobOf(file)).catch(() => {
    throw new Refusal("source_image_unreadable");
  });
  const size = fitWithin(image, square(LONGEST_IMAGE_SIDE_PX));
  const surface = newSurface(size);
  surface.imageSmoothingQuality = "high";
  surface.drawImage(image, 0, 0, size.width, size.height);
  image.close();
  return surface;
}

/** Drawn on the page, which has the app's fonts. */
export async function drawStill(still: Still): Promise<ImageBitmap> {
  if (still.kind === "image") {
    return (await drawImage(still)).canvas.transferToImageBitmap();
  }
  const surface = still.kind === "text" ? drawText(still) : drawChat(still);
  return surface.canvas.transferToImageBitmap();
}
