import { type Backup, checkExportSize, ExportFileError, readExport } from '@cleatbook/domain/backup/read-export';
import { planRestore, type RestorePlan } from '@cleatbook/domain/backup/restore';
import { toDay } from '@cleatbook/domain/days';
import { scaleProgress, type Task } from '@cleatbook/domain/tasks';
import { useState } from 'react';
import { fullDate } from '@/components/format';
import { useBusy } from '@/components/use-busy';
import { useSession } from '@/features/app/context';
import { useServices } from '@/services/context';
import { restoreBackup } from '@/store/backup';
import { copyKeptFamily, createBackup, type KeptFamily } from '@/store/kept-family';
import { runSliced } from '@/store/run-sliced';
import { unlockKeptFamily } from './use-kept-family';

interface RestoreSource {
  title: string;
  detail: string;
  plan: RestorePlan;
  restore(): Promise<void>;
}

interface RestoreState {
  source: RestoreSource | undefined;
  /** Why the chosen file cannot be used. */
  fileError: { message: string } | undefined;
  isBusy: boolean;
  /** From 0 to 1, and 0 while nothing is being read or restored. */
  progress: number;
  chooseFile(): void;
  chooseKeptFamily(keptFamily: KeptFamily): void;
  restore(source: RestoreSource, onRestored: () => void): void;
}

export function useRestore(): RestoreState {
  const { sharing, device, lock } = useServices();
  const { localStore, recordStore } = useSession();
  const [source, setSource] = useState<RestoreSource>();
  const [fileError, setFileError] = useState<{ message: string }>();
  const [progress, setProgress] = useState(0);
  const [isBusy, run] = useBusy();
  const options = { onProgress: setProgress };

  const runStep = (step: () => Promise<void>): void => {
    setFileError(undefined);
    run(() => step().finally(() => setProgress(0)));
  };
  const readAndPlan = async (reading: Task<Backup>): Promise<[Backup, RestorePlan]> => {
    const backup = await runSliced(scaleProgress(reading, 0, 0.7), options);
    return [backup, await runSliced(scaleProgress(planRestore(recordStore.recordSet, backup), 0.7, 1), options)];
  };
  const readFile = async (): Promise<void> => {
    const file = await sharing.pickFile();
    if (!file) return;
    setSource(undefined);
    checkExportSize(file.bytes);
    const [backup, plan] = await readAndPlan(readExport(await file.readText()));
    const detail = `Exported ${fullDate(toDay(Date.parse(backup.exportedAt)))}`;
    setSource({
      title: file.name,
      detail,
      plan,
      restore: () => runSliced(restoreBackup(recordStore, backup), options),
    });
  };
  const showFileError = (error: unknown): void => {
    const reason = error instanceof ExportFileError ? error.message : 'This phone could not open that file.';
    setFileError({ message: `${reason} Nothing was changed.` });
  };
  const readKeptFamily = async (keptFamily: KeptFamily): Promise<void> => {
    if (!(await unlockKeptFamily(keptFamily, lock))) return;
    const [, plan] = await readAndPlan(createBackup(keptFamily.localStore.recordStore.recordSet, device.now()));
    const restore = async (): Promise<void> => {
      await copyKeptFamily(keptFamily, localStore, device.now(), options);
      await keptFamily.localStore.erase();
    };
    setSource({ title: keptFamily.family.name, detail: 'Still on this phone', plan, restore });
  };

  return {
    source,
    fileError,
    isBusy,
    progress,
    chooseFile: () => runStep(() => readFile().catch(showFileError)),
    chooseKeptFamily: (keptFamily) => runStep(() => readKeptFamily(keptFamily)),
    restore: (chosenSource, onRestored) => runStep(() => chosenSource.restore().then(onRestored)),
  };
}
