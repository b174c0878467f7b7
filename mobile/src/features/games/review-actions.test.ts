import { getOtherVersions } from '@cleatbook/domain/sync/long-text';
import { TestPhone } from '@cleatbook/test/support/phone';
import { at, record } from '@cleatbook/test/support/records';
import { expect, test } from 'vitest';
import { mergeReviews } from './review-actions';

async function mergeTwoReviews(unlinkedFields: object, scheduledFields: object = {}) {
  const phone = await TestPhone.startFromSample({}, Date.UTC(2027, 2, 11));
  phone.session.recordStore.receive([
    record('athlete'),
    record('event', { id: 'scheduled' }),
    record('gameReview', { id: 'unlinked', ...unlinkedFields }),
    record('gameReview', { id: 'scheduled', ...scheduledFields }),
    record('video', { gameId: 'unlinked' }),
  ]);
  mergeReviews(phone.session, ['unlinked', 'scheduled'], 'unlinked');
  const review = phone.recordSet.get('gameReview', 'scheduled')!;
  const reflections = [review.reflection, ...getOtherVersions(review, 'reflection').map(({ text }) => text)];
  return { recordSet: phone.recordSet, review, reflections };
}

test('a merge leaves the review that has the scheduled game’s id', async () => {
  const { recordSet } = await mergeTwoReviews({});
  expect(recordSet.list('gameReview')).toMatchObject([{ id: 'scheduled' }]);
});

test('a merge moves the video links', async () => {
  const { recordSet } = await mergeTwoReviews({});
  expect(recordSet.list('video')).toMatchObject([{ gameId: 'scheduled' }]);
});

test('a merge takes each number from the preferred review if that knows it', async () => {
  const { review } = await mergeTwoReviews({ teamScore: 4, minutesPlayed: null }, { teamScore: 3, minutesPlayed: 52 });
  expect(review).toMatchObject({ teamScore: 4, minutesPlayed: 52 });
});

test('a merge joins the texts', async () => {
  const { reflections } = await mergeTwoReviews({ reflection: 'Tired' }, { reflection: 'Fun' });
  expect(reflections).toEqual(['Fun\n\nTired']);
});

test('a merge keeps a text that does not fit as another version', async () => {
  const texts = ['a'.repeat(1500), 'b'.repeat(1500)];
  const { reflections } = await mergeTwoReviews({ reflection: texts[0] }, { reflection: texts[1] });
  expect(reflections.sort()).toEqual(texts);
});

test('a merge keeps the other versions of a text', async () => {
  const stamps = { fields: at(0), prose: { reflection: { at: at(0), others: [{ at: at(-1), text: 'Sore' }] } } };
  const { reflections } = await mergeTwoReviews({ reflection: 'Tired', stamps }, { reflection: 'Fun' });
  expect(reflections).toEqual(['Fun\n\nTired', 'Sore']);
});
