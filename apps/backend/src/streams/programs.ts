import { execFile } from "node:child_process";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import type { App } from "../app";
import type { CommandLine } from "./relay/messages";

declare module "../services" {
  interface Services {
    streamPrograms: { relay: CommandLine; ffmpeg: CommandLine };
  }
}

/** The build puts the relay beside the backend's bundle. */
export const STREAM_PROGRAMS: App["services"]["streamPrograms"] = {
  relay: [
    process.execPath,
    fileURLToPath(new URL("./relay.js", import.meta.url)),
  ],
  ffmpeg: ["ffmpeg"],
};

/** These programs parse what strangers send, so they inherit none of the host's settings. */
export const BARE_ENVIRONMENT = { PATH: process.env.PATH };

/** Gives a check that stops looking once ffmpeg is found, so installing it needs no restart. */
export function ffmpegCheck({ services, log }: App): () => Promise<boolean> {
  const [program, ...first] = services.streamPrograms.ffmpeg;
  let isFound = false;
  return async () =>
    (isFound ||= await promisify(execFile)(program, [...first, "-encoders"], {
      env: BARE_ENVIRONMENT,
    }).then(
      ({ stdout }) => stdout.includes("libx264"),
      (err: unknown) => {
        log.info({ err }, "Nobody can go live until ffmpeg is on PATH");
        return false;
      },
    ));
}
