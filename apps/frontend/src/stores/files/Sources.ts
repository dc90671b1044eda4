import { describeRequest, newId } from "@bandstand/client";
import {
  MIB,
  openChunks,
  Refusal,
  ROUTES,
  splitFileName,
  type Attachment,
  type Chunks,
  type FilePart,
  FILE_LIMITS,
} from "@bandstand/protocol";
import { observable, runInAction } from "mobx";
import type { Profile } from "../Profile";
import { download } from "./download";
import { Passes } from "./Passes";

const MOST_DECRYPTED_BYTES = 600 * MIB;

interface Decrypted {
  folder: string;
  /** Zero until it is whole. */
  bytes: number;
  uri: Promise<string>;
}

/** Turns an attachment into an address that a picture, a player or a download can open. */
export class Sources {
  /** How much of each encrypted file that is being fetched has arrived, by id. */
  readonly progress = observable.map<string, number>();
  private readonly passes: Passes;
  /** Least recently asked for first. */
  private readonly decrypted = new Map<string, Decrypted>();

  constructor(private readonly profile: Profile) {
    this.passes = new Passes(profile);
  }

  artAddress(artId: string): string {
    return describeRequest(this.profile.host, ROUTES.getArt, { artId }).url;
  }

  /** It goes by the id alone: in a DM, `url` is whatever the sender wrote. */
  async uriOf(file: Attachment, part: FilePart = "content"): Promise<string> {
    if (file.removed) throw new Refusal("file_removed");
    if (file.key) return this.decryptOnce(file, file.key, part);
    return file.art ? this.artAddress(file.id) : this.signed(file.id, part);
  }

  private async signed(fileId: string, part: FilePart): Promise<string> {
    const input = { fileId, part, pass: await this.passes.for(fileId) };
    return describeRequest(this.profile.host, ROUTES.getSignedFile, input).url;
  }

  private decryptOnce(file: Attachment, key: string, part: FilePart) {
    const name = `${file.id} ${part} ${key}`;
    let entry = this.decrypted.get(name);
    if (!entry) {
      const { id, services } = this.profile;
      const folder = `${id}/${newId(services.randomBytes)}`;
      const made: Decrypted = {
        folder,
        bytes: 0,
        uri: this.decrypt(file, key, part, folder).then(
          ({ uri, size }) => {
            this.makeRoom(size);
            made.bytes = size;
            return uri;
          },
          (error: unknown) => {
            this.decrypted.delete(name);
            throw error;
          },
        ),
      };
      entry = made;
    }
    this.decrypted.delete(name);
    this.decrypted.set(name, entry);
    return entry.uri;
  }

  private async decrypt(
    file: Attachment,
    key: string,
    part: FilePart,
    folder: string,
  ) {
    const { services, conversations } = this.profile;
    const cipher = await conversations.courierFor({}).loadFileCipher?.();
    if (!cipher) throw new Refusal("file_unverified");

    const sealed = download(services, await this.signed(file.id, part));
    const plain = this.counted(
      file,
      part,
      openChunks(cipher, key, part, sealed),
    );
    const [name, mime] =
      part === "content"
        ? [part + splitFileName(file.name)[1], file.mime]
        : [part];
    return services.files.scratch.write(`${folder}/${name}`, plain, mime);
  }

  /** A file is fetched unasked because it claims to be small, so it is held to that. */
  private async *counted(file: Attachment, part: FilePart, chunks: Chunks) {
    const isContent = part === "content";
    const most = isContent ? file.bytes : FILE_LIMITS.previewBytes;
    let bytes = 0;
    try {
      for await (const chunk of chunks) {
        bytes += chunk.length;
        if (bytes > most) throw new Refusal("file_unverified");
        const share = Math.round((100 * bytes) / Math.max(1, most)) / 100;
        if (isContent) runInAction(() => this.progress.set(file.id, share));
        yield chunk;
      }
    } finally {
      if (isContent) runInAction(() => this.progress.delete(file.id));
    }
  }

  private makeRoom(forBytes: number): void {
    const { services, lifetime } = this.profile;
    let total = forBytes;
    for (const [name, { bytes, folder }] of [...this.decrypted].reverse()) {
      total += bytes;
      if (bytes === 0 || total <= MOST_DECRYPTED_BYTES) continue;
      this.decrypted.delete(name);
      lifetime.inBackground(services.files.scratch.remove(folder));
    }
  }
}
