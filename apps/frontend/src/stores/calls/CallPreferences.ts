import { action, makeObservable, observableRef } from "mobx";
import { z } from "zod";
import type { Profile } from "../Profile";
import type { Shelf } from "../storage/Shelf";

const KEY = "chosen";

const choicesSchema = z.object({
  microphone: z.string().optional(),
  camera: z.string().optional(),
  speaker: z.string().optional(),
  playsCues: z.boolean().default(true),
  pushToTalk: z.boolean().default(false),
  /** A `KeyboardEvent.code`. This one types nothing, so it works in the composer too. */
  talkKey: z.string().default("F8"),
  /** By user, from 0 to 1. */
  volumes: z.record(z.string(), z.number()).default({}),
});
type Choices = z.infer<typeof choicesSchema>;

/** What a profile remembers from one call to the next. */
export class CallPreferences {
  chosen: Choices = choicesSchema.parse({});
  private readonly shelf: Shelf<Choices>;

  constructor(profile: Profile) {
    this.shelf = profile.shelf("calls", choicesSchema);
    makeObservable(this, { chosen: observableRef, choose: action });
    profile.lifetime.keepSaved(
      () => this.chosen,
      (chosen) => this.shelf.put(KEY, chosen),
    );
  }

  async restore(): Promise<void> {
    const stored = await this.shelf.get(KEY);
    if (stored) this.choose(stored);
  }

  choose(changes: Partial<Choices>): void {
    this.chosen = { ...this.chosen, ...changes };
  }

  volumeOf(userId: string): number {
    return this.chosen.volumes[userId] ?? 1;
  }

  setVolume(userId: string, volume: number): void {
    this.choose({ volumes: { ...this.chosen.volumes, [userId]: volume } });
  }
}
