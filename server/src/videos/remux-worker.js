// Plain JavaScript, because Node loads a worker's file by itself, with no compiler in between.
import { fsyncSync, openSync, writeSync } from 'node:fs';
import { parentPort, workerData } from 'node:worker_threads';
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
} from 'mediabunny';

const CHUNK_BYTES = 1024 * 1024;

const { from, to, byteLimit } = workerData;
// Node closes a worker's descriptors when it ends, however it ends.
const target = openSync(to, 'wx', 0o640);
let size = 0;

function write({ data, position }) {
  size = Math.max(size, position + data.length);
  if (size > byteLimit) throw new Error('The index lists more than the file holds.');
  // A disk that fills up takes part of a write in silence, and fails only the next.
  for (let done = 0; done < data.length;) done += writeSync(target, data, done, data.length - done, position + done);
}

const input = new Input({ source: new FilePathSource(from), formats: [MP4, QTFF] });
const conversion = await Conversion.init({
  input,
  output: new Output({
    format: new Mp4OutputFormat({ fastStart: false }),
    target: new StreamTarget(new WritableStream({ write }), { chunked: true, chunkSize: CHUNK_BYTES }),
  }),
  copy: { mode: 'forced', shiftTolerance: Infinity },
  tags: {},
  showWarnings: false,
});

// An iPhone adds a spatial sound track that cannot be copied, beside an ordinary one that can.
const keeps = (type) => conversion.utilizedTracks.some((track) => track.type === type);
const losesSound = !keeps('audio') && conversion.discardedTracks.some(({ track }) => track.type === 'audio');
if (!keeps('video') || losesSound) throw new Error('The picture or the sound cannot be copied.');
for (const track of conversion.utilizedTracks) {
  if (!(await new EncodedPacketSink(track).getPacket(Infinity))) throw new Error('The file was cut short.');
}

await conversion.execute();
fsyncSync(target);
parentPort.postMessage(size);
