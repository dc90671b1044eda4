import { computed } from "mobx";
import { observer } from "mobx-react";
import { StyleSheet } from "react-native";
import Animated, { css } from "react-native-reanimated";
import { Column, useTheme, withAlpha, type Intent } from "../../ui";
import type { Chat } from "../Chat/Chat.types";
import { FLASH_MS } from "../Chat/Viewport";

const WASH_ALPHA = 0.1;
/** The strongest wash on which every theme's text stays readable. */
const FLASH_ALPHA = 0.15;

const motion = css.create({
  fade: {
    animationName: css.keyframes({ "40%": { opacity: 1 }, to: { opacity: 0 } }),
    animationDuration: FLASH_MS,
    animationFillMode: "forwards",
  },
});

interface Props {
  chat: Chat;
  messageId: string;
  mentionsMe: boolean;
}

/** The colour behind a row that was jumped to, is being answered or edited, or mentions the reader. */
export const RowWash = observer(function RowWash({
  chat: { editor, viewport },
  messageId,
  mentionsMe,
}: Props) {
  const { intents, reducedMotion } = useTheme();
  const isInComposer = computed(
    () => (editor.editingId ?? editor.replyToId) === messageId,
  ).get();
  let intent: Intent | undefined;
  if (isInComposer) intent = "info";
  else if (mentionsMe) intent = "warning";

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
      {viewport.flashing.has(messageId) && (
        <Animated.View
          testID="flash"
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: withAlpha(intents.brand.fill, FLASH_ALPHA) },
            !reducedMotion && motion.fade,
          ]}
        />
      )}
    </>
  );
});
