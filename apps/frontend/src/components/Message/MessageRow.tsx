import { mentionsReader } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { formatDay, useTranslation } from "../../i18n";
import type { ShownMessage } from "../../stores/conversations/Courier";
import { HeldMessage } from "../../stores/conversations/HeldMessage";
import type { Unsent } from "../../stores/outbox/Unsent";
import type { Profile } from "../../stores/Profile";
import { type Anchor, Arriving, Column, Divider, SPACE_PT } from "../../ui";
import type { Chat } from "../Chat/Chat.types";
import type { MessageEntry } from "../Chat/rows";
import { AuthorButton } from "./AuthorButton";
import { Body } from "./bodyParts";
import { Byline, GutterTime } from "./Byline";
import { DeliveryStatus } from "./DeliveryStatus";
import { openMessageMenu, openUnsentMenu } from "./menus";
import { AVATAR_PT, GUTTER_PT } from "./metrics";
import { Reactions } from "./Reactions";
import { ReplyLine } from "./ReplyLine";
import { RowFrame } from "./RowFrame";
import { RowWash, washOf } from "./RowWash";
import { ThreadCard } from "./ThreadCard";
import { Toolbar } from "./Toolbar";

/** In sight from its first frame, since the field is already empty. */
const FROM_COMPOSER = { from: 16, opacity: 1, duration: 240 };
/** In steps of the kit's spacing. */
const INSET = { side: 4, top: 0.75, avatar: 1.25 };
const CONTENT = {
  ps: INSET.side + GUTTER_PT / SPACE_PT,
  pe: INSET.side,
  py: INSET.top,
  gap: 1,
};
const WITH_AVATAR_PT = AVATAR_PT + (INSET.avatar + INSET.top) * SPACE_PT;
const styles = StyleSheet.create({
  avatar: {
    position: "absolute",
    start: INSET.side * SPACE_PT,
    top: INSET.avatar * SPACE_PT,
  },
  byline: { marginBottom: -CONTENT.gap * SPACE_PT },
});

/** An unsent message as it will look once the host has it. */
function foresee(unsent: Unsent, authorId: string): ShownMessage {
  const { id, conversationId, serverId, body, replyToId, createdAt } = unsent;
  return {
    id,
    conversationId,
    serverId,
    authorId,
    body,
    replyToId,
    createdAt,
    seq: 0,
    rev: 0,
    pinned: false,
    mentions: [],
    attachments: [],
    reactions: [],
  };
}

function mentionsMe(
  { servers, userId }: Profile,
  message: ShownMessage,
): boolean {
  if (message.mentions.length === 0 || message.authorId === userId)
    return false;
  return mentionsReader(
    message,
    servers.get(message.serverId)?.me ?? { userId, roleIds: [] },
  );
}

function UnreadLine({ day }: { day: string | undefined }) {
  const news = useTranslation("chat").t("timeline.firstUnread");
  return <Divider label={day ? `${day} · ${news}` : news} intent="danger" />;
}

/** One message, sent or not, with the dividers above it. */
export const MessageRow = observer(function MessageRow({
  chat,
  source,
  startsDay,
  startsGroup,
  startsUnread,
}: MessageEntry & { chat: Chat }) {
  const isHeld = source instanceof HeldMessage;
  const unsent = isHeld ? undefined : source;
  const [wasUnsent] = useState(!isHeld);
  const [isNews] = useState(() => isHeld && chat.pace.hasJustShown(source));
  const message = isHeld ? source.shown : foresee(source, chat.profile.userId);
  const { id, authorId, serverId, replyToId, createdAt } = message;
  const wash = washOf(chat, id, mentionsMe(chat.profile, message));
  const day = startsDay ? formatDay(createdAt) : undefined;
  const hasByline = startsGroup || !!replyToId || message.pinned;
  const openMenu = (anchor: Anchor) =>
    isHeld
      ? openMessageMenu({ chat, held: source }, anchor)
      : openUnsentMenu(chat, source, anchor);

  // Each box here is paid for in every row of every list.
  const row = (
    <>
      {startsDay || startsUnread ? (
        <Column px={INSET.side} pt={3.5} pb={2.5}>
          {startsUnread ? (
            <UnreadLine day={day} />
          ) : (
            <Divider label={day} tone="accent" />
          )}
        </Column>
      ) : (
        hasByline && <Column pt={2.5} />
      )}
      <RowFrame
        onMenu={openMenu}
        toolbar={(rowWidth) =>
          isHeld && (
            <>
              {!hasByline && <GutterTime at={createdAt} />}
              <Toolbar chat={chat} held={source} rowWidth={rowWidth} />
            </>
          )
        }
      >
        {wash && <RowWash {...wash} />}
        {!!replyToId && (
          <Column px={INSET.side} pt={INSET.top}>
            <ReplyLine chat={chat} parentId={replyToId} />
          </Column>
        )}
        <Column {...CONTENT} minHeight={hasByline ? WITH_AVATAR_PT : 0}>
          {hasByline && (
            <>
              <AuthorButton
                userId={authorId}
                serverId={serverId}
                style={styles.avatar}
                onMenu={openMenu}
              />
              <Byline message={message} opensProfile style={styles.byline} />
            </>
          )}
          <Body message={message} unsent={unsent} onMenu={openMenu} />
          {wasUnsent && <DeliveryStatus chat={chat} unsent={unsent} />}
          {isHeld && message.reactions.length > 0 && (
            <Reactions chat={chat} held={source} />
          )}
          {isHeld && !!message.threadId && (
            <ThreadCard chat={chat} held={source} />
          )}
        </Column>
      </RowFrame>
    </>
  );
  if (wasUnsent) return <Arriving {...FROM_COMPOSER}>{row}</Arriving>;
  return isNews ? <Arriving>{row}</Arriving> : row;
});
