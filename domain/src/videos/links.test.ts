import fc from 'fast-check';
import { expect, test } from 'vitest';
import { platformOf, readLink } from './links';

test.each([
  'https://youtu.be/aB3?t=4',
  '  HTTPS://YouTu.be/aB3?t=4\r\n',
  'youtu.be/aB3?t=4',
  '\u200Byoutu.be/aB3?t=4',
  '<https://youtu.be/aB3?t=4>',
  'Watch "Sam vs.Northside" on YouTube\nhttps://youtu.be/aB3?t=4',
  'Goal at 1:30 (https://youtu.be/aB3?t=4).',
  'Sam vs.Northside: youtu.be/aB3?t=4!',
  'https://youtu.be/aB3?t=4 https://youtu.be/aB3?t=4',
])('%j is the same link', (typed) => {
  expect(readLink(typed)).toEqual({ url: 'https://youtu.be/aB3?t=4' });
});

test.each(['http://192.168.1.9:8080/goal.mp4', 'https://club.example/Cup_(2027)', 'https://club.example/a.'])(
  '%s is kept as it is',
  (url) => expect(readLink(url)).toEqual({ url }),
);

test.each([
  ['javascript:open("https://youtu.be/a")', /must start with/],
  ['ftp://club.example/goal.mp4', /must start with/],
  ['file:///goal.mp4', /must start with/],
  ['intent://youtu.be/a#Intent;end', /must start with/],
  ['mailto:coach@club.example', /must start with/],
  ['coach@club.example', /must be a web address/],
  ['the goal on Saturday', /must be a web address/],
  ['https://', /not a whole/],
  ['https://youtu.be/a https://vimeo.com/1', /more than one/],
  [`https://youtu.be/${'a'.repeat(2000)}`, /up to 2,000/],
  [' ', /required/],
])('refusal %#', (typed, reason) => expect(readLink(typed).problem).toMatch(reason));

test('the server reads a saved link as the phone did', () => {
  fc.assert(
    fc.property(fc.webUrl({ withQueryParameters: true, withFragments: true }), fc.string(), (address, noise) => {
      const { url } = readLink(address + noise);
      fc.pre(url !== undefined);
      expect(readLink(url)).toEqual({ url });
    }),
  );
});

test.each([
  ['https://m.youtube.com/watch?v=a', 'YouTube'],
  ['https://app.veo.co/matches/1', 'Veo'],
  ['https://www.notyoutube.com/a', 'notyoutube.com'],
  ['https://youtube.com@club.example/', 'club.example'],
])('%s is on %s', (url, name) => expect(platformOf(url)).toBe(name));
