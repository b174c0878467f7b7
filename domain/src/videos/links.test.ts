import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseLink } from './links';
import { getOffsetUrl, getPlatformName } from './platforms';

test.each([
  'https://youtu.be/aB3?t=4',
  '  HTTPS://YouTu.be/aB3?t=4\r\n',
  'youtu.be/aB3?t=4',
  '\u200Byoutu.be/aB3?t=4',
  'Look:https://youtu.be/aB3?t=4',
  '[goal](https://youtu.be/aB3?t=4)',
  '👉🏽https://youtu.be/aB3?t=4⚽️🏴󠁧󠁢󠁥󠁮󠁧󠁿',
  '🔥youtu.be/aB3?t=4',
  '\u202Ahttps://youtu.be/aB3?t=4\u202C',
  '\u2066https://\u200Eyoutu.be/aB3?t=4\u2069שער',
  '看：https://youtu.be/aB3?t=4。',
  '<https://youtu.be/aB3?t=4>',
  'Watch "Sam vs.Northside" on YouTube\nhttps://youtu.be/aB3?t=4',
  'Goal at 1:30 (https://youtu.be/aB3?t=4).',
  'Sam vs.Northside: youtu.be/aB3?t=4!',
  'https://youtu.be/aB3?t=4 https://youtu.be/aB3?t=4',
])('%j is the same link', (input) => {
  expect(parseLink(input)).toEqual({ url: 'https://youtu.be/aB3?t=4' });
});

test.each(['http://192.168.1.9:8080/goal.mp4', 'https://club.example/Cup_(2027)', 'https://club.example/a.'])(
  '%s is kept as it is',
  (url) => expect(parseLink(url)).toEqual({ url }),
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
])('refusal %#', (input, reason) => expect(parseLink(input).problem).toMatch(reason));

test('the server reads a saved link as the phone did', () => {
  fc.assert(
    fc.property(fc.webUrl({ withQueryParameters: true, withFragments: true }), fc.string(), (address, noise) => {
      const { url } = parseLink(address + noise);
      fc.pre(url !== undefined);
      expect(parseLink(url)).toEqual({ url });
    }),
  );
});

test.each([
  ['https://m.youtube.com/watch?v=a', 'YouTube'],
  ['https://app.veo.co/matches/1', 'Veo'],
  ['https://www.notyoutube.com/a', 'notyoutube.com'],
  ['https://youtube.com@club.example/', 'club.example'],
])('%s is on %s', (url, name) => expect(getPlatformName(url)).toBe(name));

test.each([
  [
    '<iframe width="560" src="https://www.youtube.com/embed/aB3?si=x&amp;start=9" allowfullscreen></iframe>',
    'https://www.youtube.com/watch?v=aB3&t=9s',
  ],
  [
    '<div style="x"><iframe src="https://player.vimeo.com/video/7?h=f0&amp;badge=0"></iframe></div><script src="https://player.vimeo.com/api/player.js"></script>',
    'https://vimeo.com/7/f0',
  ],
  ["<iframe src='//club.example/embed/1?a=1&amp;b=2'></iframe>", 'https://club.example/embed/1?a=1&b=2'],
  ['<iframe src="javascript:alert(1)"></iframe>', undefined],
])('the embed snippet %# gives its video', (snippet, url) => expect(parseLink(snippet).url).toBe(url));

test('an address that contains another is kept whole', () => {
  const url = 'https://club.example/open?to=https://youtu.be/aB3';
  expect(parseLink(url)).toEqual({ url });
});

test.each([
  ['https://youtu.be/aB3?t=4', 'https://www.youtube.com/watch?v=aB3&t=42s'],
  ['https://m.youtube.com/watch?list=x&v=aB3', 'https://www.youtube.com/watch?v=aB3&t=42s'],
  ['https://www.youtube.com/shorts/aB3', 'https://www.youtube.com/watch?v=aB3&t=42s'],
  ['https://vimeo.com/7/f0?share=copy#t=3s', 'https://vimeo.com/7/f0?share=copy#t=42s'],
  ['https://www.youtube.com/playlist?list=x', undefined],
  ['https://club.example/goal', undefined],
])('second 42 of %s is at %s', (url, expected) => expect(getOffsetUrl(url, 42)).toBe(expected));
