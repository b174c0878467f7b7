import { getStopToken } from '@cleatbook/server/reports/consent';
import { call } from './client';
import type { TestServer } from './server';

/** Uses the stop link of the default coach contact's email address, as that coach would. */
export async function setReportStop(server: TestServer, { familyId }: { familyId: string }, isStopped: boolean) {
  const token = await getStopToken(server.context.db, familyId, 'rivera@club.example');
  await call(server.url, undefined, 'POST', `/stop/${token}?undo=${!isStopped}`);
}
