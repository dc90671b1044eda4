import type { ReactElement } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";

export function drawBox(style: ViewStyle, props: ViewProps): ReactElement {
  return <View {...props} style={[style, props.style]} />;
}
