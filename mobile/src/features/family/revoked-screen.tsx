import { pluralize } from '@cleatbook/domain/words';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { confirm } from '@/components/overlay/dialog';
import { Button } from '@/components/page/button';
import { useBusy } from '@/components/use-busy';
import { useSession, useSessionManager } from '@/features/app/context';
import { StoppedScreen } from '@/features/app/stopped-screen';
import { shareExport } from '@/features/backup/export-actions';
import { useClipExport } from '@/features/videos/use-clip-export';
import { useServices } from '@/services/context';
import { listUnsentRecords, selectUnsentWork } from '@/store/backup';
import { listUnsentClips } from '@/store/local-clip-store';
import { LOCAL_CLIPS } from '@/store/settings/videos';

/** Replaces the app on a phone that is out of its family and has unsent work. The rest of its data is out of reach. */
export function RevokedScreen({ reason }: { reason: string }): ReactNode {
  const sessionManager = useSessionManager();
  const services = useServices();
  const { recordStore, settings } = useSession();
  const storeState = recordStore.state.getState();
  const { saveToPhotos, progressPanel } = useClipExport();
  const [isBusy, run] = useBusy();
  const unsentVideos = listUnsentClips(storeState.recordSet, settings.get(LOCAL_CLIPS)).flatMap(
    ({ videoId }) => storeState.recordSet.get('video', videoId) ?? [],
  );
  const changeCount = new Set([...listUnsentRecords(storeState), ...unsentVideos]).size;
  const erasePhone = async (): Promise<void> => {
    const title = `Erase ${pluralize(changeCount, 'unsent change')}?`;
    const isConfirmed = await confirm({
      title,
      message: 'What you have not exported is gone for good.',
      action: 'Erase',
    });
    if (isConfirmed) await sessionManager.signOut({ erase: true, reason });
  };
  return (
    <StoppedScreen
      icon={CloudOff}
      title={reason}
      hint={`${pluralize(changeCount, 'change')} on this phone never synced.`}
      action={{
        title: 'Export my changes',
        isBusy,
        onPress: () => run(() => shareExport(services, selectUnsentWork(storeState))),
      }}
    >
      {unsentVideos.length > 0 && (
        <Button
          title={`Save ${pluralize(unsentVideos.length, 'clip')} to photos`}
          onPress={() => saveToPhotos(unsentVideos)}
        />
      )}
      {progressPanel}
      <Button kind="danger" title="Clear this phone" onPress={() => void erasePhone()} />
    </StoppedScreen>
  );
}
