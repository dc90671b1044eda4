import { I18nManager } from "react-native";

/** The system mirrors the layout from the app's next start. */
export function applyDirection(
  _language: string,
  direction: "ltr" | "rtl",
): void {
  I18nManager.allowRTL(direction === "rtl");
  I18nManager.forceRTL(direction === "rtl");
}
