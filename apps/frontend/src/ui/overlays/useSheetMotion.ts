import { useEffect } from "react";
import type { ViewStyle } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { DIALOG_MS, ENTER_MS } from "../theme/metrics";

const DRAG_START_PT = 8;
const DISMISS_DISTANCE_PT = 96;
const DISMISS_PT_PER_SECOND = 800;
const DIALOG_RISE_PT = 8;

interface SheetMotion {
  /** Makes the gesture for one part that pulls the drawer down. */
  pull: (enabled: boolean) => PanGesture;
  scrim: AnimatedStyle<ViewStyle>;
  panel: AnimatedStyle<ViewStyle>;
}

/** A drawer slides up and can be pulled down; anything else fades in. */
export function useSheetMotion(
  drawer: boolean,
  height: number,
  dismiss: () => void,
): SheetMotion {
  const shown = useSharedValue(0);
  const pulled = useSharedValue(0);

  // Until it is measured, a panel knows neither its place nor how far to slide.
  const measured = height > 0;
  useEffect(() => {
    if (!measured) return;
    shown.set(
      withTiming(1, {
        duration: drawer ? ENTER_MS : DIALOG_MS.enter,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [measured, drawer, shown]);

  const pull = (enabled: boolean): PanGesture =>
    Gesture.Pan()
      .enabled(enabled)
      .activeOffsetY(DRAG_START_PT)
      .onUpdate(({ translationY }) => pulled.set(Math.max(0, translationY)))
      .onEnd(({ translationY, velocityY }) => {
        // It settles back in any case, since unsaved work may keep it open.
        pulled.set(withTiming(0, { duration: ENTER_MS }));
        if (
          translationY > DISMISS_DISTANCE_PT ||
          velocityY > DISMISS_PT_PER_SECOND
        )
          scheduleOnRN(dismiss);
      });

  const scrim = useAnimatedStyle(() => ({ opacity: shown.get() }));
  const panel = useAnimatedStyle(() => ({
    opacity: drawer ? Math.ceil(shown.get()) : shown.get(),
    transform: [
      {
        translateY:
          (1 - shown.get()) * (drawer ? height : DIALOG_RISE_PT) + pulled.get(),
      },
    ],
  }));
  return { pull, scrim, panel };
}
