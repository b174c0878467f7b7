import { planReviewMerge } from '@cleatbook/domain/games/duplicates';
import { findGame } from '@cleatbook/domain/games/games';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { findOccurrence } from '@cleatbook/domain/schedule/occurrences';
import { listLogs } from '@cleatbook/domain/sideline/logs';
import type { Session } from '@/store/session';

type Review = ActiveRecord<'gameReview'>;

/** A review under an id that other phones derive must survive a merge, or their next save would bring it back. */
function getSurvivalRank(recordSet: RecordSet, review: Review): number {
  if (findOccurrence(recordSet, review.athleteId, review.id)) return 2;
  return listLogs(recordSet, review).length > 0 ? 1 : 0;
}

/**
 * Makes one review of two, with all their texts, videos and logs. Where both know a value, that of `preferredId` stays.
 * The other record goes to Recently deleted.
 */
export function mergeReviews(
  { records, recordStore: { recordSet } }: Session,
  ids: [string, string],
  preferredId: string,
): void {
  const [target, source] = ids
    .flatMap((id) => recordSet.get('gameReview', id) ?? [])
    .sort((a, b) => getSurvivalRank(recordSet, b) - getSurvivalRank(recordSet, a));
  if (!target || !source) return;
  const { values, otherTexts } = planReviewMerge(target, source, preferredId === source.id ? source : target);
  // If both are scheduled, as when a game is on two calendars, the id links one event and `eventId` the other.
  const eventId = findGame(recordSet, source.id)?.event?.id ?? target.eventId;
  records.transact(() => {
    for (const { field, text } of otherTexts) {
      // A save that has not seen the stored text keeps that text as another version.
      records.save('gameReview', target.id, { [field]: text }, { seen: undefined });
    }
    records.save('gameReview', target.id, { ...values, eventId, formerId: source.id }, { seen: target });
    for (const type of ['video', 'gameLog'] as const)
      for (const { id } of recordSet.listBy(type, 'gameId', source.id)) records.save(type, id, { gameId: target.id });
    records.remove('gameReview', source.id);
  });
}

/** The game's logs go with it, so that a scheduled game can be kicked off or reviewed afresh. */
export function deleteReview({ records, recordStore: { recordSet } }: Session, id: string): void {
  for (const log of listLogs(recordSet, findGame(recordSet, id) ?? { id })) records.remove('gameLog', log.id);
  records.remove('gameReview', id);
}
