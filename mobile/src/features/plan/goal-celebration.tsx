import { goalStanding } from '@cleatbook/domain/goals/progress';
import { RecordSet } from '@cleatbook/domain/records/record-set';
import { type ReactNode, useDeferredValue, useEffect } from 'react';
import { useToday } from '@/features/app/use-clock';
import { useRecordSet, useSetting } from '@/features/records/use-records';
import { AchievedPanel } from './achieved-panel';
import { useHasSynced } from '@/features/sync/use-sync-status';
import { CELEBRATED } from '@/store/settings/plan';

/** Celebrates a goal once on each phone. One that was achieved before it got here is old news. */
export function GoalCelebration(): ReactNode {
  // The first pull comes in pages, so a goal can arrive before the ratings that achieved it.
  const isSynced = useDeferredValue(useHasSynced());
  // Deferred, because evaluating every goal would delay the frame that follows a save.
  const recordSet = useDeferredValue(useRecordSet(), RecordSet.empty);
  const today = useToday();
  const [celebrated, setCelebrated] = useSetting(CELEBRATED);
  const standings = recordSet
    .list('goal')
    .flatMap((goal) => (celebrated[goal.id] ? [] : goalStanding(recordSet, goal, today)));
  useEffect(() => {
    const arrivals = standings
      .filter(({ goal }) => celebrated[goal.id] === undefined)
      .map(({ goal, status }) => [goal.id, status === 'achieved']);
    if (isSynced && arrivals.length > 0) setCelebrated({ ...celebrated, ...Object.fromEntries(arrivals) });
  });

  const standing = standings.find(({ goal, status }) => status === 'achieved' && celebrated[goal.id] === false);
  if (!standing) return null;
  const { id, athleteId } = standing.goal;
  return (
    <AchievedPanel
      key={id}
      standing={standing}
      athleteName={recordSet.get('athlete', athleteId)?.name}
      onClose={() => setCelebrated({ ...celebrated, [id]: true })}
    />
  );
}
