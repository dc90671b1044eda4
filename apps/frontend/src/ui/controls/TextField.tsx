import { EyeIcon } from "phosphor-react-native/src/icons/Eye";
import { EyeSlashIcon } from "phosphor-react-native/src/icons/EyeSlash";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { XCircleIcon } from "phosphor-react-native/src/icons/XCircle";
import { useId, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "../base/Box";
import { Icon, type Glyph } from "../base/Icon";
import { TARGET_PT } from "../theme/metrics";
import { useTheme } from "../theme/useTheme";
import { Field, type FieldProps } from "./Field";
import { IconButton } from "./IconButton";
import { Input, type InputProps } from "./Input";

const MULTILINE_HEIGHT_PT = 104;

interface EntryProps extends Omit<
  InputProps,
  "onChange" | "onChangeText" | "value"
> {
  value: string | null | undefined;
  onChange: (text: string) => void;
  icon?: Glyph;
  trailing?: ReactNode;
}

function FramedInput({
  value,
  onChange,
  icon,
  trailing,
  invalid,
  quiet,
  onFocus,
  onBlur,
  style,
  ...rest
}: EntryProps & { invalid?: boolean; quiet?: boolean }) {
  const { colors, textScale } = useTheme();
  const [focused, setFocused] = useState(false);
  const resting = quiet ? colors.border : colors.outline;
  const valid = focused ? colors.brand : resting;
  const edge = invalid ? colors.danger : valid;
  return (
    <Row
      ps={icon ? 3 : 0}
      radius={quiet ? "full" : "md"}
      fill={quiet ? colors.field : colors.input}
      bordered
      style={[
        { borderColor: edge },
        focused && { boxShadow: `inset 0 0 0 1px ${edge}` },
      ]}
    >
      {icon && <Icon glyph={icon} size={18} tone="muted" />}
      <Input
        value={value ?? ""}
        onChangeText={onChange}
        aria-invalid={invalid}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          {
            flex: 1,
            minHeight: rest.multiline
              ? MULTILINE_HEIGHT_PT * textScale
              : TARGET_PT,
            paddingVertical: 10,
            paddingHorizontal: icon ? 8 : 12,
          },
          style,
        ]}
        {...rest}
      />
      {trailing}
    </Row>
  );
}

interface TextFieldProps extends EntryProps, FieldProps {
  /** Hides the text, with a button that shows it. */
  secret?: boolean;
}

export function TextField({
  label,
  hint,
  hintTone,
  error,
  secret,
  ...rest
}: TextFieldProps) {
  const { t } = useTranslation();
  const noteId = useId();
  const [revealed, setRevealed] = useState(false);
  const secrecy = secret && {
    secureTextEntry: !revealed,
    autoCapitalize: "none" as const,
    autoCorrect: false,
    trailing: (
      <IconButton
        size="sm"
        icon={revealed ? EyeSlashIcon : EyeIcon}
        label={t(revealed ? "hideText" : "showText")}
        onPress={() => setRevealed(!revealed)}
      />
    ),
  };
  return (
    <Field
      label={label}
      hint={hint}
      hintTone={hintTone}
      error={error}
      noteId={noteId}
    >
      <FramedInput
        aria-label={label}
        aria-describedby={noteId}
        accessibilityHint={error ?? hint}
        invalid={!!error}
        {...secrecy}
        {...rest}
      />
    </Field>
  );
}

/** The label is also the placeholder. */
export function SearchField({
  label,
  ...rest
}: EntryProps & { label: string }) {
  const { t } = useTranslation();
  return (
    <FramedInput
      quiet
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon={MagnifyingGlassIcon}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        !!rest.value && (
          <IconButton
            size="sm"
            icon={XCircleIcon}
            label={t("clear")}
            onPress={() => rest.onChange("")}
          />
        )
      }
      {...rest}
    />
  );
}
