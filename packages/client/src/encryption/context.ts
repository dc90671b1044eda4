import type { Command, RouteAnswer } from "@bandstand/protocol";
import type { z } from "zod";
import type { Api } from "../api";
import type { Clock } from "../clock";
import type { Primitives } from "./Primitives";

export interface Records<T> {
  get: (key: string) => Promise<T | undefined>;
  put: (key: string, value: T) => Promise<void>;
}

export type InTurn = <T>(work: () => Promise<T>) => Promise<T>;

/** Runs work one piece at a time. */
export function takeTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const turn = last.then(work);
    last = turn.catch(() => undefined);
    return turn;
  };
}

/** What one user's encryption needs of the device that it runs on. */
export interface Surroundings {
  userId: string;
  clock: Clock;
  api: Api;
  request: (command: Command) => Promise<void>;
  /** Lasting storage for what is public but must be remembered. */
  records: <T>(name: string, schema: z.ZodType<T>) => Records<T>;
  /** One small value in the device's secure store. */
  secret: {
    get: () => Promise<string | undefined>;
    set: (value: string) => Promise<void>;
  };
  /** Keeps other tabs out while this device's keys change. */
  exclusively: InTurn;
  /** Takes work that nobody waits for, and reports its failure. */
  inBackground: (work: Promise<unknown>) => void;
  /** Something that the synchronous methods answer from has changed. */
  onChange?: () => void;
  /** A conversation was fetched, made or changed. */
  onDm?: (answer: RouteAnswer<"getDm">) => void;
}

export interface Context extends Surroundings {
  crypto: Primitives;
}
