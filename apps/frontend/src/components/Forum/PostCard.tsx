import type { Post } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { ChatCircleIcon } from "phosphor-react-native/src/icons/ChatCircle";
import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { useProfile } from "../../contexts/profile";
import { formatRelative, useTranslation } from "../../i18n";
import { paths } from "../../paths";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import {
  Badge,
  Chip,
  Column,
  Icon,
  IconButton,
  Row,
  Tappable,
  Text,
  useTheme,
  type Anchor,
} from "../../ui";
import { PersonTag } from "../Lists/PersonTag";
import { Excerpt } from "../Markdown/Excerpt";
import { goTo } from "../Shell/goTo";
import { openPostMenu } from "./postMenu";

const UnreadMarks = observer(function UnreadMarks({ post }: { post: Post }) {
  const { t } = useTranslation("boards");
  const unread = useProfile().unreads.in(post.id);
  if (!unread) return null;
  const { count, readSeq, mentionSeqs } = unread;
  const isUnopened = readSeq === 0 && count >= post.messageCount;
  return (
    <>
      <Chip
        intent="brand"
        label={isUnopened ? t("post.new") : t("post.unread", { count })}
      />
      <Badge
        count={mentionSeqs.length}
        label={t("mentions", { count: mentionSeqs.length })}
      />
    </>
  );
});

export const PostCard = observer(function PostCard({
  server,
  post,
  time,
  isOpen,
}: {
  server: JoinedServer;
  post: Post;
  /** The one by which the list is sorted. */
  time: string;
  isOpen: boolean;
}) {
  const { t } = useTranslation("boards");
  const { colors } = useTheme();
  const profile = useProfile();
  const { opening } = post;
  const replies = post.messageCount - (opening ? 1 : 0);
  const openMenu = (anchor: Anchor) =>
    openPostMenu(profile, server, post, anchor);

  return (
    <Column role="article" aria-label={post.title}>
      <Tappable
        role="link"
        level="card"
        radius="xl"
        bordered
        p={4}
        gap={2.5}
        style={isOpen && { borderColor: colors.brand }}
        onPress={() => goTo(paths.thread(server.id, post.channelId, post.id))}
        onMenu={openMenu}
      >
        <Row wrap pe={8} style={{ columnGap: 8 }}>
          <PersonTag userId={post.authorId} serverId={server.id} />
          <Text variant="caption" tone="muted">
            {formatRelative(time)}
          </Text>
        </Row>
        <Column gap={1}>
          <Text variant="title" size={17} lines={2}>
            {post.title}
          </Text>
          {opening ? (
            <Excerpt message={opening} lines={2} tone="secondary" />
          ) : (
            <Text variant="small" tone="muted" italic>
              {t("post.bodyDeleted")}
            </Text>
          )}
        </Column>
        <Row wrap gap={2} justify="between">
          <Row wrap shrink gap={2}>
            <Row gap={1.5}>
              <Icon glyph={ChatCircleIcon} size={16} tone="muted" />
              <Text variant="caption" weight="medium" tone="muted">
                {t("post.replies", { count: replies })}
              </Text>
            </Row>
            <UnreadMarks post={post} />
          </Row>
          <Row wrap shrink gap={1.5}>
            {post.tags.map((tag) => (
              <Chip key={tag} label={tag} />
            ))}
          </Row>
        </Row>
      </Tappable>
      <IconButton
        size="sm"
        icon={DotsThreeIcon}
        label={t("post.menu", { title: post.title })}
        tooltip={t("post.options")}
        style={{ position: "absolute", top: 4, end: 4 }}
        onPress={openMenu}
      />
    </Column>
  );
});
