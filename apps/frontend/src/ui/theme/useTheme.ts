import { useTheme } from "@emotion/react";
import type { Colors } from "./theme";

declare module "@emotion/react" {
  interface Theme extends Colors {
    textScale: number;
    /** Above 115%, labels wrap and side-by-side layouts should stack. */
    largeText: boolean;
    wide: boolean;
    rtl: boolean;
    reducedMotion: boolean;
  }
}

export { useTheme, type Theme } from "@emotion/react";

export function useIsWide(): boolean {
  return useTheme().wide;
}
