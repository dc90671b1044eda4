// Most boxes and all text need none of a view's gestures or measuring, which cost more than the element.
import { css } from "@emotion/native";
import type { ReactElement } from "react";
import {
  View,
  type GestureResponderEvent,
  type TextStyle,
  type ViewProps,
  type ViewStyle,
} from "react-native";
import { unstable_createElement, useLocaleContext } from "react-native-web";
import type { TextElementProps } from "./elements";
import classes from "./elements.module.css";
import { asStyle, toAttributes } from "./toAttributes.web";

const BOX = asStyle(classes.box);
const SPAN = asStyle(classes.span);
const TEXT = asStyle(classes.text);
const ONE_LINE = asStyle(classes.text, classes.oneLine);
const SOME_LINES = asStyle(classes.text, classes.someLines);
const PLAIN_BOX_PROPS = new Set(["children", "style", "aria-hidden"]);

export function useBoxElement(look: ViewStyle, props: ViewProps): ReactElement {
  const { direction } = useLocaleContext();
  if (!Object.keys(props).every((name) => PLAIN_BOX_PROPS.has(name)))
    return <View {...props} style={[look, props.style]} />;
  const { className, style } = toAttributes(direction, BOX, look, props.style);
  return (
    <div className={className} style={style} aria-hidden={props["aria-hidden"]}>
      {props.children}
    </div>
  );
}

export function useTextElement(
  ownLook: TextStyle,
  {
    allowFontScaling: _forPhones,
    numberOfLines: lines = 0,
    selectable,
    onPress,
    style,
    children,
    ...described
  }: TextElementProps,
  isNested: boolean,
): ReactElement {
  const { direction } = useLocaleContext();
  const Tag = isNested ? "span" : "div";
  const base = isNested ? SPAN : ([TEXT, ONE_LINE][lines] ?? SOME_LINES);
  const look = css(
    ownLook,
    lines > 1 && ({ WebkitLineClamp: lines } as TextStyle),
    selectable !== undefined && { userSelect: selectable ? "text" : "none" },
    !!onPress && { cursor: "pointer" },
  );
  const props: object = {
    dir: isNested ? undefined : "auto",
    children,
    onClick:
      onPress &&
      ((event: GestureResponderEvent) => {
        event.stopPropagation();
        onPress(event);
      }),
  };
  if (Object.keys(described).length === 0)
    return <Tag {...props} {...toAttributes(direction, base, look, style)} />;
  return unstable_createElement(
    described.href ? "a" : Tag,
    {
      ...props,
      ...described,
      rel: described.href && "noopener noreferrer",
      style: [base, look, style],
    },
    { writingDirection: direction },
  );
}
