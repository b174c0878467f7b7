import { showPhone } from '@cleatbook/domain/contacts';
import { type Day, toDay } from '@cleatbook/domain/days';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import type { ReportSettings } from '@cleatbook/domain/reports/records';
import type { Almanac } from '@cleatbook/domain/reports/summary';
import { lightFormat } from 'date-fns/lightFormat';
import { anyDayOn, clock, fullDate, longWeekday, monthDay, nearDate } from '@/components/format';

export const almanac: Almanac = { monthDay, fullDate, toDay };

export function hourName(hour: number): string {
  return clock(`${String(hour).padStart(2, '0')}:00`);
}

/** "Every Sunday at 6:00 PM" */
export function weeklyLine({ weekday, hour }: ReportSettings): string {
  return `Every ${longWeekday(anyDayOn(weekday))} at ${hourName(hour)}`;
}

/** "Tomorrow, 6:00 PM", by this phone's clock. */
export function momentLine(instant: string, today: Day): string {
  const moment = Date.parse(instant);
  return `${nearDate(toDay(moment), today)}, ${clock(lightFormat(moment, 'HH:mm'))}`;
}

export function addressLine({ email, phone }: ActiveRecord<'coachContact'>): string {
  return [email, phone && showPhone(phone)].filter(Boolean).join('\n') || 'No email or phone yet';
}

export function stoppedLine({ emailStopped, phoneStopped }: ActiveRecord<'coachContact'>): string | undefined {
  if (!emailStopped && !phoneStopped) return undefined;
  return `Stopped the weekly ${emailStopped && phoneStopped ? 'reports' : emailStopped ? 'emails' : 'texts'}`;
}
