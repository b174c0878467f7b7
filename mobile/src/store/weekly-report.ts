import { reportSettings, sendReply } from '@cleatbook/domain/reports/records';
import { UserFacingError } from '@/services/user-facing-error';
import type { Session } from './session';
import { SYNC_ENABLED } from './settings/sync';

const pathOf = (athleteId: string): string => `/report-schedules/${encodeURIComponent(athleteId)}`;

/** Sends settings that are saved and queued already, with the same stamps. So if this fails, the push brings them. */
export async function putSchedule({ http, recordStore, settings, sync }: Session, athleteId: string): Promise<void> {
  const schedule = recordStore.recordSet.get('reportSchedule', athleteId);
  if (!schedule || !settings.get(SYNC_ENABLED) || sync.state.getState().connection !== 'online') return;
  const body = { ...reportSettings.parse(schedule), updatedAt: schedule.updatedAt, stamps: schedule.stamps ?? {} };
  await http.put(pathOf(athleteId), body).catch(() => undefined);
}

/** True once the queue is empty, and false as soon as it cannot be emptied. */
function hasPushed({ recordStore, sync }: Session): Promise<boolean> {
  return new Promise((resolve) => {
    const check = (): void => {
      if (recordStore.hasOutgoing() && sync.state.getState().connection === 'online') return;
      for (const end of subscriptions) end();
      resolve(!recordStore.hasOutgoing());
    };
    const subscriptions = [recordStore.state.subscribe(check), sync.state.subscribe(check)];
    check();
  });
}

/** The server writes the report from its own copy, so it has to have this phone's changes first. */
export async function sendNow(session: Session, athleteId: string): Promise<void> {
  if (!session.settings.get(SYNC_ENABLED)) throw new UserFacingError('Turn on sync in Settings first.');
  if (!(await hasPushed(session)))
    throw new UserFacingError('Your changes have not synced yet. Try again when they have.');
  const { queued } = sendReply.parse((await session.http.post(`${pathOf(athleteId)}/send`, {})).data);
  if (queued === 0) throw new UserFacingError('Choose a coach with an email or phone number first.');
}
