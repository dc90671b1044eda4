import { router } from "expo-router";
import { FolderPlusIcon } from "phosphor-react-native/src/icons/FolderPlus";
import { GearSixIcon } from "phosphor-react-native/src/icons/GearSix";
import { IdentificationBadgeIcon } from "phosphor-react-native/src/icons/IdentificationBadge";
import { PlusCircleIcon } from "phosphor-react-native/src/icons/PlusCircle";
import { SignOutIcon } from "phosphor-react-native/src/icons/SignOut";
import { UserPlusIcon } from "phosphor-react-native/src/icons/UserPlus";
import { t } from "../../i18n";
import { paths } from "../../paths";
import type { Profile } from "../../stores/Profile";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import { confirm, openMenu, type Anchor } from "../../ui";
import { openInvites } from "../Invites/openInvites";
import { openNickname } from "../Roles/NicknamePage";
import { isStaff } from "../Roles/powers";
import { openCategoryName } from "./CategoryNamePage";
import { readingItems } from "./menus";
import { openNewChannel } from "./NewChannelPage";

async function leave({ api }: Profile, server: JoinedServer): Promise<void> {
  const { name, isPublic } = server.info;
  const agreed = await confirm({
    title: t("community:server.leaveQuestion", { name }),
    message: t(`community:server.${isPublic ? "leavePublic" : "leavePrivate"}`),
    confirmLabel: t("community:server.leave"),
    danger: true,
  });
  if (!agreed) return;
  await api.leaveServer({ serverId: server.id });
  router.navigate(paths.home);
}

export function openServerMenu(
  profile: Profile,
  server: JoinedServer,
  anchor: Anchor,
): void {
  const manages = server.can("manageChannels");
  openMenu({
    title: server.info.name,
    anchor,
    groups: [
      [
        {
          label: t("shell:invites.title"),
          icon: UserPlusIcon,
          onPress: () => openInvites(server),
        },
        isStaff(server) && {
          label: t("community:settings.title"),
          icon: GearSixIcon,
          onPress: () => router.push(paths.serverSettings(server.id)),
        },
        manages && {
          label: t("community:channel.create"),
          icon: PlusCircleIcon,
          onPress: () => openNewChannel(server),
        },
        manages && {
          label: t("community:category.create"),
          icon: FolderPlusIcon,
          onPress: () => openCategoryName(server),
        },
      ],
      [
        ...readingItems(profile, server.id),
        {
          label: t("community:nickname.change"),
          icon: IdentificationBadgeIcon,
          onPress: () => openNickname(server.me),
        },
      ],
      [
        !server.isMine && {
          label: t("community:server.leave"),
          icon: SignOutIcon,
          danger: true,
          onPress: () => leave(profile, server),
        },
      ],
    ],
  });
}
