import { AppState, type AppStateStatus } from "react-native";
import type { Watch } from "../stores/services";

export const watchForeground: Watch = (listener) => {
  // iOS is "inactive" under a system prompt, when the app is still on screen.
  const report = (state: AppStateStatus) => listener(state !== "background");
  const subscription = AppState.addEventListener("change", report);
  report(AppState.currentState);
  return () => subscription.remove();
};
