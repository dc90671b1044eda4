import { roleColor } from "@bandstand/protocol";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { ProhibitIcon } from "phosphor-react-native/src/icons/Prohibit";
import { useTranslation } from "../../i18n";
import {
  Column,
  Field,
  Icon,
  inkOn,
  Row,
  Tappable,
  TARGET_PT,
  TextField,
  useTheme,
} from "../../ui";

const SWATCH_PT = 32;

/** A role keeps its colour in every theme, which only adjusts it to be readable. */
const SWATCHES = [
  ["none", ""],
  ["red", "#e5534b"],
  ["orange", "#ee8434"],
  ["gold", "#e3b52f"],
  ["lime", "#93c13d"],
  ["green", "#3cab6b"],
  ["teal", "#22aca4"],
  ["sky", "#41b0e8"],
  ["blue", "#4a80ee"],
  ["violet", "#8b6cf0"],
  ["orchid", "#c562d9"],
  ["pink", "#ea5f9d"],
  ["brown", "#a8794f"],
  ["slate", "#71869c"],
] as const;

interface Props {
  value: string;
  onChange: (value: string) => void;
  error?: string;
}

export function ColorField({ value, onChange, error }: Props) {
  const { t } = useTranslation("community");
  const { colors } = useTheme();
  const chosen = roleColor.safeParse(value).data;
  return (
    <>
      <Field label={t("roles.color")}>
        <Row wrap role="radiogroup" aria-label={t("roles.color")}>
          {SWATCHES.map(([name, color]) => (
            <Tappable
              key={name}
              role="radio"
              aria-checked={color === chosen}
              label={t(`colors.${name}`)}
              tooltip={t(`colors.${name}`)}
              center
              width={TARGET_PT}
              height={TARGET_PT}
              radius="full"
              onPress={() => onChange(color)}
            >
              <Column
                center
                width={SWATCH_PT}
                height={SWATCH_PT}
                radius="full"
                bordered={!color}
                fill={color || colors.field}
              >
                {!color && chosen !== color && (
                  <Icon glyph={ProhibitIcon} size={16} tone="muted" />
                )}
                {color === chosen && (
                  <Icon
                    glyph={CheckIcon}
                    size={16}
                    color={color ? inkOn(color) : colors.text}
                  />
                )}
              </Column>
            </Tappable>
          ))}
        </Row>
      </Field>
      <TextField
        label={t("roles.customColor")}
        placeholder="#rrggbb"
        autoCapitalize="none"
        autoCorrect={false}
        value={value}
        onChange={onChange}
        error={error}
      />
    </>
  );
}
