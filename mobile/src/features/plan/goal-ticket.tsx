import { shortName } from '@cleatbook/domain/athletes/roster';
import { daysBetween } from '@cleatbook/domain/days';
import type { Unit } from '@cleatbook/domain/fitness/distance';
import { findTest, type FitnessTest } from '@cleatbook/domain/fitness-tests/catalogue';
import { getValueParts } from '@cleatbook/domain/fitness-tests/units';
import type { GoalProgress } from '@cleatbook/domain/goals/progress';
import type { ReactNode } from 'react';
import { shortDate } from '@/components/format';
import type { TicketContent } from '@/components/ticket/ticket';
import { TicketOverlay } from '@/components/ticket/ticket-overlay';
import { useUnit } from '@/features/fitness/use-unit';
import { useRecordSet } from '@/features/records/use-records';
import { useServices } from '@/services/context';
import { useToday } from '@/services/use-clock';

type Figure = Pick<TicketContent, 'value' | 'previousValue' | 'unit'>;

function getFigure(
  { goal, measure, value = 0, steps }: GoalProgress,
  test: FitnessTest | undefined,
  unit: Unit,
): Figure {
  if (measure === 'test') {
    if (!test) return { value: '100', unit: 'Percent' };
    const { number, unitName } = getValueParts(test, value, unit);
    return { value: number, previousValue: getValueParts(test, goal.baselineValue ?? 0, unit).number, unit: unitName };
  }
  // A stored `achievedOn` marks a goal that was achieved in stars before its skill was deleted.
  if (measure === 'skill' || goal.achievedOn) {
    return { value: String(goal.targetLevel), previousValue: String(goal.currentLevel), unit: 'Stars' };
  }
  return { value: String(steps.length), unit: steps.length === 1 ? 'Step done' : 'Steps done' };
}

export function GoalTicket({ progress, onClose }: { progress: GoalProgress; onClose(): void }): ReactNode {
  const { sharing } = useServices();
  const recordSet = useRecordSet();
  const unit = useUnit();
  const today = useToday();
  const { goal, achievedOn = today } = progress;
  const startDay = goal.startDate < achievedOn ? goal.startDate : achievedOn;
  const content: TicketContent = {
    occasion: 'Goal achieved',
    day: achievedOn,
    athleteName: shortName(recordSet, goal.athleteId),
    title: goal.title,
    ...getFigure(progress, findTest(recordSet, goal.testId), unit),
    stubLines: [
      { label: 'Started', value: shortDate(startDay, today) },
      { label: 'Days it took', value: String(daysBetween(startDay, achievedOn) + 1) },
    ],
  };
  return <TicketOverlay content={content} onShare={sharing.shareView} onClose={onClose} />;
}
