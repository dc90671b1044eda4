import { makeObservable, observable, observableRef, runInAction } from "mobx";
import type { z } from "zod";
import type { Profile } from "../Profile";
import { onEachConnection } from "./onEachConnection";

const KEY = "latest";

interface MirrorOptions<T> {
  name: string;
  schema: z.ZodType<T>;
  fetch: () => Promise<T>;
  /** Replaces what the store holds. `isCached` when it may be out of date. */
  apply: (value: T, isCached: boolean) => void;
  /** What the store holds now. */
  read: () => T;
}

/** Keeps a store's list equal to the host's: from the cache first, then afresh on each connection. */
export class Mirror<T> {
  isLoaded = false;
  /** Why the last fetch failed. */
  error: unknown = undefined;
  private changes = 0;

  constructor(
    private readonly profile: Profile,
    private readonly options: MirrorOptions<T>,
  ) {
    makeObservable(this, { isLoaded: observable, error: observableRef });
    onEachConnection(profile, () => this.refresh());
  }

  async restore(): Promise<void> {
    const { name, schema, read } = this.options;
    const shelf = this.profile.shelf(name, schema);
    const stored = await shelf.get(KEY);
    if (stored) this.take(stored, true);
    this.profile.lifetime.keepSaved(read, (value) => shelf.put(KEY, value));
  }

  /** An event changed the list, so an answer that is on its way may be older. */
  noteChange(): void {
    this.changes++;
  }

  async refresh(): Promise<void> {
    const before = this.changes;
    try {
      const answer = await this.options.fetch();
      if (this.changes === before) this.take(answer, false);
      else await this.refresh();
    } catch (error) {
      runInAction(() => (this.error = error));
    }
  }

  private take(value: T, isCached: boolean): void {
    runInAction(() => {
      this.options.apply(value, isCached);
      this.isLoaded = true;
      this.error = undefined;
    });
  }
}
