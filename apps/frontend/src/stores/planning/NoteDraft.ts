import { noteBody, parseOrRefuse, type Note } from "@bandstand/protocol";
import { action, makeObservable, observableRef, runInAction } from "mobx";
import { z } from "zod";
import type { Profile } from "../Profile";
import type { Shelf } from "../storage/Shelf";

const editSchema = z.object({
  body: z.string(),
  /** The version from which the editing began. */
  version: z.int(),
});
export type NoteEdit = z.infer<typeof editSchema>;

/** An unsaved edit of a server's note. It survives a restart. */
export class NoteDraft {
  edit: NoteEdit | undefined = undefined;
  private readonly shelf: Shelf<NoteEdit>;

  constructor(
    private readonly profile: Profile,
    readonly serverId: string,
  ) {
    this.shelf = profile.shelf("noteDrafts", editSchema);
    makeObservable(this, {
      edit: observableRef,
      change: action,
      discard: action,
    });
  }

  async restore(): Promise<void> {
    const stored = await this.shelf.get(this.serverId);
    runInAction(() => (this.edit = stored));
  }

  change({ body, version }: NoteEdit): void {
    this.edit = { body, version };
    this.profile.lifetime.inBackground(
      this.shelf.put(this.serverId, this.edit),
    );
  }

  discard(): Promise<void> {
    this.edit = undefined;
    return this.shelf.remove(this.serverId);
  }

  /** Replaces any version that the editor has been warned of, and is refused if there is a later one. */
  async save(edit: NoteEdit, knownVersion: number): Promise<Note> {
    const { profile, serverId } = this;
    const body = parseOrRefuse(noteBody, edit.body);
    const note = await profile.api.saveNote({ serverId, body, knownVersion });
    // What was typed while it was being saved is still unsaved.
    if (this.edit && this.edit !== edit)
      this.change({ ...this.edit, version: note.version });
    else await this.discard();
    return note;
  }
}
