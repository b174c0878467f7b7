import { expect, test } from 'vitest';
import { CLIP_BYTE_LIMIT, getClipFileName } from './clips';
import { getCompressionOptions } from './compression';

test('a file name has no punctuation from its title', () => {
  expect(getClipFileName({ title: '../Goal #2: 100%, yes!', date: '2027-03-09' })).toBe(
    'Goal 2 100 yes 2027-03-09.mp4',
  );
});

test('a short clip is compressed to 4 Mbit/s', () => {
  const size = { width: 1920, height: 1080 };
  expect(getCompressionOptions({ durationSec: 30, size })).toEqual({ maxSize: 1280, bitrate: 4_000_000 });
});

test('a 35-minute half gets a bitrate at which it fits', () => {
  const durationSec = 35 * 60;
  const { bitrate } = getCompressionOptions({ durationSec });
  expect(((bitrate + 128_000) * durationSec) / 8).toBeLessThan(CLIP_BYTE_LIMIT);
});

test('a screen recording is scaled to even dimensions', () => {
  const { maxSize } = getCompressionOptions({ durationSec: 30, size: { width: 1170, height: 2532 } });
  expect([maxSize % 2, Math.floor((maxSize * 1170) / 2532) % 2]).toEqual([0, 0]);
});
