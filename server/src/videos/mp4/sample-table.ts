import { type Box, encodeIntegers } from './boxes';
import type { Sample } from './track-fragment';

/** A box's first field holds its version and its flags. */
const VERSION_1 = 1 << 24;

/** `runs` alternates a count and a value. */
function appendToRuns(runs: number[], value: number): void {
  const [previousCount = 0] = runs.at(-1) === value ? runs.splice(-2) : [];
  runs.push(previousCount + 1, value);
}

function createTableBox(type: string, header: number[], entries: readonly number[] = []): Box {
  return { type, content: Buffer.concat([encodeIntegers(header), encodeIntegers(entries)]) };
}

/** One track's index (ISO/IEC 14496-12, 8.6 and 8.7), in a few integers a sample. Times are in its timescale. */
export class SampleTable {
  /** The decode time of the first sample in its fragment. The table's own times count from it. */
  readonly startTime: number;
  /** When the last sample to be presented ends. */
  duration = 0;
  private decodeTime = 0;
  private minCompositionOffset = Infinity;
  private maxCompositionOffset = -Infinity;
  private readonly durationRuns: number[] = [];
  private readonly compositionOffsetRuns: number[] = [];
  private readonly byteCounts: number[] = [];
  private readonly keyFrameNumbers: number[] = [];
  private readonly chunkOffsets: number[] = [];
  /** Triples of a chunk's number, its sample count and its sample description's number. */
  private readonly chunkRuns: number[] = [];

  constructor(startTime: number) {
    this.startTime = startTime;
  }

  addChunk(fileOffset: number, samples: readonly Sample[]): void {
    this.chunkOffsets.push(fileOffset);
    if (this.chunkRuns.at(-2) !== samples.length) this.chunkRuns.push(this.chunkOffsets.length, samples.length, 1);
    for (const sample of samples) this.addSample(sample);
  }

  /** The children of `stbl` that follow `stsd`. */
  createBoxes(): Box[] {
    const { durationRuns, chunkRuns, byteCounts, chunkOffsets, keyFrameNumbers } = this;
    const hasOnlyKeyFrames = keyFrameNumbers.length === byteCounts.length;
    return [
      createTableBox('stts', [0, durationRuns.length / 2], durationRuns),
      ...this.createCompositionBoxes(),
      createTableBox('stsc', [0, chunkRuns.length / 3], chunkRuns),
      createTableBox('stsz', [0, 0, byteCounts.length], byteCounts),
      createTableBox('stco', [0, chunkOffsets.length], chunkOffsets),
      ...(hasOnlyKeyFrames ? [] : [createTableBox('stss', [0, keyFrameNumbers.length], keyFrameNumbers)]),
    ];
  }

  /** For AAC: each packet but the first needs the one before it to be decoded. */
  createPrerollBoxes(): Box[] {
    const groupingType = Buffer.from('roll').readUInt32BE();
    const minusOne = Buffer.from([0xff, 0xff]);
    const descriptionHeader = encodeIntegers([VERSION_1, groupingType, minusOne.length, 1]);
    return [
      { type: 'sgpd', content: Buffer.concat([descriptionHeader, minusOne]) },
      createTableBox('sbgp', [0, groupingType, 2], [1, 0, this.byteCounts.length - 1, 1]),
    ];
  }

  private addSample({ duration, byteCount, isKeyFrame, compositionOffset }: Sample): void {
    appendToRuns(this.durationRuns, duration);
    appendToRuns(this.compositionOffsetRuns, compositionOffset);
    this.byteCounts.push(byteCount);
    if (isKeyFrame) this.keyFrameNumbers.push(this.byteCounts.length);
    this.minCompositionOffset = Math.min(this.minCompositionOffset, compositionOffset);
    this.maxCompositionOffset = Math.max(this.maxCompositionOffset, compositionOffset);
    this.decodeTime += duration;
    this.duration = Math.max(this.duration, this.decodeTime + compositionOffset);
  }

  private createCompositionBoxes(): Box[] {
    const { compositionOffsetRuns: runs, minCompositionOffset: min, maxCompositionOffset: max } = this;
    if (min === 0 && max === 0) return [];
    return [
      createTableBox('ctts', [VERSION_1, runs.length / 2], runs),
      createTableBox('cslg', [0, Math.max(0, -min), min, max, 0, this.duration]),
    ];
  }
}
