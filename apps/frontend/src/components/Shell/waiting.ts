import type { Profile } from "../../stores/Profile";

interface Waiting {
  /** At Home: direct messages, friend requests and devices to approve. */
  direct: number;
  /** In servers. */
  mentions: number;
}

/** What is addressed to the user in person. */
export function waitingFor({ unreads, friends, keys }: Profile): Waiting {
  const messages = unreads.badgeWhere(({ serverId }) => !serverId).count;
  const devices = keys.status === "linked" ? keys.links.requests.length : 0;
  return {
    direct: messages + friends.who("pending_in").length + devices,
    mentions: unreads.badgeWhere(({ serverId }) => !!serverId).mentions,
  };
}
