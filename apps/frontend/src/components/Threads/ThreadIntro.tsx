import type { Thread } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { ChatsIcon } from "phosphor-react-native/src/icons/Chats";
import { useTranslation } from "../../i18n";
import { Chip, Column, Row, Text } from "../../ui";
import { Intro } from "../Chat/Intro";
import { MessagePreview } from "../Message/MessagePreview";
import { useThreadParent } from "./useThreadParent";

/** What a thread is about: a forum post's title and tags, or the message that it grew from. */
export const ThreadIntro = observer(function ThreadIntro({
  thread,
}: {
  thread: Thread;
}) {
  const { t } = useTranslation("chat");
  const parent = useThreadParent(thread);
  if (!thread.parentMessageId) {
    return (
      <Intro icon={ChatsIcon} title={thread.title}>
        <Row wrap gap={1.5} maxWidth="100%">
          {thread.tags.map((tag) => (
            <Chip key={tag} label={tag} />
          ))}
        </Row>
      </Intro>
    );
  }
  return (
    <Column gap={3} px={3} pt={4} pb={1}>
      {parent && (
        <Column level="card" radius="lg" bordered>
          <MessagePreview message={parent} />
        </Column>
      )}
      {thread.messageCount === 0 && (
        <Text variant="small" tone="muted" align="center">
          {t("threads.beFirst")}
        </Text>
      )}
    </Column>
  );
});
