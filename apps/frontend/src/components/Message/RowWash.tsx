import { computed } from "mobx";
import { StyleSheet } from "react-native";
import {
  Column,
  MotionView,
  useTheme,
  withAlpha,
  type Intent,
  type Motion,
} from "../../ui";
import type { Chat } from "../Chat/Chat.types";
import { FLASH_MS } from "../Chat/Viewport";

const WASH_ALPHA = 0.1;
/** The strongest wash on which every theme's text stays readable. */
const FLASH_ALPHA = 0.15;

const FADE: Motion = {
  animationName: { "40%": { opacity: 1 }, to: { opacity: 0 } },
  animationDuration: `${FLASH_MS}ms`,
  animationFillMode: "forwards",
};

interface Wash {
  intent?: Intent;
  isFlashing: boolean;
}

/** For a row that was jumped to, is being answered or edited, or mentions the reader. Call it in an observer. */
export function washOf(
  { editor, viewport }: Chat,
  messageId: string,
  mentionsMe: boolean,
): Wash | undefined {
  const isFlashing = viewport.flashing.has(messageId);
  const isInComposer = computed(
    () => (editor.editingId ?? editor.replyToId) === messageId,
  ).get();
  if (isInComposer) return { intent: "info", isFlashing };
  if (mentionsMe) return { intent: "warning", isFlashing };
  return isFlashing ? { isFlashing } : undefined;
}

/** The colour behind a row. */
export function RowWash({ intent, isFlashing }: Wash) {
  const { intents } = useTheme();
  return (
    <>
      {intent && (
        <Column
          testID={`wash-${intent}`}
          fill={withAlpha(intents[intent].fill, WASH_ALPHA)}
          style={[
            StyleSheet.absoluteFill,
            { borderStartWidth: 2, borderColor: intents[intent].fill },
          ]}
        />
      )}
      {isFlashing && (
        <MotionView
          motion={FADE}
          testID="flash"
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: withAlpha(intents.brand.fill, FLASH_ALPHA) },
          ]}
        />
      )}
    </>
  );
}
