import {
  ColumnDefinitionNode,
  CompiledQuery,
  Kysely,
  PostgresAdapter,
  PostgresDriver,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type BinaryOperationNode,
  type DatabaseConnection,
  type DataTypeNode,
} from "kysely";
import { Pool, TypeOverrides, types } from "pg";
import { codeOf } from "../failures";
import type { Database, Db } from "./database";
import { listTestOf } from "./lists";

const READING_CONNECTIONS = 10;
const WAIT_AT_MOST_MS = 10_000;
/** Any number would do, as long as every node of a host uses it. */
const WRITER_LOCK = 4000;

const FAULTS = [
  [/^53100$/, "disk_full"],
  // No connection, no resources, a lock, a deadlock, a timeout or a shutdown.
  [/^(?:ECONN|ETIMEDOUT|EHOSTUNREACH|08|53|55P03|40|25P03|57)/, "busy"],
  // A NUL or a huge number, with which SQLite would merely find nothing.
  [/^(?:22021|22003)$/, "invalid_request"],
] as const;
/** The driver's own errors have no code. */
const LOST_CONNECTION =
  /^Connection terminated|trying to connect$|not queryable$/;

class Compiler extends PostgresQueryCompiler {
  /** Binds an `in` list as one array, which may be empty or of any length. */
  protected override visitBinaryOperation(node: BinaryOperationNode): void {
    const test = listTestOf(node);
    if (!test) {
      super.visitBinaryOperation(node);
      return;
    }
    this.visitNode(node.leftOperand);
    this.append(test.operator === "in" ? " = any(" : " <> all(");
    this.appendValue(test.list);
    this.append(")");
  }

  /** Text sorts by its bytes, as in SQLite, whatever the database's language. */
  protected override visitDataType(node: DataTypeNode): void {
    super.visitDataType(node);
    const parent = this.nodeStack.at(-2);
    if (node.dataType === "text" && parent && ColumnDefinitionNode.is(parent))
      this.append(' collate "C"');
  }
}

/** Actions check and then write, as if alone. So the nodes' writers take turns, a batch each. */
class Driver extends PostgresDriver {
  override async beginTransaction(
    connection: DatabaseConnection,
  ): Promise<void> {
    const run = (sql: string) =>
      connection.executeQuery(CompiledQuery.raw(sql));
    try {
      await run(`begin; select pg_advisory_xact_lock(${WRITER_LOCK})`);
    } catch (error) {
      // Kysely rolls back only what it saw begin.
      await Promise.allSettled([run("rollback")]);
      throw error;
    }
  }
}

function connect(connectionString: string, max: number): Db {
  const asNumbers = new TypeOverrides();
  asNumbers.setTypeParser(types.builtins.INT8, Number);
  asNumbers.setTypeParser(types.builtins.NUMERIC, Number);
  const pool = new Pool({
    connectionString,
    max,
    types: asNumbers,
    connectionTimeoutMillis: WAIT_AT_MOST_MS,
    lock_timeout: WAIT_AT_MOST_MS,
    // A node that freezes in its turn must not hold up the others for long.
    idle_in_transaction_session_timeout: WAIT_AT_MOST_MS,
    keepAlive: true,
  });
  // A broken connection fails its query, if it has one, and is replaced.
  const carryOn = (): void => undefined;
  pool.on("error", carryOn).on("connect", (one) => one.on("error", carryOn));

  return new Kysely({
    dialect: {
      createAdapter: () => new PostgresAdapter(),
      createDriver: () => new Driver({ pool }),
      createIntrospector: (db) => new PostgresIntrospector(db),
      createQueryCompiler: () => new Compiler(),
    },
  });
}

export function openPostgres(url: string): Database {
  const reader = connect(url, READING_CONNECTIONS);
  const writer = connect(url, 1);
  return {
    engine: "postgres",
    reader,
    writer,
    faultOf(error) {
      if (error instanceof Error && LOST_CONNECTION.test(error.message))
        return "busy";
      return FAULTS.find(([codes]) => codes.test(codeOf(error)))?.[1];
    },
    async close() {
      await Promise.all([reader.destroy(), writer.destroy()]);
    },
  };
}
