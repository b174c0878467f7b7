import { applyChanges } from '@cleatbook/domain/sync/apply';
import { validatePush } from '@cleatbook/domain/sync/intake';
import {
  envelope,
  PUSH_BYTE_LIMIT,
  PUSH_RECORD_LIMIT,
  pushReply,
  type PushReply,
} from '@cleatbook/domain/sync/protocol';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Context, Subject } from '../context';
import { type Caller, farewell, identify } from '../http/caller';
import { ChangeFeed } from './change-feed';
import { readPage } from './read';

const LONGEST_WAIT = 25;

const pushBody = z
  .array(z.unknown(), 'The body must be an array of records.')
  .max(PUSH_RECORD_LIMIT, `A push takes up to ${PUSH_RECORD_LIMIT} records.`);

const cursor = z.coerce.number('A cursor must be a number that the server issued, or 0.').int().min(0);
const pullQuery = z.object({
  since: cursor.default(0).describe('The cursor of the last reply, or 0 for everything.'),
  wait: z.coerce
    .number()
    .min(0)
    .max(LONGEST_WAIT)
    .default(0)
    .describe('Seconds to hold the call while there is nothing new.'),
  seen: cursor.optional().describe('A later cursor that the caller relies on, such as its last push’s.'),
});
const pullReply = z.object({
  records: z.array(envelope.loose()),
  cursor: z.number(),
  more: z.boolean(),
  resync: z.boolean().optional(),
});

export async function push(context: Context, caller: Caller, batch: readonly unknown[]): Promise<PushReply> {
  const done = await context.write(caller.familyId, async (write) => {
    // The caller may have been removed or demoted while the body was arriving.
    const { role } = (await write.get('member', caller.memberId)) ?? {};
    if (!role) throw farewell('removed');
    const { accepted, rejected } = validatePush(batch, { ...caller, role });
    await applyChanges(write, accepted, caller.memberId);
    return { write, rejected };
  });
  return { rejected: done.rejected, cursor: done.write.cursor };
}

export function syncSubject(context: Context): Subject {
  const { pool, settings } = context;
  const feed = new ChangeFeed(settings.DATABASE_URL);
  return {
    routes(api) {
      api.addHook('onReady', () => feed.open());
      api.addHook('preClose', () => feed.close());

      api.post(
        '/sync/push',
        {
          bodyLimit: PUSH_BYTE_LIMIT,
          schema: { summary: 'Send changed records', body: pushBody, response: { 200: pushReply } },
        },
        ({ caller, body }) => push(context, caller, body),
      );

      api.get(
        '/sync/pull',
        { schema: { summary: 'Fetch what changed', querystring: pullQuery, response: { 200: pullReply } } },
        async (request, reply) => {
          const { since, wait, seen = since } = request.query;
          const { familyId, cursor, checkedAt } = request.caller;
          let isIdle = since === cursor && seen === cursor;
          if (isIdle && wait > 0 && (await feed.wait(familyId, checkedAt, wait * 1000))) {
            // The change may have been this member's removal.
            isIdle = (await identify(context, request)).cursor === since;
          }
          const page = isIdle
            ? `{"records":[],"cursor":${since},"more":false}`
            : await readPage(pool, familyId, since, seen);
          return (reply as FastifyReply).type('application/json').send(page);
        },
      );
    },
  };
}
