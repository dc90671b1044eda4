import join from "../../assets/sounds/join.wav";
import leave from "../../assets/sounds/leave.wav";
import ring from "../../assets/sounds/ring.wav";
import ringback from "../../assets/sounds/ringback.wav";
import type { Sound } from "../stores/calls/device";

export const SOUNDS: Record<Sound, { asset: number; loop: boolean }> = {
  ring: { asset: ring, loop: true },
  ringback: { asset: ringback, loop: true },
  join: { asset: join, loop: false },
  leave: { asset: leave, loop: false },
};
