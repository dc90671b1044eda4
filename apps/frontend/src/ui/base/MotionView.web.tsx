import { css } from "@emotion/native";
import { useTheme } from "../theme/useTheme";
import { Column } from "./Box";
import type { Motion, MotionViewProps } from "./MotionView";

function toStyle({ animationName, ...timing }: Motion): object {
  return { ...timing, animationKeyframes: animationName };
}

/** A browser runs these by itself, so the first screen need not wait for Reanimated. */
export function MotionView({ motion, style, ...props }: MotionViewProps) {
  const { reducedMotion } = useTheme();
  const moving = !reducedMotion && motion && css(toStyle(motion));
  return <Column {...props} style={[style, moving]} />;
}
