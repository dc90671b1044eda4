import { LIMITS, type Channel, type CheckedInput } from "@bandstand/protocol";
import { v7 as newId } from "uuid";
import type { Structure } from "../../access";
import type { Tx } from "../../db/Tx";
import { refuse } from "../../failures";
import { deleteChannels, insertChannel } from "../../servers/channels";
import { restructure } from "../../servers/restructure";
import { record, sealEntriesOf } from "../audit/record";
import { governChannel, governServer, pick } from "../authority";
import { placeAfter, positionAfter, renumber } from "../order";
import { privateTo, storeOverrides } from "./overrides";

/** In their order, hidden ones included. */
export function channelsIn(
  server: Structure,
  categoryId: string | null,
): Channel[] {
  if (categoryId !== null) pick(server.categories, categoryId);
  return [...server.channels.values()].filter(
    (channel) => channel.categoryId === categoryId,
  );
}

export async function createChannel(
  tx: Tx,
  userId: string,
  { isPrivate, roleIds, ...fields }: CheckedInput<"createChannel">,
): Promise<Channel> {
  const { serverId, categoryId } = fields;
  const actor = await governServer(tx, userId, serverId, "manageChannels");
  const { server } = actor;
  if (server.channels.size >= LIMITS.channelsPerServer) refuse("channel_limit");

  const channel: Channel = {
    ...fields,
    id: newId(),
    position: positionAfter(channelsIn(server, categoryId)),
    slowModeSec: 0,
    overrides: isPrivate ? privateTo(actor, roleIds) : [],
  };
  await insertChannel(tx, channel);
  await storeOverrides(tx, actor, channel);
  await record(tx, { ...actor, channel }, "channelCreated");
  await restructure(tx, serverId);
  return channel;
}

export async function updateChannel(
  tx: Tx,
  userId: string,
  { channelId, ...changes }: CheckedInput<"updateChannel">,
): Promise<void> {
  const actor = await governChannel(tx, userId, channelId, "manageChannels");
  const before = actor.channel;
  const { name, topic, slowModeSec } = { ...before, ...changes };
  await tx.db
    .updateTable("channels")
    .set({ name, topic, slowModeSec })
    .where("id", "=", channelId)
    .execute();

  if (name !== before.name) {
    await record(tx, actor, "channelRenamed", {
      name,
      formerName: before.name,
    });
  }
  if (topic !== before.topic) await record(tx, actor, "topicSet", { name });
  if (slowModeSec !== before.slowModeSec) {
    const action = slowModeSec > 0 ? "slowModeSet" : "slowModeEnded";
    await record(tx, actor, action, { name, seconds: slowModeSec });
  }
  await restructure(tx, before.serverId);
}

export async function moveChannel(
  tx: Tx,
  userId: string,
  { channelId, categoryId, afterId }: CheckedInput<"moveChannel">,
): Promise<void> {
  const actor = await governChannel(tx, userId, channelId, "manageChannels");
  const { server, channel } = actor;
  const order = placeAfter(channelsIn(server, categoryId), channel, afterId);
  await tx.db
    .updateTable("channels")
    .set({ categoryId })
    .where("id", "=", channelId)
    .execute();
  await renumber(tx, "channels", order);
  await record(tx, actor, "channelMoved");
  await restructure(tx, server.id);
}

export async function deleteChannel(
  tx: Tx,
  userId: string,
  { channelId }: CheckedInput<"deleteChannel">,
): Promise<void> {
  const actor = await governChannel(tx, userId, channelId, "manageChannels");
  await deleteChannels(tx, [channelId]);
  await record(tx, actor, "channelDeleted");
  await sealEntriesOf(tx, actor.channel);
  await restructure(tx, actor.server.id);
}
