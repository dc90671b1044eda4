import type { EventOf } from "@bandstand/protocol";
import { makeObservable, observableRef, runInAction } from "mobx";
import { z } from "zod";
import type { Profile } from "./Profile";
import type { Shelf } from "./storage/Shelf";

type Restore = EventOf<"ready">["lastRestore"];

const KEY = "last";
const NEVER = "never";

/** How the names start of the shelves that only ever move forward with the host. */
const AHEAD_OF_HOST = [
  "snapshot",
  "servers",
  "history",
  "boards",
  "cards",
  "dms",
  "dm-search",
  "rosters",
  "opened",
];
const KEY_LISTS = "key-lists";

/**
 * Notices that the host went back to a backup. A dishonest host could claim
 * that to bring back a revoked key, so nothing is forgotten until the user agrees.
 */
export class Rollback {
  pending: Restore = undefined;
  private readonly known: Shelf<string>;

  constructor(private readonly profile: Profile) {
    this.known = profile.shelf("restores", z.string());
    makeObservable(this, { pending: observableRef });
    profile.events.on("ready", ({ lastRestore }) =>
      profile.lifetime.inBackground(this.compare(lastRestore)),
    );
  }

  /** Keeps keys, drafts and the outbox. It ends the profile, so the app must then start again. */
  async accept(): Promise<void> {
    const { id, lifetime, services } = this.profile;
    const { storage } = services;
    lifetime.end();
    for (const name of AHEAD_OF_HOST)
      await storage.remove(await storage.keys(`${id}/${name}`));

    // Whom the user verified is kept, so a different identity still shows as changed.
    const people = this.profile.shelf(KEY_LISTS, z.looseObject({}));
    const prefix = `${id}/${KEY_LISTS}/`;
    for (const key of await storage.keys(prefix)) {
      const userId = key.slice(prefix.length);
      await people.put(userId, { ...(await people.get(userId)), lists: [] });
    }
    await this.known.put(KEY, this.pending?.restoredAt ?? NEVER);
  }

  private async compare(last: Restore): Promise<void> {
    const told = last?.restoredAt ?? NEVER;
    const known = await this.known.get(KEY);
    if (this.profile.lifetime.hasEnded) return;
    if (known === undefined) await this.known.put(KEY, told);
    else if (known !== told) runInAction(() => (this.pending = last));
  }
}
