import type { Cancel, Clock } from "@bandstand/client";
import { PROGRAM_FRAME_RATE } from "../../../stores/studio/desktop/engine";

const FRAME_MS = 1000 / PROGRAM_FRAME_RATE;
/** Together longer than a frame, so that a camera's jitter neither doubles frames nor drops them. */
const MOST_EARLY_MS = FRAME_MS;
const MOST_LATE_MS = FRAME_MS / 2;

/**
 * Says when to draw. Frames are stamped on a fixed grid of the clock, so
 * lateness never adds up, but each is drawn as soon as the camera has it.
 */
export class Pacer {
  private slot = 0;
  private cancelTimer: Cancel | undefined;

  constructor(
    private readonly clock: Clock,
    private readonly draw: (stampMs: number) => void,
  ) {
    this.tick();
  }

  readonly hurry = (): void => {
    if (this.clock.now() >= this.dueMs - MOST_EARLY_MS) this.tick();
  };

  private get dueMs(): number {
    return (this.slot + 1) * FRAME_MS;
  }

  private tick(): void {
    const { clock } = this;
    this.slot = Math.max(this.slot + 1, Math.floor(clock.now() / FRAME_MS));
    this.cancelTimer?.();
    this.cancelTimer = clock.after(
      this.dueMs + MOST_LATE_MS - clock.now(),
      () => this.tick(),
    );
    this.draw(this.slot * FRAME_MS);
  }
}
