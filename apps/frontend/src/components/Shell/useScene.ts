import type { Channel } from "@bandstand/protocol";
import { useGlobalSearchParams, usePathname, useSegments } from "expo-router";
import { useEffect, useState } from "react";
import { useProfile } from "../../contexts/profile";
import { useOpened } from "../../hooks/useOpened";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import { placeOf, type Place } from "./place";
import { useWhereabouts } from "./useWhereabouts";

/** What the address names, as far as the stores know it. */
export interface Scene {
  /** A new object for each new address. */
  place: Place;
  /** False under a screen such as Settings. */
  isInFront: boolean;
  server: JoinedServer | undefined;
  channel: Channel | undefined;
}

/** Follows the address, and holds still while another screen covers the shell. */
function usePlace(isInFront: boolean): Place {
  const { message = "" } = useGlobalSearchParams<{ message?: string }>();
  const address = `${usePathname()}?${message}`;
  const [held, setHeld] = useState({ address, place: placeOf(address) });
  if (isInFront && held.address !== address) {
    setHeld({ address, place: placeOf(address) });
  }
  return held.place;
}

function openingChannel(
  { channels }: JoinedServer,
  lastId: string | undefined,
): Channel | undefined {
  return (
    channels.find(({ id }) => id === lastId) ??
    channels.find(({ type }) => type === "text") ??
    channels[0]
  );
}

/** For an observer. It also loads the server, and remembers the visit. */
export function useScene(): Scene {
  const { servers } = useProfile();
  const whereabouts = useWhereabouts();
  const segments: string[] = useSegments();
  const isInFront = segments.includes("(shell)");
  const place = usePlace(isInFront);
  const server = servers.get(place.serverId);
  const channel = place.channelId
    ? server?.channels.find(({ id }) => id === place.channelId)
    : server && openingChannel(server, whereabouts.last.channelIds[server.id]);

  useOpened(server);

  useEffect(() => {
    const { path, serverId, channelId } = place;
    if (!serverId) whereabouts.note({ path });
    else if (server) {
      const channelIds = channelId ? { [serverId]: channelId } : {};
      whereabouts.note({ path, serverId, channelIds });
    }
  }, [whereabouts, place, server]);

  return { place, isInFront, server, channel };
}
