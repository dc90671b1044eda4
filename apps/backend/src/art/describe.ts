import { API_PREFIX, type Art } from "@bandstand/protocol";
import type { ArtRow } from "./tables";

export function describeArt({
  serverId,
  ownerId,
  packId,
  words,
  createdAt,
  ...art
}: ArtRow): Art {
  return {
    ...art,
    serverId: serverId ?? undefined,
    url: `${API_PREFIX}/art/${art.id}`,
  };
}
