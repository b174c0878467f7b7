import { createLongestProfile, createProfile } from '@cleatbook/test/support/profiles';
import { describe, expect, test } from 'vitest';
import { getPrintableArea } from '../reports/print';
import { parsePositions } from './positions';
import { createProfileLayout } from './profile-layout';
import { createQrCode } from './qr-code';
import { shortenText } from './text-width';

const POINTS_PER_PIXEL = 0.75;
const longest = createLongestProfile('Lakeside Soccer Club summer showcase ');

describe.each(['letter', 'a4'] as const)('on %s', (paperSize) => {
  const page = { ...getPrintableArea(paperSize), minQrCodeSize: createQrCode(longest.videos[0]!.url)!.minSize };

  test('a nearly empty profile is filled by the drawing of the pitch', () => {
    expect(createProfileLayout(createProfile(), page).pitchHeight).toBeGreaterThan(0.8 * page.height);
  });

  test('the longest profile has type of at least 8 pt', () => {
    expect(createProfileLayout(longest, page).metrics.fontSize * POINTS_PER_PIXEL).toBeGreaterThanOrEqual(8);
  });

  test('the longest profile keeps what a coach needs to act on it', () => {
    const { name, statement, contact, reference, videos } = longest;
    const links = videos.map(({ url }) => ({ url }));
    expect(createProfileLayout(longest, page).profile).toMatchObject({
      name,
      statement,
      contact,
      reference,
      videos: links,
    });
  });
});

test('the QR code of a long link has two pixels for each of its 69 modules', () => {
  expect(createQrCode('https://video.example/'.padEnd(425, 'a'))!.minSize).toBe(138);
});

test('a shortened place keeps its field', () => {
  const location = 'Alder Regional Soccer Complex, 1200 Industrial Parkway, Springfield, Field 4';
  expect(shortenText(location, 20)).toMatch(/^Alder Regional.*… .*Field 4$/);
});

test.each([
  ['Goalkeeper', ['GK']],
  ['Midfielder', ['MID']],
  ['center midfield and left back', ['CM', 'LB']],
  ['Defensive midfielder', ['CDM']],
  ['left or right back', ['LB', 'RB']],
  ['Right wing-back', ['RWB']],
  ['Winger, striker', ['LW', 'RW', 'ST']],
  ['cb/cdm', ['CB', 'CDM']],
  ['Anywhere', []],
])('the positions in "%s" are %j', (text, expected) => {
  expect(parsePositions(text).map(({ code }) => code)).toEqual(expected);
});
