import { useWindowDimensions, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { placeBeside, WINDOW_MARGIN_PT } from "../base/anchor";
import { RADII } from "../theme/metrics";
import { useTheme } from "../theme/useTheme";
import type { OpenSheet } from "./sheets";

const DIALOG_WIDTH_PT = { fit: 480, tall: 520, full: 520 };
const DIALOG_HEIGHT_PT = { fit: undefined, tall: 640, full: 760 };
const POPOVER_WIDTH_PT = 400;
const POPOVER_HEIGHT_PT = 480;
const TALL_SHARE = 0.8;

export type Presentation = "drawer" | "dialog" | "popover";

export function presentationOf(
  { options }: OpenSheet,
  wide: boolean,
): Presentation {
  if (options.centered) return "dialog";
  if (!wide) return "drawer";
  return options.anchor ? "popover" : "dialog";
}

/** The size, place and paint of a sheet's panel. */
export function usePanelStyle(
  sheet: OpenSheet,
  measuredHeight: number,
): ViewStyle {
  const { colors, shadow, textScale, largeText, wide, rtl } = useTheme();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { size = "fit", width: asked } = sheet.front;
  const { anchor } = sheet.options;
  const presentation = presentationOf(sheet, wide);
  const panel: ViewStyle = {
    flexShrink: 1,
    overflow: "hidden",
    backgroundColor: colors.raised,
    borderColor: colors.border,
    boxShadow: shadow,
  };

  if (presentation === "drawer") {
    return {
      ...panel,
      width: "100%",
      height: {
        fit: undefined,
        tall: window.height * (largeText ? 1 : TALL_SHARE),
        full: window.height,
      }[size],
      paddingBottom: insets.bottom,
      paddingLeft: insets.left,
      paddingRight: insets.right,
      borderTopWidth: 1,
      borderTopLeftRadius: RADII.sheet,
      borderTopRightRadius: RADII.sheet,
    };
  }

  // Larger text gets a wider panel, as far as the window allows.
  const widen = (points: number): number =>
    Math.min(
      points * Math.max(1, (1 + textScale) / 2),
      window.width - 4 * WINDOW_MARGIN_PT,
    );
  if (presentation === "dialog" || !anchor) {
    return {
      ...panel,
      width: widen(asked ?? DIALOG_WIDTH_PT[size]),
      height: DIALOG_HEIGHT_PT[size],
      borderWidth: 1,
      borderRadius: RADII.xl,
    };
  }

  const width = widen(asked ?? POPOVER_WIDTH_PT);
  const { left, top } = placeBeside(
    anchor,
    { width, height: measuredHeight },
    window,
  );
  return {
    ...panel,
    position: "absolute",
    top,
    start: rtl ? window.width - left - width : left,
    width,
    height: size === "fit" ? undefined : POPOVER_HEIGHT_PT,
    maxHeight: window.height - 2 * WINDOW_MARGIN_PT,
    borderWidth: 1,
    borderRadius: RADII.lg,
  };
}
