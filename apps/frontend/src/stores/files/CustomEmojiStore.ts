import { artSchema, isRefusal, type Art } from "@bandstand/protocol";
import { action, observable } from "mobx";
import { z } from "zod";
import type { Profile } from "../Profile";
import type { Shelf } from "../storage/Shelf";

const NONE: Art[] = [];

/** Each server's custom emoji, for the picker and autocomplete. They work offline too. */
export class CustomEmojiStore {
  private readonly lists = observable.map<string, Art[]>([], { deep: false });
  /** The latest fetch for each server that has been asked for. */
  private readonly fetches = new Map<string, Promise<unknown>>();
  private readonly shelf: Shelf<Art[]>;

  constructor(private readonly profile: Profile) {
    this.shelf = profile.shelf("emoji", z.array(artSchema));
    const { events, lifetime } = profile;
    events.on("ready", () => {
      for (const serverId of this.fetches.keys()) this.refresh(serverId);
    });
    events.on("art.update", ({ serverId, kind }) => {
      if (kind === "emoji") this.refresh(serverId);
    });
    events.on("server.remove", ({ serverId }) => {
      this.fetches.delete(serverId);
      this.lists.delete(serverId);
      lifetime.inBackground(this.shelf.remove(serverId));
    });
  }

  of(serverId: string | undefined): Art[] {
    return this.lists.get(serverId ?? "") ?? NONE;
  }

  /** Loads a server's emoji, and keeps them current from then on. */
  follow(serverId: string): void {
    if (this.fetches.has(serverId)) return;
    const restored = this.shelf
      .get(serverId)
      .then((stored) => stored && this.set(serverId, stored));
    this.fetches.set(serverId, restored);
    this.refresh(serverId);
  }

  /** Waits for the fetch before it, so that an old answer never replaces a new one. */
  private refresh(serverId: string): void {
    const { api, lifetime } = this.profile;
    const next = this.fetches.get(serverId)?.then(async () => {
      try {
        const { emoji } = await api.listEmoji({ serverId });
        this.set(serverId, emoji);
        await this.shelf.put(serverId, emoji);
      } catch (error) {
        // The user has left the server, while this device was away.
        if (!isRefusal(error, "not_found")) throw error;
      }
    });
    if (!next) return;
    lifetime.inBackground(next);
    this.fetches.set(serverId, Promise.allSettled([next]));
  }

  private readonly set = action((serverId: string, emoji: Art[]) => {
    this.lists.set(serverId, emoji);
  });
}
