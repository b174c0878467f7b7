import { getOtherVersions } from '@cleatbook/domain/sync/long-text';
import { startMemoryServer } from '@cleatbook/test/support/memory-server';
import { TestPhone } from '@cleatbook/test/support/phone';
import { record, VALID_FIELDS } from '@cleatbook/test/support/records';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startDeletionWorker } from '@/store/deletion-worker';
import { findDraft, getSeenTexts, listDrafts, saveDraft } from '@/store/drafts';
import { DRAFTS } from '@/store/settings/drafts';
import { type EditorTarget, openEditor, saveEditor } from './editor-model';

const ROUTE = { pathname: '/review', params: {} };
const PREFILLED = { ...VALID_FIELDS.gameReview, teamScore: 0, oppScore: 0, goals: 0 };
const SAVED_REVIEW = { id: 'saved', defaults: {} };
const SCHEDULED_GAME = { derivedId: 'scheduled', defaults: PREFILLED };

const server = await startMemoryServer();
afterAll(() => server.stop());

let parent: TestPhone;
let athlete: TestPhone;

async function syncAll() {
  for (const phone of [parent, athlete, parent]) await phone.sync();
}

beforeEach(async () => {
  parent = await TestPhone.start(server, server.admit('parent'));
  athlete = await TestPhone.start(server, server.admit('athlete', parent.session.familyId));
  server.seed(parent.session.familyId, [record('athlete'), record('gameReview', { id: 'saved', reflection: 'Tired' })]);
  startDeletionWorker(athlete.session, athlete.device);
  await syncAll();
});

function openReview({ session, recordSet, records }: TestPhone, target: EditorTarget) {
  const draft = findDraft(session.settings, 'gameReview', target.id ?? target.derivedId, ROUTE);
  const opened = openEditor(recordSet, 'gameReview', target, draft, () => crypto.randomUUID())!;
  const { id, seen, initial } = opened;
  const values = { ...initial, ...draft?.changes };
  return {
    id,
    values,
    leaveDraft(changes: Record<string, unknown>) {
      const defaults = seen ? undefined : initial;
      const seenTexts = getSeenTexts(seen, changes);
      saveDraft(session.settings, {
        recordType: 'gameReview',
        id,
        changes,
        seenTexts,
        defaults,
        route: ROUTE,
        savedAt: 0,
      });
    },
    save: (changes = {}) => saveEditor(records, opened, { ...values, ...changes }, { ...draft?.changes, ...changes }),
  };
}

const listAthleteDrafts = () => listDrafts(athlete.recordSet, athlete.session.settings.get(DRAFTS));

test('a prefilled score loses to one that was entered earlier on an offline phone', async () => {
  openReview(parent, SCHEDULED_GAME).save({ teamScore: 4, oppScore: 2 });
  athlete.clockError = 60_000;
  openReview(athlete, SCHEDULED_GAME).save({ goals: 1 });
  await syncAll();
  expect(parent.recordSet.get('gameReview', 'scheduled')).toMatchObject({ teamScore: 4, oppScore: 2, goals: 1 });
});

test('a draft opens over the values that were saved since', async () => {
  openReview(athlete, SAVED_REVIEW).leaveDraft({ assists: 2 });
  parent.records.save('gameReview', 'saved', { teamScore: 5 });
  await syncAll();
  expect(openReview(athlete, SAVED_REVIEW).values).toMatchObject({ assists: 2, teamScore: 5 });
});

test('a draft for a scheduled game opens over the review that another phone saved', async () => {
  openReview(athlete, SCHEDULED_GAME).leaveDraft({ reflection: 'Fun' });
  openReview(parent, SCHEDULED_GAME).save({ teamScore: 4 });
  await syncAll();
  expect(listAthleteDrafts()).toMatchObject([{ title: 'Game review: Northside', athleteId: 'sam' }]);
  expect(openReview(athlete, SCHEDULED_GAME).values).toMatchObject({ reflection: 'Fun', teamScore: 4 });
});

test('a draft for a scheduled game opens after the game has left the schedule', () => {
  openReview(athlete, SCHEDULED_GAME).leaveDraft({ reflection: 'Fun' });
  expect(openReview(athlete, { id: 'scheduled', defaults: {} }).values).toMatchObject({
    reflection: 'Fun',
    opponent: 'Northside',
  });
});

test('a draft of a new record keeps the date that it was started with', () => {
  openReview(athlete, { defaults: PREFILLED }).leaveDraft({ goals: 2 });
  const { values } = openReview(athlete, { defaults: { ...PREFILLED, date: '2027-04-01' } });
  expect(values).toMatchObject({ goals: 2, date: '2027-03-10' });
});

test('saving a draft replaces the text that its author saw', () => {
  openReview(athlete, SAVED_REVIEW).leaveDraft({ reflection: 'Tired, but happy' });
  openReview(athlete, SAVED_REVIEW).save();
  expect(getOtherVersions(athlete.recordSet.get('gameReview', 'saved')!, 'reflection')).toEqual([]);
});

test('saving a draft keeps a text that its author never saw as another version', async () => {
  openReview(athlete, SAVED_REVIEW).leaveDraft({ reflection: 'Tired, but happy' });
  parent.records.save('gameReview', 'saved', { reflection: 'Sore ankle' });
  await syncAll();
  openReview(athlete, SAVED_REVIEW).save();
  const review = athlete.recordSet.get('gameReview', 'saved')!;
  expect([review.reflection, ...getOtherVersions(review, 'reflection').map(({ text }) => text)]).toEqual([
    'Tired, but happy',
    'Sore ankle',
  ]);
});

test('saving a draft revives its deleted record', async () => {
  openReview(athlete, SAVED_REVIEW).leaveDraft({ assists: 1 });
  parent.records.remove('gameReview', 'saved');
  await syncAll();
  expect(listAthleteDrafts()).toHaveLength(1);
  openReview(athlete, SAVED_REVIEW).save();
  await syncAll();
  expect(parent.recordSet.get('gameReview', 'saved')).toMatchObject({ assists: 1, reflection: 'Tired' });
});

test('an athlete’s drafts are deleted with the athlete', async () => {
  openReview(athlete, SAVED_REVIEW).leaveDraft({ reflection: 'Private' });
  openReview(athlete, SCHEDULED_GAME).leaveDraft({ reflection: 'Private' });
  parent.records.remove('athlete', 'sam');
  await syncAll();
  expect(athlete.session.settings.get(DRAFTS)).toEqual({});
});
