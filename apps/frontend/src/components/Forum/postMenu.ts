import { mayChangePost, permissionsOf, type Thread } from "@bandstand/protocol";
import { ChecksIcon } from "phosphor-react-native/src/icons/Checks";
import { LinkIcon } from "phosphor-react-native/src/icons/Link";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { t } from "../../i18n";
import { paths } from "../../paths";
import type { Profile } from "../../stores/Profile";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import { confirm, openMenu, type Anchor } from "../../ui";
import { copyText } from "../Markdown/copyText";
import { openEditPost } from "./EditPostPage";

async function deletePost({ api }: Profile, post: Thread): Promise<void> {
  const sure = await confirm({
    title: t("boards:post.deleteQuestion"),
    message: t("boards:post.deleteWarning", { title: post.title }),
    confirmLabel: t("delete"),
    danger: true,
  });
  if (sure) await api.deletePost({ threadId: post.id });
}

export function openPostMenu(
  profile: Profile,
  server: JoinedServer,
  post: Thread,
  anchor: Anchor,
): void {
  const overrides = server.channelOf(post.channelId)?.overrides;
  const permissions = permissionsOf(server.hierarchy, server.me, overrides);
  const mayChange = mayChangePost(post, profile.userId, permissions);
  const unread = profile.unreads.in(post.id);
  const path = paths.thread(server.id, post.channelId, post.id);

  openMenu({
    title: post.title,
    anchor,
    groups: [
      [
        unread && {
          label: t("boards:post.markRead"),
          icon: ChecksIcon,
          onPress: () => profile.unreads.readThrough(post.id, unread.rev),
        },
        {
          label: t("boards:post.copyLink"),
          icon: LinkIcon,
          onPress: () => copyText(profile.host + path),
        },
        mayChange && {
          label: t("boards:post.edit"),
          icon: PencilSimpleIcon,
          onPress: () => openEditPost(profile, post),
        },
      ],
      [
        mayChange && {
          label: t("boards:post.delete"),
          icon: TrashIcon,
          danger: true,
          onPress: () => deletePost(profile, post),
        },
      ],
    ],
  });
}
