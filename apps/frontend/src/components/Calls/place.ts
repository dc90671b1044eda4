import { t } from "../../i18n";
import { paths } from "../../paths";
import type { Profile } from "../../stores/Profile";
import { titleOf } from "../Dms/titles";

interface Room {
  roomId: string;
  serverId?: string;
}

export function pathOf({ roomId, serverId }: Room): string {
  return serverId ? paths.channel(serverId, roomId) : paths.dm(roomId);
}

export function nameOf(profile: Profile, { roomId, serverId }: Room): string {
  const dm = profile.dms.get(roomId);
  if (dm) return titleOf(profile, dm);
  const channel = profile.servers.get(serverId)?.channelOf(roomId);
  return channel?.name ?? t("calls:call");
}
