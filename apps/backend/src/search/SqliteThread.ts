import { once } from "node:events";
import { Worker } from "node:worker_threads";

/** SQL, and the values for each time that it is run. */
interface Statement {
  sql: string;
  rows: (string | number)[][];
}

type Reply =
  { rows: unknown[] } | { failure: { message: string; code: string } };

interface Waiter {
  resolve: (rows: never[]) => void;
  reject: (error: unknown) => void;
}

/** An SQLite database on a thread of its own, so that its slow work holds up no socket. */
export class SqliteThread {
  private worker: Worker | undefined;
  private readonly waiters: Waiter[] = [];

  constructor(
    private readonly path: string,
    private readonly setUp: string,
  ) {}

  /** Several statements are one transaction. */
  run<Row>(...statements: Statement[]): Promise<Row[]> {
    return new Promise((resolve, reject) => {
      this.waiters.push({ resolve, reject });
      (this.worker ??= this.start()).postMessage(statements);
    });
  }

  async close(): Promise<void> {
    if (!this.worker) return;
    this.worker.postMessage(null);
    await once(this.worker, "exit");
  }

  private start(): Worker {
    const worker = new Worker(new URL("./sqlite-worker.js", import.meta.url), {
      workerData: { path: this.path, setUp: this.setUp },
      execArgv: [],
    });
    worker.on("message", (reply: Reply) => {
      const waiter = this.waiters.shift();
      if ("rows" in reply) waiter?.resolve(reply.rows as never[]);
      else waiter?.reject(Object.assign(new Error(), reply.failure));
    });
    // The next statement starts another thread.
    worker.on("error", (error) => {
      this.worker = undefined;
      for (const waiter of this.waiters.splice(0)) waiter.reject(error);
    });
    return worker;
  }
}
