import type {
  ErrorCode,
  Ingest,
  StreamChatLine,
  StreamPlatform,
} from "@bandstand/protocol";
import type { App } from "../../app";
import type { LinkedAccountRow } from "../../linked/tables";

export const PLATFORM_ADDRESSES = {
  twitch: {
    oauth: "https://id.twitch.tv/oauth2",
    api: "https://api.twitch.tv/helix",
    ingests: "https://ingest.twitch.tv/ingests",
    events: "wss://eventsub.wss.twitch.tv/ws",
    watch: "https://www.twitch.tv",
  },
  youtube: {
    authorize: "https://accounts.google.com/o/oauth2/v2/auth",
    token: "https://oauth2.googleapis.com/token",
    api: "https://youtube.googleapis.com/youtube/v3",
    watch: "https://www.youtube.com/watch",
  },
};

declare module "../../services" {
  interface Services {
    platformAddresses: typeof PLATFORM_ADDRESSES;
  }
}

export type StreamAccount = LinkedAccountRow & { provider: StreamPlatform };

export interface ChatNews {
  lines: StreamChatLine[];
  /** Ids of lines or of authors. */
  removed: string[];
}

/** Also called with no news, as a sign that the chat works. */
export type ChatListener = (news: ChatNews) => void;

/** What a platform has made ready for one stream. */
export interface Broadcast {
  ingest: Ingest;
  watchUrl: string | null;
  countViewers?: () => Promise<number>;
  /** Runs until `signal` ends it or the connection is lost, and may then be called again. */
  readChat?: (listener: ChatListener, signal: AbortSignal) => Promise<void>;
  end?: (hasAired: boolean) => Promise<void>;
}

export interface BroadcastRequest {
  app: App;
  account: StreamAccount;
  title: string;
  signal: AbortSignal;
}

const LASTING: ErrorCode[] = [
  "linked_account_expired",
  "platform_quota_spent",
  "platform_chat_closed",
  "platform_not_ready",
];

/** Whether asking again during this stream would be pointless. */
export function isLasting(problem: ErrorCode): boolean {
  return LASTING.includes(problem);
}
