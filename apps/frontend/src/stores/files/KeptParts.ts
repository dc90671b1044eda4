import {
  Refusal,
  sealChunks,
  splitFileName,
  unsealedSize,
  type Attachment,
  type Chunks,
  type FilePart,
} from "@bandstand/protocol";
import type { Profile } from "../Profile";
import { chunksOf } from "./bytes";
import type { LocalFile } from "./device";

type Copy = Pick<Attachment, "id" | "name" | "mime" | "key"> & {
  sends?: "picked" | "prepared";
};

/** The bytes of one unsent file on the device. A copy that has a key lies there encrypted. */
export class KeptParts {
  private readonly folder: string;

  constructor(
    private readonly profile: Profile,
    fileId: string,
  ) {
    this.folder = `${profile.id}/${fileId}`;
  }

  async write(copy: Copy, part: FilePart, plain: Chunks): Promise<void> {
    const { key } = copy;
    const chunks = key
      ? sealChunks((await this.profile.keys.load()).files, key, part, plain)
      : plain;
    await this.disk.write(this.pathOf(copy, part), chunks);
  }

  /** As it lies, which is how it is uploaded. */
  async open(copy: Copy, part: FilePart): Promise<LocalFile> {
    const mime = part === "content" && !copy.key ? copy.mime : undefined;
    const file = await this.disk.open(this.pathOf(copy, part), mime);
    if (!file) throw new Refusal("file_unreadable");
    return file;
  }

  async openPlain(copy: Copy, part: FilePart): Promise<LocalFile> {
    const { key } = copy;
    const { plain } = this.profile.files;
    const file = await this.open(copy, part);
    return key ? plain.open({ ...copy, key }, part, chunksOf(file)) : file;
  }

  async plainSizeOf(copy: Copy): Promise<number> {
    const { size } = await this.open(copy, "content");
    return copy.key ? unsealedSize(size) : size;
  }

  removePicked(): Promise<void> {
    return this.disk.remove(`${this.folder}/picked`);
  }

  removeAll(): Promise<void> {
    return this.disk.remove(this.folder);
  }

  /** A plain copy keeps its extension, which is how iOS tells what a local file is. */
  private pathOf({ sends = "picked", name, key }: Copy, part: FilePart) {
    if (part === "preview") return `${this.folder}/preview`;
    const extension = key ? "" : splitFileName(name)[1];
    return `${this.folder}/${sends}/content${extension}`;
  }

  private get disk() {
    return this.profile.services.files.kept;
  }
}
