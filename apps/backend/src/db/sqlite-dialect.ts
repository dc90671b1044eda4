import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type BinaryOperationNode,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type QueryResult,
} from "kysely";
import { listTestOf } from "./lists";

class Compiler extends SqliteQueryCompiler {
  /** Binds an `in` list as one value, so that every length shares a prepared statement. */
  protected override visitBinaryOperation(node: BinaryOperationNode): void {
    const test = listTestOf(node);
    if (!test) {
      super.visitBinaryOperation(node);
      return;
    }
    this.visitNode(node.leftOperand);
    this.append(` ${test.operator} (select value from json_each(`);
    this.appendValue(test.list);
    this.append("))");
  }
}

class Adapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function toBindable(value: unknown): unknown {
  return Array.isArray(value) ? JSON.stringify(value) : value;
}

type RunSql = (
  sql: string,
  values: readonly unknown[],
) => QueryResult<unknown> | Promise<QueryResult<unknown>>;

/**
 * Kysely's own driver prepares each statement anew and queues every query on
 * one mutex. This one has no lock: its owner runs one transaction at a time.
 */
export function sqliteDialect(run: RunSql): Dialect {
  const connection: DatabaseConnection = {
    executeQuery: <Row>({ sql, parameters }: CompiledQuery) =>
      Promise.resolve(run(sql, parameters.map(toBindable))) as Promise<
        QueryResult<Row>
      >,
    streamQuery() {
      throw new Error("Page by key instead of streaming");
    },
  };
  const nothing = (): Promise<void> => Promise.resolve();
  const statement = (sql: string) => async (): Promise<void> => {
    await run(sql, []);
  };

  return {
    createAdapter: () => new Adapter(),
    createQueryCompiler: () => new Compiler(),
    createIntrospector: (db) => new SqliteIntrospector(db),
    createDriver: () => ({
      init: nothing,
      destroy: nothing,
      acquireConnection: () => Promise.resolve(connection),
      releaseConnection: nothing,
      beginTransaction: statement("begin immediate"),
      commitTransaction: statement("commit"),
      async rollbackTransaction() {
        // A full disk can end the transaction itself. The savepoint then opens
        // one, so that the rollback does not fail and hide the real error.
        await run("savepoint failed", []);
        await run("rollback", []);
      },
    }),
  };
}
