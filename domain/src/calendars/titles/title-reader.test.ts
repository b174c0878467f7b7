import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { createTitleContext, type EventText, readTitle } from './title-reader';

const readAlone = (event: EventText) =>
  readTitle(event, createTitleContext([event], { calendarName: 'Harbor FC 13 Blue Schedule' }));

function readAll(titles: string[], names?: Parameters<typeof createTitleContext>[1]) {
  const events = titles.map((title) => ({ title }));
  const context = createTitleContext(events, names);
  return events.map((event) => readTitle(event, context)).map(({ opponent, homeAway }) => [opponent, homeAway]);
}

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
  ['Harbor vs Winner of Group B', 'game', undefined, 'home'],
  ['Game 5 vs Falcons', 'game', 'Falcons', 'home'],
  ['Week 3 vs Falcons', 'game', 'Falcons', 'home'],
  ['County Cup vs Falcons', 'game', 'Falcons', 'home'],
  ['Harbor vs Falcons · arrive 1:00 PM', 'game', 'Falcons', 'home'],
  ['Harbor vs Falcons *NEW TIME*', 'game', 'Falcons', 'home'],
  ['Harbor vs Falcons on Field 3', 'game', 'Falcons', 'home'],
  ['Harbor vs Falcons W 3-1', 'game', 'Falcons', 'home'],
  ['Harbor vs Falcons 11-12 Red', 'game', 'Falcons 11-12 Red', 'home'],
  ['Harbor vs Prime Time FC', 'game', 'Prime Time FC', 'home'],
  ['Harbor vs Bracket A Winner', 'game', undefined, 'home'],
  ['Harbor vs Westmere at Westmere High School', 'game', 'Westmere', 'away'],
  ['Falcons (H) vs Harbor (A)', 'game', 'Falcons', 'away'],
  ['Hilltop Rovers (A)', 'game', 'Hilltop Rovers', 'away'],
  ['Harbor at Camp Hill Lions', 'game', 'Camp Hill Lions', 'away'],
  ['Game @ Green Geckos', 'game', 'Green Geckos', 'away'],
  ['Harbor vs Westmere - Okafor', 'game', undefined, 'home'],
  ['Harbor at Westmere / Alder Royals', 'game', undefined, 'away'],
  ['Harbor vs Falcons - Mill Park', 'game', 'Falcons', 'home'],
  ['Harbor vs Parents', 'game'],
  ['Harbor at Nationals'],
  ['Practice jersey pickup'],
  ['Falcons vs Eagles', 'game'],
  ['Game at Oakwood', 'game'],
  ['Spring Break Tournament', 'game'],
  ['Practice at Oak Park', 'practice'],
  ['Practice: 3 v 3', 'practice'],
  ['Practice (no game this week)', 'practice'],
  ['No game - practice instead', 'practice'],
  ['Team dinner after practice'],
  ['Keeper Clinic', 'training'],
  ['Spring break, no practice', 'rest'],
  ['Harbor at Mill Park'],
  ['Harbor team party at Joe’s'],
  ['Tournament fees due'],
  ['Racing - Harbor'],
])('%s', ([title, type, opponent, homeAway]) => {
  expect(readAlone({ title })).toEqual({ type, opponent, homeAway, cancelled: false });
});

test.for([
  ['Cedar Falls Sports Complex', 'Cedar Falls'],
  ['Cedar Falls Field 2, 10 Mill Road', undefined],
])('"at Cedar Falls" with the location %j has the opponent %j', ([location, opponent]) => {
  expect(readAlone({ title: 'Harbor at Cedar Falls', location }).opponent).toBe(opponent);
});

test('a word after the opponent is a place if the location has it', () => {
  expect(readAlone({ title: 'Harbor vs Falcons - Oakwood', location: 'Oakwood, Field 2' }).opponent).toBe('Falcons');
});

test.for([
  ['Falcons Oakwood', 'Oakwood, Field 2', 'Falcons'],
  ['Falcons Oakwood', 'Oakwood Park', 'Falcons'],
  ['Westmere United Mill Lane', 'Mill Lane', 'Westmere United'],
  ['FC Oakwood', 'Oakwood Park', 'FC Oakwood'],
  ['Real Oakwood', 'Oakwood Park', 'Real Oakwood'],
  ['Dallas Texans (Away)', 'Texans Complex', 'Dallas Texans'],
  ['Falcons North', 'North Park', 'Falcons North'],
])('the opponent %j at %j is %j', ([name, location, expected]) => {
  expect(readAlone({ title: `Harbor vs ${name}`, location }).opponent).toBe(expected);
});

