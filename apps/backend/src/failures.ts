import { Refusal, type ErrorCode } from "@bandstand/protocol";
import type { FastifyBaseLogger } from "fastify";
import type { Database } from "./db/database";

const OUT_OF_SPACE = ["ENOSPC", "EDQUOT"];

export function codeOf(error: unknown): string {
  return error instanceof Error && "code" in error ? String(error.code) : "";
}

/** Throws, where an expression is wanted: `row ?? refuse("not_found")`. */
export function refuse(code: ErrorCode, field?: string): never {
  throw new Refusal(code, { field });
}

/** Gives what a caller is told of a failure, and logs those that are ours. */
export type Explain = (error: unknown) => Refusal;

export function explainFailures(
  database: Database,
  log: FastifyBaseLogger,
): Explain {
  return (err) => {
    if (err instanceof Refusal) return err;
    log.error({ err }, "A request failed");
    if (OUT_OF_SPACE.includes(codeOf(err))) return new Refusal("disk_full");
    return new Refusal(database.faultOf(err) ?? "internal");
  };
}
