import { css } from "@emotion/native";
import type { ReactElement } from "react";
import {
  Text,
  View,
  type TextProps,
  type TextStyle,
  type ViewProps,
  type ViewStyle,
} from "react-native";
import { useTheme } from "../theme/useTheme";

/** What text can do on every platform. */
export interface TextElementProps extends Pick<
  TextProps,
  | "allowFontScaling"
  | "children"
  | "id"
  | "numberOfLines"
  | "onPress"
  | "role"
  | "selectable"
  | "style"
  | "testID"
> {
  /** A browser makes it an anchor, which can be copied and reached by keyboard. */
  href?: string;
}

export function useBoxElement(look: ViewStyle, props: ViewProps): ReactElement {
  return <View {...props} style={[look, props.style]} />;
}

export function useTextElement(
  look: TextStyle,
  props: TextElementProps,
  _isNested: boolean,
): ReactElement {
  const { largeText } = useTheme();
  return (
    <Text
      android_hyphenationFrequency={largeText ? "normal" : "none"}
      {...props}
      style={[css(look), props.style]}
    />
  );
}
