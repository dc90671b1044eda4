import { spawn } from "node:child_process";
import { once } from "node:events";
import type { Readable } from "node:stream";
import {
  MIB,
  type ErrorCode,
  type Ingest,
  type StreamDestination,
} from "@bandstand/protocol";
import type { App } from "../app";
import { BARE_ENVIRONMENT } from "./programs";
import { openTunnel } from "./tunnel";

/** About three seconds of the stream, and about ten. */
const SLOW_PAST_BYTES = MIB;
const STALLED_PAST_BYTES = 4 * MIB;
const MEASURE_EVERY_MS = 3000;

interface Options {
  feed: Readable;
  signal: AbortSignal;
  /** First called when the ingest accepts the stream. */
  onHealth: (health: Pick<StreamDestination, "health" | "kbps">) => void;
}

function pushArguments(ingest: Ingest, tunnelPort: number): string[] {
  const { isSecure, host, port, app, key } = ingest;
  return [
    ..."-loglevel quiet -progress pipe:1".split(" "),
    ..."-f mpegts -scan_all_pmts 0 -fpsprobesize 0 -i pipe:0".split(" "),
    ..."-c copy -f flv -flvflags no_duration_filesize".split(" "),
    ...[
      "-rtmp_tcurl",
      `${isSecure ? "rtmps" : "rtmp"}://${host}:${port}/${app}`,
    ],
    ...["-rtmp_app", app, "-rtmp_playpath", key],
    `rtmp://127.0.0.1:${tunnelPort}`,
  ];
}

/**
 * Copies the encoded stream to one ingest, and gives the reason when that stops.
 * It never makes the feed wait, so no other destination notices. What ffmpeg
 * says is thrown away unread, because both it and the ingest repeat the key.
 */
export async function push(
  app: App,
  ingest: Ingest,
  { feed, signal, onHealth }: Options,
): Promise<ErrorCode> {
  const tunnel = await openTunnel(app, ingest);
  const [program, ...first] = app.services.streamPrograms.ffmpeg;
  const ffmpeg = spawn(
    program,
    [...first, ...pushArguments(ingest, tunnel.port)],
    {
      env: BARE_ENVIRONMENT,
      stdio: ["pipe", "pipe", "ignore"],
      signal,
      killSignal: "SIGKILL",
    },
  );
  const giveUp = (): void => void ffmpeg.kill("SIGKILL");
  const reading = () => ({ at: app.now, bytes: tunnel.bytesSent() });
  let last: ReturnType<typeof reading> | undefined;

  function forward(chunk: Buffer): void {
    const waiting = ffmpeg.stdin.writableLength;
    if (waiting > STALLED_PAST_BYTES) giveUp();
    else ffmpeg.stdin.write(chunk);

    if (!last || app.now < last.at + MEASURE_EVERY_MS) return;
    const before = last;
    last = reading();
    onHealth({
      health: waiting > SLOW_PAST_BYTES ? "slow" : "good",
      kbps: Math.round(
        (8 * (last.bytes - before.bytes)) / (last.at - before.at),
      ),
    });
  }

  ffmpeg.stdin.on("error", giveUp);
  // ffmpeg reports no progress until it has been allowed to publish.
  ffmpeg.stdout.on("data", () => {
    if (last) return;
    last = reading();
    onHealth({ health: "good", kbps: 0 });
  });
  feed.on("data", forward);
  try {
    await once(ffmpeg, "exit");
    return tunnel.obstacle() ?? (last ? "ingest_dropped" : "stream_refused");
  } catch {
    // It could not be run. Node's error lists the arguments, and so the key.
    return "ffmpeg_missing";
  } finally {
    feed.off("data", forward);
    tunnel.close();
  }
}
