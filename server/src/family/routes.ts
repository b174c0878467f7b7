import { createdFamily, credentials, joinRequest, newFamily, recoveryRequest } from '@cleatbook/domain/family/entry';
import { lt } from 'drizzle-orm';
import type { Context, Subject } from '../context';
import { rateLimits } from '../db/tables/core';
import { addressOf, createLimit } from '../http/limit';
import { createFamily, joinFamily, recoverFamily } from './entry';
import { limitGuessing } from './guessing';
import { memberRoutes } from './member-routes';
import { invites } from '../db/tables/family';

export function familySubject(context: Context): Subject {
  const { db, pool } = context;
  const guess = limitGuessing(pool);
  const creations = createLimit(pool, {
    name: 'create',
    points: 300,
    seconds: 3600,
    message: 'Too many new families from this network.',
  });
  return {
    routes(api) {
      api.post(
        '/families',
        {
          config: { access: 'public' },
          schema: { summary: 'Create a family', body: newFamily, response: { 200: createdFamily } },
        },
        async (request) => {
          await creations.spend(addressOf(request));
          return createFamily(context, request.body);
        },
      );

      api.post(
        '/families/join',
        {
          config: { access: 'public' },
          schema: { summary: 'Join with an invite code', body: joinRequest, response: { 200: credentials } },
        },
        (request) => guess(addressOf(request), () => joinFamily(context, request.body)),
      );

      api.post(
        '/families/recover',
        {
          config: { access: 'public' },
          schema: {
            summary: 'Join as a parent with the recovery key',
            body: recoveryRequest,
            response: { 200: credentials },
          },
        },
        (request) => guess(addressOf(request), () => recoverFamily(context, request.body)),
      );

      memberRoutes(api, context);
    },
    tasks: {
      async forgetExpired() {
        await db.delete(invites).where(lt(invites.expiresAt, new Date(context.now()).toISOString()));
        await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
      },
    },
    cron: [{ task: 'forgetExpired', match: '17 * * * *' }],
  };
}
