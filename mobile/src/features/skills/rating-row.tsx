import type { Day } from '@cleatbook/domain/days';
import { getAuthorName } from '@cleatbook/domain/family/authors';
import type { Rating } from '@cleatbook/domain/skills/ratings';
import { pluralize } from '@cleatbook/domain/words';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { details, shortDate } from '@/components/format';
import { OtherVersionMark } from '@/components/page/other-version-mark';
import { Row } from '@/components/page/row';
import { Stars } from '@/components/page/stars';
import { SwipeToDelete } from '@/components/page/swipe-to-delete';
import { open } from '@/features/app/navigation';
import { useRecordStore, useRemove } from '@/features/records/use-records';

const MAX_NOTE_LINES = 8;

export function RatingRow({ rating, today }: { rating: Rating; today: Day }): ReactNode {
  const { id, stars, notes, ratedAt } = rating;
  const authorName = useRecordStore(({ recordSet }) => getAuthorName(recordSet, rating.authorMemberId));
  const removeRating = useRemove('skillRating', 'Rating');
  const date = shortDate(ratedAt, today);
  return (
    <SwipeToDelete id={id} label={`Delete the rating of ${date}`} onDelete={() => removeRating(id)}>
      <Row
        title={details(date, authorName)}
        detail={notes ?? undefined}
        detailLines={MAX_NOTE_LINES}
        end={
          <View role="img" aria-label={pluralize(stars, 'star')}>
            <Stars stars={stars} />
          </View>
        }
        onPress={() => open('/rating', { id, from: 'history' })}
      >
        <OtherVersionMark record={rating} />
      </Row>
    </SwipeToDelete>
  );
}
