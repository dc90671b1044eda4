import { useId } from "react";
import { StyleSheet } from "react-native";
import { Defs, LinearGradient, Rect, Stop, Svg } from "react-native-svg";
import {
  Avatar,
  Card,
  Column,
  identityColor,
  Text,
  useTheme,
  type AvatarProps,
} from "../../ui";

const WASH_OPACITY = 0.3;

interface Props extends Pick<AvatarProps, "id" | "name" | "uri" | "shape"> {
  detail: string;
}

/** Whose settings these are, on a fading wash of their colour. */
export function IdentityCard({ detail, ...avatar }: Props) {
  const { rtl, wide } = useTheme();
  const wash = useId();
  const color = identityColor(avatar.id);
  return (
    <Card row clip p={wide ? 3 : 4}>
      <Column aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={wash} x1={rtl ? 1 : 0} x2={0.5}>
              <Stop offset={0} stopColor={color} stopOpacity={WASH_OPACITY} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${wash})`} />
        </Svg>
      </Column>
      <Avatar size={44} {...avatar} />
      <Column flex>
        <Text weight="semibold" lines={2}>
          {avatar.name}
        </Text>
        <Text variant="small" tone="secondary" lines={1}>
          {detail}
        </Text>
      </Column>
    </Card>
  );
}
