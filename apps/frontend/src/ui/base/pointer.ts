import type { GestureResponderEvent } from "react-native";
import type { Anchor } from "./anchor";

/** Where the finger is. A screen reader's activation has no position. */
export function anchorOf(event?: GestureResponderEvent): Anchor {
  return { x: event?.nativeEvent.pageX ?? 0, y: event?.nativeEvent.pageY ?? 0 };
}

/** Phones have no right click; a long press does its job. */
export function rightClickProps(_open: (anchor: Anchor) => void): object {
  return {};
}

/** Phones drive controls through accessibility actions instead of keys. */
export function keyProps(_actions: Record<string, () => void>): object {
  return {};
}
