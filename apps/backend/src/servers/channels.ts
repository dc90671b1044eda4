import type { Channel } from "@bandstand/protocol";
import { v7 as newId } from "uuid";
import type { Tables } from "../db/database";
import type { Tx } from "../db/Tx";
import { deleteConversations } from "../messages/delete";

type NewChannel = Pick<Channel, "serverId" | "type" | "name" | "position"> &
  Partial<Tables["channels"]>;

/** Makes a channel with its conversation, and gives its id. Follow it with `restructure`. */
export async function insertChannel(
  tx: Tx,
  channel: NewChannel,
): Promise<string> {
  const { serverId, type, name, position } = channel;
  const {
    id = newId(),
    topic = "",
    categoryId = null,
    slowModeSec = 0,
  } = channel;
  await tx.db
    .insertInto("channels")
    .values({
      id,
      serverId,
      type,
      name,
      position,
      topic,
      categoryId,
      slowModeSec,
    })
    .execute();
  await tx.db
    .insertInto("conversations")
    .values({ id, kind: "channel", serverId, channelId: id, activeAt: tx.now })
    .execute();
  return id;
}

/** Removes channels with their threads and messages. Follow it with `restructure`. */
export async function deleteChannels(
  tx: Tx,
  channelIds: readonly string[],
): Promise<void> {
  const held = await tx.db
    .selectFrom("conversations")
    .select("id")
    .where("channelId", "in", channelIds)
    .execute();
  await deleteConversations(
    tx,
    held.map(({ id }) => id),
  );
  await tx.db.deleteFrom("channels").where("id", "in", channelIds).execute();
}
