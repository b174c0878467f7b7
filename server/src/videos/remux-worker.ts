import { closeSync, openSync, writeSync } from 'node:fs';
import {
  Conversion,
  EncodedPacketSink,
  FilePathSource,
  Input,
  type InputTrack,
  Logging,
  LogLevel,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  StreamTarget,
  type StreamTargetChunk,
} from 'mediabunny';
import { defineWorkerTask } from '../lib/worker-task';
import { readEditSummary } from './edit-list';
import type { RejectionReason } from './errors';
import { Defragmenter } from './mp4/defragmenter';

const CHUNK_BYTES = 1024 * 1024;
/** A little over three hours at 60 frames a second, with sound. The worker's heap is sized for it. */
const MAX_PACKET_COUNT = 1_200_000;
/** The most that the output's index, which is reserved for the worst case, takes for each packet. */
const INDEX_BYTES_PER_PACKET = 48;
/** Half an hour at 60 frames a second. For a longer clip, Mediabunny's own index would take over 80 MB to build. */
const LONG_CLIP_PACKET_COUNT = 200_000;

// The library logs plain text, and the server's log is JSON.
Logging.level = LogLevel.Silent;

export interface RemuxRequest {
  inputPath: string;
  inputBytes: number;
  outputPath: string;
}

export interface RemuxedClip {
  byteCount: number;
  durationSec: number;
}

export type RemuxResult = RemuxedClip | { rejection: RejectionReason };

async function findRejection({ utilizedTracks, discardedTracks }: Conversion): Promise<RejectionReason | undefined> {
  const isCopied = (type: string): boolean => utilizedTracks.some((track) => track.type === type);
  const isDiscarded = (type: string): boolean => discardedTracks.some(({ track }) => track.type === type);
  if (!isCopied('video')) return isDiscarded('video') ? 'videoCodec' : 'notVideo';
  // An iPhone adds a spatial audio track that cannot be copied, beside an ordinary one that can.
  if (!isCopied('audio') && isDiscarded('audio')) return 'audioCodec';
  for (const track of utilizedTracks) {
    const lastPacket = await new EncodedPacketSink(track).getPacket(Infinity);
    if (!lastPacket) return 'damaged';
  }
  return undefined;
}

/** Phones record AAC. Any other audio codec needs tables of its own, and an unknown one is not copied. */
async function canDefragment(input: Input): Promise<boolean> {
  const codecs = await Promise.all((await input.getAudioTracks()).map((track) => track.getCodec()));
  return codecs.every((codec) => codec === 'aac' || codec === null);
}

/** On a full disk, `writeSync` writes part of the data and only the next call throws. */
function writeBytes(descriptor: number, data: Uint8Array, position: number): void {
  let offset = 0;
  while (offset < data.length) offset += writeSync(descriptor, data, offset, data.length - offset, position + offset);
}

async function copyTracks(input: Input, descriptor: number, request: RemuxRequest): Promise<RemuxResult> {
  if (!(await input.canRead())) return { rejection: 'notVideo' };
  const { isContiguous, endSec } = readEditSummary(request.inputPath);
  if (!isContiguous) return { rejection: 'edited' };

  const packetCounts = new Map<InputTrack, number>();
  for (const track of await input.getTracks()) packetCounts.set(track, (await track.computePacketStats()).packetCount);
  const packetCount = [...packetCounts.values()].reduce((sum, count) => sum + count, 0);
  if (packetCount > MAX_PACKET_COUNT) return { rejection: 'tooLong' };

  const maxIndexBytes = packetCount * INDEX_BYTES_PER_PACKET;
  const shouldDefragment = packetCount > LONG_CLIP_PACKET_COUNT && (await canDefragment(input));
  const defragmenter = shouldDefragment ? new Defragmenter(maxIndexBytes) : undefined;
  const mediaOffset = defragmenter?.mediaOffset ?? 0;
  const maxOutputBytes = mediaOffset + request.inputBytes + maxIndexBytes + CHUNK_BYTES;
  let outputBytes = 0;
  function writeChunk({ data, position }: StreamTargetChunk): void {
    outputBytes = Math.max(outputBytes, mediaOffset + position + data.length);
    if (outputBytes > maxOutputBytes) throw new Error(`The output exceeds maxOutputBytes (${maxOutputBytes}).`);
    writeBytes(descriptor, data, mediaOffset + position);
  }

  const getTrackOptions = (track: InputTrack): { maximumPacketCount?: number } => ({
    maximumPacketCount: packetCounts.get(track),
  });
  const conversion = await Conversion.init({
    input,
    output: new Output({
      format: defragmenter?.format ?? new Mp4OutputFormat({ fastStart: 'reserve' }),
      target: new StreamTarget(new WritableStream({ write: writeChunk }), { chunked: true, chunkSize: CHUNK_BYTES }),
    }),
    video: getTrackOptions,
    audio: getTrackOptions,
    trim: { end: endSec },
    copy: { mode: 'forced' },
    tags: {},
    showWarnings: false,
  });
  const rejection = await findRejection(conversion);
  if (rejection) return { rejection };
  const durationSec = Math.min(await input.computeDuration(conversion.utilizedTracks), endSec ?? Infinity);
  await conversion.execute();
  if (defragmenter) writeBytes(descriptor, defragmenter.createHeader(outputBytes), 0);
  return { byteCount: outputBytes, durationSec };
}

async function remuxFile(request: RemuxRequest): Promise<RemuxResult> {
  const descriptor = openSync(request.outputPath, 'wx', 0o640);
  const input = new Input({ source: new FilePathSource(request.inputPath), formats: [MP4, QTFF] });
  try {
    return await copyTracks(input, descriptor, request);
  } finally {
    closeSync(descriptor);
    input.dispose();
  }
}

export default defineWorkerTask(remuxFile);
