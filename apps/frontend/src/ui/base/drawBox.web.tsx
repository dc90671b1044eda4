import type { CSSProperties, ReactElement } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";
import classes from "./drawBox.module.css";

const converted = new WeakMap<ViewStyle, CSSProperties>();

/** Without shorthands, which React does not update reliably beside their parts. */
function toCss(style: ViewStyle): CSSProperties {
  const known = converted.get(style);
  if (known) return known;
  const {
    flex,
    padding,
    paddingHorizontal = padding,
    paddingVertical = padding,
    paddingStart = paddingHorizontal,
    paddingEnd = paddingHorizontal,
    ...alike
  } = style;
  const css = {
    ...(flex && { flexGrow: flex, flexShrink: 1, flexBasis: "0%" }),
    ...(paddingStart && { paddingInlineStart: paddingStart }),
    ...(paddingEnd && { paddingInlineEnd: paddingEnd }),
    ...(paddingVertical && {
      paddingTop: paddingVertical,
      paddingBottom: paddingVertical,
    }),
    ...alike,
  } as CSSProperties;
  converted.set(style, css);
  return css;
}

/** Most boxes only lay out their children, and need none of a view's handlers, roles or measuring. */
export function drawBox(style: ViewStyle, props: ViewProps): ReactElement {
  if (Object.keys(props).some((name) => name !== "children"))
    return <View {...props} style={[style, props.style]} />;
  return (
    <div className={classes.box} style={toCss(style)}>
      {props.children}
    </div>
  );
}
