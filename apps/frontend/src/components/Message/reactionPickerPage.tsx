import { t } from "../../i18n";
import type { HeldMessage } from "../../stores/conversations/HeldMessage";
import { attempt, type PageOptions } from "../../ui";
import { EmojiPicker, PICKER_PAGE } from "../Emoji/EmojiPicker";

export function reactionPickerPage(held: HeldMessage): PageOptions {
  return {
    ...PICKER_PAGE,
    title: t("chat:actions.react"),
    dense: true,
    content: (sheet) => (
      <EmojiPicker
        serverId={held.stored.serverId}
        onPick={(emoji) => {
          sheet.close();
          if (!held.hasMyReaction(emoji))
            void attempt(() => held.toggleReaction(emoji));
        }}
      />
    ),
  };
}
