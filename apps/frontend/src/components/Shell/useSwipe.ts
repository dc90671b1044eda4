import { useCallback, useEffect, useState } from "react";
import { Keyboard } from "react-native";
import {
  Gesture,
  PointerType,
  type PanGesture,
} from "react-native-gesture-handler";
import {
  clamp,
  useSharedValue,
  withSpring,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { PANELS, type PanelName } from "./place";

const TAKES_HOLD_PT = 14;
const GIVES_WAY_PT = 12;
/** A released panel goes to where this much more of its speed would carry it. */
const COAST_SEC = 0.25;
const SETTLE = {
  mass: 1,
  stiffness: 400,
  damping: 40,
  overshootClamping: true,
  energyThreshold: 1e-6,
};

interface SwipeOptions {
  panel: PanelName;
  /** The furthest panel that has something in it. */
  last: PanelName;
  /** How far the finger travels from one panel to the next: negative in left-to-right layouts. */
  stride: number;
  onSlide: (panel: PanelName) => void;
}

interface Swipe {
  gesture: PanGesture;
  /** The index of the panel in view, and the fractions between. */
  position: SharedValue<number>;
  motion: "dragging" | "settling" | "resting";
}

export function useSwipe({
  panel,
  last,
  stride,
  onSlide,
}: SwipeOptions): Swipe {
  const index = PANELS.indexOf(panel);
  const position = useSharedValue(index);
  const [motion, setMotion] = useState<Swipe["motion"]>("resting");
  const [aim, setAim] = useState(index);
  if (aim !== index) {
    setAim(index);
    setMotion("settling");
  }

  const settle = useCallback(
    (to: number, velocity = 0) => {
      "worklet";
      position.set(
        withSpring(to, { ...SETTLE, velocity }, (hasArrived) => {
          if (hasArrived) scheduleOnRN(setMotion, "resting");
        }),
      );
    },
    [position],
  );
  useEffect(() => settle(index), [settle, index]);

  const takeHold = () => {
    Keyboard.dismiss();
    setMotion("dragging");
  };
  // One swipe moves one panel.
  const from = Math.max(index - 1, 0);
  const to = Math.min(index + 1, PANELS.indexOf(last));
  const gesture = Gesture.Pan()

    .activeOffsetX([-TAKES_HOLD_PT, TAKES_HOLD_PT])
    .failOffsetY([-GIVES_WAY_PT, GIVES_WAY_PT])
    .onTouchesDown(({ pointerType }, manager) => {
      // A mouse drags to select text.
      if (pointerType === PointerType.MOUSE) manager.fail();
    })
    .onStart(() => scheduleOnRN(takeHold))
    .onChange(({ changeX }) => {
      position.set(clamp(position.get() + changeX / stride, from, to));
    })
    .onEnd(({ velocityX }, wasReleased) => {
      const velocity = velocityX / stride;
      const reached = Math.round(position.get() + velocity * COAST_SEC);
      const target = wasReleased ? clamp(reached, from, to) : index;
      // Speed away from the target would swing the panel out past its edge.
      const isHeadingThere = (target - position.get()) * velocity > 0;
      settle(target, isHeadingThere ? velocity : 0);
      const next = PANELS[target];
      if (next && target !== index) scheduleOnRN(onSlide, next);
    });

  return { gesture, position, motion };
}
