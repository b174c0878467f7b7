import { createdFamily, credentials, joinRequest, newFamily, recoveryRequest } from '@cleatbook/domain/family/entry';
import { lt } from 'drizzle-orm';
import type { ServerModule } from '../context';
import { rateLimits } from '../db/tables/core';
import { invites } from '../db/tables/family';
import { getClientAddress, createRateLimiter } from '../http/rate-limit';
import { scheduleJob } from '../jobs/job';
import type { MessageContext } from '../messages/outgoing';
import { createFamily, joinFamily, recoverFamily } from './entry';
import { limitGuessing } from './guessing';
import { registerMemberRoutes } from './member-routes';
import { enforcePushedStops } from './report-stops';

export function createFamilyModule(context: MessageContext): ServerModule {
  const { db, pool } = context;
  const guess = limitGuessing(pool);
  const creations = createRateLimiter(pool, {
    name: 'create',
    points: 300,
    seconds: 3600,
    message: 'Too many new families from this network.',
  });
  return {
    registerRoutes(api) {
      api.post(
        '/families',
        {
          config: { access: 'public' },
          schema: { summary: 'Create a family', body: newFamily, response: { 200: createdFamily } },
        },
        async (request) => {
          await creations.consume(getClientAddress(request));
          return createFamily(context, request.body);
        },
      );

      api.post(
        '/families/join',
        {
          config: { access: 'public' },
          schema: { summary: 'Join with an invite code', body: joinRequest, response: { 200: credentials } },
        },
        (request) => guess(getClientAddress(request), () => joinFamily(context, request.body)),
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
        (request) => guess(getClientAddress(request), () => recoverFamily(context, request.body)),
      );

      registerMemberRoutes(api, context);
    },
    afterWrite: enforcePushedStops,
    jobs: [
      scheduleJob('forgetExpired', '17 * * * *', async () => {
        await db.delete(invites).where(lt(invites.expiresAt, new Date(context.now()).toISOString()));
        await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
      }),
    ],
  };
}
