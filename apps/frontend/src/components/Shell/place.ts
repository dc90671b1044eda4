/** From start to end, as they lie on a phone. */
export const PANELS = ["list", "centre", "side"] as const;
export type PanelName = (typeof PANELS)[number];

/** An address inside the shell. */
export interface Place {
  path: string;
  /** The first part of the path: "servers", "dms", or nothing for Home. */
  area: string;
  serverId?: string;
  channelId?: string;
  threadId?: string;
}

export function placeOf(address: string): Place {
  const [path = ""] = address.split("?");
  const [area = "", ...ids] = path.split("/").filter(Boolean);
  const [serverId, channelId, threadId] = area === "servers" ? ids : [];
  return { path, area, serverId, channelId, threadId };
}

/** The panel that holds what an address names. */
export function panelOf({
  area,
  serverId,
  channelId,
  threadId,
}: Place): PanelName {
  if (threadId) return "side";
  return area === "" || (serverId && !channelId) ? "list" : "centre";
}
