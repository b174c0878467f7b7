import { CALENDAR_TOO_LARGE, EMPTY_CALENDAR } from '@cleatbook/domain/calendars/calls';
import { FEED_LIMIT } from '@cleatbook/domain/calendars/records';
import { OVER_QUOTA_MESSAGE } from '../db/quota';
import { HttpError } from '../http/errors';

export const OCCURRENCE_LIMIT = 10_000;

const USE_FILE = 'You can also download the calendar and add it as a file.';

const MESSAGES = {
  webPage:
    'That is a web page, not a calendar. In the club’s app or site, look for Subscribe, Sync or Export, and copy that link.',
  needsLogin: `That link asks for a login. In the club’s app or site, look for Subscribe, Sync or Export, and copy that link. ${USE_FILE}`,
  notCalendar: 'That is not a calendar. Use an iCalendar link or an .ics file.',
  damagedCalendar: 'That calendar is damaged or cut short, so it can’t be read.',
  emptyCalendar: EMPTY_CALENDAR,
  calendarTooLarge: CALENDAR_TOO_LARGE,
  tooManyEvents: `That calendar has too many events. The limit is ${OCCURRENCE_LIMIT.toLocaleString('en-US')}.`,
  repeatsTooOften: 'That calendar has a rule that repeats every hour, minute or second, so it can’t be used.',
  tooIntricate: 'That calendar’s repeat rules take too long to work out.',
  notPublic: 'That link does not lead to a public address on the internet.',
  linkGone: `There is no calendar at that link, or it is not public. Ask the club for a new one. ${USE_FILE}`,
  feedSlow: 'The club’s site took too long to answer. Try again later.',
  feedUnreachable: `Can’t reach the club’s site. Check the link, or try again later. ${USE_FILE}`,
  severalCalendars: 'That Google link shows several calendars. Use the link of one calendar at a time.',
  wrongEncoding:
    'That calendar’s text encoding is not UTF-8, so some of its letters can’t be read. Ask the club for a UTF-8 copy.',
  tooManyCalendars: `An athlete can have up to ${FEED_LIMIT} calendars. Remove one first.`,
  tooManyClubEvents: 'This athlete’s calendars have more events than the server keeps. Remove a calendar first.',
  overQuota: OVER_QUOTA_MESSAGE,
  noLink: 'That calendar came from a file. Add a newer file to update it.',
};

export type CalendarErrorCode = keyof typeof MESSAGES;

/** The wording is fixed, so that neither a link nor anything that a site answered can get into it. */
export function createCalendarError(code: CalendarErrorCode): HttpError {
  return new HttpError(422, code, MESSAGES[code]);
}

export function createCalendarNotFoundError(): HttpError {
  return new HttpError(404, 'notFound', 'That calendar has been removed.');
}
