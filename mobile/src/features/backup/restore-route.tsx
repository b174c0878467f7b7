import { type Backup, checkExportSize, ExportFileError, readExport } from '@cleatbook/domain/backup/export';
import { planRestore } from '@cleatbook/domain/backup/restore';
import { type ReactNode, useMemo, useState } from 'react';
import { useServices, useSession } from '@/features/app/context';
import { goBack, goHome } from '@/features/app/navigation';
import { useRecordSet, useIsParent } from '@/features/records/use-records';
import { RestoreScreen } from './restore-screen';
import { yieldToEventLoop } from '@/store/run-sliced';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { triggerHaptic } from '@/components/haptics';
import { showToast } from '@/components/overlay/toast';

type Choice = { isBusy?: boolean; problem?: string; file?: Backup & { name: string } };

export function RestoreRoute(): ReactNode {
  const { sharing } = useServices();
  const { recordStore } = useSession();
  const recordSet = useRecordSet();
  const [{ isBusy = false, problem, file }, setChoice] = useState<Choice>({});
  const preview = useMemo(
    () => file && { fileName: file.name, exportedAt: file.exportedAt, plan: planRestore(recordSet, file) },
    [recordSet, file],
  );
  if (!useIsParent()) return <NotFoundScreen />;

  const choose = async (): Promise<Choice> => {
    setChoice({ isBusy: true });
    const picked = await sharing.pickFile();
    if (!picked) return {};
    checkExportSize(picked.bytes);
    return { file: { ...readExport(await picked.readText()), name: picked.name } };
  };
  const showError = (error: unknown): void =>
    setChoice({ problem: error instanceof ExportFileError ? error.message : 'This phone could not open that file.' });
  const restore = async (): Promise<void> => {
    if (!file || !preview) return;
    setChoice({ isBusy: true, file });
    await yieldToEventLoop();
    // A pull may have changed the records meanwhile.
    const plan = recordStore.recordSet === recordSet ? preview.plan : planRestore(recordStore.recordSet, file);
    setChoice({ isBusy: true });
    recordStore.put(plan.records);
    triggerHaptic('success');
    showToast('Your data is back');
    goHome();
  };
  return (
    <RestoreScreen
      preview={preview}
      problem={problem}
      isBusy={isBusy}
      onChoose={() => void choose().then(setChoice, showError)}
      onRestore={() => void restore()}
      onClose={goBack}
    />
  );
}
