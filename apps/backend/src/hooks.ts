import type { EventOf } from "@bandstand/protocol";
import type { Peer } from "./realtime/Peer";

/**
 * The points at which features add to one another's work. A feature that
 * offers one declares it by merging into this interface.
 */
export interface HookTypes {
  /** The topics that a connecting socket starts with. */
  topics: (peer: Peer) => Promise<string[]>;
  /** Fields of the `ready` snapshot. */
  ready: (peer: Peer) => Promise<Partial<EventOf<"ready">>>;
  /** The socket has its snapshot. Its commands wait for this. */
  socketOpened: (peer: Peer) => Promise<void>;
  /** Runs after the last command of a socket that had opened. */
  socketClosed: (peer: Peer) => Promise<void>;
  /** Sockets and requests have drained; the database is still open. */
  shutdown: () => void | Promise<void>;
}

export class Hooks {
  private readonly added = new Map<keyof HookTypes, unknown[]>();

  add<Name extends keyof HookTypes>(name: Name, hook: HookTypes[Name]): void {
    this.added.set(name, [...this.get(name), hook]);
  }

  get<Name extends keyof HookTypes>(name: Name): readonly HookTypes[Name][] {
    return (this.added.get(name) ?? []) as HookTypes[Name][];
  }
}
