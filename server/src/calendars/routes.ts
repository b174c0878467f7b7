import {
  CALENDAR_BYTE_LIMIT,
  calendarOutcome,
  type CalendarPreview,
  calendarPreview,
  linkRequest,
  newCalendar,
} from '@cleatbook/domain/calendars/calls';
import { dateField, recordId } from '@cleatbook/domain/records/fields';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Context, Subject } from '../context';
import { createLimit } from '../http/limit';
import { HttpError } from '../http/refusal';
import { createFeeds } from './feeds';
import type { Reading } from './reader';
import { addCalendar, forgetCalendars } from './storing';
import { feedLinks } from '../db/tables/calendars';

/** Each runs one job at a time, so slow club sites never take up all of the job queue's workers. */
const LANES = 4;

const range = z
  .object({ from: dateField('From').optional(), to: dateField('To').optional() })
  .refine(({ from, to }) => !from || !to || from <= to, 'From must not be after To.');

function previewOf({ name, events, unreadable }: Reading): CalendarPreview {
  return { name, events, unreadable: unreadable.length };
}

export function calendarSubject(context: Context): Subject {
  const { db, pool } = context;
  const feeds = createFeeds(context);
  const readings = createLimit(pool, {
    name: 'calendar',
    points: 300,
    seconds: 3600,
    message: 'Too many calendars were read for this family.',
  });

  return {
    routes(api) {
      api.addContentTypeParser('text/calendar', { parseAs: 'buffer' }, (_request, body, done) =>
        done(null, body.toString()),
      );
      api.addHook('preHandler', (request) => readings.spend(request.caller.familyId));

      api.post(
        '/calendars/preview',
        {
          bodyLimit: CALENDAR_BYTE_LIMIT,
          schema: {
            summary: 'List the events in a text/calendar body, storing nothing',
            querystring: range,
            body: z.string('Send the calendar as text/calendar.'),
            response: { 200: calendarPreview },
          },
        },
        async ({ caller, body, query }) => previewOf(await feeds.read(caller.familyId, { text: body }, query)),
      );

      api.post(
        '/calendars/preview-link',
        {
          config: { access: 'parent' },
          schema: {
            summary: 'List the events at a calendar link, storing nothing',
            querystring: range,
            body: linkRequest,
            response: { 200: calendarPreview },
          },
        },
        async ({ caller, body, query }) => previewOf(await feeds.read(caller.familyId, body, query)),
      );

      api.post(
        '/calendars',
        {
          config: { access: 'parent' },
          // JSON spells each line end with twice the bytes.
          bodyLimit: CALENDAR_BYTE_LIMIT * 1.25,
          schema: {
            summary: 'Add a club calendar from a link or from a file’s text',
            body: newCalendar,
            response: { 200: calendarOutcome },
          },
        },
        async ({ caller: { familyId }, body: { url, text, ...fields } }) => {
          const reading = await feeds.readToStore(familyId, { url, text });
          return context.write(familyId, (write) => addCalendar(write, fields, url, reading));
        },
      );

      api.post(
        '/calendars/:id/refresh',
        {
          config: { access: 'parent' },
          schema: {
            summary: 'Fetch a club calendar now',
            params: z.object({ id: recordId }),
            response: { 200: calendarOutcome },
          },
        },
        ({ caller, params }) => feeds.refresh(caller.familyId, params.id),
      );
    },

    async afterWrite(write, records) {
      const removed = records.filter(({ recordType, deleted }) => recordType === 'calendarFeed' && deleted);
      const ids = removed.map(({ id }) => id);
      if (ids.length > 0) await forgetCalendars(write, ids, context.now());
    },

    tasks: {
      async queueCalendarRefreshes(_payload, { addJob }) {
        const families = await db.selectDistinct({ familyId: feedLinks.familyId }).from(feedLinks);
        for (const [index, { familyId }] of families.entries()) {
          const spec = { jobKey: `calendars:${familyId}`, queueName: `calendars-${index % LANES}`, maxAttempts: 2 };
          await addJob('refreshCalendars', { familyId }, spec);
        }
      },
      async refreshCalendars(payload) {
        const { familyId } = payload as { familyId: string };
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
      },
    },
    cron: [{ task: 'queueCalendarRefreshes', match: '37 * * * *' }],
  };
}
