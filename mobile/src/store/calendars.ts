import {
  CALENDAR_BYTE_LIMIT,
  CALENDAR_TOO_LARGE,
  type CalendarOutcome,
  calendarOutcome,
  type CalendarPreview,
  calendarPreview,
  type CalendarSource,
  clubEvent,
  type NewCalendar,
} from '@cleatbook/domain/calendars/calls';
import { mapInSteps } from '@cleatbook/domain/tasks';
import { z } from 'zod';
import type { PickedFile } from '@/services/sharing';
import { UserFacingError } from '@/services/user-facing-error';
import { runSliced } from './run-sliced';
import type { Session } from './session';
import { SYNC_ENABLED } from './settings/sync';

/** The server may wait on the club's site, and a large file has to get through on a weak signal. */
const LONG_TIMEOUT = { timeout: 60_000 };

function requireHttp({ settings, http }: Session): Session['http'] {
  if (!settings.get(SYNC_ENABLED)) throw new UserFacingError('Club calendars need cloud sync. Turn it on in Settings.');
  return http;
}

export async function readCalendarFile(file: PickedFile): Promise<CalendarSource> {
  if (file.bytes > CALENDAR_BYTE_LIMIT) throw new UserFacingError(CALENDAR_TOO_LARGE);
  try {
    return { text: await file.readText() };
  } catch (cause) {
    throw new UserFacingError('That file can’t be read. Use an .ics file saved as UTF-8.', { cause });
  }
}

export async function previewCalendar(
  session: Session,
  athleteId: string,
  source: CalendarSource,
): Promise<CalendarPreview> {
  const http = requireHttp(session);
  const config = { ...LONG_TIMEOUT, params: { athleteId } };
  const { data } = await ('url' in source
    ? http.post('/calendars/preview-link', source, config)
    : http.post('/calendars/preview', source.text, { ...config, headers: { 'Content-Type': 'text/calendar' } }));
  const preview = calendarPreview.extend({ events: z.array(z.unknown()) }).parse(data);
  return { ...preview, events: await runSliced(mapInSteps(preview.events, (event) => clubEvent.parse(event))) };
}

export async function addCalendar(session: Session, calendar: NewCalendar): Promise<CalendarOutcome> {
  return calendarOutcome.parse((await requireHttp(session).post('/calendars', calendar, LONG_TIMEOUT)).data);
}

export async function refreshCalendar(session: Session, id: string): Promise<CalendarOutcome> {
  return calendarOutcome.parse((await requireHttp(session).post(`/calendars/${id}/refresh`, {}, LONG_TIMEOUT)).data);
}
