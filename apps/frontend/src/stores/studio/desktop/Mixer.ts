import { Refusal } from "@bandstand/protocol";
import {
  action,
  autorun,
  makeObservable,
  observable,
  observableRef,
  reaction,
} from "mobx";
import { Lifetime } from "../../Lifetime";
import type { Services } from "../../services";
import type { Engine } from "./engine";
import type { Setup } from "./Setup";

export const MICROPHONE = "microphone";
export const PHONE = "phone";

/** The sounds that go into the program, each behind a fader. */
export class Mixer {
  /** The microphone, the phone, and screens by their keys. */
  readonly inputs = observable.set<string>();
  microphoneError: unknown = undefined;
  private mutedTogether = [MICROPHONE];
  private listening: Lifetime | undefined;

  constructor(
    private readonly services: Services,
    lifetime: Lifetime,
    private readonly setup: Setup,
    private readonly engine: Engine,
  ) {
    makeObservable<this, "fail">(this, {
      microphoneError: observableRef,
      plug: action,
      muteVoice: action,
      fail: action,
    });
    const cancels = [
      autorun(() => {
        for (const input of this.inputs) {
          const { volume, isMuted } = setup.faderOf(input);
          engine.setVolume(input, isMuted ? 0 : volume);
        }
      }),
      reaction(
        () => setup.data.microphoneId,
        () => void this.openMicrophone(),
        { fireImmediately: true },
      ),
      () => this.listening?.end(),
    ];
    for (const cancel of cancels) lifetime.onEnd(cancel);
  }

  /** A deck must not say "muted" while the phone on the desk still hears its user. */
  get isVoiceMuted(): boolean {
    return [MICROPHONE, ...(this.inputs.has(PHONE) ? [PHONE] : [])].every(
      (input) => this.setup.faderOf(input).isMuted,
    );
  }

  /** Unmuting opens only what muting closed. */
  muteVoice(isMuted: boolean): void {
    if (isMuted === this.isVoiceMuted) return;
    if (isMuted) {
      this.mutedTogether = [MICROPHONE, PHONE].filter(
        (input) => !this.setup.faderOf(input).isMuted,
      );
    }
    for (const input of this.mutedTogether) {
      this.setup.setFader(input, { isMuted });
    }
    if (!isMuted) this.mutedTogether = [MICROPHONE];
  }

  plug(input: string, track: MediaStreamTrack | undefined): void {
    this.engine.setSound(input, track);
    if (track) this.inputs.add(input);
    else this.inputs.delete(input);
  }

  peakOf(input: string): number {
    return this.engine.peakOf(input);
  }

  readonly openMicrophone = async (): Promise<void> => {
    const { rtc } = this.services;
    this.listening?.end();
    const listening = new Lifetime(this.services);
    this.listening = listening;
    this.fail(undefined);
    try {
      const track = await rtc.openMicrophone(this.setup.data.microphoneId);
      listening.onEnd(() => rtc.release(track));
      if (listening.hasEnded) return;
      track.addEventListener("ended", () =>
        this.fail(new Refusal("microphone_unavailable")),
      );
      this.plug(MICROPHONE, track);
    } catch (error) {
      if (!listening.hasEnded) this.fail(error);
    }
  };

  private fail(error: unknown): void {
    this.microphoneError = error;
    this.plug(MICROPHONE, undefined);
  }
}
