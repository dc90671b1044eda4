import Color from "color";

/** WCAG AA asks this much of text, and of the edges of controls. */
const TEXT_CONTRAST = 4.5;
export const CONTROL_CONTRAST = 3;

const contrast = (a: string, b: string): number => Color(a).contrast(Color(b));

export function withAlpha(color: string, alpha: number): string {
  return Color(color).alpha(alpha).rgb().string();
}

/** The opaque colour seen when `top` is laid on `ground` at an opacity. */
export function blend(ground: string, top: string, alpha: number): string {
  return Color(ground).mix(Color(top), alpha).hex();
}

/** Keeps the hue and moves the lightness just far enough from every ground. */
export function standOut(
  color: string,
  grounds: readonly string[],
  lighter: boolean,
  ratio = TEXT_CONTRAST,
): string {
  const start = Color(color);
  const step = lighter ? 1 : -1;
  for (let l = start.lightness(); l >= 0 && l <= 100; l += step) {
    const shade = start.lightness(l).hex();
    if (grounds.every((ground) => contrast(shade, ground) >= ratio))
      return shade;
  }
  return lighter ? "#FFFFFF" : "#000000";
}

/** The colour for a label on a solid fill: white, or a deep shade of the fill. */
export function inkOn(fill: string): string {
  return contrast(fill, "#FFFFFF") >= TEXT_CONTRAST
    ? "#FFFFFF"
    : standOut(Color(fill).lightness(8).hex(), [fill], false);
}
