import { usePages, useServerEvent } from "../../hooks/useApi";
import type { JoinedServer } from "../../stores/servers/JoinedServer";

/** The moderators' queue, kept current. Other members fetch nothing. */
export function useReports(
  server: JoinedServer,
): ReturnType<typeof usePages<"listReports">> {
  const enabled = server.can("kick");
  const queue = usePages("listReports", { serverId: server.id }, { enabled });
  useServerEvent("reports.update", ({ serverId }) => {
    if (enabled && serverId === server.id) void queue.refetch();
  });
  // Which channels the moderator can view may have changed.
  useServerEvent("server.update", ({ server: { id } }) => {
    if (enabled && id === server.id) void queue.refetch();
  });
  return queue;
}
