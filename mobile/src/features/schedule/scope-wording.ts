import { type EventValues, hasSamePattern, type OpenedEvent } from '@cleatbook/domain/schedule/event-form';
import { getTargetWeekdays, isRestart } from '@cleatbook/domain/schedule/weekday-changes';
import { anyDayOn, longWeekday, monthDay } from '@/components/format';

/** Says what "All future" would do, so that nobody finds out afterwards. */
export function describeFutureChange({ initial, seriesDate }: OpenedEvent, values: EventValues): string {
  if (!values.repeats) return 'Repeat is off. This one stays, and all that come after it are deleted.';
  if (seriesDate && isRestart(seriesDate, initial, values)) {
    const date = monthDay(values.date);
    return values.date > initial.date
      ? `All future skips every date until ${date}.`
      : `All future starts repeating on ${date}.`;
  }
  if (!hasSamePattern(initial, values))
    return 'You changed how it repeats. That changes this one and all that come after it.';
  const weekdays = seriesDate ? getTargetWeekdays(seriesDate, initial, values) : values.weekdays;
  const movedWeekday = initial.weekdays.find((weekday) => !weekdays.includes(weekday));
  if (movedWeekday === undefined) return 'Change only this one, or this one and all that come after it?';
  return `All future moves every ${longWeekday(anyDayOn(movedWeekday))} to ${longWeekday(values.date)}.`;
}
