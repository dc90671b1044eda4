import { observer } from "mobx-react";
import { useTranslation } from "../../i18n";
import {
  Column,
  RADII,
  Row,
  Tappable,
  TARGET_PT,
  Text,
  useTheme,
} from "../../ui";
import type { Chat } from "../Chat/Chat.types";
import { Excerpt, excerptOf } from "../Markdown/Excerpt";
import { AuthorAvatar, AuthorName, nameOf } from "./Author";
import { AVATAR_PT, GUTTER_PT } from "./metrics";
import { useQuoted } from "./useQuoted";

const LINE_PT = 24;
/** For a thumb, the quote's target takes in the gap above its message. */
const THUMB_TARGET = { minHeight: TARGET_PT, marginTop: -13, paddingTop: 13 };
const ELBOW = {
  position: "absolute",
  top: "50%",
  bottom: -3,
  start: AVATAR_PT / 2 - 1,
  end: 4,
  marginTop: -1,
  borderStartWidth: 2,
  borderTopWidth: 2,
  borderTopStartRadius: RADII.sm,
  opacity: 0.6,
} as const;

/** The quote above a reply. It is drawn from the parent itself, so it follows edits and deletion. */
export const ReplyLine = observer(function ReplyLine({
  chat,
  parentId,
}: {
  chat: Chat;
  parentId: string;
}) {
  const { t } = useTranslation("chat");
  const { colors, wide } = useTheme();
  const parent = useQuoted(chat, parentId);
  const { serverId } = chat.conversation;

  return (
    <Row minHeight={LINE_PT}>
      <Column self="stretch" width={GUTTER_PT}>
        <Column style={[ELBOW, { borderColor: colors.outline }]} />
      </Column>
      {parent && !parent.deleted ? (
        <Tappable
          row
          shrink
          gap={1.5}
          pe={1}
          minHeight={LINE_PT}
          style={!wide && THUMB_TARGET}
          radius="sm"
          label={t("message.replyTo", {
            name: nameOf(chat.profile, parent.authorId, serverId),
            words: excerptOf(chat.profile, parent),
          })}
          onPress={() => chat.viewport.showMessage(parentId)}
        >
          <AuthorAvatar
            userId={parent.authorId}
            serverId={serverId}
            size={16}
          />
          <AuthorName
            userId={parent.authorId}
            serverId={serverId}
            variant="small"
            numberOfLines={1}
            style={{ flexShrink: 0, maxWidth: 140 }}
          />
          <Excerpt message={parent} numberOfLines={1} />
        </Tappable>
      ) : (
        <Text variant="small" tone="muted" italic>
          {t(parent ? "message.parentDeleted" : "message.parentNotLoaded")}
        </Text>
      )}
    </Row>
  );
});
