import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { InfoIcon } from "phosphor-react-native/src/icons/Info";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { PressHandler } from "../base/anchor";
import { Column, Row } from "../base/Box";
import { Icon, type Glyph } from "../base/Icon";
import { Text, typeStyle } from "../base/Text";
import { Button } from "../controls/Button";
import type { Intent } from "../theme/theme";
import { useTheme } from "../theme/useTheme";

export const INTENT_GLYPHS: Record<Intent, Glyph> = {
  brand: InfoIcon,
  neutral: InfoIcon,
  info: InfoIcon,
  success: CheckCircleIcon,
  warning: WarningIcon,
  danger: WarningCircleIcon,
};

/** With less room than this for the words, the action drops below them. */
const MIN_WORDS_PT = { few: 180, many: 300 };
const MANY_CHARACTERS = 80;

interface NoticeProps {
  text: string;
  title?: string;
  intent?: Intent;
  icon?: Glyph;
  action?: { label: string; onPress: PressHandler };
  /** A slim strip from edge to edge. */
  banner?: boolean;
}

export function Notice({
  text,
  title,
  intent = "info",
  icon,
  action,
  banner,
}: NoticeProps) {
  const theme = useTheme();
  const isLong = !banner && `${title ?? ""}${text}`.length > MANY_CHARACTERS;
  return (
    <Row
      role={intent === "danger" ? "alert" : "status"}
      aria-live="polite"
      wrap
      justify="end"
      ps={banner ? 4 : 3}
      pe={1}
      tint={intent}
      radius={banner ? "none" : "lg"}
    >
      <Row
        grow
        shrink
        gap={2.5}
        pe={2}
        py={banner ? 2 : 3}
        align="start"
        style={{
          flexBasis: MIN_WORDS_PT[isLong ? "many" : "few"] * theme.textScale,
        }}
      >
        {/* Beside the first line, however many follow. */}
        <Column center minHeight={typeStyle(theme, "small").lineHeight}>
          <Icon
            glyph={icon ?? INTENT_GLYPHS[intent]}
            size={banner ? 16 : 20}
            tone={intent}
          />
        </Column>
        <Column flex>
          {!!title && (
            <Text variant="label" weight="semibold">
              {title}
            </Text>
          )}
          <Text variant="small">{text}</Text>
        </Column>
      </Row>
      {action && <Button size="sm" look="bare" intent={intent} {...action} />}
    </Row>
  );
}
