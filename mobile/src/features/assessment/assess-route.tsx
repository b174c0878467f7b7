import { ageOn } from '@cleatbook/domain/athletes/age';
import { goalStandings, isOpen } from '@cleatbook/domain/goals/progress';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { assessmentsFor } from '@cleatbook/domain/skills/assessment';
import { categoryLevels, levelOf } from '@cleatbook/domain/skills/levels';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useToday } from '@/features/app/use-clock';
import { useServices, useSession } from '@/features/app/context';
import { goBack, open } from '@/features/app/navigation';
import { useRecordSet } from '@/features/records/use-records';
import { AssessmentChoice } from './assessment-choice';
import { AssessmentFindings } from './assessment-findings';
import { AssessmentStep } from './assessment-step';
import { NotFoundScreen } from '@/components/page/not-found-screen';

export function AssessRoute(): ReactNode {
  const { athleteId } = useLocalSearchParams<{ athleteId: string }>();
  const { device } = useServices();
  const { records, memberId } = useSession();
  const recordSet = useRecordSet();
  const today = useToday();
  const [skills, setSkills] = useState<readonly ActiveRecord<'skill'>[]>();
  const [index, setIndex] = useState(0);
  // By skill, so that going back corrects a rating and adds no second one.
  const [ratingIds, setRatingIds] = useState<Record<string, string>>({});
  const athlete = recordSet.get('athlete', athleteId);
  if (!athlete) return <NotFoundScreen />;

  const levels = categoryLevels(recordSet, athleteId);
  if (!skills) {
    const assessments = assessmentsFor(levels, ageOn(today, athlete.birthYear));
    return <AssessmentChoice assessments={assessments} onChoose={setSkills} onClose={goBack} />;
  }

  const back = (): void => (index > 0 ? setIndex(index - 1) : setSkills(undefined));
  const skill = skills[index];
  if (skill) {
    const rate = (stars: number): void => {
      const id = ratingIds[skill.id] ?? device.newId();
      records.save('skillRating', id, {
        athleteId,
        skillId: skill.id,
        stars,
        ratedAt: today,
        authorMemberId: memberId,
      });
      setRatingIds({ ...ratingIds, [skill.id]: id });
      setIndex(index + 1);
    };
    return (
      <AssessmentStep
        skill={skill}
        index={index}
        count={skills.length}
        stars={levelOf(levels, skill.id)?.stars}
        onRate={rate}
        onSkip={() => setIndex(index + 1)}
        onBack={back}
        onClose={goBack}
      />
    );
  }

  const openGoals = goalStandings(recordSet, athleteId, today).filter(isOpen);
  const goalFor = (skillId: string): string | undefined =>
    openGoals.find(({ goal }) => goal.skillId === skillId)?.goal.id;
  return (
    <AssessmentFindings
      assessed={skills.flatMap((rated) => {
        const rating = recordSet.get('skillRating', ratingIds[rated.id]);
        return rating ? { skill: rated, stars: rating.stars } : [];
      })}
      hasGoal={(skillId) => !!goalFor(skillId)}
      onGoal={(skillId) => open('/goal', goalFor(skillId) ? { id: goalFor(skillId) } : { athleteId, skillId })}
      onBack={back}
      onDone={goBack}
    />
  );
}
