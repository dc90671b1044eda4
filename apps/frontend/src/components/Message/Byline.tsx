import type { Message } from "@bandstand/protocol";
import { PushPinIcon } from "phosphor-react-native/src/icons/PushPin";
import { formatMessageTime, useTranslation } from "../../i18n";
import { Icon, Row, Text } from "../../ui";
import { AuthorName } from "./Author";

interface Props {
  message: Pick<Message, "authorId" | "serverId" | "createdAt" | "pinned">;
  onPressName?: () => void;
}

/** Who wrote a message, and when. */
export function Byline({ message, onPressName }: Props) {
  const { t } = useTranslation("chat");
  return (
    <Row wrap align="baseline" style={{ columnGap: 8 }}>
      <AuthorName
        userId={message.authorId}
        serverId={message.serverId}
        onPress={onPressName}
      />
      <Row gap={1.5} shrink>
        <Text variant="caption" tone="muted">
          {formatMessageTime(message.createdAt)}
        </Text>
        {message.pinned && (
          <Icon
            glyph={PushPinIcon}
            size={12}
            tone="accent"
            label={t("message.pinned")}
          />
        )}
      </Row>
    </Row>
  );
}
