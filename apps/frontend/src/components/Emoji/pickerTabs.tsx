import type { ReactNode } from "react";
import { t } from "../../i18n";
import type { Chat } from "../Chat/Chat.types";
import { EmojiPicker } from "./EmojiPicker";

interface PickerTab {
  value: string;
  label: string;
  content: ReactNode;
}

/** The tabs of the composer's picker. `finish` closes it, and then does what was picked. */
export function pickerTabs(
  { editor }: Chat,
  finish: (work: () => unknown) => void,
): PickerTab[] {
  const insert = (emoji: string) => finish(() => editor.insert(emoji));
  return [
    {
      value: "emoji",
      label: t("chat:picker.emoji"),
      content: <EmojiPicker onPick={insert} />,
    },
  ];
}
