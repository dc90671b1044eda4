import { newId } from "@bandstand/client";
import { id } from "@bandstand/protocol";
import { action, makeObservable, observableRef, runInAction } from "mobx";
import { z } from "zod";
import type { Profile } from "../Profile";
import type { Shelf } from "../storage/Shelf";

const typedSchema = z.object({
  title: z.string(),
  body: z.string(),
  tags: z.string(),
});
export type TypedPost = z.infer<typeof typedSchema>;
const storedSchema = z.object({ id, typed: typedSchema });

const BLANK: TypedPost = { title: "", body: "", tags: "" };

/** What has been typed for a forum's next post. It survives a restart. */
export class PostDraft {
  typed = BLANK;
  /** Stays with the draft, so that publishing it twice makes one post. */
  id: string;
  private readonly shelf: Shelf<z.infer<typeof storedSchema>>;

  constructor(
    private readonly profile: Profile,
    readonly channelId: string,
  ) {
    this.id = newId(profile.services.randomBytes);
    this.shelf = profile.shelf("postDrafts", storedSchema);
    makeObservable(this, { typed: observableRef, change: action });
  }

  get isBlank(): boolean {
    return Object.values(this.typed).every((text) => text.trim() === "");
  }

  async restore(): Promise<void> {
    const stored = await this.shelf.get(this.channelId);
    if (stored) runInAction(() => Object.assign(this, stored));
  }

  change(typed: TypedPost): void {
    const { profile, shelf, channelId } = this;
    this.typed = typed;
    if (this.isBlank) this.id = newId(profile.services.randomBytes);
    profile.lifetime.inBackground(
      this.isBlank
        ? shelf.remove(channelId)
        : shelf.put(channelId, { id: this.id, typed }),
    );
  }

  clear(): void {
    this.change(BLANK);
  }
}
