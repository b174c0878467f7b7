import { getPermissionError } from '@cleatbook/domain/sync/permission';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useSession } from '@/features/app/context';
import { goBack, open } from '@/features/app/navigation';
import { useIsParent } from '@/features/records/use-records';
import { RejectedScreen } from './rejected-screen';
import { formOf } from '@/features/records/record-forms';
import type { Entry } from '@/store/record-store';
import { confirm } from '@/components/overlay/dialog';

export function RejectedRoute(): ReactNode {
  const session = useSession();
  const { recordStore } = session;
  const role = useIsParent() ? 'parent' : 'athlete';
  const queue = useStore(recordStore.state, (state) => state.queue);
  const drop = async ({ record, server }: Entry): Promise<void> => {
    const message = server
      ? 'This phone goes back to your family’s copy.'
      : 'It is only on this phone, so it will be gone for good.';
    if (await confirm({ title: 'Drop This Change?', message, action: 'Drop' })) recordStore.drop(record);
  };
  return (
    <RejectedScreen
      entries={queue.filter((entry) => entry.rejected)}
      fixFor={({ record }) => {
        const form = getPermissionError({ ...session, role }, record) ? undefined : formOf(record);
        return form && (() => open(...form));
      }}
      onRetry={({ record }) => recordStore.put([record])}
      onDrop={(entry) => void drop(entry)}
      onBack={goBack}
    />
  );
}
