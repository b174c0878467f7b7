import {
  CALENDAR_BYTE_LIMIT,
  calendarOutcome,
  type CalendarPreview,
  calendarPreview,
  linkRequest,
  newCalendar,
} from '@cleatbook/domain/calendars/calls';
import { dateField, recordId } from '@cleatbook/domain/records/fields';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { ServerModule } from '../context';
import { createRateLimiter } from '../http/rate-limit';
import { addCalendar, deleteFeedLinks, findOverlap } from './adding';
import { decodeCalendar } from './decoding';
import { type CalendarContext, createFeeds } from './feeds';
import { resolveFeedUrl } from './google-links';
import { createRefreshJobs } from './jobs';
import { applyScheduleAnswers, applyTeamName } from './storing';

const previewQuery = z
  .object({ from: dateField('From').optional(), to: dateField('To').optional(), athleteId: recordId.optional() })
  .refine(({ from, to }) => !from || !to || from <= to, 'From must not be after To.');

export function createCalendarModule(context: CalendarContext): ServerModule {
  const feeds = createFeeds(context);
  const readings = createRateLimiter(context.pool, {
    name: 'calendar',
    points: 300,
    seconds: 3600,
    message: 'Too many calendars were read for this family.',
  });

  async function previewCalendar(
    familyId: string,
    source: { url?: string; text?: string },
    { athleteId, ...range }: z.infer<typeof previewQuery>,
  ): Promise<CalendarPreview> {
    const reading = await feeds.read(familyId, source, range);
    const { name, events, unreadable, titleContext } = reading;
    const overlap = athleteId
      ? await context.write(familyId, (write) => findOverlap(write, athleteId, source.url, reading))
      : undefined;
    return { name, events, unreadable: unreadable.length, titleContext, overlap };
  }

  return {
    registerRoutes(api) {
      api.addContentTypeParser('text/calendar', { parseAs: 'buffer' }, async (request: FastifyRequest, body: Buffer) =>
        decodeCalendar(body, request.headers['content-type']),
      );
      api.addHook('preHandler', (request) => readings.consume(request.caller.familyId));

      api.post(
        '/calendars/preview',
        {
          bodyLimit: CALENDAR_BYTE_LIMIT,
          schema: {
            summary: 'List the events in a text/calendar body, storing nothing',
            querystring: previewQuery,
            body: z.string('Send the calendar as text/calendar.'),
            response: { 200: calendarPreview },
          },
        },
        ({ caller, body, query }) => previewCalendar(caller.familyId, { text: body }, query),
      );

      api.post(
        '/calendars/preview-link',
        {
          config: { access: 'parent' },
          schema: {
            summary: 'List the events at a calendar link, storing nothing',
            querystring: previewQuery,
            body: linkRequest,
            response: { 200: calendarPreview },
          },
        },
        ({ caller, body, query }) => previewCalendar(caller.familyId, { url: resolveFeedUrl(body.url) }, query),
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
        async ({ caller: { familyId }, body: { url: pastedUrl, text, replaceId, ...fields } }) => {
          const url = pastedUrl && resolveFeedUrl(pastedUrl);
          const reading = await feeds.readToStore(familyId, { url, text, teamName: fields.teamName });
          return context.write(familyId, (write) =>
            addCalendar(write, { fields, url, replaceId }, reading, context.limits),
          );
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
      const versions = records.filter(({ recordType }) => recordType === 'calendarFeed');
      for (const feed of new Map(versions.map((version) => [version.id, version])).values()) {
        if (feed.deleted) {
          await deleteFeedLinks(write, [feed.id]);
          continue;
        }
        await applyTeamName(write, feed as ActiveRecord<'calendarFeed'>);
        await applyScheduleAnswers(write, feed.athleteId as string);
      }
    },
    jobs: createRefreshJobs(context, feeds),
  };
}
