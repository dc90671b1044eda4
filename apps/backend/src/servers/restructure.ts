import type { RoleHolder } from "@bandstand/protocol";
import {
  channelTopicPrefix,
  loadMembers,
  loadStructure,
  PLAIN_MEMBER,
  toChannel,
  topicsOfMember,
  toServer,
  type Structure,
} from "../access";
import { groupBy } from "../collections";
import type { Tx } from "../db/Tx";
import { toUser, type Audience } from "../realtime/topics";
import { describeServer } from "./summary";

declare module "../hooks" {
  interface HookTypes {
    /** What members may see or do in a server may have changed. */
    restructured: (tx: Tx, server: Structure) => void | Promise<void>;
  }
}

async function roleHolders(
  { db }: Tx,
  server: Structure,
): Promise<RoleHolder[]> {
  const rows = await db
    .selectFrom("memberRoles")
    .select(["userId", "roleId"])
    .where("serverId", "=", server.id)
    .execute();
  const holders = Array.from(
    groupBy(rows, (row) => row.userId),
    ([userId, held]) => ({
      userId,
      roleIds: held.map(({ roleId }) => roleId),
    }),
  );
  return [...holders, { userId: server.ownerId, roleIds: [] }];
}

async function correctTopics(
  tx: Tx,
  server: Structure,
  userIds?: readonly string[],
): Promise<void> {
  const seat = (who: Audience, like: RoleHolder): void => {
    tx.unsubscribe(who, channelTopicPrefix(server.id));
    tx.subscribe(who, topicsOfMember(server, like));
  };

  if (!userIds) {
    const everyone = toServer(server.id);
    seat(everyone, PLAIN_MEMBER);
    const channels = [...server.channels.values()];
    if (channels.every((channel) => toChannel(server, channel) === everyone))
      return;
  }
  const people = userIds
    ? await loadMembers(tx, server.id, userIds)
    : await roleHolders(tx, server);
  const alike = groupBy<RoleHolder, string>(people, ({ userId, roleIds }) =>
    userId === server.ownerId ? "owner" : roleIds.join(),
  );
  for (const group of alike.values()) {
    seat(
      group.map(({ userId }) => toUser(userId)),
      group[0],
    );
  }
}

/**
 * Follows every change to a server's settings, owner, roles, categories,
 * channels, overrides or blocked words; until it runs, `access/` may not see
 * the change. Name `onlyUserIds` when nothing changed but their roles.
 */
export async function restructure(
  tx: Tx,
  serverId: string,
  onlyUserIds?: readonly string[],
): Promise<Structure> {
  const row = await tx.db
    .updateTable("servers")
    .set((eb) => ({ rev: eb("rev", "+", 1) }))
    .where("id", "=", serverId)
    .returningAll()
    .executeTakeFirstOrThrow();
  const server = await loadStructure(tx, serverId);
  await correctTopics(tx, server, onlyUserIds);
  tx.announce(toServer(serverId), {
    type: "server.update",
    server: describeServer(row),
  });
  for (const hook of tx.hooks.get("restructured")) await hook(tx, server);
  return server;
}
