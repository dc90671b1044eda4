import Color from "color";
import {
  blend,
  CONTROL_CONTRAST,
  inkOn,
  standOut,
  withAlpha,
} from "./contrast";
import { PALETTES, type Palette } from "./palettes";

export type Intent =
  "brand" | "neutral" | "danger" | "warning" | "success" | "info";
export type Level = "page" | "surface" | "raised" | "card" | "floating";
export type Tone =
  Intent | "text" | "secondary" | "muted" | "accent" | "onMedia";

interface IntentColors {
  /** A solid control or mark, and the label on it. */
  fill: string;
  on: string;
  /** A quiet wash, and the label on it or on any level. */
  tint: string;
  text: string;
}

type Wash =
  "hover" | "pressed" | "selected" | "field" | "input" | "skeleton" | "scrim";

export interface Colors {
  id: string;
  dark: boolean;
  /** `border` divides, `outline` edges a control, `media` lies behind video. */
  colors: Record<
    Level | Tone | Wash | "border" | "outline" | "media" | "mediaScrim",
    string
  >;
  intents: Record<Intent, IntentColors>;
  shadow: string;
  /** Makes a colour that a user chose, such as a role's, readable as text. */
  readable: (color: string) => string;
}

const SELECTED_ALPHA = 0.1;
const TINT_ALPHA = 0.15;

function levelsOf({ page, surface, dark }: Palette): Record<Level, string> {
  const base = Color(surface);
  const lift = (points: number): string =>
    base.lightness(base.lightness() + points * (dark ? 1 : 0.8)).hex();
  return { page, surface, raised: lift(2), card: lift(5), floating: lift(7) };
}

export function deriveColors(palette: Palette): Colors {
  const { id, dark, text } = palette;
  const eachIntent = <T>(from: (fill: string) => T): Record<Intent, T> => ({
    brand: from(palette.brand),
    neutral: from(palette.neutral),
    danger: from(palette.danger),
    warning: from(palette.warning),
    success: from(palette.success),
    info: from(palette.info),
  });

  const levels = levelsOf(palette);
  // Text that is readable on the level nearest to it is readable on them all.
  const ground = dark ? levels.floating : levels.page;
  const washed = [
    blend(ground, text, SELECTED_ALPHA),
    ...Object.values(eachIntent((fill) => blend(ground, fill, TINT_ALPHA))),
  ];

  const known = new Map<string, string>();
  const readable = (color: string): string => {
    const shade =
      known.get(color) ??
      standOut(color, [...washed, blend(ground, color, TINT_ALPHA)], dark);
    known.set(color, shade);
    return shade;
  };
  const outline = standOut(
    blend(ground, text, 0.25),
    [ground],
    dark,
    CONTROL_CONTRAST,
  );

  return {
    id,
    dark,
    colors: {
      ...levels,
      ...eachIntent(readable),
      text,
      secondary: readable(palette.secondary),
      muted: readable(palette.muted),
      accent: readable(palette.accent),
      border: palette.highContrast
        ? outline
        : withAlpha(text, dark ? 0.1 : 0.13),
      outline: palette.highContrast ? text : outline,
      hover: withAlpha(text, 0.05),
      pressed: withAlpha(text, SELECTED_ALPHA),
      selected: withAlpha(text, SELECTED_ALPHA),
      field: withAlpha(text, dark ? 0.07 : 0.06),
      input: dark ? withAlpha(levels.page, 0.6) : levels.card,
      skeleton: withAlpha(text, 0.12),
      scrim: withAlpha(dark ? "#000000" : text, dark ? 0.62 : 0.45),
      media: "#000000",
      mediaScrim: withAlpha("#000000", 0.6),
      onMedia: "#FFFFFF",
    },
    intents: eachIntent((fill) => ({
      fill,
      on: inkOn(fill),
      tint: withAlpha(fill, TINT_ALPHA),
      text: readable(fill),
    })),
    shadow: `0 8px 28px ${dark ? withAlpha("#000000", 0.45) : withAlpha(text, 0.16)}`,
    readable,
  };
}

/** Null, or an id that this version does not know, follows the system. */
export function paletteFor(id: string | null, systemIsDark: boolean): Palette {
  return (
    PALETTES.find((palette) => palette.id === id) ??
    PALETTES[systemIsDark ? 0 : 1]
  );
}
