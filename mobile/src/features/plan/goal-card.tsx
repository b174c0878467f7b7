import { type Day, daysBetween } from '@cleatbook/domain/days';
import { formatProgress, type GoalStanding } from '@cleatbook/domain/goals/progress';
import { capitalized, pluralize } from '@cleatbook/domain/words';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '@/components/page/card';
import { details, pastDate } from '@/components/format';
import { Press } from '@/components/press';
import { ProgressBar } from '@/components/page/progress-bar';
import { SwipeToDelete } from '@/components/page/swipe-to-delete';
import { Text } from '@/components/text';
import { layout, space } from '@/theme/tokens';
import { StepCheck } from './step-check';

const TONES = { active: 'muted', achieved: 'green', overdue: 'red', abandoned: 'muted' } as const;

/** What the goal is measured by. */
export function measureOf({ goal, skill, steps }: GoalStanding): string {
  if (skill) return details(skill.name, `${goal.currentLevel} → ${goal.targetLevel} stars`);
  if (steps.length === 0) return 'Add steps or link a skill to track it';
  return `${steps.filter((step) => step.done).length} of ${pluralize(steps.length, 'step')}`;
}

function timingOf({ goal, status, achievedOn }: GoalStanding, today: Day): string | undefined {
  if (status === 'abandoned') return undefined;
  if (status === 'achieved') return achievedOn && `Reached ${pastDate(achievedOn, today)}`;
  const left = daysBetween(today, goal.targetDate);
  if (left < -1) return `Due ${-left} days ago`;
  return left > 0 ? `${pluralize(left, 'day')} left` : `Due ${pastDate(goal.targetDate, today)}`;
}

export interface GoalActions {
  onOpen(goalId: string): void;
  onDelete(goalId: string): void;
  onTick(stepId: string, isDone: boolean): void;
}

interface Props extends GoalActions {
  standing: GoalStanding;
  today: Day;
}

export function GoalCard({ standing, today, onOpen, onDelete, onTick }: Props): ReactNode {
  const { goal, steps, progress, status } = standing;
  const percent = formatProgress(progress);
  const measure = measureOf(standing);
  const timing = timingOf(standing, today);
  return (
    <SwipeToDelete id={goal.id} label={`Delete ${goal.title}`} onDelete={() => onDelete(goal.id)}>
      <RowGroup>
        <Press
          label={details(goal.title, measure, percent, capitalized(status), timing)}
          onPress={() => onOpen(goal.id)}
          style={styles.head}
        >
          <View>
            <View style={styles.title}>
              <Text variant="heading" numberOfLines={3} style={layout.fill}>
                {goal.title}
              </Text>
              <Text variant="heading" tabular tone={progress > 0 && status !== 'abandoned' ? 'green' : 'muted'}>
                {percent}
              </Text>
            </View>
            <Text variant="detail" tone="muted">
              {measure}
            </Text>
          </View>
          <ProgressBar label={goal.title} share={progress} />
          <View style={layout.spread}>
            <Text variant="detail" tone={TONES[status]}>
              {capitalized(status)}
            </Text>
            <Text variant="detail" tone="muted">
              {timing}
            </Text>
          </View>
        </Press>
        {steps.length > 0 && (
          <View style={styles.steps}>
            {steps.map(({ id, text, done }) => (
              <StepCheck key={id} label={text} isDone={done} onChange={(isDone) => onTick(id, isDone)}>
                <Text tone={done ? 'muted' : 'text'} style={layout.fill}>
                  {text}
                </Text>
              </StepCheck>
            ))}
          </View>
        )}
      </RowGroup>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  head: { gap: 10, paddingVertical: space.inset },
  title: { ...layout.row, alignItems: 'flex-start' },
  steps: { paddingVertical: space.tight },
});
