import type { JoinedServer } from "../../stores/servers/JoinedServer";

export interface ServerPageProps {
  server: JoinedServer;
  /** The role or channel that the address opens within the page. */
  itemId?: string;
}
