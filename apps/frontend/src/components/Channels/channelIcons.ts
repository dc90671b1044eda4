import type { Channel } from "@bandstand/protocol";
import { ChatsIcon } from "phosphor-react-native/src/icons/Chats";
import { HashIcon } from "phosphor-react-native/src/icons/Hash";
import { KanbanIcon } from "phosphor-react-native/src/icons/Kanban";
import { SpeakerHighIcon } from "phosphor-react-native/src/icons/SpeakerHigh";
import type { Glyph } from "../../ui";

const ICONS: Record<Channel["type"], Glyph> = {
  text: HashIcon,
  voice: SpeakerHighIcon,
  forum: ChatsIcon,
  board: KanbanIcon,
};

export function channelIcon({ type }: Pick<Channel, "type">): Glyph {
  return ICONS[type];
}
