// The entry of the process that each stream runs: WebRTC in, H.264 and AAC out.
// Any failure ends it, which the backend turns into the stream's `error` state.
import { drawCover, pixelsOf } from "./artwork";
import { Encoder } from "./Encoder";
import { cropToPgm, type Frame } from "./frames";
import type { FromRelay, RelayPlan, ToRelay } from "./messages";
import { Overlay } from "./Overlay";
import { Receiver } from "./Receiver";
import type { Sound } from "./Soundtrack";
import { nonstandard } from "./wrtc";

const REPORT_EVERY_MS = 500;
const FRAME_SIDES_PX = { min: 16, max: 4096 };

function tell(message: FromRelay): void {
  process.send?.(message);
}

/** wrtc's threads can crash or hang an ordinary exit, and there is nothing to save. */
function quit(): void {
  process.kill(process.pid, "SIGKILL");
}

function coverOf({ size, coverText }: RelayPlan): Buffer {
  const rgba = { ...size, data: pixelsOf(drawCover(size, coverText)) };
  const i420 = {
    ...size,
    data: new Uint8Array(size.width * size.height * 1.5),
  };
  nonstandard.rgbaToI420(rgba, i420);
  return cropToPgm(i420, size);
}

class Relay {
  private readonly encoder: Encoder;
  private readonly overlay: Overlay | undefined;
  private receiver: Receiver | undefined;
  private cover: Buffer | undefined;
  private picture: Buffer = Buffer.alloc(0);

  constructor(private readonly plan: RelayPlan) {
    this.encoder = new Encoder(plan, quit);
    this.overlay =
      plan.overlay &&
      new Overlay(plan.size, plan.overlay, (png) =>
        tell({ kind: "overlay", png: png.toString("base64") }),
      );
  }

  async obey(message: ToRelay): Promise<void> {
    if (message.kind === "cover") {
      this.cover = message.isUp
        ? (this.cover ?? coverOf(this.plan))
        : undefined;
    } else if (message.kind === "chat" && this.overlay) {
      this.overlay.chat = message.lines;
    } else if (message.kind === "offer") {
      this.receiver?.close();
      this.receiver = new Receiver(this.plan);
      const sdp = await this.receiver.answer(message.sdp, this);
      tell({ kind: "answer", offerId: message.offerId, sdp });
    }
  }

  async report(): Promise<void> {
    const hasBegun = this.picture.length > 0;
    if (hasBegun && (await this.receiver?.hasReceivedMore()))
      tell({ kind: "flowing" });
  }

  readonly see = (frame: Frame): void => {
    const { min, max } = FRAME_SIDES_PX;
    if ([frame.width, frame.height].some((side) => side < min || side > max))
      return;
    this.picture = cropToPgm(frame, this.plan.size);
    this.encoder.start({
      picture: () => this.cover ?? this.picture,
      overlay: this.overlay?.pixels,
    });
  };

  readonly hear = (sound: Sound): void => {
    if (this.cover) sound.samples.fill(0);
    this.encoder.hear(sound);
  };
}

let relay: Relay | undefined;
let turn: Promise<unknown> = Promise.resolve();

/** One thing at a time, so that no connection is closed halfway through a call to it. */
function inTurn(work: () => unknown): void {
  turn = turn.then(work);
}

process.on("message", (message: ToRelay) => {
  if (message.kind === "plan") relay = new Relay(message.plan);
  else inTurn(() => relay?.obey(message));
});
setInterval(() => {
  if (process.connected) inTurn(() => relay?.report());
  else quit();
}, REPORT_EVERY_MS);
