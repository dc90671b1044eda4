import { newId, type Cancel } from "@bandstand/client";
import {
  openChunks,
  splitFileName,
  type Attachment,
  type Chunks,
  type FilePart,
} from "@bandstand/protocol";
import type { Profile } from "../Profile";
import type { LocalFile } from "./device";

/** Long enough for a picture to pass from one view to the next. */
export const LINGER_MS = 1000;

export type FileRef = Pick<Attachment, "id" | "key">;
type Encrypted = Pick<Attachment, "id" | "name" | "mime"> & { key: string };

interface Copy {
  folder: string;
  holders: number;
  file?: Promise<LocalFile>;
  cancelRemoval?: Cancel;
}

const nameOf = ({ id, key = "" }: FileRef, part: FilePart) =>
  `${id} ${part} ${key}`;

/** Decrypted files, for pictures, players and codecs to open. Each lasts only while it is held. */
export class PlainCopies {
  private readonly copies = new Map<string, Copy>();

  constructor(private readonly profile: Profile) {}

  /** Keeps a part's copy, whenever that is made. */
  hold(file: FileRef, part: FilePart): Cancel {
    const { services, lifetime } = this.profile;
    const name = nameOf(file, part);
    const copy = this.named(name);
    copy.holders++;
    copy.cancelRemoval?.();
    return () => {
      if (--copy.holders > 0) return;
      copy.cancelRemoval = services.clock.after(LINGER_MS, () => {
        this.copies.delete(name);
        lifetime.inBackground(services.files.scratch.remove(copy.folder));
      });
    };
  }

  /** `sealed` is read only if there is no copy yet. */
  open(file: Encrypted, part: FilePart, sealed: Chunks): Promise<LocalFile> {
    const copy = this.named(nameOf(file, part));
    copy.file ??= this.decrypt(file, part, sealed, copy.folder).catch(
      (error: unknown) => {
        copy.file = undefined;
        throw error;
      },
    );
    return copy.file.finally(this.hold(file, part));
  }

  private named(name: string): Copy {
    const { id, services } = this.profile;
    const copy = this.copies.get(name) ?? {
      folder: `${id}/${newId(services.randomBytes)}`,
      holders: 0,
    };
    this.copies.set(name, copy);
    return copy;
  }

  private async decrypt(
    file: Encrypted,
    part: FilePart,
    sealed: Chunks,
    folder: string,
  ): Promise<LocalFile> {
    const { services, keys } = this.profile;
    const plain = openChunks((await keys.load()).files, file.key, part, sealed);
    const [name, mime] =
      part === "content"
        ? [part + splitFileName(file.name)[1], file.mime]
        : [part];
    return services.files.scratch.write(`${folder}/${name}`, plain, mime);
  }
}
