import type { Profile } from "../../stores/Profile";

/** What is addressed to the user in person: direct messages, and mentions in servers. */
export function waitingFor({
  unreads,
}: Profile): Record<"direct" | "mentions", number> {
  return {
    direct: unreads.badgeWhere(({ serverId }) => !serverId).count,
    mentions: unreads.badgeWhere(({ serverId }) => !!serverId).mentions,
  };
}
