import { record } from '@cleatbook/test/support/records';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { getEndScale, getLineMinute, getPlayScale, getStartScale, listLinesToDelete } from './corrections';
import {
  buildTimeline,
  type Entry,
  getClockMs,
  getCurrentTime,
  getMinutesPlayed,
  getReviewValues,
  isLeftRunning,
  MINUTE_MS,
} from './timeline';

type Press = [minute: number, kind: string];

const toTime = (minute: number) => Date.UTC(2027, 2, 13, 15) + minute * MINUTE_MS;

function playGame(presses: Press[], isStarter = true) {
  const entries = [[0, 'periodStart'] as Press, ...presses].map(([minute, kind]) =>
    record('gameLogEntry', { kind, occurredAt: new Date(toTime(minute)).toISOString() }),
  );
  return buildTimeline(entries.reverse() as Entry[], isStarter);
}

/** Two halves of 35 minutes around a break of 10. */
const HALVES: Press[] = [
  [35, 'periodEnd'],
  [45, 'periodStart'],
  [80, 'fullTime'],
];

test('the clock stands still at half time', () => {
  const timeline = playGame(HALVES);
  expect([20, 40, 58, 500].map((minute) => getClockMs(timeline, toTime(minute)) / MINUTE_MS)).toEqual([20, 35, 48, 70]);
});

test('a goal or an assist also raises the team’s score', () => {
  const timeline = playGame([
    [5, 'goal'],
    [6, 'assist'],
    [7, 'teamGoal'],
    [8, 'opponentGoal'],
  ]);
  expect(timeline).toMatchObject({ teamScore: 3, oppScore: 1, goals: 1, assists: 1 });
});

test('a keeper concedes only while on', () => {
  const timeline = playGame([[5, 'save'], [6, 'opponentGoal'], [36, 'off'], [50, 'opponentGoal'], ...HALVES]);
  expect(getReviewValues(timeline, true)).toMatchObject({ saves: 1, goalsConceded: 1, oppScore: 2, minutesPlayed: 35 });
});

test('the minutes equal a minute-by-minute count for any sequence of presses', () => {
  const kind = fc.constantFrom('periodStart', 'periodEnd', 'on', 'off', 'goal', 'yellowCard');
  const property = fc.property(fc.array(kind, { maxLength: 60 }), fc.boolean(), (kinds, isStarter) => {
    let [isRunning, isOn, expected] = [true, isStarter, 0];
    for (const next of kinds) {
      if (isRunning && isOn) expected += 1;
      if (next.startsWith('period')) isRunning = next === 'periodStart';
      if (next === 'on' || next === 'off') isOn = next === 'on';
    }
    const timeline = playGame(
      kinds.map((next, index) => [index + 1, next]),
      isStarter,
    );
    expect(getMinutesPlayed(timeline, toTime(kinds.length))).toBe(expected);
  });
  fc.assert(property, { seed: 1 });
});

test('a game longer than a review allows gives the maximum minutes', () => {
  expect(getReviewValues(playGame([[140, 'fullTime']]), false).minutesPlayed).toBe(130);
});

test('a few seconds on the field count as a minute', () => {
  expect(getReviewValues(playGame([[79.8, 'on'], ...HALVES], false), false).minutesPlayed).toBe(1);
});

test('a press after the phone’s clock was set back still comes last', () => {
  expect(getCurrentTime(playGame([[10, 'off']]), toTime(-50))).toBeGreaterThan(toTime(10));
});

test.each<[string, Press[], number, boolean]>([
  ['a long half', [], 55, false],
  ['a single period with recent presses', [[80, 'goal']], 95, false],
  ['a second half that nobody ended', HALVES.slice(0, 2), 110, true],
  ['a finished game', HALVES, 5000, false],
])('left running: %s', (_, presses, minute, expected) => {
  expect(isLeftRunning(playGame(presses), toTime(minute))).toBe(expected);
});

test('a press during half time shows the minute of half time', () => {
  const timeline = playGame([
    [35.3, 'periodEnd'],
    [40, 'off'],
    [45, 'periodStart'],
  ]);
  expect(timeline.lines.map((line) => getLineMinute(timeline, line))).toEqual([0, 35, 35, 35]);
});

describe('corrections', () => {
  const timeline = playGame(HALVES);
  const now = toTime(300);

  test.each([1, 35, 36, 70])('a line moved to minute %i shows that minute', (minute) => {
    const line = { ...playGame([[1, 'goal']]).lines[1]!, time: getPlayScale(timeline, now).toTime(minute) };
    expect(getLineMinute(timeline, line)).toBe(minute);
  });

  test('half time cannot move past the start of the second half', () => {
    const scale = getEndScale(timeline, toTime(35), now);
    expect(scale.max).toBe(45);
    expect(scale.toTime(45)).toBeLessThan(toTime(45));
  });

  test('full time is given in minutes of the game clock', () => {
    expect(getEndScale(timeline, toTime(80), now).toTime(60)).toBe(toTime(70));
  });

  test('the second half cannot start before half time', () => {
    const scale = getStartScale(timeline, toTime(45), now, 'earlier');
    expect(scale.toTime(scale.max)).toBe(toTime(35) + 1);
  });

  test('deleting a break deletes its restart', () => {
    const lines = listLinesToDelete(timeline, timeline.lines[1]!);
    expect(lines.map(({ entry }) => entry.kind)).toEqual(['periodEnd', 'periodStart']);
  });
});
