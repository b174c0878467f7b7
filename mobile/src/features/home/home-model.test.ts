import { roster } from '@cleatbook/domain/athletes/roster';
import type { SyncRecord } from '@cleatbook/domain/records/registry';
import { record } from '@cleatbook/test/support/records';
import { describe, expect, test } from 'vitest';
import { createHomeContext } from '@cleatbook/test/support/home';
import { buildHomeModel, collapseRows, getSelectedRow } from './home-model';
import { type HomeRow, URGENCY } from './home-row';
import { getRowContent } from './row-content';
import { ROW_SOURCES } from './row-sources';

const mia = record('athlete', { id: 'mia', name: 'Mia Okafor' });

const createRow = (id: string, fields: Partial<HomeRow> = {}): HomeRow => ({
  id,
  title: id,
  urgency: URGENCY.suggested,
  details: [],
  action: { title: 'Open', run() {} },
  ...fields,
});
const createEvent = (id: string, day: string, hour: number, fields: object = {}) =>
  record('event', {
    id,
    title: id,
    type: 'practice',
    start: `2027-${day}T${hour}:00`,
    end: `2027-${day}T${hour}:45`,
    ...fields,
  });
const getRows = (...args: Parameters<typeof createHomeContext>) =>
  buildHomeModel(ROW_SOURCES, createHomeContext(...args)).rows;
const getIds = (rows: readonly HomeRow[]) => rows.map(({ id }) => id);
const getEventLabels = (records: SyncRecord[]) =>
  getRows(records)
    .filter(({ id }) => id.startsWith('event:'))
    .map((row) => getRowContent(row).accessibilityLabel);

describe('buildHomeModel', () => {
  test('a source that throws costs only its rows', () => {
    const failingSource = () => {
      throw new RangeError('Invalid time value');
    };
    const model = buildHomeModel(
      [() => [createRow('a')], failingSource, () => [createRow('b')]],
      createHomeContext([]),
    );
    expect(model).toMatchObject({ rows: [{ id: 'a' }, { id: 'b' }], isIncomplete: true });
  });

  test('a later row with the same id replaces the earlier one at its position', () => {
    const sources = [() => [createRow('a'), createRow('b')], () => [createRow('a', { title: 'Live' })]];
    expect(buildHomeModel(sources, createHomeContext([])).rows.map(({ title }) => title)).toEqual(['Live', 'b']);
  });

  test('rows of an athlete that Home does not show are omitted', () => {
    const context = createHomeContext([mia]);
    const athletes = roster(context.recordSet).filter(({ id }) => id === 'mia');
    const source = () => [createRow('a', { athleteId: 'sam' }), createRow('b', { athleteId: 'mia' }), createRow('c')];
    expect(getIds(buildHomeModel([source], { ...context, athletes }).rows)).toEqual(['b', 'c']);
  });
});

describe('getSelectedRow', () => {
  const rows = [
    createRow('a'),
    createRow('b', { urgency: URGENCY.dueToday }),
    createRow('c', { urgency: URGENCY.dueToday }),
  ];

  test.each([
    ['the first of the most urgent rows is the default', undefined, 'b'],
    ['a tapped row stays selected', { id: 'a', urgency: URGENCY.suggested }, 'a'],
    ['a tapped row is released when its urgency changes', { id: 'a', urgency: URGENCY.dueToday }, 'b'],
    ['a tapped row that is gone is released', { id: 'gone', urgency: URGENCY.suggested }, 'b'],
  ])('%s', (_title, selection, expectedId) => {
    expect(getSelectedRow(rows, selection)?.id).toBe(expectedId);
  });
});

describe('collapseRows', () => {
  const rows = [
    createRow('today'),
    ...['log 1', 'log 2', 'log 3'].map((id) => createRow(id, { collapseGroup: 'workout' })),
    ...['setup 1', 'setup 2'].map((id) => createRow(id, { collapseGroup: 'setup' })),
    createRow('session'),
  ];

  test('the last collapsible rows are omitted first', () => {
    expect(getIds(collapseRows(rows, 5))).toEqual(['today', 'log 1', 'log 2', 'setup 1', 'session']);
  });

  test('the first row of each group stays', () => {
    expect(getIds(collapseRows(rows, 1))).toEqual(['today', 'log 1', 'setup 1', 'session']);
  });

  test('a single excess row stays', () => {
    expect(collapseRows(rows, 6)).toEqual(rows);
  });
});

