import type { Day } from '@cleatbook/domain/days';
import { canBeSameOpponent, findDuplicate, hasConflictingNumbers } from '@cleatbook/domain/games/duplicates';
import { findGame, type Game, getReviewDefaults, listScheduledGames } from '@cleatbook/domain/games/games';
import { formatOpponent, formatResult } from '@cleatbook/domain/games/results';
import { listContradictions } from '@cleatbook/domain/games/review-rules';
import { listEnteredValues } from '@cleatbook/domain/records/entered-values';
import type { ActiveRecord, Fields } from '@cleatbook/domain/records/registry';
import { details, weekdayDate } from '@/components/format';
import { ask } from '@/components/overlay/dialog';
import type { Editor } from '@/features/records/use-editor';
import { UserFacingError } from '@/services/user-facing-error';
import type { Session } from '@/store/session';
import { mergeReviews } from './review-actions';
import { formatGameChoice, formatReviewCounts } from './wording';

type Values = Fields<'gameReview'>;
type Review = ActiveRecord<'gameReview'>;
type MergeAnswer = 'keepFirst' | 'keepSecond' | 'different';

function summarizeReview(review: Values): string {
  const { rating } = review;
  return details(
    formatOpponent(review),
    formatResult(review)?.toLowerCase(),
    formatReviewCounts(review),
    rating != null && `rated ${rating}`,
  );
}

function askToMerge(first: Values, second: Values): Promise<MergeAnswer | undefined> {
  const message = [
    `${weekdayDate(first.date)} has two reviews. A merge keeps the notes and videos of both.`,
    `First: ${summarizeReview(first)}`,
    `Second: ${summarizeReview(second)}`,
  ].join('\n\n');
  const mergeAnswers = hasConflictingNumbers(first, second)
    ? ([
        { value: 'keepFirst', title: 'Merge, with the first’s numbers' },
        { value: 'keepSecond', title: 'Merge, with the second’s numbers' },
      ] as const)
    : ([{ value: 'keepFirst', title: 'Merge them', kind: 'main' }] as const);
  return ask<MergeAnswer>({ title: 'Is this the same game?', message }, [
    ...mergeAnswers,
    { value: 'different', title: 'They are different games' },
  ]);
}

function applyMergeAnswer(session: Session, [firstId, secondId]: [string, string], answer: MergeAnswer): void {
  if (answer !== 'different')
    return mergeReviews(session, [firstId, secondId], answer === 'keepFirst' ? firstId : secondId);
  session.records.save('gameReview', secondId, { isUnscheduled: true });
}

/** Asks about two stored reviews. Resolves with the change to make, or with `undefined` if the user cancels. */
export async function resolveDuplicates(
  session: Session,
  [first, second]: [Review, Review],
): Promise<{ message: string; write(): void } | undefined> {
  const answer = await askToMerge(first, second);
  const message = answer === 'different' ? 'Kept as different games' : 'Reviews merged';
  return answer && { message, write: () => applyMergeAnswer(session, [first.id, second.id], answer) };
}

interface ReviewSave {
  session: Session;
  editor: Editor<'gameReview'>;
  values: Values;
  changes: Partial<Values>;
  today: Day;
}

/** Stores the link of a review that matches its event only by name, before an edit or a second review can break it. */
function linkToEvent({ records, recordStore }: Session, id: string): void {
  const game = findGame(recordStore.recordSet, id);
  if (game?.review && game.event) records.save('gameReview', game.id, { eventId: game.event.id });
}

async function saveWithDuplicate(
  { session, editor, values, changes }: ReviewSave,
  duplicate: Review,
): Promise<boolean> {
  const answer = await askToMerge(duplicate, values);
  if (!answer) return false;
  session.records.transact(() => {
    if (!values.eventId) linkToEvent(session, duplicate.id);
    void editor.onSave(values, changes);
    applyMergeAnswer(session, [duplicate.id, editor.id], answer);
  });
  return true;
}

async function saveWithScheduledGames(save: ReviewSave, games: readonly Game[]): Promise<boolean> {
  const { session, editor, values, changes, today } = save;
  const answer = await ask<Game | 'different'>({ title: 'Is this game on the schedule?' }, [
    ...games.map((game) => ({ value: game, title: formatGameChoice(game, today) })),
    { value: 'different', title: 'No, it is another game' },
  ]);
  if (answer === 'different') void editor.onSave({ ...values, isUnscheduled: true }, changes);
  else if (answer)
    session.records.save('gameReview', answer.id, changes, {
      defaults: { ...values, ...getReviewDefaults(answer) },
      seen: undefined,
    });
  return answer !== undefined;
}

function saveOnce(save: ReviewSave): boolean | Promise<boolean> {
  const { session, editor, values, changes } = save;
  const { recordSet } = session.recordStore;
  const { athleteId, date } = values;
  const hasNewIdentity = editor.isNew || 'date' in changes || 'opponent' in changes;
  const duplicate = hasNewIdentity && findDuplicate(recordSet, { ...values, id: editor.id });
  if (duplicate) return saveWithDuplicate(save, duplicate);

  const scheduledGames =
    editor.isNew && !findGame(recordSet, editor.id) ? listScheduledGames(recordSet, athleteId, date, date) : [];
  const candidates = scheduledGames.filter((game) => !game.review && canBeSameOpponent(game, values));
  if (candidates.length > 0) return saveWithScheduledGames(save, candidates);

  session.records.transact(() => {
    linkToEvent(session, editor.id);
    void editor.onSave(values, changes);
  });
  return true;
}

/**
 * Saves the review form, after asking about numbers that cannot be and about a game that may be there already. Returns
 * false if the user backs out. With nothing to ask it is synchronous, so that the form closes in the same render.
 */
export function saveReview(save: ReviewSave): boolean | Promise<boolean> {
  const { editor, values } = save;
  const enteredValues = listEnteredValues({
    ...values,
    recordType: 'gameReview',
    id: editor.id,
    updatedAt: '',
    deleted: false,
  });
  if (!values.eventId && !values.skillIds?.length && enteredValues.every(({ field }) => field === 'date'))
    throw new UserFacingError('Enter something about the game first.');

  const acceptedContradictions = listContradictions(editor.initial);
  const contradictions = listContradictions(values).filter((text) => !acceptedContradictions.includes(text));
  if (contradictions.length === 0) return saveOnce(save);
  const question = { title: 'Are these numbers right?', message: contradictions.join('\n'), cancel: 'Change them' };
  return ask(question, [{ value: true, title: 'Save anyway' }]).then((isConfirmed) => !!isConfirmed && saveOnce(save));
}
