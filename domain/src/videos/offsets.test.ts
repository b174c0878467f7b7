import { expect, test } from 'vitest';
import { createMomentSchema } from './form';
import { formatOffset, parseOffset } from './offsets';

test('an offset reads as a player shows it', () => {
  expect([8, 605, 3725].map(formatOffset)).toEqual(['0:08', '10:05', '1:02:05']);
});

test.each([
  ['0:42', 42],
  [' 00 : 42\n', 42],
  [':42', 42],
  ['42', 42],
  ['1.05', 65],
  ['1,05', 65],
  ['１：０５', 65],
  ['1 Min 5 sec', 65],
  ['1m5s', 65],
  ['75:30', 4530],
  ['1:02:05', 3725],
])('%j is second %i', (input, expected) => expect(parseOffset(input)).toBe(expected));

test.each([
  ['', 'Time is required.'],
  ['1.5', 'Time must be minutes and seconds, like 12:05.'],
  ['0:75', 'Time must be minutes and seconds, like 12:05.'],
  ['-3', 'Time must be minutes and seconds, like 12:05.'],
  ['1:09', 'Time must be within the clip, which ends at 1:08.'],
])('the time %j is refused', (offsetSec, message) => {
  const { error } = createMomentSchema(68).safeParse({ videoId: 'kick', text: 'Turn', offsetSec });
  expect(error?.issues).toMatchObject([{ path: ['offsetSec'], message }]);
});