describe('event rows', () => {
  const game = createEvent('Game', '03-06', 10, { type: 'game', opponent: 'Northside', location: 'Oak Park' });

  test('today comes before what waits from earlier days', () => {
    const practice = createEvent('Practice', '03-10', 17, { athleteId: 'mia', location: 'Oak Park' });
    expect(getEventLabels([mia, game, practice])).toEqual([
      'Mia: Practice, 45 min, 17:00, Oak Park',
      'Sam: vs Northside, 2027-03-06',
    ]);
  });

  test.each([
    [17, 'Log'],
    [19, 'Review'],
  ])('at 18:00, with a practice at %i:00 and a game to review, the key says %s', (hour, expectedTitle) => {
    expect(getSelectedRow(getRows([game, createEvent('Practice', '03-10', hour)]))?.action.title).toBe(expectedTitle);
  });

  test('a game later today is selected before an earlier practice', () => {
    const records = [createEvent('Practice', '03-09', 17), createEvent('Cup', '03-10', 21, { type: 'game' })];
    expect(getSelectedRow(getRows(records))?.id).toBe('event:Cup');
  });

  test('a practice within two hours is selected before a home session', () => {
    expect(getSelectedRow(getRows([createEvent('Practice', '03-10', 19)]))?.id).toBe('event:Practice');
  });

  test('a logged event shows the minutes of its workout', () => {
    const records = [createEvent('Practice', '03-10', 17), record('workout', { id: 'Practice', durationMin: 30 })];
    expect(getEventLabels(records)).toEqual(['Practice, 17:00, Logged 30 min']);
  });

  test.each([
    [{ teamScore: 2, oppScore: 1 }, 'Won 2–1'],
    [{ teamScore: null, oppScore: null }, 'Reviewed'],
  ])('a game reviewed with %o shows "%s"', (score, expected) => {
    const records = [createEvent('Cup', '03-10', 10, { type: 'game' }), record('gameReview', { id: 'Cup', ...score })];
    expect(getEventLabels(records)).toEqual([`Cup, 10:00, ${expected}`]);
  });

  test('a canceled event offers no log', () => {
    const [row] = getRows([record('calendarFeed', { id: 'feed' }), record('feedEvent', { cancelled: true })]);
    expect(row).toMatchObject({ action: { title: 'Open' }, details: [{ value: 'Canceled' }, {}] });
  });

  test('the next event shows on a day without events', () => {
    expect(getEventLabels([createEvent('Futsal', '03-12', 17)])).toEqual(['Futsal, 2027-03-12, 17:00']);
  });

  test('the next event does not show on a day with events', () => {
    expect(getEventLabels([createEvent('Futsal', '03-12', 17), createEvent('Practice', '03-10', 19)])).toEqual([
      'Practice, 19:00',
    ]);
  });
});

describe('first run', () => {
  const settings = { isRecoveryKeyUnsaved: true };

  test('a parent is offered four setup steps', () => {
    expect(getIds(getRows([], { settings }))).toEqual([
      'first-assessment:sam',
      'club-calendar',
      'recovery-key',
      'invite',
      'home-session:sam',
    ]);
  });

  test('after a week, only the recovery key comes before the home session', () => {
    const rows = getRows([record('athlete', { createdAt: '2027-03-01T12:00:00.000Z' })], { settings });
    expect(getIds(rows)).toEqual([
      'recovery-key',
      'home-session:sam',
      'first-assessment:sam',
      'club-calendar',
      'invite',
    ]);
  });

  test('nothing is offered before an athlete exists', () => {
    expect(getRows([], { settings, athletes: [] })).toEqual([]);
  });

  test('nothing is offered during the first sync', () => {
    expect(getRows([], { settings, hasSynced: false })).toEqual([]);
  });

  test('an athlete’s only setup step is the assessment', () => {
    expect(getIds(getRows([], { settings, isParent: false }))).toEqual(['first-assessment:sam', 'home-session:sam']);
  });

  test.each([
    ['first-assessment:sam', [record('skill', { id: 'close-control' }), record('skillRating')]],
    ['club-calendar', [record('calendarFeed')]],
    ['invite', [record('member'), record('member')]],
  ])('%s is not offered once it is done', (id, records) => {
    expect(getIds(getRows(records))).not.toContain(id);
  });

  test('a revoked recovery key is asked for again', () => {
    expect(getIds(getRows([record('family', { id: 'family', hasRecoveryKey: false })]))).toContain('new-recovery-key');
  });
});

test.each([
  [['lost', 'new'], ['lost-phone']],
  [['new'], []],
])('after a recovery with the own phones %j, Home offers %j', (deviceIds, expectedIds) => {
  const members = [
    record('member', { id: 'me', role: 'parent', deviceIds }),
    record('member', { id: 'other', role: 'parent', deviceIds: ['other'] }),
  ];
  expect(getIds(getRows(members, { settings: { hasRecovered: true }, athletes: [] }))).toEqual(expectedIds);
});

test('a draft stays reachable when Home does not show its athlete', () => {
  const drafts = [{ key: 'review', title: 'Review', athleteId: 'mia', open() {}, discard() {} }];
  expect(getIds(getRows([], { drafts }))).toContain('draft:review');
});
