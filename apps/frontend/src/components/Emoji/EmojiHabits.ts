import { action, makeObservable, observableRef } from "mobx";
import { z } from "zod";
import type { Profile } from "../../stores/Profile";
import type { Shelf } from "../../stores/storage/Shelf";

const KEY = "habits";
const MOST_RECENTS = 24;
const FIRST_REACTIONS = ["👍", "❤️", "😂", "🎉"];

const habitsSchema = z.object({ recents: z.array(z.string()), tone: z.int() });
type Habits = z.infer<typeof habitsSchema>;

/** The emoji that a profile used last, and its skin tone. */
class EmojiHabits implements Habits {
  /** Latest first. */
  recents: string[] = [];
  tone = 0;
  private readonly shelf: Shelf<Habits>;

  constructor(private readonly profile: Profile) {
    this.shelf = profile.shelf("emoji", habitsSchema);
    makeObservable<this, "apply">(this, {
      recents: observableRef,
      tone: observableRef,
      apply: action,
    });
    profile.lifetime.inBackground(
      this.shelf.get(KEY).then((stored) => this.apply(stored ?? {})),
    );
  }

  get quickReactions(): string[] {
    return [...new Set([...this.recents, ...FIRST_REACTIONS])].slice(
      0,
      FIRST_REACTIONS.length,
    );
  }

  remember(emoji: string): void {
    this.save({
      recents: [...new Set([emoji, ...this.recents])].slice(0, MOST_RECENTS),
    });
  }

  chooseTone(tone: number): void {
    this.save({ tone });
  }

  private apply(changes: Partial<Habits>): void {
    Object.assign(this, changes);
  }

  private save(changes: Partial<Habits>): void {
    this.apply(changes);
    const { recents, tone } = this;
    this.profile.lifetime.inBackground(this.shelf.put(KEY, { recents, tone }));
  }
}

const byProfile = new WeakMap<Profile, EmojiHabits>();

/** Read from the device when first asked for, since no first screen needs them. */
export function habitsOf(profile: Profile): EmojiHabits {
  const habits = byProfile.get(profile) ?? new EmojiHabits(profile);
  byProfile.set(profile, habits);
  return habits;
}
