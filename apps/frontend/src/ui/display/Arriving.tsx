import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated from "react-native-reanimated";
import { ENTER_MS } from "../theme/metrics";
import { useTheme } from "../theme/useTheme";

interface Props {
  /** How far below its place it starts, in points. */
  from?: number;
  duration?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades in when it is mounted. */
export function Arriving({
  from = 0,
  duration = ENTER_MS,
  style,
  children,
}: Props) {
  const { reducedMotion } = useTheme();
  return (
    <Animated.View
      style={[
        style,
        !reducedMotion && {
          animationName: {
            from: { opacity: 0, transform: [{ translateY: from }] },
          },
          animationDuration: duration,
          animationTimingFunction: "ease-out",
        },
      ]}
    >
      {children}
    </Animated.View>
  );
}
