import { FlashList } from "@shopify/flash-list";
import { observer } from "mobx-react";
import { ChatsCircleIcon } from "phosphor-react-native/src/icons/ChatsCircle";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import type { ChatEntry } from "../../stores/live/StreamChatLog";
import { Column, EmptyState, Icon, Row, Text, useTheme } from "../../ui";
import { excerptOf } from "../Markdown/Excerpt";
import { DIRECTION_MARKS } from "../Markdown/reading";
import { nameOf } from "../Message/Author";
import { PLATFORM_ICONS } from "./platforms";

const FLOATING_LINES = 5;
const TONES = {
  twitch: "info",
  youtube: "danger",
  rtmp: "muted",
  thread: "brand",
} as const;
const FOLLOWING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};
/** Keeps a right-to-left name or remark from reordering what is beside it. */
const isolated = (text: string) => `\u2068${text}\u2069`;

const Line = observer(function Line({
  entry,
  floats,
}: {
  entry: ChatEntry;
  floats?: boolean;
}) {
  const { t } = useTranslation("live");
  const { colors, rtl } = useTheme();
  const profile = useProfile();
  const { platform, author, text } =
    "platform" in entry
      ? entry
      : {
          platform: "thread" as const,
          author: nameOf(profile, entry.authorId, entry.serverId),
          text: excerptOf(profile, entry),
        };
  const tone = floats ? "onMedia" : TONES[platform];
  return (
    <Row
      align="start"
      gap={2}
      px={floats ? 2.5 : 4}
      py={1.5}
      {...(floats && {
        self: "start",
        maxWidth: "100%",
        radius: "lg",
        fill: colors.mediaScrim,
      })}
    >
      <Column pt={0.5}>
        <Icon
          glyph={
            platform === "thread" ? ChatsCircleIcon : PLATFORM_ICONS[platform]
          }
          label={t(`platforms.${platform}`)}
          size={16}
          weight="fill"
          tone={tone}
        />
      </Column>
      <Column shrink>
        <Text
          variant="small"
          tone={floats ? "onMedia" : "text"}
          lines={floats ? 3 : undefined}
        >
          {DIRECTION_MARKS[rtl ? "rtl" : "ltr"]}
          <Text variant="small" weight="semibold" tone={tone}>
            {isolated(author)}
          </Text>{" "}
          {isolated(text)}
        </Text>
      </Column>
    </Row>
  );
});

/** The latest lines, over the picture. */
export const FloatingChat = observer(function FloatingChat() {
  const { t } = useTranslation("live");
  const { entries } = useProfile().live.chat;
  return (
    <Column
      role="log"
      aria-label={t("chat.title")}
      shrink
      clip
      justify="end"
      gap={1}
    >
      {entries.slice(-FLOATING_LINES).map((entry) => (
        <Line key={entry.id} entry={entry} floats />
      ))}
    </Column>
  );
});

/** Every platform's chat and the stream's thread, as one list that fills its parent. */
export const StreamChat = observer(function StreamChat() {
  const { t } = useTranslation("live");
  const { entries } = useProfile().live.chat;
  return (
    <Column flex role="log" aria-label={t("chat.title")} py={2}>
      {entries.length > 0 ? (
        <FlashList
          data={entries}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <Line entry={item} />}
          maintainVisibleContentPosition={FOLLOWING}
        />
      ) : (
        <EmptyState
          compact
          icon={ChatsCircleIcon}
          title={t("chat.empty")}
          description={t("chat.emptyHint")}
        />
      )}
    </Column>
  );
});
