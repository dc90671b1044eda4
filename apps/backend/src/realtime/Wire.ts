import type { Duplex } from "node:stream";
import {
  CLOSE_CODES,
  LIMITS,
  Refusal,
  type ServerEvent,
} from "@bandstand/protocol";
import { Sender, WebSocket } from "ws";
import { errorEvent } from "./frames";

export const GOING_AWAY = 1001;
export const TOO_LARGE = 1009;
export const TRY_AGAIN_LATER = 1013;

const GOODBYE_WITHIN_MS = 3000;
const WHOLE_TEXT = { fin: true, opcode: 1 };

// `ws` exports this, but its types leave it out.
declare module "ws" {
  export const Sender: {
    frame: (data: Buffer, options: typeof WHOLE_TEXT) => Buffer[];
  };
}

/** The very bytes that go on the wire, so that they are made once for any number of sockets. */
export function toTextFrame(text: string): Buffer {
  return Buffer.concat(Sender.frame(Buffer.from(text), WHOLE_TEXT));
}

/** A WebSocket that keeps to our limits: it never buffers without end, lingers, or dies unnoticed. */
export class Wire extends WebSocket {
  stream: Duplex | undefined;
  private silentBeats = 0;

  /** Without compression `ws` queues nothing itself, so its frames and ours stay in order. */
  write(frame: Buffer): void {
    const { stream } = this;
    if (!stream || this.readyState !== WebSocket.OPEN) return;
    if (stream.writableLength > LIMITS.unsentSocketBytes)
      this.close(CLOSE_CODES.tooSlow);
    else stream.write(frame);
  }

  writeEvent(event: ServerEvent): void {
    this.write(toTextFrame(JSON.stringify([event])));
  }

  /** `ws` calls this too, as soon as a frame's header says that it is too large. */
  override close(code?: number, reason?: string | Buffer): void {
    if (this.readyState === WebSocket.OPEN) {
      if (code === TOO_LARGE)
        this.writeEvent(errorEvent(new Refusal("frame_too_large")));
      const deadline = setTimeout(() => this.terminate(), GOODBYE_WITHIN_MS);
      this.once("close", () => clearTimeout(deadline));
    }
    super.close(code, reason);
  }

  noteLife(): void {
    this.silentBeats = 0;
  }

  /** Pings after one whole beat of silence, and gives up after another. */
  beat(): void {
    this.silentBeats++;
    if (this.silentBeats === 2) this.ping();
    else if (this.silentBeats > 2) this.terminate();
  }
}
