import type { ShownMessage } from "../../stores/conversations/Courier";
import type { Profile } from "../../stores/Profile";
import type { ChatLine } from "../../stores/studio/desktop/engine";
import type { ReadChat } from "../../stores/studio/desktop/Feeds";
import { excerptOf } from "../Markdown/Excerpt";

const MOST_LINES = 12;

/** What a chat source shows: plain words, with spoilers still hidden and deleted messages gone. */
export function chatReader(profile: Profile): ReadChat {
  const linesOf = (message: ShownMessage): ChatLine[] => {
    if (message.deleted || !message.body || !message.authorId) return [];
    const author = profile.people.get(message.authorId, message.serverId);
    return [{ author: author?.name ?? "", text: excerptOf(profile, message) }];
  };
  return (channel) =>
    channel
      ? profile.conversations
          .get(channel)
          .history.messages.slice(-MOST_LINES)
          .flatMap(({ shown }) => linesOf(shown))
      : profile.live.chat.entries
          .slice(-MOST_LINES)
          .flatMap((entry) => ("platform" in entry ? [entry] : linesOf(entry)));
}
