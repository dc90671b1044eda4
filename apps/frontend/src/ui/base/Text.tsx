import { createContext, use, useMemo } from "react";
import { Platform, type TextStyle } from "react-native";
import {
  FALLBACK_WEIGHTS,
  fontFor,
  MONO_FONT,
  type Weight,
} from "../theme/fonts";
import type { Tone } from "../theme/theme";
import { useTheme, type Theme } from "../theme/useTheme";
import { useTextElement, type TextElementProps } from "./elements";

const VARIANTS = {
  display: { size: 32, leading: 1.15, weight: "bold", tracking: -0.02 },
  heading: { size: 24, leading: 1.25, weight: "semibold", tracking: -0.02 },
  title: { size: 18, leading: 1.3, weight: "semibold", tracking: -0.01 },
  body: { size: 16, leading: 1.4, weight: "regular", tracking: 0 },
  label: { size: 14, leading: 1.3, weight: "medium", tracking: 0 },
  small: { size: 14, leading: 1.45, weight: "regular", tracking: 0 },
  caption: { size: 12, leading: 1.35, weight: "regular", tracking: 0 },
  overline: { size: 12, leading: 1.35, weight: "semibold", tracking: 0.05 },
  code: { size: 13, leading: 1.45, weight: "regular", tracking: 0 },
} as const;
export type TextVariant = keyof typeof VARIANTS;

/** Large text gets this many lines for each one that was asked for. */
const LARGE_TEXT_LINES = 3;

export interface TextProps extends TextElementProps {
  variant?: TextVariant;
  tone?: Tone;
  /** A colour from the theme, where no tone fits. */
  color?: string;
  weight?: Weight;
  /** In points at 100%, where no variant fits: emoji, initials, counters. */
  size?: number;
  italic?: boolean;
  underline?: boolean;
  strike?: boolean;
  align?: "start" | "center" | "end";
  /** Cuts the text after this many lines. Large text wraps further first. */
  lines?: number;
  flex?: boolean;
}

/** A variant at the user's text size, for inputs that draw their own text. */
export function typeStyle(
  theme: Theme,
  variant: TextVariant,
  size: number = VARIANTS[variant].size,
): TextStyle {
  const { leading, weight, tracking } = VARIANTS[variant];
  const fontSize = size * theme.textScale;
  return {
    fontFamily: variant === "code" ? MONO_FONT : fontFor(weight),
    fontSize,
    lineHeight: Math.round(fontSize * leading),
    letterSpacing: fontSize * tracking,
  };
}

function alignment(align: NonNullable<TextProps["align"]>, rtl: boolean) {
  if (align === "center") return align;
  // Phones swap left and right by themselves in a mirrored layout.
  const swapped = rtl && Platform.OS === "web";
  return (align === "start") === swapped ? "right" : "left";
}

/** Such a sentence runs from the right, even if it begins with a Latin name. */
const hasArabic = (words: unknown): boolean =>
  typeof words === "string" && /[\u0621-\u064A]/.test(words);

const Enclosing = createContext<{
  variant: TextVariant;
  weight: Weight;
  italic: boolean;
} | null>(null);

/** Nested text inherits whatever it does not set. */
export function Text({
  variant,
  tone,
  color,
  weight,
  size,
  italic,
  underline,
  strike,
  align,
  lines,
  flex,
  ...rest
}: TextProps) {
  const theme = useTheme();
  const outer = use(Enclosing);
  const face = useMemo(
    () => ({
      variant: variant ?? outer?.variant ?? "body",
      weight:
        weight ??
        (variant ? VARIANTS[variant].weight : outer?.weight) ??
        "regular",
      italic: italic ?? outer?.italic ?? false,
    }),
    [variant, weight, italic, outer],
  );

  const own: TextStyle =
    !outer || variant || size ? typeStyle(theme, face.variant, size) : {};
  if (!outer) {
    own.color = theme.colors.text;
    own.textAlign = alignment(align ?? "start", theme.rtl);
    if (theme.rtl && hasArabic(rest.children)) own.writingDirection = "rtl";
    own[flex ? "flex" : "flexShrink"] = 1;
  }
  own.fontFamily =
    face.variant === "code" ? MONO_FONT : fontFor(face.weight, face.italic);
  if (FALLBACK_WEIGHTS) own.fontWeight = FALLBACK_WEIGHTS[face.weight];
  if (tone) own.color = theme.colors[tone];
  if (color) own.color = color;
  if (variant === "overline") own.textTransform = "uppercase";
  if (underline) own.textDecorationLine = "underline";
  if (strike)
    own.textDecorationLine = underline
      ? "underline line-through"
      : "line-through";

  const numberOfLines =
    lines && theme.largeText ? lines * LARGE_TEXT_LINES : lines;
  const element = useTextElement(own, { numberOfLines, ...rest }, !!outer);
  return <Enclosing value={face}>{element}</Enclosing>;
}
