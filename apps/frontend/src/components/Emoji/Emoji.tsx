import { CUSTOM_EMOJI } from "@bandstand/protocol";
import { useState } from "react";
import { useProfile } from "../../contexts/profile";
import { Text, useTheme } from "../../ui";
import { MovingPicture } from "../Art/MovingPicture";

/** An emoji font draws a little larger than its size, and a picture should match it. */
const GLYPH_SHARE = 1.1;

/** How an emoji is said: as itself, or by name if it is a server's own. */
export function spokenEmoji(emoji: string): string {
  return emoji.replace(CUSTOM_EMOJI, ":$1:");
}

/** One emoji, from Unicode or a server's own. It can stand alone or inside a Text. */
export function Emoji({ emoji, size }: { emoji: string; size: number }) {
  const { sources } = useProfile().files;
  const { textScale } = useTheme();
  const side = size * textScale * GLYPH_SHARE;
  const style = { width: side, height: side, verticalAlign: "bottom" };
  const [missingId, setMissingId] = useState<string>();
  const id = CUSTOM_EMOJI.exec(emoji)?.[2];
  if (!id) {
    return (
      <Text variant="label" size={size} selectable={false}>
        {emoji}
      </Text>
    );
  }
  if (id === missingId) {
    return (
      <Text variant="small" tone="muted">
        {spokenEmoji(emoji)}
      </Text>
    );
  }
  return (
    <MovingPicture
      source={{ uri: sources.artAddress(id) }}
      accessibilityLabel={spokenEmoji(emoji)}
      contentFit="contain"
      style={style}
      onError={() => setMissingId(id)}
    />
  );
}
