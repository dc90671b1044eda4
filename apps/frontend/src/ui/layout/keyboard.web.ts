// A browser resizes the page for its keyboard, so nothing has to move out of the way.
import { useSharedValue, type SharedValue } from "react-native-reanimated";

export { Fragment as KeyboardProvider } from "react";
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from "react-native";

export function useReanimatedKeyboardAnimation(): {
  progress: SharedValue<number>;
} {
  return { progress: useSharedValue(0) };
}
