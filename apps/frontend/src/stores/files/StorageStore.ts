import type { StorageUse } from "@bandstand/protocol";
import { makeObservable, observableRef, runInAction } from "mobx";
import type { Profile } from "../Profile";
import type { StagedFile } from "./StagedFile";

/** How much of the quota is used. Once something has asked, it is kept current. */
export class StorageStore {
  use: StorageUse | undefined = undefined;

  constructor(private readonly profile: Profile) {
    makeObservable(this, { use: observableRef });
    profile.events.on("storage.update", (use) => (this.use = use));
    profile.events.on("ready", () => {
      if (this.use) profile.lifetime.inBackground(this.load());
    });
  }

  get freeBytes(): number | undefined {
    return this.use && Math.max(0, this.use.quotaBytes - this.use.usedBytes);
  }

  async load(): Promise<void> {
    const use = await this.profile.api.getStorage();
    runInAction(() => (this.use = use));
  }

  /** What is still being compressed has no size yet, and is left to the host. */
  hasRoomFor(files: StagedFile[]): boolean {
    const sizes = files.map(({ parts, info }) => (parts ? info.bytes : 0));
    const total = sizes.reduce((sum, size) => sum + size, 0);
    return total <= (this.freeBytes ?? Infinity);
  }
}
