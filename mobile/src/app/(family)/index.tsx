import { lastActivity, roster, weekActivity } from '@cleatbook/domain/athletes/roster';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useToday } from '../../hooks/clock';
import { usePhone } from '../../hooks/context';
import { open } from '../../hooks/navigation';
import { useBook, useFamily } from '../../hooks/records';
import { useSyncStatus } from '../../hooks/sync-status';
import { AthletesScreen } from '../../screens/athletes/AthletesScreen';
import { AccessNotices } from '../../shell/AccessNotices';
import { Founding } from '../../shell/Founding';
import { Today } from '../../shell/Today';

export default function AthletesRoute(): ReactNode {
  const founded = useStore(usePhone().state, (state) => state.founded);
  const book = useBook();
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
      cards={roster(book).map((athlete) => ({
        athlete,
        activity: lastActivity(book, athlete.id, today),
        week: weekActivity(book, athlete.id, today),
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
