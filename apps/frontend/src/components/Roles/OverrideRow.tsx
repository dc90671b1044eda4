import {
  allows,
  PERMISSIONS,
  type Override,
  type Permission,
} from "@bandstand/protocol";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { MinusIcon } from "phosphor-react-native/src/icons/Minus";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { useTranslation } from "../../i18n";
import {
  Column,
  Icon,
  Row,
  Tappable,
  TARGET_PT,
  Text,
  useTheme,
} from "../../ui";

const MIN_WORDS_PT = 120;
const STANCES = [
  { stance: "deny", icon: XIcon, intent: "danger" },
  { stance: "inherit", icon: MinusIcon, intent: "neutral" },
  { stance: "allow", icon: CheckIcon, intent: "success" },
] as const;
type Stance = (typeof STANCES)[number]["stance"];

interface Props {
  permission: Permission;
  override: Override;
  disabled: boolean;
  onChange: (override: Override) => void;
}

/** Denies, inherits or allows one permission. */
export function OverrideRow({
  permission,
  override,
  disabled,
  onChange,
}: Props) {
  const { t } = useTranslation("community");
  const { colors, intents, textScale } = useTheme();
  const name = t(`permissions.${permission}.here`);
  const current =
    (["allow", "deny"] as const).find((side) =>
      allows(override[side], permission),
    ) ?? "inherit";
  const choose = (stance: Stance) => {
    const bit = PERMISSIONS[permission];
    const bitsOf = (side: "allow" | "deny") =>
      side === stance ? override[side] | bit : override[side] & ~bit;
    onChange({ ...override, allow: bitsOf("allow"), deny: bitsOf("deny") });
  };
  return (
    <Row wrap gap={2} ps={4} pe={2} py={2}>
      <Column grow shrink style={{ flexBasis: MIN_WORDS_PT * textScale }}>
        <Text>{name}</Text>
      </Column>
      <Row role="radiogroup" aria-label={name} radius="md" fill={colors.hover}>
        {STANCES.map(({ stance, icon, intent }) => {
          const checked = stance === current;
          const { fill, on } = intents[intent];
          const face =
            stance === "inherit"
              ? { fill: colors.selected, on: colors.text }
              : { fill, on };
          return (
            <Tappable
              key={stance}
              role="radio"
              aria-checked={checked}
              label={t(`overrides.${stance}`)}
              tooltip={t(`overrides.${stance}`)}
              center
              width={TARGET_PT}
              height={TARGET_PT}
              radius="md"
              fill={checked ? face.fill : undefined}
              disabled={disabled}
              onPress={() => choose(stance)}
            >
              <Icon
                glyph={icon}
                size={16}
                color={checked ? face.on : colors.muted}
              />
            </Tappable>
          );
        })}
      </Row>
    </Row>
  );
}
