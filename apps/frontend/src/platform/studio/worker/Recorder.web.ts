import { Mutex } from "async-mutex";
import type { Size } from "../../../stores/files/device";
import { CLIP_SEC, type Take } from "../../../stores/studio/desktop/engine";
import { Encoder, type Piece } from "./Encoder.web";
import { failure } from "./messages";
import { ReplayRing } from "./ReplayRing";
import { listTakes, TakeFile } from "./TakeFile.web";

/** The recording and the replay buffer. Their encoder runs only while one of them does. */
export class Recorder {
  encoder: Encoder | undefined;
  private ring: ReplayRing<Piece> | undefined;
  private recording: TakeFile | undefined;
  private readonly oneAtATime = new Mutex();

  constructor(
    private readonly folder: FileSystemDirectoryHandle,
    private readonly size: () => Size,
    private readonly onFault: (error: unknown, isBuffering: boolean) => void,
  ) {}

  setBuffering(on: boolean): Promise<void> {
    return this.oneAtATime.runExclusive(async () => {
      if (on) (await this.needEncoder()).needsKeyframe = true;
      this.ring = on ? (this.ring ?? new ReplayRing(CLIP_SEC)) : undefined;
      if (!on && !this.recording) await this.endEncoder();
    });
  }

  setRecording(on: boolean): Promise<void> {
    return this.oneAtATime.runExclusive(() =>
      on ? this.startRecording() : this.stopRecording(),
    );
  }

  saveClip(): Promise<void> {
    // Taken at once: the moment that was meant is now, not when the disk is free.
    const { ring, encoder, folder } = this;
    const pieces = ring?.pieces;
    return this.oneAtATime.runExclusive(async () => {
      if (!pieces || !encoder) throw failure("replay_stopped");
      if (pieces.length === 0) throw failure("replay_empty");
      const clip = await TakeFile.create(folder, "clip", encoder.format);
      try {
        for (const piece of pieces) await clip.add(piece);
        await clip.finish();
      } catch (error) {
        clip.release();
        await folder.removeEntry(clip.name);
        throw error;
      }
    });
  }

  /** An encoder keeps one size, so the replay buffer starts again. */
  whileResizing(resize: () => void): Promise<void> {
    return this.oneAtATime.runExclusive(async () => {
      await this.stopRecording();
      await this.endEncoder();
      resize();
      if (!this.ring) return;
      this.ring = new ReplayRing(CLIP_SEC);
      await this.needEncoder();
    });
  }

  listTakes(): Promise<Take[]> {
    return this.oneAtATime.runExclusive(() =>
      listTakes(this.folder, this.recording?.name),
    );
  }

  private async startRecording(): Promise<void> {
    const { folder } = this;
    const encoder = await this.needEncoder();
    try {
      this.recording ??= await TakeFile.create(
        folder,
        "recording",
        encoder.format,
      );
      encoder.needsKeyframe = true;
    } finally {
      if (!this.recording && !this.ring) await this.endEncoder();
    }
  }

  private async stopRecording(): Promise<void> {
    if (!this.ring) await this.endEncoder();
    const { recording } = this;
    this.recording = undefined;
    await recording?.finish();
    if (recording?.isEmpty) await this.folder.removeEntry(recording.name);
  }

  private async needEncoder(): Promise<Encoder> {
    if (this.encoder) return this.encoder;
    const encoder: Encoder = await Encoder.start(this.size(), {
      onPiece: (piece) => this.keep(piece),
      onFailure: (error) => {
        if (encoder !== this.encoder) return;
        this.encoder = this.ring = undefined;
        void encoder.abandon();
        this.breakOff(failure("studio_encoder_failed", error));
      },
    });
    return (this.encoder = encoder);
  }

  private async endEncoder(): Promise<void> {
    const { encoder } = this;
    this.encoder = undefined;
    await encoder?.finish();
  }

  private keep(piece: Piece): void {
    const { ring, recording } = this;
    ring?.add(piece);
    recording?.add(piece).catch((error: unknown) => {
      if (recording === this.recording) this.breakOff(error);
    });
  }

  private breakOff(error: unknown): void {
    this.recording?.release();
    this.recording = undefined;
    this.onFault(error, !!this.ring);
    void this.setRecording(false);
  }
}
