import { FILE_LIMITS, Refusal } from "@bandstand/protocol";
import type { Profile } from "../Profile";

/** A pass is given out only early in its life, so that a long video can finish on it. */
const USABLE_SHARE = 0.25;

interface Batch {
  fileIds: string[];
  passes: Promise<Record<string, string>>;
}

/** Exchanges file ids for passes. All that one screenful asks for share a request. */
export class Passes {
  private readonly batches = new Map<string, Batch>();
  private gathering: Batch | undefined;

  constructor(private readonly profile: Profile) {}

  async for(fileId: string): Promise<string> {
    const batch = this.batches.get(fileId) ?? this.join(fileId);
    const pass = (await batch.passes)[fileId];
    if (!pass) throw new Refusal("not_found");
    return pass;
  }

  private join(fileId: string): Batch {
    const { gathering } = this;
    const batch =
      gathering && gathering.fileIds.length < FILE_LIMITS.addressesPerRequest
        ? gathering
        : this.startBatch();
    batch.fileIds.push(fileId);
    this.batches.set(fileId, batch);
    return batch;
  }

  private startBatch(): Batch {
    const fileIds: string[] = [];
    return (this.gathering = { fileIds, passes: this.request(fileIds) });
  }

  private async request(fileIds: string[]): Batch["passes"] {
    const { api, services, lifetime } = this.profile;
    const forget = () => fileIds.forEach((id) => this.batches.delete(id));
    await Promise.resolve();
    this.gathering = undefined;
    try {
      const { passes, validForMs } = await api.signFiles({ fileIds });
      lifetime.onEnd(services.clock.after(validForMs * USABLE_SHARE, forget));
      return passes;
    } catch (error) {
      forget();
      throw error;
    }
  }
}
