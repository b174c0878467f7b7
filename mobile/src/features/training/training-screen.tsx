import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { findDrill } from '@cleatbook/domain/training/library';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { useSession } from '@/features/app/context';
import { useRecord } from '@/features/records/use-records';
import { useServices } from '@/services/context';
import { RunBoard } from './run-board';
import { RunSummary } from './run-summary';
import { SessionPreview } from './session-preview';
import { type RunOutcome, startRun } from './training-actions';
import { useRun } from './use-training';

type Params = {
  athleteId: string;
  /** What to start on opening: `session`, or a drill's id. */
  start?: string;
  /** The skill from whose page a drill is started. */
  skillId?: string;
};

function AthleteTraining({ athlete }: { athlete: ActiveRecord<'athlete'> }): ReactNode {
  const { start, skillId } = useLocalSearchParams<Params>();
  const { device } = useServices();
  const session = useSession();
  const run = useRun(athlete.id);
  const [outcome, setOutcome] = useState<RunOutcome>();

  const startRequestedRun = useEffectEvent(() => {
    const drill = findDrill(session.recordStore.recordSet, start);
    if (drill || start === 'session') startRun(session, device, athlete, drill, skillId);
    router.setParams({ start: undefined });
  });
  useEffect(() => {
    if (start) startRequestedRun();
  }, [start]);

  if (start) return null;
  if (run) return <RunBoard run={run} onEnd={setOutcome} />;
  if (outcome) return <RunSummary athlete={athlete} outcome={outcome} />;
  return <SessionPreview athlete={athlete} onStart={() => startRun(session, device, athlete)} />;
}

/** Shows the athlete's run in progress, or else today's session, ready to start. */
export function TrainingScreen(): ReactNode {
  const athlete = useRecord('athlete', useLocalSearchParams<Params>().athleteId);
  return athlete ? <AthleteTraining key={athlete.id} athlete={athlete} /> : <NotFoundScreen />;
}
