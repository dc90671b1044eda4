import { AccessibilityInfo } from "react-native";

/** Has a screen reader say something, after what it is saying now. */
export function announce(words: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
}
