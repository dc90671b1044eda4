// Runs statements on one SQLite database for SqliteThread. It is plain
// JavaScript because Node starts a worker from its file, with no compiler.
import { parentPort, workerData } from "node:worker_threads";
import Sqlite from "better-sqlite3";

let connection;

function runOne({ sql, rows }) {
  const statement = connection.prepare(sql);
  if (statement.reader) return rows.flatMap((values) => statement.all(values));
  for (const values of rows) statement.run(values);
  return [];
}

function runAll(statements) {
  connection ??= new Sqlite(workerData.path).exec(workerData.setUp);
  if (statements.length === 1) return runOne(statements[0]);
  return connection.transaction(() => statements.flatMap(runOne))();
}

parentPort.on("message", (statements) => {
  if (statements === null) {
    connection?.close();
    parentPort.close();
    return;
  }
  try {
    parentPort.postMessage({ rows: runAll(statements) });
  } catch ({ message, code }) {
    parentPort.postMessage({ failure: { message, code } });
  }
});
