import deafen from "../../assets/sounds/deafen.wav";
import join from "../../assets/sounds/join.wav";
import leave from "../../assets/sounds/leave.wav";
import message from "../../assets/sounds/message.wav";
import mute from "../../assets/sounds/mute.wav";
import ring from "../../assets/sounds/ring.wav";
import ringback from "../../assets/sounds/ringback.wav";
import share from "../../assets/sounds/share.wav";
import undeafen from "../../assets/sounds/undeafen.wav";
import unmute from "../../assets/sounds/unmute.wav";
import unshare from "../../assets/sounds/unshare.wav";
import type { Sound } from "../stores/calls/device";

export const SOUNDS: Record<Sound, { asset: number; loop: boolean }> = {
  ring: { asset: ring, loop: true },
  ringback: { asset: ringback, loop: true },
  join: { asset: join, loop: false },
  leave: { asset: leave, loop: false },
  mute: { asset: mute, loop: false },
  unmute: { asset: unmute, loop: false },
  deafen: { asset: deafen, loop: false },
  undeafen: { asset: undeafen, loop: false },
  share: { asset: share, loop: false },
  unshare: { asset: unshare, loop: false },
  message: { asset: message, loop: false },
};
