import type { Day } from '@cleatbook/domain/days';
import { formatOpponent } from '@cleatbook/domain/games/results';
import { getReviewMention, type TimelineItem } from '@cleatbook/domain/notes/skill-timeline';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import type { ReactNode } from 'react';
import { details, shortDate } from '@/components/format';
import { Row } from '@/components/page/row';
import { Text } from '@/components/text';
import { open } from '@/features/app/navigation';
import { CoachMarkRow } from '@/features/evaluations/evaluation-rows';
import { NoteRow } from '@/features/notes/note-row';
import { RatingRow } from './rating-row';

interface Props {
  skill: ActiveRecord<'skill'>;
  today: Day;
}

function ReviewRow({ review, skill, today }: Props & { review: ActiveRecord<'gameReview'> }): ReactNode {
  const { isMarked, passages } = getReviewMention(review, skill);
  return (
    <Row
      title={details(shortDate(review.date, today), formatOpponent(review))}
      detail={isMarked ? 'Picked to work on' : details(...new Set(passages.map(({ caption }) => caption)))}
      onPress={() => open('/review', { id: review.id })}
    >
      {passages.map(({ text }, index) => (
        <Text key={index}>{text}</Text>
      ))}
    </Row>
  );
}

/** One row of a skill's history. */
export function TimelineRow({ item, skill, today }: Props & { item: TimelineItem }): ReactNode {
  switch (item.kind) {
    case 'rating':
      return <RatingRow rating={item.rating} today={today} />;
    case 'mark':
      return <CoachMarkRow mark={item.mark} evaluation={item.evaluation} today={today} />;
    case 'note':
      return <NoteRow note={item.note} today={today} />;
    case 'review':
      return <ReviewRow review={item.review} skill={skill} today={today} />;
  }
}
