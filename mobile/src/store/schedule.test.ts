import { randomUUID } from 'node:crypto';
import { shiftDay } from '@cleatbook/domain/days';
import { RecordSet } from '@cleatbook/domain/records/record-set';
import type { SyncRecord } from '@cleatbook/domain/records/registry';
import { eventForm, type EventValues, newEvent, openEvent } from '@cleatbook/domain/schedule/event-form';
import { occurrencesBetween } from '@cleatbook/domain/schedule/occurrences';
import { withCoveredNotes } from '@cleatbook/domain/schedule/series';
import { type Scope, writesToDelete, writesToSave } from '@cleatbook/domain/schedule/writes';
import { mergeRecords } from '@cleatbook/domain/sync/merge';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MemoryStorage } from '../../../test/support/phone';
import { record } from '../../../test/support/records';
import { LocalStore } from './local-store';
import { createRecords } from './records';
import { applyWrites } from './schedule';

/** The Tuesday of a week, counted from 1. */
const week = (number: number) => shiftDay('2027-03-02', 7 * (number - 1));
const idIn = (number: number) => `run:${week(number)}`;
const START = [record('athlete'), record('eventSeries', { id: 'run', weekdays: [2], startDate: week(1) })];
const scheduleIn = (recordSet: RecordSet) =>
  occurrencesBetween(recordSet, 'sam', '2027-03-01', '2027-05-23', '2027-03-01');

async function offlinePhone(now = Date.now, start = START) {
  const localStore = await LocalStore.open(new MemoryStorage(), 'family', Date.now());
  const { recordStore } = localStore;
  const records = createRecords(localStore, 'alex', now);
  recordStore.receive(start);
  const open = (id: string) => openEvent(recordStore.recordSet, 'sam', id)!;
  return {
    recordStore,
    open,
    schedule: () => scheduleIn(recordStore.recordSet),
    days: () => scheduleIn(recordStore.recordSet).map(({ day }) => day),
    unsent: () => recordStore.getOutgoingBatch(Infinity).map((entry) => entry.record),
    edit(id: string, scope: Scope, changes: Partial<EventValues>, opened = open(id)) {
      const values = eventForm(opened).parse({ ...opened.initial, ...changes });
      applyWrites(records, writesToSave(recordStore.recordSet, opened, values, scope, randomUUID));
    },
    remove: (id: string, scope: Scope) => applyWrites(records, writesToDelete(open(id), scope, randomUUID)),
  };
}

function arriving(changes: readonly SyncRecord[]): RecordSet {
  const arrive = (recordSet: RecordSet, change: SyncRecord) =>
    recordSet.with([mergeRecords(recordSet.stored(change.recordType, change.id), change)]);
  return changes.reduce(arrive, RecordSet.empty.with(START));
}

test('week 8 is moved, then all future is deleted from week 5: week 8 goes too, and no later edit brings it back', async () => {
  const phone = await offlinePhone();
  phone.edit(idIn(8), 'thisOne', { date: shiftDay(week(8), 1) });
  expect(phone.schedule()[7]).toMatchObject({ id: idIn(8), day: shiftDay(week(8), 1) });
  phone.remove(idIn(5), 'allFuture');
  expect(phone.days()).toEqual([1, 2, 3, 4].map(week));
  phone.edit(idIn(2), 'allFuture', { title: 'Keepers' });
  expect(phone.schedule().map(({ title }) => title)).toEqual(['Practice', 'Keepers', 'Keepers', 'Keepers']);
});

test('moving a date for all future moves its weekday, and postponing leaves a gap', async () => {
  const phone = await offlinePhone();
  phone.edit(idIn(2), 'allFuture', { date: week(4) });
  phone.edit(idIn(5), 'thisOne', { title: 'Photo Day' });
  phone.edit(idIn(5), 'allFuture', { date: shiftDay(week(5), -1) });
  expect(phone.days().slice(0, 4)).toEqual([week(1), week(4), shiftDay(week(5), -1), shiftDay(week(6), -1)]);
});

test('turning repeat off keeps this date and ends the rest', async () => {
  const phone = await offlinePhone();
  phone.edit(idIn(3), 'allFuture', { repeats: false });
  expect(phone.days()).toEqual([1, 2, 3].map(week));
});

test('an event that is made to repeat keeps its id and is not doubled', async () => {
  const phone = await offlinePhone(Date.now, [record('athlete'), record('event', { id: 'one' })]);
  phone.edit('one', 'thisOne', { repeats: true, weekdays: [3], endDate: '2027-03-17' });
  phone.edit('one', 'allFuture', { title: 'League' });
  expect(phone.schedule().map(({ id, title }) => `${id} ${title}`)).toEqual(['one League', 'one:2027-03-17 League']);
  phone.remove('one', 'allFuture');
  expect(phone.days()).toEqual([]);
});