test.for([
  ['Meet at 9\nHarbor at Hilltop Rangers', 'Hilltop Rangers', 'away'],
  ['Opponent: Falcons', 'Falcons', undefined],
  ['Opponent: Falcons\nHome/Away: Away', 'Falcons', 'away'],
  ['At half time we need oranges', undefined, undefined],
])('a game described as %j', ([description, opponent, homeAway]) => {
  expect(readAlone({ title: 'Game', description })).toMatchObject({ type: 'game', opponent, homeAway });
});

test.for([
  '[CANCELED] Harbor vs Falcons',
  'Cancelled: Harbor vs Falcons',
  'Harbor vs Falcons - POSTPONED',
  'Harbor vs Falcons cancelled due to weather',
  'Harbor vs Falcons - postponed, makeup TBD',
  'Makeup game vs Falcons - CANCELLED',
  'CANCELLED makeup game vs Falcons',
  'Harbor vs Falcons - match off',
  'Harbor vs Falcons CXL',
])('%j is cancelled', (title) => {
  expect(readAlone({ title })).toMatchObject({ cancelled: true, opponent: 'Falcons' });
});

test.for([
  ['Makeup game (was postponed)', 'game'],
  ['Makeup for the canceled game', 'game'],
  ['Makeup game (rained out 3/6)', 'game'],
  ['Practice - cancelled if it rains', 'practice'],
  ['Practice (only cancelled for lightning)', 'practice'],
  ['Practice is NOT canceled', 'practice'],
  ['Practice (may be canceled)', 'practice'],
  ['Practice (game cancelled)', 'practice'],
  ['Rainout makeup game', 'game'],
  ['Harbor vs Falcons (postponed game)', 'game'],
  ['Harbor at Falcons (bus cancelled)', 'game'],
  ['Harbor vs Falcons - postponed to 3pm', 'game'],
  ['Practice, cancelled in bad weather', 'practice'],
] as const)('%j is on', ([title, type]) => {
  expect(readAlone({ title })).toMatchObject({ cancelled: false, type });
});

const LEAGUE = ['Otters vs Herons', 'Foxes vs Magpies', 'Foxes vs Otters', 'Herons vs Magpies'];
const UNKNOWN = [undefined, undefined];

test('no team of a whole league is taken for ours', () => {
  expect(readAll(LEAGUE, { calendarName: 'Otters Valley League' })).toEqual(LEAGUE.map(() => UNKNOWN));
});

test('a parent’s team name decides the sides', () => {
  expect(readAll(LEAGUE, { teamName: 'otters' })).toEqual([['Herons', 'home'], UNKNOWN, ['Foxes', 'away'], UNKNOWN]);
});

test('a calendar can have two teams of ours', () => {
  const sides = readAll(['Otters vs Herons', 'Otters at Foxes', 'Alder Futsal at Lynx', 'Alder Futsal vs Pumas']);
  expect(sides.map(([opponent]) => opponent)).toEqual(['Herons', 'Foxes', 'Lynx', 'Pumas']);
});

test('a dash is a matchup where one name recurs on both of its sides', () => {
  expect(readAll(['Lindau - Tannau', 'Eschen - Lindau'])).toEqual([
    ['Tannau', 'home'],
    ['Eschen', 'away'],
  ]);
});

interface LabelledCalendar {
  calendarName: string;
  events: (EventText & { expected: object })[];
}

/** Made-up calendars in the patterns of team apps, with model-labelled meanings. */
const LABELLED_CALENDARS = JSON.parse(
  readFileSync(new URL('../../../../test/calendars/titles.json', import.meta.url), 'utf8'),
) as LabelledCalendar[];

test.for(LABELLED_CALENDARS)('every title of $calendarName has its labelled meaning', ({ calendarName, events }) => {
  const context = createTitleContext(events, { calendarName });
  const actual = events.map((event) => {
    const { type = null, opponent = null, homeAway = null, cancelled } = readTitle(event, context);
    return { ...event, expected: { type, opponent, homeAway, cancelled } };
  });
  expect(actual).toEqual(events);
});
