import { LIMITS } from "@bandstand/protocol";
import { computed } from "mobx";
import { observer } from "mobx-react";
import { ArrowDownIcon } from "phosphor-react-native/src/icons/ArrowDown";
import { ArrowUpIcon } from "phosphor-react-native/src/icons/ArrowUp";
import { AtIcon } from "phosphor-react-native/src/icons/At";
import { ChecksIcon } from "phosphor-react-native/src/icons/Checks";
import { SparkleIcon } from "phosphor-react-native/src/icons/Sparkle";
import { useDebounced } from "../../hooks/useDebounced";
import { formatNumber, useTranslation } from "../../i18n";
import {
  Badge,
  Column,
  Icon,
  IconButton,
  Row,
  Tappable,
  TARGET_PT,
  Text,
  useTheme,
} from "../../ui";
import { openSummary } from "../Ai/aiActions";
import type { Chat } from "./Chat.types";

export const UnreadBar = observer(function UnreadBar({
  chat: { bookmark, viewport, conversation },
}: {
  chat: Chat;
}) {
  const { t } = useTranslation(["chat", "account"]);
  const { fill, on } = useTheme().intents.brand;
  const { afterSeq, isLineAbove } = bookmark;
  if (!isLineAbove || afterSeq === undefined) return null;
  const { count, mentionSeqs } = bookmark;
  return (
    <Row
      align="stretch"
      radius="lg"
      shadow
      fill={fill}
      style={{ position: "absolute", top: 8, start: 12, end: 12 }}
    >
      <Tappable
        row
        flex
        gap={2}
        px={3}
        py={1}
        minHeight={TARGET_PT}
        radius="lg"
        ink={on}
        onPress={() => viewport.showFirstAfter(afterSeq)}
      >
        <Icon glyph={ArrowUpIcon} size={16} color={on} />
        <Text variant="label" color={on} selectable={false}>
          {t(
            count < LIMITS.unreadCount
              ? "timeline.newMessages"
              : "timeline.manyNewMessages",
            { count },
          )}
        </Text>
      </Tappable>
      {mentionSeqs.length > 0 && (
        <Tappable
          row
          center
          gap={0.5}
          px={2}
          minWidth={TARGET_PT}
          radius="lg"
          ink={on}
          label={t("timeline.nextMention")}
          tooltip={t("timeline.nextMention")}
          onPress={() => bookmark.showNextMention()}
        >
          <Icon glyph={AtIcon} size={18} color={on} />
          <Text variant="label" color={on} selectable={false}>
            {formatNumber(mentionSeqs.length)}
          </Text>
        </Tappable>
      )}
      {!!conversation.serverId && (
        <Tappable
          center
          width={TARGET_PT}
          radius="lg"
          ink={on}
          label={t("account:ai.summariseUnread")}
          tooltip={t("account:ai.summariseUnread")}
          onPress={() => openSummary(conversation.id, afterSeq)}
        >
          <Icon glyph={SparkleIcon} color={on} />
        </Tappable>
      )}
      <Tappable
        center
        width={TARGET_PT}
        radius="lg"
        ink={on}
        label={t("timeline.markRead")}
        tooltip={t("timeline.markRead")}
        onPress={() => bookmark.clear()}
      >
        <Icon glyph={ChecksIcon} color={on} />
      </Tappable>
    </Row>
  );
});

const UnreadCount = observer(function UnreadCount({
  chat: { profile, conversation },
}: {
  chat: Chat;
}) {
  const count = computed(() => profile.unreads.in(conversation.id)?.count);
  return <Badge count={count.get() ?? 0} />;
});

export const JumpToPresent = observer(function JumpToPresent({
  chat,
}: {
  chat: Chat;
}) {
  const { viewport, bookmark } = chat;
  const { t } = useTranslation("chat");
  // The list leaves its end for a moment whenever a tall row arrives.
  const wasAtPresent = useDebounced(viewport.isAtPresent);
  if (viewport.isAtPresent || wasAtPresent) return null;
  return (
    <Column
      level="floating"
      radius="full"
      bordered
      shadow
      style={{ position: "absolute", bottom: 8, end: 16 }}
    >
      <IconButton
        icon={ArrowDownIcon}
        label={t("timeline.jumpToPresent")}
        onPress={() => {
          bookmark.passLine();
          return viewport.showPresent();
        }}
      />
      <Column
        style={{
          position: "absolute",
          top: -4,
          end: -4,
          pointerEvents: "none",
        }}
      >
        <UnreadCount chat={chat} />
      </Column>
    </Column>
  );
});
