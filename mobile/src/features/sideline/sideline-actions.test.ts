import { findGame } from '@cleatbook/domain/games/games';
import { createGameId, getTimeline, listCurrentLogs } from '@cleatbook/domain/sideline/logs';
import { type EntryKind, getClockMs, MINUTE_MS } from '@cleatbook/domain/sideline/timeline';
import { startMemoryServer } from '@cleatbook/test/support/memory-server';
import { TestPhone } from '@cleatbook/test/support/phone';
import { record } from '@cleatbook/test/support/records';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { startSteadyClock } from '@/store/steady-clock';
import { startClockWorker } from './clock-worker';
import {
  addEntry,
  chooseLog,
  correctLine,
  deleteLines,
  getScorerTime,
  kickOff,
  separateLogs,
  takeOver,
} from './sideline-actions';
import { buildSidelineModel } from './sideline-model';

const SETUP = { periodCount: 2, isStarter: true };

const server = await startMemoryServer();
afterAll(() => server.stop());

let first: TestPhone;
let second: TestPhone;

async function syncAll() {
  for (const phone of [first, second, first]) await phone.sync();
}

function advanceMinutes(minutes: number) {
  for (const phone of [first, second]) phone.clockError += minutes * MINUTE_MS;
}

const getGame = (phone: TestPhone) => findGame(phone.recordSet, 'game')!;
const getModel = (phone: TestPhone) => buildSidelineModel(phone.recordSet, phone.session, getGame(phone))!;

function readClockMinutes(phone: TestPhone) {
  const { log, timeline } = getModel(phone);
  return Math.round(getClockMs(timeline, getScorerTime(phone, log)) / MINUTE_MS);
}

function pressKeys(phone: TestPhone, ...kinds: EntryKind[]) {
  for (const kind of kinds) addEntry(phone, getModel(phone).log, kind);
}

beforeEach(async () => {
  first = await TestPhone.start(server, server.admit('parent'));
  second = await TestPhone.start(server, server.admit('parent', first.session.familyId));
  server.seed(first.session.familyId, [record('athlete'), record('event', { id: 'game', opponent: 'Millford' })]);
  await syncAll();
});

describe('one log', () => {
  beforeEach(() => kickOff(first, getGame(first), SETUP));

  test('a game in progress has no review', () => {
    pressKeys(first, 'goal');
    expect(getGame(first).review).toBeUndefined();
  });

  test('the scorer keeps the log after a restart', async () => {
    pressKeys(first, 'goal');
    await first.session.localStore.flush();
    await first.restart();
    expect(getModel(first)).toMatchObject({ isScorer: true, timeline: { phase: 'playing', teamScore: 1 } });
  });

  test('the values of full time survive a later reflection from an offline phone', async () => {
    advanceMinutes(50);
    pressKeys(first, 'assist', 'fullTime');
    advanceMinutes(30);
    second.records.save(
      'gameReview',
      'game',
      { reflection: 'Fun' },
      { defaults: { athleteId: 'sam', date: '2027-03-10' } },
    );
    await syncAll();
    const expected = { teamScore: 1, oppScore: 0, minutesPlayed: 50, goals: 0, assists: 1, reflection: 'Fun' };
    expect(getGame(first).review).toMatchObject(expected);
  });

  test('a correction after full time changes only the values that it affects', () => {
    pressKeys(first, 'teamGoal', 'fullTime');
    first.records.save('gameReview', 'game', { minutesPlayed: 44 });
    const { log, timeline } = getModel(first);
    correctLine(first.session, log, timeline.lines[1]!, 'goal', timeline.lines[1]!.time);
    expect(getGame(first).review).toMatchObject({ teamScore: 1, goals: 1, minutesPlayed: 44 });
  });

  test('a game goes on after its full time is undone', () => {
    pressKeys(first, 'fullTime');
    const { log, timeline } = getModel(first);
    deleteLines(first.session, log, timeline.lines.slice(-1));
    advanceMinutes(20);
    pressKeys(first, 'opponentGoal', 'fullTime');
    expect(getGame(first).review).toMatchObject({ oppScore: 1, minutesPlayed: 20 });
  });
});

