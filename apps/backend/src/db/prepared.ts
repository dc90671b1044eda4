import type { Compilable, CompiledQuery } from "kysely";
import type { Database, Db } from "./database";
import type { Scope } from "./Tx";

/** Holds a value's place in a prepared query. */
export class Blank {
  constructor(readonly name: PropertyKey) {}

  [Symbol.toPrimitive](): never {
    throw new Error(`${String(this.name)} has no value until the query runs`);
  }
}

/**
 * A query that is built once for each engine. Building costs several times what
 * SQLite takes to run one, which counts where every message or connection passes.
 * `build` is given blanks: it may bind them, but not look at them.
 */
export function prepared<Input extends object, Row>(
  build: (db: Db, blanks: Input) => Compilable<Row>,
): (scope: Scope, input: Input) => Promise<Row[]> {
  const built: Partial<Record<Database["engine"], CompiledQuery<Row>>> = {};
  const blanks = new Proxy({} as Input, { get: (_, name) => new Blank(name) });

  return async ({ db, engine }, input) => {
    const query = (built[engine] ??= build(db, blanks).compile());
    const parameters = query.parameters.map((value) =>
      value instanceof Blank ? input[value.name as keyof Input] : value,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

export interface OfUser {
  userId: string;
}

export interface WithIds {
  ids: readonly string[];
}
