import {
  allows,
  permissionsOf,
  type Channel,
  type RoleHolder,
} from "@bandstand/protocol";
import type { Structure } from "./structure";

/** Someone who holds nothing but @everyone. */
export const PLAIN_MEMBER: RoleHolder = { userId: "", roleIds: [] };

/** Every member. The topics of its channels start with this one. */
export const toServer = (serverId: string): string => `server:${serverId}`;
export const channelTopicPrefix = (serverId: string): string =>
  `${toServer(serverId)}/`;

export function canView(
  server: Structure,
  member: RoleHolder,
  channel: Channel,
): boolean {
  return allows(permissionsOf(server, member, channel.overrides), "view");
}

export function viewableChannels(access: {
  server: Structure;
  member: RoleHolder;
}): Channel[] {
  const { server, member } = access;
  return [...server.channels.values()].filter((channel) =>
    canView(server, member, channel),
  );
}

const channelTopics = new WeakMap<Channel, string>();

/** Those who can view a channel. Most are open to all, and so need no topic of their own. */
export function toChannel(server: Structure, channel: Channel): string {
  let topic = channelTopics.get(channel);
  if (!topic) {
    const isOpen =
      canView(server, PLAIN_MEMBER, channel) &&
      !channel.overrides.some(({ deny }) => allows(deny, "view"));
    topic = isOpen
      ? toServer(server.id)
      : channelTopicPrefix(server.id) + channel.id;
    channelTopics.set(channel, topic);
  }
  return topic;
}

export function topicsOfMember(
  server: Structure,
  member: RoleHolder,
): string[] {
  const topics = viewableChannels({ server, member }).map((channel) =>
    toChannel(server, channel),
  );
  return [...new Set([toServer(server.id), ...topics])];
}
