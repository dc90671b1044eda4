import { useState, type ReactNode, type Ref } from "react";
import {
  Platform,
  Pressable,
  StyleSheet,
  type View,
  type GestureResponderEvent,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { attempt } from "../overlays/toast";
import { withAlpha } from "../theme/contrast";
import { RADII } from "../theme/metrics";
import { useTheme } from "../theme/useTheme";
import type { PressHandler } from "./anchor";
import { Column } from "./Box";
import { splitBoxProps, type BoxProps } from "./boxStyle";
import { feel } from "./feel";
import { anchorOf, keyProps, rightClickProps } from "./pointer";
import { Tooltip } from "./Tooltip";

const LONG_PRESS_MS = 350;
const DISABLED_OPACITY = 0.45;

export interface TappableProps
  extends
    BoxProps,
    Omit<PressableProps, "children" | "style" | "onPress" | "disabled"> {
  onPress?: PressHandler;
  /** A long press or a right click. */
  onMenu?: PressHandler;
  /** Spoken name, where the text inside is not enough. */
  label?: string;
  tooltip?: string;
  /** Puts the tooltip at the side, for controls that stand in a column. */
  tooltipBeside?: boolean;
  selected?: boolean;
  disabled?: boolean;
  /** Colours the hover and press, on a fill where the text colour would not show. */
  ink?: string;
  /** Draws the hover and press this many points inside the target. */
  inset?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

// ARIA allows "selected" on a few roles only; elsewhere it is "current".
const selectionAttribute = (role?: Role) =>
  Platform.OS !== "web" || role === "tab" || role === "option"
    ? "aria-selected"
    : "aria-current";

/** The base of everything that can be pressed. It lays out like a Column. */
export function Tappable({
  onPress,
  onMenu,
  label,
  tooltip,
  tooltipBeside,
  selected,
  disabled,
  ink,
  inset = 0,
  role = onPress && "button",
  style,
  children,
  onHoverIn,
  onHoverOut,
  ...props
}: TappableProps) {
  const theme = useTheme();
  const { colors } = theme;
  const [boxStyle, rest] = splitBoxProps(
    selected && !props.tint ? { fill: colors.selected, ...props } : props,
    theme,
  );
  const [hovered, setHovered] = useState(false);
  const run = (handler: PressHandler) => (event?: GestureResponderEvent) => {
    void attempt(() => handler(anchorOf(event)));
  };
  const wash = (pressed: boolean): ViewStyle => ({
    position: "absolute",
    inset,
    pointerEvents: "none",
    borderRadius:
      StyleSheet.flatten([style]).borderRadius ?? RADII[props.radius ?? "none"],
    backgroundColor: ink
      ? withAlpha(ink, pressed ? 0.18 : 0.08)
      : colors[pressed ? "pressed" : "hover"],
  });

  return (
    <Pressable
      role={role}
      accessible={onPress !== undefined}
      aria-label={label}
      disabled={disabled}
      onPress={onPress && run(onPress)}
      // A held mouse button is a slow click, or the start of a selection.
      onLongPress={
        onMenu && !hovered
          ? (event) => {
              feel("hold");
              run(onMenu)(event);
            }
          : undefined
      }
      delayLongPress={LONG_PRESS_MS}
      onHoverIn={(event) => {
        setHovered(true);
        onHoverIn?.(event);
      }}
      onHoverOut={(event) => {
        setHovered(false);
        onHoverOut?.(event);
      }}
      style={[
        boxStyle,
        disabled && { opacity: DISABLED_OPACITY },
        !onPress && { cursor: "auto" },
        style,
      ]}
      {...(selected !== undefined && { [selectionAttribute(role)]: selected })}
      {...(onMenu &&
        rightClickProps((anchor) => void attempt(() => onMenu(anchor))))}
      // Browsers give the space bar to buttons alone, and Enter to no link without an address.
      {...(onPress &&
        !disabled &&
        role !== "button" &&
        keyProps({
          " ": run(onPress),
          ...(role === "link" && { Enter: run(onPress) }),
        }))}
      {...rest}
    >
      {({ pressed }) => (
        <>
          {children}
          {(pressed || hovered) && !disabled && (
            <Column style={wash(pressed)} />
          )}
          {tooltip !== undefined && hovered && !disabled && (
            <Tooltip text={tooltip} beside={tooltipBeside} />
          )}
        </>
      )}
    </Pressable>
  );
}
