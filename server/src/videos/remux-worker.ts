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

const CHUNK_BYTES = 1024 * 1024;
/** A little over three hours at 60 frames a second, with sound. The worker's heap is sized for it. */
const MAX_PACKET_COUNT = 1_200_000;
/** The most that the output's index, which is reserved for the worst case, takes for each packet. */
const INDEX_BYTES_PER_PACKET = 48;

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

async function copyTracks(input: Input, descriptor: number, request: RemuxRequest): Promise<RemuxResult> {
  if (!(await input.canRead())) return { rejection: 'notVideo' };
  const { isContiguous, endSec } = readEditSummary(request.inputPath);
  if (!isContiguous) return { rejection: 'edited' };

  const packetCounts = new Map<InputTrack, number>();
  for (const track of await input.getTracks()) packetCounts.set(track, (await track.computePacketStats()).packetCount);
  const packetCount = [...packetCounts.values()].reduce((sum, count) => sum + count, 0);
  if (packetCount > MAX_PACKET_COUNT) return { rejection: 'tooLong' };

  const maxOutputBytes = request.inputBytes + packetCount * INDEX_BYTES_PER_PACKET + CHUNK_BYTES;
  let outputBytes = 0;
  function writeChunk({ data, position }: StreamTargetChunk): void {
    outputBytes = Math.max(outputBytes, position + data.length);
    if (outputBytes > maxOutputBytes) throw new Error(`The output exceeds maxOutputBytes (${maxOutputBytes}).`);
    // On a full disk, writeSync writes part of the data and only the next call throws.
    let offset = 0;
    while (offset < data.length) offset += writeSync(descriptor, data, offset, data.length - offset, position + offset);
  }

  const getTrackOptions = (track: InputTrack): { maximumPacketCount?: number } => ({
    maximumPacketCount: packetCounts.get(track),
  });
  const conversion = await Conversion.init({
    input,
    output: new Output({
      format: new Mp4OutputFormat({ fastStart: 'reserve' }),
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
