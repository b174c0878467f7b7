import { createRecordSet, record } from '@cleatbook/test/support/records';
import { expect, test } from 'vitest';
import type { SyncRecord } from '../records/registry';
import { familyAgenda } from './agenda';

const event = (id: string, day: string, from: string, to: string, fields: object = {}) =>
  record('event', { id, title: id, start: `2027-${day}T${from}`, end: `2027-${day}T${to}`, ...fields });
const agenda = (...records: SyncRecord[]) => familyAgenda(createRecordSet(...records), '2027-03-10T12:00');

test('an empty day gives way to the next one that has an event, however far off', () => {
  expect(agenda().items).toEqual([]);
  expect(agenda(event('Cup', '09-04', '10:00', '11:00'), event('Final', '09-05', '10:00', '11:00'))).toMatchObject({
    day: '2027-09-04',
    items: [{ event: { id: 'Cup' }, offer: undefined }],
  });
});

test('an athlete’s own clash is named by its title, and back-to-back events are none', () => {
  const { items } = agenda(
    event('Warm-up', '03-10', '11:00', '12:00', { type: 'training' }),
    event('Cup', '03-10', '12:00', '13:30'),
    event('Futsal', '03-10', '13:00', '14:00'),
  );
  expect(items.map(({ overlaps }) => overlaps)).toEqual([[], ['Futsal'], ['Cup']]);
  expect(items.map(({ offer }) => offer)).toEqual(['workout', 'gameReview', undefined]);
});

test('a game is offered for a week, and of two in a day only the one without a review', () => {
  const { toReview } = agenda(
    event('Too old', '03-02', '10:00', '11:00'),
    event('Morning', '03-03', '10:00', '11:00', { opponent: 'Eastfield' }),
    event('Afternoon', '03-03', '14:00', '15:00', { opponent: 'Northside FC' }),
    record('gameReview', { date: '2027-03-03', opponent: 'northside' }),
  );
  expect(toReview.map(({ event: { id } }) => id)).toEqual(['Morning']);
});

test('a child goes by first name, unless a sibling shares it', () => {
  const nameBeside = (name: string) =>
    agenda(record('athlete', { name: 'Ana Sofía Cruz' }), record('athlete', { id: 'other', name }), record('event'))
      .items[0]?.athleteName;
  expect(['Mia Cruz', 'Ana Lucía Cruz'].map(nameBeside)).toEqual(['Ana', 'Ana Sofía Cruz']);
});
