import { expect, test } from 'vitest';
import { isKeeper } from './position';

test.each(['Goalkeeper', 'goal keeper', 'GK', 'CB/gk', 'Defender and goalie', 'Portera'])(
  '%s is a keeper',
  (position) => {
    expect(isKeeper({ position })).toBe(true);
  },
);

test.each(['Sweeper', 'Goal scorer', 'Midfielder', null])('%s is not a keeper', (position) => {
  expect(isKeeper({ position })).toBe(false);
});
