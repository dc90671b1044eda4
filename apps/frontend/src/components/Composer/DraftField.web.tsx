import { observer } from "mobx-react";
import {
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type KeyboardEvent,
  type ReactNode,
} from "react";
import { typeStyle, useTheme, type Theme } from "../../ui";
import type { DraftFieldProps } from "./DraftField.types";
import { liveStyles, type LiveStyle } from "./liveStyles";

/** What Safari reports for the Enter that ends a composition, by when `isComposing` is false. */
const IME_KEY_CODE = 229;

/** No style here changes a letter's width, so the caret stays where the letters are. */
function paint(text: string, { colors, intents }: Theme): ReactNode[] {
  const looks: Record<LiveStyle, CSSProperties> = {
    bold: { WebkitTextStroke: "0.045em" },
    italic: { fontStyle: "oblique" },
    strikethrough: { textDecoration: "line-through" },
    code: { background: colors.selected, borderRadius: 3 },
    link: { color: colors.info },
    "mention-user": {
      color: colors.brand,
      background: intents.brand.tint,
      borderRadius: 3,
    },
    syntax: { color: colors.muted },
  };
  const pieces: ReactNode[] = [];
  let painted = 0;
  for (const { type, start, length } of liveStyles(text)) {
    pieces.push(
      text.slice(painted, start),
      <span key={start} style={looks[type]}>
        {text.slice(start, start + length)}
      </span>,
    );
    painted = start + length;
  }
  // Without something on it, a last empty line would have no height.
  return [...pieces, text.slice(painted), " "];
}

/**
 * A real textarea, for the browser's own undo, spelling and input methods. It
 * lies over a styled copy of its text, which also gives it its height.
 */
export const DraftField = observer(function DraftField({
  editor,
  placeholder,
  maxHeight,
  paddingVertical,
  onKey,
  onLeave,
  activeSuggestionId,
}: DraftFieldProps) {
  const theme = useTheme();
  const { colors, wide } = theme;
  const input = useRef<HTMLTextAreaElement>(null);
  const [isComposing, setComposing] = useState(false);
  const { text, focusRequest } = editor;

  useLayoutEffect(() => {
    if (!focusRequest) return;
    input.current?.focus({ preventScroll: true });
    input.current?.setSelectionRange(focusRequest.caret, focusRequest.caret);
  }, [focusRequest]);

  useEffect(() => {
    const isBusy = document.activeElement?.closest("input, [aria-modal]");
    if (wide && !isBusy) editor.focus();
  }, [editor, wide]);

  const onKeyDown = (event: KeyboardEvent) => {
    // eslint-disable-next-line @typescript-eslint/no-deprecated -- Safari gives no other sign.
    if (event.nativeEvent.isComposing || event.keyCode === IME_KEY_CODE) return;
    if (event.shiftKey || event.altKey || event.ctrlKey || event.metaKey)
      return;
    if (onKey(event.key)) event.preventDefault();
  };

  const { fontFamily, fontSize, lineHeight = 0 } = typeStyle(theme, "body");
  const layout: CSSProperties = {
    fontFamily,
    fontSize,
    lineHeight: `${lineHeight}px`,
    padding: 0,
    whiteSpace: "pre-wrap",
    overflowWrap: "anywhere",
    unicodeBidi: "plaintext",
  };
  const copy: CSSProperties = text
    ? { color: colors.text, visibility: isComposing ? "hidden" : undefined }
    : {
        color: colors.muted,
        whiteSpace: "nowrap",
        overflow: "hidden",
        textOverflow: "ellipsis",
      };

  return (
    <div
      style={{
        flex: 1,
        minWidth: 0,
        maxHeight: maxHeight - 2 * paddingVertical,
        marginBlock: paddingVertical,
        overflowY: "auto",
      }}
    >
      <div style={{ position: "relative" }}>
        <div aria-hidden style={{ ...layout, ...copy }}>
          {text ? paint(text, theme) : placeholder}
        </div>
        <textarea
          ref={input}
          aria-label={placeholder}
          aria-autocomplete="list"
          aria-activedescendant={activeSuggestionId}
          placeholder={placeholder}
          enterKeyHint="send"
          value={text}
          onChange={({ target }) => {
            editor.type(target.value);
            editor.select({
              start: target.selectionStart,
              end: target.selectionEnd,
            });
          }}
          onSelect={({ currentTarget: { selectionStart, selectionEnd } }) =>
            editor.select({ start: selectionStart, end: selectionEnd })
          }
          onKeyDown={onKeyDown}
          onBlur={({ relatedTarget }) => {
            if (relatedTarget?.role !== "option") onLeave();
          }}
          onCompositionStart={() => setComposing(true)}
          onCompositionEnd={() => setComposing(false)}
          style={{
            ...layout,
            position: "absolute",
            inset: 0,
            width: "100%",
            height: "100%",
            boxSizing: "border-box",
            margin: 0,
            border: 0,
            resize: "none",
            overflow: "hidden",
            background: "none",
            color: colors.text,
            // An input method underlines its own text, so it is left to draw it.
            WebkitTextFillColor: isComposing ? undefined : "transparent",
          }}
        />
      </div>
    </div>
  );
});
