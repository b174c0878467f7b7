import { canSuggestHeading } from '@cleatbook/domain/athletes/age';
import { shortName } from '@cleatbook/domain/athletes/roster';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { getAssessmentSets } from '@cleatbook/domain/skills/assessment';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { useSession } from '@/features/app/context';
import { goBack } from '@/features/app/navigation';
import { useRecord, useRecordSet } from '@/features/records/use-records';
import { useServices } from '@/services/context';
import { useToday } from '@/services/use-clock';
import { type Assessment, ASSESSMENTS } from '@/store/settings/assessment';
import { AssessmentChoice } from './assessment-choice';
import { createAssessment, getAssessmentStatus } from './assessment-model';
import { AssessmentRun } from './assessment-run';

type Params = {
  athleteId: string;
  /** Skips the choice of skills. */
  set?: 'starter';
  /** Reopens the findings of the last assessment. */
  view?: 'findings';
};

function AthleteAssessment({ athlete }: { athlete: ActiveRecord<'athlete'> }): ReactNode {
  const { set, view } = useLocalSearchParams<Params>();
  const { device } = useServices();
  const { settings } = useSession();
  const recordSet = useRecordSet();
  const today = useToday();
  const sets = getAssessmentSets(recordSet, athlete, today);
  const [chosen, setChosen] = useState<Assessment>();
  const [initial] = useState((): Assessment | undefined => {
    const stored = settings.get(ASSESSMENTS)[athlete.id];
    const status = getAssessmentStatus(recordSet, stored, today);
    if (stored && view === 'findings') return { ...stored, index: stored.steps.length };
    if (status && !status.isFinished) return stored;
    return set === 'starter' && sets[0] ? createAssessment(sets[0].skills, today, device.newId) : undefined;
  });

  if (initial) return <AssessmentRun athleteId={athlete.id} initial={initial} isReadOnly={view === 'findings'} />;
  if (chosen)
    return <AssessmentRun athleteId={athlete.id} initial={chosen} onChooseAgain={() => setChosen(undefined)} />;
  return (
    <AssessmentChoice
      athleteName={shortName(recordSet, athlete.id)}
      sets={sets}
      omitsHeading={!canSuggestHeading(athlete, today)}
      onStart={({ skills }) => setChosen(createAssessment(skills, today, device.newId))}
      onClose={goBack}
    />
  );
}

/** Resumes the athlete's unfinished assessment, or else starts a new one. */
export function AssessmentScreen(): ReactNode {
  const athlete = useRecord('athlete', useLocalSearchParams<Params>().athleteId);
  return athlete ? <AthleteAssessment key={athlete.id} athlete={athlete} /> : <NotFoundScreen />;
}
