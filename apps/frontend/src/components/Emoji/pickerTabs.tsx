import type { Art } from "@bandstand/protocol";
import { GifIcon } from "phosphor-react-native/src/icons/Gif";
import { SmileyIcon } from "phosphor-react-native/src/icons/Smiley";
import { StickerIcon } from "phosphor-react-native/src/icons/Sticker";
import type { ReactNode } from "react";
import { t } from "../../i18n";
import type { Glyph } from "../../ui";
import { GifPicker } from "../Art/GifPicker";
import { StickerPicker } from "../Art/StickerPicker";
import type { Chat } from "../Chat/Chat.types";
import { EmojiPicker } from "./EmojiPicker";

interface PickerTab {
  value: string;
  label: string;
  icon: Glyph;
  content: ReactNode;
}

/** The tabs of the composer's picker. `finish` closes it, and then does what was picked. */
export function pickerTabs(
  { editor, conversation }: Chat,
  finish: (work: () => unknown) => void,
): PickerTab[] {
  const insert = (emoji: string) => finish(() => editor.insert(emoji));
  const send = (art: Art) => finish(() => editor.send({ body: "", art }));
  return [
    {
      value: "emoji",
      label: t("chat:picker.emoji"),
      icon: SmileyIcon,
      content: <EmojiPicker serverId={conversation.serverId} onPick={insert} />,
    },
    {
      value: "gifs",
      label: t("media:gif.title"),
      icon: GifIcon,
      content: <GifPicker onPick={send} />,
    },
    {
      value: "stickers",
      label: t("media:sticker.title"),
      icon: StickerIcon,
      content: <StickerPicker onPick={send} />,
    },
  ];
}
