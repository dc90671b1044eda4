import { pause } from "@bandstand/client";
import {
  attachmentSchema,
  id,
  isRefusal,
  MIB,
  Refusal,
  type FilePart,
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
import { KeptParts } from "./KeptParts";
import { prepare } from "./prepare";

const LONG_JOB_BYTES = 15 * MIB;
const FETCH_DECODER_EVERY_MS = 2000;

export const stagedSchema = attachmentSchema
  .omit({ ownerId: true, url: true, art: true, removed: true })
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

/** As they are kept and uploaded: encrypted, if the file has a key. */
export interface Parts {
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
  private readonly kept: KeptParts;
  private readonly discarding = new AbortController();
  private readying: Promise<Parts> | undefined;

  constructor(
    private readonly profile: Profile,
    private readonly shelf: Shelf<Staged>,
    public info: Staged,
  ) {
    this.id = info.id;
    this.kept = new KeptParts(profile, info.id);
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
      const info = await this.bringUpToDate(picked).finally(() =>
        picked?.release(),
      );
      const content = await this.kept.open(info, "content");
      const preview =
        info.hasPreview && (await this.kept.open(info, "preview"));
      runInAction(() => {
        this.info = info;
        this.parts = { content, preview };
        this.progress = 0;
      });
      return { content, preview };
    }));
  }

  /** An encrypted file's address works only while `files.plain` holds it. */
  async uriOf(part: FilePart): Promise<string> {
    await this.ready();
    return (await this.kept.openPlain(this.info, part)).uri;
  }

  async discard(): Promise<void> {
    this.discarding.abort();
    // Noted at once, so that a restart finishes the job and does not show it again.
    await this.shelf.put(this.id, { ...this.info, discarded: true });
    await this.exclusively(async () => {
      this.parts?.content.release();
      this.parts?.preview?.release();
      // The record goes last, so that no crash leaves bytes that nothing knows of.
      await this.kept.removeAll();
      await this.shelf.remove(this.id);
    });
  }

  private async bringUpToDate(picked?: LocalFile): Promise<Staged> {
    if (picked) await this.keep(picked);
    const stored = await this.shelf.get(this.id);
    if (!stored) throw new Refusal("file_unreadable");
    if (stored.sends) return stored;
    // Codecs cannot read an encrypted copy, so the original stays until they are done.
    if (stored.key) return this.prepareInTurn(stored, picked);
    picked?.release();
    return this.prepareInTurn(stored);
  }

  private async keep(picked: LocalFile): Promise<void> {
    const info = { ...this.info, key: await this.newKey() };
    await this.shelf.put(this.id, info);
    try {
      await this.kept.write(info, "content", chunksOf(picked));
    } catch (error) {
      throw error instanceof Refusal ? error : new Refusal("file_unreadable");
    }
  }

  /** Ten photos decoded at once would fill a phone's memory. Long jobs queue apart. */
  private async prepareInTurn(
    before: Staged,
    original?: LocalFile,
  ): Promise<Staged> {
    const { services, lifetime, files } = this.profile;
    const queue = `preparing.${before.bytes > LONG_JOB_BYTES ? "long" : "short"}`;
    const letGo = files.plain.hold(before, "content");
    try {
      return await services.withLock(queue, () =>
        this.prepare(before, original),
      );
    } catch (error) {
      // On a PC the original is the user's own file, which they may have moved.
      if (original && !(error instanceof Refusal))
        return await this.prepareInTurn(before);
      if (!isRefusal(error, "offline") || lifetime.hasEnded) throw error;
      await pause(services.clock, FETCH_DECODER_EVERY_MS);
      return await this.prepareInTurn(before, original);
    } finally {
      letGo();
    }
  }

  private async prepare(before: Staged, original?: LocalFile): Promise<Staged> {
    const { kept } = this;
    const { signal } = this.discarding;
    if ((await kept.plainSizeOf(before)) !== before.bytes || signal.aborted) {
      throw new Refusal("file_unreadable");
    }

    const file = original ?? (await kept.openPlain(before, "content"));
    const made: LocalFile[] = [];
    try {
      const { content, preview, ...found } = await prepare(
        { name: before.name, file },
        {
          codecs: this.profile.services.files.codecs,
          signal,
          onProgress: this.setProgress,
          made,
        },
      );
      const info: Staged = { ...before, ...found, sends: "picked" };
      // A key seals each part once, and a run that was cut short may have sealed a preview.
      if (content ?? (preview && before.key)) {
        info.sends = "prepared";
        info.key = await this.newKey();
        await kept.write(info, "content", content ?? chunksOf(file));
        info.bytes = await kept.plainSizeOf(info);
      }
      if (preview) {
        await kept.write(info, "preview", chunksOf(preview));
        info.hasPreview = true;
      }
      await this.shelf.put(this.id, info);
      if (info.sends === "prepared") await kept.removePicked();
      return info;
    } finally {
      for (const each of made) each.release();
    }
  }

  /** Only a direct conversation's files have one. Their records are encrypted too. */
  private async newKey(): Promise<string | undefined> {
    const courier = this.profile.conversations.courierFor(this.info);
    return (await courier.loadFileCipher?.())?.newKey();
  }

  private exclusively<T>(work: () => Promise<T>): Promise<T> {
    return this.profile.services.withLock(`staged.${this.id}`, work);
  }
}
