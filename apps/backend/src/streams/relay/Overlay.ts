import type { StreamChatLine } from "@bandstand/protocol";
import { createCanvas, type Canvas } from "@napi-rs/canvas";
import { drawOverlay, pixelsOf } from "./artwork";
import type { Captions, Size } from "./messages";

/** Each drawing also travels to the streamer's phone. */
const REDRAW_AFTER_MS = 900;

/** The picture over the video. The preview is sent the same one, so the two cannot differ. */
export class Overlay {
  chat: StreamChatLine[] = [];
  private readonly canvas: Canvas;
  private drawn?: { chat: StreamChatLine[]; at: number; pixels: Uint8Array };

  constructor(
    { width, height }: Size,
    private readonly captions: Captions,
    private readonly onDrawn: (png: Buffer) => void,
  ) {
    this.canvas = createCanvas(width, height);
  }

  readonly pixels = (): Uint8Array => {
    const { canvas, chat, drawn } = this;
    const at = performance.now();
    if (drawn && (drawn.chat === chat || at < drawn.at + REDRAW_AFTER_MS))
      return drawn.pixels;

    drawOverlay(canvas, this.captions, chat);
    this.drawn = { chat, at, pixels: pixelsOf(canvas) };
    void canvas.encode("png").then(this.onDrawn);
    return this.drawn.pixels;
  };
}
