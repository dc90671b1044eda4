import type { StreamPlatform } from "@bandstand/protocol";
import type { Broadcast, BroadcastRequest } from "./platform";
import { openRtmp } from "./rtmp";
import { openTwitch } from "./twitch";
import { openYouTube } from "./youtube";

export const PLATFORMS: Record<
  StreamPlatform,
  (request: BroadcastRequest) => Promise<Broadcast>
> = { rtmp: openRtmp, twitch: openTwitch, youtube: openYouTube };
