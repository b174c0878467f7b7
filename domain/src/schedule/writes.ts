import { type Day, shiftDay } from '../days';
import type { RecordSet } from '../records/record-set';
import type { Fields, ActiveRecord, SyncRecord } from '../records/registry';
import { allowUnknownValues } from '../records/unknown-values';
import { isSame } from '../sync/equality';
import { type EventValues, hasSamePattern, type OpenedEvent, repeatsAtAll, weekdayOf } from './event-form';
import { eventDetails } from './records';
import { governing, lastDayOf, type Slot, slotId } from './series';

export type Scope = 'thisOne' | 'allFuture';

/** One record to save, or, without `changes`, to delete. Segments must be saved in order: each outranks the last. */
export interface Write {
  recordType: 'event' | 'eventSeries';
  id: string;
  changes?: Partial<Fields<'event'> | Fields<'eventSeries'>>;
  defaults?: Fields<'event'>;
  seen?: ActiveRecord<'event'>;
  origin?: SyncRecord;
}

function getEventDetails(
  { athleteId, initial, slot }: OpenedEvent,
  values: EventValues,
): Omit<Fields<'event'>, 'start' | 'end'> {
  const { opponent, homeAway, location, notes, reminderMinutes } = values;
  const isGame = values.type === 'game';
  return {
    ...allowUnknownValues(eventDetails, initial).parse(values),
    athleteId,
    seriesId: slot?.seriesId ?? null,
    location: location ?? null,
    notes: notes ?? null,
    reminderMinutes: reminderMinutes ?? null,
    opponent: (isGame && opponent) || null,
    homeAway: (isGame && homeAway) || null,
  };
}

/** Only what the user changed counts as a change, so that what arrived while the form was open stands. */
function eventWrite(opened: OpenedEvent, values: EventValues, more?: Partial<Fields<'event'>>): Write {
  const getEventFields = (of: EventValues): Fields<'event'> => ({
    ...getEventDetails(opened, of),
    start: `${of.date}T${of.allDay ? '00:00' : of.startTime}`,
    end: `${of.date}T${of.allDay ? '23:59' : of.endTime}`,
  });
  const before: Record<string, unknown> = getEventFields(opened.initial);
  const defaults = { ...getEventFields(values), ...more };
  if (opened.isNew) return { recordType: 'event', id: opened.id, changes: defaults };
  const changes = Object.fromEntries(Object.entries(defaults).filter(([field, now]) => !isSame(now, before[field])));
  return { recordType: 'event', id: opened.id, changes, defaults, seen: opened.seen, origin: opened.origin };
}

function segmentWrite(opened: OpenedEvent, id: string, values: EventValues, isEnding?: true): Write {
  const { date: startDate, startTime, endTime, weekdays, endDate } = values;
  const pattern = { startDate, startTime, endTime, weekdays, endDate, isEnding, notesSeen: opened.notesSeen };
  return {
    recordType: 'eventSeries',
    id,
    changes: { ...getEventDetails(opened, values), ...pattern },
    origin: opened.origin,
  };
}

function endingWrite(opened: OpenedEvent, id: string, date: Day): Write {
  return segmentWrite(opened, id, { ...opened.initial, date, allDay: true, notes: null }, true);
}

/** Moving a Tuesday to a Wednesday for all future moves every Tuesday, unless the user picked the days too. */
function withMovedWeekday({ initial }: OpenedEvent, slot: Slot, values: EventValues): EventValues {
  const { date, weekdays } = values;
  if (date === initial.date || !isSame(weekdays, initial.weekdays) || weekdays.includes(weekdayOf(date))) return values;
  const kept = weekdays.filter((weekday) => weekday !== weekdayOf(slot.date));
  return { ...values, weekdays: [...kept, weekdayOf(date)].sort() };
}

function splitWrites(
  recordSet: RecordSet,
  opened: OpenedEvent,
  slot: Slot,
  typed: EventValues,
  newId: () => string,
): Write[] {
  const { id, athleteId, initial } = opened;
  const values = withMovedWeekday(opened, slot, typed);
  const isMoved = values.date !== initial.date;
  const from = isMoved ? values.date : slot.date;
  // The new segment outranks every other, so it has to carry the run's end, or deleted weeks would come back.
  const endDate = isSame(values.endDate, initial.endDate)
    ? lastDayOf(recordSet, athleteId, slot.seriesId)
    : values.endDate;
  const writes = from > slot.date ? [endingWrite(opened, newId(), slot.date)] : [];
  const origin = governing(recordSet, athleteId, slot);
  writes.push(segmentWrite({ ...opened, origin }, newId(), { ...values, date: from, endDate }));
  if (!recordSet.get('event', id)) return writes;

  const staysOn = values.weekdays.includes(weekdayOf(slot.date)) || (!isMoved && hasSamePattern(values, initial));
  const own = { ...values, date: isMoved ? slot.date : values.date };
  return [...writes, staysOn ? eventWrite(opened, own) : { recordType: 'event', id }];
}

/** What the user can mean by saving one date of a series. */
export function scopesFor(opened: OpenedEvent, slot: Slot, values: EventValues): Scope[] {
  if (!hasSamePattern(values, opened.initial)) return ['allFuture'];
  return repeatsAtAll(withMovedWeekday(opened, slot, values)) ? ['thisOne', 'allFuture'] : ['thisOne'];
}

export function writesToSave(
  recordSet: RecordSet,
  opened: OpenedEvent,
  values: EventValues,
  scope: Scope,
  newId: () => string,
): Write[] {
  const { id, slot } = opened;
  if (slot ? scope === 'thisOne' : !values.repeats) return [eventWrite(opened, values)];
  if (slot) {
    return values.repeats
      ? splitWrites(recordSet, opened, slot, values, newId)
      : [eventWrite(opened, values), endingWrite(opened, newId(), shiftDay(slot.date, 1))];
  }
  const series = segmentWrite(opened, id, values);
  if (opened.isNew) return [series];
  // The event stays, in place of the first date, because a workout or a review may hold its id.
  const firstDate = slotId({ seriesId: id, date: values.date });
  return [series, eventWrite(opened, values, { seriesId: id }), { recordType: 'event', id: firstDate }];
}

export function writesToDelete(opened: OpenedEvent, scope: Scope, newId: () => string): Write[] {
  const { id, slot } = opened;
  if (slot && scope === 'allFuture') return [endingWrite(opened, newId(), slot.date)];
  const deletion: Write = { recordType: 'event', id };
  // A date of a series first gets a record of its own, so that there is content to list and restore.
  return slot && !opened.seen ? [eventWrite(opened, opened.initial), deletion] : [deletion];
}
