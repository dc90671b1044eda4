import {
  BlobSource,
  EncodedAudioPacketSource,
  EncodedVideoPacketSource,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  StreamTarget,
  type StreamTargetChunk,
} from "mediabunny";
import type { Take } from "../../../stores/studio/desktop/engine";
import type { Format, Piece } from "./Encoder.web";
import { failure } from "./messages";
import { isKeyframe } from "./ReplayRing";

/** Workers alone have it, so the page's types leave it out. */
interface SyncHandle {
  write: (data: Uint8Array, where: { at: number }) => number;
  flush: () => void;
  close: () => void;
}
type FileHandle = FileSystemFileHandle & {
  createSyncAccessHandle: () => Promise<SyncHandle>;
};

/**
 * An MP4 being written. A recording goes to disk a second at a time, in
 * fragments that each play without an index, so a crash costs only the last.
 */
export class TakeFile {
  private readonly output: Output;
  private readonly video: EncodedVideoPacketSource;
  private readonly audio = new EncodedAudioPacketSource("aac");
  private origin: number | undefined;

  private constructor(
    readonly name: string,
    kind: Take["kind"],
    private readonly disk: SyncHandle,
    private readonly format: Format,
  ) {
    const write = ({ data, position }: StreamTargetChunk) => {
      const written = disk.write(data, { at: position });
      if (written !== data.length) throw failure("studio_disk_full");
      disk.flush();
    };
    const fastStart = kind === "clip" ? "in-memory" : "fragmented";
    this.output = new Output({
      format: new Mp4OutputFormat({ fastStart, minimumFragmentDuration: 0.5 }),
      target: new StreamTarget(new WritableStream({ write })),
    });
    this.video = new EncodedVideoPacketSource(format.codec);
    this.output.addVideoTrack(this.video);
    this.output.addAudioTrack(this.audio);
  }

  static async create(
    folder: FileSystemDirectoryHandle,
    kind: Take["kind"],
    format: Format,
  ): Promise<TakeFile> {
    const name = `${kind}-${new Date().toISOString().replace(/[:.]/g, "-")}.mp4`;
    const file = await folder.getFileHandle(name, { create: true });
    // `createWritable` would keep nothing until it is closed.
    const disk = await (file as FileHandle).createSyncAccessHandle();
    const take = new TakeFile(name, kind, disk, format);
    await take.output.start();
    return take;
  }

  get isEmpty(): boolean {
    return this.origin === undefined;
  }

  /** The file's time starts at its first keyframe. */
  async add(piece: Piece): Promise<void> {
    if (isKeyframe(piece)) this.origin ??= piece.packet.timestamp;
    const timestamp = piece.packet.timestamp - (this.origin ?? Infinity);
    if (timestamp < 0) return;
    const packet = piece.packet.clone({ timestamp });
    await (piece.track === "video"
      ? this.video.add(packet, this.format.video)
      : this.audio.add(packet, this.format.audio));
  }

  async finish(): Promise<void> {
    try {
      if (!this.isEmpty) await this.output.finalize();
    } finally {
      this.release();
    }
  }

  /** Leaves what has been written as it is. */
  release(): void {
    this.disk.close();
  }
}

/** Measuring a recording that was cut off reads all of its fragments, so it is done once. */
const lengths = new Map<string, number | null>();

async function secondsIn(file: File): Promise<number | null> {
  const key = `${file.name}/${file.size}`;
  if (!lengths.has(key)) {
    const input = new Input({ source: new BlobSource(file), formats: [MP4] });
    const seconds = await input.computeDuration().catch(() => 0);
    lengths.set(key, seconds > 0 ? seconds : null);
    input.dispose();
  }
  return lengths.get(key) ?? null;
}

export async function listTakes(
  folder: FileSystemDirectoryHandle,
  unfinished: string | undefined,
): Promise<Take[]> {
  const takes: Take[] = [];
  for await (const name of folder.keys()) {
    if (name === unfinished) continue;
    const file = await (await folder.getFileHandle(name)).getFile();
    takes.push({
      name,
      kind: name.startsWith("clip") ? "clip" : "recording",
      madeAt: file.lastModified,
      bytes: file.size,
      seconds: await secondsIn(file),
    });
  }
  return takes.sort((a, b) => b.madeAt - a.madeAt);
}
