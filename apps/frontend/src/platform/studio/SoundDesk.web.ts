import { SAMPLE_RATE } from "./worker/messages";

/** Long enough that muting makes no click. */
const RAMP_SEC = 0.01;
const METER_SAMPLES = 4096;
/** A meter jumps up and sinks by 30 dB a second, so that the eye catches short peaks. */
const PEAK_LEFT_AFTER_SEC = 0.03;

interface Strip {
  source: MediaStreamAudioSourceNode;
  fader: GainNode;
  meter: AnalyserNode;
  player: HTMLAudioElement;
  peak: { level: number; at: number };
}

/** Mixes tracks into one. Nothing reaches the speakers, so nothing feeds back. */
export class SoundDesk {
  private readonly context = new AudioContext({ sampleRate: SAMPLE_RATE });
  private readonly mix = this.context.createMediaStreamDestination();
  private readonly strips = new Map<string, Strip>();
  private readonly recent = new Float32Array(METER_SAMPLES);
  private readonly closing = new AbortController();

  constructor() {
    // With nothing playing into it, the mix would give no samples at all.
    const silence = new ConstantSourceNode(this.context, { offset: 0 });
    silence.connect(this.mix);
    silence.start();
    const { signal } = this.closing;
    addEventListener("click", () => this.wake(), { signal, capture: true });
  }

  get track(): MediaStreamAudioTrack {
    const [track] = this.mix.stream.getAudioTracks();
    if (!track) throw new Error("The mix has no track.");
    return track;
  }

  plug(input: string, track: MediaStreamTrack | undefined): void {
    const old = this.strips.get(input);
    this.strips.delete(input);
    if (old) {
      old.source.disconnect();
      old.meter.disconnect();
      old.player.srcObject = null;
    }
    if (!track) return;

    const { context } = this;
    const stream = new MediaStream([track]);
    // Sound from WebRTC is silent here until some element plays it too.
    const player = Object.assign(new Audio(), {
      muted: true,
      autoplay: true,
      srcObject: stream,
    });
    const source = context.createMediaStreamSource(stream);
    // Closed until its volume is set, so that a muted input lets nothing slip.
    const fader = new GainNode(context, { gain: old?.fader.gain.value ?? 0 });
    const meter = new AnalyserNode(context, { fftSize: METER_SAMPLES });
    source.connect(fader).connect(meter).connect(this.mix);
    const peak = { level: 0, at: 0 };
    this.strips.set(input, { source, fader, meter, player, peak });
    this.wake();
  }

  setVolume(input: string, volume: number): void {
    const { gain } = this.strips.get(input)?.fader ?? {};
    gain?.setTargetAtTime(volume, this.context.currentTime, RAMP_SEC);
  }

  peakOf(input: string): number {
    const strip = this.strips.get(input);
    if (!strip) return 0;
    const at = this.context.currentTime;
    const fallen =
      strip.peak.level * PEAK_LEFT_AFTER_SEC ** (at - strip.peak.at);
    strip.meter.getFloatTimeDomainData(this.recent);
    const level = this.recent.reduce(
      (most, sample) => Math.max(most, Math.abs(sample)),
      fallen,
    );
    strip.peak = { level, at };
    return level;
  }

  close(): Promise<void> {
    this.closing.abort();
    for (const input of [...this.strips.keys()]) this.plug(input, undefined);
    return this.context.close();
  }

  /** A page that was opened without a click may not run sound until it has one, or a microphone. */
  private wake(): void {
    void this.context.resume();
  }
}
