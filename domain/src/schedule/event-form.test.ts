import { expect, test } from 'vitest';
import { createEventSchema, type EventValues, openNewEvent } from './event-form';

test.for<[string, Partial<EventValues>]>([
  ['Pick at least one day.', { repeats: true }],
  ['End time must be after start time.', { endTime: '17:00' }],
  ['End date is before the first day that repeats.', { repeats: true, weekdays: [5], endDate: '2027-03-04' }],
])('the form says: %s', ([message, changes]) => {
  const opened = openNewEvent('sam', 'new', '2027-03-02');
  const { error } = createEventSchema(opened).safeParse({ ...opened.initial, ...changes });
  expect(error?.issues).toMatchObject([{ message }]);
});
