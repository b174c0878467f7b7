import { compareText, groupBy } from '../lists';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';
import { wallTimeOf } from '../schedule/wall-time';
import { listLogs } from '../sideline/logs';
import { findLogEvent } from '../today/logging';

type Review = ActiveRecord<'gameReview'>;

/** When the game was scheduled or kicked off or, failing both, when its review was first saved. */
function getStartTime(recordSet: RecordSet, review: Review): string {
  const event = findLogEvent(recordSet, review);
  if (event && !event.allDay) return event.start;
  const [log] = listLogs(recordSet, review);
  return wallTimeOf(Date.parse(log?.createdAt ?? review.createdAt ?? review.updatedAt));
}

/** Takes reviews that are sorted newest date first, and puts the later game of each day first. */
export function sortWithinDays(recordSet: RecordSet, reviews: readonly Review[]): Review[] {
  return [...groupBy(reviews, ({ date }) => date).values()].flatMap((dayReviews) => {
    if (dayReviews.length === 1) return dayReviews;
    return dayReviews
      .map((review) => ({ review, key: `${getStartTime(recordSet, review)} ${review.createdAt ?? review.updatedAt}` }))
      .sort((a, b) => compareText(b.key, a.key))
      .map(({ review }) => review);
  });
}
