import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { useReducedMotion as useSettingAtStart } from "react-native-reanimated";

/** Follows the system's setting, also when it changes while the app is open. */
export function useReducedMotion(): boolean {
  const [isReduced, setReduced] = useState(useSettingAtStart());
  useEffect(() => {
    const watch = AccessibilityInfo.addEventListener(
      "reduceMotionChanged",
      setReduced,
    );
    return () => watch.remove();
  }, []);
  return isReduced;
}
