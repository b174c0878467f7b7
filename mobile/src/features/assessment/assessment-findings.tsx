import { shortName } from '@cleatbook/domain/athletes/roster';
import type { Day } from '@cleatbook/domain/days';
import { findOpenGoal } from '@cleatbook/domain/goals/progress';
import { getFindings, getSuggestibleSkills } from '@cleatbook/domain/skills/assessment';
import { pluralize } from '@cleatbook/domain/words';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { details, shortDate } from '@/components/format';
import { DisplayRow } from '@/components/scoreboard/display-row';
import { DisplayLine } from '@/components/scoreboard/display-text';
import { useScoreboardLayout } from '@/components/scoreboard/use-scoreboard-layout';
import { open } from '@/features/app/navigation';
import { useRecordSet } from '@/features/records/use-records';
import { useToday } from '@/services/use-clock';
import { space } from '@/theme/tokens';
import { type AssessmentStep, countImprovedSkills } from './assessment-model';

interface Props {
  athleteId: string;
  steps: readonly AssessmentStep[];
  /** The day of the assessment's last rating. */
  day: Day;
}

export function AssessmentFindings({ athleteId, steps, day }: Props): ReactNode {
  const { isCompact } = useScoreboardLayout();
  const recordSet = useRecordSet();
  const today = useToday();
  const athlete = recordSet.get('athlete', athleteId);
  const suggestibleSkills = athlete ? getSuggestibleSkills(recordSet, athlete, today) : [];
  const ratedSkills = steps.flatMap(({ skill, rating }) => (rating ? { skill, stars: rating.stars } : []));
  const { strengths, toWorkOn } = getFindings(ratedSkills.filter(({ skill }) => suggestibleSkills.includes(skill)));
  const improvedCount = countImprovedSkills(recordSet, steps);
  return (
    <>
      <DisplayLine tone="dim" numberOfLines={2} text={shortName(recordSet, athleteId)} value={shortDate(day, today)} />
      <DisplayLine
        role="heading"
        variant={isCompact ? 'title' : 'heading'}
        text={ratedSkills.length > 0 ? `${pluralize(ratedSkills.length, 'skill')} rated` : 'Nothing rated'}
      />
      {improvedCount > 0 && <DisplayLine text={`${improvedCount} up since last time`} />}
      {ratedSkills.length === 0 && <DisplayLine tone="dim" text="Try again after the next practice or game" />}
      {strengths.length > 0 && (
        <View role="group" aria-label="Strengths" style={styles.group}>
          <DisplayLine role="heading" tone="dim" text="Strengths" />
          {strengths.map(({ skill, stars }) => (
            <DisplayRow
              key={skill.id}
              isDone
              title={skill.name}
              value={pluralize(stars, 'star')}
              valueVariant="detail"
            />
          ))}
        </View>
      )}
      {toWorkOn.length > 0 && (
        <View role="group" aria-label="To work on" style={styles.group}>
          <DisplayLine role="heading" tone="dim" text="To work on" />
          {toWorkOn.map(({ skill, stars }) => {
            const goal = findOpenGoal(recordSet, athleteId, { skillId: skill.id }, today);
            const actionTitle = goal ? 'See goal' : 'Set a goal';
            return (
              <DisplayRow
                key={skill.id}
                aria-label={details(skill.name, pluralize(stars, 'star'), actionTitle)}
                isBright
                title={skill.name}
                details={[{ text: pluralize(stars, 'star'), value: `${actionTitle} ›` }]}
                onPress={() => open('/goal', goal ? { id: goal.id } : { athleteId, skillId: skill.id })}
              />
            );
          })}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ group: { gap: space.tight, marginTop: space.tight } });
