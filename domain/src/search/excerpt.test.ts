import { expect, test } from 'vitest';
import { getExcerpt, highlightTerms } from './excerpt';
import { parseQuery } from './text';

test.each([
  ['My First touch', 'first', 'My [First] touch'],
  ['Großes Spiel in Köln', 'koln', 'Großes Spiel in [Köln]'],
  ['Jose\u0301 scored', 'jose', '[Jose\u0301] scored'],
  ['⚽😀 It’s St. Mary’s', 'marys', '⚽😀 It’s St. [Mary’s]'],
  ['Passing', 'pass passing', '[Pass][ing]'],
])('in "%s", "%s" is highlighted as "%s"', (text, query, expected) => {
  const spans = highlightTerms(text, parseQuery(query));
  expect(spans.map((span) => (span.isMatch ? `[${span.text}]` : span.text)).join('')).toBe(expected);
});

test('a long text is cut between words around the phrase', () => {
  const filler = 'She was first to every ball. '.repeat(30);
  const excerpt = getExcerpt(`${filler}Her first touch is ready. ${filler}`, ['first', 'touch']);
  expect(excerpt).toMatch(/^…ball\. She was first to every ball\. Her first touch is ready\..{70,100}…$/);
});

test('a cut in a text without spaces keeps each emoji whole', () => {
  const excerpt = getExcerpt(`${'😀'.repeat(100)}xgoal${'😀'.repeat(100)}`, ['goal']);
  expect(excerpt).toMatch(/^…(?:😀)+xgoal(?:😀)+…$/u);
});
