import { describe, expect, test } from 'vitest';
import { createRecordSet, record } from '@cleatbook/test/support/records';
import type { RecordSet } from '../records/record-set';
import { getDefinition, getParents, RECORD_TYPES, type RecordType, type SyncRecord } from '../records/registry';
import { runToCompletion } from '../tasks';
import { describeMatch, searchEntries, searchSkills } from './search';
import { buildSearchIndex } from './search-index';
import { parseQuery } from './text';

const FIRST_TOUCH = record('skill', { id: 'first-touch', name: 'First touch' });

const buildIndex = (recordSet: RecordSet) => runToCompletion(buildSearchIndex(recordSet));
const findEntries = (recordSet: RecordSet, query: string, athleteId?: string) =>
  searchEntries(buildIndex(recordSet), parseQuery(query), { athleteId }).best;
const findIds = (records: SyncRecord[], query: string, athleteId?: string) =>
  findEntries(createRecordSet(...records), query, athleteId).map((entry) => entry.record.id);

function addAncestors(child: SyncRecord): SyncRecord[] {
  const parents = getParents(child.recordType).map(({ type, field }) => record(type, { id: child[field] }));
  return [...parents.flatMap(addAncestors), child];
}

describe('the text fields of the registry', () => {
  const TEXT = 'A quokka, here';
  const INTERNAL_FIELDS = [
    ...['sourceKey', 'revisedAt', 'start', 'end', 'venueStart', 'previousStart'].map((field) => `feedEvent.${field}`),
    'feedEventNote.cancellationKey',
    'reportSchedule.sharedGoalTitles',
    'eventSeries.overrides',
    'eventSeries.replacedOverrides',
  ];
  const CLUB_FIELDS = ['location', 'description', 'venueZone', 'previousLocation'].map((field) => `feedEvent.${field}`);
  const SETTINGS_FIELDS = ['family.name', 'member.displayName', 'formerMember.displayName'];
  const UNINDEXED_FIELDS = [...INTERNAL_FIELDS, ...CLUB_FIELDS, ...SETTINGS_FIELDS, 'skill.name'];
  /** A note is indexed only while it has a text. */
  const OTHER_VALUES: Partial<Record<RecordType, object>> = { note: { text: 'Hi' }, feedEventNote: { notes: 'Hi' } };

  const cases = RECORD_TYPES.flatMap((type) =>
    Object.entries(getDefinition(type).fields.shape).flatMap(([field, schema]) => {
      const value = [TEXT, [TEXT]].find((candidate) => schema.safeParse(candidate).success);
      return value && !UNINDEXED_FIELDS.includes(`${type}.${field}`) ? { type, field, value } : [];
    }),
  );

  test.each(cases)('$type $field is searched', ({ type, field, value }) => {
    const target = record(type, { ...OTHER_VALUES[type], [field]: value });
    expect(findIds(addAncestors(target), 'quokka')).toEqual([target.id]);
  });
});

test.each([
  ['Atlético Añasco', 'ATLETICO anasco'],
  ['Atletico', 'atle\u0301tico'],
  ['Brøndby', 'brondby'],
  ['Großweiler', 'grossweiler'],
  ['İstanbul Kadıköy', 'istanbul kadikoy'],
  ['St. Mary’s', "st mary's"],
  ['St Marys', 'St. Mary’s'],
  ['First-touch United', '  touch   first '],
  ['Динамо', 'дина'],
  ['横浜マリノス', 'マリノス'],
])('the opponent "%s" is found by "%s"', (opponent, query) => {
  expect(findIds([record('gameReview', { id: 'review', opponent })], query)).toEqual(['review']);
});

test.each(['', '  ', '?', 'north south', '.*', '[a-z]+'])('"%s" finds nothing', (query) => {
  expect(findIds([record('gameReview')], query)).toEqual([]);
});

test('results are newest first, after those without a date', () => {
  const records = [
    record('note', { id: 'old', date: '2026-04-18', text: 'Slalom' }),
    record('workout', { id: 'new', title: 'Slalom' }),
    record('drill', { id: 'drill' }),
  ];
  expect(findIds(records, 'slalom')).toEqual(['drill', 'new', 'old']);
});

