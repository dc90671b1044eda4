import { useEffect } from "react";
import { useProfile } from "../contexts/profile";
import type { JoinedServer } from "../stores/servers/JoinedServer";

/** Has a server's channels and roles loaded, which they are not until something needs them. */
export function useOpened(server: JoinedServer | undefined): void {
  const { servers } = useProfile();
  useEffect(() => {
    if (server) servers.open(server);
  }, [servers, server]);
}
