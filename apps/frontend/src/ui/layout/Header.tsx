import { ArrowLeftIcon } from "phosphor-react-native/src/icons/ArrowLeft";
import { XIcon } from "phosphor-react-native/src/icons/X";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Column, Row } from "../base/Box";
import { Icon, type Glyph } from "../base/Icon";
import { Text } from "../base/Text";
import { IconButton } from "../controls/IconButton";
import { useTheme } from "../theme/useTheme";

const HEADER_PT = 54;
/** With less room than this for the title, the actions drop below it. */
const MIN_TITLE_PT = 90;

interface HeaderProps {
  title: string;
  subtitle?: string;
  icon?: Glyph;
  leading?: ReactNode;
  onBack?: () => unknown;
  /** A Badge or Dot on the back arrow. */
  backBadge?: ReactNode;
  onClose?: () => unknown;
  actions?: ReactNode;
  /** Leaves out the rule underneath. */
  plain?: boolean;
}

export function Header({
  title,
  subtitle,
  icon,
  leading,
  onBack,
  backBadge,
  onClose,
  actions,
  plain,
}: HeaderProps) {
  const { t } = useTranslation();
  const { colors, textScale } = useTheme();
  return (
    <Row
      wrap
      justify="end"
      minHeight={HEADER_PT}
      p={1}
      style={[
        { alignContent: "center" },
        !plain && { borderBottomWidth: 1, borderColor: colors.border },
      ]}
    >
      {onBack && (
        <IconButton
          icon={ArrowLeftIcon}
          label={t("back")}
          badge={backBadge}
          onPress={() => void onBack()}
        />
      )}
      <Row
        grow
        shrink
        gap={2}
        ps={onBack ? 1 : 3}
        pe={(actions ?? onClose) ? 1 : 3}
        style={{ flexBasis: MIN_TITLE_PT * textScale }}
      >
        {leading}
        {icon && <Icon glyph={icon} size={18} tone="muted" />}
        <Column flex>
          <Text
            role="heading"
            variant="title"
            size={subtitle ? 16 : 18}
            lines={subtitle ? 1 : 2}
          >
            {title}
          </Text>
          {!!subtitle && (
            <Text
              variant="caption"
              tone="muted"
              lines={1}
              // A channel's topic can be long, and must leave its messages room.
              {...(icon && { numberOfLines: 1 })}
            >
              {subtitle}
            </Text>
          )}
        </Column>
      </Row>
      <Row wrap shrink justify="end">
        {actions}
        {onClose && (
          <IconButton
            icon={XIcon}
            size="sm"
            look="tinted"
            label={t("close")}
            onPress={() => void onClose()}
          />
        )}
      </Row>
    </Row>
  );
}
