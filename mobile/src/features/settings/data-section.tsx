import type { ReactNode } from 'react';
import { ask } from '@/components/overlay/dialog';
import { RowGroup } from '@/components/page/card';
import { Row } from '@/components/page/row';
import { Section } from '@/components/page/section';
import { useBusy } from '@/components/use-busy';
import { useSession, useSessionManager } from '@/features/app/context';
import { open } from '@/features/app/navigation';
import { ExportRow } from '@/features/backup/export-row';
import { confirmLeaving } from '@/features/family/member-actions';
import { RecentlyDeletedRow } from '@/features/recently-deleted/recently-deleted-row';
import { useIsParent } from '@/features/records/use-records';
import { SaveClipsRow } from '@/features/videos/save-clips-row';

export function DataSection(): ReactNode {
  const isParent = useIsParent();
  const sessionManager = useSessionManager();
  const session = useSession();
  const leaveFamily = (): Promise<void> => confirmLeaving(sessionManager, session);
  const [isLeaving, run] = useBusy();
  const chooseExit = async (): Promise<void> => {
    const choice = await ask(
      { title: 'Leave or delete?', message: 'Leaving clears this phone. Deleting ends the family for everyone.' },
      [
        { value: 'leave', title: 'Leave family', kind: 'danger' },
        { value: 'delete', title: 'Delete all data', kind: 'danger' },
      ],
    );
    if (choice === 'leave') run(leaveFamily);
    if (choice === 'delete') open('/delete-family');
  };
  return (
    <Section title="Data">
      <RowGroup>
        <RecentlyDeletedRow />
        <ExportRow title="Export all data" />
        <SaveClipsRow />
        {isParent && <Row title="Restore from a file" onPress={() => open('/restore')} />}
        <Row title="Privacy" onPress={() => open('/privacy')} />
        {isParent ? (
          <Row title="Leave family / delete all data" tone="red" isBusy={isLeaving} onPress={() => void chooseExit()} />
        ) : (
          <Row title="Leave family" tone="red" isBusy={isLeaving} onPress={() => run(leaveFamily)} />
        )}
      </RowGroup>
    </Section>
  );
}
