import { execFile } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { promisify } from "node:util";
import { freePort } from "@bandstand/dev-host";
import { findProgram } from "../support/chromium";
import { Program } from "./Program";

export function run(commandLine: string) {
  const [name, ...args] = commandLine.split(" ");
  return promisify(execFile)(findProgram(name), args, {
    encoding: "buffer",
    maxBuffer: 2 ** 26,
    timeout: 90_000,
    killSignal: "SIGKILL",
  });
}

/** Debian's nginx-rtmp as a platform, and a viewer of it. It refuses keys that start with FAKE. */
export class Nginx {
  address = "";
  /** The key of each stream that it has accepted. */
  readonly accepted: string[] = [];
  private folder = "";
  private program: Program;
  private readonly gate = createServer(async (request, response) => {
    const key = new URLSearchParams(await text(request)).get("name");
    if (key.startsWith("FAKE")) response.statusCode = 403;
    else this.accepted.push(key);
    response.end(key);
  });

  async start(): Promise<this> {
    await once(this.gate.listen(0, "127.0.0.1"), "listening");
    const port = await freePort();
    this.address = `rtmp://127.0.0.1:${port}/live`;
    this.folder = await mkdtemp(join(tmpdir(), "bandstand-"));
    const configuration = join(this.folder, "nginx.conf");
    await writeFile(
      configuration,
      `load_module modules/ngx_rtmp_module.so;
       daemon off; master_process off; error_log stderr; pid ${this.folder}/pid;
       events {}
       rtmp {
         access_log off;
         server {
           listen 127.0.0.1:${port};
           application live {
             live on; wait_video on; wait_key on;
             on_publish http://127.0.0.1:${this.gate.address().port}/;
           }
         }
       }`,
    );
    this.program = new Program("nginx", ["-e", "stderr", "-c", configuration]);
    await this.program.listening(port);
    return this;
  }

  async stop() {
    this.gate.close();
    await this.program.stop();
    await rm(this.folder, { recursive: true });
  }

  /** Watches a stream for some seconds, and describes what came. */
  async watch(key: string, seconds = 1) {
    const clip = join(this.folder, "clip.flv");
    await run(
      `ffmpeg -y -fpsprobesize 0 -i ${this.address}/${key} -t ${seconds} -c copy ${clip}`,
    );
    const probe = await run(
      `ffprobe -of json -show_streams -show_packets ${clip}`,
    );
    const { streams, packets } = JSON.parse(String(probe.stdout));
    const [video, audio] = ["video", "audio"].map((type) =>
      streams.find(({ codec_type }) => codec_type === type),
    );
    const { stdout: frame, stderr } = await run(
      `ffmpeg -i ${clip} -map 0:v -frames:v 1 -pix_fmt rgba -f rawvideo pipe:1 -map 0:a -af volumedetect -f null -`,
    );
    return {
      video,
      audio,
      /** The first, as RGBA. */
      frame,
      loudestDb: Number(/max_volume: (\S+)/.exec(String(stderr))[1]),
      keyframesAt: packets
        .filter(
          ({ codec_type, flags }) =>
            codec_type === "video" && flags.includes("K"),
        )
        .map(({ pts_time }) => Number(pts_time)),
    };
  }
}
