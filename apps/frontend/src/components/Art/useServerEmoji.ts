import { customEmojiText } from "@bandstand/protocol";
import { SparkleIcon } from "phosphor-react-native/src/icons/Sparkle";
import { useEffect } from "react";
import { useProfile } from "../../contexts/profile";
import type { EmojiSection } from "../Emoji/catalogue";

/** A server's own emoji, if it has any. Call it in an observer. */
export function useServerEmoji(serverId: string | undefined): EmojiSection[] {
  const { files, servers } = useProfile();
  useEffect(() => {
    if (serverId) files.emoji.follow(serverId);
  }, [files, serverId]);

  const title = serverId && servers.get(serverId)?.info.name;
  const emoji = files.emoji.of(serverId).map((art) => ({
    text: customEmojiText(art),
    label: art.name,
    shortcode: art.name,
  }));
  if (!title || emoji.length === 0) return [];
  return [{ id: "server", title, icon: SparkleIcon, emoji }];
}
