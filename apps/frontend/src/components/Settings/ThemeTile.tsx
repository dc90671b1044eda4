import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { formatNumber, useTranslation } from "../../i18n";
import {
  Column,
  Icon,
  inkOn,
  Row,
  Tappable,
  Text,
  useTheme,
  withAlpha,
  type Palette,
} from "../../ui";

const TILE_WIDTH_PT = 150;

/** The app in miniature: the rail, and two messages. */
function Miniature({ palette }: { palette: Palette }) {
  const faint = withAlpha(palette.text, 0.25);
  const bar = { height: 5, radius: "full" } as const;
  return (
    <Row align="stretch" height={72}>
      <Column p={2} gap={1.5}>
        {[palette.brand, faint, faint].map((fill, index) => (
          <Column key={index} width={14} height={14} radius="sm" fill={fill} />
        ))}
      </Column>
      <Column flex justify="center" gap={2} px={2.5} fill={palette.surface}>
        {[palette.accent, palette.success].map((fill, index) => (
          <Row key={index} gap={1.5}>
            <Column width={18} height={18} radius="full" fill={fill} />
            <Column flex gap={1}>
              <Column {...bar} width="35%" fill={palette.text} />
              <Column
                {...bar}
                width={index === 0 ? "65%" : "90%"}
                fill={faint}
              />
            </Column>
          </Row>
        ))}
      </Column>
    </Row>
  );
}

interface Props {
  palette: Palette;
  number: number;
  isChosen: boolean;
  onPress: () => unknown;
}

/** A theme, painted in its own colours. */
export function ThemeTile({ palette, number, isChosen, onPress }: Props) {
  const { t } = useTranslation("shell");
  const { colors, textScale } = useTheme();
  const { name } = palette;
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      label={t("appearance.themeLabel", { number, name })}
      grow
      shrink
      clip
      radius="lg"
      fill={palette.page}
      ink={palette.text}
      style={{
        flexBasis: TILE_WIDTH_PT * Math.max(1, textScale),
        borderWidth: 2,
        borderColor: isChosen ? palette.brand : colors.border,
      }}
      onPress={onPress}
    >
      <Miniature palette={palette} />
      <Row gap={2} px={2.5} py={2}>
        <Text
          variant="label"
          color={palette.secondary}
          style={{ flexShrink: 0 }}
        >
          {formatNumber(number)}
        </Text>
        <Text flex variant="label" color={palette.text}>
          {name}
        </Text>
      </Row>
      {isChosen && (
        <Column
          p={1}
          radius="full"
          fill={palette.brand}
          style={{ position: "absolute", top: 6, end: 6 }}
        >
          <Icon glyph={CheckIcon} size={12} color={inkOn(palette.brand)} />
        </Column>
      )}
    </Tappable>
  );
}
