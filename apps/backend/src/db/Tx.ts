import type { ServerEvent } from "@bandstand/protocol";
import type { Hooks } from "../hooks";
import { topicsOf, type Audience } from "../realtime/topics";
import { eventNotice, type Notice } from "../services/bus";
import type { Database, Db } from "./database";

/** Somewhere to read from: the app, or a transaction. */
export interface Scope {
  readonly db: Db;
  readonly engine: Database["engine"];
  readonly hooks: Hooks;
  readonly now: number;
}

/** One action's part of a transaction. What it asks for happens, in order, only after the commit. */
export class Tx implements Scope {
  readonly notices: Notice[] = [];
  readonly followUps: (() => unknown)[] = [];

  constructor(
    readonly db: Db,
    readonly engine: Database["engine"],
    readonly hooks: Hooks,
    readonly now: number,
  ) {}

  announce(to: Audience, event: ServerEvent): void {
    this.notices.push(eventNotice(to, event));
  }

  /** Puts the sockets of `who` on more topics. */
  subscribe(who: Audience, topics: Audience): void {
    const join = topicsOf(topics);
    this.notices.push({ kind: "move", to: topicsOf(who), leave: [], join });
  }

  /** Takes the sockets of `who` off every topic that starts with one of these. */
  unsubscribe(who: Audience, prefixes: Audience): void {
    const leave = topicsOf(prefixes);
    this.notices.push({ kind: "move", to: topicsOf(who), leave, join: [] });
  }

  /** Closes the sockets of `who` as signed out. */
  disconnect(who: Audience): void {
    this.notices.push({ kind: "disconnect", to: topicsOf(who) });
  }

  /** For effects outside the database. A crash loses them; a job survives one. */
  afterCommit(run: () => unknown): void {
    this.followUps.push(run);
  }
}
