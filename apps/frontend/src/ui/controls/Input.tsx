import type { Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { typeStyle, type TextVariant } from "../base/Text";
import { useTheme } from "../theme/useTheme";

/** What an input's ref holds: `focus()`, `blur()` and `clear()`. */
export type InputHandle = TextInput;

export interface InputProps extends TextInputProps {
  variant?: TextVariant;
  ref?: Ref<InputHandle>;
}

/** Themed, scaled text entry with no frame of its own. */
export function Input({ variant = "body", style, ...rest }: InputProps) {
  const theme = useTheme();
  const { lineHeight, ...type } = typeStyle(theme, variant);
  return (
    <TextInput
      placeholderTextColor={theme.colors.muted}
      cursorColor={theme.colors.brand}
      keyboardAppearance={theme.dark ? "dark" : "light"}
      style={[
        type,
        { color: theme.colors.text, minWidth: 0 },
        theme.rtl && { textAlign: "right" },
        // A line height pushes a single line off centre on iOS.
        rest.multiline && { lineHeight, verticalAlign: "top" },
        style,
      ]}
      // A browser goes by what is typed, and so lays out a placeholder from the left.
      {...(theme.rtl && !rest.value && { dir: "rtl" })}
      {...rest}
    />
  );
}
