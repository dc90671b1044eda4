import { Column, Text, useTheme } from "../../ui";

/** A few words in the corner of a picture, such as a video's length. */
export function MediaTag({ text }: { text: string }) {
  const { colors } = useTheme();
  return (
    <Column
      px={1.5}
      py={0.5}
      radius="sm"
      fill={colors.mediaScrim}
      style={{ position: "absolute", start: 6, bottom: 6 }}
    >
      <Text variant="caption" weight="medium" tone="onMedia">
        {text}
      </Text>
    </Column>
  );
}
