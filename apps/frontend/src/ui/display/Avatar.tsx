import { Image } from "expo-image";
import { useState } from "react";
import { Column } from "../base/Box";
import { Text } from "../base/Text";
import type { Level } from "../theme/theme";
import { useTheme } from "../theme/useTheme";
import { identityColor, initialsOf } from "./initials";
import { PresenceMark, type PresenceKind } from "./PresenceMark";

const TWO_INITIALS_FROM_PT = 28;

export interface AvatarProps {
  /** Chooses the colour behind the initials. */
  id: string;
  name: string;
  uri?: string | null;
  size?: number;
  /** People are round; servers are rounded squares. */
  shape?: "round" | "square";
  presence?: PresenceKind;
  /** What it sits on, for the gap around the presence mark. */
  ground?: Level;
}

/** Screen readers skip the picture, since a name always goes with it. */
export function Avatar({
  id,
  name,
  uri,
  size = 36,
  shape = "round",
  presence,
  ground = "surface",
}: AvatarProps) {
  const { colors, textScale } = useTheme();
  const [brokenUri, setBrokenUri] = useState<string>();
  const picture = uri === brokenUri ? null : uri;
  return (
    <Column width={size} height={size}>
      <Column
        aria-hidden
        flex
        center
        clip
        fill={picture ? colors.field : identityColor(id)}
        style={{ borderRadius: size * (shape === "round" ? 0.5 : 0.28) }}
      >
        {picture ? (
          <Image
            source={{ uri: picture }}
            recyclingKey={id}
            accessibilityLabel=""
            style={{ width: size, height: size }}
            onError={() => setBrokenUri(picture)}
          />
        ) : (
          // Initials are part of a picture, so they keep to its size.
          <Text
            variant="label"
            size={(size * 0.4) / textScale}
            allowFontScaling={false}
            tone="onMedia"
            selectable={false}
          >
            {initialsOf(name, size < TWO_INITIALS_FROM_PT ? 1 : 2)}
          </Text>
        )}
      </Column>
      {presence && (
        <Column
          level={ground}
          radius="full"
          style={{
            position: "absolute",
            end: -2,
            bottom: -2,
            padding: Math.max(2, Math.round(size / 18)),
          }}
        >
          <PresenceMark presence={presence} size={Math.round(4 + size / 5.5)} />
        </Column>
      )}
    </Column>
  );
}
