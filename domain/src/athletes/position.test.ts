import { expect, test } from 'vitest';
import { describePlayer, isKeeper } from './position';

test.each(['Goalkeeper', 'goal keeper', 'GK', 'CB/gk', 'Defender and goalie', 'Portera'])(
  '%s is a keeper',
  (position) => {
    expect(isKeeper({ position })).toBe(true);
  },
);

test.each(['Sweeper', 'Goal scorer', 'Midfielder', null])('%s is not a keeper', (position) => {
  expect(isKeeper({ position })).toBe(false);
});

test.each([
  [2013, 'Midfielder', 'U14 midfielder'],
  [2013, 'GK', 'U14 GK'],
  [2013, null, 'U14'],
  [1990, 'Forward', 'Forward'],
])('a player born in March %i with the position %s is "%s"', (birthYear, position, expected) => {
  expect(describePlayer({ birthYear, birthMonth: 3, position }, '2027-01-09')).toBe(expected);
});
