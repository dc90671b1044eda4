import { css } from "@emotion/native";
import type { DimensionValue, ViewStyle } from "react-native";
import { RADII, SPACE_PT, type Radius } from "../theme/metrics";
import type { Intent, Level } from "../theme/theme";
import type { Theme } from "../theme/useTheme";

const ALIGN = {
  start: "flex-start",
  center: "center",
  end: "flex-end",
  stretch: "stretch",
  baseline: "baseline",
} as const;
const JUSTIFY = {
  start: "flex-start",
  center: "center",
  end: "flex-end",
  between: "space-between",
  evenly: "space-evenly",
} as const;
const SPACING = {
  gap: "gap",
  p: "padding",
  px: "paddingHorizontal",
  py: "paddingVertical",
  pt: "paddingTop",
  pb: "paddingBottom",
  ps: "paddingStart",
  pe: "paddingEnd",
} as const;
const SIZES = [
  "width",
  "height",
  "minWidth",
  "minHeight",
  "maxWidth",
  "maxHeight",
] as const;

type Spacing = keyof typeof SPACING;
const SPACINGS = Object.keys(SPACING) as Spacing[];

/** Gaps and paddings count steps of 4 points. Sizes are in points. */
export interface BoxProps
  extends
    Partial<Record<Spacing, number>>,
    Partial<Record<(typeof SIZES)[number], DimensionValue>> {
  row?: boolean;
  align?: keyof typeof ALIGN;
  self?: keyof typeof ALIGN;
  justify?: keyof typeof JUSTIFY;
  /** Centres the children both ways. */
  center?: boolean;
  wrap?: boolean;
  flex?: boolean | number;
  grow?: boolean;
  shrink?: boolean;
  level?: Level;
  tint?: Intent;
  /** A background from the theme, where no level or tint fits. */
  fill?: string;
  radius?: Radius;
  bordered?: boolean;
  shadow?: boolean;
  clip?: boolean;
}

const BOX_PROPS = new Set<string>([
  ...SPACINGS,
  ...SIZES,
  "row",
  "align",
  "self",
  "justify",
  "center",
  "wrap",
  "flex",
  "grow",
  "shrink",
  "level",
  "tint",
  "fill",
  "radius",
  "bordered",
  "shadow",
  "clip",
] satisfies (keyof BoxProps)[]);

function boxStyle(props: BoxProps, theme: Theme): ViewStyle {
  const { colors, intents, shadow } = theme;
  const style: ViewStyle = {};
  for (const name of SPACINGS) {
    const steps = props[name];
    if (steps !== undefined) style[SPACING[name]] = steps * SPACE_PT;
  }
  for (const name of SIZES) {
    if (props[name] !== undefined) style[name] = props[name];
  }
  if (props.row) style.flexDirection = "row";
  if (props.row || props.center) style.alignItems = "center";
  if (props.center) style.justifyContent = "center";
  if (props.align) style.alignItems = ALIGN[props.align];
  if (props.self) style.alignSelf = ALIGN[props.self];
  if (props.justify) style.justifyContent = JUSTIFY[props.justify];
  if (props.wrap) style.flexWrap = "wrap";
  if (props.flex) style.flex = Number(props.flex);
  if (props.grow) style.flexGrow = 1;
  if (props.shrink) style.flexShrink = 1;
  if (props.level) style.backgroundColor = colors[props.level];
  if (props.tint) style.backgroundColor = intents[props.tint].tint;
  if (props.fill) style.backgroundColor = props.fill;
  if (props.radius) style.borderRadius = RADII[props.radius];
  if (props.shadow) style.boxShadow = shadow;
  if (props.clip) style.overflow = "hidden";
  if (props.bordered) {
    style.borderWidth = 1;
    style.borderColor = colors.border;
  }
  return style;
}

const stylesByTheme = new WeakMap<Theme, Map<string, ViewStyle>>();

/** Parts the box props from the rest. Boxes that are laid out alike share one style. */
export function splitBoxProps<Props extends BoxProps>(
  props: Props,
  theme: Theme,
): [ViewStyle, Omit<Props, keyof BoxProps>] {
  const rest = {} as Props;
  let key = "";
  for (const name in props) {
    if (BOX_PROPS.has(name)) key += `${name}:${String(props[name])};`;
    else rest[name] = props[name];
  }

  const styles = stylesByTheme.get(theme) ?? new Map<string, ViewStyle>();
  let style = styles.get(key);
  if (!style) {
    style = css(boxStyle(props, theme));
    stylesByTheme.set(theme, styles.set(key, style));
  }
  return [style, rest];
}
