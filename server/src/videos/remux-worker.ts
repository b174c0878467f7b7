import { closeSync, fsyncSync, openSync, writeSync } from 'node:fs';
import {
  Conversion,
  EncodedPacketSink,
  FilePathSource,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  StreamTarget,
  type StreamTargetChunk,
} from 'mediabunny';
import { defineWorkerTask } from '../lib/worker-task';

const CHUNK_BYTES = 1024 * 1024;

export interface RemuxRequest {
  inputPath: string;
  outputPath: string;
  maxOutputBytes: number;
}

async function validateTracks({ utilizedTracks, discardedTracks }: Conversion): Promise<void> {
  const copiedTypes = utilizedTracks.map((track) => track.type);
  if (!copiedTypes.includes('video')) throw new Error('The input has no video track that can be copied.');
  // An iPhone adds a spatial audio track that cannot be copied, beside an ordinary one that can.
  if (!copiedTypes.includes('audio') && discardedTracks.some(({ track }) => track.type === 'audio')) {
    throw new Error('The input has no audio track that can be copied.');
  }
  for (const track of utilizedTracks) {
    const lastPacket = await new EncodedPacketSink(track).getPacket(Infinity);
    if (!lastPacket) throw new Error(`The ${track.type} track is truncated.`);
  }
}

/** Returns the output's size in bytes. */
async function remuxFile({ inputPath, outputPath, maxOutputBytes }: RemuxRequest): Promise<number> {
  const descriptor = openSync(outputPath, 'wx', 0o640);
  let outputBytes = 0;

  function writeChunk({ data, position }: StreamTargetChunk): void {
    outputBytes = Math.max(outputBytes, position + data.length);
    if (outputBytes > maxOutputBytes) throw new Error(`The output exceeds maxOutputBytes (${maxOutputBytes}).`);
    // On a full disk, writeSync writes part of the data and only the next call throws.
    let offset = 0;
    while (offset < data.length) offset += writeSync(descriptor, data, offset, data.length - offset, position + offset);
  }

  const input = new Input({ source: new FilePathSource(inputPath), formats: [MP4, QTFF] });
  try {
    const conversion = await Conversion.init({
      input,
      output: new Output({
        format: new Mp4OutputFormat({ fastStart: false }),
        target: new StreamTarget(new WritableStream({ write: writeChunk }), { chunked: true, chunkSize: CHUNK_BYTES }),
      }),
      copy: { mode: 'forced', shiftTolerance: Infinity },
      tags: {},
      showWarnings: false,
    });
    await validateTracks(conversion);
    await conversion.execute();
    fsyncSync(descriptor);
    return outputBytes;
  } finally {
    closeSync(descriptor);
    input.dispose();
  }
}

export default defineWorkerTask(remuxFile);
