import { mentionsReader, type Message } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { AtIcon } from "phosphor-react-native/src/icons/At";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { ChecksIcon } from "phosphor-react-native/src/icons/Checks";
import { useProfile } from "../../contexts/profile";
import { usePages, useServerEvent } from "../../hooks/useApi";
import { t } from "../../i18n";
import { paths } from "../../paths";
import type { Profile } from "../../stores/Profile";
import {
  Column,
  EmptyState,
  IconButton,
  openSheet,
  SkeletonRows,
  type Anchor,
  type Sheet,
} from "../../ui";
import { PagedList } from "../Lists/PagedList";
import { useLiveMessages } from "../Lists/useLiveMessages";
import { MessagePreview } from "../Message/MessagePreview";
import { usePlaceName } from "../Search/usePlaceName";
import { goTo } from "../Shell/goTo";

/** Whatever was said after it stays unread. */
function readUpTo(
  { link }: Profile,
  conversationId: string,
  seq: number,
): Promise<void> {
  return link.request({ type: "read.set", conversationId, seq });
}

const Mention = observer(function Mention({
  message,
  sheet,
}: {
  message: Message;
  sheet: Sheet;
}) {
  const profile = useProfile();
  const { conversationId, seq } = message;
  const outer = profile.servers.get(message.serverId)?.info.name;
  const inner = usePlaceName(message);
  const isUnread = profile.unreads
    .in(conversationId)
    ?.mentionSeqs.includes(seq);
  return (
    <Column px={4} pb={2}>
      <Column
        role="article"
        radius="lg"
        bordered
        level={isUnread ? undefined : "card"}
        tint={isUnread ? "warning" : undefined}
      >
        <MessagePreview
          key={message.id}
          message={message}
          place={outer && inner ? t("boards:within", { outer, inner }) : outer}
          onPress={() => {
            sheet.close();
            goTo(paths.message(message));
          }}
          actions={
            isUnread && (
              <IconButton
                size="sm"
                look="tinted"
                icon={CheckIcon}
                label={t("boards:inbox.markRead")}
                onPress={() => readUpTo(profile, conversationId, seq)}
              />
            )
          }
        />
      </Column>
    </Column>
  );
});

function InboxPage({ sheet }: { sheet: Sheet }) {
  const { servers } = useProfile();
  const query = usePages("listMentions", {});
  const refetch = useLiveMessages("listMentions", query.data?.pages);
  useServerEvent("message.new", ({ message }) => {
    const me = servers.get(message.serverId)?.me;
    if (me && mentionsReader(message, me)) refetch();
  });
  return (
    <PagedList
      compact
      query={query}
      itemsOf={(page) => page.messages}
      renderItem={({ item }) => <Mention message={item} sheet={sheet} />}
      contentContainerStyle={{ paddingVertical: 8 }}
      skeleton={<SkeletonRows count={4} />}
      empty={
        <EmptyState
          icon={AtIcon}
          title={t("boards:inbox.empty")}
          description={t("boards:inbox.emptyHint")}
        />
      }
    />
  );
}

const ReadAllButton = observer(function ReadAllButton() {
  const profile = useProfile();
  const waiting = profile.unreads.all.filter(
    ({ serverId, mentionSeqs }) => serverId && mentionSeqs.length > 0,
  );
  if (waiting.length === 0) return null;
  const readAll = () =>
    Promise.all(
      waiting.map(({ conversationId, mentionSeqs }) =>
        readUpTo(profile, conversationId, Math.max(...mentionSeqs)),
      ),
    );
  return (
    <IconButton
      size="sm"
      look="tinted"
      icon={ChecksIcon}
      label={t("boards:inbox.markAllRead")}
      onPress={readAll}
    />
  );
});

export function openInbox(anchor?: Anchor): void {
  openSheet({
    title: t("boards:inbox.title"),
    size: "tall",
    scroll: false,
    anchor,
    width: 440,
    actions: () => <ReadAllButton />,
    content: (sheet) => <InboxPage sheet={sheet} />,
  });
}
