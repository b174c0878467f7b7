import { createRecordSet, record } from '@cleatbook/test/support/records';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { SyncRecord } from '../records/registry';
import { fitsInText, isGsm7 } from '../sms';
import { mailHtml, paperHtml } from './page';
import { buildProfile } from './profile';
import { lastDays } from './range';
import { buildReport } from './report';
import type { Almanac } from './summary';
import { plainText, shortText } from './text';

const almanac: Almanac = {
  monthDay: (day) => day.slice(5),
  fullDate: (day) => day,
  toDay: (moment) => new Date(moment).toISOString().slice(0, 10),
};
const WEEK = lastDays(7, '2027-03-14');
const STOP = `Stop: https://reports.a-rather-long-club-name.example/stop/${'f'.repeat(24)}`;

function reportOf(records: SyncRecord[], range = WEEK) {
  const recordSet = createRecordSet(...records);
  return buildReport(recordSet, recordSet.get('athlete', 'sam')!, range, almanac);
}

const rated = (name: string, history: Record<string, number>) => [
  record('skill', { id: name, name }),
  ...Object.entries(history).map(([day, stars]) =>
    record('skillRating', { skillId: name, ratedAt: `2027-${day}`, stars }),
  ),
];

test('a week reads with its news first', () => {
  const report = reportOf([
    record('family', { unit: 'mi' }),
    ...rated('Turns', { '03-07': 2, '03-08': 3, '03-14': 4, '03-15': 1 }),
    ...rated('Volleys', { '01-01': 4, '03-10': 3 }),
    ...rated('Crossing', { '03-09': 2, '03-11': 3 }),
    ...rated('Marking', { '01-01': 3, '03-09': 4, '03-12': 3 }),
    ...rated('Juggling', { '01-01': 3 }),
    record('workout', { date: '2027-03-08', distanceKm: 4.988966 }),
    record('workout', { date: '2027-03-07', title: 'Too early' }),
    record('workout', { date: '2027-03-15', title: 'Too late' }),
    record('workout', { athleteId: 'mia', title: 'A sister’s' }),
    record('gameReview', { date: '2027-03-14' }),
    record('goal', { title: 'Turn away', skillId: 'Turns', startDate: '2027-03-01', targetLevel: 5 }),
  ]);
  expect(report.figures.map(({ value }) => value)).toEqual([2, 30, 1]);
  expect(plainText(report)).toBe(`Sam’s soccer report, 03-08 – 2027-03-14
Turns is up to 4 stars. 1 goal in 1 game.

Skills, 1 to 5 Stars (4 rated, 1 unchanged)
- Turns: 2 to 4 (+2)
- Crossing: 2 to 3 (+1)
- Volleys: 4 to 3 (−1)

Games
- vs Northside: Won 2–1 (03-14, 60 min, 1 goal, rated 7/10)

Workouts
- Easy Run: 30 min (03-08, cardio, 3.1 mi)

Development Goals
- Turn away: 0% to 67% (Due 06-01)`);
  expect(isGsm7(shortText(report, STOP))).toBe(true);
  expect(shortText(report, STOP)).toContain('Easy Run');
});

test('an empty range says so', () => {
  expect(reportOf([record('workout')], lastDays(7, '2027-04-01'))).toMatchObject({
    lead: 'Nothing was logged on these days.',
    sections: [],
  });
});

test('a goal is news in the week that it is achieved, and then leaves the report', () => {
  const records = [
    ...rated('Turns', { '03-12': 4 }),
    record('goal', { id: 'a', title: 'By stars', skillId: 'Turns' }),
    record('goal', { id: 'b', title: 'By steps' }),
    record('actionStep', { goalId: 'b', done: true, updatedAt: '2027-03-13T12:00:00.000Z' }),
    record('goal', { title: 'Given up', status: 'abandoned' }),
    record('goal', { title: 'Not begun', startDate: '2027-05-01' }),
  ];
  expect(reportOf(records).lead).toMatch(/^Achieved “By stars”\./);
  expect(reportOf(records).sections.at(-1)?.rows).toMatchObject([{ value: 'Achieved' }, { value: 'Achieved' }]);
  expect(reportOf(records, lastDays(7, '2027-03-21')).sections).toEqual([]);
});

