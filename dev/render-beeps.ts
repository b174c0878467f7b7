import { mkdirSync, writeFileSync } from 'node:fs';

const SAMPLE_RATE = 22_050;
const PEAK_AMPLITUDE = 0.8 * 0x7fff;
/** A tone that starts or stops at full amplitude clicks. */
const FADE_SAMPLES = SAMPLE_RATE * 0.008;
const HEADER_BYTES = 44;

/** A frequency of 0 is a rest. Phone speakers are loudest above 800 Hz. */
type Tone = [frequencyHz: number, durationMs: number];

const BEEPS: Record<string, Tone[]> = {
  tick: [[880, 90]],
  start: [[1320, 350]],
  end: [
    [1320, 140],
    [0, 50],
    [1320, 140],
    [0, 50],
    [990, 380],
  ],
};

function synthesizeTone([frequencyHz, durationMs]: Tone): number[] {
  const length = Math.round((SAMPLE_RATE * durationMs) / 1000);
  return Array.from({ length }, (_, index) => {
    const envelope = Math.min(1, index / FADE_SAMPLES, (length - index) / FADE_SAMPLES);
    return Math.round(PEAK_AMPLITUDE * envelope * Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE));
  });
}

/** Encodes 16-bit mono PCM. */
function encodeWav(samples: readonly number[]): Buffer {
  const file = Buffer.alloc(HEADER_BYTES + 2 * samples.length);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Size of the format chunk
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // Channels
  file.writeUInt32LE(SAMPLE_RATE, 24);
  file.writeUInt32LE(2 * SAMPLE_RATE, 28); // Bytes a second
  file.writeUInt16LE(2, 32); // Bytes a frame
  file.writeUInt16LE(16, 34); // Bits a sample
  file.write('data', 36);
  file.writeUInt32LE(2 * samples.length, 40);
  samples.forEach((sample, index) => file.writeInt16LE(sample, HEADER_BYTES + 2 * index));
  return file;
}

const outputDirectory = new URL('../mobile/assets/sounds/', import.meta.url);
mkdirSync(outputDirectory, { recursive: true });
for (const [name, tones] of Object.entries(BEEPS)) {
  writeFileSync(new URL(`${name}.wav`, outputDirectory), encodeWav(tones.flatMap(synthesizeTone)));
}
