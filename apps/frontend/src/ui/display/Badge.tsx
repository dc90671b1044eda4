import { formatNumber } from "../../i18n";
import { Column } from "../base/Box";
import { Text } from "../base/Text";
import type { Intent } from "../theme/theme";
import { useTheme } from "../theme/useTheme";

const MAX_COUNT = 99;
const DIGITS_PT = 11;
const RIM_PT = 7;

/** Only the digits follow the text size, so that a badge hides little of what it marks. */
export const badgeSide = (textScale: number): number =>
  Math.round(DIGITS_PT * textScale) + RIM_PT;

interface MarkProps {
  intent?: Intent;
  /** Spoken meaning, such as "3 mentions". */
  label?: string;
}

const spoken = (label?: string) =>
  label
    ? ({ accessible: true, role: "img", "aria-label": label } as const)
    : {};

/** A count in a capsule. Zero draws nothing. */
export function Badge({
  count,
  intent = "danger",
  label,
}: MarkProps & { count: number }) {
  const { intents, textScale } = useTheme();
  if (count <= 0) return null;
  const side = badgeSide(textScale);
  return (
    <Column
      center
      px={1.25}
      minWidth={side}
      minHeight={side}
      radius="full"
      fill={intents[intent].fill}
      {...spoken(label)}
    >
      <Text
        variant="caption"
        size={DIGITS_PT}
        weight="semibold"
        color={intents[intent].on}
      >
        {count > MAX_COUNT
          ? `${formatNumber(MAX_COUNT)}+`
          : formatNumber(count)}
      </Text>
    </Column>
  );
}

/** Marks something unread, or shows a role's colour. */
export function Dot({
  intent = "brand",
  color,
  size = 8,
  label,
}: MarkProps & { color?: string; size?: number }) {
  const { intents } = useTheme();
  return (
    <Column
      width={size}
      height={size}
      radius="full"
      fill={color ?? intents[intent].fill}
      {...spoken(label)}
    />
  );
}
