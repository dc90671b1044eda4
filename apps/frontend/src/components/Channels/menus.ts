import type { Category, Channel } from "@bandstand/protocol";
import { ChecksIcon } from "phosphor-react-native/src/icons/Checks";
import { LockKeyIcon } from "phosphor-react-native/src/icons/LockKey";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { PlusCircleIcon } from "phosphor-react-native/src/icons/PlusCircle";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { t } from "../../i18n";
import type { Profile } from "../../stores/Profile";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import { confirm, openMenu, type Anchor, type MenuItem } from "../../ui";
import { summariseUnreadItem } from "../Ai/aiActions";
import { openItem } from "../ServerSettings/items";
import { attentionItem } from "./AttentionPage";
import { openCategoryName } from "./CategoryNamePage";
import { openEditChannel } from "./EditChannelPage";
import { openNewChannel } from "./NewChannelPage";

type Group = (MenuItem | false)[];

export function readingItems(
  profile: Profile,
  serverId: string,
  channelId?: string,
): Group {
  return [
    {
      label: t("community:list.markRead"),
      icon: ChecksIcon,
      onPress: () => profile.unreads.readAll(serverId, channelId),
    },
    attentionItem(profile, { serverId, channelId }),
  ];
}

/** A menu item that asks before it deletes. */
export function deletion(
  kind: "channel" | "category" | "roles",
  name: string,
  remove: () => Promise<void>,
): MenuItem {
  const label = t(`community:${kind}.delete`);
  return {
    label,
    icon: TrashIcon,
    danger: true,
    onPress: async () => {
      const agreed = await confirm({
        title: t("community:deleteQuestion", { name }),
        message: t(`community:${kind}.deleteWarning`),
        confirmLabel: label,
        danger: true,
      });
      if (agreed) await remove();
    },
  };
}

export function channelManagement(
  { api }: Profile,
  server: JoinedServer,
  channel: Channel,
): Group[] {
  const manages = server.can("manageChannels", channel);
  return [
    [
      manages && {
        label: t("community:channel.edit"),
        icon: PencilSimpleIcon,
        onPress: () => openEditChannel(channel),
      },
      server.can("manageRoles", channel) && {
        label: t("community:overrides.title"),
        icon: LockKeyIcon,
        onPress: () => openItem("channels", channel),
      },
    ],
    [
      manages &&
        deletion("channel", channel.name, () =>
          api.deleteChannel({ channelId: channel.id }),
        ),
    ],
  ];
}

export function categoryManagement(
  { api }: Profile,
  server: JoinedServer,
  category: Category,
): Group[] {
  return [
    [
      {
        label: t("community:channel.create"),
        icon: PlusCircleIcon,
        onPress: () => openNewChannel(server, category),
      },
      {
        label: t("community:category.rename"),
        icon: PencilSimpleIcon,
        onPress: () => openCategoryName(server, category),
      },
    ],
    [
      deletion("category", category.name, () =>
        api.deleteCategory({ categoryId: category.id }),
      ),
    ],
  ];
}

export function openChannelMenu(
  profile: Profile,
  server: JoinedServer,
  channel: Channel,
  anchor: Anchor,
): void {
  openMenu({
    title: channel.name,
    anchor,
    groups: [
      [
        ...readingItems(profile, server.id, channel.id),
        summariseUnreadItem(profile, channel.id),
      ],
      ...channelManagement(profile, server, channel),
    ],
  });
}

export function openCategoryMenu(
  profile: Profile,
  server: JoinedServer,
  category: Category,
  anchor: Anchor,
): void {
  openMenu({
    title: category.name,
    anchor,
    groups: categoryManagement(profile, server, category),
  });
}
