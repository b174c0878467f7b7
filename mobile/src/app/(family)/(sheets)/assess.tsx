import { ageOn } from '@cleatbook/domain/athletes/age';
import { goalStandings, isOpen } from '@cleatbook/domain/goals/progress';
import type { Live } from '@cleatbook/domain/records/registry';
import { assessmentsFor } from '@cleatbook/domain/skills/assessment';
import { categoryLevels, levelOf } from '@cleatbook/domain/skills/levels';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useToday } from '../../../hooks/clock';
import { useServices, useSession } from '../../../hooks/context';
import { goBack, open } from '../../../hooks/navigation';
import { useBook } from '../../../hooks/records';
import { AssessmentChoice } from '../../../screens/skills/AssessmentChoice';
import { AssessmentFindings } from '../../../screens/skills/AssessmentFindings';
import { AssessmentStep } from '../../../screens/skills/AssessmentStep';
import { Gone } from '../../../ui/Gone';

export default function AssessRoute(): ReactNode {
  const { athleteId } = useLocalSearchParams<{ athleteId: string }>();
  const { device } = useServices();
  const { records, memberId } = useSession();
  const book = useBook();
  const today = useToday();
  const [skills, setSkills] = useState<readonly Live<'skill'>[]>();
  const [index, setIndex] = useState(0);
  // By skill, so that going back corrects a rating and adds no second one.
  const [ratingIds, setRatingIds] = useState<Record<string, string>>({});
  const athlete = book.get('athlete', athleteId);
  if (!athlete) return <Gone />;

  const levels = categoryLevels(book, athleteId);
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

  const openGoals = goalStandings(book, athleteId, today).filter(isOpen);
  const goalFor = (skillId: string): string | undefined =>
    openGoals.find(({ goal }) => goal.skillId === skillId)?.goal.id;
  return (
    <AssessmentFindings
      assessed={skills.flatMap((rated) => {
        const rating = book.get('skillRating', ratingIds[rated.id]);
        return rating ? { skill: rated, stars: rating.stars } : [];
      })}
      hasGoal={(skillId) => !!goalFor(skillId)}
      onGoal={(skillId) => open('/goal', goalFor(skillId) ? { id: goalFor(skillId) } : { athleteId, skillId })}
      onBack={back}
      onDone={goBack}
    />
  );
}
