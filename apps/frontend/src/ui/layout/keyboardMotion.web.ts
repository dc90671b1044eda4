import { useSharedValue, type SharedValue } from "react-native-reanimated";

export function useReanimatedKeyboardAnimation(): {
  progress: SharedValue<number>;
} {
  return { progress: useSharedValue(0) };
}
