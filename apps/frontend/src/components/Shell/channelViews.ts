import type { Channel } from "@bandstand/protocol";
import type { ComponentType } from "react";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import { BoardView } from "../Board/BoardView";
import { VoiceView } from "../Calls/VoiceView";
import { ChannelView } from "../Chat/ChannelView";
import { ForumView } from "../Forum/ForumView";

type View = ComponentType<{ server: JoinedServer; channel: Channel }>;

/** What fills the centre for each type of channel. */
export const CHANNEL_VIEWS: Partial<Record<Channel["type"], View>> = {
  text: ChannelView,
  voice: VoiceView,
  forum: ForumView,
  board: BoardView,
};
