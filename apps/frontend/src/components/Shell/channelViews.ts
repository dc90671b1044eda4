import type { Channel } from "@bandstand/protocol";
import { lazy, type ComponentType } from "react";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import { VoiceView } from "../Calls/lazy";
import { ChannelView } from "../Chat/ChannelView";

type View = ComponentType<{ server: JoinedServer; channel: Channel }>;

/** What fills the centre for each type of channel. */
export const CHANNEL_VIEWS: Partial<Record<Channel["type"], View>> = {
  text: ChannelView,
  voice: VoiceView,
  forum: lazy(async () => ({
    default: (await import("../Forum/ForumView")).ForumView,
  })),
  board: lazy(async () => ({
    default: (await import("../Board/BoardView")).BoardView,
  })),
};
