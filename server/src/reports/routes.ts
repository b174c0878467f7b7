import { instant, recordId } from '@cleatbook/domain/records/fields';
import type { SyncRecord } from '@cleatbook/domain/records/registry';
import { confirmationReply, reportSettings, sendReply, sendRequest } from '@cleatbook/domain/reports/records';
import { SETUP_FIELDS } from '@cleatbook/domain/reports/report-fields';
import { pushReply } from '@cleatbook/domain/sync/protocol';
import { getFieldTimestamp, stamps } from '@cleatbook/domain/sync/stamps';
import { getNextTimestamp } from '@cleatbook/domain/sync/timestamps';
import { z } from 'zod';
import type { ServerModule } from '../context';
import { readRecords } from '../db/read-records';
import type { Api } from '../http/api';
import { HttpError } from '../http/errors';
import { handleJob, scheduleJob } from '../jobs/job';
import { createOutgoing, type MessageContext } from '../messages/outgoing';
import { applyPush } from '../sync/push';
import { markStopped } from './consent';
import { SEND_REPORT, START_REPORT } from './jobs';
import { queueDueJobs, queueReportNow, queueWeeklyReport } from './queue';
import { readSetup } from './read';
import { markConfirmed, registerConfirmRoutes, requestConfirmation } from './reply-address';
import { createSender } from './send';
import { planSends, updateFailures } from './status';
import { registerStopRoutes } from './stop-routes';

const params = z.object({ athleteId: recordId });
const scheduleBody = reportSettings.extend({
  updatedAt: instant.nullish().describe('When the change was made. Without it, the change is the newest.'),
  stamps: stamps.nullish().describe('When each setting changed, as in a push. Without it, all of them are replaced.'),
});

function createNoAthleteError(): HttpError {
  return new HttpError(404, 'notFound', 'There is no such athlete in your family.');
}

function registerScheduleRoutes(api: Api, context: MessageContext): void {
  const confirmations = createOutgoing(context, 'confirmation');

  async function readSchedule(familyId: string, athleteId: string): Promise<SyncRecord | undefined> {
    const [athlete] = await readRecords(context.pool, familyId, 'athlete', [athleteId]);
    if (!athlete || athlete.deleted) throw createNoAthleteError();
    const [schedule] = await readRecords(context.pool, familyId, 'reportSchedule', [athleteId]);
    return schedule;
  }

  /** For a client that knows only `recipientIds`: ticks again each listed coach who was unticked before `updatedAt`. */
  async function createTicks(familyId: string, coachIds: string[], updatedAt: string): Promise<SyncRecord[]> {
    const coaches = await readRecords(context.pool, familyId, 'coachContact', coachIds);
    return coaches
      .filter((coach) => coach.isUnticked && getFieldTimestamp(coach, 'isUnticked') < updatedAt)
      .map((coach) => ({ ...coach, isUnticked: false, updatedAt, stamps: { byField: { isUnticked: updatedAt } } }));
  }

  api.put(
    '/report-schedules/:athleteId',
    {
      config: { access: 'parent' },
      schema: { summary: 'Save auto-report settings', params, body: scheduleBody, response: { 200: pushReply } },
    },
    async ({ caller, params: { athleteId }, body }) => {
      const stored = await readSchedule(caller.familyId, athleteId);
      const updatedAt = body.updatedAt ?? getNextTimestamp(context.now(), stored?.updatedAt);
      // An optional setting that the body omits keeps its value, since a client of release 1 knows none of them.
      const settings = { ...reportSettings.partial().parse(stored ?? {}), ...body };
      const ticks = body.stamps ? [] : await createTicks(caller.familyId, body.recipientIds, updatedAt);
      return applyPush(context, caller, [
        ...ticks,
        { ...settings, recordType: 'reportSchedule', id: athleteId, athleteId, updatedAt },
      ]);
    },
  );

  api.post(
    '/report-schedules/:athleteId/send',
    {
      config: { access: 'parent' },
      schema: {
        summary: 'Queue the weekly report now',
        params,
        body: sendRequest.nullish(),
        response: { 200: sendReply },
      },
    },
    ({ caller, params: { athleteId }, body }) =>
      context.write(caller.familyId, async (write) => {
        const athlete = await write.get('athlete', athleteId);
        if (!athlete) throw createNoAthleteError();
        return { queued: await queueReportNow(write, athlete, body ?? {}) };
      }),
  );

  api.post(
    '/report-schedules/:athleteId/confirmation',
    {
      config: { access: 'parent' },
      schema: {
        summary: 'Mail a confirmation link to the reply address',
        params,
        response: { 200: confirmationReply },
      },
    },
    async ({ caller: { familyId }, params: { athleteId } }) => {
      const address = (await readSchedule(familyId, athleteId))?.replyTo;
      if (typeof address !== 'string') throw new HttpError(400, 'invalid', 'Add an email for replies first.');
      return requestConfirmation(context, confirmations, { familyId, address });
    },
  );
}

export function createReportModule(context: MessageContext): ServerModule {
  const sendMessage = createSender(context);
  return {
    async registerRoutes(api) {
      registerScheduleRoutes(api, context);
      await api.register(async (scope) => {
        // A browser or a mail program posts a form of either kind. The link says all that matters.
        scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => done(null));
        registerStopRoutes(scope.withTypeProvider(), context);
        registerConfirmRoutes(scope.withTypeProvider(), context);
      });
    },
    async afterWrite(write, records) {
      if (!records.some(({ recordType }) => recordType in SETUP_FIELDS)) return;
      await markStopped(write);
      const recordSet = await readSetup(write);
      await markConfirmed(write, recordSet);
      await planSends(write, recordSet);
      await updateFailures(write, recordSet);
    },
    jobs: [
      scheduleJob('findDueReports', '* * * * *', () => queueDueJobs(context)),
      handleJob(START_REPORT, ({ familyId, athleteId }) =>
        context.write(familyId, (write) => queueWeeklyReport(write, athleteId)),
      ),
      handleJob(SEND_REPORT, ({ id }) => sendMessage(id)),
    ],
  };
}
