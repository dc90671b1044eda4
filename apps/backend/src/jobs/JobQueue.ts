import { randomUUID } from "node:crypto";
import type { FastifyBaseLogger } from "fastify";
import { Background } from "../Background";
import type { Db } from "../db/database";
import type { Tx } from "../db/Tx";
import type { Writer } from "../db/Writer";
import type { Hooks } from "../hooks";
import type { Services } from "../services";
import { jobId, scheduleJob, type Jobs } from "./schedule";
import type { JobRow } from "./tables";

/** How soon a job from another process, such as an operator's command, is noticed. */
const LOOK_EVERY_MS = 2000;
const RENEW_EVERY_MS = 10_000;
/** It lapses only when its node has died. */
const CLAIM_MS = 3 * RENEW_EVERY_MS;
const MAX_RUNNING_PER_KIND = 16;
const FIRST_BACKOFF_MS = 5000;
const LONGEST_BACKOFF_MS = 60 * 60 * 1000;

interface Attempt {
  /** How often it has failed so far. A job is retried until its handler returns. */
  failures: number;
  /** Aborted at shutdown. */
  signal: AbortSignal;
}

type Handler<Payload> = (
  payload: Payload,
  attempt: Attempt,
) => Promise<unknown>;

/** Runs stored jobs when they fall due, side by side, each on one node. */
export class JobQueue {
  private readonly handlers = new Map<string, Handler<never>>();
  private readonly rounds = new Map<
    string,
    (attempt: Attempt) => Promise<void>
  >();
  private readonly running = new Map<string, JobRow>();
  private readonly stopping = new AbortController();
  private readonly claim = randomUUID();
  private readonly work: Background;
  private looking: Promise<unknown> | undefined;
  private cancelWait: (() => void) | undefined;

  constructor(
    private readonly services: Pick<Services, "database" | "clock">,
    hooks: Hooks,
    private readonly write: Writer["write"],
    private readonly log: FastifyBaseLogger,
  ) {
    this.work = new Background(log);
    hooks.add("jobScheduled", this.wake);
    this.handle("repeat", async ({ name }, attempt) => {
      await this.rounds.get(name)?.(attempt);
    });
  }

  /** A crash in mid-run repeats the job, so a handler must bear being run again. */
  handle<Kind extends keyof Jobs>(kind: Kind, run: Handler<Jobs[Kind]>): void {
    this.handlers.set(kind, run);
  }

  /** Runs something once a period for the whole host, keeping its place over restarts. */
  every(
    name: string,
    periodMs: number,
    run: (attempt: Attempt) => Promise<unknown>,
  ): void {
    this.rounds.set(name, async (attempt) => {
      await run(attempt);
      await this.write((tx) =>
        scheduleJob(
          tx,
          "repeat",
          { name },
          { key: name, at: tx.now + periodMs },
        ),
      );
    });
  }

  async start(): Promise<void> {
    await this.write(async (tx) => {
      for (const name of this.rounds.keys()) {
        const scheduled = await tx.db
          .selectFrom("jobs")
          .select("id")
          .where("id", "=", jobId("repeat", name))
          .executeTakeFirst();
        if (!scheduled)
          await scheduleJob(tx, "repeat", { name }, { key: name });
      }
    });
    this.looking = Promise.resolve();
    this.wake();
  }

  async stop(): Promise<void> {
    this.stopping.abort();
    await this.work.finished();
    this.cancelWait?.();
  }

  private readonly wake = (): void => {
    if (!this.looking) return;
    this.looking = this.looking.then(this.look, this.look);
    this.work.add(this.looking);
  };

  private readonly look = async (): Promise<void> => {
    if (this.stopping.signal.aborted) return;
    const { clock, database } = this.services;
    let nextAt = clock.now() + LOOK_EVERY_MS;
    try {
      await this.renewClaims();
      const kinds = await this.waiting(database.reader)
        .select((eb) => ["kind", eb.fn.min<number>("runAt").as("runAt")])
        .where("runAt", "<", nextAt)
        .groupBy("kind")
        .execute();
      for (const { kind, runAt } of kinds) {
        if (runAt <= clock.now()) await this.startDue(kind);
        else nextAt = Math.min(nextAt, runAt);
      }
    } finally {
      this.cancelWait?.();
      if (nextAt <= clock.now()) this.wake();
      else this.cancelWait = clock.after(nextAt - clock.now(), this.wake);
    }
  };

  private waiting(db: Db) {
    return db
      .selectFrom("jobs")
      .where("kind", "in", [...this.handlers.keys()])
      .$if(this.running.size > 0, (query) =>
        query.where("id", "not in", [...this.running.keys()]),
      );
  }

  private async renewClaims(): Promise<void> {
    const runAt = this.services.clock.now() + CLAIM_MS;
    for (const job of this.running.values()) {
      if (runAt - job.runAt < RENEW_EVERY_MS) continue;
      await this.write((tx) => this.update(tx, job, { runAt }));
      job.runAt = runAt;
    }
  }

  private async startDue(kind: string): Promise<void> {
    const busy = [...this.running.values()].filter((job) => job.kind === kind);
    if (busy.length >= MAX_RUNNING_PER_KIND) return;

    const claimed = await this.write(({ db, now }) => {
      const earliest = this.waiting(db)
        .select("id")
        .where("kind", "=", kind)
        .orderBy("runAt")
        .limit(MAX_RUNNING_PER_KIND - busy.length);
      return db
        .updateTable("jobs")
        .set({ claim: this.claim, runAt: now + CLAIM_MS })
        .where("id", "in", earliest)
        .where("runAt", "<=", now)
        .returningAll()
        .execute();
    });
    for (const job of claimed) {
      this.running.set(job.id, job);
      this.work.add(this.run(job));
    }
  }

  private async run(job: JobRow): Promise<void> {
    const { id, kind, failures } = job;
    try {
      const attempt = { failures, signal: this.stopping.signal };
      await this.handlers.get(kind)?.(
        JSON.parse(job.payload) as never,
        attempt,
      );
      await this.write(({ db }) =>
        db
          .deleteFrom("jobs")
          .where("id", "=", id)
          .where("claim", "=", this.claim)
          .execute(),
      );
    } catch (err) {
      this.log.error(
        { err, kind, failures },
        "A job failed, and will be retried",
      );
      const runAt =
        this.services.clock.now() +
        Math.min(FIRST_BACKOFF_MS * 2 ** failures, LONGEST_BACKOFF_MS);
      await this.write((tx) =>
        this.update(tx, job, { runAt, failures: failures + 1, claim: null }),
      );
    } finally {
      this.running.delete(id);
      this.wake();
    }
  }

  /** A job that was replaced while it ran has lost its claim, and is left alone. */
  private async update(
    tx: Tx,
    job: JobRow,
    changes: Partial<JobRow>,
  ): Promise<void> {
    await tx.db
      .updateTable("jobs")
      .set(changes)
      .where("id", "=", job.id)
      .where("claim", "=", this.claim)
      .execute();
  }
}
