import { type Day, shiftDay } from '@cleatbook/domain/days';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { findNextWeekday } from '@cleatbook/domain/schedule/recurrence';
import { CALENDAR, CALENDAR_ID, HALL_NAME } from './calendars';
import type { SampleFamily } from './family';
import { sendRequest } from './requests';

/** Tuesday. */
const CLINIC_WEEKDAY = 2;

type ClubEvent = Pick<ActiveRecord<'feedEvent'>, 'id' | 'title' | 'start' | 'end' | 'description' | 'cancelled'>;

function formatCalendar(events: ClubEvent[]): string {
  const formatTime = (time: string): string => `${time.replace(/[-:]/g, '')}00`;
  const lines = events.flatMap(({ id, title, start, end, description, cancelled }) => [
    'BEGIN:VEVENT',
    `UID:${id}`,
    `DTSTART:${formatTime(start)}`,
    `DTEND:${formatTime(end)}`,
    `SUMMARY:${title}`,
    `LOCATION:${HALL_NAME}`,
    `DESCRIPTION:${description ?? ''}`,
    `STATUS:${cancelled ? 'CANCELLED' : 'CONFIRMED'}`,
    'END:VEVENT',
  ]);
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...lines, 'END:VCALENDAR', ''].join('\r\n');
}

function createClinic(date: Day, hour: number): ClubEvent {
  const times = { start: `${date}T${hour}:00`, end: `${date}T${hour}:45` };
  return { ...times, id: `clinic-${date}`, title: 'Keeper clinic', cancelled: false };
}

/** Imports the indoor league's file with two clinics, and then a newer file in which one moved and one is cancelled. */
export async function importClubCalendar(url: string, { records, token }: SampleFamily, today: Day): Promise<void> {
  const games = records.filter(({ recordType }) => recordType === 'feedEvent') as ActiveRecord<'feedEvent'>[];
  const firstDate = findNextWeekday(shiftDay(today, 1), CLINIC_WEEKDAY);
  const secondClinic = createClinic(shiftDay(firstDate, 7), 16);
  const clinicVersions = [
    [createClinic(firstDate, 16), secondClinic],
    [createClinic(firstDate, 17), { ...secondClinic, cancelled: true }],
  ];
  for (const clinics of clinicVersions) {
    const text = formatCalendar([...games, ...clinics]);
    await sendRequest('POST', `${url}/calendars`, { ...CALENDAR, replaceId: CALENDAR_ID, text }, token);
  }
}
