import {
  ReducedMotionConfig,
  ReduceMotion,
  useReducedMotion as useSettingAtStart,
} from "react-native-reanimated";
import { useTheme } from "./useTheme";

/** Reanimated reads the system's setting only at the start, so it is told of a change. */
export function MotionSetting() {
  const isReduced = useTheme().reducedMotion;
  if (useSettingAtStart() === isReduced) return null;
  return (
    <ReducedMotionConfig
      mode={isReduced ? ReduceMotion.Always : ReduceMotion.Never}
    />
  );
}
