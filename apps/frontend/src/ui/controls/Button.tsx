import { StyleSheet } from "react-native";
import type { PressHandler } from "../base/anchor";
import { Column, Row } from "../base/Box";
import { Icon, type Glyph } from "../base/Icon";
import { Tappable, type TappableProps } from "../base/Tappable";
import { Text } from "../base/Text";
import { Spinner } from "../display/Progress";
import { TARGET_PT } from "../theme/metrics";
import type { Intent } from "../theme/theme";
import { useTheme } from "../theme/useTheme";
import { paint, useBusyPress, type ControlSize, type Look } from "./looks";

// A small button is drawn inside a full-sized target.
const SIZES = {
  sm: { height: TARGET_PT, inset: 4, px: 4, text: 14 },
  md: { height: TARGET_PT, inset: 0, px: 4, text: 16 },
  lg: { height: 52, inset: 0, px: 6, text: 18 },
};

export interface ButtonProps extends Omit<TappableProps, "children"> {
  label: string;
  onPress: PressHandler;
  icon?: Glyph;
  look?: Look;
  intent?: Intent;
  size?: ControlSize;
  /** Also shown while a promise returned by `onPress` is pending. */
  loading?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  look = "filled",
  intent = "brand",
  size = "md",
  radius = "md",
  loading,
  ...rest
}: ButtonProps) {
  const { ink, face } = paint(useTheme(), look, intent);
  const [busy, press] = useBusyPress(onPress, loading);
  const { height, inset, px, text } = SIZES[size];
  return (
    <Tappable
      center
      px={px}
      py={2}
      minHeight={height}
      minWidth={TARGET_PT}
      maxWidth="100%"
      radius={radius}
      ink={ink}
      inset={inset}
      label={label}
      aria-busy={busy}
      onPress={press}
      {...rest}
    >
      <Column radius={radius} style={[face, { inset }]} />
      <Row gap={2} maxWidth="100%" style={busy && { opacity: 0 }}>
        {icon && <Icon glyph={icon} size={text + 2} color={ink} />}
        <Text
          variant="label"
          size={text}
          color={ink}
          align="center"
          selectable={false}
        >
          {label}
        </Text>
      </Row>
      {busy && (
        <Column center aria-hidden style={StyleSheet.absoluteFill}>
          <Spinner color={ink} />
        </Column>
      )}
    </Tappable>
  );
}
