import { createRecordSet, record } from '@cleatbook/test/support/records';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { shiftDay } from '../days';
import type { SyncRecord } from '../records/registry';
import { listRecipients } from './recipients';
import { listRows } from './report';
import { joinFacts } from './rows';
import { buildWeeklyReport, listPendingReports } from './weekly';

/** The Sunday of a week. Week 0 has the date that `record` gives an entry. */
const getSunday = (week: number) => shiftDay('2027-03-14', 7 * week);

/** A family whose club coach and futsal coach get a report each Sunday. */
function createFamily(...records: SyncRecord[]) {
  let week = 0;
  let recordSet = createRecordSet(
    record('team', { id: 'futsal' }),
    record('coachContact', { id: 'club' }),
    record('coachContact', { id: 'futsal', teamId: 'futsal', email: 'chen@club.example' }),
    record('reportSchedule', { recipientIds: ['club', 'futsal', 'added'] }),
    ...records,
  );
  const add = (...added: SyncRecord[]) => {
    recordSet = recordSet.with(added);
  };
  const update = (type: string, id: string, changes: object) => add({ ...recordSet.stored(type, id)!, ...changes });

  /** Returns each coach's lines. */
  function sendReports({ isRefused = false, weekCount = 1 } = {}) {
    const day = getSunday(week);
    week += weekCount;
    const lines: Record<string, string[]> = {};
    for (const recipient of listRecipients(recordSet, 'sam')) {
      const weekly = buildWeeklyReport(recordSet, recordSet.get('athlete', 'sam')!, recipient, day);
      const email = isRefused ? weekly.rollbackCoverage : weekly.getNextCoverage();
      update('coachContact', recipient.coach.id, { coverage: { email } });
      if (weekly.report)
        lines[recipient.coach.id] = listRows(weekly.report).map((row) => joinFacts(row.label, row.value));
    }
    return lines;
  }
  const passWeeks = (count: number, options = {}) => Array.from({ length: count }, () => sendReports(options));
  const getCoach = () => recordSet.get('coachContact', 'club')!;
  return { add, update, sendReports, passWeeks, getCoach };
}

const GAME_LINE = expect.stringContaining('vs Northside');

function countPendingReports(entry) {
  const email = { address: 'rivera@club.example', from: '2027-03-08', to: '2027-03-14' };
  const coverage = { email: { ...email, entryKeys: [`${entry.recordType}/reported`] } };
  const recordSet = createRecordSet(
    record('coachContact', { id: 'rivera', coverage }),
    record('reportSchedule', { recipientIds: ['rivera'] }),
    entry,
  );
  return listPendingReports(recordSet, recordSet.get('athlete', 'sam')!, '2027-03-21').length;
}

test.each(['gameReview', 'workout'] as const)('a late %s is reported', (type) => {
  expect(countPendingReports(record(type))).toBe(1);
});

test.each(['gameReview', 'workout'] as const)('a %s that replaced a reported one is not reported again', (type) => {
  expect(countPendingReports(record(type, { formerId: 'reported' }))).toBe(0);
});

test('a game that is reviewed 51 weeks late is in one report', () => {
  const family = createFamily();
  family.passWeeks(51);
  family.add(record('gameReview'));
  expect(family.passWeeks(2)).toEqual([{ club: [GAME_LINE] }, {}]);
});

test('a game is reported after six weeks of refused reports', () => {
  const family = createFamily(record('gameReview'));
  family.passWeeks(6, { isRefused: true });
  expect(family.sendReports()).toEqual({ club: [GAME_LINE] });
});

test('a corrected address gets the late entry of the last report', () => {
  const family = createFamily(record('workout'));
  family.passWeeks(6);
  family.add(record('gameReview'));
  family.sendReports();
  family.update('coachContact', 'club', { email: 'right@club.example' });
  expect(family.sendReports()).toEqual({ club: [GAME_LINE] });
});

test('a game that is deleted and restored weeks later is not reported again', () => {
  const family = createFamily(record('gameReview', { id: 'game' }));
  family.sendReports();
  family.update('gameReview', 'game', { deleted: true });
  family.passWeeks(2);
  family.update('gameReview', 'game', { deleted: false });
  expect(family.sendReports()).toEqual({});
});

test('a goal that was reopened is reported when it is achieved again', () => {
  const family = createFamily(
    record('goal', { id: 'goal' }),
    record('actionStep', { done: true, doneOn: getSunday(0) }),
  );
  family.sendReports();
  family.add(record('actionStep', { id: 'second' }));
  family.sendReports();
  family.update('actionStep', 'second', { done: true, doneOn: getSunday(2) });
  expect(family.passWeeks(2).map(({ club }) => club)).toEqual([['Personal goal, Achieved'], undefined]);
});

