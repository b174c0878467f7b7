import { RecordSet } from '@cleatbook/domain/records/record-set';
import { useSegments } from 'expo-router';
import { type ReactNode, useDeferredValue, useEffect } from 'react';
import { useSession } from '@/features/app/context';
import { useRecordSet, useSetting } from '@/features/records/use-records';
import { useHasSynced } from '@/features/sync/use-sync-status';
import { useToday } from '@/services/use-clock';
import { CELEBRATED } from '@/store/settings/plan';
import { getCelebrations } from './celebration-model';
import { GoalTicket } from './goal-ticket';

/** Prints a ticket on this phone for each goal that becomes achieved. The overlay host shows them one at a time. */
export function GoalCelebration(): ReactNode {
  const { settings } = useSession();
  // The first pull comes in pages, so a goal can arrive before the ratings that achieved it.
  const hasSynced = useDeferredValue(useHasSynced(), false);
  // Deferred, so that the check delays neither the launch nor a save's own screen.
  const recordSet = useDeferredValue(useRecordSet(), RecordSet.empty);
  const [state] = useSetting(CELEBRATED);
  const { due, nextState } = getCelebrations(recordSet, state, useToday());
  useEffect(() => {
    if (hasSynced) settings.set(CELEBRATED, nextState);
  }, [settings, hasSynced, nextState]);

  // A ticket waits until a form or a scoreboard task has closed.
  const segments: readonly string[] = useSegments();
  if (segments.includes('(sheets)')) return null;
  return due.map((progress) => (
    <GoalTicket
      key={progress.goal.id}
      progress={progress}
      onClose={() => settings.update(CELEBRATED, (stored) => ({ ...stored, [progress.goal.id]: true }))}
    />
  ));
}
