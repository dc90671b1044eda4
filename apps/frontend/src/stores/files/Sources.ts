import { describeRequest, newId } from "@bandstand/client";
import {
  FILE_LIMITS,
  MIB,
  Refusal,
  ROUTES,
  sealedSize,
  type Attachment,
  type FilePart,
} from "@bandstand/protocol";
import { observable, runInAction } from "mobx";
import type { Profile } from "../Profile";
import { chunksOf } from "./bytes";
import { download } from "./download";
import { Passes } from "./Passes";

const MOST_CACHED_BYTES = 400 * MIB;
/** A larger file is not stored twice over while it is open. */
const LARGEST_CACHED_BYTES = 50 * MIB;

const nameOf = ({ id }: Attachment, part: FilePart) => `${id} ${part}`;

/** Turns an attachment into an address that a picture, a player or a download can open. */
export class Sources {
  /** How much of each encrypted file that is being fetched has arrived, by id. */
  readonly progress = observable.map<string, number>();
  private readonly passes: Passes;
  /** What has been fetched, still encrypted. Least recently asked for first. */
  private readonly cached = new Map<string, { folder: string; size: number }>();

  constructor(private readonly profile: Profile) {
    this.passes = new Passes(profile);
  }

  artAddress(artId: string): string {
    return describeRequest(this.profile.host, ROUTES.getArt, { artId }).url;
  }

  /**
   * It goes by the id alone: in a DM, `url` is whatever the sender wrote.
   * An encrypted file's address works only while `files.plain` holds it.
   */
  async uriOf(file: Attachment, part: FilePart = "content"): Promise<string> {
    const { id, key, art, removed } = file;
    if (removed) throw new Refusal("file_removed");
    if (!key) return art ? this.artAddress(id) : this.signed(id, part);

    const { plain } = this.profile.files;
    const sealed =
      part === "content" && file.bytes > LARGEST_CACHED_BYTES
        ? this.fetchSealed(file, part)
        : this.fetchSealedOnce(file, part);
    try {
      return (await plain.open({ ...file, key }, part, sealed)).uri;
    } catch (error) {
      this.forget(nameOf(file, part));
      throw error;
    }
  }

  private async signed(fileId: string, part: FilePart): Promise<string> {
    const input = { fileId, part, pass: await this.passes.for(fileId) };
    return describeRequest(this.profile.host, ROUTES.getSignedFile, input).url;
  }

  /** A file is fetched unasked because it claims to be small, so it is held to that. */
  private async *fetchSealed(file: Attachment, part: FilePart) {
    const isContent = part === "content";
    const most = sealedSize(isContent ? file.bytes : FILE_LIMITS.previewBytes);
    const address = await this.signed(file.id, part);
    let bytes = 0;
    try {
      for await (const chunk of download(this.profile.services, address)) {
        bytes += chunk.length;
        if (bytes > most) throw new Refusal("file_unverified");
        const share = Math.round((100 * bytes) / most) / 100;
        if (isContent) runInAction(() => this.progress.set(file.id, share));
        yield chunk;
      }
    } finally {
      if (isContent) runInAction(() => this.progress.delete(file.id));
    }
  }

  private async *fetchSealedOnce(file: Attachment, part: FilePart) {
    const { id, services } = this.profile;
    const { scratch } = services.files;
    const name = nameOf(file, part);
    const folder =
      this.cached.get(name)?.folder ?? `${id}/${newId(services.randomBytes)}`;
    const path = `${folder}/sealed`;
    const sealed =
      (await scratch.open(path)) ??
      (await scratch.write(path, this.fetchSealed(file, part)));

    this.cached.delete(name);
    this.cached.set(name, { folder, size: sealed.size });
    this.makeRoom();
    yield* chunksOf(sealed);
  }

  private makeRoom(): void {
    let total = 0;
    for (const [name, { size }] of [...this.cached].reverse()) {
      total += size;
      if (total > MOST_CACHED_BYTES) this.forget(name);
    }
  }

  private forget(name: string): void {
    const { services, lifetime } = this.profile;
    const folder = this.cached.get(name)?.folder;
    this.cached.delete(name);
    if (folder) lifetime.inBackground(services.files.scratch.remove(folder));
  }
}
