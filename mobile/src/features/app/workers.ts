import { getDeviceKind } from '@/features/family/device-kind';
import { describeReminder } from '@/features/reminders/wording';
import { startClockWorker } from '@/features/sideline/clock-worker';
import { startTrainingWorker } from '@/features/training/training-actions';
import { getClipWorkers } from '@/features/videos/use-clips';
import type { Services } from '@/services/services';
import { scheduleBackgroundSync } from '@/store/background-sync';
import { startMembershipChecks } from '@/store/access';
import { startDeletionWorker } from '@/store/deletion-worker';
import { startOrphanWorker } from '@/store/orphan-worker';
import { startReminderWorker } from '@/store/reminders';
import type { Session } from '@/store/session';
import { startSteadyClock } from '@/store/steady-clock';

/**
 * Starts the work that lasts as long as the sign-in. It runs outside React, so it continues behind the crash screen.
 * Each worker stops itself in `session.onClose`.
 */
export function startWorkers(session: Session, services: Services): void {
  const { reminders, device, sharing } = services;
  startSteadyClock(session, device);
  startClockWorker({ session, device });
  session.sync.start();
  startMembershipChecks(session, device, getDeviceKind());
  getClipWorkers(services)(session).uploads.start();
  startDeletionWorker(session, device);
  startOrphanWorker(session, device);
  startTrainingWorker(session, device);
  startReminderWorker(session, { reminders, device, describe: describeReminder });
  scheduleBackgroundSync(session, services.backgroundTask);
  session.onClose((erase) => (erase ? sharing.forgetFiles() : undefined));
}
