import { useServerEmoji } from "../Art/useServerEmoji";
import { hasEmojiName, type KnownEmoji } from "./typedNames";
import { useEmojiSections } from "./useEmojiSections";

/** What a `:name:` in this text can stand for. Unicode's names load once there is one. Call it in an observer. */
export function useKnownEmoji(
  serverId: string | undefined,
  typed: string,
): KnownEmoji {
  const own = useServerEmoji(serverId);
  const enabled = hasEmojiName(typed);
  return useEmojiSections(serverId, { enabled }).sections ?? own;
}
