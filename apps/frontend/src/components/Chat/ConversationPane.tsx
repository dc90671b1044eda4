import { observer } from "mobx-react";
import type { ReactNode } from "react";
import { useServerEvent } from "../../hooks/useApi";
import { useTranslation } from "../../i18n";
import type { ConversationRef } from "../../stores/conversations/Conversation";
import { Column, ErrorState, OfflineState, SkeletonRows } from "../../ui";
import { Composer } from "../Composer/Composer";
import { excerptOf } from "../Markdown/Excerpt";
import { nameOf } from "../Message/Author";
import { useShell } from "../Shell/useShell";
import { announce } from "./announce";
import { Arrival } from "./Arrival";
import type { Chat, ChatRules } from "./Chat.types";
import type { TimelineNotice } from "./rows";
import { Timeline } from "./Timeline";
import { useChat } from "./useChat";

interface Props extends ChatRules {
  conversation: ConversationRef;
  /** Names the composer: "Message #general". */
  placeholder: string;
  /** Drawn above the very first message. */
  intro: ReactNode;
  notices?: readonly TimelineNotice[];
  /** Where the shell has put it, which says when it can be seen. */
  slot?: "centre" | "side";
}

const Messages = observer(function Messages({
  chat,
  ...rows
}: Pick<Props, "intro" | "notices"> & { chat: Chat }) {
  const { t } = useTranslation("chat");
  const { profile, conversation, viewport } = chat;
  if (conversation.isLoaded) {
    return <Timeline key={viewport.start.key} chat={chat} {...rows} />;
  }

  let state = (
    <Column grow justify="end">
      <SkeletonRows count={8} />
    </Column>
  );
  if (profile.link.isOffline) {
    state = <OfflineState description={t("timeline.notCached")} />;
  } else if (conversation.syncError) {
    state = (
      <ErrorState
        error={conversation.syncError}
        onRetry={() => conversation.sync()}
      />
    );
  }
  // What was written meanwhile must be seen to be waiting.
  const hasUnsent = profile.outbox.in(conversation.id).length > 0;
  return hasUnsent ? <Timeline chat={chat} intro={state} /> : state;
});

const Pane = observer(function Pane({
  conversation,
  placeholder,
  intro,
  notices,
  slot = "centre",
  ...rules
}: Props) {
  const { t } = useTranslation(["chat", "common"]);
  const { isCentreVisible, isSideVisible } = useShell();
  const chat = useChat(
    conversation,
    rules,
    slot === "side" ? isSideVisible : isCentreVisible,
  );

  useServerEvent("message.new", ({ message }) => {
    const held = chat.conversation.history.get(message.id);
    const isHeard = chat.bookmark.isOnScreen && !chat.pace.isFlooded;
    if (!held || held.isMine || !isHeard) return;
    announce(
      t("common:labelled", {
        label: nameOf(chat.profile, message.authorId, message.serverId),
        value: excerptOf(chat.profile, held.shown),
      }),
    );
  });

  return (
    <Column flex>
      <Column flex clip role="region" aria-label={t("timeline.label")}>
        <Messages chat={chat} intro={intro} notices={notices} />
      </Column>
      <Composer chat={chat} placeholder={placeholder} />
      <Arrival chat={chat} />
    </Column>
  );
});

/** The timeline and composer of a channel, thread, forum post or direct conversation. */
export function ConversationPane(props: Props) {
  return <Pane key={props.conversation.id} {...props} />;
}
