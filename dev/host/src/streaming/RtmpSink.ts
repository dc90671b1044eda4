import { spawn } from "node:child_process";
import { once } from "node:events";
import type { ServerResponse } from "node:http";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";
import { PassThrough } from "node:stream";
import { pipeline } from "node:stream/promises";
import { setTimeout as sleep } from "node:timers/promises";
import { freePort } from "../free-port";

const KNOCK_EVERY_MS = 20;
/** RTMP's handshake and commands come to less than this, and a keyframe to more. */
const BYTES_BEFORE_VIDEO = 6000;

function ffmpeg(args: string) {
  return spawn("ffmpeg", `-loglevel fatal ${args}`.split(" "), {
    stdio: ["pipe", "pipe", "inherit"],
  });
}

/** A real RTMP ingest on loopback, which takes any key. ffmpeg runs only while something is sent or watched. */
export class RtmpSink {
  address = "";
  /** On `performance.now()`'s clock. */
  firstFrameAt: number | undefined;
  /** What arrives, as MPEG-TS. */
  readonly feed = new PassThrough().resume();
  private readonly server = createServer((socket) => {
    socket.on("error", () => socket.destroy());
    this.receive(socket).catch(() => socket.destroy());
  }).unref();

  static async start(): Promise<RtmpSink> {
    const sink = new RtmpSink();
    await once(sink.server.listen(0, "127.0.0.1"), "listening");
    const { port } = sink.server.address() as AddressInfo;
    sink.address = `rtmp://127.0.0.1:${port}/live`;
    return sink;
  }

  readonly play = (response: ServerResponse): void => {
    const player = ffmpeg(
      "-f mpegts -analyzeduration 2500000 -i pipe:0 -c copy -f mp4 -movflags frag_keyframe pipe:1",
    );
    const forward = (chunk: Buffer) => player.stdin.write(chunk);
    this.feed.on("data", forward);
    player.on("error", () => response.destroy());
    player.stdin.on("error", () => response.destroy());
    player.stdout.pipe(response.setHeader("content-type", "video/mp4"));
    response.on("close", () => {
      this.feed.off("data", forward);
      player.kill("SIGKILL");
    });
  };

  private async receive(publisher: Socket): Promise<void> {
    const port = await freePort();
    const listener = ffmpeg(
      `-listen 1 -i rtmp://127.0.0.1:${port}/live -c copy -f mpegts pipe:1`,
    );
    await once(listener, "spawn");
    listener.stdout.pipe(this.feed, { end: false });

    while (listener.exitCode === null) {
      const inner = connect({ port, host: "127.0.0.1", noDelay: true });
      const isOpen = await once(inner, "connect").catch(() =>
        sleep(KNOCK_EVERY_MS, false),
      );
      if (!isOpen) continue;
      publisher.setNoDelay().on("data", () => {
        if (publisher.bytesRead > BYTES_BEFORE_VIDEO)
          this.firstFrameAt ??= performance.now();
      });
      return pipeline(publisher, inner, publisher);
    }
  }
}
