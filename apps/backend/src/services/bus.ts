import type { ServerEvent } from "@bandstand/protocol";
import type { FastifyBaseLogger } from "fastify";
import type { Db } from "../db/database";
import { topicsOf, type Audience } from "../realtime/topics";

/** Something to do to every socket that is on any of the topics in `to`. */
export type Notice = { to: readonly string[] } &
  /** In a crowd, one that `canWait` is held a moment for a write to share. */
  (
    | { kind: "event"; json: string; canWait?: boolean }
    /** Leaves each topic that starts with one of `leave`, then joins those in `join`. */
    | { kind: "move"; leave: readonly string[]; join: readonly string[] }
    | { kind: "disconnect" }
  );

/** Carries notices, in order, to every node of a host. */
export interface Bus {
  /** Resolves once this node's own listener has had them. */
  publish: (notices: readonly Notice[], turn?: number) => Promise<void>;
  /** `onGap` says that some may have been missed. Gives a function that stops the listening. */
  listen: (
    listener: (notices: readonly Notice[]) => void,
    onGap?: () => void,
  ) => () => void;

  // Only a bus between nodes has these.
  start?: (db: Db, log: FastifyBaseLogger) => Promise<void>;
  /** Numbers a commit from inside it, for `publish`. */
  stamp?: (db: Db) => Promise<number>;
  readonly isDown?: boolean;
}

export function eventNotice(to: Audience, event: ServerEvent): Notice {
  return { kind: "event", to: topicsOf(to), json: JSON.stringify(event) };
}

/** Tells the nodes themselves something, on a topic that no socket is on. */
export function tellNodes(
  bus: Bus,
  topic: string,
  news: unknown,
): Promise<void> {
  return bus.publish([
    { kind: "event", to: [topic], json: JSON.stringify(news) },
  ]);
}

/** Gives a function that stops the listening. */
export function hearNodes(
  bus: Bus,
  topic: string,
  hear: (news: never) => void,
): () => void {
  return bus.listen((notices) => {
    for (const notice of notices) {
      if (notice.kind === "event" && notice.to[0] === topic)
        hear(JSON.parse(notice.json) as never);
    }
  });
}

/** The bus of a host that is one process. */
export class LocalBus implements Bus {
  private readonly listeners = new Set<(notices: readonly Notice[]) => void>();

  publish(notices: readonly Notice[]): Promise<void> {
    for (const listener of this.listeners) listener(notices);
    return Promise.resolve();
  }

  listen(listener: (notices: readonly Notice[]) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
