export const SAMPLE_RATE = 48_000;
export const CHANNELS = 2;

const SAMPLES_PER_MS = SAMPLE_RATE / 1000;
/** Further than this from the clock, sound is dropped or silence put in. */
const JUMP_PAST_MS = 150;
/** The same when it stays this far for a second, since stretching would take up to a minute. */
const REALIGN_PAST_MS = 30;
const REALIGN_EVERY_MS = 1000;
/** Further than this on average, it is stretched too slightly to hear. */
const STRETCH_PAST_MS = 10;
const SMOOTHING = 0.02;

export interface Sound {
  samples: Int16Array;
  sampleRate: number;
  channelCount: number;
}

function resample(
  { samples, channelCount }: Sound,
  length: number,
): Int16Array {
  const last = samples.length / channelCount - 1;
  const stereo = new Int16Array(length * CHANNELS);
  for (let index = 0; index < stereo.length; index++) {
    const channel = Math.min(index % CHANNELS, channelCount - 1);
    const position = (Math.floor(index / CHANNELS) * last) / (length - 1);
    const before = samples[Math.floor(position) * channelCount + channel] ?? 0;
    const after = samples[Math.ceil(position) * channelCount + channel] ?? 0;
    stereo[index] = before + (after - before) * (position % 1);
  }
  return stereo;
}

/** Turns whatever sound arrives into 48 kHz stereo that keeps to the picture's clock. */
export class Soundtrack {
  private written = 0;
  private usualLeadMs = 0;
  private spell = { endsAtMs: REALIGN_EVERY_MS, mostLeadMs: -Infinity };
  private dropsUntilMs = 0;

  constructor(private readonly write: (stereo: Int16Array) => void) {}

  add(sound: Sound, nowMs: number): void {
    const { samples, channelCount, sampleRate } = sound;
    const length = Math.round(
      (samples.length / channelCount) * (SAMPLE_RATE / sampleRate),
    );
    const leadMs = (this.written + length) / SAMPLES_PER_MS - nowMs;
    if (leadMs > JUMP_PAST_MS || nowMs < this.dropsUntilMs) return;

    this.usualLeadMs += (leadMs - this.usualLeadMs) * SMOOTHING;
    const hasDrifted = Math.abs(this.usualLeadMs) > STRETCH_PAST_MS;
    const excess = hasDrifted ? Math.sign(this.usualLeadMs) : 0;
    this.put(resample(sound, length - excess));
    this.realign(leadMs, nowMs);
  }

  fillGap(nowMs: number): void {
    const missingMs = nowMs - this.written / SAMPLES_PER_MS;
    if (missingMs > JUMP_PAST_MS) this.putSilence(missingMs);
  }

  /** A busy machine only makes sound seem late, so its greatest lead is the true one. */
  private realign(leadMs: number, nowMs: number): void {
    const offMs = Math.max(this.spell.mostLeadMs, leadMs);
    this.spell.mostLeadMs = offMs;
    if (nowMs < this.spell.endsAtMs) return;
    this.spell = { endsAtMs: nowMs + REALIGN_EVERY_MS, mostLeadMs: -Infinity };
    if (Math.abs(offMs) <= REALIGN_PAST_MS) return;

    this.usualLeadMs = 0;
    if (offMs > 0) this.dropsUntilMs = nowMs + offMs;
    else this.putSilence(-offMs);
  }

  private putSilence(ms: number): void {
    this.put(new Int16Array(Math.floor(ms * SAMPLES_PER_MS) * CHANNELS));
  }

  private put(stereo: Int16Array): void {
    this.written += stereo.length / CHANNELS;
    this.write(stereo);
  }
}
