import type { Cancel } from "@bandstand/client";

export type Sound =
  | "ring"
  | "ringback"
  | "join"
  | "leave"
  | "mute"
  | "unmute"
  | "deafen"
  | "undeafen"
  | "share"
  | "unshare"
  | "message";

/** What the system may do to a call, or tell it. */
export interface SystemRequests {
  toggleMute: () => void;
  leave: () => void;
  /** Something that had taken the microphone, such as a cellular call, is over. */
  resume: () => void;
  setHeadset: (isConnected: boolean) => void;
}

export interface SystemView {
  hasMicrophone: boolean;
  muted: boolean;
  loudspeaker: boolean;
}

/** A call as the system knows it: its sound's route, and its right to go on off screen. */
export interface SystemCall {
  update: (view: SystemView) => Promise<void>;
  end: () => Promise<void>;
}

export interface KeyPress {
  code: string;
  isDown: boolean;
}

/** What calls need of the device, beyond WebRTC. */
export interface CallServices {
  /** It has an earpiece, and its camera stops off screen. */
  isPhone: boolean;
  /** Rings go on until they are cancelled. */
  playSound: (sound: Sound) => Cancel;
  begin: (requests: SystemRequests) => SystemCall;
  /** Absent where there is no keyboard. */
  watchKeys?: (listener: (press: KeyPress) => void) => Cancel;
}
