import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { feedLinks } from '../db/tables/calendars';
import { HttpError } from '../http/errors';
import { defineFamilyJob, enqueueJobs, handleJob, type JobHandler, scheduleJob } from '../jobs/job';
import type { Feeds } from './feeds';

const REFRESH_CALENDARS = defineFamilyJob('refreshCalendars', { isSlow: true, maxAttempts: 2 });

export function createRefreshJobs({ db, pool }: Context, feeds: Feeds): JobHandler[] {
  return [
    scheduleJob('queueCalendarRefreshes', '37 * * * *', async () =>
      enqueueJobs(pool, REFRESH_CALENDARS, await db.selectDistinct({ familyId: feedLinks.familyId }).from(feedLinks)),
    ),
    handleJob(REFRESH_CALENDARS, async ({ familyId }) => {
      const links = await db
        .select({ feedId: feedLinks.feedId })
        .from(feedLinks)
        .where(eq(feedLinks.familyId, familyId))
        .orderBy(feedLinks.feedId);
      for (const { feedId } of links) {
        await feeds.refresh(familyId, feedId).catch((error: unknown) => {
          if (!(error instanceof HttpError)) throw error;
        });
      }
    }),
  ];
}
