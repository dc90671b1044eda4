import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { use, type ReactNode } from "react";
import { Column, Row } from "../base/Box";
import type { BoxProps } from "../base/boxStyle";
import { Icon, type Glyph } from "../base/Icon";
import { Tappable, type TappableProps } from "../base/Tappable";
import { Text } from "../base/Text";
import { TARGET_PT } from "../theme/metrics";
import { useTheme } from "../theme/useTheme";
import { Dense } from "./density";

const TILE_PT = 30;
/** With less room than this for the words, the actions drop below them. */
const MIN_WORDS_PT = 170;
const ROOMY: BoxProps = { gap: 3, px: 4, py: 2.5, minHeight: 50 };
const DENSE: BoxProps = {
  gap: 3,
  px: 3,
  py: 1.5,
  minHeight: TARGET_PT,
  radius: "md",
};

export interface ListRowProps extends Omit<TappableProps, "children"> {
  title: string;
  description?: string;
  /** Shown under the title, as a field's error is. */
  error?: string;
  /** Leads the row, on a tile. */
  icon?: Glyph;
  leading?: ReactNode;
  /** The current setting, in quiet text. */
  value?: string;
  /** A mark that ends the row, in place of the caret of one that can be pressed. */
  trailing?: ReactNode;
  /** Buttons beside the row, outside its own target. */
  actions?: ReactNode;
  danger?: boolean;
}

export function ListRow({
  title,
  description,
  error,
  icon,
  leading,
  value,
  trailing,
  actions,
  danger,
  ...press
}: ListRowProps) {
  const { largeText, textScale, wide } = useTheme();
  const dense = use(Dense);
  const box = dense ? DENSE : ROOMY;
  const setting = !!value && (
    <Text variant="small" tone="muted">
      {value}
    </Text>
  );
  const content = (
    <>
      {leading}
      {/* On a phone, large words need the tile's room. */}
      {icon && (wide || !largeText) && (
        <Column
          center
          width={TILE_PT}
          height={TILE_PT}
          radius="md"
          tint={danger ? "danger" : "brand"}
        >
          <Icon glyph={icon} size={17} tone={danger ? "danger" : "brand"} />
        </Column>
      )}
      <Column flex>
        <Text
          variant={dense ? "label" : "body"}
          tone={danger ? "danger" : "text"}
        >
          {title}
        </Text>
        {!!description && (
          <Text variant={dense ? "caption" : "small"} tone="muted">
            {description}
          </Text>
        )}
        {largeText && setting}
        {!!error && (
          <Text variant="small" tone="danger" role="alert">
            {error}
          </Text>
        )}
      </Column>
      {!largeText && setting && <Column maxWidth="45%">{setting}</Column>}
      {trailing}
      {trailing === undefined && press.onPress && !danger && !actions && (
        <Icon glyph={CaretRightIcon} size={14} tone="muted" />
      )}
    </>
  );
  const row =
    (press.onPress ?? press.onMenu) ? (
      <Tappable row {...box} {...press}>
        {content}
      </Tappable>
    ) : (
      <Row
        {...box}
        px={press.px ?? box.px}
        role={press.role}
        aria-label={press.label}
      >
        {content}
      </Row>
    );
  if (!actions) return row;
  return (
    <Row wrap justify="end">
      <Column grow shrink style={{ flexBasis: MIN_WORDS_PT * textScale }}>
        {row}
      </Column>
      <Row wrap shrink justify="end" gap={1} px={2} py={1}>
        {actions}
      </Row>
    </Row>
  );
}
