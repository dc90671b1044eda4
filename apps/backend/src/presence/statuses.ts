import type { Status } from "@bandstand/protocol";
import { serverIdsOf } from "../access";
import type { App } from "../app";
import { prepared, type OfUser } from "../db/prepared";
import type { Peer } from "../realtime/Peer";
import type { SharedState } from "../services/shared-state";

export const RENEW_EVERY_MS = 60_000;
/** How long the people of a node that died still show as online. */
const LIFE_MS = 2.5 * RENEW_EVERY_MS;
/** When someone's devices disagree, the first of these wins, so hiding on one hides them on all. */
const PRECEDENCE: Status[] = ["offline", "busy", "online", "idle"];

/** Names both someone's statuses by socket, and the topic of those who watch them. */
export const presenceOf = (userId: string): string => `presence:${userId}`;
const onlineKey = (serverId: string): string => `online:${serverId}`;

const serversOf = prepared((db, { userId }: OfUser) => serverIdsOf(db, userId));

/** What others see of someone. */
export async function statusOf(
  state: SharedState,
  userId: string,
): Promise<Status> {
  const chosen = [...(await state.getAll(presenceOf(userId))).values()];
  return PRECEDENCE.find((status) => chosen.includes(status)) ?? "offline";
}

/** The statuses of a server's members, bar those who show as offline. */
export function onlineIn(
  state: SharedState,
  serverId: string,
): Promise<Map<string, Status>> {
  return state.getAll(onlineKey(serverId)) as Promise<Map<string, Status>>;
}

export async function showInServer(
  state: SharedState,
  serverId: string,
  userId: string,
  status: Status,
): Promise<void> {
  if (status === "offline") await state.take(onlineKey(serverId), userId);
  else await state.set(onlineKey(serverId), userId, status, LIFE_MS);
}

/** Records one socket's status, or with none that it has closed, and tells whoever watches. */
export async function recordStatus(
  app: App,
  peer: Peer,
  chosen: Status | undefined,
): Promise<void> {
  const { state } = app.services;
  const { userId } = peer;
  const before = await statusOf(state, userId);
  if (chosen) await state.set(presenceOf(userId), peer.id, chosen, LIFE_MS);
  else await state.take(presenceOf(userId), peer.id);

  const joined = await serversOf(app, { userId });
  const status = await statusOf(state, userId);
  await Promise.all(
    joined.map(({ serverId }) => showInServer(state, serverId, userId, status)),
  );
  if (status !== before)
    await app.announce(presenceOf(userId), {
      type: "presence",
      userId,
      status,
    });
}
