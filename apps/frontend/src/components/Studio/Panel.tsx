import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import type { ReactNode } from "react";
import { useTranslation } from "../../i18n";
import {
  Column,
  Icon,
  IconButton,
  Row,
  Tappable,
  TARGET_PT,
  Text,
  useTheme,
  type Glyph,
  type PressHandler,
  type Tone,
} from "../../ui";

export function Panel({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}) {
  return (
    <Column role="region" aria-label={title} p={2} gap={0.5}>
      <Row minHeight={TARGET_PT} ps={2}>
        <Text
          flex
          role="heading"
          aria-level={2}
          variant="overline"
          tone="muted"
        >
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}

export function PanelHint({ children }: { children: string }) {
  return (
    <Column px={2} pb={2}>
      <Text variant="small" tone="muted">
        {children}
      </Text>
    </Column>
  );
}

interface RowProps {
  name: string;
  icon: Glyph;
  iconTone?: Tone;
  detail?: string;
  detailTone?: Tone;
  selected?: boolean;
  onPress: PressHandler;
  onMenu: PressHandler;
  /** Buttons before the menu's. */
  children?: ReactNode;
}

export function PanelRow({
  name,
  icon,
  iconTone = "muted",
  detail,
  detailTone = "muted",
  selected,
  onPress,
  onMenu,
  children,
}: RowProps) {
  const { t } = useTranslation("studio");
  const { colors } = useTheme();
  return (
    <Row radius="md" fill={selected ? colors.selected : undefined}>
      <Tappable
        row
        flex
        gap={2}
        px={2}
        py={1}
        minHeight={TARGET_PT}
        radius="md"
        fill="transparent"
        selected={selected}
        onPress={onPress}
        onMenu={onMenu}
      >
        <Icon glyph={icon} size={18} tone={iconTone} />
        <Column flex>
          <Text variant="label" weight={selected ? "bold" : "medium"} lines={1}>
            {name}
          </Text>
          {!!detail && (
            <Text variant="caption" tone={detailTone}>
              {detail}
            </Text>
          )}
        </Column>
      </Tappable>
      {children}
      <IconButton
        size="sm"
        icon={DotsThreeIcon}
        weight="bold"
        label={t("optionsFor", { name })}
        onPress={onMenu}
      />
    </Row>
  );
}
