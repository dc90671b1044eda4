import type { Art } from "@bandstand/protocol";
import { useState, type ReactNode } from "react";
import { Column, Row, Tappable, Text, useTheme, type Anchor } from "../../ui";
import { ArtPicture } from "./ArtPicture";

const CELLS = {
  emoji: { leastPt: 84, aspectRatio: 2 },
  sticker: { leastPt: 80, aspectRatio: 1 },
  gif: { leastPt: 150, aspectRatio: 4 / 3 },
};

interface Props<T extends Art> {
  items: T[];
  onPress: (art: T, anchor: Anchor) => unknown;
  /** Writes each one's name under it. */
  named?: boolean;
  /** Buttons for a cell's top corner. */
  corner?: (art: T) => ReactNode;
}

/** As many equal columns as fit. */
export function ArtGrid<T extends Art>({
  items,
  onPress,
  named,
  corner,
}: Props<T>) {
  const { textScale } = useTheme();
  const [width, setWidth] = useState(0);
  const kind = items[0]?.kind ?? "sticker";
  const isGif = kind === "gif";
  const { leastPt, aspectRatio } = CELLS[kind];
  const columns = Math.max(
    2,
    Math.floor(width / leastPt / (named ? textScale : 1)),
  );

  return (
    <Row
      wrap
      align="start"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 &&
        items.map((art) => (
          <Column
            key={art.id}
            width={Math.floor(width / columns - 0.2)}
            p={isGif ? 1 : 0}
          >
            <Tappable
              label={art.name}
              p={isGif ? 0 : 1}
              gap={1}
              radius="md"
              onPress={(anchor) => onPress(art, anchor)}
            >
              <Column
                radius="md"
                clip
                level={isGif ? "surface" : undefined}
                style={{ aspectRatio }}
              >
                <ArtPicture art={art} fit={isGif ? "cover" : "contain"} />
              </Column>
              {named && (
                <Text
                  variant="caption"
                  tone="secondary"
                  align="center"
                  lines={1}
                >
                  {art.name}
                </Text>
              )}
            </Tappable>
            {corner && (
              <Row style={{ position: "absolute", top: 2, end: 2 }}>
                {corner(art)}
              </Row>
            )}
          </Column>
        ))}
    </Row>
  );
}
