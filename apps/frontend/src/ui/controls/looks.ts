import { useState } from "react";
import type { ViewStyle } from "react-native";
import type { PressHandler } from "../base/anchor";
import type { Intent } from "../theme/theme";
import type { Theme } from "../theme/useTheme";

export type Look = "filled" | "tinted" | "bordered" | "bare";
export type ControlSize = "sm" | "md" | "lg";

/** The label's colour, and the face that is drawn behind it. */
export function paint(
  theme: Theme,
  look: Look,
  intent: Intent,
): { ink: string; face: ViewStyle } {
  const { fill, on, tint, text } = theme.intents[intent];
  const neutral = intent === "neutral";
  const ink = neutral ? theme.colors.secondary : text;
  const face: ViewStyle = { position: "absolute", pointerEvents: "none" };
  switch (look) {
    case "filled":
      return { ink: on, face: { ...face, backgroundColor: fill } };
    case "tinted":
      return { ink, face: { ...face, backgroundColor: tint } };
    case "bordered":
      return {
        ink,
        face: {
          ...face,
          borderWidth: 1,
          borderColor: neutral ? theme.colors.outline : text,
        },
      };
    case "bare":
      return { ink, face };
  }
}

/** Is busy, and ignores further presses, until the handler's promise settles. */
export function useBusyPress(
  onPress: PressHandler,
  loading = false,
): [boolean, PressHandler] {
  const [waiting, setWaiting] = useState(false);
  const busy = loading || waiting;
  const press: PressHandler = (anchor) => {
    if (busy) return;
    const result = onPress(anchor);
    if (!(result instanceof Promise)) return;
    setWaiting(true);
    return result.finally(() => setWaiting(false));
  };
  return [busy, press];
}
