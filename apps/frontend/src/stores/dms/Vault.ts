import { isRefusal } from "@bandstand/protocol";
import type { z } from "zod";
import type { Profile } from "../Profile";
import type { KeyValueStore } from "../services";
import { Shelf } from "../storage/Shelf";

const SEALED = "sealed:";

/** A shelf that encrypts only what belongs to no server, so that channels never wait for libsodium. */
class MixedShelf<T extends { serverId?: string }> extends Shelf<T> {
  constructor(
    private readonly plain: Shelf<T>,
    ...encrypted: ConstructorParameters<typeof Shelf<T>>
  ) {
    super(...encrypted);
  }

  override put(key: string, value: T): Promise<void> {
    return value.serverId ? this.plain.put(key, value) : super.put(key, value);
  }
}

/** Storage that is encrypted at rest, under a key in the secure store. */
export class Vault implements KeyValueStore {
  readonly secretName: string;
  /** Shared while it is read, since a long history opens hundreds of values at once. */
  private key: Promise<string> | undefined;
  /** Writes that are still being encrypted. What follows on the same name waits for them. */
  private readonly writes = new Map<string, Promise<void>>();

  constructor(private readonly profile: Profile) {
    this.secretName = `storage-key.${profile.id}`;
  }

  shelf<T>(name: string, schema: z.ZodType<T>): Shelf<T> {
    return new Shelf(this, this.prefixOf(name), schema);
  }

  /** For drafts and the outbox, which hold channels' and direct messages alike. */
  mixedShelf<T extends { serverId?: string }>(
    name: string,
    schema: z.ZodType<T>,
  ): Shelf<T> {
    const plain = this.profile.shelf(name, schema);
    return new MixedShelf(plain, this, this.prefixOf(name), schema);
  }

  async get(name: string): Promise<string | undefined> {
    await this.writes.get(name);
    const text = await this.storage.get(name);
    if (!text?.startsWith(SEALED)) return text;

    const { crypto, key } = await this.cipher();
    try {
      return crypto.decryptText(name, text.slice(SEALED.length), key);
    } catch (error) {
      // Like any damaged value, it counts as absent.
      if (isRefusal(error, "unverifiable")) return undefined;
      throw error;
    }
  }

  set(name: string, value: string): Promise<void> {
    return this.inOrder(name, async () => {
      const { crypto, key } = await this.cipher();
      await this.storage.set(name, SEALED + crypto.encrypt(name, value, key));
    });
  }

  async remove(names: string[]): Promise<void> {
    const busy = names.filter((name) => this.writes.has(name));
    await Promise.all([
      this.storage.remove(names),
      ...busy.map((name) =>
        this.inOrder(name, () => this.storage.remove([name])),
      ),
    ]);
  }

  keys(prefix: string): Promise<string[]> {
    return this.storage.keys(prefix);
  }

  private get storage(): KeyValueStore {
    return this.profile.services.storage;
  }

  private prefixOf(name: string): string {
    return `${this.profile.id}/${name}/`;
  }

  private inOrder(name: string, write: () => Promise<void>): Promise<void> {
    const done = (this.writes.get(name) ?? Promise.resolve()).then(write);
    const forget = () => {
      if (this.writes.get(name) === settled) this.writes.delete(name);
    };
    const settled = done.then(forget, forget);
    this.writes.set(name, settled);
    return done;
  }

  private async cipher() {
    const { secrets, withLock } = this.profile.services;
    const { crypto } = await this.profile.keys.load();
    this.key ??= withLock(this.secretName, async () => {
      const stored = await secrets.get(this.secretName);
      const key = stored ?? crypto.encode(crypto.random());
      if (!stored) await secrets.set(this.secretName, key);
      return key;
    }).catch((error: unknown) => {
      this.key = undefined;
      throw error;
    });
    return { crypto, key: crypto.decode(await this.key) };
  }
}
