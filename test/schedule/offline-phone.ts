import { randomUUID } from 'node:crypto';
import type { SyncRecord } from '@cleatbook/domain/records/registry';
import { createEventSchema, type EventValues, openEvent } from '@cleatbook/domain/schedule/event-form';
import { findOccurrence, occurrencesBetween } from '@cleatbook/domain/schedule/occurrences';
import { planDelete, planSave, type Scope } from '@cleatbook/domain/schedule/writes';
import { mergeRecords } from '@cleatbook/domain/sync/merge';
import { normalizePush } from '@cleatbook/domain/sync/normalize-push';
import { LocalStore } from '@/store/local-store';
import { createRecords } from '@/store/records';
import { applyWrites } from '@/store/schedule';
import { MemoryStorage } from '../support/phone';
import { record } from '../support/records';

/** A Monday. March 2027 has Tuesdays on the 2nd, 9th, 16th, 23rd and 30th. */
export const TODAY = '2027-03-01';

/** Tuesdays and Thursdays from 17:00 to 18:30. */
export const PRACTICE = record('eventSeries', { id: 'practice', startDate: TODAY, location: 'Oak Park' });

export const toMarchDay = (dayOfMonth: number) => `2027-03-${String(dayOfMonth).padStart(2, '0')}`;

/** The occurrence id of the practice whose recurrence date is that day of March. Any other id is returned unchanged. */
export const toId = (target: number | string) =>
  typeof target === 'string' ? target : `practice:${toMarchDay(target)}`;

let clockTime = Date.parse('2030-01-01');

/** A phone with its own store and no connection. By default all phones share one clock, which advances with each write. */
export async function startPhone(
  initialRecords: readonly SyncRecord[] = [PRACTICE],
  getNow = () => (clockTime += 1000),
) {
  const localStore = await LocalStore.open(new MemoryStorage(), 'family', getNow());
  const { recordStore } = localStore;
  const records = createRecords(localStore, 'alex', getNow);
  recordStore.receive([record('athlete'), ...initialRecords]);

  const phone = {
    recordStore,
    records,
    today: TODAY,
    getNow,
    getContext: () => ({
      recordSet: recordStore.recordSet,
      memberId: 'alex',
      today: phone.today,
      createId: randomUUID,
    }),
    open: (target: number | string) => openEvent(recordStore.recordSet, 'sam', toId(target))!,
    find: (target: number | string) => findOccurrence(recordStore.recordSet, 'sam', toId(target)),
    listSchedule: (to = '2027-03-31') => occurrencesBetween(recordStore.recordSet, 'sam', '2027-01-01', to, TODAY),
    /** The days of March that have an event. */
    listDays: (): number[] => phone.listSchedule().map(({ day }) => Number(day.slice(8))),
    save(opened: NonNullable<ReturnType<typeof openEvent>>, scope: Scope, changes: Partial<EventValues>) {
      const values = createEventSchema(opened).parse({ ...opened.initial, ...changes });
      applyWrites(records, planSave(phone.getContext(), opened, values, scope));
    },
    edit(target: number | string, scope: Scope, changes: Partial<EventValues>) {
      phone.save(phone.open(target), scope, changes);
    },
    remove(target: number | string, scope: Scope) {
      applyWrites(records, planDelete(phone.getContext(), phone.open(target), scope));
    },
  };
  return phone;
}

export type OfflinePhone = Awaited<ReturnType<typeof startPhone>>;

/** Merges all that the phones store as the server would, and gives each of them the result. */
export function syncPhones(...phones: OfflinePhone[]) {
  const merged = new Map<string, SyncRecord>();
  for (const copy of phones.flatMap(({ recordStore }) => recordStore.recordSet.listStored())) {
    const key = `${copy.recordType}/${copy.id}`;
    merged.set(key, mergeRecords(merged.get(key), normalizePush(copy, merged.get(key), 'alex', clockTime)));
  }
  for (const { recordStore } of phones) recordStore.receive([...merged.values()]);
}