describe('a take-over', () => {
  beforeEach(async () => {
    kickOff(first, getGame(first), SETUP);
    pressKeys(first, 'goal');
    await syncAll();
    takeOver(second, getModel(second).log);
  });

  test('turns the former scorer into a follower', async () => {
    pressKeys(second, 'opponentGoal');
    await syncAll();
    expect(getModel(first)).toMatchObject({
      isScorer: false,
      needsChoice: false,
      timeline: { teamScore: 1, oppScore: 1 },
    });
  });

  test('can be taken back', async () => {
    await syncAll();
    takeOver(first, getModel(first).log);
    await syncAll();
    expect([first, second].map(getModel)).toMatchObject([{ isScorer: true, needsChoice: false }, { isScorer: false }]);
  });

  test('does not add up with what the former scorer pressed offline', async () => {
    for (const phone of [first, second]) pressKeys(phone, 'teamGoal');
    await syncAll();
    const logs = listCurrentLogs(first.recordSet, getGame(first));
    expect(logs.map((log) => getTimeline(first.recordSet, log).teamScore)).toEqual([2, 2]);
  });
});

describe('two offline logs', () => {
  beforeEach(async () => {
    kickOff(first, getGame(first), SETUP);
    advanceMinutes(1);
    kickOff(second, getGame(second), SETUP);
    pressKeys(first, 'goal', 'goal', 'fullTime');
    advanceMinutes(1);
    pressKeys(second, 'goal', 'opponentGoal', 'fullTime');
    await syncAll();
  });

  test('ask for a choice on both phones', () => {
    expect([first, second].map((phone) => getModel(phone).needsChoice)).toEqual([true, true]);
  });

  test('give the review the values of the chosen one', async () => {
    chooseLog(first.session, getGame(first), getModel(first).log);
    await syncAll();
    expect(second.recordSet.list('gameReview')).toMatchObject([{ teamScore: 2, oppScore: 0, goals: 2 }]);
  });

  test('are both kept, so that the choice can be changed', async () => {
    const secondLog = getModel(second).log;
    chooseLog(first.session, getGame(first), getModel(first).log);
    await syncAll();
    chooseLog(second.session, getGame(second), secondLog);
    await syncAll();
    expect(getModel(first)).toMatchObject({ needsChoice: false, game: { review: { teamScore: 1, oppScore: 1 } } });
  });

  test('ask again after two parents chose differently', async () => {
    for (const phone of [first, second]) chooseLog(phone.session, getGame(phone), getModel(phone).log);
    await syncAll();
    expect(getModel(first).needsChoice).toBe(true);
  });

  test('can be separated into two games', () => {
    separateLogs(first.session, getGame(first));
    expect(
      first.recordSet
        .list('gameReview')
        .map(({ teamScore }) => teamScore)
        .sort(),
    ).toEqual([1, 2]);
  });
});

test('two offline logs of a game that is not on the schedule make one review', async () => {
  const date = '2027-03-11';
  for (const phone of [first, second]) {
    kickOff(phone, { id: createGameId(phone.recordSet, 'sam', date), athleteId: 'sam', date, title: 'Game' }, SETUP);
    addEntry(phone, phone.recordSet.list('gameLog')[0]!, 'fullTime');
  }
  await syncAll();
  expect(first.recordSet.list('gameReview')).toHaveLength(1);
});

describe('phones whose clocks differ by hours', () => {
  beforeEach(async () => {
    first.clockError = -60 * MINUTE_MS;
    second.clockError = 180 * MINUTE_MS;
    for (const phone of [first, second]) startClockWorker(phone);
    kickOff(first, getGame(first), SETUP);
    await first.sync();
    await syncAll();
    advanceMinutes(12);
  });

  test('show the same game clock', () => {
    expect([first, second].map(readClockMinutes)).toEqual([12, 12]);
  });

  test('keep the game clock through a take-over', () => {
    takeOver(second, getModel(second).log);
    expect(readClockMinutes(second)).toBe(12);
  });
});

describe.each([60, -60])('a change of %i minutes to the scorer’s clock during a period', (changeMinutes) => {
  beforeEach(() => {
    startSteadyClock(first.session, first.device);
    startClockWorker(first);
    kickOff(first, getGame(first), SETUP);
  });

  test('does not change the minutes played', () => {
    advanceMinutes(10);
    first.setClockForward(changeMinutes * MINUTE_MS);
    advanceMinutes(15);
    pressKeys(first, 'fullTime');
    expect(getGame(first).review?.minutesPlayed).toBe(25);
  });

  test('does not change the game clock on either phone', async () => {
    first.setClockForward(changeMinutes * MINUTE_MS);
    await first.sync();
    await syncAll();
    advanceMinutes(12);
    expect([first, second].map(readClockMinutes)).toEqual([12, 12]);
  });
});
