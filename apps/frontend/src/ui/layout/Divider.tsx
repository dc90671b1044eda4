import { Column, Row } from "../base/Box";
import { Text } from "../base/Text";
import type { Intent, Tone } from "../theme/theme";
import { useTheme } from "../theme/useTheme";

interface DividerProps {
  /** Sits between two rules. */
  label?: string;
  tone?: Tone;
  /** Colours the rule as well as the label. */
  intent?: Intent;
  vertical?: boolean;
}

export function Divider({
  label,
  intent,
  tone = intent ?? "muted",
  vertical,
}: DividerProps) {
  const fill = useTheme().colors[intent ?? "border"];
  if (vertical) return <Column self="stretch" width={1} fill={fill} />;
  if (!label) return <Column self="stretch" height={1} fill={fill} />;
  const rule = <Column flex minWidth={12} height={1} fill={fill} />;
  return (
    <Row gap={3} self="stretch">
      {rule}
      <Text variant="caption" weight="medium" tone={tone} align="center">
        {label}
      </Text>
      {rule}
    </Row>
  );
}
