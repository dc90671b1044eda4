import type { Cancel } from "@bandstand/client";
import { FILE_LIMITS, Refusal } from "@bandstand/protocol";
import { action, makeObservable, observable, observableRef } from "mobx";
import type { ConversationRef } from "../conversations/Conversation";
import type { Profile } from "../Profile";
import type { Microphone } from "./device";
import type { StagedFile } from "./StagedFile";

const LISTEN_EVERY_MS = 100;
const SHORTEST_SEC = 0.5;
const SILENCE_DECIBELS = -55;
const WAVEFORM_BARS = 48;
const TALLEST_BAR = 15;

/** The loudest moment of each stretch, against the loudest of all. */
function waveformOf(levels: number[]): string {
  const loudest = Math.max(...levels) || 1;
  const step = levels.length / WAVEFORM_BARS;
  return Array.from({ length: WAVEFORM_BARS }, (_, bar) => {
    const stretch = levels.slice(bar * step, Math.ceil((bar + 1) * step));
    const height = Math.max(0, ...stretch) / loudest;
    return Math.round(height * TALLEST_BAR).toString(16);
  }).join("");
}

/** From 0 to 1, a bar each. A note that came without a waveform gets a flat one. */
export function levelsOf(waveform = "3".repeat(WAVEFORM_BARS)): number[] {
  return Array.from(waveform, (digit) => parseInt(digit, 16) / TALLEST_BAR);
}

/** Records voice notes into a conversation's tray. Only `cancel` loses one. */
export class VoiceRecording {
  state: "idle" | "starting" | "recording" | "finishing" = "idle";
  seconds = 0;
  /** The loudness so far, from 0 to 1. */
  levels: number[] = [];
  private microphone: Microphone | undefined;
  private stopListening: Cancel | undefined;

  constructor(
    private readonly profile: Profile,
    private readonly conversation: ConversationRef,
    private readonly openMicrophone: () => Promise<Microphone>,
    private readonly fileName: string,
  ) {
    makeObservable<this, "listen" | "become">(this, {
      state: observable,
      seconds: observable,
      levels: observableRef,
      listen: action,
      become: action,
    });
  }

  get isActive(): boolean {
    return this.state !== "idle";
  }

  async start(): Promise<void> {
    if (this.isActive) return;
    if (this.profile.files.staging.roomIn(this.conversation.id) <= 0) {
      throw new Refusal("attachment_limit");
    }
    this.become("starting");
    const microphone = await this.openMicrophone().catch((error: unknown) => {
      this.become("idle");
      throw error;
    });
    // The user may have left while the system was asking for permission.
    if (this.state !== "starting") return microphone.discard();

    this.microphone = microphone;
    this.become("recording");
    this.listenSoon(microphone);
  }

  /** Puts what was recorded in the tray, to be heard and sent from there. */
  async finish(): Promise<StagedFile | undefined> {
    if (this.seconds < SHORTEST_SEC) {
      await this.cancel();
      return undefined;
    }
    const microphone = this.take();
    if (!microphone) return undefined;

    this.become("finishing");
    try {
      const picked = { name: this.fileName, file: await microphone.finish() };
      return this.profile.files.staging.attach(this.conversation, [picked], {
        kind: "voice",
        mime: "audio/mp4",
        sends: "picked",
        durationSec: Math.round(this.seconds * 10) / 10,
        waveform: waveformOf(this.levels),
      })[0];
    } finally {
      this.become("idle");
    }
  }

  async cancel(): Promise<void> {
    if (this.state === "finishing") return;
    this.become("idle");
    await this.take()?.discard();
  }

  private listenSoon(microphone: Microphone): void {
    const { clock } = this.profile.services;
    this.stopListening = clock.after(LISTEN_EVERY_MS, () =>
      this.listen(microphone),
    );
  }

  private listen(microphone: Microphone): void {
    const { isRecording, seconds, decibels } = microphone.status();
    // A recorder that has stopped may report no length at all.
    const longest = Math.max(this.seconds, seconds);
    this.seconds = Math.min(longest, FILE_LIMITS.voiceNoteSec);
    const level = Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
    this.levels = [...this.levels, level];

    if (isRecording && longest < FILE_LIMITS.voiceNoteSec) {
      this.listenSoon(microphone);
    } else {
      this.profile.lifetime.inBackground(this.finish());
    }
  }

  private take(): Microphone | undefined {
    const { microphone } = this;
    this.microphone = undefined;
    this.stopListening?.();
    return microphone;
  }

  private become(state: VoiceRecording["state"]): void {
    this.state = state;
    if (state !== "idle") return;
    this.seconds = 0;
    this.levels = [];
  }
}
