import type { Day } from '@cleatbook/domain/days';
import type { CreatedFamily } from '@cleatbook/domain/family/entry';
import { reportSettings } from '@cleatbook/domain/reports/records';
import { addClubChanges } from './calendars';
import { addClips, uploadClips } from './clips';
import { createSampleContext } from './context';
import { createSampleFamily, type SampleFamily } from './family';
import { addOccasionalTestResults } from './fitness-tests';
import { addAbandonedGoal } from './goals';
import { addAthleteMember, addSecondParent } from './members';
import { YEAR_RECORD_COUNT } from './records';
import { addFutsalCoach } from './reports';
import { pushRecords, sendRequest } from './requests';
import { addSingleEvents } from './schedule';

const GENERATORS = [
  addClips,
  addClubChanges,
  addSingleEvents,
  addOccasionalTestResults,
  addAbandonedGoal,
  addFutsalCoach,
];

/** The coach's addresses are reserved for examples, and the dev server only shows its messages on a local page. */
async function startAutoReport(url: string, { records, token }: SampleFamily, athleteId: string): Promise<void> {
  const schedule = records.find(({ recordType, id }) => recordType === 'reportSchedule' && id === athleteId);
  const scheduleUrl = `${url}/report-schedules/${athleteId}`;
  await sendRequest('PUT', scheduleUrl, { ...reportSettings.parse(schedule), enabled: true }, token);
  await sendRequest('POST', `${scheduleUrl}/send`, {}, token);
}

/** Makes a year of the sample family, and adds the features that the benchmarks' families do without. */
export async function createShowcaseFamily(url: string, seed: string | number, today: Day): Promise<CreatedFamily> {
  const family = await createSampleFamily(url, { seed, today, count: YEAR_RECORD_COUNT, hasOffSeason: true });
  const context = createSampleContext({ seed: `${seed}/showcase`, today, authorMemberId: family.memberId });
  for (const addRecords of GENERATORS) addRecords(context);
  await pushRecords(url, context.records, family.token);
  await uploadClips(url, family.token);
  await addSecondParent(url, family.token, today);
  await addAthleteMember(url, family.token, today);
  await startAutoReport(url, family, 'sam');
  return family;
}
