import type { Day } from '@cleatbook/domain/days';
import type { CoachMark, Evaluation } from '@cleatbook/domain/evaluations/marks';
import { hasOtherVersions } from '@cleatbook/domain/sync/long-text';
import { pluralize } from '@cleatbook/domain/words';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { details, shortDate } from '@/components/format';
import { OtherVersionMark } from '@/components/page/other-version-mark';
import { Row } from '@/components/page/row';
import { Stars } from '@/components/page/stars';
import { SwipeToDelete } from '@/components/page/swipe-to-delete';
import { Text } from '@/components/text';
import { open } from '@/features/app/navigation';
import { useList, useRemove } from '@/features/records/use-records';

const MAX_SUMMARY_LINES = 3;
const MAX_COMMENT_LINES = 8;

export function EvaluationRow({ evaluation, today }: { evaluation: Evaluation; today: Day }): ReactNode {
  const { id, coachName, notes } = evaluation;
  const marks = useList('evaluationMark', id);
  const removeEvaluation = useRemove('evaluation', 'Evaluation');
  const date = shortDate(evaluation.date, today);
  return (
    <SwipeToDelete id={id} label={`Delete the evaluation of ${date}`} onDelete={() => removeEvaluation(id)}>
      <Row
        title={details(date, coachName)}
        detail={details('Evaluation', marks.length > 0 && pluralize(marks.length, 'skill'))}
        onPress={() => open('/evaluation', { id })}
      >
        {!!notes && <Text numberOfLines={MAX_SUMMARY_LINES}>{notes}</Text>}
        <OtherVersionMark record={evaluation} isShown={marks.some(hasOtherVersions)} />
      </Row>
    </SwipeToDelete>
  );
}

/** A coach's mark in a skill's history. */
export function CoachMarkRow({ mark, evaluation, today }: CoachMark & { today: Day }): ReactNode {
  return (
    <Row
      title={details(shortDate(evaluation.date, today), evaluation.coachName)}
      detail={mark.notes ?? 'Coach evaluation'}
      detailLines={MAX_COMMENT_LINES}
      end={
        <View role="img" aria-label={pluralize(mark.stars, 'star')}>
          <Stars stars={mark.stars} />
        </View>
      }
      onPress={() => open('/evaluation', { id: evaluation.id })}
    >
      <OtherVersionMark record={mark} />
    </Row>
  );
}
