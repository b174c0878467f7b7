import { instant, recordId } from '@cleatbook/domain/records/fields';
import { reportSettings, sendReply } from '@cleatbook/domain/reports/records';
import { pushReply } from '@cleatbook/domain/sync/protocol';
import { nextStamp } from '@cleatbook/domain/sync/stamps';
import { z } from 'zod';
import type { Context, Subject } from '../context';
import { HttpError } from '../http/refusal';
import { readRecordSet } from '../sync/read';
import { push } from '../sync/routes';
import { markStopped } from './consent';
import { queueDueJobs, queueReport, readSetup, SETUP_TYPES, startWeekly } from './queue';
import { createSender } from './send';
import { listFailures, planSends } from './status';
import { stopRoutes } from './stop-routes';

const params = z.object({ athleteId: recordId });
const scheduleBody = reportSettings.extend({
  updatedAt: instant.nullish().describe('When the change was made. Without it, the change is the newest.'),
});

const noAthlete = (): HttpError => new HttpError(404, 'notFound', 'There is no such athlete in your family.');

export function reportSubject(context: Context): Subject {
  const { pool, now } = context;
  const send = createSender(context);
  return {
    async routes(api) {
      api.put(
        '/report-schedules/:athleteId',
        {
          config: { access: 'parent' },
          schema: { summary: 'Save auto-report settings', params, body: scheduleBody, response: { 200: pushReply } },
        },
        async ({ caller, params: { athleteId }, body }) => {
          const recordSet = await readRecordSet(pool, caller.familyId, ['athlete', 'reportSchedule']);
          if (!recordSet.get('athlete', athleteId)) throw noAthlete();
          const updatedAt = body.updatedAt ?? nextStamp(now(), recordSet.get('reportSchedule', athleteId)?.updatedAt);
          return push(context, caller, [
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

      await api.register(async (scope) => stopRoutes(scope.withTypeProvider(), context));
    },
    async afterWrite(write, records) {
      if (!records.some(({ recordType }) => SETUP_TYPES.some((type) => type === recordType))) return;
      await markStopped(write);
      const recordSet = await readSetup(write);
      await planSends(write, recordSet, now());
      await listFailures(write, recordSet);
    },
    tasks: {
      findDueReports: () => queueDueJobs(pool, now()),
      async startReport(payload) {
        const { familyId, athleteId } = params.extend({ familyId: recordId }).parse(payload);
        await context.write(familyId, (write) => startWeekly(write, athleteId, now()));
      },
      sendReport: (payload) => send(z.object({ id: recordId }).parse(payload).id),
    },
    cron: [{ task: 'findDueReports', match: '* * * * *', options: { maxAttempts: 1 } }],
  };
}
