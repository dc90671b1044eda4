import { OPENING_SEQ, type Channel } from "@bandstand/protocol";
import { usePathname } from "expo-router";
import { observer } from "mobx-react";
import { ChatsIcon } from "phosphor-react-native/src/icons/Chats";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { TagIcon } from "phosphor-react-native/src/icons/Tag";
import { useEffect, useMemo, useState } from "react";
import { useProfile } from "../../contexts/profile";
import { usePages, useServerEvent } from "../../hooks/useApi";
import { useTranslation } from "../../i18n";
import { PostDraft } from "../../stores/boards/PostDraft";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import {
  Column,
  EmptyState,
  Fab,
  FAB_CLEARANCE_PT,
  Skeleton,
  SkeletonPulse,
} from "../../ui";
import { useChannelRules } from "../Chat/useChannelRules";
import { ChannelScreen } from "../Lists/ChannelScreen";
import { PagedList } from "../Lists/PagedList";
import { useLiveRefetch } from "../Lists/useLiveRefetch";
import { ForumFilters, type PostFilter } from "./ForumFilters";
import { openNewPost } from "./NewPostPage";
import { PostCard } from "./PostCard";

const READING_COLUMN = {
  width: "100%",
  maxWidth: 880,
  self: "center",
} as const;

function PostSkeletons() {
  return (
    <SkeletonPulse>
      <Column px={4} gap={2.5} {...READING_COLUMN}>
        {[70, 45, 60].map((titleShare) => (
          <Column key={titleShare} p={4} gap={3} radius="xl" bordered>
            <Skeleton width={120} />
            <Skeleton width={`${titleShare}%`} height={18} />
            <Skeleton width="90%" />
            <Skeleton width={72} />
          </Column>
        ))}
      </Column>
    </SkeletonPulse>
  );
}

function useLivePosts(channelId: string, filter: PostFilter) {
  const refetch = useLiveRefetch("listPosts", "listPostTags");
  const refetchIfHere = (place: { channelId?: string }) => {
    if (place.channelId === channelId) refetch();
  };
  useServerEvent("thread.update", ({ thread }) => refetchIfHere(thread));
  useServerEvent("post.remove", refetchIfHere);
  useServerEvent("message.update", ({ message }) => {
    if (message.seq === OPENING_SEQ) refetchIfHere(message);
  });
  return usePages(
    "listPosts",
    { channelId, ...filter },
    { keepPrevious: true },
  );
}

export const ForumView = observer(function ForumView({
  server,
  channel,
}: {
  server: JoinedServer;
  channel: Channel;
}) {
  const { t } = useTranslation("boards");
  const profile = useProfile();
  const path = usePathname();
  const [filter, setFilter] = useState<PostFilter>({ order: "activity" });
  const posts = useLivePosts(channel.id, filter);
  const draft = useMemo(
    () => new PostDraft(profile, channel.id),
    [profile, channel.id],
  );
  useEffect(
    () => profile.lifetime.inBackground(draft.restore()),
    [profile, draft],
  );
  const maySend = !useChannelRules(server, channel).lockedReason;
  const time = filter.order === "newest" ? "createdAt" : "lastActivityAt";

  return (
    <ChannelScreen
      server={server}
      channel={channel}
      readOnlyText={t("forum.readOnly")}
    >
      <Column {...READING_COLUMN}>
        <ForumFilters
          channelId={channel.id}
          value={filter}
          onChange={setFilter}
        />
      </Column>
      <PagedList
        key={`${filter.order} ${filter.tag ?? ""}`}
        query={posts}
        itemsOf={(page) => page.posts}
        renderItem={({ item }) => (
          <Column px={4} pb={2.5} {...READING_COLUMN}>
            <PostCard
              server={server}
              post={item}
              time={item[time]}
              isOpen={path.endsWith(item.id)}
            />
          </Column>
        )}
        contentContainerStyle={{ paddingBottom: FAB_CLEARANCE_PT }}
        skeleton={<PostSkeletons />}
        empty={
          filter.tag ? (
            <EmptyState compact icon={TagIcon} title={t("forum.noMatch")} />
          ) : (
            <EmptyState
              icon={ChatsIcon}
              title={t("forum.empty")}
              description={t(maySend ? "forum.emptyHint" : "forum.emptyWait")}
            />
          )
        }
      />
      {maySend && (
        <Fab
          icon={draft.isBlank ? PlusIcon : PencilSimpleIcon}
          label={t(draft.isBlank ? "forum.newPost" : "forum.continueDraft")}
          onPress={() => openNewPost(channel.serverId, draft)}
        />
      )}
    </ChannelScreen>
  );
});
