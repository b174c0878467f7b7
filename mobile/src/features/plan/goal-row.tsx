import { type Day, daysBetween } from '@cleatbook/domain/days';
import type { Unit } from '@cleatbook/domain/fitness/distance';
import { findTest, type FitnessTest } from '@cleatbook/domain/fitness-tests/catalogue';
import { formatTestValue } from '@cleatbook/domain/fitness-tests/units';
import { getTickFields } from '@cleatbook/domain/goals/planning';
import { formatProgress, type GoalProgress } from '@cleatbook/domain/goals/progress';
import { suggestSkillTitle } from '@cleatbook/domain/goals/titles';
import { pluralize } from '@cleatbook/domain/words';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { details, formatPastDate } from '@/components/format';
import { Icon } from '@/components/icon';
import { ProgressBar } from '@/components/page/progress-bar';
import { RowFrame } from '@/components/page/row';
import { SwipeToDelete } from '@/components/page/swipe-to-delete';
import { Text } from '@/components/text';
import { useSession } from '@/features/app/context';
import { open } from '@/features/app/navigation';
import { useUnit } from '@/features/fitness/use-unit';
import { useRecordStore, useRemove } from '@/features/records/use-records';
import { layout, space } from '@/theme/tokens';
import { StepCheck } from './step-check';

function describeStatus({ goal, status, achievedOn }: GoalProgress, today: Day): string {
  if (status === 'abandoned') return 'Abandoned';
  if (achievedOn) return `Achieved ${formatPastDate(achievedOn, today)}`;
  const daysLeft = daysBetween(today, goal.targetDate);
  if (status === 'overdue') return `Overdue, due ${daysLeft === -1 ? 'yesterday' : `${-daysLeft} days ago`}`;
  return `Active, ${daysLeft === 0 ? 'due today' : `${pluralize(daysLeft, 'day')} left`}`;
}

/** Says what moves the goal, unless its title or its steps already do. */
function describeMeasure(progress: GoalProgress, test: FitnessTest | undefined, unit: Unit): string | undefined {
  const { goal, skill, steps, measure, value, status } = progress;
  if (skill) {
    const text = suggestSkillTitle(skill.name, goal.targetLevel);
    return text === goal.title ? undefined : text;
  }
  if (measure === 'steps') return steps.length === 0 && status !== 'achieved' ? 'No steps yet' : undefined;
  if (!test) return 'Its test was deleted';
  return value === undefined ? 'No result yet' : `Best ${formatTestValue(test, value, unit)}`;
}

export function GoalRow({ progress, today }: { progress: GoalProgress; today: Day }): ReactNode {
  const { records } = useSession();
  const removeGoal = useRemove('goal', 'Goal');
  const { goal, steps } = progress;
  const isAchieved = progress.status === 'achieved';
  const percent = formatProgress(progress.progress);
  const statusText = describeStatus(progress, today);
  const test = useRecordStore(({ recordSet }) => findTest(recordSet, goal.testId));
  const measureText = describeMeasure(progress, test, useUnit());
  return (
    <SwipeToDelete id={goal.id} label={`Delete ${goal.title}`} onDelete={() => removeGoal(goal.id)}>
      <RowFrame
        label={details(goal.title, measureText, !isAchieved && percent, statusText)}
        onPress={() => open('/goal', { id: goal.id })}
      >
        <View style={styles.title}>
          <Text variant="strong" numberOfLines={4} style={layout.fill}>
            {goal.title}
          </Text>
          {isAchieved ? (
            <Icon glyph={Check} tone="green" size={22} />
          ) : (
            <Text variant="strong" tabular>
              {percent}
            </Text>
          )}
        </View>
        <ProgressBar label={goal.title} share={isAchieved ? 1 : progress.progress} />
        <View style={layout.spread}>
          <Text variant="detail" tone="muted" style={layout.shrink}>
            {statusText}
          </Text>
          {!!measureText && (
            <Text variant="detail" tone="muted" style={layout.shrink}>
              {measureText}
            </Text>
          )}
        </View>
      </RowFrame>
      {steps.length > 0 && (
        <View style={styles.steps}>
          {steps.map(({ id, text, done }) => (
            <StepCheck
              key={id}
              label={text}
              isDone={done}
              onChange={(isDone) => records.save('actionStep', id, getTickFields(isDone, today))}
            >
              <Text tone={done ? 'muted' : 'text'} style={layout.fill}>
                {text}
              </Text>
            </StepCheck>
          ))}
        </View>
      )}
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  title: { ...layout.row, alignItems: 'flex-start' },
  steps: { paddingHorizontal: space.row, paddingBottom: space.tight },
});
