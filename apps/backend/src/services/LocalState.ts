import type { Rate } from "@bandstand/protocol";
import type { Clock } from "./clock";
import type { SharedState } from "./shared-state";

const SWEEP_EVERY_MS = 60_000;

interface Entry {
  value: string;
  expiresAt: number;
}

interface Bucket {
  spent: number;
  spentAt: number;
  /** When it will have earned everything back. */
  expiresAt: number;
}

function dropExpired(entries: Map<string, Entry | Bucket>, now: number): void {
  for (const [name, { expiresAt }] of entries) {
    if (expiresAt <= now) entries.delete(name);
  }
}

/** The shared state of a host that is one process. */
export class LocalState implements SharedState {
  private readonly keys = new Map<string, Map<string, Entry>>();
  private readonly buckets = new Map<string, Bucket>();
  private sweptAt = 0;

  constructor(private readonly clock: Clock) {}

  get(key: string, field: string): Promise<string | undefined> {
    return Promise.resolve(this.read(key, field));
  }

  getAll(key: string): Promise<Map<string, string>> {
    const now = this.clock.now();
    const values = new Map<string, string>();
    this.keys.get(key)?.forEach(({ value, expiresAt }, field) => {
      if (expiresAt > now) values.set(field, value);
    });
    return Promise.resolve(values);
  }

  set(
    key: string,
    field: string,
    value: string,
    lifeMs: number,
  ): Promise<void> {
    const now = this.clock.now();
    this.sweep(now);
    const fields = this.keys.get(key) ?? new Map<string, Entry>();
    this.keys.set(key, fields.set(field, { value, expiresAt: now + lifeMs }));
    return Promise.resolve();
  }

  async claim(
    key: string,
    field: string,
    value: string,
    lifeMs: number,
  ): Promise<boolean> {
    if (this.read(key, field) !== undefined) return false;
    await this.set(key, field, value, lifeMs);
    return true;
  }

  take(key: string, field: string): Promise<string | undefined> {
    const value = this.read(key, field);
    this.keys.get(key)?.delete(field);
    return Promise.resolve(value);
  }

  spend(key: string, rate: Rate, amount: number): Promise<number> {
    const now = this.clock.now();
    this.sweep(now);
    const msEach = rate.periodMs / rate.count;
    const bucket = this.buckets.get(key);
    const owed = bucket
      ? bucket.spent - Math.max(0, now - bucket.spentAt) / msEach
      : 0;
    const spent = Math.max(0, owed) + amount;
    if (spent > rate.burst) {
      return Promise.resolve(Math.ceil((spent - rate.burst) * msEach));
    }
    const expiresAt = now + spent * msEach;
    this.buckets.set(key, { spent, spentAt: now, expiresAt });
    return Promise.resolve(0);
  }

  private read(key: string, field: string): string | undefined {
    const entry = this.keys.get(key)?.get(field);
    return entry && entry.expiresAt > this.clock.now()
      ? entry.value
      : undefined;
  }

  private sweep(now: number): void {
    if (now - this.sweptAt < SWEEP_EVERY_MS) return;
    this.sweptAt = now;
    dropExpired(this.buckets, now);
    for (const [key, fields] of this.keys) {
      dropExpired(fields, now);
      if (fields.size === 0) this.keys.delete(key);
    }
  }
}
