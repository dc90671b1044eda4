// Everything is drawn around the origin, in a square of 200 units.

export const INK = "#22292F";
export const CREAM = "#FFF6E3";
export const BRASS = "#F5BC4A";
export const CORAL = "#F2675C";
export const MINT = "#4FC99A";
export const SKY = "#62B9F0";
export const PLUM = "#9B7BEA";
export const PINK = "#FF9DB0";

/** One smooth swing there and back, as `time` runs from 0 to 1. */
export const swing = (time: number, beats = 1): number =>
  Math.sin(time * beats * 2 * Math.PI);

export const at = (x: number, y: number, art: string, turn = 0, scale = 1) =>
  `<g transform="translate(${x} ${y}) rotate(${turn}) scale(${scale})">${art}</g>`;

export const mirrored = (art: string) =>
  `<g transform="scale(-1 1)">${art}</g>`;

export const pair = (art: string) => art + mirrored(art);

export const shape = (path: string, fill: string, outline = 4) =>
  `<path d="${path}" fill="${fill}" stroke="${INK}" stroke-width="${outline}" stroke-linejoin="round"/>`;

export const stroke = (path: string, width = 4, color = INK) =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const oval = (x: number, y: number, rx: number, ry = rx) =>
  `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0Z`;

export const dot = (x: number, y: number, radius: number, fill: string) =>
  shape(oval(x, y, radius), fill, 0);

export function lettering(text: string, size: number, fill: string): string {
  const line = (y: number, paint: string) =>
    `<text y="${y + size * 0.35}" font-family="Rubik" font-weight="800" letter-spacing="1.5" font-size="${size}" text-anchor="middle" stroke-linejoin="round" ${paint}>${text}</text>`;
  const outline = `fill="${INK}" stroke="${INK}" stroke-width="${size / 5}"`;
  return (
    line(size / 14, outline) + line(0, outline) + line(0, `fill="${fill}"`)
  );
}

export function burst(points: number, outer: number, inner: number): string {
  const corners = Array.from({ length: points * 2 }, (_, index) => {
    const angle = (index * Math.PI) / points;
    const radius = index % 2 ? inner : outer;
    return `${radius * Math.sin(angle)} ${-radius * Math.cos(angle)}`;
  });
  return `M${corners.join("L")}Z`;
}

const HEART = "M0 11C-19-1-10-17 0-7 10-17 19-1 0 11Z";
export const heart = shape(HEART, CORAL, 3);
export const sparkle = shape(
  "M0-12Q2-2 12 0 2 2 0 12-2 2-12 0-2-2 0-12Z",
  BRASS,
  2.5,
);
export const drop = shape(
  "M0-10C5-3 7 0 7 3a7 7 0 0 1-14 0C-7 0-5-3 0-10Z",
  "#BFE6FF",
  2.5,
);
export const note = (fill: string) =>
  stroke("M5 8V-13Q7-6 14-5", 3.5) + shape(oval(-1, 8, 6.5, 5.5), fill, 3);
