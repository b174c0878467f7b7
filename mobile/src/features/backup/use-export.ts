import { writeExport } from '@cleatbook/domain/backup/export';
import { toDay } from '@cleatbook/domain/days';
import { UserFacingError } from '@/services/user-facing-error';
import { yieldToEventLoop } from '@/store/run-sliced';
import { useBusy } from '@/components/use-busy';
import { useServices, useSession } from '@/features/app/context';
import { LAST_SYNC_AT } from '@/store/settings/sync';

/** Offers all that this phone holds as a file, unsent changes too. It needs no connection. */
export function useExport(): { isExporting: boolean; onExport(): void } {
  const [isExporting, run] = useBusy();
  const { device, sharing } = useServices();
  const { recordStore, settings } = useSession();
  async function share(): Promise<void> {
    if (!settings.get(LAST_SYNC_AT)) throw new UserFacingError('Your family’s data is still on its way to this phone.');
    // Years of records take a moment to write out, so the screen gets to say so first.
    await yieldToEventLoop();
    const now = device.now();
    const text = writeExport(recordStore.recordSet.listStored(), now);
    await sharing.shareFile({ name: `cleatbook-${toDay(now)}.json`, mimeType: 'application/json', text });
  }
  return { isExporting, onExport: () => run(share) };
}
