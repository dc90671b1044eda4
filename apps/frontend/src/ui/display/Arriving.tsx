import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { MotionView } from "../base/MotionView";
import { ENTER_MS } from "../theme/metrics";

interface Props {
  /** How far below its place it starts, in points. */
  from?: number;
  /** What it starts at. */
  opacity?: number;
  duration?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades in when it is mounted. */
export function Arriving({
  from = 0,
  opacity = 0,
  duration = ENTER_MS,
  style,
  children,
}: Props) {
  return (
    <MotionView
      style={style}
      motion={{
        animationName: {
          from: { opacity, transform: `translateY(${from}px)` },
        },
        animationDuration: `${duration}ms`,
        animationTimingFunction: "ease-out",
      }}
    >
      {children}
    </MotionView>
  );
}
