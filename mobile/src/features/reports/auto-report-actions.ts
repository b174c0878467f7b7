import { confirmationReply, reportSettings, sendReply, type SendRequest } from '@cleatbook/domain/reports/records';
import { UserFacingError } from '@/services/user-facing-error';
import type { Session } from '@/store/session';
import { SYNC_ENABLED } from '@/store/settings/sync';

/** The server keeps a setting that a PUT omits, so a cleared one is sent as null. */
const CLEARED_SETTINGS = Object.fromEntries(Object.keys(reportSettings.shape).map((field) => [field, null]));

function getSchedulePath(athleteId: string): string {
  return `/report-schedules/${encodeURIComponent(athleteId)}`;
}

/** Stores each tick and untick on its coach, because `recipientIds` merges as one value. */
export function saveTicks(
  { records, recordStore }: Session,
  previousIds: readonly string[],
  nextIds: readonly string[],
): void {
  for (const { id } of recordStore.recordSet.list('coachContact')) {
    const isTicked = nextIds.includes(id);
    if (isTicked !== previousIds.includes(id)) records.save('coachContact', id, { isUnticked: !isTicked });
  }
}

/** Stores each change on the goals with that title, because `sharedGoalTitles` merges as one value. */
export function saveGoalSharing(
  { records, recordStore }: Session,
  athleteId: string,
  previousTitles: readonly string[],
  nextTitles: readonly string[],
): void {
  for (const { id, title } of recordStore.recordSet.list('goal', athleteId)) {
    const isShared = nextTitles.includes(title);
    if (isShared !== previousTitles.includes(title)) records.save('goal', id, { isTitleWithheld: !isShared });
  }
}

/** Sends settings that are saved and queued already, with the same stamps. So if this fails, the push brings them. */
export async function putSchedule({ http, recordStore, settings, sync }: Session, athleteId: string): Promise<void> {
  const schedule = recordStore.recordSet.get('reportSchedule', athleteId);
  if (!schedule || !settings.get(SYNC_ENABLED) || sync.state.getState().connection !== 'online') return;
  const { updatedAt, stamps = {} } = schedule;
  const body = { ...CLEARED_SETTINGS, ...reportSettings.parse(schedule), updatedAt, stamps };
  await http.put(getSchedulePath(athleteId), body).catch(() => undefined);
}

/** Resolves to true once the queue is empty, and to false as soon as it cannot be emptied. */
function waitUntilPushed({ recordStore, sync }: Session): Promise<boolean> {
  return new Promise((resolve) => {
    const checkQueue = (): void => {
      if (recordStore.hasOutgoing() && sync.state.getState().connection === 'online') return;
      for (const unsubscribe of subscriptions) unsubscribe();
      resolve(!recordStore.hasOutgoing());
    };
    const subscriptions = [recordStore.state.subscribe(checkQueue), sync.state.subscribe(checkQueue)];
    checkQueue();
  });
}

/** The server acts on its own copy of the records, so it needs this phone's changes first. */
async function postAfterSync(session: Session, path: string, body: object): Promise<unknown> {
  if (!session.settings.get(SYNC_ENABLED)) throw new UserFacingError('Turn on sync in Settings first.');
  if (!(await waitUntilPushed(session)))
    throw new UserFacingError('Your changes have not synced yet. Try again when they have.');
  return (await session.http.post(path, body)).data;
}

export async function sendReportNow(session: Session, athleteId: string, request: SendRequest): Promise<void> {
  const { queued } = sendReply.parse(await postAfterSync(session, `${getSchedulePath(athleteId)}/send`, request));
  if (queued === 0) throw new UserFacingError('Nothing is new since the last report.');
}

export async function requestConfirmation(session: Session, athleteId: string): Promise<{ isConfirmed: boolean }> {
  return confirmationReply.parse(await postAfterSync(session, `${getSchedulePath(athleteId)}/confirmation`, {}));
}
