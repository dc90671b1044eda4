import type { ReactNode } from "react";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { EXIT_MS } from "../theme/metrics";
import { useExit } from "./useExit";

const DRAG_START_PT = 10;
const AWAY_PT = 56;

/** Follows a finger sideways, and goes if it is let go far enough out. It fades however it goes. */
export function SwipeAway({
  onAway,
  children,
}: {
  onAway: () => void;
  children: ReactNode;
}) {
  const offset = useSharedValue(0);
  const exit = useExit("fade", EXIT_MS);
  const swipe = Gesture.Pan()
    .activeOffsetX([-DRAG_START_PT, DRAG_START_PT])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) > AWAY_PT) scheduleOnRN(onAway);
      else offset.set(withTiming(0, { duration: EXIT_MS }));
    });
  const style = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offset.get()) / (3 * AWAY_PT)),
    transform: [{ translateX: offset.get() }],
  }));
  return (
    <Animated.View {...exit} style={{ maxWidth: "100%" }}>
      <GestureDetector gesture={swipe}>
        <Animated.View style={style}>{children}</Animated.View>
      </GestureDetector>
    </Animated.View>
  );
}
