import { registerAacEncoder } from "@mediabunny/aac-encoder";
import {
  AudioSample,
  AudioSampleSource,
  canEncodeAudio,
  getFirstEncodableVideoCodec,
  Mp4OutputFormat,
  NullTarget,
  Output,
  Quality,
  VideoSample,
  VideoSampleSource,
  type EncodedPacket,
  type VideoCodec,
} from "mediabunny";
import type { Size } from "../../../stores/files/device";
import { PROGRAM_FRAME_RATE } from "../../../stores/studio/desktop/engine";
import { failure, SAMPLE_RATE } from "./messages";

/** 4.1 Mbit/s at 720p, which keeps a clip within the free upload limit. */
const BITS_PER_PIXEL = 0.15;
const SOUND_BITS_PER_SEC = 160_000;
const KEYFRAME_EVERY_SEC = 1;
const CHANNELS = 2;
/** How far the sound card's clock may stray from the picture's before it is pulled back. */
const MOST_DRIFT_SEC = 0.2;

export interface Piece {
  track: "video" | "audio";
  packet: EncodedPacket;
}

/** What a file must be told before its first packets. */
export interface Format {
  codec: VideoCodec;
  video?: EncodedVideoChunkMetadata;
  audio?: EncodedAudioChunkMetadata;
}

interface Listener {
  onPiece: (piece: Piece) => void;
  onFailure: (error: unknown) => void;
}

/** Encodes the program once, for both the recording and the replay buffer. */
export class Encoder {
  readonly format: Format;
  needsKeyframe = true;
  private readonly output = new Output({
    format: new Mp4OutputFormat({ fastStart: "fragmented" }),
    target: new NullTarget(),
  });
  private readonly video: VideoSampleSource;
  private readonly audio: AudioSampleSource;
  private startedAt: number | undefined;
  private samples = 0;
  private isBusy = false;

  private constructor(
    codec: VideoCodec,
    { width, height }: Size,
    private readonly listener: Listener,
  ) {
    const format: Format = (this.format = { codec });
    const bitrate = width * height * PROGRAM_FRAME_RATE * BITS_PER_PIXEL;
    this.video = new VideoSampleSource({
      codec,
      quality: new Quality({ bitrate: Math.round(bitrate) }),
      keyFrameInterval: KEYFRAME_EVERY_SEC,
      latencyMode: "realtime",
      onEncodedPacket(packet, meta) {
        format.video ??= meta;
        listener.onPiece({ track: "video", packet });
      },
    });
    this.audio = new AudioSampleSource({
      codec: "aac",
      quality: new Quality({ bitrate: SOUND_BITS_PER_SEC }),
      onEncodedPacket(packet, meta) {
        format.audio ??= meta;
        listener.onPiece({ track: "audio", packet });
      },
    });
    this.output.addVideoTrack(this.video, { frameRate: PROGRAM_FRAME_RATE });
    this.output.addAudioTrack(this.audio);
  }

  static async start(size: Size, listener: Listener): Promise<Encoder> {
    const codec = await getFirstEncodableVideoCodec(["avc", "vp9"], size);
    if (!codec) throw failure("studio_encoder_failed");
    if (!(await canEncodeAudio("aac"))) registerAacEncoder();
    const encoder = new Encoder(codec, size, listener);
    await encoder.output.start();
    return encoder;
  }

  /** A machine that cannot keep up loses frames here, and never falls behind. */
  addFrame(frame: VideoFrame): void {
    const now = frame.timestamp / 1e6;
    const timestamp = now - (this.startedAt ??= now);
    // A file takes no picture until it has the sound that goes with it.
    const missingSec = timestamp - this.samples / SAMPLE_RATE;
    if (missingSec > MOST_DRIFT_SEC) {
      const length = Math.round(missingSec * SAMPLE_RATE) * CHANNELS;
      this.addSamples(new Float32Array(length));
    }
    if (this.isBusy) return;

    const duration = 1 / PROGRAM_FRAME_RATE;
    const sample = new VideoSample(frame.clone(), { timestamp, duration });
    const how = this.needsKeyframe ? { keyFrame: true } : undefined;
    this.needsKeyframe = false;
    this.isBusy = true;
    this.video
      .add(sample, how)
      .finally(() => {
        sample.close();
        this.isBusy = false;
      })
      .catch(this.listener.onFailure);
  }

  addSound(sound: AudioData): void {
    if (this.startedAt === undefined) return;
    const elapsedSec = performance.now() / 1000 - this.startedAt;
    if (this.samples / SAMPLE_RATE - elapsedSec > MOST_DRIFT_SEC / 4) return;
    const data = new Float32Array(sound.numberOfFrames * CHANNELS);
    sound.copyTo(data, { planeIndex: 0, format: "f32" });
    this.addSamples(data);
  }

  /** Resolves once the last packets have been handed over. */
  finish(): Promise<void> {
    return this.output.finalize();
  }

  abandon(): Promise<void> {
    return this.output.cancel();
  }

  private addSamples(data: Float32Array): void {
    const sample = new AudioSample({
      data,
      format: "f32",
      numberOfChannels: CHANNELS,
      sampleRate: SAMPLE_RATE,
      timestamp: this.samples / SAMPLE_RATE,
    });
    this.samples += data.length / CHANNELS;
    this.audio
      .add(sample)
      .finally(() => sample.close())
      .catch(this.listener.onFailure);
  }
}
