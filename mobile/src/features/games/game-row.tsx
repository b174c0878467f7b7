import { formatOpponent, formatResult, formatShortResult } from '@cleatbook/domain/games/results';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { hasOtherVersions } from '@cleatbook/domain/sync/long-text';
import type { ReactNode } from 'react';
import { details, monthDay } from '@/components/format';
import { Icon } from '@/components/icon';
import { OtherVersionMark } from '@/components/page/other-version-mark';
import { Row } from '@/components/page/row';
import { SwipeToDelete } from '@/components/page/swipe-to-delete';
import { ValueChip } from '@/components/page/value-chip';
import { useSession } from '@/features/app/context';
import { open } from '@/features/app/navigation';
import { useUndoable } from '@/features/records/use-records';
import { FACES } from './feeling-field';
import { deleteReview } from './review-actions';
import { formatReviewCounts } from './wording';

interface Props {
  review: ActiveRecord<'gameReview'>;
  /** Given where the list mixes teams, for a game that is not the current club's. */
  teamName?: string;
}

export function GameRow({ review, teamName }: Props): ReactNode {
  const session = useSession();
  const runUndoable = useUndoable();
  const { id, rating } = review;
  const title = formatOpponent(review);
  const shortResult = formatShortResult(review);
  const face = FACES.find(({ value }) => value === review.feeling);
  const facts = details(monthDay(review.date), teamName, formatReviewCounts(review));
  // A line never breaks between a number and its unit.
  const unbrokenFacts = facts.replace(/(\d) /g, '$1\u00A0');
  const accessibilityLabel = details(
    title,
    formatResult(review),
    facts,
    rating != null && `Rated ${rating} of 10`,
    face && `Felt ${face.title.toLowerCase()}`,
    hasOtherVersions(review) && 'Has another version',
  );
  return (
    <SwipeToDelete
      id={id}
      label={`Delete the game ${title}`}
      onDelete={() => runUndoable('Review deleted', () => deleteReview(session, id))}
    >
      <Row
        title={title}
        detail={details(unbrokenFacts, rating != null && `rated\u00A0${rating}`)}
        end={
          shortResult ? <ValueChip value={shortResult} /> : face && <Icon glyph={face.glyph} size={26} tone="muted" />
        }
        label={accessibilityLabel}
        onPress={() => open('/review', { id })}
      >
        <OtherVersionMark record={review} />
      </Row>
    </SwipeToDelete>
  );
}
