import { closeSync, fstatSync, openSync, readSync } from 'node:fs';

/** A media time that marks an edit during which nothing is shown. */
export const EMPTY_EDIT = -1;
/** 1.0 in 16.16 fixed point. */
export const NORMAL_RATE = 0x10000;
/** Edits that meet to within about one frame are one run of footage. */
const MAX_GAP_SEC = 0.05;

/** The offsets of a box's content in the file. */
interface Box {
  type: string;
  start: number;
  end: number;
}

interface Edit {
  durationSec: number;
  /** Undefined for an empty edit. */
  mediaStartSec: number | undefined;
  hasNormalRate: boolean;
}

export interface EditSummary {
  /** False if the edits skip, repeat or slow any footage between their start and their end. */
  isContiguous: boolean;
  /** Where the edited picture ends. Undefined if it plays to the end of its media. */
  endSec?: number;
}

class BoxReader {
  private readonly descriptor: number;

  constructor(descriptor: number) {
    this.descriptor = descriptor;
  }

  readBytes(position: number, length: number): Buffer {
    const buffer = Buffer.alloc(length);
    readSync(this.descriptor, buffer, 0, length, position);
    return buffer;
  }

  *listChildren(parent: Box): Generator<Box> {
    let position = parent.start;
    while (position + 8 <= parent.end) {
      const header = this.readBytes(position, 16);
      const has64BitSize = header.readUInt32BE(0) === 1;
      const statedSize = has64BitSize ? Number(header.readBigUInt64BE(8)) : header.readUInt32BE(0);
      const start = position + (has64BitSize ? 16 : 8);
      const end = statedSize === 0 ? parent.end : Math.min(position + statedSize, parent.end);
      if (end < start) return;
      yield { type: header.toString('latin1', 4, 8), start, end };
      position = end;
    }
  }

  findBox(parent: Box, [type, ...rest]: string[]): Box | undefined {
    if (!type) return parent;
    for (const child of this.listChildren(parent)) if (child.type === type) return this.findBox(child, rest);
    return undefined;
  }

  isVersion1(box: Box): boolean {
    return this.readBytes(box.start, 1)[0] === 1;
  }

  /** `header` is an `mvhd` or an `mdhd` box. */
  readTimescale(header: Box): number {
    return this.readBytes(header.start + (this.isVersion1(header) ? 20 : 12), 4).readUInt32BE(0);
  }
}

function isVideoTrack(reader: BoxReader, box: Box): boolean {
  const handler = box.type === 'trak' && reader.findBox(box, ['mdia', 'hdlr']);
  return !!handler && reader.readBytes(handler.start + 8, 4).toString('latin1') === 'vide';
}

function* listEdits(reader: BoxReader, movie: Box, track: Box): Generator<Edit> {
  const editList = reader.findBox(track, ['edts', 'elst']);
  const movieHeader = reader.findBox(movie, ['mvhd']);
  const mediaHeader = reader.findBox(track, ['mdia', 'mdhd']);
  if (!editList || !movieHeader || !mediaHeader) return;
  const movieTimescale = reader.readTimescale(movieHeader);
  const mediaTimescale = reader.readTimescale(mediaHeader);
  const is64Bit = reader.isVersion1(editList);
  const entrySize = is64Bit ? 20 : 12;
  for (let position = editList.start + 8; position + entrySize <= editList.end; position += entrySize) {
    const entry = reader.readBytes(position, entrySize);
    const duration = is64Bit ? Number(entry.readBigUInt64BE(0)) : entry.readUInt32BE(0);
    const mediaTime = is64Bit ? Number(entry.readBigInt64BE(8)) : entry.readInt32BE(4);
    yield {
      durationSec: duration / movieTimescale,
      mediaStartSec: mediaTime === EMPTY_EDIT ? undefined : mediaTime / mediaTimescale,
      hasNormalRate: entry.readInt32BE(entrySize - 4) === NORMAL_RATE,
    };
  }
}

function summarizeEdits(edits: Iterable<Edit>): EditSummary {
  let positionSec = 0;
  let mediaEndSec: number | undefined;
  let endSec: number | undefined;
  for (const { durationSec, mediaStartSec, hasNormalRate } of edits) {
    positionSec += durationSec;
    if (mediaStartSec === undefined) continue;
    const gapSec = Math.abs(mediaStartSec - (mediaEndSec ?? mediaStartSec));
    if (!hasNormalRate || gapSec > MAX_GAP_SEC) return { isContiguous: false };
    mediaEndSec = mediaStartSec + durationSec;
    // A duration of 0 means "unknown".
    if (durationSec > 0) endSec = positionSec;
  }
  return { isContiguous: true, endSec };
}

/** Reads the edit list of the first video track of the MP4 or MOV file at `path`. Mediabunny reads only its start. */
export function readEditSummary(path: string): EditSummary {
  const descriptor = openSync(path, 'r');
  try {
    const reader = new BoxReader(descriptor);
    const movie = reader.findBox({ type: 'file', start: 0, end: fstatSync(descriptor).size }, ['moov']);
    const track = movie && [...reader.listChildren(movie)].find((box) => isVideoTrack(reader, box));
    if (!movie || !track) return { isContiguous: true };
    const summary = summarizeEdits(listEdits(reader, movie, track));
    // A fragmented file's header is written before its length is known.
    return reader.findBox(movie, ['mvex']) ? { isContiguous: summary.isContiguous } : summary;
  } finally {
    closeSync(descriptor);
  }
}
