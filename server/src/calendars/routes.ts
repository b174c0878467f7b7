import {
  CALENDAR_BYTE_LIMIT,
  calendarOutcome,
  type CalendarPreview,
  calendarPreview,
  linkRequest,
  newCalendar,
} from '@cleatbook/domain/calendars/calls';
import { dateField, recordId } from '@cleatbook/domain/records/fields';
import { z } from 'zod';
import type { ServerModule } from '../context';
import { createRateLimiter } from '../http/rate-limit';
import { type CalendarContext, createFeeds } from './feeds';
import { createRefreshJobs } from './jobs';
import type { Reading } from './reader';
import { addCalendar, deleteFeedLinks } from './storing';

const range = z
  .object({ from: dateField('From').optional(), to: dateField('To').optional() })
  .refine(({ from, to }) => !from || !to || from <= to, 'From must not be after To.');

function toPreview({ name, events, unreadable }: Reading): CalendarPreview {
  return { name, events, unreadable: unreadable.length };
}

export function createCalendarModule(context: CalendarContext): ServerModule {
  const feeds = createFeeds(context);
  const readings = createRateLimiter(context.pool, {
    name: 'calendar',
    points: 300,
    seconds: 3600,
    message: 'Too many calendars were read for this family.',
  });

  return {
    registerRoutes(api) {
      api.addContentTypeParser('text/calendar', { parseAs: 'buffer' }, (_request, body, done) =>
        done(null, body.toString()),
      );
      api.addHook('preHandler', (request) => readings.consume(request.caller.familyId));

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
        async ({ caller, body, query }) => toPreview(await feeds.read(caller.familyId, { text: body }, query)),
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
        async ({ caller, body, query }) => toPreview(await feeds.read(caller.familyId, body, query)),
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
          return context.write(familyId, (write) => addCalendar(write, fields, url, reading, context.limits));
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
      if (ids.length > 0) await deleteFeedLinks(write, ids);
    },
    jobs: createRefreshJobs(context, feeds),
  };
}
