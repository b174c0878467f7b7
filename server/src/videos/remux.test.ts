import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CLIP, createEditedClip } from '@cleatbook/test/support/clips';
import { BufferSource, Input, MP4 } from 'mediabunny';
import { afterAll, expect, test } from 'vitest';
import { remuxClip } from './remux';

const directory = await mkdtemp(join(tmpdir(), 'cleatbook-remux-'));
afterAll(() => rm(directory, { recursive: true }));

async function remuxBuffer(clip: Buffer) {
  const inputPath = join(directory, randomUUID());
  await writeFile(inputPath, clip);
  await remuxClip(inputPath, `${inputPath}.mp4`);
  return readFile(`${inputPath}.mp4`);
}

const openInput = (clip: Buffer) => new Input({ source: new BufferSource(clip), formats: [MP4] });

function renameCodecBoxes(newTypes: Record<string, string>) {
  const clip = Buffer.from(CLIP);
  for (const [type, newType] of Object.entries(newTypes)) clip.write(newType, clip.indexOf(type, clip.indexOf('stsd')));
  return clip;
}

test('the index comes before the media', async () => {
  const output = await remuxBuffer(createEditedClip([[0, 8]]));
  expect(output.indexOf('moov')).toBeLessThan(output.indexOf('mdat'));
});

test.each([
  ['at its end', createEditedClip([[0, 3]])],
  ['at both ends', createEditedClip([[2.5, 3]])],
  [
    'by two edits that meet',
    createEditedClip([
      [2, 1],
      [3, 2],
    ]),
  ],
])('a clip trimmed %s keeps its length', async (_name, clip) => {
  expect(await openInput(await remuxBuffer(clip)).computeDuration()).toBeCloseTo(3, 0);
});

test('trimmed footage is left out of the file', async () => {
  const track = await openInput(await remuxBuffer(createEditedClip([[2, 3]]))).getPrimaryVideoTrack();
  expect(await track?.computePacketStats()).toMatchObject({ packetCount: 30 });
});

test.each([
  [
    'a cut in its middle',
    createEditedClip([
      [0, 2],
      [6, 2],
    ]),
    'edited',
  ],
  [
    'a slowed part',
    createEditedClip([
      [0, 2],
      [2, 4, 0.5],
    ]),
    'edited',
  ],
  ['H.263 video', renameCodecBoxes({ avc1: 's263', avcC: 'd263' }), 'videoCodec'],
  ['AMR audio', renameCodecBoxes({ mp4a: 'samr', esds: 'damr' }), 'audioCodec'],
  ['its media missing', CLIP.subarray(0, CLIP.indexOf('mdat') + 4), 'damaged'],
])('a clip with %s is rejected for that reason', async (_name, clip, reason) => {
  await expect(remuxBuffer(clip)).rejects.toMatchObject({ reason });
});
