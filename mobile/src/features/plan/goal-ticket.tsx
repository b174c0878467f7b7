import { shortName } from '@cleatbook/domain/athletes/roster';
import { daysBetween } from '@cleatbook/domain/days';
import type { GoalProgress } from '@cleatbook/domain/goals/progress';
import type { ReactNode } from 'react';
import { shortDate } from '@/components/format';
import type { TicketContent } from '@/components/ticket/ticket';
import { TicketOverlay } from '@/components/ticket/ticket-overlay';
import { useRecordSet } from '@/features/records/use-records';
import { useServices } from '@/services/context';
import { useToday } from '@/services/use-clock';

function getFigure({ goal, measure, steps }: GoalProgress): Pick<TicketContent, 'value' | 'previousValue' | 'unit'> {
  // A stored `achievedOn` marks a goal that was achieved in stars before its skill was deleted.
  if (measure === 'skill' || goal.achievedOn) {
    return { value: String(goal.targetLevel), previousValue: String(goal.currentLevel), unit: 'Stars' };
  }
  return { value: String(steps.length), unit: steps.length === 1 ? 'Step done' : 'Steps done' };
}

export function GoalTicket({ progress, onClose }: { progress: GoalProgress; onClose(): void }): ReactNode {
  const { sharing } = useServices();
  const today = useToday();
  const { goal, achievedOn = today } = progress;
  const startDay = goal.startDate < achievedOn ? goal.startDate : achievedOn;
  const content: TicketContent = {
    occasion: 'Goal achieved',
    day: achievedOn,
    athleteName: shortName(useRecordSet(), goal.athleteId),
    title: goal.title,
    ...getFigure(progress),
    stubLines: [
      { label: 'Started', value: shortDate(startDay, today) },
      { label: 'Days it took', value: String(daysBetween(startDay, achievedOn) + 1) },
    ],
  };
  return <TicketOverlay content={content} onShare={sharing.shareView} onClose={onClose} />;
}
