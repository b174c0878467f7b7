import { getBoxContent } from './boxes';

/** In `tfhd`: a default duration, size and flags follow the track's id, and offsets count from the `moof` box. */
const EXPECTED_HEADER_FLAGS = 0x20038;
/** In `trun`: which optional fields are present. */
const RUN_FIELDS = { dataOffset: 0x1, firstFlags: 0x4, duration: 0x100, size: 0x200, flags: 0x400, timeOffset: 0x800 };
const NON_SYNC_SAMPLE = 0x10000;

/** Times are in the track's timescale. */
export interface Sample {
  duration: number;
  byteCount: number;
  isKeyFrame: boolean;
  /** The presentation time minus the decode time. */
  compositionOffset: number;
}

export interface TrackFragment {
  trackId: number;
  decodeTime: number;
  /** Where the samples' contiguous data starts, from the start of the `moof` box. */
  dataOffset: number;
  samples: Sample[];
}

/** Parses the content of a `traf` box (ISO/IEC 14496-12, 8.8) that Mediabunny wrote. */
export function parseTrackFragment(content: Buffer): TrackFragment {
  const header = getBoxContent(content, ['tfhd']);
  if (header.readUInt32BE(0) !== EXPECTED_HEADER_FLAGS) throw new Error('The tfhd box has unexpected flags.');
  const defaults = { duration: header.readUInt32BE(8), size: header.readUInt32BE(12), flags: header.readUInt32BE(16) };

  const run = getBoxContent(content, ['trun']);
  const presentFields = run.readUInt32BE(0);
  let position = 8;
  function readField(field: keyof typeof RUN_FIELDS, defaultValue: number): number {
    if (!(presentFields & RUN_FIELDS[field])) return defaultValue;
    position += 4;
    return run.readInt32BE(position - 4);
  }

  const dataOffset = readField('dataOffset', 0);
  const firstFlags = readField('firstFlags', defaults.flags);
  const samples = Array.from({ length: run.readUInt32BE(4) }, (_, index) => ({
    duration: readField('duration', defaults.duration),
    byteCount: readField('size', defaults.size),
    isKeyFrame: !(readField('flags', index === 0 ? firstFlags : defaults.flags) & NON_SYNC_SAMPLE),
    compositionOffset: readField('timeOffset', 0),
  }));
  const decodeTime = Number(getBoxContent(content, ['tfdt']).readBigUInt64BE(4));
  return { trackId: header.readUInt32BE(4), decodeTime, dataOffset, samples };
}
