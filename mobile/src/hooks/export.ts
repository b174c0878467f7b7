import { writeExport } from '@cleatbook/domain/backup/export';
import { dayOf } from '@cleatbook/domain/days';
import { Problem } from '../state/problem';
import { LAST_SYNC_AT } from '../state/sync';
import { waitForPaint } from '../ui/deferred';
import { useBusy } from './busy';
import { useServices, useSession } from './context';

/** Offers all that this phone holds as a file, unsent changes too. It needs no connection. */
export function useExport(): { isExporting: boolean; onExport(): void } {
  const [isExporting, run] = useBusy();
  const { device, sharing } = useServices();
  const { archive } = useSession();
  async function share(): Promise<void> {
    if (!archive.get(LAST_SYNC_AT)) throw new Problem('Your family’s data is still on its way to this phone.');
    // Years of records take a moment to write out, so the screen gets to say so first.
    await waitForPaint();
    const now = device.now();
    const text = writeExport(
      Array.from(archive.entries.values(), ({ record }) => record),
      now,
    );
    await sharing.shareFile({ name: `cleatbook-${dayOf(now)}.json`, mimeType: 'application/json', text });
  }
  return { isExporting, onExport: () => run(share) };
}
