import type { Icon as Glyph, IconWeight } from "phosphor-react-native";
import { memo } from "react";
import type { Tone } from "../theme/theme";
import { useTheme } from "../theme/useTheme";
import { Column } from "./Box";
import { DIRECTED_GLYPHS, STROKE_GLYPHS } from "./glyphs";

export type { Glyph };

/** Icons follow the text size only so far, to leave the words their room. */
const MAX_ICON_SCALE = 1.25;

interface IconProps {
  glyph: Glyph;
  size?: number;
  tone?: Tone;
  color?: string;
  /** Objects are filled and signs are bold, unless this says otherwise. */
  weight?: IconWeight;
  /** Spoken name. Without one the icon is decoration. */
  label?: string;
}

export const Icon = memo(function Icon({
  glyph: Shape,
  size = 20,
  tone = "secondary",
  color,
  weight,
  label,
}: IconProps) {
  const { colors, textScale, rtl } = useTheme();
  return (
    <Column
      {...(label
        ? { accessible: true, role: "img", "aria-label": label }
        : { "aria-hidden": true })}
    >
      <Shape
        size={Math.round(
          size * Math.min(Math.max(textScale, 1), MAX_ICON_SCALE),
        )}
        color={color ?? colors[tone]}
        weight={weight ?? (STROKE_GLYPHS.has(Shape) ? "bold" : "fill")}
        mirrored={rtl && DIRECTED_GLYPHS.has(Shape)}
      />
    </Column>
  );
});
