import type { z } from "zod";
import type { KeyValueStore } from "../services";

/** Reads stored JSON. A damaged value counts as absent, so it cannot stop the app from starting. */
export function parseStored<T>(
  schema: z.ZodType<T>,
  text: string | undefined,
): T | undefined {
  try {
    return text === undefined ? undefined : schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** Values of one shape, kept under one prefix of a key-value store. */
export class Shelf<T> {
  constructor(
    private readonly store: KeyValueStore,
    private readonly prefix: string,
    private readonly schema: z.ZodType<T>,
  ) {}

  async get(key: string): Promise<T | undefined> {
    return parseStored(this.schema, await this.store.get(this.prefix + key));
  }

  put(key: string, value: T): Promise<void> {
    return this.store.set(this.prefix + key, JSON.stringify(value));
  }

  remove(...keys: string[]): Promise<void> {
    return this.store.remove(keys.map((key) => this.prefix + key));
  }

  async all(): Promise<T[]> {
    const keys = await this.store.keys(this.prefix);
    const texts = await Promise.all(keys.map((key) => this.store.get(key)));
    return texts.flatMap((text) => parseStored(this.schema, text) ?? []);
  }
}
