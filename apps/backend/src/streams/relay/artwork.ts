import { createRequire } from "node:module";
import type { StreamChatLine } from "@bandstand/protocol";
import {
  createCanvas,
  GlobalFonts,
  type Canvas,
  type SKRSContext2D as Pen,
} from "@napi-rs/canvas";
import type { Captions, Size } from "./messages";

// Viewers get the same look whatever the streamer's theme. Lengths are pixels of 720p.
const NIGHT = "#0A1415";
const PLATE = "#0A1415D9";
const LAMP = "#EBB54E";
const PAPER = "#F4F0E4";
const AUTHOR_INKS = { twitch: "#C4A3FF", youtube: "#FF9A91", rtmp: LAMP };
const MARGIN = 32;
const PLATE_HEIGHT = 96;
const PLATE_PADDING = 22;
const LAMP_WIDTH = 24;
const CHAT_WIDTH = 520;
const CHAT_HEIGHT = 42;
const CHAT_PADDING = 14;
const GAP = 8;

const STARTS_RIGHT_TO_LEFT =
  /^\P{L}*[\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Thaana}\p{sc=Syriac}\p{sc=Nko}]/u;

GlobalFonts.registerFromPath(
  createRequire(import.meta.url).resolve(
    "@expo-google-fonts/rubik/500Medium/Rubik_500Medium.ttf",
  ),
  "Rubik",
);
const characters = new Intl.Segmenter();

interface Label {
  width: number;
  draw: (left: number, middle: number, ink: string) => void;
}

/** One line of text, cut between characters to fit. Scripts that Rubik lacks use the host's fonts. */
function label(pen: Pen, text: string, size: number, room: number): Label {
  const takeUp = (): void => {
    pen.font = `${size}px Rubik`;
    pen.direction = STARTS_RIGHT_TO_LEFT.test(text) ? "rtl" : "ltr";
    pen.textAlign = "left";
  };
  takeUp();
  const kept = Array.from(characters.segment(text), ({ segment }) => segment);
  let shown = text;
  let { width } = pen.measureText(shown);
  while (width > room && kept.length > 0) {
    kept.length = Math.floor((kept.length * room) / width);
    shown = `${kept.join("").trimEnd()}…`;
    ({ width } = pen.measureText(shown));
  }
  return {
    width,
    draw(left, middle, ink) {
      takeUp();
      pen.fillStyle = ink;
      pen.fillText(shown, left, middle + size * 0.35);
    },
  };
}

function slab(
  pen: Pen,
  ink: string,
  ...shape: [
    x: number,
    y: number,
    width: number,
    height: number,
    radius: number,
  ]
): void {
  pen.fillStyle = ink;
  pen.beginPath();
  pen.roundRect(...shape);
  pen.fill();
}

function drawPlate(pen: Pen, captions: Captions, top: number): void {
  const room = pen.canvas.width - 2 * (MARGIN + PLATE_PADDING);
  const name = label(pen, captions.name, 22, room - LAMP_WIDTH);
  const title = label(pen, captions.title, 32, room);
  const inside = Math.max(name.width + LAMP_WIDTH, title.width);
  const left = MARGIN + PLATE_PADDING;
  slab(pen, PLATE, MARGIN, top, inside + 2 * PLATE_PADDING, PLATE_HEIGHT, 18);
  slab(pen, LAMP, left, top + 21, 14, 14, 7);
  name.draw(left + LAMP_WIDTH, top + 28, LAMP);
  title.draw(left, top + 63, PAPER);
}

function drawChatLine(pen: Pen, line: StreamChatLine, top: number): void {
  const author = label(pen, line.author, 22, CHAT_WIDTH / 3);
  const text = label(pen, line.text, 22, CHAT_WIDTH - author.width);
  const width = author.width + GAP + text.width + 2 * CHAT_PADDING;
  const left = MARGIN + CHAT_PADDING;
  const middle = top + CHAT_HEIGHT / 2;
  slab(pen, PLATE, MARGIN, top, width, CHAT_HEIGHT, 12);
  // A stranger's stack of accents must not climb over the picture.
  pen.save();
  pen.clip();
  author.draw(left, middle, AUTHOR_INKS[line.platform]);
  text.draw(left + author.width + GAP, middle, PAPER);
  pen.restore();
}

/** Upright players put their own controls at the foot, so there the plate is at the head. */
export function drawOverlay(
  canvas: Canvas,
  captions: Captions,
  chat: StreamChatLine[],
): void {
  const { width, height } = canvas;
  const pen = canvas.getContext("2d");
  const isUpright = height > width;
  pen.clearRect(0, 0, width, height);
  drawPlate(pen, captions, isUpright ? MARGIN : height - MARGIN - PLATE_HEIGHT);
  const chatTop = MARGIN + (isUpright ? PLATE_HEIGHT + 2 * GAP : 0);
  for (const [index, line] of chat.entries())
    drawChatLine(pen, line, chatTop + index * (CHAT_HEIGHT + GAP));
}

export function drawCover({ width, height }: Size, text: string): Canvas {
  const canvas = createCanvas(width, height);
  const pen = canvas.getContext("2d");
  slab(pen, NIGHT, 0, 0, width, height, 0);
  for (const left of [-30, 8])
    slab(pen, LAMP, width / 2 + left, height / 2 - 90, 22, 72, 8);
  const words = label(pen, text, 56, width - 2 * MARGIN);
  words.draw((width - words.width) / 2, height / 2 + 44, PAPER);
  return canvas;
}

export function pixelsOf(canvas: Canvas): Uint8Array {
  const { width, height } = canvas;
  const { data } = canvas.getContext("2d").getImageData(0, 0, width, height);
  return new Uint8Array(data);
}
