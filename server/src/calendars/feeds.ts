import type { CalendarOutcome } from '@cleatbook/domain/calendars/calls';
import { shiftDay } from '@cleatbook/domain/days';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { readRecordSet } from '../db/read-records';
import { calendarFeeds, feedLinks } from '../db/tables/calendars';
import { HttpError } from '../http/errors';
import { createWorkerPool, WorkerLimitError } from '../lib/worker-pool';
import type { ReadReply, ReadRequest } from './calendar-worker';
import { createFamilyClock } from './clock';
import { createCalendarError, createCalendarNotFoundError } from './errors';
import { createFeedFetcher, type FeedPolicy } from './fetching';
import type { ReadOptions } from './reader';
import { applyScheduleAnswers, type DatedReading, storeReading } from './storing';

const DAYS_BACK = 365;
const DAYS_AHEAD = 730;
const READ_LIMIT_MS = 10_000;
const PAUSE_MS = 10 * 60_000;

const readerPool = createWorkerPool<ReadRequest, ReadReply>('calendar-worker', import.meta.url, {
  maxOldGenerationSizeMb: 256,
});

type Source = { url?: string; text?: string } & Pick<ReadOptions, 'teamName'>;

export interface CalendarContext extends Context {
  feedPolicy?: FeedPolicy;
}

export interface Feeds {
  read(familyId: string, source: Source, range?: Partial<Pick<ReadOptions, 'from' | 'to'>>): Promise<DatedReading>;
  /** As `read`, but a calendar with nothing in it is refused, so that it can delete nothing. */
  readToStore(familyId: string, source: Source): Promise<DatedReading>;
  /** A failure is stored as the calendar's `lastError`, and thrown. */
  refresh(familyId: string, feedId: string): Promise<CalendarOutcome>;
}

export function createFeeds(context: CalendarContext): Feeds {
  const { db, pool } = context;
  const fetchFeed = createFeedFetcher(context.feedPolicy);
  /** Calendars are read in turns, so a family whose calendar ran out the clock cannot do so again at once. */
  const pausedUntil = new Map<string, number>();

  const read: Feeds['read'] = async (familyId, { url, text = '', teamName }, range = {}) => {
    const family = (await readRecordSet(pool, familyId, ['family'])).get('family', familyId);
    const timeZone = family?.timeZone ?? 'UTC';
    const calendar = url ? await fetchFeed(url) : text;
    const clock = createFamilyClock(context.now(), timeZone);
    const { now, today } = clock;
    const { from = shiftDay(today, -DAYS_BACK), to = shiftDay(today, DAYS_AHEAD) } = range;
    const request = (): ReadRequest => {
      if (now < (pausedUntil.get(familyId) ?? 0))
        throw new HttpError(429, 'tooMany', 'The last calendar took too long to read. Try again in 10 minutes.');
      return [calendar, { from, to, timeZone, teamName }];
    };
    const reply = await readerPool
      .run(request, context.feedPolicy?.readLimitMs ?? READ_LIMIT_MS)
      .catch((error: unknown): ReadReply => {
        if (!(error instanceof WorkerLimitError)) throw error;
        pausedUntil.set(familyId, now + PAUSE_MS);
        return 'tooIntricate';
      });
    if (typeof reply === 'string') throw createCalendarError(reply);
    return { ...reply, clock };
  };

  const readToStore: Feeds['readToStore'] = async (familyId, source) => {
    const reading = await read(familyId, source);
    if (reading.events.length > 0) return reading;
    throw createCalendarError(reading.unreadable.length > 0 ? 'damagedCalendar' : 'emptyCalendar');
  };

  const refresh: Feeds['refresh'] = async (familyId, feedId) => {
    const [link] = await db
      .select({ url: feedLinks.url, teamName: calendarFeeds.teamName })
      .from(feedLinks)
      .innerJoin(calendarFeeds, and(eq(calendarFeeds.familyId, familyId), eq(calendarFeeds.id, feedId)))
      .where(and(eq(feedLinks.familyId, familyId), eq(feedLinks.feedId, feedId)));
    try {
      const reading = link && (await readToStore(familyId, link));
      return await context.write(familyId, async (write) => {
        const feed = await write.get('calendarFeed', feedId);
        if (!feed) throw createCalendarNotFoundError();
        if (!reading) throw createCalendarError('noLink');
        await write.setServerFields('calendarFeed', feedId, { appliedTeamName: link.teamName });
        await applyScheduleAnswers(write, feed.athleteId);
        return storeReading(write, feed, reading, { limits: context.limits, isRefresh: true });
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
