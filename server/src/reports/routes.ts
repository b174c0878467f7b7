import { instant, recordId } from '@cleatbook/domain/records/fields';
import { reportSettings, sendReply } from '@cleatbook/domain/reports/records';
import { pushReply } from '@cleatbook/domain/sync/protocol';
import { stamps } from '@cleatbook/domain/sync/stamps';
import { getNextTimestamp } from '@cleatbook/domain/sync/timestamps';
import { z } from 'zod';
import type { ServerModule } from '../context';
import { readRecordSet } from '../db/read-records';
import { HttpError } from '../http/errors';
import { handleJob, scheduleJob } from '../jobs/job';
import type { MessageContext } from '../messages/outgoing';
import { applyPush } from '../sync/push';
import { markStopped } from './consent';
import { SEND_REPORT, START_REPORT } from './jobs';
import { queueDueJobs, queueReport, readSetup, SETUP_TYPES, startWeekly } from './queue';
import { createSender } from './send';
import { listFailures, planSends } from './status';
import { registerStopRoutes } from './stop-routes';

const params = z.object({ athleteId: recordId });
const scheduleBody = reportSettings.extend({
  updatedAt: instant.nullish().describe('When the change was made. Without it, the change is the newest.'),
  stamps: stamps.nullish().describe('When each setting changed, as in a push. Without it, all of them are replaced.'),
});

const noAthlete = (): HttpError => new HttpError(404, 'notFound', 'There is no such athlete in your family.');

export function createReportModule(context: MessageContext): ServerModule {
  const { pool, now } = context;
  const send = createSender(context);
  return {
    async registerRoutes(api) {
      api.put(
        '/report-schedules/:athleteId',
        {
          config: { access: 'parent' },
          schema: { summary: 'Save auto-report settings', params, body: scheduleBody, response: { 200: pushReply } },
        },
        async ({ caller, params: { athleteId }, body }) => {
          const recordSet = await readRecordSet(pool, caller.familyId, ['athlete', 'reportSchedule']);
          if (!recordSet.get('athlete', athleteId)) throw noAthlete();
          const updatedAt =
            body.updatedAt ?? getNextTimestamp(now(), recordSet.get('reportSchedule', athleteId)?.updatedAt);
          return applyPush(context, caller, [
            { ...body, recordType: 'reportSchedule', id: athleteId, athleteId, updatedAt },
          ]);
        },
      );

      api.post(
        '/report-schedules/:athleteId/send',
        {
          config: { access: 'parent' },
          schema: { summary: 'Queue the weekly report now', params, response: { 200: sendReply } },
        },
        ({ caller, params: { athleteId } }) =>
          context.write(caller.familyId, async (write) => {
            if (!(await write.get('athlete', athleteId))) throw noAthlete();
            return { queued: await queueReport(write, athleteId, now()) };
          }),
      );

      await api.register(async (scope) => registerStopRoutes(scope.withTypeProvider(), context));
    },
    async afterWrite(write, records) {
      if (!records.some(({ recordType }) => SETUP_TYPES.some((type) => type === recordType))) return;
      await markStopped(write);
      const recordSet = await readSetup(write);
      await planSends(write, recordSet, now());
      await listFailures(write, recordSet);
    },
    jobs: [
      scheduleJob('findDueReports', '* * * * *', () => queueDueJobs(context)),
      handleJob(START_REPORT, ({ familyId, athleteId }) =>
        context.write(familyId, (write) => startWeekly(write, athleteId, now())),
      ),
      handleJob(SEND_REPORT, ({ id }) => send(id)),
    ],
  };
}
