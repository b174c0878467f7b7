import { shiftDay, weekStart } from '@cleatbook/domain/days';
import type { Scope } from '@cleatbook/domain/schedule/writes';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { type OfflinePhone, PRACTICE, startPhone, syncPhones, TODAY } from './offline-phone';

// The oracle is a plain list of dates. An edit writes its values into the lines that its author selected on their own
// copy of the list, and a sync replays both phones' edits in the order they were made.

const WEEK_COUNT = 6;
const END_DATE = shiftDay(TODAY, WEEK_COUNT * 7 - 1);

interface Line {
  id: string;
  /** The day that the series gives it. */
  seriesDay: string;
  isDeleted: boolean;
  seriesValues: Record<string, unknown>;
  /** Each edit makes a new entry, so an entry's identity tells whether a phone has seen it. */
  ownValues: Record<string, { value: unknown }>;
}
type ListEdit = (line: Line) => Line;

const INITIAL_LIST = Array.from({ length: WEEK_COUNT }, (_, week) =>
  [1, 3].map((day) => shiftDay(TODAY, week * 7 + day)),
)
  .flat()
  .map((day): Line => ({
    id: `practice:${day}`,
    seriesDay: day,
    isDeleted: false,
    seriesValues: { title: 'Practice', location: 'Oak Park', startTime: '17:00', endTime: '18:30' },
    ownValues: {},
  }));

const getWeekday = (day: string) => new Date(day).getUTCDay();
const getValues = ({ seriesValues, seriesDay, ownValues }: Line): Record<string, unknown> => ({
  ...seriesValues,
  date: seriesDay,
  ...Object.fromEntries(Object.entries(ownValues).map(([field, { value }]) => [field, value])),
});
const getDay = (line: Line) => getValues(line).date as string;
const replay = (edits: ListEdit[]) => edits.reduce((list, edit) => list.map(edit), INITIAL_LIST);

function setOwnValues(values: object): ListEdit {
  const entries = Object.fromEntries(
    Object.entries<unknown>({ ...values }).map(([field, value]) => [field, { value }]),
  );
  return (line) => ({ ...line, ownValues: { ...line.ownValues, ...entries } });
}

/** "All future" also replaces the own values of `fields` that its author saw on `target`. */
function dropSeenValues(line: Line, target: Line, fields: string[]): Line['ownValues'] {
  return Object.fromEntries(
    Object.entries(line.ownValues).filter(
      ([field, entry]) => !fields.includes(field) || entry !== target.ownValues[field],
    ),
  );
}

const anyValues = fc.oneof(
  fc.record({ title: fc.constantFrom('Practice', 'Keepers', 'Futsal') }),
  fc.record({ location: fc.constantFrom('Oak Park', 'Gym', null) }),
  fc.record({ notes: fc.constantFrom('Red kit', 'Dana drives', null) }),
  fc.record({ reminderMinutes: fc.constantFrom(30, 60, null) }),
  fc.constantFrom({ startTime: '17:00', endTime: '18:30' }, { startTime: '19:00', endTime: '20:00' }),
);
const anyOperation = fc.record({
  phoneIndex: fc.constantFrom(0, 1),
  lineIndex: fc.nat(),
  scope: fc.constantFrom<Scope>('thisOne', 'allFuture'),
  kind: fc.constantFrom('change', 'change', 'change', 'change', 'move', 'move', 'delete', 'sync'),
  values: anyValues,
  daysAfterMonday: fc.nat(6),
  weekShift: fc.integer({ min: -2, max: 2 }),
});
type Operation = typeof anyOperation extends fc.Arbitrary<infer Value> ? Value : never;

