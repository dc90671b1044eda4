import type { Rate, ServerEvent } from "@bandstand/protocol";
import type { FastifyBaseLogger, FastifyInstance } from "fastify";
import type { z } from "zod";
import type { Scope } from "./db/Tx";
import type { Writer } from "./db/Writer";
import type { Router } from "./http/Router";
import type { JobQueue } from "./jobs/JobQueue";
import type { Commands } from "./realtime/Commands";
import type { Audience } from "./realtime/topics";
import type { Secrets } from "./Secrets";
import type { Services } from "./services";
import type { Clock } from "./services/clock";
import type { Settings } from "./settings";

/** What a feature is handed. Its `db` only reads; changes go through `write`. */
export interface App extends Scope {
  settings: Settings;
  services: Services;
  clock: Clock;
  log: FastifyBaseLogger;
  secrets: Secrets;
  jobs: Pick<JobQueue, "handle" | "every">;
  /** For what the protocol does not declare, such as webhooks and redirects. */
  http: FastifyInstance;

  route: Router["add"];
  command: Commands["add"];
  write: Writer["write"];
  writeTogether: Writer["writeTogether"];
  /** Sends an event that follows from no stored change, such as typing. */
  announce: (to: Audience, event: ServerEvent) => Promise<void>;
  /** Whether so many of this node's sockets are on a topic that they rest between writes. */
  isCrowd: (topic: string) => boolean;
  /** Spends from a rate limit, or refuses. A negative amount gives back. */
  limit: (key: string, rate: Rate, amount?: number) => Promise<void>;
  /** Lets work run unawaited. Its failure is logged, and shutdown waits for it. */
  background: (work: Promise<unknown>) => void;
}

export interface Feature {
  /** The environment variables that it reads. */
  settings?: z.ZodType<Partial<Settings>>;
  /** How to open its real adapters, unless the entry point hands others in. */
  services?: {
    [Name in keyof Services]?: (
      settings: Settings,
    ) => Services[Name] | Promise<Services[Name]>;
  };
  register: (app: App) => void | Promise<void>;
}
