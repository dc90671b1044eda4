import { newId } from "@bandstand/client";
import {
  LIMITS,
  OPAQUE_MIME,
  Refusal,
  tidyFileName,
} from "@bandstand/protocol";
import { action, makeObservable, observable, runInAction } from "mobx";
import type { ConversationRef } from "../conversations/Conversation";
import type { Profile } from "../Profile";
import type { Shelf } from "../storage/Shelf";
import type { LocalFile, PickedFile } from "./device";
import { StagedFile, stagedSchema, type Staged } from "./StagedFile";

/** A picked file that cannot be sent. */
export interface Rejection {
  name: string;
  bytes: number;
  error: unknown;
}

/** The files that are picked and not yet sent. They survive a restart. */
export class Staging {
  /** By conversation, until the user picks again, sends, or dismisses them. */
  readonly rejections = observable.map<string, Rejection[]>([], {
    deep: false,
  });
  private readonly files = observable.map<string, StagedFile>([], {
    deep: false,
  });
  private readonly shelf: Shelf<Staged>;
  private lastOrder = 0;

  constructor(private readonly profile: Profile) {
    this.shelf = profile.keys.vault.mixedShelf("staged", stagedSchema);
    makeObservable<this, "hold" | "reject">(this, {
      attach: action,
      dismissRejections: action,
      hold: action,
      reject: action,
    });
  }

  async restore(): Promise<void> {
    const { profile, shelf } = this;
    for (const info of await shelf.all()) {
      if (!info.discarded) this.hold(info);
      else
        profile.lifetime.inBackground(
          new StagedFile(profile, shelf, info).discard(),
        );
    }
  }

  get(id: string): StagedFile | undefined {
    return this.files.get(id);
  }

  /** What waits above a conversation's composer: all that no queued message carries. */
  tray(conversationId: string): StagedFile[] {
    const queued = this.profile.outbox
      .shownIn(conversationId)
      .flatMap((unsent) => unsent.fileIds);
    return [...this.files.values()]
      .filter(({ info }) => info.conversationId === conversationId)
      .filter(({ id }) => !queued.includes(id))
      .sort((a, b) => a.info.order - b.info.order);
  }

  roomIn(conversationId: string): number {
    return LIMITS.attachmentsPerMessage - this.tray(conversationId).length;
  }

  /** Takes the files that are within the limits, and lists the rest as rejected. */
  attach(
    { id: conversationId, serverId }: ConversationRef,
    picked: PickedFile[],
    known?: Partial<Staged>,
  ): StagedFile[] {
    const { services, files, lifetime } = this.profile;
    if (picked.length === 0) return [];
    this.dismissRejections(conversationId);
    lifetime.inBackground(files.storage.load());

    return picked.flatMap(({ name, file }) => {
      this.lastOrder = Math.max(services.clock.now(), this.lastOrder + 1);
      const info: Staged = {
        id: newId(services.randomBytes),
        conversationId,
        serverId,
        order: this.lastOrder,
        name: tidyFileName(name),
        bytes: file.size,
        kind: "file",
        mime: OPAQUE_MIME,
        ...known,
      };
      const isTooLarge = file.size > files.entitlements.uploadBytes;
      if (!isTooLarge && this.roomIn(conversationId) > 0) {
        return [this.hold(info, file)];
      }
      file.release();
      const code = isTooLarge ? "file_too_large" : "attachment_limit";
      this.reject(info, new Refusal(code));
      return [];
    });
  }

  dismissRejections(conversationId: string): void {
    this.rejections.delete(conversationId);
  }

  /** A file of a queued message, which another tab may have picked. */
  async find(id: string): Promise<StagedFile> {
    const info = this.files.get(id)?.info ?? (await this.shelf.get(id));
    if (!info) throw new Refusal("file_unreadable");
    return this.hold(info);
  }

  /** They leave the screen at once, and the disk by the time that this resolves. */
  async discard(ids: string[]): Promise<void> {
    const held = ids.flatMap((id) => this.files.get(id) ?? []);
    runInAction(() => ids.forEach((id) => this.files.delete(id)));
    await Promise.all(held.map((file) => file.discard()));
  }

  private hold(info: Staged, picked?: LocalFile): StagedFile {
    const held = this.files.get(info.id);
    if (held) return held;

    const file = new StagedFile(this.profile, this.shelf, info);
    this.files.set(info.id, file);
    this.profile.lifetime.inBackground(
      file.ready(picked).catch(async (error: unknown) => {
        if (!this.files.has(info.id)) return;
        this.reject(info, error);
        await this.discard([info.id]);
      }),
    );
    return file;
  }

  private reject({ conversationId, name, bytes }: Staged, error: unknown) {
    const earlier = this.rejections.get(conversationId) ?? [];
    this.rejections.set(conversationId, [...earlier, { name, bytes, error }]);
  }
}
