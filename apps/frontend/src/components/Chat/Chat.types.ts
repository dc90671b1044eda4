import type { Conversation } from "../../stores/conversations/Conversation";
import type { Profile } from "../../stores/Profile";
import type { Editor } from "../Composer/Editor";
import type { Bookmark } from "./Bookmark";
import type { Pace } from "./Pace";
import type { Viewport } from "./Viewport";

/** What differs between a channel, a thread and a direct conversation. */
export interface ChatRules {
  may?: {
    pin?: boolean;
    deleteOthers?: boolean;
    startThreads?: boolean;
    mentionEveryone?: boolean;
  };
  /** Why the reader cannot write here. */
  lockedReason?: string;
  slowModeSec?: number;
  /** Who can be mentioned where there is no server to ask. */
  memberIds?: readonly string[];
}

/** One conversation on screen. It is passed by hand, because sheets open outside its tree. */
export interface Chat {
  readonly profile: Profile;
  readonly conversation: Conversation;
  /** Observable. */
  readonly rules: ChatRules;
  readonly pace: Pace;
  readonly viewport: Viewport;
  readonly bookmark: Bookmark;
  readonly editor: Editor;
}
