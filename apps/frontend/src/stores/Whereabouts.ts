import { action, makeObservable, observable, runInAction } from "mobx";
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
  /** Observable part by part, so that noting a visit redraws only what shows it. */
  readonly last = observable<Memory>({
    channelIds: {},
    widths: {},
    showsMembers: { text: true },
  });
  private readonly shelf: Shelf<Memory>;

  constructor(private readonly profile: Profile) {
    this.shelf = profile.shelf("whereabouts", memorySchema);
    makeObservable(this, { note: action });
  }

  async restore(): Promise<void> {
    const stored = await this.shelf.get(KEY);
    if (stored) runInAction(() => Object.assign(this.last, stored));
  }

  /** Starts reading the last channel from the cache, so that it is there by the time its screen is. */
  prepare(): void {
    const { servers, conversations } = this.profile;
    const server = servers.get(this.last.serverId);
    if (!server) return;
    servers.open(server);
    const id = this.last.channelIds[server.id];
    if (id) conversations.get({ id, serverId: server.id });
  }

  note({ channelIds, widths, showsMembers, ...place }: Partial<Memory>): void {
    const { last } = this;
    Object.assign(last, place);
    Object.assign(last.channelIds, channelIds);
    Object.assign(last.widths, widths);
    Object.assign(last.showsMembers, showsMembers);
    const { lifetime } = this.profile;
    if (lifetime.hasEnded) return;
    lifetime.inBackground(this.shelf.put(KEY, this.last));
  }
}
