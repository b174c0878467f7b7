import { showPhone } from '@cleatbook/domain/contacts';
import { type Day, toDay } from '@cleatbook/domain/days';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { hasStopped } from '@cleatbook/domain/reports/recipients';
import type { ReportSettings } from '@cleatbook/domain/reports/records';
import { getCoachTeam } from '@cleatbook/domain/teams/teams';
import { lightFormat } from 'date-fns/lightFormat';
import { anyDayOn, clock, longWeekday, nearDate } from '@/components/format';

export function formatHour(hour: number): string {
  return clock(`${String(hour).padStart(2, '0')}:00`);
}

/** "Sunday, 6:00 PM" or "Off". */
export function formatTimetable(settings: ReportSettings | undefined): string {
  return settings?.enabled ? `${longWeekday(anyDayOn(settings.weekday))}, ${formatHour(settings.hour)}` : 'Off';
}

/** "Tomorrow, 6:00 PM", by this phone's clock. */
export function formatSendTime(timestamp: string, today: Day): string {
  const time = Date.parse(timestamp);
  return `${nearDate(toDay(time), today)}, ${clock(lightFormat(time, 'HH:mm'))}`;
}

/** Why the coach gets no weekly report, or else the coach's team or address. */
export function describeCoach(recordSet: RecordSet, coach: ActiveRecord<'coachContact'>): string {
  if (hasStopped(coach)) return 'Stopped the weekly reports';
  const address = coach.email ?? (coach.phone && showPhone(coach.phone));
  if (!address) return 'No email or phone yet';
  const team = getCoachTeam(recordSet, coach);
  return team.hasName ? team.name : address;
}
