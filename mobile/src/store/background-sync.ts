import type { BackgroundTask } from '@/services/background-task';
import { clearTimeZoneCache } from '@/services/time-zone-cache';
import { refreshReminders } from './reminders';
import type { Session } from './session';
import type { SessionManager } from './session-manager';

/** Keeps the system's periodic task registered for as long as `session` lasts. */
export function scheduleBackgroundSync(session: Session, backgroundTask: BackgroundTask): void {
  // A failed registration is repeated at the next launch.
  const registration = backgroundTask.register().catch(() => undefined);
  session.onClose(() => registration.then(() => backgroundTask.unregister()));
}

function waitUntilLoaded({ state }: SessionManager): Promise<void> {
  if (state.getState().phase !== 'loading') return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = state.subscribe(({ phase }) => {
      if (phase === 'loading') return;
      unsubscribe();
      resolve();
    });
  });
}

/** The body of the background task. The system may suspend the app as soon as the promise settles. */
export async function runBackgroundSync(sessionManager: SessionManager): Promise<void> {
  clearTimeZoneCache();
  try {
    await sessionManager.syncInBackground();
  } finally {
    // A refused token starts a sign-out, which must finish erasing and clearing reminders.
    await waitUntilLoaded(sessionManager);
    const { session } = sessionManager.state.getState();
    if (session) await refreshReminders(session);
  }
}
