import { spawn } from "node:child_process";
import type { Writable } from "node:stream";
import type { RelayPlan } from "./messages";
import { CHANNELS, SAMPLE_RATE, Soundtrack, type Sound } from "./Soundtrack";

const FPS = 30;
const FRAME_MS = 1000 / FPS;
const FRAMES_PER_KEYFRAME = 2 * FPS;
const FRAMES_PER_OVERLAY = 15;
const MAX_WAITING_FRAMES = FPS;
const VIDEO_KBPS = 3000;
const AUDIO_KBPS = 128;

/** One profile that Twitch, YouTube, Facebook and Kick all take. Only numbers are put into it. */
function encoderArguments({ size, overlay }: RelayPlan): string[] {
  const { width, height } = size;
  const input = "-probesize 32 -analyzeduration 1 -thread_queue_size 16";
  const fitted = `[0:v]scale=${width}:${height},setsar=1`;
  return [
    "-nostdin -loglevel error -filter_complex_threads 1",
    `${input} -reinit_filter 0 -f image2pipe -frame_size 65536 -c:v pgmyuv -framerate ${FPS} -i pipe:3`,
    `${input} -f s16le -ar ${SAMPLE_RATE} -ac ${CHANNELS} -i pipe:4`,
    overlay
      ? `${input} -f rawvideo -pixel_format rgba -video_size ${width}x${height} -framerate ${FPS / FRAMES_PER_OVERLAY} -i pipe:5 -filter_complex ${fitted}[camera];[camera][2:v]overlay=shortest=1[out]`
      : `-filter_complex ${fitted}[out]`,
    "-map [out] -map 1:a -pix_fmt yuv420p -colorspace smpte170m",
    "-c:v libx264 -preset veryfast -tune zerolatency -profile:v main",
    `-g ${FRAMES_PER_KEYFRAME} -keyint_min ${FRAMES_PER_KEYFRAME} -sc_threshold 0`,
    `-b:v ${VIDEO_KBPS}k -maxrate ${VIDEO_KBPS}k -bufsize ${VIDEO_KBPS}k -nal-hrd cbr`,
    `-c:a aac -aac_coder fast -b:a ${AUDIO_KBPS}k`,
    // A destination can join MPEG-TS at any point.
    "-f mpegts -muxdelay 0 -flush_packets 1 pipe:1",
  ].flatMap((part) => part.split(" "));
}

interface Sources {
  /** As PGMYUV. */
  picture: () => Buffer;
  /** As RGBA. */
  overlay: (() => Uint8Array) | undefined;
}

/**
 * Feeds ffmpeg by one steady clock, whatever the sender does, so that platforms
 * see no gap. ffmpeg writes straight to this process's output.
 */
export class Encoder {
  private readonly video: Writable;
  private readonly overlay: Writable;
  private readonly soundtrack: Soundtrack;
  private startedAt: number | undefined;
  private frames = 0;

  constructor(plan: RelayPlan, onExit: () => void) {
    const [program, ...first] = plan.ffmpeg;
    const { stdio } = spawn(program, [...first, ...encoderArguments(plan)], {
      stdio: ["ignore", "inherit", "inherit", "pipe", "pipe", "pipe"],
    }).on("exit", onExit);
    const [video, audio, overlay] = stdio.slice(3) as [
      Writable,
      Writable,
      Writable,
    ];
    this.video = video;
    this.overlay = overlay;
    this.soundtrack = new Soundtrack(({ buffer }) =>
      audio.write(new Uint8Array(buffer)),
    );
  }

  start(sources: Sources): void {
    if (this.startedAt !== undefined) return;
    this.startedAt = performance.now();
    // ffmpeg holds a frame back until it has the overlay that follows it.
    if (sources.overlay) this.overlay.write(sources.overlay());
    this.tick(sources);
  }

  hear(sound: Sound): void {
    if (this.startedAt !== undefined) this.soundtrack.add(sound, this.nowMs);
  }

  private get nowMs(): number {
    return performance.now() - (this.startedAt ?? 0);
  }

  private tick(sources: Sources): void {
    const picture = sources.picture();
    const dueMs = this.frames * FRAME_MS;
    if (this.video.writableLength > picture.length * MAX_WAITING_FRAMES) {
      // ffmpeg is behind. Holding the clock skips picture and sound alike.
      this.startedAt = performance.now() - dueMs;
    } else {
      if (sources.overlay && this.frames % FRAMES_PER_OVERLAY === 0)
        this.overlay.write(sources.overlay());
      this.video.write(picture);
      this.soundtrack.fillGap(dueMs);
      this.frames++;
    }
    setTimeout(
      () => this.tick(sources),
      Math.max(0, dueMs + FRAME_MS - this.nowMs),
    );
  }
}
