import { shiftDay } from '@cleatbook/domain/days';
import { formatTestValue } from '@cleatbook/domain/fitness-tests/units';
import { compareText } from '@cleatbook/domain/lists';
import { isOnTimeOff } from '@cleatbook/domain/time-off/time-off';
import { type HomeContext, type HomeRow, URGENCY } from '../home-row';
import { findOwnAthlete, listOwnBests } from '../own-athlete';
import { createPostponeAction, isPostponed } from '../postpone';

const ROW_ID = 'challenge';
const FIRST_TEST = { id: 'juggling', name: 'Juggling' };

/** On an athlete's own phone, offers one ball test a day: of those with a best, the one tried longest ago. */
export function getChallengeRows(context: HomeContext): HomeRow[] {
  const { recordSet, memberId, familyId, today } = context;
  const athleteId = findOwnAthlete(recordSet, memberId)?.id;
  if (!athleteId || !context.hasSynced) return [];
  if (isOnTimeOff(recordSet, athleteId, today) || isPostponed(context, ROW_ID)) return [];
  const bests = listOwnBests(recordSet, athleteId).filter(({ test }) => test.group === 'ball');
  if (bests.some(({ last }) => last.date >= today)) return [];

  const [target] = bests.sort((a, b) => compareText(a.last.date, b.last.date));
  const { id: testId, name } = target?.test ?? FIRST_TEST;
  const unit = recordSet.get('family', familyId)?.unit ?? 'km';
  return [
    {
      id: ROW_ID,
      athleteId,
      urgency: URGENCY.upcoming,
      title: target ? 'Beat your best' : 'Set your first best',
      details: [{ facts: [name], value: target && `Best ${formatTestValue(target.test, target.best.value, unit)}` }],
      action: { title: 'Try it', run: ({ open }) => open('/test', { athleteId, testId }) },
      sideAction: createPostponeAction(context, ROW_ID, shiftDay(today, 1)),
    },
  ];
}