test('ten years stay short, and the totals count everything', () => {
  const records = Array.from({ length: 300 }, (_, index) => {
    const date = `${2017 + (index % 10)}-05-01`;
    return [
      record('workout', { date }),
      record('gameReview', { date }),
      record('goal'),
      ...rated(`S${index}`, { '01-01': 3 }),
    ];
  });
  const report = reportOf(records.flat(), { from: '2017-01-01', to: '2027-03-14' });
  expect(report.lead).toBe('300 goals in 300 games. 9000 min in 300 workouts.');
  expect(report.sections.map(({ rows, more }) => rows.length + more)).toEqual([300, 300, 300, 300]);
  expect(plainText(report).length).toBeLessThan(1100);
});

test('no note, reflection or place is in a report or a profile', () => {
  const notes = 'SECRET';
  const recordSet = createRecordSet(
    record('skill', { id: 'close-control' }),
    ...(['skillRating', 'workout'] as const).map((type) => record(type, { notes })),
    record('video', { notes, highlight: true }),
    record('gameReview', { strengths: notes, improve: notes, coachFeedback: notes, reflection: notes }),
    record('event', { notes, location: notes }),
  );
  const sam = recordSet.get('athlete', 'sam')!;
  const profile = buildProfile(recordSet, sam, { today: '2027-03-10', hasRatings: true }, almanac);
  expect(profile.sections).toHaveLength(3);
  expect(JSON.stringify([buildReport(recordSet, sam, WEEK, almanac), profile])).not.toContain(notes);
});

test('a profile has the season, highlight links and coming games, and ratings only if chosen', () => {
  const recordSet = createRecordSet(
    record('athlete', { position: 'Forward', club: 'Riverside', jerseyNumber: 0 }),
    ...rated('Turns', { '01-01': 4 }),
    record('gameReview', { date: '2026-09-01' }),
    record('gameReview', { date: '2026-05-01' }),
    record('video', { highlight: true }),
    record('video', { highlight: true, source: 'upload', url: null }),
    record('video'),
    record('event', { opponent: 'Lakeview', homeAway: 'away' }),
    record('event', { type: 'practice' }),
    record('calendarFeed', { id: 'feed' }),
    record('feedEvent', { cancelled: true }),
  );
  const profile = buildProfile(
    recordSet,
    recordSet.get('athlete', 'sam')!,
    { today: '2027-03-01', hasRatings: false },
    almanac,
  );
  expect(profile.lead).toBe('Born 2013 · #0 · Forward · Riverside');
  expect(profile.figures.map(({ value }) => value)).toEqual([1, 60, 1, 0]);
  expect(profile.sections.map(({ rows }) => rows)).toEqual([
    [{ title: 'Free kick', url: 'https://video.example/watch', value: '2027-03-10' }],
    [{ title: 'at Lakeview', value: '2027-03-10' }],
  ]);
});

test('typed text stays text in a page', () => {
  const typed = '</title><img src=x>"&';
  const report = reportOf([record('athlete', { name: typed }), record('workout', { title: typed })]);
  for (const markup of [mailHtml(report, typed, typed), paperHtml(report)]) {
    expect(markup).not.toContain('<img');
    expect(markup).toContain('&#60;img src=x&#62;&#34;&#38;');
  }
});

test('a text fits in four parts with its name and link, whatever was typed', () => {
  const typed = (limit: number) =>
    fc
      .tuple(fc.constantFrom('a', 'ë', '€', '⚽', '😀'), fc.integer({ min: 1, max: limit }))
      .map(([letter, length]) => letter.repeat(Math.ceil(length / letter.length)));
  fc.assert(
    fc.property(typed(60), fc.array(typed(120), { maxLength: 8 }), (name, titles) => {
      const records = titles.flatMap((title) => [
        record('workout', { title }),
        record('gameReview', { opponent: title }),
        record('goal', { title, skillId: 'Turns' }),
      ]);
      const text = shortText(
        reportOf([record('athlete', { name }), ...rated('Turns', { '03-12': 5 }), ...records]),
        STOP,
      );
      expect([fitsInText(text), text.startsWith(name), text.endsWith(STOP)]).toEqual([true, true, true]);
    }),
  );
});
