import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Anchor } from "../base/anchor";
import { Icon, type Glyph } from "../base/Icon";
import { Tappable } from "../base/Tappable";
import { Text } from "../base/Text";
import { ListGroup } from "../layout/ListGroup";
import { openSheet } from "../overlays/sheets";
import { TARGET_PT } from "../theme/metrics";
import { useTheme } from "../theme/useTheme";
import { Field, type FieldProps } from "./Field";
import { RadioRow } from "./Toggles";

const MIN_LIST_WIDTH_PT = 280;
const MAX_LIST_WIDTH_PT = 448;

export interface Choice<T> {
  value: T;
  label: string;
  description?: string;
  icon?: Glyph;
  leading?: ReactNode;
}

interface Choosing<T> {
  label: string;
  options: readonly Choice<T>[];
  value: T | undefined;
  onChange: (value: T) => unknown;
}

/** The list behind a Select, for opening from a row or a button. */
export function openChoices<T>({
  label,
  options,
  value,
  onChange,
  anchor,
}: Choosing<T> & { anchor?: Anchor }): void {
  openSheet({
    title: label,
    dense: true,
    anchor,
    width:
      anchor &&
      Math.min(
        Math.max(anchor.width ?? 0, MIN_LIST_WIDTH_PT),
        MAX_LIST_WIDTH_PT,
      ),
    content: (sheet) => (
      <ListGroup role="radiogroup" label={label}>
        {options.map(({ value: option, label: title, ...row }) => (
          <RadioRow
            key={String(option)}
            title={title}
            checked={option === value}
            onPress={() => {
              sheet.close();
              return onChange(option);
            }}
            {...row}
          />
        ))}
      </ListGroup>
    ),
  });
}

export function Select<T>({
  label,
  options,
  value,
  onChange,
  placeholder,
  disabled,
  hint,
  error,
}: Choosing<T> & FieldProps & { placeholder?: string; disabled?: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? placeholder ?? t("choose");
  return (
    <Field label={label} hint={hint} error={error}>
      <Tappable
        row
        gap={2}
        px={3}
        py={2}
        minHeight={TARGET_PT + 2}
        radius="md"
        bordered
        fill={colors.input}
        style={{ borderColor: error ? colors.danger : colors.outline }}
        label={t("labelled", { label, value: shown })}
        aria-haspopup="dialog"
        disabled={disabled}
        onPress={(anchor) =>
          openChoices({ label, options, value, onChange, anchor })
        }
      >
        {chosen?.leading}
        {chosen?.icon && <Icon glyph={chosen.icon} size={18} />}
        <Text flex tone={chosen ? "text" : "muted"}>
          {shown}
        </Text>
        <Icon glyph={CaretDownIcon} size={16} tone="muted" />
      </Tappable>
    </Field>
  );
}
