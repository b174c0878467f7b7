import { feedLink } from '@cleatbook/domain/calendars/calls';
import { createCalendarError } from './errors';

const GOOGLE_HOST = /^(calendar\.|www\.)?google\.com$/;
/** Holidays, birthdays and the like, which an embedded calendar often shows beside the team's. */
const BUILT_IN_CALENDAR = /@group\.v\.calendar\.google\.com$/;

/** Google writes a calendar's id, or the link of another site's feed, either plainly or in base64. */
function decodeCalendarId(value: string): string {
  return /[@:]/.test(value) ? value : Buffer.from(value.replaceAll(' ', '+'), 'base64').toString();
}

/** Turns a Google Calendar page's link (`embed?src=` or `?cid=`) into its feed's. Any other is returned unchanged. */
export function resolveFeedUrl(url: string): string {
  const { hostname, pathname, searchParams } = new URL(url);
  if (!GOOGLE_HOST.test(hostname) || pathname.endsWith('.ics')) return url;
  const ids = [...new Set([...searchParams.getAll('src'), ...searchParams.getAll('cid')].map(decodeCalendarId))];
  const teamIds = ids.filter((id) => !BUILT_IN_CALENDAR.test(id));
  if (teamIds.length > 1) throw createCalendarError('severalCalendars');
  const id = teamIds[0] ?? ids[0] ?? '';
  if (id.includes('://')) return feedLink.safeParse(id).data ?? url;
  return id.includes('@')
    ? `https://calendar.google.com/calendar/ical/${encodeURIComponent(id)}/public/basic.ics`
    : url;
}
