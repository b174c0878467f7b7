import { type GoalProgress, isOpen, listGoalProgress } from '@cleatbook/domain/goals/progress';
import { pluralize } from '@cleatbook/domain/words';
import { type ReactNode, useState } from 'react';
import { type Group, GroupedList } from '@/components/page/grouped-list';
import { Row } from '@/components/page/row';
import { open } from '@/features/app/navigation';
import { useDashboard } from '@/features/dashboard/use-dashboard';
import { useRecordSet } from '@/features/records/use-records';
import { HomeSessionSection, TrainingLinks, useHomeSessionAction } from '@/features/training/home-session-section';
import { useToday } from '@/services/use-clock';
import { GoalRow } from './goal-row';

type Item = GoalProgress | 'noGoals' | 'archiveToggle';

/** The Plan tab. Sections above the goals are children of the list. */
export function PlanScreen(): ReactNode {
  const { athlete, summary } = useDashboard();
  const today = useToday();
  const goals = listGoalProgress(useRecordSet(), athlete.id, today);
  const [isArchiveExpanded, setIsArchiveExpanded] = useState(false);
  const action = useHomeSessionAction(athlete);
  const openGoals = goals.filter(isOpen);
  const closedGoals = goals.filter((progress) => !isOpen(progress)).reverse();

  const groups: Group<Item>[] = [
    {
      key: 'open',
      title: 'Goals',
      items: goals.length > 0 ? openGoals : ['noGoals'],
      add: { title: 'Add goal', onPress: () => open('/goal', { athleteId: athlete.id }) },
    },
  ];
  if (closedGoals.length > 0) {
    groups.push({ key: 'closed', items: ['archiveToggle', ...(isArchiveExpanded ? closedGoals : [])] });
  }
  const renderRow = (item: Item): ReactNode => {
    if (item === 'noGoals') return <Row title="No goals yet" detail="Pick one thing to get better at" />;
    if (item !== 'archiveToggle') return <GoalRow progress={item} today={today} />;
    const count = pluralize(closedGoals.length, 'goal');
    return (
      <Row
        title="Archive"
        label={`Archive, ${count}`}
        value={count}
        isExpanded={isArchiveExpanded}
        onPress={() => setIsArchiveExpanded(!isArchiveExpanded)}
      />
    );
  };
  return (
    <GroupedList
      groups={groups}
      getKey={(item) => (typeof item === 'string' ? item : item.goal.id)}
      renderRow={renderRow}
      action={action}
      footer={<TrainingLinks athlete={athlete} />}
    >
      {summary}
      <HomeSessionSection athlete={athlete} />
    </GroupedList>
  );
}
