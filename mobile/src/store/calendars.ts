import {
  CALENDAR_BYTE_LIMIT,
  CALENDAR_TOO_LARGE,
  type CalendarOutcome,
  calendarOutcome,
  type CalendarPreview,
  calendarPreview,
  type CalendarSource,
} from '@cleatbook/domain/calendars/calls';
import type { Fields } from '@cleatbook/domain/records/registry';
import type { PickedFile } from '@/services/sharing';
import { UserFacingError } from '@/services/user-facing-error';
import type { Session } from './session';
import { SYNC_ENABLED } from './settings/sync';

/** The server may wait on the club's site, and a large file has to get through on a weak signal. */
const LONG_TIMEOUT = { timeout: 60_000 };

function requireHttp({ settings, http }: Session): Session['http'] {
  if (!settings.get(SYNC_ENABLED)) throw new UserFacingError('Club calendars need cloud sync. Turn it on in Settings.');
  return http;
}

export async function sourceIn(file: PickedFile): Promise<CalendarSource> {
  if (file.bytes > CALENDAR_BYTE_LIMIT) throw new UserFacingError(CALENDAR_TOO_LARGE);
  return { text: await file.readText() };
}

export async function previewCalendar(session: Session, source: CalendarSource): Promise<CalendarPreview> {
  const http = requireHttp(session);
  const { data } = await ('url' in source
    ? http.post('/calendars/preview-link', source, LONG_TIMEOUT)
    : http.post('/calendars/preview', source.text, { ...LONG_TIMEOUT, headers: { 'Content-Type': 'text/calendar' } }));
  return calendarPreview.parse(data);
}

export async function addCalendar(
  session: Session,
  fields: Fields<'calendarFeed'>,
  source: CalendarSource,
): Promise<CalendarOutcome> {
  return calendarOutcome.parse(
    (await requireHttp(session).post('/calendars', { ...fields, ...source }, LONG_TIMEOUT)).data,
  );
}

export async function refreshCalendar(session: Session, id: string): Promise<CalendarOutcome> {
  return calendarOutcome.parse((await requireHttp(session).post(`/calendars/${id}/refresh`, {}, LONG_TIMEOUT)).data);
}
