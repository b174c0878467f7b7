import { CLIP } from '@cleatbook/test/support/clips';
import {
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  type EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  type InputTrack,
  MP4,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import { describe, expect, test } from 'vitest';
import { findBoxContent, getBoxContent, parseBoxes } from './boxes';
import { Defragmenter } from './defragmenter';

const MEDIA_OFFSET = 50_000;
const TIMING_BOX_PATHS = [
  ['edts'],
  ...['stts', 'ctts', 'cslg', 'stsz', 'stss', 'sgpd', 'sbgp'].map((type) => ['mdia', 'minf', 'stbl', type]),
];

type GetTimestamp = (packet: EncodedPacket, index: number, packets: EncodedPacket[]) => number;

const openInput = (clip: Buffer) => new Input({ source: new BufferSource(clip), formats: [MP4] });

async function readPackets(track: InputTrack) {
  const packets = [];
  for await (const packet of new EncodedPacketSink(track).packets()) packets.push(packet);
  return packets;
}

/** Copies `CLIP` with new timestamps for its frames. */
async function writeClip(format: Mp4OutputFormat, getTimestamp: GetTimestamp) {
  const input = openInput(CLIP);
  const [videoTrack, audioTrack] = [(await input.getPrimaryVideoTrack())!, (await input.getPrimaryAudioTrack())!];
  const [videoSource, audioSource] = [new EncodedVideoPacketSource('avc'), new EncodedAudioPacketSource('aac')];
  const output = new Output({ format, target: new BufferTarget() });
  output.addVideoTrack(videoSource, { rotation: 90 });
  output.addAudioTrack(audioSource);
  await output.start();
  const videoMetadata = { decoderConfig: (await videoTrack.getDecoderConfig())! };
  const audioMetadata = { decoderConfig: (await audioTrack.getDecoderConfig())! };
  const frames = await readPackets(videoTrack);
  for (const [index, frame] of frames.entries())
    await videoSource.add(frame.clone({ timestamp: getTimestamp(frame, index, frames) }), videoMetadata);
  for (const packet of await readPackets(audioTrack)) await audioSource.add(packet, audioMetadata);
  await output.finalize();
  return Buffer.from(output.target.buffer!);
}

async function writeDefragmentedClip(getTimestamp: GetTimestamp) {
  const defragmenter = new Defragmenter(MEDIA_OFFSET);
  const clip = Buffer.concat([Buffer.alloc(MEDIA_OFFSET), await writeClip(defragmenter.format, getTimestamp)]);
  defragmenter.createHeader(clip.length).copy(clip);
  return clip;
}

/** The headers without their creation times, and the tables that do not depend on the file's layout. */
function readTiming(clip: Buffer) {
  const movie = getBoxContent(clip, ['moov']);
  const tracks = parseBoxes(movie).filter(({ type }) => type === 'trak');
  const readHeader = (content: Buffer, path: string[]) => getBoxContent(content, path).toString('hex', 12);
  return {
    header: readHeader(movie, ['mvhd']),
    tracks: tracks.map(({ content }) => ({
      headers: [readHeader(content, ['tkhd']), readHeader(content, ['mdia', 'mdhd'])],
      tables: TIMING_BOX_PATHS.map((path) => findBoxContent(content, path)?.toString('hex')),
    })),
  };
}

/** Swaps the two frames that follow each key frame, as an encoder of B-frames does. */
const reorderFrames: GetTimestamp = ({ timestamp }, index, frames) => {
  if (frames[index - 1]?.type === 'key') return frames[index + 1]!.timestamp;
  return frames[index - 2]?.type === 'key' ? frames[index - 1]!.timestamp : timestamp;
};

describe.each<[string, GetTimestamp]>([
  ['that starts at zero', ({ timestamp }) => timestamp],
  ['with hidden first frames', ({ timestamp }) => timestamp - 0.5],
  ['that starts after its sound', ({ timestamp }) => timestamp + 0.5],
  ['with reordered frames', reorderFrames],
])('a picture %s', async (_case, getTimestamp) => {
  const expected = await writeClip(new Mp4OutputFormat({ fastStart: 'in-memory' }), getTimestamp);
  const actual = await writeDefragmentedClip(getTimestamp);

  test('has the timing of an ordinary MP4', () => {
    expect(readTiming(actual)).toEqual(readTiming(expected));
  });

  test('has the packets of an ordinary MP4', async () => {
    const readTracks = async (clip: Buffer) => Promise.all((await openInput(clip).getTracks()).map(readPackets));
    expect(await readTracks(actual)).toEqual(await readTracks(expected));
  });
});

test('no fragment is left at the top level', async () => {
  const clip = await writeDefragmentedClip(({ timestamp }) => timestamp);
  expect(parseBoxes(clip).map(({ type }) => type)).toEqual(['ftyp', 'moov', 'mdat']);
});
