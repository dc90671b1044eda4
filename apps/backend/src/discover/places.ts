import type { RouteAnswer } from "@bandstand/protocol";
import { accessAllServers, viewableChannels } from "../access";
import type { Scope } from "../db/Tx";
import { loadActiveThreads } from "../threads/queries";

/** For the quick switcher, which would otherwise load every server one by one. */
export async function listPlaces(
  scope: Scope,
  userId: string,
): Promise<RouteAnswer<"listPlaces">> {
  const joined = await accessAllServers(scope, userId);
  const channels = joined
    .flatMap((access) => viewableChannels(access))
    .map(({ id, serverId, type, name }) => ({ id, serverId, type, name }));
  const threads = await loadActiveThreads(
    scope,
    channels.map(({ id }) => id),
  );
  return { channels, threads: threads.filter(({ title }) => title !== "") };
}
