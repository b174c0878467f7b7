import { useNavigation } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { triggerHaptic } from '@/components/haptics';
import { showToast } from '@/components/overlay/toast';
import { ScrollBody } from '@/components/page/body';
import { EmptyState } from '@/components/page/empty-state';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { ErrorNotice } from '@/components/page/error-notice';
import { Page } from '@/components/page/page';
import { ProgressBar } from '@/components/page/progress-bar';
import { Row } from '@/components/page/row';
import { useSession } from '@/features/app/context';
import { goBack, goHome } from '@/features/app/navigation';
import { useIsParent } from '@/features/records/use-records';
import { RestorePreview } from './restore-preview';
import { useKeptFamily } from './use-kept-family';
import { useRestore } from './use-restore';

export function RestoreScreen(): ReactNode {
  const navigation = useNavigation();
  const keptFamily = useKeptFamily(useSession().familyId);
  const { source, fileError, isBusy, progress, chooseFile, chooseKeptFamily, restore } = useRestore();
  if (!useIsParent()) return <NotFoundScreen />;

  const handleRestored = (): void => {
    triggerHaptic('success');
    showToast('Your data is back');
    // A restore continues after its screen is closed.
    if (navigation.isFocused()) goHome();
  };
  const action = source?.plan.records.length
    ? { title: 'Restore', onPress: () => restore(source, handleRestored) }
    : { title: 'Choose file', onPress: chooseFile };
  return (
    <Page title="Restore" onClose={goBack}>
      <ScrollBody action={{ ...action, isBusy }}>
        {progress > 0 && <ProgressBar label={source ? 'Restoring' : 'Reading'} share={progress} tone="orange" />}
        {fileError && <ErrorNotice error={fileError} />}
        {source ? (
          <>
            <Row title={source.title} detail={source.detail} />
            <RestorePreview plan={source.plan} />
          </>
        ) : (
          <EmptyState
            icon={FileText}
            title="Pick a Cleatbook export"
            hint="You see what would come back before anything changes. Nothing newer is overwritten, and nothing is doubled."
          />
        )}
        {!source && keptFamily && (
          <Row
            title={keptFamily.family.name}
            detail="Still on this phone"
            onPress={() => chooseKeptFamily(keptFamily)}
          />
        )}
      </ScrollBody>
    </Page>
  );
}
