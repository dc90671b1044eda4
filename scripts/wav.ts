const HEADER_BYTES = 44;
const SAMPLE_BYTES = 2;

/** One channel of 16-bit sound. `levelAt` gives −1 to 1 for a time in seconds. */
export function toWav(
  seconds: number,
  samplesPerSec: number,
  levelAt: (at: number) => number,
): Buffer {
  const count = Math.round(seconds * samplesPerSec);
  const wav = Buffer.alloc(HEADER_BYTES + count * SAMPLE_BYTES);
  wav.write("RIFF", 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write("WAVEfmt ", 8);
  wav.writeUInt32LE(16, 16);
  wav.writeUInt16LE(1, 20);
  wav.writeUInt16LE(1, 22);
  wav.writeUInt32LE(samplesPerSec, 24);
  wav.writeUInt32LE(samplesPerSec * SAMPLE_BYTES, 28);
  wav.writeUInt16LE(SAMPLE_BYTES, 32);
  wav.writeUInt16LE(8 * SAMPLE_BYTES, 34);
  wav.write("data", 36);
  wav.writeUInt32LE(count * SAMPLE_BYTES, 40);
  for (let index = 0; index < count; index++) {
    const sample = Math.round(levelAt(index / samplesPerSec) * 0x7fff);
    wav.writeInt16LE(sample, HEADER_BYTES + index * SAMPLE_BYTES);
  }
  return wav;
}
