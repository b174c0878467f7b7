import { at, deletionOf, record } from '@cleatbook/test/support/records';
import { expect, test } from 'vitest';
import { repairRecords } from './repair';
import { getMaxTimestamp, getNextTimestamp, PREFILLED_AT } from './timestamps';
import { validatePush } from './validate-push';

const NOW = Date.parse(at(100));
const PARENT = { familyId: 'family', memberId: 'alex', role: 'parent' } as const;
const getRejections = (batch: unknown[], now = NOW) => validatePush(batch, PARENT, now).rejected;

const UNUSABLE = Object.entries({
  'a long fraction of a second': record('event', {
    start: '2027-03-10T18:00:00Z',
    end: '2027-03-10T18:59:59.999999999999999Z',
  }),
  'an end in the year 9999': record('event', { end: '9999-12-31T23:59' }),
  'both times in the year 1': record('event', { start: '0001-01-01T10:00', end: '0001-01-01T11:00' }),
  'a timestamp in the year 8999': record('workout', { updatedAt: '8999-12-31T23:59:59.999Z' }),
  'a deletion in the year 8999': deletionOf(record('workout'), '8999-12-31T00:00:00.000Z'),
});

test.each(UNUSABLE)('a push with %s is rejected', (_case, unusable) => {
  expect(getRejections([unusable])).toHaveLength(1);
});

test.each(UNUSABLE)('a record with %s is accepted once repaired', (_case, unusable) => {
  expect(getRejections(repairRecords([unusable], NOW))).toEqual([]);
});

test.each([
  { fields: '8999-01-01T00:00:00Z' },
  { fields: at(0), byField: { title: '8999-01-01T00:00:00Z' } },
  { fields: at(0), prose: { notes: { at: at(0), others: [{ at: '8999-01-01T00:00:00Z', text: 'Late' }] } } },
])('a push with the stamps %j is rejected', (stamps) => {
  expect(getRejections([record('workout', { stamps })])).toHaveLength(1);
});

test('the latest accepted timestamp can be outranked a moment later', () => {
  const updatedAt = getNextTimestamp(NOW, getMaxTimestamp(NOW));
  expect(getRejections([record('workout', { updatedAt })], NOW + 1)).toEqual([]);
});

test('a valid record keeps its identity', () => {
  const event = record('event', { end: '2027-03-10T18:59:59.999999999Z' });
  expect(repairRecords([event], NOW)[0]).toBe(event);
});

test('repaired timestamps keep their order across records', () => {
  const segments = ['9000-01-01T00:00:00.000Z', '8999-12-31T23:59:59.999Z'].map((updatedAt) =>
    record('eventSeries', { updatedAt }),
  );
  expect(repairRecords(segments, NOW).map(({ updatedAt }) => Date.parse(updatedAt))).toEqual([NOW + 1, NOW]);
});

test.each([
  ['9999-12-31', '2199-12-31'],
  ['+010000-01-01T00:00:00.000Z', '2199-12-31T23:59'],
])('a club event that ends %s is repaired to end %s', (end, expected) => {
  expect(repairRecords([record('feedEvent', { end })], NOW)).toMatchObject([{ end: expected }]);
});

/** An array that fails the test if any item is read. */
function createUnreadableArray(length: number) {
  return Object.defineProperty(Array(length), 0, { get: () => expect.unreachable('An item was read.') });
}

test.each<[string, (items: unknown[]) => object]>([
  ['tags', (tags) => record('video', { tags })],
  ['weekdays', (weekdays) => record('eventSeries', { weekdays })],
  ['other versions', (others) => record('workout', { stamps: { prose: { notes: { at: at(0), others } } } })],
])('too many %s are rejected unread', (_field, createRecord) => {
  expect(getRejections([createRecord(createUnreadableArray(1e6))])).toMatchObject([
    { reason: expect.stringContaining('up to') },
  ]);
});

const ONE_TAP_LOG = record('workout', {
  id: 'practice',
  eventId: 'practice',
  distanceKm: null,
  updatedAt: PREFILLED_AT,
});

test.each([
  ['untouched', {}],
  ['with notes added', { notes: 'Wet pitch', updatedAt: at(1), stamps: { fields: PREFILLED_AT } }],
  ['with its minutes edited', { durationMin: 75, updatedAt: at(1) }],
])('a one-tap log of release 1.0, %s, loses its invented effort', (_case, fields) => {
  expect(repairRecords([{ ...ONE_TAP_LOG, ...fields }], NOW)).toMatchObject([{ category: null, intensity: null }]);
});

test.each([{ intensity: 8 }, { distanceKm: 3 }])('a one-tap log that was given %j keeps its effort', (fields) => {
  const edited = { ...ONE_TAP_LOG, ...fields, updatedAt: at(1) };
  expect(repairRecords([edited], NOW)[0]).toBe(edited);
});