test('a phrase ranks above its words apart', () => {
  const recordSet = createRecordSet(
    record('note', { id: 'apart', text: 'A heavy touch in the first half' }),
    record('note', { id: 'phrase', text: 'Soft first touch', date: '2026-04-18' }),
  );
  expect(searchEntries(buildIndex(recordSet), parseQuery('first touch'))).toMatchObject({
    best: [{ record: { id: 'phrase' } }],
    others: [{ record: { id: 'apart' } }],
  });
});

test('the athlete filter leaves out only a sibling’s records', () => {
  const records = [
    record('athlete', { id: 'mia', name: 'Mia' }),
    record('note', { athleteId: 'mia', text: 'Slalom' }),
    record('goal', { id: 'goal' }),
    record('actionStep', { id: 'step', text: 'Slalom' }),
    record('drill', { id: 'drill' }),
  ];
  expect(findIds(records, 'slalom', 'sam')).toEqual(['drill', 'step']);
});

test('a coach’s comment is found by the coach and the skill', () => {
  const mark = record('evaluationMark', { id: 'mark', skillId: 'first-touch', notes: 'Open up earlier' });
  const records = [FIRST_TOUCH, record('evaluation', { id: 'evaluation' }), mark];
  expect(findIds(records, 'rivera first touch')).toEqual(['mark']);
});

test('a deleted date of a series is not found', () => {
  expect(findIds([record('event', { title: 'Slalom', deleterId: 'member' })], 'slalom')).toEqual([]);
});

test('a skill is found with its level', () => {
  const recordSet = createRecordSet(FIRST_TOUCH, record('skillRating', { skillId: 'first-touch', stars: 4 }));
  expect(searchSkills(recordSet, parseQuery('TOUCH'), ['sam'])).toMatchObject([{ skill: FIRST_TOUCH, stars: 4 }]);
});

test('a rated skill comes before an unrated one', () => {
  const rating = record('skillRating', { athleteId: 'mia', skillId: 'first-touch' });
  const recordSet = createRecordSet(FIRST_TOUCH, record('athlete', { id: 'mia' }), rating);
  const matches = searchSkills(recordSet, parseQuery('touch'), ['sam', 'mia']);
  expect(matches.map(({ athleteId }) => athleteId)).toEqual(['mia', 'sam']);
});

test('a result quotes the field that matched', () => {
  const review = record('gameReview', { coachFeedback: 'First to the ball', reflection: 'My first touch bounced' });
  const [entry] = findEntries(createRecordSet(review), 'first touch');
  expect(describeMatch(entry!, parseQuery('first touch'))).toEqual({
    caption: 'Reflection',
    names: ['vs Northside'],
    text: 'My first touch bounced',
  });
});

describe('after a change', () => {
  const note = record('note', { text: 'Slalom', skillIds: ['first-touch'] });
  const recordSet = createRecordSet(FIRST_TOUCH, note, record('workout'));
  const [workoutEntry] = findEntries(recordSet, 'easy run');

  test('an edited text is found', () => {
    expect(findEntries(recordSet.with([{ ...note, text: 'Rondo' }]), 'rondo')).toHaveLength(1);
  });

  test('a deleted record is not found', () => {
    expect(findEntries(recordSet.with([{ ...note, deleted: true }]), 'slalom')).toEqual([]);
  });

  test('a note is found by its skill’s new name', () => {
    expect(findEntries(recordSet.with([{ ...FIRST_TOUCH, name: 'Receiving' }]), 'receiving')).toHaveLength(1);
  });

  test('the entries of other types are reused', () => {
    const entries = findEntries(recordSet.with([{ ...note, text: 'Rondo' }]), 'easy run');
    expect(entries).toContain(workoutEntry);
  });
});

test('building the index yields at least once every 50 records', () => {
  const recordSet = createRecordSet(...Array.from({ length: 2000 }, () => record('workout')));
  expect([...buildSearchIndex(recordSet)].length).toBeGreaterThan(2000 / 50);
});

test('a reviewed club game is one result', () => {
  const recordSet = createRecordSet(
    record('calendarFeed', { id: 'feed' }),
    record('feedEvent', { id: 'game', type: 'game', opponent: 'Millford' }),
    record('gameReview', { id: 'game', opponent: 'Millford' }),
  );
  expect(findEntries(recordSet, 'millford')).toMatchObject([{ record: { recordType: 'gameReview' } }]);
});