test('what arrives while the form is open stands', async () => {
  const [mine, theirs] = [await offlinePhone(), await offlinePhone()];
  const opened = mine.open(idIn(1));
  theirs.edit(idIn(1), 'thisOne', { notes: 'Bring cones', location: 'Field 2' });
  mine.recordStore.receive(theirs.unsent());
  mine.edit(idIn(1), 'thisOne', { title: 'Keepers' }, opened);
  expect(mine.schedule()[0]).toMatchObject({ title: 'Keepers', notes: 'Bring cones', location: 'Field 2' });
});

test('notes that another phone’s "all future" covered are kept as another version, and replaced ones are not', async () => {
  const [first, second] = [await offlinePhone(() => 2e12), await offlinePhone(() => 3e12)];
  first.edit(idIn(3), 'allFuture', { notes: 'Dana drives' });
  second.edit(idIn(2), 'allFuture', { notes: 'Red kit' });
  second.edit(idIn(2), 'allFuture', { notes: 'Blue kit' });
  const recordSet = arriving([...first.unsent(), ...second.unsent()]);
  expect(scheduleIn(recordSet)[2]?.notes).toBe('Blue kit');
  expect(withCoveredNotes(recordSet, 'sam', { seriesId: 'run', date: week(3) })).toMatchObject([
    { notes: 'Dana drives' },
  ]);
});

test.for<[string, Partial<EventValues>]>([
  ['Pick at least one day.', { repeats: true }],
  ['End time must be after start time.', { endTime: '17:00' }],
  ['End date is before the first day that repeats.', { repeats: true, weekdays: [5], endDate: '2027-03-04' }],
])('the form says: %s', ([message, changes]) => {
  const opened = newEvent('sam', 'new', week(1));
  expect(eventForm(opened).safeParse({ ...opened.initial, ...changes }).error?.issues).toMatchObject([{ message }]);
});

const anyAction = fc.record({
  number: fc.integer({ min: 1, max: 12 }),
  scope: fc.constantFrom<Scope>('thisOne', 'allFuture'),
  title: fc.option(fc.constantFrom('A', 'B', 'C'), { freq: 3 }),
});
type Action = { number: number; scope: Scope; title: string | null };

/** Does those of the actions whose date is still there, and returns them. One with no title deletes. */
function act(phone: Awaited<ReturnType<typeof offlinePhone>>, actions: Action[]): Action[] {
  return actions.filter(({ number, scope, title }) => {
    if (!phone.open(idIn(number))) return false;
    if (title) phone.edit(idIn(number), scope, { title });
    else phone.remove(idIn(number), scope);
    return true;
  });
}

test('on one phone, even with a stopped clock, any edits give what a list on paper would', async () => {
  const property = fc.asyncProperty(fc.array(anyAction, { maxLength: 8 }), async (actions) => {
    const phone = await offlinePhone(() => 0);
    let paper = Array.from({ length: 12 }, (_, index) => ({ number: index + 1, title: 'Practice', isOwn: false }));
    for (const { number, scope, title } of act(phone, actions)) {
      paper = paper.flatMap((line) => {
        const isLater = scope === 'allFuture' && line.number > number;
        if (line.number !== number && !isLater) return line;
        if (!title) return [];
        return isLater && line.isOwn ? line : { ...line, title, isOwn: line.isOwn || scope === 'thisOne' };
      });
    }
    expect(phone.schedule()).toMatchObject(paper.map(({ number, title }) => ({ id: idIn(number), title })));
  });
  await fc.assert(property);
});

function* orders<Item>(items: Item[]): Generator<Item[]> {
  if (items.length === 0) yield [];
  for (const item of items) for (const rest of orders(items.filter((other) => other !== item))) yield [item, ...rest];
}

test('two phones’ cancellations and splits agree in every arrival order, with nothing doubled or lost', async () => {
  const anyPhone = fc.tuple(fc.integer({ min: 0, max: 2 }), fc.array(anyAction, { minLength: 1, maxLength: 2 }));
  const property = fc.asyncProperty(fc.tuple(anyPhone, anyPhone), async (plans) => {
    const [done, changes]: [Action[], SyncRecord[]] = [[], []];
    for (const [clock, actions] of plans) {
      const phone = await offlinePhone(() => 2e12 + clock);
      done.push(...act(phone, actions));
      changes.push(...phone.unsent());
    }
    const schedule = scheduleIn(arriving(changes));
    for (const order of orders(changes)) expect(scheduleIn(arriving(order))).toEqual(schedule);

    for (let number = 1; number <= 12; number++) {
      const own = done.filter((action) => action.number === number);
      const mayBeGone = done.some(
        (action) => !action.title && (action.scope === 'allFuture' ? action.number <= number : own.includes(action)),
      );
      const mustBeGone = own.some(({ scope }) => scope === 'thisOne') && own.every(({ title }) => !title);
      const count = schedule.filter(({ id, day }) => id === idIn(number) || day === week(number)).length;
      expect(mustBeGone ? [0] : mayBeGone ? [0, 1] : [1]).toContain(count);
    }
  });
  await fc.assert(property);
});
