import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect } from "react";
import { useTheme } from "./useTheme";

/** Carries the theme to what the system draws around the app. */
export function SystemChrome() {
  const { colors, dark } = useTheme();
  useEffect(() => {
    void setBackgroundColorAsync(colors.page);
  }, [colors.page]);
  return <StatusBar style={dark ? "light" : "dark"} />;
}
