import type { DmConversation, RouteAnswer } from "@bandstand/protocol";
import { ChatCircleIcon } from "phosphor-react-native/src/icons/ChatCircle";
import { UsersThreeIcon } from "phosphor-react-native/src/icons/UsersThree";
import { t } from "../../i18n";
import { paths } from "../../paths";
import type { Profile } from "../../stores/Profile";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import type { AvatarProps, Glyph } from "../../ui";
import { channelIcon } from "../Channels/channelIcons";
import { titleOf } from "../Dms/titles";
import type { Rankable } from "./rank";

type Directory = RouteAnswer<"listPlaces">;

export interface Destination extends Rankable {
  id: string;
  path: string;
  icon?: Glyph;
  avatar?: AvatarProps;
}
type Unranked = Omit<Destination, "urgency">;

function inServer(
  profile: Profile,
  server: JoinedServer,
  directory: Directory,
): Unranked[] {
  const { id, name, iconUrl } = server.info;
  const isHere = ({ serverId }: { serverId: string }) => serverId === id;
  const channels = server.isLoaded
    ? server.channels
    : directory.channels.filter(isHere);
  return [
    {
      id,
      name,
      context: t("boards:switcher.server"),
      path: paths.server(id),
      avatar: { id, name, uri: profile.addressOf(iconUrl), shape: "square" },
    },
    ...channels.map((channel) => ({
      id: channel.id,
      name: channel.name,
      context: name,
      path: paths.channel(id, channel.id),
      icon: channelIcon(channel),
    })),
    ...directory.threads.filter(isHere).map((thread) => ({
      id: thread.id,
      name: thread.title,
      context: name,
      path: paths.thread(id, thread.channelId, thread.id),
      icon: ChatCircleIcon,
    })),
  ];
}

function direct(profile: Profile, dm: DmConversation): Unranked {
  const name = titleOf(profile, dm);
  const [other] = dm.isGroup ? [] : profile.dms.othersIn(dm);
  return {
    id: dm.id,
    name,
    context: t("boards:switcher.dm"),
    path: paths.dm(dm.id),
    icon: other ? undefined : UsersThreeIcon,
    avatar: other && { id: other.user.id, name, uri: other.avatarUri },
  };
}

/** Everywhere that the user can go. Mentions, then unreads, then the open server come first. */
export function destinationsOf(
  profile: Profile,
  openServerId: string | undefined,
  directory: Directory = { channels: [], threads: [] },
): Destination[] {
  const { servers, dms, unreads } = profile;
  const places = [
    ...dms.all.map((dm) => direct(profile, dm)),
    ...servers.all.flatMap((server) => inServer(profile, server, directory)),
  ];
  return places.map((place) => {
    const badge = unreads.in(place.id) && unreads.badgeFor(place.id);
    const isNear =
      !!openServerId && place.path.startsWith(`${paths.server(openServerId)}/`);
    const reasons = [isNear, !!badge?.count, !!badge?.mentions];
    return { ...place, urgency: reasons.lastIndexOf(true) };
  });
}
