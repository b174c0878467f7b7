import { expect, test } from 'vitest';
import { createRecordSet, record, VALID_FIELDS } from '../../../test/support/records';
import { findClubOccurrence } from './club-occurrences';
import { getNoteChanges } from './overrides';
import { feedEvent } from './records';

const GAME = feedEvent.fields.parse({ ...VALID_FIELDS.feedEvent, opponent: 'Falcons', homeAway: 'home' });

function findOverriddenEvent(event: object, note: object) {
  const recordSet = createRecordSet(
    record('calendarFeed', { id: 'feed', reminderMinutes: 60 }),
    record('feedEvent', { ...event, id: 'cup' }),
    record('feedEventNote', { ...note, id: 'cup' }),
  );
  return findClubOccurrence(recordSet, 'cup');
}

test.for([
  [{ opponent: 'Hawks' }, { opponent: 'Hawks', homeAway: 'home' }],
  [{ homeAway: 'away' }, { opponent: 'Falcons', homeAway: 'away' }],
  [{ type: 'other' }, { type: undefined, opponent: undefined }],
  [{ cancelled: true }, { cancelled: true, reminderMinutes: undefined }],
] as const)('%j overrides the club’s value', ([changes, expected]) => {
  expect(findOverriddenEvent(GAME, getNoteChanges(GAME, changes))).toMatchObject(expected);
});

test('a value set back to the club’s follows the club again', () => {
  const note = getNoteChanges(GAME, { homeAway: 'home' });
  expect(findOverriddenEvent({ ...GAME, homeAway: 'away' }, note)?.homeAway).toBe('away');
});

test('a parent’s cancellation lapses when the club moves the event', () => {
  const note = getNoteChanges(GAME, { cancelled: true });
  expect(findOverriddenEvent({ ...GAME, start: '2027-04-01T10:00' }, note)?.cancelled).toBe(false);
});

const MISREAD_GAME = { ...GAME, title: 'Postponed cup game', cancelled: true };

test('a parent can say that a cancelled event is on', () => {
  const note = getNoteChanges(MISREAD_GAME, { cancelled: false });
  expect(findOverriddenEvent(MISREAD_GAME, note)).toMatchObject({ cancelled: false, reminderMinutes: 60 });
});

test('a club’s later cancellation ends a parent’s "not cancelled"', () => {
  const note = getNoteChanges(MISREAD_GAME, { cancelled: false });
  expect(findOverriddenEvent({ ...MISREAD_GAME, title: 'CANCELED: cup game' }, note)?.cancelled).toBe(true);
});
