import {
  CLOSE_CODES,
  LIMITS,
  Refusal,
  type ServerEvent,
} from "@bandstand/protocol";
import { WebSocket } from "ws";
import { errorEvent } from "./frames";

export const GOING_AWAY = 1001;
export const TOO_LARGE = 1009;
export const TRY_AGAIN_LATER = 1013;

const GOODBYE_WITHIN_MS = 3000;
const AS_TEXT = { binary: false };

/** A WebSocket that keeps to our limits: it never buffers without end, lingers, or dies unnoticed. */
export class Wire extends WebSocket {
  private silentBeats = 0;

  write(frame: Buffer | string): void {
    if (this.readyState !== WebSocket.OPEN) return;
    if (this.bufferedAmount > LIMITS.unsentSocketBytes)
      this.close(CLOSE_CODES.tooSlow);
    else this.send(frame, AS_TEXT);
  }

  writeEvent(event: ServerEvent): void {
    this.write(JSON.stringify([event]));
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
