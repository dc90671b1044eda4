import type { Size } from "../../../stores/files/device";
import type { Layer } from "../../../stores/studio/desktop/engine";
import { newSurface, type Surface } from "../surface.web";

interface Slot {
  picture?: ImageBitmap | VideoFrame;
  frames?: ReadableStreamDefaultReader<VideoFrame>;
}

function sizeOf(picture: ImageBitmap | VideoFrame): Size {
  return picture instanceof VideoFrame
    ? { width: picture.displayWidth, height: picture.displayHeight }
    : picture;
}

/** Holds the newest picture of each source, and draws the scene from them. */
export class Compositor {
  /** Called at each new frame of the scene's front camera or screen. */
  onLeadFrame: (() => void) | undefined;
  private readonly program = newSurface({ width: 1280, height: 720 }, false);
  private readonly incoming = newSurface(this.program.canvas, false);
  private readonly slots = new Map<string, Slot>();
  private layers: Layer[] = [];
  private fade: { from: Layer[]; start: number; ms: number } | undefined;
  private hasChanged = true;

  get size(): Size {
    const { width, height } = this.program.canvas;
    return { width, height };
  }

  resize(size: Size): void {
    Object.assign(this.program.canvas, size);
    Object.assign(this.incoming.canvas, size);
    this.hasChanged = true;
  }

  show(layers: Layer[], ms: number): void {
    if (ms > 0) this.fade = { from: this.layers, start: performance.now(), ms };
    this.layers = layers;
    this.hasChanged = true;
  }

  setPicture(
    key: string,
    next?: ImageBitmap | ReadableStream<VideoFrame>,
  ): void {
    const old = this.slots.get(key);
    void old?.frames?.cancel();
    this.hasChanged = true;
    if (next instanceof ReadableStream) {
      // The old picture stays until the new stream has one.
      const slot = { picture: old?.picture, frames: next.getReader() };
      this.slots.set(key, slot);
      void this.drink(key, slot);
      return;
    }
    old?.picture?.close();
    if (next) this.slots.set(key, { picture: next });
    else this.slots.delete(key);
  }

  draw(): OffscreenCanvas {
    const { program, incoming, fade, layers } = this;
    const progress = fade ? (performance.now() - fade.start) / fade.ms : 1;
    if (fade && progress < 1) {
      this.paint(program, fade.from);
      this.paint(incoming, layers);
      program.globalAlpha = progress;
      program.drawImage(incoming.canvas, 0, 0);
      program.globalAlpha = 1;
    } else if (this.hasChanged) {
      this.paint(program, layers);
      this.hasChanged = false;
    }
    return program.canvas;
  }

  /** Frames are never queued, so a stall leaves no delay behind. */
  private async drink(key: string, slot: Slot): Promise<void> {
    for (;;) {
      const frame = (await slot.frames?.read())?.value;
      if (!frame || this.slots.get(key) !== slot) {
        frame?.close();
        return;
      }
      slot.picture?.close();
      slot.picture = frame;
      const moving = this.layers
        .map((layer) => layer.key)
        .filter((each) => this.slots.get(each)?.frames);
      this.hasChanged ||= moving.includes(key);
      if (moving.at(-1) === key) this.onLeadFrame?.();
    }
  }

  private paint(surface: Surface, layers: Layer[]): void {
    const { width, height } = surface.canvas;
    surface.clearRect(0, 0, width, height);
    for (const { key, rect, isCropped } of layers) {
      const picture = this.slots.get(key)?.picture;
      if (!picture) continue;
      const own = sizeOf(picture);
      const box = { width: rect.width * width, height: rect.height * height };
      const scale = (isCropped ? Math.max : Math.min)(
        box.width / own.width,
        box.height / own.height,
      );
      const shownWidth = Math.min(box.width, own.width * scale);
      const shownHeight = Math.min(box.height, own.height * scale);
      surface.drawImage(
        picture,
        (own.width - shownWidth / scale) / 2,
        (own.height - shownHeight / scale) / 2,
        shownWidth / scale,
        shownHeight / scale,
        rect.x * width + (box.width - shownWidth) / 2,
        rect.y * height + (box.height - shownHeight) / 2,
        shownWidth,
        shownHeight,
      );
    }
  }
}
