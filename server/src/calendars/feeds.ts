import type { CalendarOutcome } from '@cleatbook/domain/calendars/calls';
import { shiftDay } from '@cleatbook/domain/days';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { readRecordSet } from '../db/read-records';
import { feedLinks } from '../db/tables/calendars';
import { HttpError } from '../http/errors';
import { toLocalTime } from '../lib/time-zones';
import { createWorkerPool, WorkerLimitError } from '../lib/worker-pool';
import type { ReadReply, ReadRequest } from './calendar-worker';
import { createCalendarError } from './errors';
import { createFeedFetcher, type FeedPolicy } from './fetching';
import type { Range } from './reader';
import { type DatedReading, storeReading } from './storing';
import { isoOf } from './times';

const DAYS_BACK = 365;
const DAYS_AHEAD = 730;
const READ_LIMIT_MS = 10_000;
const PAUSE_MS = 10 * 60_000;

const readerPool = createWorkerPool<ReadRequest, ReadReply>('calendar-worker', import.meta.url, {
  maxOldGenerationSizeMb: 256,
});

type Source = { url?: string; text?: string };

export interface CalendarContext extends Context {
  feedPolicy?: FeedPolicy;
}

export interface Feeds {
  read(familyId: string, source: Source, range?: Partial<Range>): Promise<DatedReading>;
  /** As `read`, but a calendar with nothing in it is refused, so that it can delete nothing. */
  readToStore(familyId: string, source: Source): Promise<DatedReading>;
  /** A failure is stored as the calendar's `lastError`, and thrown. */
  refresh(familyId: string, feedId: string): Promise<CalendarOutcome>;
}

const noSuchCalendar = (): HttpError => new HttpError(404, 'notFound', 'That calendar has been removed.');

export function createFeeds(context: CalendarContext): Feeds {
  const { db, pool } = context;
  const fetchFeed = createFeedFetcher(context.feedPolicy);
  /** Calendars are read in turns, so a family whose calendar ran out the clock cannot do so again at once. */
  const pausedUntil = new Map<string, number>();

  const read: Feeds['read'] = async (familyId, { url, text = '' }, range = {}) => {
    const family = (await readRecordSet(pool, familyId, ['family'])).get('family', familyId);
    const timeZone = family?.timeZone ?? 'UTC';
    const calendar = url ? await fetchFeed(url) : text;
    const now = context.now();
    const today = isoOf(toLocalTime(timeZone, now)).slice(0, 10);
    const { from = shiftDay(today, -DAYS_BACK), to = shiftDay(today, DAYS_AHEAD) } = range;
    const request = (): ReadRequest => {
      if (now < (pausedUntil.get(familyId) ?? 0))
        throw new HttpError(429, 'tooMany', 'The last calendar took too long to read. Try again in 10 minutes.');
      return [calendar, { from, to, timeZone }];
    };
    const reply = await readerPool
      .run(request, context.feedPolicy?.readLimitMs ?? READ_LIMIT_MS)
      .catch((error: unknown): ReadReply => {
        if (!(error instanceof WorkerLimitError)) throw error;
        pausedUntil.set(familyId, now + PAUSE_MS);
        return 'tooIntricate';
      });
    if (typeof reply === 'string') throw createCalendarError(reply);
    return { ...reply, now, timeZone };
  };

  const readToStore: Feeds['readToStore'] = async (familyId, source) => {
    const reading = await read(familyId, source);
    if (reading.events.length > 0) return reading;
    throw createCalendarError(reading.unreadable.length > 0 ? 'damagedCalendar' : 'emptyCalendar');
  };

  const refresh: Feeds['refresh'] = async (familyId, feedId) => {
    const [link] = await db
      .select({ url: feedLinks.url })
      .from(feedLinks)
      .where(and(eq(feedLinks.familyId, familyId), eq(feedLinks.feedId, feedId)));
    try {
      const reading = link && (await readToStore(familyId, link));
      return await context.write(familyId, async (write) => {
        const feed = await write.get('calendarFeed', feedId);
        if (!feed) throw noSuchCalendar();
        if (!reading) throw createCalendarError('noLink');
        return storeReading(write, feed, reading, context.limits);
      });
    } catch (error) {
      if (link && error instanceof HttpError) {
        const lastError = error.message;
        await context.write(familyId, (write) => write.setServerFields('calendarFeed', feedId, { lastError }));
      }
      throw error;
    }
  };

  return { read, readToStore, refresh };
}
