import type { Size } from "./messages";

/** In I420: a plane of brightness, then two of colour at half the size. */
export interface Frame extends Size {
  data: Uint8Array;
}

const even = (length: number): number => 2 * Math.floor(length / 2);

/**
 * Cuts the middle of a frame to a shape, as PGMYUV. Each such picture states
 * its size, so ffmpeg follows a sender whose resolution changes.
 */
export function cropToPgm({ width, height, data }: Frame, shape: Size): Buffer {
  const across = even(Math.min(width, (height * shape.width) / shape.height));
  const down = even(Math.min(height, (width * shape.height) / shape.width));
  const left = even((width - across) / 2);
  const top = even((height - down) / 2);

  const header = `P5\n${across} ${down * 1.5}\n255\n`;
  const picture = Buffer.allocUnsafe(header.length + across * down * 1.5);
  let at = picture.write(header);
  const copy = (from: number, length: number): void => {
    picture.set(data.subarray(from, from + length), at);
    at += length;
  };

  for (let row = top; row < top + down; row++) copy(row * width + left, across);
  const colourWidth = Math.ceil(width / 2);
  const colourPlane = colourWidth * Math.ceil(height / 2);
  for (let row = top / 2; row < (top + down) / 2; row++) {
    const from = width * height + row * colourWidth + left / 2;
    copy(from, across / 2);
    copy(from + colourPlane, across / 2);
  }
  return picture;
}
