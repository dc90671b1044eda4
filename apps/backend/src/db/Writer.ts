import { setImmediate as nextTurn } from "node:timers/promises";
import { Refusal } from "@bandstand/protocol";
import { CompiledQuery } from "kysely";
import type { Hooks } from "../hooks";
import type { Services } from "../services";
import type { Db } from "./database";
import { Tx } from "./Tx";

const MAX_WRITES_PER_COMMIT = 500;

const SAVE = CompiledQuery.raw("savepoint step");
const UNDO = CompiledQuery.raw("rollback to savepoint step");
const RELEASE = CompiledQuery.raw("release savepoint step");

/** Handles many items in few statements. Gives those that it refused before writing anything for them. */
type SetAction<Item> = (
  tx: Tx,
  items: Item[],
) => Promise<ReadonlyMap<Item, Refusal> | undefined>;

interface Write {
  action: SetAction<unknown>;
  item: unknown;
  resolve: () => void;
  reject: (error: unknown) => void;
}

/** Neighbours in the queue that share an action. */
type Step = [Write, ...Write[]];

interface Outcome {
  kept: Tx[];
  refused: Map<Write, Refusal>;
  /** The commit's number on a bus between nodes. */
  turn?: number;
}

function stepsOf(batch: Write[]): Step[] {
  const steps: Step[] = [];
  for (const write of batch) {
    const last = steps.at(-1);
    if (last?.[0].action === write.action) last.push(write);
    else steps.push([write]);
  }
  return steps;
}

/**
 * The one way to change the database. Writes that arrive in a turn share a
 * commit, so batches grow with load and add no delay when there is none.
 */
export class Writer {
  private readonly queue: Write[] = [];
  private draining = false;

  constructor(
    private readonly services: Pick<Services, "database" | "bus" | "clock">,
    private readonly hooks: Hooks,
    private readonly background: (work: Promise<unknown>) => void,
  ) {}

  /**
   * Resolves once the action is on disk and announced. An action awaits only
   * SQL on its `tx`, and may run twice, so it has no other effects.
   */
  readonly write = async <T>(action: (tx: Tx) => Promise<T>): Promise<T> => {
    let result: T | undefined;
    await this.writeTogether(async (tx) => {
      result = await action(tx);
      return undefined;
    }, null);
    return result as T;
  };

  /** Like `write`, but items queued in a row for one action reach it together. */
  readonly writeTogether = <Item>(
    action: SetAction<Item>,
    item: Item,
  ): Promise<void> =>
    new Promise((resolve, reject) => {
      this.queue.push({
        action: action as Write["action"],
        item,
        resolve,
        reject,
      });
      if (!this.draining) this.background(this.drain());
    });

  private async drain(): Promise<void> {
    this.draining = true;
    while (this.queue.length > 0) {
      await nextTurn();
      await this.commit(this.queue.splice(0, MAX_WRITES_PER_COMMIT));
    }
    this.draining = false;
  }

  private async commit(batch: Write[]): Promise<void> {
    const { database, bus } = this.services;
    const outcome: Outcome = { kept: [], refused: new Map() };
    try {
      await database.writer.transaction().execute(async (db) => {
        for (const step of stepsOf(batch)) await this.run(db, step, outcome);
        if (bus.stamp && outcome.kept.some((tx) => tx.notices.length > 0))
          outcome.turn = await bus.stamp(db);
      });
    } catch (error) {
      if (batch.length === 1 || database.faultOf(error) === "busy") {
        for (const write of batch) write.reject(error);
      } else {
        for (const write of batch) await this.commit([write]);
      }
      return;
    }

    await this.announce(outcome);
    for (const write of batch) {
      const refusal = outcome.refused.get(write);
      if (refusal) write.reject(refusal);
      else write.resolve();
    }
  }

  /** A refusal is ordinary, so it undoes its own step and spares the batch. */
  private async run(db: Db, step: Step, outcome: Outcome): Promise<void> {
    const { database, clock } = this.services;
    const tx = new Tx(db, database.engine, this.hooks, clock.now());
    await db.executeQuery(SAVE);
    try {
      const items = step.map((write) => write.item);
      const refusals = await step[0].action(tx, items);
      outcome.kept.push(tx);
      for (const write of step) {
        const refusal = refusals?.get(write.item);
        if (refusal) outcome.refused.set(write, refusal);
      }
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      await db.executeQuery(UNDO);
      if (step.length === 1) outcome.refused.set(step[0], error);
      else for (const write of step) await this.run(db, [write], outcome);
    }
    await db.executeQuery(RELEASE);
  }

  /** The writes are stored by now, so a failure here is logged and fails none of them. */
  private async announce({ kept, turn }: Outcome): Promise<void> {
    const notices = kept.flatMap((tx) => tx.notices);
    const published = this.attempt(() =>
      this.services.bus.publish(notices, turn),
    );
    await Promise.allSettled([published]);
    for (const run of kept.flatMap((tx) => tx.followUps))
      void this.attempt(run);
  }

  private attempt(run: () => unknown): Promise<unknown> {
    const work = new Promise((resolve) => resolve(run()));
    this.background(work);
    return work;
  }
}
