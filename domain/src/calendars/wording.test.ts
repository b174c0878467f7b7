import { expect, test } from 'vitest';
import { meaningOf } from './wording';

const team = 'Harbor FC 13 Blue Schedule';

test.for<[title: string, type?: string, opponent?: string, homeAway?: string]>([
  ['Harbor 13 Blue vs Eastfield United', 'game', 'Eastfield United', 'home'],
  ['HARBOR VS. St. Mary’s', 'game', 'St. Mary’s', 'home'],
  ['Harbor 13 Blue@São Paulo Juniors', 'game', 'São Paulo Juniors', 'away'],
  ['Northside SC at Harbor FC', 'game', 'Northside SC', 'home'],
  ['Northside v Harbor', 'game', 'Northside', 'away'],
  ['Harbor 13 White vs Harbor 13 Blue', 'game', 'Harbor 13 White', 'away'],
  ['Game: Harbor vs Falcons - Field 2', 'game', 'Falcons', 'home'],
  ['Harbor 13 Blue - Game vs Falcons (Away)', 'game', 'Falcons', 'away'],
  ['@ Falcons', 'game', 'Falcons', 'away'],
  ['Game: vs Falcons', 'game', 'Falcons', 'home'],
  ['Harbor vs Elite Training Academy', 'game', 'Elite Training Academy', 'home'],
  ['Harbor vs TBD', 'game', undefined, 'home'],
  ['Falcons vs Eagles', 'game'],
  ['Game at Oakwood', 'game'],
  ['Spring Break Tournament', 'game'],
  ['Practice at Oak Park', 'practice'],
  ['Practice: 3 v 3', 'practice'],
  ['Keeper Clinic', 'training'],
  ['Spring break, no practice', 'rest'],
  ['Harbor at Mill Park'],
  ['Harbor team party at Joe’s'],
  ['Tournament fees due'],
  ['Racing - Harbor'],
])('%s', ([title, type, opponent, homeAway]) => {
  expect(meaningOf({ title, team })).toEqual({ type, opponent, homeAway, cancelled: false });
});

test('the opponent may be only in the description, where other lines are not taken for one', () => {
  const read = (description: string) => meaningOf({ title: 'Game', description, team });
  expect(read('Meet at 9\nHarbor at Hilltop Rangers')).toMatchObject({ opponent: 'Hilltop Rangers', homeAway: 'away' });
  expect(read('Opponent: Falcons')).toMatchObject({ opponent: 'Falcons', homeAway: undefined });
  expect(read('At half time we need oranges')).toMatchObject({ type: 'game', opponent: undefined });
});

test('a cancellation may be only in the title', () => {
  for (const title of ['[CANCELED] Harbor vs Falcons', 'Cancelled: Harbor vs Falcons', 'Harbor vs Falcons - POSTPONED'])
    expect(meaningOf({ title, team })).toMatchObject({ cancelled: true, opponent: 'Falcons' });
  for (const title of ['Makeup for the canceled game', 'Practice is NOT canceled', 'Practice (may be canceled)'])
    expect(meaningOf({ title, team }).cancelled).toBe(false);
});
