import { type Backup, readExport, sizeProblem } from '@cleatbook/domain/backup/export';
import { planRestore } from '@cleatbook/domain/backup/restore';
import { type ReactNode, useMemo, useState } from 'react';
import { useServices, useSession } from '../../../hooks/context';
import { goBack, goHome } from '../../../hooks/navigation';
import { useBook, useIsParent } from '../../../hooks/records';
import { RestoreScreen } from '../../../screens/settings/RestoreScreen';
import { waitForPaint } from '../../../ui/deferred';
import { Gone } from '../../../ui/Gone';
import { feel } from '../../../ui/haptics';
import { showToast } from '../../../ui/Toast';

type Choice = { isBusy?: boolean; problem?: string; file?: Backup & { name: string } };

export default function RestoreRoute(): ReactNode {
  const { sharing } = useServices();
  const { replica } = useSession();
  const book = useBook();
  const [{ isBusy = false, problem, file }, setChoice] = useState<Choice>({});
  const preview = useMemo(
    () => file && { fileName: file.name, exportedAt: file.exportedAt, plan: planRestore(book, file) },
    [book, file],
  );
  if (!useIsParent()) return <Gone />;

  const choose = async (): Promise<Choice> => {
    setChoice({ isBusy: true });
    const picked = await sharing.pickFile();
    if (!picked) return {};
    const read = sizeProblem(picked.bytes) ?? readExport(await picked.readText());
    return typeof read === 'string' ? { problem: read } : { file: { ...read, name: picked.name } };
  };
  const restore = async (): Promise<void> => {
    if (!file || !preview) return;
    setChoice({ isBusy: true, file });
    await waitForPaint();
    // A pull may have changed the records while the busy state was painted.
    const plan = replica.book === book ? preview.plan : planRestore(replica.book, file);
    setChoice({ isBusy: true });
    replica.put(plan.records);
    feel('success');
    showToast('Your data is back');
    goHome();
  };
  return (
    <RestoreScreen
      preview={preview}
      problem={problem}
      isBusy={isBusy}
      onChoose={() =>
        void choose().then(setChoice, () => setChoice({ problem: 'This phone could not open that file.' }))
      }
      onRestore={() => void restore()}
      onClose={goBack}
    />
  );
}
