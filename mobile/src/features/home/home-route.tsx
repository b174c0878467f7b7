import { lastActivity, roster, weekActivity } from '@cleatbook/domain/athletes/roster';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useToday } from '@/features/app/use-clock';
import { useSessionManager } from '@/features/app/context';
import { open } from '@/features/app/navigation';
import { useRecordSet, useFamily } from '@/features/records/use-records';
import { useSyncStatus } from '@/features/sync/use-sync-status';
import { AthletesScreen } from './athletes-screen';
import { AccessNotices } from '@/features/family/access-notices';
import { Founding } from '@/features/welcome/founding';
import { Today } from './today';

export function HomeRoute(): ReactNode {
  const founded = useStore(useSessionManager().state, (state) => state.founded);
  const recordSet = useRecordSet();
  const today = useToday();
  const status = useSyncStatus();
  const family = useFamily();
  if (founded) return <Founding founded={founded} />;
  return (
    <AthletesScreen
      header={
        <>
          <AccessNotices />
          <Today />
        </>
      }
      cards={roster(recordSet).map((athlete) => ({
        athlete,
        activity: lastActivity(recordSet, athlete.id, today),
        week: weekActivity(recordSet, athlete.id, today),
      }))}
      today={today}
      status={status}
      isLoading={!family}
      onOpen={(id) => open(`/athletes/${id}/skills`)}
      onAdd={() => open('/athlete')}
      onSettings={() => open('/settings')}
    />
  );
}
