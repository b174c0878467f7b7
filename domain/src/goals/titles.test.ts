import { expect, test } from 'vitest';
import { isSuggestedTitle } from './titles';

test.each(['Juggling', 'Juggling to 50', 'Juggling to 3.8 s', 'Juggling to 4 stars'])(
  '"%s" is a suggestion',
  (title) => {
    expect(isSuggestedTitle(title, 'Juggling')).toBe(true);
  },
);

test.each(['Juggle 50', 'Juggling to 50 by summer', 'Juggling to impress Jo'])('"%s" is the user’s own', (title) => {
  expect(isSuggestedTitle(title, 'Juggling')).toBe(false);
});
