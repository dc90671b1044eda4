// Makes the app's sounds: a small glockenspiel, as a park band would carry.
import { mkdir, writeFile } from "node:fs/promises";
import { toWav } from "./wav";

const FOLDER = new URL("../apps/frontend/assets/sounds/", import.meta.url);
const SAMPLES_PER_SEC = 16_000;
const ATTACK_SEC = 0.004;
const FADE_SEC = 0.05;

/** Semitones above A 440. */
const [D4, A4, D5, E5, F_SHARP5, A5] = [-7, 0, 5, 7, 9, 12] as const;

/** A struck bar's overtones. The higher ones die sooner. */
const PARTIALS = [
  { ratio: 1, level: 1, damping: 1 },
  { ratio: 2, level: 0.18, damping: 1.8 },
  { ratio: 4, level: 0.1, damping: 4 },
];

interface Tune {
  seconds: number;
  loudness: number;
  /** How long a note takes to fall to a third. */
  ringSec: number;
  beatSec: number;
  /** One a beat. */
  notes: (number | null)[];
}

/** Short and quiet, since it plays over a conversation. */
const cue = (...notes: number[]): Tune => ({
  seconds: 0.3,
  loudness: 0.12,
  ringSec: 0.05,
  beatSec: 0.06,
  notes,
});

const TUNES: Record<string, Tune> = {
  ring: {
    seconds: 3,
    loudness: 0.3,
    ringSec: 0.22,
    beatSec: 0.14,
    notes: [A4, D5, F_SHARP5, A5, null, F_SHARP5, A5, null, E5, null, D5],
  },
  ringback: {
    seconds: 3,
    loudness: 0.12,
    ringSec: 0.35,
    beatSec: 0.36,
    notes: [D4, A4],
  },
  join: {
    seconds: 0.6,
    loudness: 0.18,
    ringSec: 0.1,
    beatSec: 0.08,
    notes: [A4, D5, F_SHARP5],
  },
  leave: {
    seconds: 0.6,
    loudness: 0.18,
    ringSec: 0.1,
    beatSec: 0.1,
    notes: [D5, A4, D4],
  },
  mute: cue(D5, A4),
  unmute: cue(A4, D5),
  deafen: cue(A4, D4),
  undeafen: cue(D4, A4),
  share: cue(D5, E5, A5),
  unshare: cue(A5, E5, D5),
  message: {
    seconds: 0.6,
    loudness: 0.16,
    ringSec: 0.12,
    beatSec: 0.09,
    notes: [A5, F_SHARP5],
  },
};

function strike(note: number, age: number, ringSec: number): number {
  if (age < 0) return 0;
  const turns = 440 * 2 ** (note / 12) * age;
  let sum = 0;
  for (const { ratio, level, damping } of PARTIALS) {
    const left = Math.exp((-age * damping) / ringSec);
    sum += level * left * Math.sin(2 * Math.PI * ratio * turns);
  }
  return sum * Math.min(1, age / ATTACK_SEC);
}

function levelAt(tune: Tune, at: number): number {
  const { seconds, loudness, ringSec, beatSec, notes } = tune;
  let sum = 0;
  for (const [beat, note] of notes.entries()) {
    if (note !== null) sum += strike(note, at - beat * beatSec, ringSec);
  }
  return sum * loudness * Math.min(1, (seconds - at) / FADE_SEC);
}

await mkdir(FOLDER, { recursive: true });
for (const [name, tune] of Object.entries(TUNES)) {
  const wav = toWav(tune.seconds, SAMPLES_PER_SEC, (at) => levelAt(tune, at));
  await writeFile(new URL(`${name}.wav`, FOLDER), wav);
}
