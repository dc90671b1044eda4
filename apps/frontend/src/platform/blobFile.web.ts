import type { LocalFile, PickedFile } from "../stores/files/device";

export class BlobFile implements LocalFile {
  private address: string | undefined;

  constructor(
    readonly blob: Blob,
    private readonly onRelease?: () => void,
  ) {}

  get uri(): string {
    return (this.address ??= URL.createObjectURL(this.blob));
  }

  get size(): number {
    return this.blob.size;
  }

  async read(start: number, length: number): Promise<Uint8Array> {
    const part = this.blob.slice(start, start + length);
    return new Uint8Array(await part.arrayBuffer());
  }

  release(): void {
    if (this.address) URL.revokeObjectURL(this.address);
    this.address = undefined;
    this.onRelease?.();
  }
}

export function blobOf(file: LocalFile): Blob {
  if (file instanceof BlobFile) return file.blob;
  throw new TypeError("In a browser, every local file is a blob.");
}

export function pickedFile(file: File): PickedFile {
  return { name: file.name, file: new BlobFile(file) };
}
