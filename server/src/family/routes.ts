import {
  createdFamily,
  credentials,
  joinRequest,
  newFamily,
  parentList,
  parentsRequest,
  recoveryRequest,
} from '@cleatbook/domain/family/entry';
import { lt } from 'drizzle-orm';
import type { Context, ServerModule } from '../context';
import { rateLimits } from '../db/tables/core';
import { idempotentReplies, invites } from '../db/tables/family';
import type { Api } from '../http/api';
import { getClientAddress, createRateLimiter } from '../http/rate-limit';
import { enqueueJobs, handleJob, scheduleJob } from '../jobs/job';
import type { MessageContext } from '../messages/outgoing';
import { createClipContext } from '../videos/clip-store';
import { registerDeviceRoutes } from './device-routes';
import { createFamily, joinFamily, listParents, recoverFamily } from './entry';
import { limitGuessing } from './guessing';
import { idempotencyHeaders as headers, runIdempotently } from './idempotency';
import { registerInviteRoutes } from './invite-routes';
import { LOG_KEY_CHANGE, LOG_REVOCATION, REAPPLY_REVOCATIONS } from './jobs';
import { logKeyChange } from './key-log';
import { registerMemberRoutes } from './member-routes';
import { enforcePushedStops } from './report-stops';
import { logRevocation, reapplyLoggedRevocations } from './revocation-log';

const config = { access: 'public' } as const;

function registerSignInRoutes(api: Api, context: Context): void {
  const guardGuess = limitGuessing(context.pool);
  const creationLimiter = createRateLimiter(context.pool, {
    name: 'create',
    points: 300,
    seconds: 3600,
    message: 'Too many new families from this network.',
  });

  api.post(
    '/families',
    { config, schema: { summary: 'Create a family', headers, body: newFamily, response: { 200: createdFamily } } },
    (request) =>
      runIdempotently(context, request, async (storeReply) => {
        await creationLimiter.consume(getClientAddress(request));
        return createFamily(context, request.body, storeReply);
      }),
  );

  api.post(
    '/families/join',
    {
      config,
      schema: { summary: 'Join with an invite code', headers, body: joinRequest, response: { 200: credentials } },
    },
    (request) =>
      runIdempotently(context, request, (storeReply) =>
        guardGuess(getClientAddress(request), () => joinFamily(context, request.body, storeReply)),
      ),
  );

  api.post(
    '/families/recover/parents',
    {
      config,
      schema: {
        summary: 'List the parents of a recovery key’s family',
        body: parentsRequest,
        response: { 200: parentList },
      },
    },
    (request) => guardGuess(getClientAddress(request), () => listParents(context, request.body.recoveryKey)),
  );

  api.post(
    '/families/recover',
    {
      config,
      schema: {
        summary: 'Sign in as a parent with the recovery key',
        headers,
        body: recoveryRequest,
        response: { 200: credentials },
      },
    },
    (request) =>
      runIdempotently(context, request, (storeReply) =>
        guardGuess(getClientAddress(request), () => recoverFamily(context, request.body, storeReply)),
      ),
  );
}

export function createFamilyModule(context: MessageContext): ServerModule {
  const { db, pool, log } = context;
  const clipContext = createClipContext(context);
  return {
    registerRoutes(api) {
      registerSignInRoutes(api, context);
      registerInviteRoutes(api, context);
      registerMemberRoutes(api, context);
      registerDeviceRoutes(api, context);
    },
    // Records must go on syncing while the storage is down, so a failure is left to a job.
    initialize: () =>
      reapplyLoggedRevocations(clipContext).catch((err: unknown) => {
        log.error({ err }, 'Could not reapply the revocation log');
        return enqueueJobs(pool, REAPPLY_REVOCATIONS, [{}]);
      }),
    afterWrite: enforcePushedStops,
    jobs: [
      handleJob(LOG_REVOCATION, (revocation) => logRevocation(clipContext, revocation)),
      handleJob(LOG_KEY_CHANGE, (change) => logKeyChange(clipContext, change)),
      handleJob(REAPPLY_REVOCATIONS, () => reapplyLoggedRevocations(clipContext)),
      scheduleJob('forgetExpired', '17 * * * *', async () => {
        const now = new Date(context.now()).toISOString();
        await db.delete(invites).where(lt(invites.expiresAt, now));
        await db.delete(idempotentReplies).where(lt(idempotentReplies.expiresAt, now));
        await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
      }),
    ],
  };
}
