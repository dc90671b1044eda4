import type { View } from "react-native";
import {
  Gesture,
  PointerType,
  type ComposedGesture,
  type PanGesture,
} from "react-native-gesture-handler";
import type { Drag } from "./Drag";

const MOUSE_SLOP_PT = 8;

/** A mouse drags at once. A finger must rest first, since moving sooner scrolls. */
export function dragGesture(
  makePan: () => PanGesture,
  holdMs: number,
  drag: Drag,
): ComposedGesture {
  const panFor = (mouse: boolean) =>
    makePan().onTouchesDown(({ pointerType }, state) => {
      if ((pointerType === PointerType.MOUSE) !== mouse) state.fail();
    });
  return Gesture.Race(
    panFor(true)
      .minDistance(MOUSE_SLOP_PT)
      // Or the scroll view would claim a mouse that sets off quickly.
      .simultaneousWithExternalGesture(drag.layout.scroller),
    panFor(false).activateAfterLongPress(holdMs),
  );
}

/**
 * Left alone, a browser answers a moving finger by scrolling and a resting one
 * with its own menu, and either cancels the drag. The listeners go with the element.
 */
export function guardSurface(surface: View, drag: Drag): void {
  const element = surface as unknown as HTMLElement;
  const refuse = (event: Event) => {
    if (drag.swallowsPress && event.cancelable) event.preventDefault();
  };
  for (const type of ["touchmove", "touchend", "contextmenu"]) {
    element.addEventListener(type, refuse, { passive: false });
  }
  // The gesture hears nothing of the right button.
  element.addEventListener("pointerdown", () => drag.startPress());
}
