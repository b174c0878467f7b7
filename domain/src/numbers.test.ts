import { expect, test } from 'vitest';
import { readNumber } from './numbers';

test.each([
  ['2,5', 2.5],
  [' 2.5 ', 2.5],
  [',5', 0.5],
  ['2,', 2],
  ['0,125', 0.125],
  ['２０１３', 2013],
])('reads %j', (typed, value) => {
  expect(readNumber(typed)).toEqual({ value });
});

test.each([
  ['1.234,5', /two ways/],
  ['1,234', /two ways/],
  ['1e3', /must be a number/],
  ['five', /must be a number/],
])('refuses %j with the reason', (typed, reason) => {
  expect(readNumber(typed)).toEqual({ problem: expect.stringMatching(reason) });
});
