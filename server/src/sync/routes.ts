import {
  envelope,
  PULL_BYTE_LIMIT,
  PUSH_BYTE_LIMIT,
  PUSH_RECORD_LIMIT,
  pushReply,
} from '@cleatbook/domain/sync/protocol';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Context, ServerModule } from '../context';
import { authenticateRequest } from '../http/authentication';
import { createLocalRateLimiter } from '../http/rate-limit';
import { ChangeFeed } from './change-feed';
import { CONTINUATION_PATTERN, readPullReply } from './pull';
import { applyPush } from './push';
import { createRetentionJobs } from './retention';
import { recordSyncTime } from './sync-time';

const MAX_WAIT_SECONDS = 25;

const pushBody = z
  .array(z.unknown(), 'The body must be an array of records.')
  .max(PUSH_RECORD_LIMIT, `A push takes up to ${PUSH_RECORD_LIMIT} records.`);

const cursor = z.coerce.number('A cursor must be a number that the server issued, or 0.').int().min(0);
const pullQuery = z.object({
  since: cursor.default(0).describe('The cursor of the last reply, or 0 for everything.'),
  wait: z.coerce
    .number()
    .min(0)
    .max(MAX_WAIT_SECONDS)
    .default(0)
    .describe('Seconds to hold the call while there is nothing new.'),
  seen: cursor.optional().describe('A later cursor that the caller relies on, such as its last push’s.'),
  maxBytes: z.coerce
    .number('maxBytes must be a number of bytes.')
    .int()
    .min(1)
    .optional()
    .describe(`The page’s size before compression, up to ${PULL_BYTE_LIMIT}. With it, a page may end inside a write.`),
  after: z
    .string()
    .regex(CONTINUATION_PATTERN, 'after must be the value from the previous reply.')
    .optional()
    .describe('The previous reply’s `after`, if it had one.'),
});
const pullReply = z.object({
  records: z.array(envelope.loose()),
  cursor: z.number(),
  more: z.boolean(),
  after: z.string().optional().describe('The page ended inside a write. Send this back, with `cursor` as `since`.'),
  seen: z.number().optional().describe('The cursor of that write.'),
  resync: z.boolean().optional(),
});

export function createSyncModule(context: Context): ServerModule {
  const { pool, settings, limits } = context;
  const feed = new ChangeFeed(settings.DATABASE_URL, limits.listenHeartbeatMs);
  const pushLimiter = createLocalRateLimiter({
    name: 'push',
    points: limits.pushesPerTenMinutes,
    seconds: 600,
    message: 'Your family has sent too many changes.',
  });
  return {
    registerRoutes(api) {
      api.addHook('onReady', () => feed.open());
      api.addHook('preClose', () => feed.close());

      api.post(
        '/sync/push',
        {
          bodyLimit: PUSH_BYTE_LIMIT,
          onRequest: ({ caller }) => pushLimiter.consume(caller.familyId),
          schema: { summary: 'Send changed records', body: pushBody, response: { 200: pushReply } },
        },
        ({ caller, body }) => applyPush(context, caller, body),
      );

      api.get(
        '/sync/pull',
        { schema: { summary: 'Fetch what changed', querystring: pullQuery, response: { 200: pullReply } } },
        async (request, reply) => {
          const { since, wait, seen = since } = request.query;
          const { familyId, cursor, checkedAt } = request.caller;
          await recordSyncTime(context, request.caller);
          let isIdle = since === cursor && seen === cursor;
          if (isIdle && wait > 0 && (await feed.waitForChange(familyId, checkedAt, wait * 1000))) {
            // The change may have been this member's removal.
            isIdle = (await authenticateRequest(context, request)).cursor === since;
          }
          const page = isIdle
            ? `{"records":[],"cursor":${since},"more":false}`
            : await readPullReply(pool, familyId, request.query);
          return (reply as FastifyReply).type('application/json').send(page);
        },
      );
    },
    jobs: createRetentionJobs(context),
  };
}
