import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "../../ui";
import type { Size } from "./layout";

const DRAG_START_PT = 8;
const SNAP_MS = 160;
const EDGE_PT = 12;
/** Room for a header above, and for the composer or the dock below. */
const CLEAR_PT = { top: 62, composer: 84, dock: 188 };

/** Floats over the panels. It can be dragged, and settles in the nearest corner. */
export function Floating({
  size,
  isAboveDock,
  children,
}: {
  size: Size;
  isAboveDock: boolean;
  /** A browser takes the end of a drag for a click, which `wasDragged` tells apart. */
  children: (wasDragged: () => boolean) => ReactNode;
}) {
  const { rtl, reducedMotion, textScale } = useTheme();
  const insets = useSafeAreaInsets();
  const [top, setTop] = useState(insets.top);
  const [area, setArea] = useState(size);
  // Each is a share of the way from the top end corner to the opposite one.
  const across = useSharedValue(0);
  const down = useSharedValue(0);
  const isMoving = useSharedValue(false);

  const wayAcross = Math.max(1, area.width - size.width) * (rtl ? 1 : -1);
  const wayDown = Math.max(1, area.height - size.height);
  const snap = { duration: reducedMotion ? 0 : SNAP_MS };
  const drag = Gesture.Pan()
    .minDistance(DRAG_START_PT)
    .onStart(() => isMoving.set(true))
    .onChange(({ changeX, changeY }) => {
      across.set(clamp(across.get() + changeX / wayAcross, 0, 1));
      down.set(clamp(down.get() + changeY / wayDown, 0, 1));
    })
    .onEnd(() => {
      across.set(withTiming(Math.round(across.get()), snap));
      down.set(withTiming(Math.round(down.get()), snap));
      setTimeout(() => isMoving.set(false), SNAP_MS);
    });
  const place = useAnimatedStyle(() => ({
    transform: [
      { translateX: across.get() * wayAcross },
      { translateY: down.get() * wayDown },
    ],
  }));

  const below = CLEAR_PT[isAboveDock ? "dock" : "composer"];
  return (
    <>
      {/* Marks where the banners end. A browser reports no move, so it is mounted anew as the call's bar comes and goes. */}
      <View
        key={String(isAboveDock)}
        onLayout={({ nativeEvent }) => setTop(nativeEvent.layout.y)}
      />
      <View
        pointerEvents="box-none"
        onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
        style={{
          position: "absolute",
          zIndex: 2,
          top: top + CLEAR_PT.top * Math.max(1, textScale),
          bottom: insets.bottom + below,
          left: insets.left + EDGE_PT,
          right: insets.right + EDGE_PT,
          alignItems: "flex-end",
        }}
      >
        <GestureDetector gesture={drag}>
          <Animated.View style={[size, place]}>
            {children(() => isMoving.get())}
          </Animated.View>
        </GestureDetector>
      </View>
    </>
  );
}
