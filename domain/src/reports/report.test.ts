import { createRecordSet, record } from '@cleatbook/test/support/records';
import { describe, expect, test } from 'vitest';
import type { SyncRecord } from '../records/registry';
import { fitsInText } from '../sms';
import { formatRange } from './range';
import { buildReport, listRows } from './report';
import { createReportDocument, renderReportMail } from './report-html';
import { joinFacts, type ReportOptions } from './rows';
import { formatReportSms, formatReportText } from './text';

const TODAY = '2027-03-11';
const skill = record('skill', { id: 'close-control', name: 'Close control' });
const rating = (stars: number, ratedAt: string) => record('skillRating', { stars, ratedAt });
const skillGoal = (fields = {}) => record('goal', { skillId: skill.id, startDate: '2027-01-01', ...fields });

function createReport(records: SyncRecord[], options: Partial<ReportOptions> = {}) {
  const recordSet = createRecordSet(skill, ...records);
  const range = { from: '2027-03-05', to: TODAY };
  return buildReport(recordSet, recordSet.get('athlete', 'sam')!, { range, today: TODAY, ...options });
}

const listLines = (...args: Parameters<typeof createReport>) =>
  listRows(createReport(...args)).map(({ label, value }) => joinFacts(label, value));

test('what a coach cannot know comes first', () => {
  const lines = listLines([
    record('gameReview'),
    record('workout'),
    skillGoal(),
    rating(2, '2027-01-01'),
    rating(3, TODAY),
    record('workout', { durationMin: 10, drillIds: ['toe-taps'], skillIds: [skill.id] }),
    record('testResult', { value: 19, date: '2027-02-01' }),
    record('testResult', { value: 23 }),
  ]);
  expect(lines).toEqual([
    'Juggling, new best, 19 to 23',
    '1 home session, 10 min',
    'Working on: Close control',
    'Close control, 2 to 3 stars',
    'Easy Run, 30 min',
    'vs Northside, 60 min, 1 goal, W 2–1',
    'Goal: Close control, 0% to 50%',
  ]);
});

describe('a title from the schedule', () => {
  const title = 'Practice @ Lincoln Elementary';
  const workout = record('workout', { title, durationMin: 90 });

  test.each([
    ['is linked to an event that is gone', [{ ...workout, eventId: 'gone' }]],
    ['was unlinked before its event was deleted', [{ ...workout, hasScheduleTitle: true }]],
    ['matches a series', [workout, record('eventSeries', { title })]],
    ['matches a single event', [workout, record('event', { title })]],
    ['matches a club’s event', [workout, record('calendarFeed', { id: 'feed' }), record('feedEvent', { title })]],
    ['repeats an old logged practice', [workout, record('workout', { title, eventId: 'gone', date: '2025-01-01' })]],
  ])('prints as Practice for a workout that %s', (_, records) => {
    expect(listLines(records)).toEqual(['Practice, 90 min']);
  });
});

describe('skills', () => {
  test('ratings of 2, 3 and 4 inside the range read 2 to 4', () => {
    expect(listLines([rating(2, '2027-03-06'), rating(3, '2027-03-08'), rating(4, TODAY)])).toEqual([
      'Close control, 2 to 4 stars',
    ]);
  });

  test('a first assessment is one row', () => {
    const records = ['a', 'b', 'c', 'd'].flatMap((id) => [
      record('skill', { id }),
      record('skillRating', { skillId: id }),
    ]);
    expect(listLines(records)).toEqual(['First ratings, 4 skills']);
  });
});

describe('goals', () => {
  const title = 'Make Rival United at May tryouts';
  const stepGoal = record('goal', { id: 'goal', title, startDate: '2026-09-01' });

  test.each([
    [{}, 'Personal goal, 0%'],
    [{ skillId: skill.id }, 'Goal: Close control, 0%'],
    [{ testId: 'juggling', baselineValue: 10, targetValue: 50 }, 'Goal: Juggling, 0%'],
  ])('a goal with %j is named without its title', (fields, expected) => {
    expect(listLines([{ ...stepGoal, ...fields }])).toEqual([expected]);
  });

  test('a title that a parent shared is printed', () => {
    expect(listLines([stepGoal], { sharedGoalTitles: [title] })).toEqual([`Goal: ${title}, 0%`]);
  });

  test('a title that was rewritten after it was shared is private again', () => {
    expect(listLines([stepGoal], { sharedGoalTitles: ['Get faster'] })).toEqual(['Personal goal, 0%']);
  });

  test('a last step that was ticked today does not achieve the goal in October', () => {
    const records = [stepGoal, record('actionStep', { done: true, doneOn: TODAY })];
    expect(listLines(records, { range: { from: '2026-10-01', to: '2026-10-31' } })).toEqual(['Personal goal, 0%']);
  });

  test('a last step that was ticked today achieves the goal this week', () => {
    expect(listLines([stepGoal, record('actionStep', { done: true, doneOn: TODAY })])).toEqual([
      'Personal goal, Achieved',
    ]);
  });

  test('a typo that was fixed in a long-finished goal is no news', () => {
    const updatedAt = `${TODAY}T18:00:00.000Z`;
    const stamps = { fields: '2026-10-01T18:00:00.000Z', byField: { text: updatedAt } };
    expect(listLines([{ ...stepGoal, updatedAt }, record('actionStep', { done: true, updatedAt, stamps })])).toEqual(
      [],
    );
  });

  test('a goal that was made today has no earlier progress', () => {
    const records = [rating(4, '2027-01-01'), rating(2, TODAY), skillGoal({ startDate: TODAY, targetSetOn: TODAY })];
    expect(listLines(records).at(-1)).toBe('Goal: Close control, 0%');
  });

  test('a long overdue goal that has not moved is left out', () => {
    expect(listLines([skillGoal({ targetDate: '2027-01-31' })])).toEqual([]);
  });

  test('a goal with 11 days left is not late in a range that ends after its target date', () => {
    const range = { from: '2027-03-01', to: '2027-03-31' };
    expect(listLines([skillGoal({ targetDate: '2027-03-22' })], { range })).toEqual(['Goal: Close control, 0%']);
  });
});

