import { ThemeProvider } from "@emotion/react";
import { useFonts } from "expo-font";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  I18nManager,
  Platform,
  useColorScheme,
  useWindowDimensions,
} from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Surface } from "../base/Box";
import { KeyboardProvider } from "../layout/keyboard";
import { FONT_FILES } from "./fonts";
import { GestureRoot } from "./gestureRoot";
import { WIDE_PT } from "./metrics";
import { SystemChrome } from "./SystemChrome";
import { deriveColors, paletteFor } from "./theme";
import { useReducedMotion } from "./useReducedMotion";

const LARGE_TEXT_SCALE = 1.15;

interface KitProviderProps {
  /** Null follows the system's light or dark setting. */
  themeId: string | null;
  textScale: number;
  children: ReactNode;
}

/** The theme and fonts, with the gesture, safe-area and keyboard roots. */
export function KitProvider({
  themeId,
  textScale,
  children,
}: KitProviderProps) {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const { width, fontScale } = useWindowDimensions();
  const { i18n } = useTranslation();
  const palette = paletteFor(themeId, useColorScheme() === "dark");
  const reducedMotion = useReducedMotion();
  const wide = width >= WIDE_PT;
  const largeText = textScale * fontScale > LARGE_TEXT_SCALE;
  // A phone changes direction at its next start; a browser does so at once.
  const rtl =
    Platform.OS === "web"
      ? i18n.dir(i18n.language) === "rtl"
      : I18nManager.isRTL;

  const theme = useMemo(
    () => ({
      ...deriveColors(palette),
      textScale,
      largeText,
      wide,
      rtl,
      reducedMotion,
    }),
    [palette, textScale, largeText, wide, rtl, reducedMotion],
  );

  return (
    <ThemeProvider theme={theme}>
      <SystemChrome />
      <GestureRoot>
        <SafeAreaProvider>
          <KeyboardProvider>
            <Surface level="page" flex dir={rtl ? "rtl" : "ltr"}>
              {/* The system's font will do if ours cannot be loaded. */}
              {(fontsLoaded || fontError !== null) && children}
            </Surface>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureRoot>
    </ThemeProvider>
  );
}
