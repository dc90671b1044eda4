import { pause } from "@bandstand/client";
import {
  attachmentSchema,
  id,
  isRefusal,
  MIB,
  Refusal,
  splitFileName,
} from "@bandstand/protocol";
import {
  action,
  makeObservable,
  observable,
  observableRef,
  runInAction,
} from "mobx";
import { z } from "zod";
import type { Profile } from "../Profile";
import type { Shelf } from "../storage/Shelf";
import { chunksOf } from "./bytes";
import type { LocalFile } from "./device";
import { prepare } from "./prepare";

const LONG_JOB_BYTES = 15 * MIB;
const FETCH_DECODER_EVERY_MS = 2000;

export const stagedSchema = attachmentSchema
  .omit({ ownerId: true, url: true, art: true, removed: true, key: true })
  .extend({
    conversationId: id,
    serverId: id.optional(),
    order: z.int(),
    /** Which copy is sent. Absent until it has been prepared. */
    sends: z.enum(["picked", "prepared"]).optional(),
    discarded: z.literal(true).optional(),
    /** It was picked as a picture or a video, but goes as a plain file. */
    fallback: z.enum(["image", "video"]).optional(),
  });
export type Staged = z.infer<typeof stagedSchema>;

interface Parts {
  content: LocalFile;
  preview?: LocalFile;
}

/** A file from the moment that it is picked until its message is confirmed. */
export class StagedFile {
  readonly id: string;
  /** Absent until it is ready to be sent. */
  parts: Parts | undefined = undefined;
  /** How far its compression, and then its upload, has come. */
  progress = 0;
  private readonly folder: string;
  private readonly discarding = new AbortController();
  private readying: Promise<Parts> | undefined;

  constructor(
    private readonly profile: Profile,
    private readonly shelf: Shelf<Staged>,
    public info: Staged,
  ) {
    this.id = info.id;
    this.folder = `${profile.id}/${info.id}`;
    makeObservable(this, {
      info: observableRef,
      parts: observableRef,
      progress: observable,
    });
  }

  readonly setProgress = action((fraction: number) => {
    this.progress = Math.round(fraction * 100) / 100;
  });

  /**
   * Copies a picked file to where it survives a restart, and prepares it.
   * Without one, it goes on from wherever an earlier run, or another tab, got to.
   */
  ready(picked?: LocalFile): Promise<Parts> {
    return (this.readying ??= this.exclusively(async () => {
      if (picked) await this.keep(picked).finally(() => picked.release());
      const stored = await this.shelf.get(this.id);
      if (!stored) throw new Refusal("file_unreadable");

      const info = stored.sends ? stored : await this.prepareInTurn(stored);
      const content = await this.open(this.pathOf(info), info.mime);
      const preview = info.hasPreview && (await this.open(this.previewPath));
      runInAction(() => {
        this.info = info;
        this.parts = { content, preview };
        this.progress = 0;
      });
      return { content, preview };
    }));
  }

  async discard(): Promise<void> {
    this.discarding.abort();
    // Noted at once, so that a restart finishes the job and does not show it again.
    await this.shelf.put(this.id, { ...this.info, discarded: true });
    await this.exclusively(async () => {
      this.parts?.content.release();
      this.parts?.preview?.release();
      // The record goes last, so that no crash leaves bytes that nothing knows of.
      await this.disk.remove(this.folder);
      await this.shelf.remove(this.id);
    });
  }

  private async keep(picked: LocalFile): Promise<void> {
    await this.shelf.put(this.id, this.info);
    try {
      await this.disk.write(this.pathOf(this.info), chunksOf(picked));
    } catch (error) {
      throw error instanceof Refusal ? error : new Refusal("file_unreadable");
    }
  }

  /** Ten photos decoded at once would fill a phone's memory. Long jobs queue apart. */
  private async prepareInTurn(before: Staged): Promise<Staged> {
    const { services, lifetime } = this.profile;
    const queue = `preparing.${before.bytes > LONG_JOB_BYTES ? "long" : "short"}`;
    try {
      return await services.withLock(queue, () => this.prepare(before));
    } catch (error) {
      if (!isRefusal(error, "offline") || lifetime.hasEnded) throw error;
      await pause(services.clock, FETCH_DECODER_EVERY_MS);
      return this.prepareInTurn(before);
    }
  }

  private async prepare(before: Staged): Promise<Staged> {
    const file = await this.open(this.pathOf(before));
    if (file.size !== before.bytes || this.discarding.signal.aborted) {
      throw new Refusal("file_unreadable");
    }

    const made: LocalFile[] = [];
    try {
      const { content, preview, ...found } = await prepare(
        { name: before.name, file },
        {
          codecs: this.profile.services.files.codecs,
          signal: this.discarding.signal,
          onProgress: this.setProgress,
          made,
        },
      );
      const sends = content ? "prepared" : "picked";
      const info: Staged = { ...before, ...found, sends };
      if (content) {
        info.bytes = (await this.disk.write(this.pathOf(info), content)).size;
      }
      if (preview) {
        await this.disk.write(this.previewPath, chunksOf(preview));
        info.hasPreview = true;
      }
      await this.shelf.put(this.id, info);
      if (content) await this.disk.remove(`${this.folder}/picked`);
      return info;
    } finally {
      for (const each of made) each.release();
    }
  }

  private async open(path: string, mime?: string): Promise<LocalFile> {
    const file = await this.disk.open(path, mime);
    if (!file) throw new Refusal("file_unreadable");
    return file;
  }

  /** It keeps its extension, which is how iOS tells what a local file is. */
  private pathOf({ sends = "picked", name }: Staged): string {
    return `${this.folder}/${sends}/content${splitFileName(name)[1]}`;
  }

  private get previewPath(): string {
    return `${this.folder}/preview`;
  }

  private get disk() {
    return this.profile.services.files.kept;
  }

  private exclusively<T>(work: () => Promise<T>): Promise<T> {
    return this.profile.services.withLock(`staged.${this.id}`, work);
  }
}
