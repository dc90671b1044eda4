import { observer } from "mobx-react";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { ChatsCircleIcon } from "phosphor-react-native/src/icons/ChatsCircle";
import { formatMessageTime, useTranslation } from "../../i18n";
import {
  Badge,
  Column,
  Dot,
  Icon,
  Row,
  Tappable,
  TARGET_PT,
  Text,
} from "../../ui";
import { openThread, type Subject } from "./messageActions";

export const ThreadCard = observer(function ThreadCard(subject: Subject) {
  const { t } = useTranslation("chat");
  const { servers, unreads } = subject.chat.profile;
  const { serverId, threadId = "", threadSize = 0 } = subject.held.shown;
  const thread = servers.get(serverId)?.threads.get(threadId);
  const { count, mentions } = unreads.badgeFor(threadId);
  const replies = threadSize
    ? t("threads.replies", { count: threadSize })
    : t("threads.noReplies");
  return (
    <Tappable
      row
      self="start"
      gap={2.5}
      px={3}
      py={1.5}
      minHeight={TARGET_PT}
      maxWidth="100%"
      level="card"
      radius="lg"
      bordered
      onPress={() => openThread(subject)}
    >
      <Icon glyph={ChatsCircleIcon} tone="brand" />
      <Column shrink>
        {!!thread?.title && (
          <Text variant="label" lines={1}>
            {thread.title}
          </Text>
        )}
        <Row wrap align="baseline" style={{ columnGap: 8 }}>
          <Text variant="label" tone="brand">
            {replies}
          </Text>
          {thread && threadSize > 0 && (
            <Text variant="caption" tone="muted">
              {formatMessageTime(thread.lastActivityAt)}
            </Text>
          )}
        </Row>
      </Column>
      {mentions > 0 ? <Badge count={mentions} /> : count > 0 && <Dot />}
      <Icon glyph={CaretRightIcon} size={14} tone="muted" />
    </Tappable>
  );
});
