import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

export const MOST_ZOOM = 4;
const DOUBLE_TAP_ZOOM = 2;
const SWIPE_PT = 90;

interface Props {
  zoom: SharedValue<number>;
  /** While it is not enlarged: 1 for a swipe to the left, and -1 to the right. */
  onSwipe: (step: number) => void;
  onDragAway: () => void;
  children: ReactNode;
}

/** Fills the window. Pinch or double tap to enlarge, and drag to move or leave. */
export function Zoomable({ zoom, onSwipe, onDragAway, children }: Props) {
  const { width, height } = useWindowDimensions();
  // The point at the window's centre, as a share of how far it can move: -1 to 1.
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const dragX = useSharedValue(0);
  const dragY = useSharedValue(0);

  const aimAt = (pointX: number, pointY: number) => {
    "worklet";
    if (zoom.get() > 1) return;
    x.set(1 - (2 * pointX) / width);
    y.set(1 - (2 * pointY) / height);
  };
  const pinch = Gesture.Pinch()
    .onStart(({ focalX, focalY }) => aimAt(focalX, focalY))
    .onChange(({ scaleChange }) =>
      zoom.set(clamp(zoom.get() * scaleChange, 1, MOST_ZOOM)),
    );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd((tap) => {
      aimAt(tap.x, tap.y);
      zoom.set(withTiming(zoom.get() > 1 ? 1 : DOUBLE_TAP_ZOOM));
    });
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      const slack = (zoom.get() - 1) / 2;
      if (slack > 0) {
        x.set(clamp(x.get() + changeX / (slack * width), -1, 1));
        y.set(clamp(y.get() + changeY / (slack * height), -1, 1));
      } else {
        dragX.set(dragX.get() + changeX);
        dragY.set(dragY.get() + changeY);
      }
    })
    .onEnd(() => {
      const [across, down] = [dragX.get(), Math.abs(dragY.get())];
      if (Math.abs(across) > Math.max(SWIPE_PT, down)) {
        scheduleOnRN(onSwipe, -Math.sign(across));
      } else if (down > SWIPE_PT) scheduleOnRN(onDragAway);
      dragX.set(withTiming(0));
      dragY.set(withTiming(0));
    });

  const placed = useAnimatedStyle(() => {
    const slack = (zoom.get() - 1) / 2;
    return {
      transform: [
        { translateX: x.get() * slack * width + dragX.get() },
        { translateY: y.get() * slack * height + dragY.get() },
        { scale: zoom.get() },
      ],
    };
  });

  return (
    <GestureDetector
      gesture={Gesture.Race(Gesture.Simultaneous(pinch, pan), doubleTap)}
    >
      <View collapsable={false} style={{ flex: 1, overflow: "hidden" }}>
        <Animated.View style={[{ flex: 1 }, placed]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
