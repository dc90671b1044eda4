import type { ServerDetail } from "@bandstand/protocol";
import { accessServer, viewableChannels } from "../access";
import type { Scope } from "../db/Tx";
import { loadActiveThreads } from "../threads/queries";
import { loadServer } from "./summary";

export async function loadServerDetail(
  scope: Scope,
  userId: string,
  serverId: string,
): Promise<ServerDetail> {
  // Read first, so that its `rev` is no newer than the rest.
  const summary = await loadServer(scope, serverId);
  const access = await accessServer(scope, userId, serverId);
  const channels = viewableChannels(access);
  const textChannelIds = channels
    .filter(({ type }) => type === "text")
    .map(({ id }) => id);
  return {
    ...summary,
    channels,
    categories: [...access.server.categories],
    roles: [...access.server.roles],
    threads: await loadActiveThreads(scope, textChannelIds),
    me: access.member,
  };
}
