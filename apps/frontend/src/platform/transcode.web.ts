import { registerAacEncoder } from "@mediabunny/aac-encoder";
import {
  ALL_FORMATS,
  BlobSource,
  BufferTarget,
  canEncodeAudio,
  CanvasSink,
  Conversion,
  getFirstEncodableVideoCodec,
  Input,
  Mp4OutputFormat,
  Output,
  Quality,
  StreamTarget,
  type ConversionOptions,
} from "mediabunny";
import {
  fitWithin,
  square,
  type Picture,
  type Progress,
  type Redraw,
} from "../stores/files/device";
import { BlobFile } from "./blobFile.web";
import { workFile } from "./leftovers.web";
import { redraw } from "./redraw.web";

const VIDEO_BITS_PER_SEC = 2_000_000;
const SOUND_BITS_PER_SEC = 128_000;
const VOICE_BITS_PER_SEC = 64_000;
/** A video that is lean already is given no more than this share of its own rate. */
const SHARE_OF_SOURCE_RATE = 0.7;

function inputOf(blob: Blob): Input {
  return new Input({ source: new BlobSource(blob), formats: ALL_FORMATS });
}

async function pictureTrackOf(input: Input) {
  const track = await input.getPrimaryVideoTrack();
  if (track && (await track.canDecode())) return track;
  throw new Error("This browser cannot decode the video.");
}

/** AAC is what every phone plays, and not every browser encodes it. */
async function provideAac(): Promise<void> {
  if (!(await canEncodeAudio("aac"))) registerAacEncoder();
}

async function convert(options: ConversionOptions, progress?: Progress) {
  const conversion = await Conversion.init({
    ...options,
    tracks: "primary",
    tags: {},
    showWarnings: false,
  });
  const lost = conversion.discardedTracks.find(
    ({ reason }) => reason !== "discarded_by_user",
  );
  if (lost) throw new Error(`A track cannot be converted: ${lost.reason}.`);

  progress?.signal.throwIfAborted();
  progress?.signal.addEventListener("abort", () => void conversion.cancel());
  conversion.onProgress = (fraction) => progress?.onProgress(fraction);
  await conversion.execute();
}

export async function inspectVideo(
  blob: Blob,
  how: Redraw,
): Promise<{ durationSec: number; poster: Picture }> {
  const input = inputOf(blob);
  const track = await pictureTrackOf(input);
  const start = await track.getFirstTimestamp();
  const frame = await new CanvasSink(track).getCanvas(Math.max(0, start));
  if (!frame) throw new Error("The video has no picture.");
  return {
    durationSec: await input.computeDuration(),
    poster: await redraw(await createImageBitmap(frame.canvas), how),
  };
}

export async function compressVideo(
  blob: Blob,
  longSide: number,
  progress: Progress,
): Promise<BlobFile> {
  const input = inputOf(blob);
  const track = await pictureTrackOf(input);
  const size = fitWithin(
    {
      width: await track.getDisplayWidth(),
      height: await track.getDisplayHeight(),
    },
    square(longSide),
  );
  // H.264 needs even sides.
  const even = (side: number) => Math.max(2, side - (side % 2));
  const frame = { width: even(size.width), height: even(size.height) };
  const codec = await getFirstEncodableVideoCodec(["avc", "vp9"], frame);
  if (!codec) throw new Error("This browser cannot encode video.");

  const sourceRate = (8 * blob.size) / (await input.computeDuration());
  const bitrate = Math.ceil(
    Math.min(VIDEO_BITS_PER_SEC, sourceRate * SHARE_OF_SOURCE_RATE),
  );
  const sound = await input.getPrimaryAudioTrack();
  const needsAac = sound !== null && (await sound.getCodec()) !== "aac";
  if (needsAac) await provideAac();

  const { handle, remove } = await workFile();
  const sink = await handle.createWritable();
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: false }),
    target: new StreamTarget(
      new WritableStream({ write: (chunk) => sink.write(chunk) }),
      { chunked: true },
    ),
  });
  try {
    await convert(
      {
        input,
        output,
        video: {
          ...frame,
          fit: "fill",
          codec,
          quality: new Quality({ bitrate }),
        },
        audio: needsAac
          ? {
              codec: "aac",
              quality: new Quality({ bitrate: SOUND_BITS_PER_SEC }),
            }
          : undefined,
      },
      progress,
    );
    await sink.close();
  } catch (error) {
    await sink.abort();
    await remove();
    throw error;
  }
  return new BlobFile(await handle.getFile(), () => void remove());
}

/** Browsers record Opus, which iPhones do not play, and without a duration. */
export async function toVoiceNote(recording: Blob): Promise<BlobFile> {
  await provideAac();
  const target = new BufferTarget();
  await convert({
    input: inputOf(recording),
    output: new Output({ format: new Mp4OutputFormat(), target }),
    audio: {
      codec: "aac",
      numberOfChannels: 1,
      quality: new Quality({ bitrate: VOICE_BITS_PER_SEC }),
    },
  });
  if (!target.buffer) throw new Error("The recording came out empty.");
  return new BlobFile(new Blob([target.buffer], { type: "audio/mp4" }));
}
