import { writeExport } from '@cleatbook/domain/backup/export';
import { toDay } from '@cleatbook/domain/days';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import { ask } from '@/components/overlay/dialog';
import type { Services } from '@/services/services';
import { UserFacingError } from '@/services/user-facing-error';
import { ApiError } from '@/store/api';
import { runSliced, type SliceOptions } from '@/store/run-sliced';
import type { Session } from '@/store/session';
import { LAST_SYNC_AT, SYNC_ENABLED } from '@/store/settings/sync';

type ProgressListener = SliceOptions['onProgress'];

export async function shareExport(
  { device, sharing }: Services,
  recordSet: RecordSet,
  onProgress?: ProgressListener,
): Promise<void> {
  const now = device.now();
  const text = await runSliced(writeExport(recordSet, now), { onProgress });
  await sharing.shareFile({ name: `cleatbook-${toDay(now)}.json`, mimeType: 'application/json', text });
}

/** Pulls what other phones have added. If that fails, resolves to whether the user exports all the same. */
async function fetchOrAsk({ sync, settings }: Session): Promise<boolean> {
  try {
    await sync.runCycle({ isPullOnly: !settings.get(SYNC_ENABLED) });
    return true;
  } catch (error) {
    // A phone that is out of its family is offered no copy.
    if (error instanceof ApiError && error.status === 401) return false;
    if (!settings.get(LAST_SYNC_AT)) throw new UserFacingError('Your family’s data is still on its way to this phone.');
    const question = {
      title: 'Can’t get the latest',
      message: 'A copy made now lacks what other phones added since this one last synced.',
    };
    return (await ask(question, [{ value: true, title: 'Export anyway' }])) ?? false;
  }
}

/** Offers all of the family's data as a file, with this phone's unsent changes. */
export async function exportFamily(session: Session, services: Services, onProgress: ProgressListener): Promise<void> {
  if (await fetchOrAsk(session)) await shareExport(services, session.recordStore.recordSet, onProgress);
}
