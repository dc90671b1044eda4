import type { ViewProps, ViewStyle } from "react-native";
import Animated from "react-native-reanimated";
import { useTheme } from "../theme/useTheme";

type Keyframes = Record<string, ViewStyle>;

/** An animation or a transition, in the words of CSS. */
export interface Motion {
  animationName?: Keyframes;
  animationDuration?: `${number}ms`;
  animationDirection?: "alternate";
  animationFillMode?: "forwards";
  animationIterationCount?: "infinite";
  animationTimingFunction?: "ease-out" | "linear";
  transitionProperty?: "height" | "transform" | "width";
  transitionDuration?: `${number}ms`;
}

export interface MotionViewProps extends ViewProps {
  /** Left out for someone who has asked for less motion. */
  motion: Motion | false;
}

export function MotionView({ motion, style, ...props }: MotionViewProps) {
  const { reducedMotion } = useTheme();
  return <Animated.View {...props} style={[style, !reducedMotion && motion]} />;
}
