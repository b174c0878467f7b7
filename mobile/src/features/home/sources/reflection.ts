import { shiftDay } from '@cleatbook/domain/days';
import { formatOpponent } from '@cleatbook/domain/games/results';
import { type HomeContext, type HomeRow, URGENCY } from '../home-row';
import { findOwnAthlete } from '../own-athlete';
import { createPostponeAction, isPostponed } from '../postpone';

/** On an athlete's own phone, asks about each game of today or yesterday whose review has no feeling or reflection. */
export function getReflectionRows(context: HomeContext): HomeRow[] {
  const { recordSet, memberId, today } = context;
  const athleteId = findOwnAthlete(recordSet, memberId)?.id;
  if (!athleteId) return [];
  return [today, shiftDay(today, -1)]
    .flatMap((day) => recordSet.listBy('gameReview', 'date', day))
    .filter((review) => review.athleteId === athleteId && !review.feeling && !review.reflection)
    .map((review): HomeRow => ({
      id: `reflection:${review.id}`,
      athleteId,
      urgency: URGENCY.suggested,
      title: 'How did it feel?',
      details: [{ facts: [formatOpponent(review)] }],
      action: { title: 'Answer', run: ({ open }) => open('/review', { id: review.id }) },
    }))
    .filter(({ id }) => !isPostponed(context, id))
    .map((row) => ({ ...row, sideAction: createPostponeAction(context, row.id) }));
}
