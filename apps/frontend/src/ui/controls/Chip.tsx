import { XIcon } from "phosphor-react-native/src/icons/X";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { PressHandler } from "../base/anchor";
import { Row } from "../base/Box";
import { Icon, type Glyph } from "../base/Icon";
import { Tappable } from "../base/Tappable";
import { Text } from "../base/Text";
import { SPACE_PT, TARGET_PT } from "../theme/metrics";
import type { Intent } from "../theme/theme";
import { useTheme } from "../theme/useTheme";

interface ChipProps {
  label: string;
  icon?: Glyph;
  leading?: ReactNode;
  intent?: Intent;
  /** Makes it a toggle, such as a filter. */
  selected?: boolean;
  onPress?: PressHandler;
  /** Adds a cross, and makes the whole chip its button. */
  onRemove?: () => unknown;
  disabled?: boolean;
}

/** A small tag. One that can be pressed brings 4 points of target all round. */
export function Chip({
  label,
  icon,
  leading,
  selected,
  intent = selected ? "brand" : "neutral",
  onPress,
  onRemove,
  disabled,
}: ChipProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const press = onRemove ?? onPress;
  const tone = intent === "neutral" ? "secondary" : intent;
  const face = (
    <Row
      center
      gap={1.5}
      px={press ? 3 : 2}
      py={0.5}
      grow={!!press}
      maxWidth="100%"
      radius={press ? "md" : "sm"}
      tint={intent}
      style={{
        borderWidth: 1,
        borderColor: selected ? colors[intent] : "transparent",
      }}
    >
      {leading}
      {icon && <Icon glyph={icon} size={press ? 16 : 12} tone={tone} />}
      <Text variant={press ? "label" : "caption"} weight="medium" tone={tone}>
        {label}
      </Text>
      {onRemove && <Icon glyph={XIcon} size={12} tone={tone} />}
    </Row>
  );
  if (!press) return face;
  return (
    <Tappable
      p={1}
      inset={SPACE_PT}
      minHeight={TARGET_PT}
      minWidth={TARGET_PT}
      maxWidth="100%"
      radius="md"
      label={onRemove ? t("removeNamed", { name: label }) : label}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      disabled={disabled}
      onPress={press}
    >
      {face}
    </Tappable>
  );
}
