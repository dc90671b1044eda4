import type { Database } from "../db/database";
import type { Bus } from "./bus";
import type { Clock } from "./clock";
import type { FileStore } from "./file-store";
import type { SharedState } from "./shared-state";

/** All that the backend needs from outside itself. Features merge theirs in. */
export interface Services {
  clock: Clock;
  database: Database;
  bus: Bus;
  state: SharedState;
  files: FileStore;
  /** The root of every signing and encryption key. */
  secret: Uint8Array;
  logStream: { write: (line: string) => void };
}
