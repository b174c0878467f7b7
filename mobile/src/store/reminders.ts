import { type DueReminder, planReminders } from '@cleatbook/domain/schedule/reminders';
import { getVersionId } from '@cleatbook/domain/sync/long-text';
import type { Device } from '@/services/device';
import type { Reminder, Reminders } from '@/services/reminders';
import { permissionStore } from './reminders-permission';
import { runSliced } from './run-sliced';
import type { Session } from './session';
import { REVOCATION_MESSAGE } from './settings/access';
import { HAS_ASKED } from './settings/reminders';

/** Long enough for a save to paint first, and for a burst of changes to count as one. */
const SETTLE_MS = 250;
/** Android may deliver an inexact alarm an hour late, and later still while it saves power. */
const MAX_LATENESS_MS = 2 * 60 * 60_000;
/** The system discards a notification whose time has passed when it is set. */
const MIN_LEAD_MS = 5000;
const SOURCES = [
  'athlete',
  'event',
  'eventSeries',
  'calendarFeed',
  'feedEvent',
  'feedEventNote',
  'timeOff',
  'absence',
] as const;

const reconcilersBySession = new WeakMap<Session, () => Promise<void>>();

export interface ReminderOptions {
  reminders: Reminders;
  device: Pick<Device, 'now' | 'isInForeground' | 'onForeground'>;
  describe(due: DueReminder): Pick<Reminder, 'title' | 'body'>;
}

/** Keeps the phone's notifications the same as the family's nearest reminders. It stops when the session closes. */
export function startReminderWorker(session: Session, { reminders, device, describe }: ReminderOptions): void {
  const { settings, recordStore } = session;
  const permissions = permissionStore(reminders);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let working = Promise.resolve();
  let isStopped = false;
  /**
   * The reminders set since the app was last opened. The rest are set again even if they are pending: a force-stop
   * drops their alarms, and an alarm set before exact alarms were allowed stays inexact.
   */
  const scheduledIds = new Set<string>();

  /** The id changes with the time and the words, so comparing ids finds every edit. */
  function createReminder(due: DueReminder): Reminder {
    const { at, occurrence } = due;
    const words = describe(due);
    const version = getVersionId({ at: String(at), text: words.title + words.body });
    return { id: [occurrence.athleteId, occurrence.id, version].join('/'), at, ...words };
  }

  async function scheduleReminder(reminder: Reminder, isPending: boolean): Promise<void> {
    const now = device.now();
    const isNeeded = isPending ? !scheduledIds.has(reminder.id) : reminder.at > now;
    if (!isNeeded) return;
    await reminders.set({ ...reminder, at: Math.max(reminder.at, now + MIN_LEAD_MS) });
    scheduledIds.add(reminder.id);
  }

  async function reconcile(): Promise<void> {
    const permission = await permissions.getState().check();
    const now = device.now();
    const due = await runSliced(planReminders(recordStore.recordSet, now - MAX_LATENESS_MS));
    const pending = await reminders.pending();
    if (isStopped) return;
    const canAsk = permission === 'askable' && !settings.get(HAS_ASKED) && device.isInForeground();
    // This phone's first reminder may have been set on another.
    if (canAsk && due.some(({ at }) => at > now)) {
      settings.set(HAS_ASKED, true);
      permissions.getState().ask().catch(tryLater);
    }
    const expected = permission === 'on' && !settings.get(REVOCATION_MESSAGE) ? due.map(createReminder) : [];
    for (const id of pending) if (!expected.some((reminder) => reminder.id === id)) await reminders.cancel(id);
    for (const reminder of expected) await scheduleReminder(reminder, pending.includes(reminder.id)).catch(tryLater);
  }

  function reconcileNow(): Promise<void> {
    clearTimeout(timer);
    working = working.then(reconcile).catch(tryLater);
    return working;
  }

  function reconcileSoon(): void {
    clearTimeout(timer);
    timer = setTimeout(() => void reconcileNow(), SETTLE_MS);
  }

  const subscriptions = [
    recordStore.state.subscribe(({ recordSet }, before) => {
      if (SOURCES.some((type) => recordSet.list(type) !== before.recordSet.list(type))) reconcileSoon();
    }),
    settings.subscribe(REVOCATION_MESSAGE, reconcileSoon),
    permissions.subscribe(({ permission }, before) => {
      if (permission === 'on' && before.permission !== 'on') reconcileSoon();
    }),
    // On leaving too: timers stop in the background, and a reminder saved a moment ago must still be set.
    device.onForeground((isInForeground) => {
      if (isInForeground) scheduledIds.clear();
      void reconcileNow();
    }),
  ];

  function stop(): void {
    isStopped = true;
    clearTimeout(timer);
    for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
  }

  session.onClose(async () => {
    stop();
    await working;
    await reminders.clear();
  });
  reconcilersBySession.set(session, reconcileNow);
  reconcileSoon();
}

/** Resolves when the worker of `session` has brought the phone's notifications up to date. */
export async function refreshReminders(session: Session): Promise<void> {
  await reconcilersBySession.get(session)?.();
}

/** The event that a notification is for. */
export function parseReminderId(reminderId: string): { athleteId: string; id: string } | undefined {
  const [athleteId, id] = reminderId.split('/');
  return athleteId && id ? { athleteId, id } : undefined;
}

/** What the system refused is still missing at the next change or opening, and is set then. */
function tryLater(): void {}
