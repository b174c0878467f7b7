import { CALENDAR_BYTE_LIMIT } from '@cleatbook/domain/calendars/calls';
import { type AxiosError, create } from 'axios';
import {
  type RequestFilteringAgentOptions,
  RequestFilteringHttpAgent,
  RequestFilteringHttpsAgent,
} from 'request-filtering-agent';
import { decodeCalendar } from './decoding';
import { type CalendarErrorCode, createCalendarError } from './errors';

/** Office 365 is reported to answer 500 to a user agent that names no current browser. */
const USER_AGENT =
  'Mozilla/5.0 (X11; Linux x86_64) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Safari/537.36 Cleatbook';

/** Where feeds may be fetched from, and for how long. With nothing set: public addresses only, for 15 seconds. */
export interface FeedPolicy extends RequestFilteringAgentOptions {
  timeLimitMs?: number;
  /** For working out what was fetched. */
  readLimitMs?: number;
}

function getErrorCode({ code, message, response }: AxiosError): CalendarErrorCode {
  const status = response?.status;
  if (status === 401 || status === 403) return 'needsLogin';
  if (status === 404 || status === 410) return 'linkGone';
  if (code === 'ERR_CANCELED') return 'feedSlow';
  if (message.includes('maxContentLength')) return 'calendarTooLarge';
  return message.includes('is not allowed') ? 'notPublic' : 'feedUnreachable';
}

export function createFeedFetcher({ timeLimitMs = 15_000, ...addresses }: FeedPolicy = {}): (
  url: string,
) => Promise<string> {
  // The agents check the address of every connection, after its name is resolved and on each redirect.
  const http = create({
    httpAgent: new RequestFilteringHttpAgent(addresses),
    httpsAgent: new RequestFilteringHttpsAgent(addresses),
    // Through a proxy, the only address that they saw would be the proxy's.
    proxy: false,
    maxRedirects: 5,
    maxContentLength: CALENDAR_BYTE_LIMIT,
    responseType: 'arraybuffer',
    headers: { Accept: 'text/calendar, */*;q=0.5', 'User-Agent': USER_AGENT },
  });
  return (url) =>
    http.get<Buffer>(url, { signal: AbortSignal.timeout(timeLimitMs) }).then(
      ({ data, headers }) => decodeCalendar(data, String(headers['content-type'])),
      (error: AxiosError) => Promise.reject(createCalendarError(getErrorCode(error))),
    );
}
