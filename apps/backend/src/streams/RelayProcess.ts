import { spawn, type ChildProcess } from "node:child_process";
import type { Readable } from "node:stream";
import { LIMITS, STREAM_SIZES, type StreamSetup } from "@bandstand/protocol";
import { z } from "zod";
import type { App } from "../app";
import { BARE_ENVIRONMENT } from "./programs";
import type { FromRelay, ToRelay } from "./relay/messages";

const LAST_WORDS_LENGTH = 2000;

const text = z.string().max(LIMITS.requestBytes);
const fromRelay: z.ZodType<FromRelay> = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("answer"), offerId: z.guid(), sdp: text }),
  z.object({ kind: z.literal("flowing") }),
  z.object({ kind: z.literal("overlay"), png: text }),
]);

interface Options {
  setup: StreamSetup;
  streamerName: string;
  /** Ends the process. */
  signal: AbortSignal;
  onMessage: (message: FromRelay) => void;
  onCrash: () => void;
}

/** The backend's end of a stream's relay. */
export class RelayProcess {
  /** The encoded stream. It flows whether or not anyone listens. */
  readonly feed: Readable;
  private readonly child: ChildProcess;

  constructor(
    { services, settings, log }: App,
    { setup, streamerName, signal, onMessage, onCrash }: Options,
  ) {
    const { ffmpeg, relay } = services.streamPrograms;
    this.child = spawn(relay[0], relay.slice(1), {
      env: BARE_ENVIRONMENT,
      stdio: ["ignore", "pipe", "pipe", "ipc"],
      signal,
      killSignal: "SIGKILL",
    });
    const [feed, complaints] = this.child.stdio.slice(1) as [
      Readable,
      Readable,
    ];
    this.feed = feed.resume();

    let lastWords = "";
    complaints.on("data", (chunk: Buffer) => {
      lastWords = (lastWords + chunk.toString()).slice(-LAST_WORDS_LENGTH);
    });
    const stopped = (cause: unknown): void => {
      if (signal.aborted) return;
      log.error({ cause, lastWords }, "A stream's relay stopped");
      onCrash();
    };
    this.child
      .on("error", stopped)
      .on("exit", (code, killedBy) => stopped(code ?? killedBy))
      .on("message", (message) => {
        const { data, error } = fromRelay.safeParse(message);
        if (!data) stopped(error.issues);
        else if (!signal.aborted) onMessage(data);
      });

    const { title, overlay, orientation, coverText } = setup;
    this.tell({
      kind: "plan",
      plan: {
        ffmpeg,
        size: STREAM_SIZES[orientation],
        overlay: overlay ? { title, name: streamerName } : undefined,
        coverText,
        publicIp: settings.STREAM_PUBLIC_IP,
        portRange: settings.STREAM_PORTS,
      },
    });
  }

  tell(message: ToRelay): void {
    if (this.child.connected) this.child.send(message);
  }
}
