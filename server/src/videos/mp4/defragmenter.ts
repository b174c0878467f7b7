import { getOrCreate } from '@cleatbook/domain/lists';
import { Mp4OutputFormat } from 'mediabunny';
import { EMPTY_EDIT, NORMAL_RATE } from '../edit-list';
import {
  type Box,
  BOX_HEADER_BYTES,
  encodeBoxes,
  encodeBoxHeader,
  encodeIntegers,
  findBoxContent,
  getBoxContent,
  parseBoxes,
  replaceBoxContent,
} from './boxes';
import { SampleTable } from './sample-table';
import { parseTrackFragment } from './track-fragment';

const FILE_TYPE: Box = { type: 'ftyp', content: Buffer.from('isom\0\0\x02\0isommp41', 'latin1') };
/** The positions of fields in boxes of version 0. `mvhd` and `mdhd` have `timescale` and `duration` in common. */
const FIELD_OFFSETS = { timescale: 12, duration: 16, trackId: 12, trackDuration: 20, firstMediaTime: 12 };

/** Each edit is a duration in the movie's timescale and a start in the track's. */
function createEditBox(edits: [duration: number, mediaTime: number][]): Box {
  const content = encodeIntegers([0, edits.length, ...edits.flatMap((edit) => [...edit, NORMAL_RATE])]);
  return { type: 'edts', content: encodeBoxes([{ type: 'elst', content }]) };
}

/** Fills in the durations, the edit list and the index that the `trak` box of a fragmented file lacks. */
function completeTrack(track: Buffer, table: SampleTable, movieTimescale: number): Box {
  const trackHeader = getBoxContent(track, ['tkhd']);
  const media = getBoxContent(track, ['mdia']);
  const mediaHeader = getBoxContent(media, ['mdhd']);
  const toMovieTime = (time: number): number =>
    Math.round((time * movieTimescale) / mediaHeader.readUInt32BE(FIELD_OFFSETS.timescale));

  const hiddenTime = findBoxContent(track, ['edts', 'elst'])?.readInt32BE(FIELD_OFFSETS.firstMediaTime) ?? 0;
  const delay = toMovieTime(table.startTime);
  const visibleDuration = toMovieTime(table.duration - hiddenTime);
  mediaHeader.writeUInt32BE(table.duration, FIELD_OFFSETS.duration);
  trackHeader.writeUInt32BE(delay + visibleDuration, FIELD_OFFSETS.trackDuration);

  const children: Box[] = [{ type: 'tkhd', content: trackHeader }];
  if (delay > 0)
    children.push(
      createEditBox([
        [delay, EMPTY_EDIT],
        [visibleDuration, hiddenTime],
      ]),
    );
  else if (hiddenTime > 0) children.push(createEditBox([[visibleDuration, hiddenTime]]));

  const descriptions: Box = { type: 'stsd', content: getBoxContent(media, ['minf', 'stbl', 'stsd']) };
  const isAudio = !!findBoxContent(media, ['minf', 'smhd']);
  const index = encodeBoxes([descriptions, ...table.createBoxes(), ...(isAudio ? table.createPrerollBoxes() : [])]);
  children.push({ type: 'mdia', content: replaceBoxContent(media, ['minf', 'stbl'], index) });
  return { type: 'trak', content: encodeBoxes(children) };
}

/**
 * Makes an ordinary MP4 of a fragmented one, by a header that indexes its samples and wraps all of it in an `mdat` box.
 * Mediabunny writes fragments in constant memory but takes about 400 bytes a packet to build an index, and a phone's
 * player needs an index to seek. Any audio must be AAC.
 */
export class Defragmenter {
  readonly format = new Mp4OutputFormat({
    fastStart: 'fragmented',
    onMoov: (data) => {
      this.movie = getBoxContent(Buffer.from(data), ['moov']);
    },
    onMoof: (data, position) => this.addFragment(getBoxContent(Buffer.from(data), ['moof']), position),
  });
  /** Where in the file the caller writes the output of `format`. The header must fit before it. */
  readonly mediaOffset: number;
  private movie: Buffer = Buffer.alloc(0);
  private readonly tablesByTrackId = new Map<number, SampleTable>();

  constructor(mediaOffset: number) {
    this.mediaOffset = mediaOffset;
  }

  /** Returns the bytes for the start of the file, once all `fileBytes` of it are written. */
  createHeader(fileBytes: number): Buffer {
    const header = encodeBoxes([FILE_TYPE, this.createMovie()]);
    const mediaStart = header.length + BOX_HEADER_BYTES;
    if (mediaStart > this.mediaOffset) throw new Error(`The header exceeds mediaOffset (${this.mediaOffset}).`);
    return Buffer.concat([header, encodeBoxHeader('mdat', fileBytes - mediaStart)]);
  }

  private addFragment(fragment: Buffer, position: number): void {
    for (const { content } of parseBoxes(fragment).filter(({ type }) => type === 'traf')) {
      const { trackId, decodeTime, dataOffset, samples } = parseTrackFragment(content);
      const table = getOrCreate(this.tablesByTrackId, trackId, () => new SampleTable(decodeTime));
      table.addChunk(this.mediaOffset + position + dataOffset, samples);
    }
  }

  private createMovie(): Box {
    const movieHeader = getBoxContent(this.movie, ['mvhd']);
    const readTrackField = ({ content }: Box, offset: number): number =>
      getBoxContent(content, ['tkhd']).readUInt32BE(offset);
    const tracks = parseBoxes(this.movie)
      .filter(({ type }) => type === 'trak')
      .flatMap((track) => {
        const table = this.tablesByTrackId.get(readTrackField(track, FIELD_OFFSETS.trackId));
        return table ? completeTrack(track.content, table, movieHeader.readUInt32BE(FIELD_OFFSETS.timescale)) : [];
      });
    const trackDurations = tracks.map((track) => readTrackField(track, FIELD_OFFSETS.trackDuration));
    movieHeader.writeUInt32BE(Math.max(...trackDurations), FIELD_OFFSETS.duration);
    return { type: 'moov', content: encodeBoxes([{ type: 'mvhd', content: movieHeader }, ...tracks]) };
  }
}
