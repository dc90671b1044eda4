import type { ServerEvent, Status } from "@bandstand/protocol";

/** A signed-in socket on this node, as features see it. */
export interface Peer {
  /** `toSocket(id)` reaches it from any node. */
  readonly id: string;
  readonly userId: string;
  readonly deviceId: string;
  /** The status that it signed in with. */
  readonly firstStatus: Status;
  /** It closed because its page did, so it is not about to reconnect. */
  readonly hasGoneAway: boolean;
  send: (event: ServerEvent) => void;
  subscribe: (topics: Iterable<string>) => void;
  unsubscribe: (topics: Iterable<string>) => void;
}