/** Performs `operation` on the phone, and returns the same edit for the list. Returns nothing if it is not possible. */
function perform(
  phone: OfflinePhone,
  list: Line[],
  usedWeekdays: Map<number, number>,
  operation: Operation,
): ListEdit | undefined {
  const { scope, kind, values } = operation;
  const visibleLines = list.filter(({ isDeleted }) => !isDeleted);
  const target = visibleLines[operation.lineIndex % visibleLines.length];
  if (!target) return undefined;
  const isSelected = (line: Line) => line.id === target.id || (scope === 'allFuture' && getDay(line) >= getDay(target));
  const selectedIds = list.filter(isSelected).map(({ id }) => id);
  const editSelected = (edit: ListEdit) => (line: Line) => (selectedIds.includes(line.id) ? edit(line) : line);

  if (kind === 'delete') {
    phone.remove(target.id, scope);
    return editSelected((line) => ({ ...line, isDeleted: true }));
  }
  if (kind === 'change') {
    const visibleValues = getValues(target);
    if (Object.entries(values).some(([field, value]) => value === (visibleValues[field] ?? null))) return undefined;
    phone.edit(target.id, scope, values);
    if (scope === 'thisOne') return editSelected(setOwnValues(values));
    return editSelected((line) => ({
      ...line,
      seriesValues: { ...line.seriesValues, ...values },
      ownValues: dropSeenValues(line, target, Object.keys(values)),
    }));
  }

  const getMovedDay = (line: Line) => shiftDay(weekStart(line.seriesDay), operation.daysAfterMonday);
  const getOriginalWeekday = (line: Line) => getWeekday(line.id.slice(-10));
  const date = shiftDay(getMovedDay(target), scope === 'thisOne' ? operation.weekShift * 7 : 0);
  if (date === getDay(target)) return undefined;
  if (scope === 'thisOne') {
    phone.edit(target.id, scope, { date });
    return editSelected(setOwnValues({ date }));
  }
  if (weekStart(date) !== weekStart(getDay(target))) return undefined;
  // Two weekdays that land on one day show as one, which a plain list does not model.
  const originalWeekday = getOriginalWeekday(target);
  if (date === target.seriesDay || (usedWeekdays.get(getWeekday(date)) ?? originalWeekday) !== originalWeekday)
    return undefined;
  usedWeekdays.set(getWeekday(date), originalWeekday);
  phone.edit(target.id, scope, { date });
  return editSelected((line) =>
    getOriginalWeekday(line) === originalWeekday
      ? { ...line, seriesDay: getMovedDay(line), ownValues: dropSeenValues(line, target, ['date']) }
      : line,
  );
}

function expectSchedule(phone: OfflinePhone, list: Line[]) {
  const expected = list
    .filter(({ isDeleted }) => !isDeleted)
    .map((line) => {
      const { title, location, notes, reminderMinutes, startTime, endTime } = getValues(line);
      return [line.id, getDay(line), startTime, endTime, title, location, notes, reminderMinutes].join('|');
    });
  const actual = phone
    .listSchedule('2027-12-31')
    .map(({ id, day, start, end, title, location, notes, reminderMinutes }) =>
      [id, day, start.slice(11), end.slice(11), title, location, notes, reminderMinutes].join('|'),
    );
  expect(actual.sort()).toEqual(expected.sort());
}

test('random edits from two phones change no field that nobody touched', async () => {
  const property = fc.asyncProperty(
    fc.array(anyOperation, { minLength: 4, maxLength: 20, size: 'max' }),
    async (operations) => {
      const series = [{ ...PRACTICE, endDate: END_DATE }];
      const phones = [await startPhone(series), await startPhone(series)];
      const usedWeekdays = new Map([2, 4].map((weekday) => [weekday, weekday]));
      const allEdits: ListEdit[] = [];
      let knownEdits: ListEdit[][] = [[], []];
      for (const operation of [...operations, { ...operations[0]!, kind: 'sync' as const }]) {
        if (operation.kind === 'sync') {
          syncPhones(...phones);
          knownEdits = [[...allEdits], [...allEdits]];
        } else {
          const edits = knownEdits[operation.phoneIndex]!;
          const edit = perform(phones[operation.phoneIndex]!, replay(edits), usedWeekdays, operation);
          if (edit) for (const list of [edits, allEdits]) list.push(edit);
        }
        phones.forEach((phone, index) => expectSchedule(phone, replay(knownEdits[index]!)));
      }
    },
  );
  await fc.assert(property, { seed: 21, numRuns: 100 });
});
