import { ENTITLEMENTS, type Entitlements } from "@bandstand/protocol";
import type { Profile } from "../Profile";
import { CustomEmojiStore } from "./CustomEmojiStore";
import { PlainCopies } from "./PlainCopies";
import { Sources } from "./Sources";
import { Staging } from "./Staging";
import { StorageStore } from "./StorageStore";

/** One profile's files: those on their way out, and the way to those on the host. */
export class FileStore {
  readonly staging: Staging;
  readonly sources: Sources;
  readonly plain: PlainCopies;
  readonly storage: StorageStore;
  readonly emoji: CustomEmojiStore;

  constructor(private readonly profile: Profile) {
    this.staging = new Staging(profile);
    this.sources = new Sources(profile);
    this.plain = new PlainCopies(profile);
    this.storage = new StorageStore(profile);
    this.emoji = new CustomEmojiStore(profile);
  }

  get entitlements(): Entitlements {
    return ENTITLEMENTS[this.profile.account?.plan ?? "free"];
  }

  restore(): Promise<void> {
    return this.staging.restore();
  }

  async erase(): Promise<void> {
    const { id, services } = this.profile;
    const { kept, scratch } = services.files;
    await Promise.all([kept.remove(id), scratch.remove(id)]);
  }
}
