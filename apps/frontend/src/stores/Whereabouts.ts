import { action, makeObservable, observableRef, runInAction } from "mobx";
import { z } from "zod";
import type { Profile } from "./Profile";
import type { Shelf } from "./storage/Shelf";

const KEY = "latest";

const memorySchema = z.object({
  path: z.string().optional(),
  serverId: z.string().optional(),
  /** The last channel opened, by server id. */
  channelIds: z.record(z.string(), z.string()),
  /** Of the columns on wide screens. */
  widths: z.record(z.string(), z.number()),
  /** Whether the members stand beside the centre, by channel type. */
  showsMembers: z.record(z.string(), z.boolean()),
});
type Memory = z.infer<typeof memorySchema>;

/** Where a profile was on this device, and how its panels were arranged. */
export class Whereabouts {
  last: Memory = { channelIds: {}, widths: {}, showsMembers: { text: true } };
  private readonly shelf: Shelf<Memory>;

  constructor(private readonly profile: Profile) {
    this.shelf = profile.shelf("whereabouts", memorySchema);
    makeObservable(this, { last: observableRef, note: action });
  }

  async restore(): Promise<void> {
    const stored = await this.shelf.get(KEY);
    if (stored) runInAction(() => (this.last = stored));
  }

  note(changes: Partial<Memory>): void {
    const { last } = this;
    this.last = {
      ...last,
      ...changes,
      channelIds: { ...last.channelIds, ...changes.channelIds },
      widths: { ...last.widths, ...changes.widths },
      showsMembers: { ...last.showsMembers, ...changes.showsMembers },
    };
    const { lifetime } = this.profile;
    if (lifetime.hasEnded) return;
    lifetime.inBackground(this.shelf.put(KEY, this.last));
  }
}
