import MarkdownTextInput from "@expensify/react-native-live-markdown/src/MarkdownTextInput";
import { observer } from "mobx-react";
import { useEffect, useMemo, useRef, type ComponentRef } from "react";
import { MONO_FONT, typeStyle, useTheme } from "../../ui";
import type { DraftFieldProps } from "./DraftField.types";
import { liveStyles } from "./liveStyles";

export const DraftField = observer(function DraftField({
  editor,
  placeholder,
  maxHeight,
  paddingVertical,
  onLeave,
}: DraftFieldProps) {
  const theme = useTheme();
  const { colors } = theme;
  const input = useRef<ComponentRef<typeof MarkdownTextInput>>(null);
  const { focusRequest } = editor;

  useEffect(() => {
    if (!focusRequest) return;
    input.current?.focus();
    input.current?.setSelection(focusRequest.caret, focusRequest.caret);
  }, [focusRequest]);

  const markdownStyle = useMemo(
    () => ({
      syntax: { color: colors.muted },
      link: { color: colors.info },
      mentionUser: {
        color: colors.brand,
        backgroundColor: theme.intents.brand.tint,
      },
      code: {
        fontFamily: MONO_FONT,
        fontSize: typeStyle(theme, "small").fontSize,
        color: colors.text,
        backgroundColor: colors.selected,
      },
    }),
    [theme, colors],
  );

  return (
    <MarkdownTextInput
      ref={input}
      multiline
      aria-label={placeholder}
      placeholder={placeholder}
      placeholderTextColor={colors.muted}
      cursorColor={colors.brand}
      keyboardAppearance={theme.dark ? "dark" : "light"}
      parser={liveStyles}
      onBlur={onLeave}
      markdownStyle={markdownStyle}
      value={editor.text}
      onChangeText={(text) => editor.type(text)}
      onSelectionChange={({ nativeEvent }) =>
        editor.select(nativeEvent.selection)
      }
      style={[
        typeStyle(theme, "body"),
        {
          flex: 1,
          maxHeight,
          paddingVertical,
          paddingHorizontal: 0,
          color: colors.text,
        },
      ]}
    />
  );
});
