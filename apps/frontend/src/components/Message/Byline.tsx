import type { Message } from "@bandstand/protocol";
import { PushPinIcon } from "phosphor-react-native/src/icons/PushPin";
import type { ViewStyle } from "react-native";
import { formatMessageTime, formatTime, useTranslation } from "../../i18n";
import { Column, Icon, Row, SPACE_PT, Text, useTheme } from "../../ui";
import { AuthorName } from "./Author";
import { profileOpener } from "./AuthorButton";
import { GUTTER_PT } from "./metrics";

interface Props {
  message: Pick<Message, "authorId" | "serverId" | "createdAt" | "pinned">;
  opensProfile?: boolean;
  style?: ViewStyle;
}

function PinMark() {
  const { t } = useTranslation("chat");
  return (
    <Icon
      glyph={PushPinIcon}
      size={12}
      tone="accent"
      label={t("message.pinned")}
    />
  );
}

/** Who wrote a message, and when. */
export function Byline({ message, opensProfile, style }: Props) {
  const { authorId, serverId } = message;
  const time = (
    <Text variant="caption" tone="muted">
      {formatMessageTime(message.createdAt)}
    </Text>
  );
  return (
    <Row wrap align="baseline" style={[{ columnGap: 8 }, style]}>
      <AuthorName
        userId={authorId}
        serverId={serverId}
        onPress={opensProfile ? profileOpener(authorId, serverId) : undefined}
      />
      {message.pinned ? (
        <Row gap={1.5} shrink>
          {time}
          <PinMark />
        </Row>
      ) : (
        time
      )}
    </Row>
  );
}

/** The time of a row that has no byline, where its avatar would be. Large text does not fit there. */
export function GutterTime({ at }: { at: string }) {
  if (useTheme().largeText) return null;
  return (
    <Column
      align="center"
      ps={1}
      width={GUTTER_PT + 4 * SPACE_PT}
      style={{ position: "absolute", top: 7, pointerEvents: "none" }}
    >
      <Text variant="caption" size={11} tone="muted" selectable={false}>
        {formatTime(at)}
      </Text>
    </Column>
  );
}
