import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";

const FEELINGS = {
  /** A long press has taken, or something has been picked up. */
  hold: () => impactAsync(ImpactFeedbackStyle.Medium),
  /** A switch, or a key that is pressed without looking. */
  tick: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  failure: () => notificationAsync(NotificationFeedbackType.Error),
};
export type Feeling = keyof typeof FEELINGS;

export function feel(feeling: Feeling): void {
  void FEELINGS[feeling]();
}
