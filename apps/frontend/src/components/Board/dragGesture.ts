import type { View } from "react-native";
import type { ComposedGesture, PanGesture } from "react-native-gesture-handler";
import type { Drag } from "./Drag";

/** A finger lifts what it has rested on. Moving sooner scrolls instead. */
export function dragGesture(
  makePan: () => PanGesture,
  holdMs: number,
  _drag: Drag,
): PanGesture | ComposedGesture {
  return makePan().activateAfterLongPress(holdMs);
}

/** On phones, an active gesture already keeps scroll views still. */
export function guardSurface(_surface: View, _drag: Drag): void {
  // Only browsers need telling.
}
