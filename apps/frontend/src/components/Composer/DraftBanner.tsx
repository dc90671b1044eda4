import { observer } from "mobx-react";
import { ArrowBendUpLeftIcon } from "phosphor-react-native/src/icons/ArrowBendUpLeft";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { useTranslation } from "../../i18n";
import { Column, Icon, IconButton, Row, Text } from "../../ui";
import type { Chat } from "../Chat/Chat.types";
import { Excerpt } from "../Markdown/Excerpt";
import { nameOf } from "../Message/Author";
import { useQuoted } from "../Message/useQuoted";

/** Says which message is being edited or replied to. */
export const DraftBanner = observer(function DraftBanner({
  chat,
}: {
  chat: Chat;
}) {
  const { t } = useTranslation("chat");
  const { editingId, replyToId } = chat.editor;
  const message = useQuoted(chat, editingId ?? replyToId);
  if (!editingId && !replyToId) return null;

  const replying = message
    ? t("composer.replyingTo", {
        name: nameOf(chat.profile, message.authorId, message.serverId),
      })
    : t("composer.replying");
  return (
    <Row gap={3} ps={3} radius="lg" level="card" bordered>
      <Icon
        glyph={editingId ? PencilSimpleIcon : ArrowBendUpLeftIcon}
        size={18}
        tone="brand"
      />
      <Column flex py={1.5}>
        <Text variant="label">
          {editingId ? t("composer.editing") : replying}
        </Text>
        {message && (
          <Excerpt variant="caption" numberOfLines={1} message={message} />
        )}
      </Column>
      <IconButton
        size="sm"
        icon={XIcon}
        label={t(editingId ? "composer.cancelEdit" : "composer.cancelReply")}
        onPress={() => chat.editor.cancel()}
      />
    </Row>
  );
});
