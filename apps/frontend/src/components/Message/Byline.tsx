import type { Message } from "@bandstand/protocol";
import { PushPinIcon } from "phosphor-react-native/src/icons/PushPin";
import { formatMessageTime, useTranslation } from "../../i18n";
import { Icon, Row, Text } from "../../ui";
import { AuthorName } from "./Author";
import { profileOpener } from "./AuthorButton";

interface Props {
  message: Pick<Message, "authorId" | "serverId" | "createdAt" | "pinned">;
  opensProfile?: boolean;
}

/** Who wrote a message, and when. */
export function Byline({ message, opensProfile }: Props) {
  const { t } = useTranslation("chat");
  const { authorId, serverId } = message;
  return (
    <Row wrap align="baseline" style={{ columnGap: 8 }}>
      <AuthorName
        userId={authorId}
        serverId={serverId}
        onPress={opensProfile ? profileOpener(authorId, serverId) : undefined}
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
