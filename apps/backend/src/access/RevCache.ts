import { LRUCache } from "lru-cache";
import { Tx, type Scope } from "../db/Tx";

/**
 * Values that hold for as long as a revision does. The caller reads that from
 * the database each time, so nothing has to be invalidated, on any node.
 */
export class RevCache<Value> {
  private readonly entries: LRUCache<string, { rev: number; value: Value }>;

  constructor(max: number) {
    this.entries = new LRUCache({ max });
  }

  get(key: string, rev: number): Value | undefined {
    const entry = this.entries.get(key);
    return entry?.rev === rev ? entry.value : undefined;
  }

  /** What a transaction read is kept only if it commits, or its revision would be used again. */
  keep(scope: Scope, key: string, rev: number, value: Value): Value {
    const store = (): void => void this.entries.set(key, { rev, value });
    if (scope instanceof Tx) scope.afterCommit(store);
    else store();
    return value;
  }
}
