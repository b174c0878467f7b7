import { refusalFor } from '@cleatbook/domain/sync/permission';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../../hooks/context';
import { goBack, open } from '../../hooks/navigation';
import { useIsParent } from '../../hooks/records';
import { RejectedScreen } from '../../screens/settings/RejectedScreen';
import { formOf } from '../../shell/record-forms';
import type { Entry } from '../../state/chunks';
import { confirm } from '../../ui/Dialog';

export default function RejectedRoute(): ReactNode {
  const session = useSession();
  const { replica } = session;
  const role = useIsParent() ? 'parent' : 'athlete';
  const queue = useStore(replica.state, (state) => state.queue);
  const drop = async ({ record, server }: Entry): Promise<void> => {
    const message = server
      ? 'This phone goes back to your family’s copy.'
      : 'It is only on this phone, so it will be gone for good.';
    if (await confirm({ title: 'Drop This Change?', message, action: 'Drop' })) replica.drop(record);
  };
  return (
    <RejectedScreen
      entries={queue.filter((entry) => entry.rejected)}
      fixFor={({ record }) => {
        const form = refusalFor({ ...session, role }, record) ? undefined : formOf(record);
        return form && (() => open(...form));
      }}
      onRetry={({ record }) => replica.put([record])}
      onDrop={(entry) => void drop(entry)}
      onBack={goBack}
    />
  );
}
