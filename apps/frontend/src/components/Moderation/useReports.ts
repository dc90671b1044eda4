import { usePages, useServerEvent } from "../../hooks/useApi";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import { useLiveRefetch } from "../Lists/useLiveRefetch";

/** The moderators' queue, kept current. Other members fetch nothing. */
export function useReports(
  server: JoinedServer,
): ReturnType<typeof usePages<"listReports">> {
  const enabled = server.can("kick");
  const refetch = useLiveRefetch("listReports");
  useServerEvent("reports.update", refetch);
  // Which channels the moderator can view may have changed.
  useServerEvent("server.update", refetch);
  return usePages("listReports", { serverId: server.id }, { enabled });
}