describe('games', () => {
  const futsal = [
    record('team', { id: 'futsal', name: 'Futsal' }),
    record('gameReview', { teamId: 'futsal', opponent: 'Hall Stars', minutesPlayed: 30 }),
    record('workout', { teamId: 'futsal', durationMin: 60 }),
  ];

  test('an unknown value is not printed', () => {
    const unknown = { opponent: null, teamScore: null, minutesPlayed: null, goals: null, rating: null };
    expect(listLines([record('gameReview', unknown)])).toEqual(['Game']);
  });

  test.each([
    ['Falcons 9:00 AM', 'vs Falcons'],
    ['Falcons Sat 9.30am', 'vs Falcons'],
    ['Falcons; Field 3', 'vs Falcons'],
    ['Falcons / Mill Park', 'vs Falcons'],
    ['Falcons on Field 3B', 'vs Falcons'],
    ['Falcons (Mill Park)', 'vs Falcons'],
    ['Falcons 120 Mill Road', 'vs Falcons'],
    ['Falcons Mill Park', 'Game'],
    ['Lincoln Elementary', 'Game'],
    ['Oak Park', 'vs Oak Park'],
    ['Highland Park FC', 'vs Highland Park FC'],
    ['Stoke on Trent 2014G - West', 'vs Stoke on Trent 2014G - West'],
  ])('the opponent "%s" of a scheduled game prints as "%s"', (opponent, expected) => {
    expect(listLines([record('gameReview', { opponent, eventId: 'gone' })])).toEqual([
      `${expected}, 60 min, 1 goal, W 2–1`,
    ]);
  });

  test('a team’s report has nothing of another team', () => {
    expect(listLines([...futsal, record('workout')], { teamId: 'sam' })).toEqual(['Easy Run, 30 min']);
  });

  test('other teams are only a number of hours when a parent shares them', () => {
    expect(listLines(futsal, { teamId: 'sam', sharesOtherTeams: true })).toEqual(['With other teams, 1.5 hours']);
  });

  test('games past the limit are summed up in one row', () => {
    const lines = listLines(Array.from({ length: 45 }, () => record('gameReview')));
    expect([lines.length, lines.at(-1)]).toEqual([40, '6 earlier games, 360 min, 6 goals']);
  });
});

describe('time off', () => {
  const injury = record('timeOff', { reason: 'injury', notes: 'Ankle', startDate: '2027-03-09' });

  test('is left out by default', () => {
    expect(listLines([injury])).toEqual([]);
  });

  test.each([
    ['2027-03-20', 'Time off, Mar 9 to 20'],
    [null, 'Time off, from Mar 9'],
  ])('that ends on %s is shared as its dates alone', (endDate, expected) => {
    expect(listLines([{ ...injury, endDate }], { sharesTimeOff: true })).toEqual([expected]);
  });
});

test('height is never reported', () => {
  const heights = [1.4, 1.5].map((value, index) =>
    record('testResult', { testId: 'height', value, date: `2027-03-0${index + 6}` }),
  );
  expect(listLines(heights)).toEqual([]);
});

describe('output', () => {
  const workouts = Array.from({ length: 20 }, (_, index) => record('workout', { title: `Workout number ${index}` }));
  const report = createReport([record('athlete', { name: 'Zoë' }), ...workouts]);

  test('the phone’s own text keeps every row for a name with an accent', () => {
    expect(formatReportText(report).match(/Workout number/g)).toHaveLength(20);
  });

  test('the gateway’s text keeps the rows that fit', () => {
    const text = formatReportSms(report, 'Stop: link');
    expect(text).toMatch(/^Zoë's soccer report.+(\n- Workout number.+){7}\n- and 13 more\nStop: link$/);
    expect(fitsInText(text)).toBe(true);
  });

  test('the gateway’s text is signed although its question does not fit', () => {
    const signed = { ...report, question: 'Why? '.repeat(40), signature: 'Alex' };
    expect(formatReportSms(signed, 'Stop: link')).toContain('From Alex');
  });

  test('the PDF has every row', () => {
    expect(createReportDocument(report, 'letter').html.match(/Workout number/g)).toHaveLength(20);
  });

  test('markup in a title stays text', () => {
    const mail = renderReportMail(createReport([record('workout', { title: '<img src=x>' })]), '', '');
    expect(mail).toContain('&#60;img src=x&#62;');
  });

  test.each([
    ['2027-03-11', 'Mar 11'],
    ['2027-03-05', 'Mar 5 to 11'],
    ['2027-02-10', 'Feb 10 to Mar 11'],
    ['2026-08-01', 'Aug 1, 2026 to Mar 11'],
  ])('a range from %s reads "%s"', (from, expected) => {
    expect(formatRange({ from, to: TODAY })).toBe(expected);
  });
});
