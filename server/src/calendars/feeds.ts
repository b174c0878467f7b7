import type { CalendarOutcome } from '@cleatbook/domain/calendars/calls';
import { shiftDay } from '@cleatbook/domain/days';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { HttpError } from '../http/refusal';
import { readRecordSet } from '../sync/read';
import { createThread, OverLimit } from '../threads';
import { wallIn } from '../zones';
import type { ReadReply, ReadRequest } from './calendar-worker';
import { createFeedFetcher } from './fetching';
import { calendarRefusal } from './problems';
import type { Range } from './reader';
import { type DatedReading, storeReading } from './storing';
import { feedLinks } from '../db/tables/calendars';
import { isoOf } from './times';

const DAYS_BACK = 365;
const DAYS_AHEAD = 730;
const READ_LIMIT_MS = 10_000;
const PAUSE_MS = 10 * 60_000;

const readInThread = createThread<ReadRequest, ReadReply>('calendar-worker', import.meta.url, {
  maxOldGenerationSizeMb: 256,
});

type Source = { url?: string; text?: string };

export interface Feeds {
  read(familyId: string, source: Source, range?: Partial<Range>): Promise<DatedReading>;
  /** As `read`, but a calendar with nothing in it is refused, so that it can delete nothing. */
  readToStore(familyId: string, source: Source): Promise<DatedReading>;
  /** A failure is stored as the calendar's `lastError`, and thrown. */
  refresh(familyId: string, feedId: string): Promise<CalendarOutcome>;
}

const noSuchCalendar = (): HttpError => new HttpError(404, 'notFound', 'That calendar has been removed.');

export function createFeeds(context: Context): Feeds {
  const { db, pool } = context;
  const fetchFeed = createFeedFetcher(context.feedPolicy);
  /** Calendars are read in turns, so a family whose calendar ran out the clock cannot do so again at once. */
  const pausedUntil = new Map<string, number>();

  const read: Feeds['read'] = async (familyId, { url, text = '' }, range = {}) => {
    const family = (await readRecordSet(pool, familyId, ['family'])).get('family', familyId);
    const timeZone = family?.timeZone ?? 'UTC';
    const calendar = url ? await fetchFeed(url) : text;
    const now = context.now();
    const today = isoOf(wallIn(timeZone, now)).slice(0, 10);
    const { from = shiftDay(today, -DAYS_BACK), to = shiftDay(today, DAYS_AHEAD) } = range;
    const request = (): ReadRequest => {
      if (now < (pausedUntil.get(familyId) ?? 0))
        throw new HttpError(429, 'tooMany', 'The last calendar took too long to read. Try again in 10 minutes.');
      return [calendar, { from, to, timeZone }];
    };
    const reply = await readInThread(request, context.feedPolicy?.readLimitMs ?? READ_LIMIT_MS).catch(
      (error: unknown): ReadReply => {
        if (!(error instanceof OverLimit)) throw error;
        pausedUntil.set(familyId, now + PAUSE_MS);
        return 'tooIntricate';
      },
    );
    if (typeof reply === 'string') throw calendarRefusal(reply);
    return { ...reply, now, timeZone };
  };

  const readToStore: Feeds['readToStore'] = async (familyId, source) => {
    const reading = await read(familyId, source);
    if (reading.events.length > 0) return reading;
    throw calendarRefusal(reading.unreadable.length > 0 ? 'damagedCalendar' : 'emptyCalendar');
  };

  const refresh: Feeds['refresh'] = async (familyId, feedId) => {
    const [link] = await db
      .select({ url: feedLinks.url })
      .from(feedLinks)
      .where(and(eq(feedLinks.familyId, familyId), eq(feedLinks.feedId, feedId)));
    const reading =
      link &&
      (await readToStore(familyId, link).catch(async (error: unknown) => {
        if (!(error instanceof HttpError)) throw error;
        const lastError = error.message;
        await context.write(familyId, (write) => write.setServerFields('calendarFeed', feedId, { lastError }));
        throw error;
      }));
    return context.write(familyId, async (write) => {
      const feed = await write.get('calendarFeed', feedId);
      if (!feed) throw noSuchCalendar();
      if (!reading) throw calendarRefusal('noLink');
      return storeReading(write, feed, reading);
    });
  };

  return { read, readToStore, refresh };
}
