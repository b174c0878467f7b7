import type { Day } from '@cleatbook/domain/days';
import type { TimeOff } from '@cleatbook/domain/time-off/time-off';
import { shortDate } from '@/components/format';

export const REASON_OPTIONS: { value: TimeOff['reason']; title: string }[] = [
  { value: 'injury', title: 'Injury' },
  { value: 'illness', title: 'Illness' },
  { value: 'away', title: 'Away' },
];

function formatDates({ startDate, endDate }: TimeOff, today: Day): string {
  const start = shortDate(startDate, today);
  if (!endDate) return `${startDate > today ? 'from' : 'since'} ${start}`;
  return endDate === startDate ? start : `${start} to ${shortDate(endDate, today)}`;
}

/** Returns "Injury, since Mar 3" or "Away, Mar 20 to Mar 27". */
export function formatTimeOff(entry: TimeOff, today: Day): string {
  const reason = REASON_OPTIONS.find(({ value }) => value === entry.reason)?.title ?? 'Out';
  return `${reason}, ${formatDates(entry, today)}`;
}
