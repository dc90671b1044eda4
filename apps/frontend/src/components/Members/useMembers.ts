import type { Status } from "@bandstand/protocol";
import { useEffect, useState } from "react";
import { useProfile } from "../../contexts/profile";
import { usePages, useServerEvent } from "../../hooks/useApi";
import type { JoinedServer } from "../../stores/servers/JoinedServer";

/** A busy server changes all the time, so its list is put in order again at most this often. */
const REORDER_AFTER_MS = 1500;

type Entry =
  | { group: "online" | "offline"; total: number }
  | { userId: string; listedAs: Status };

interface Members {
  entries: Entry[];
  query: ReturnType<typeof usePages<"listMembers">>;
}

/** For an observer. The pages so far under their headings, kept in step with who comes and goes. */
export function useMembers(server: JoinedServer): Members {
  const query = usePages("listMembers", { serverId: server.id });
  const pages = query.data?.pages ?? [];
  // By id, since someone whose status changed between two pages is on both.
  const listed = new Map(
    pages.flatMap(({ members, statuses }) =>
      members.map(
        ({ userId }) => [userId, statuses[userId] ?? "offline"] as const,
      ),
    ),
  );
  // A page may have been read just before this device's own socket opened.
  const { userId: ownId, presence } = useProfile();
  if (listed.get(ownId) === "offline") listed.set(ownId, presence.own);

  const [isStale, setIsStale] = useState(false);
  useServerEvent("member.update", ({ member }) => {
    if (member.serverId === server.id) setIsStale(true);
  });
  useServerEvent("member.remove", ({ serverId }) => {
    if (serverId === server.id) setIsStale(true);
  });
  useServerEvent("presence", ({ userId, status }) => {
    const before = listed.get(userId);
    if (before && (before === "offline") !== (status === "offline"))
      setIsStale(true);
  });
  const { refetch } = query;
  useEffect(() => {
    if (!isStale) return;
    const timer = setTimeout(() => {
      setIsStale(false);
      void refetch();
    }, REORDER_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isStale, refetch]);

  const online = pages[0]?.onlineCount ?? 0;
  const totals = { online, offline: server.info.memberCount - online };
  const entries = (["online", "offline"] as const).flatMap((group): Entry[] => {
    const rows = [...listed]
      .filter(([, status]) => (status === "offline") === (group === "offline"))
      .map(([userId, listedAs]) => ({ userId, listedAs }));
    const total = query.hasNextPage ? totals[group] : rows.length;
    return rows.length > 0 ? [{ group, total }, ...rows] : [];
  });
  return { entries, query };
}