test('an hour with another team is counted once', () => {
  const workouts = [0, 1].map((week) => record('workout', { date: getSunday(week) }));
  const family = createFamily(record('gameReview', { teamId: 'futsal' }), ...workouts);
  family.update('reportSchedule', 'sam', { sharesOtherTeams: true });
  expect(family.passWeeks(2).map(({ club }) => club!.slice(1))).toEqual([['With other teams, 1 hour'], []]);
});

test('a coach’s contact stops growing after a year of reports', () => {
  const family = createFamily();
  const sizes = Array.from({ length: 40 }, (_, index) => {
    family.add(...Array.from({ length: 10 }, () => record('workout', { date: getSunday(4 * index) })));
    family.sendReports({ weekCount: 4 });
    return JSON.stringify(family.getCoach()).length;
  });
  expect(Math.max(...sizes)).toBeLessThan(1.1 * sizes[14]!);
});

describe('history', () => {
  const createGames = (firstWeek: number, count: number, fields = {}) =>
    Array.from({ length: count }, (_, index) =>
      record('gameReview', { ...fields, date: getSunday(firstWeek + index) }),
    );

  test('from before a coach’s first report is not reported', () => {
    const family = createFamily();
    family.sendReports();
    family.add(...createGames(-100, 100));
    expect(family.sendReports()).toEqual({});
  });

  test('is not reported to a coach who was just added', () => {
    const family = createFamily(...createGames(0, 6));
    family.passWeeks(5);
    family.add(record('coachContact', { id: 'added', email: 'kim@club.example' }));
    expect(family.passWeeks(2).map(({ added }) => added)).toEqual([[GAME_LINE], undefined]);
  });

  test('of a team is not reported to a coach who has just moved to it', () => {
    const family = createFamily(...createGames(0, 6, { teamId: 'futsal' }));
    family.passWeeks(5);
    family.update('coachContact', 'club', { teamId: 'futsal' });
    expect(family.passWeeks(2).map(({ club }) => club)).toEqual([[GAME_LINE], undefined]);
  });

  test('that is imported in bulk is not reported', () => {
    const family = createFamily();
    family.passWeeks(60);
    family.add(...createGames(0, 40));
    expect(family.passWeeks(2)).toEqual([{}, {}]);
  });
});

test('a coach gets each game of their team once, whenever it is reviewed or moved', () => {
  const week = fc.nat(12);
  const game = fc.record({
    playedWeek: week,
    teamIds: fc.array(fc.constantFrom('sam', 'futsal'), { minLength: 1, maxLength: 3 }),
    delay: week,
  });
  const property = fc.property(fc.array(game, { maxLength: 6 }), (games) => {
    const family = createFamily();
    const reports = Array.from({ length: 28 }, (_, currentWeek) => {
      for (const [index, { playedWeek, teamIds, delay }] of games.entries()) {
        const teamId = teamIds[currentWeek - playedWeek - delay];
        const fields = { id: `game-${index}`, opponent: `Team ${index}`, date: getSunday(playedWeek), teamId };
        if (teamId) family.add(record('gameReview', fields));
      }
      return family.sendReports();
    });
    for (const [coachId, teamId] of Object.entries({ club: 'sam', futsal: 'futsal' } as const)) {
      const opponents = reports.flatMap((lines) => lines[coachId]?.join().match(/Team \d/g) ?? []);
      expect(opponents.sort()).toEqual(
        games.flatMap(({ teamIds }, index) => (teamIds.includes(teamId) ? `Team ${index}` : [])),
      );
    }
  });
  fc.assert(property, { numRuns: 20, seed: 22 });
});

describe('time off in a week with no entries', () => {
  const injury = record('timeOff', { reason: 'injury', startDate: '2027-03-10' });
  const sharingSchedule = record('reportSchedule', { recipientIds: ['club'], sharesTimeOff: true });

  test('is sent once, however long it lasts', () => {
    const [first, ...later] = createFamily(sharingSchedule, injury).passWeeks(8);
    expect(first).toEqual({ club: ['Time off, from Mar 10'] });
    expect(later).toEqual(Array(7).fill({}));
  });

  test('is sent although later time off was sent before', () => {
    const family = createFamily(sharingSchedule, record('timeOff', { startDate: '2027-04-05', endDate: '2027-04-07' }));
    family.sendReports();
    family.add({ ...injury, startDate: '2027-03-16', endDate: '2027-03-25' });
    expect(family.sendReports().club).toHaveLength(2);
  });

  test('is sent although it starts during time off that was sent before', () => {
    const family = createFamily(sharingSchedule, record('timeOff', { startDate: '2027-03-15', endDate: '2027-03-19' }));
    family.sendReports();
    family.add({ ...injury, startDate: '2027-03-18' });
    expect(family.passWeeks(2)).toEqual([{ club: ['Time off, from Mar 15'] }, {}]);
  });

  test('sends nothing unless a parent shares it', () => {
    expect(createFamily(injury).sendReports()).toEqual({});
  });
});
