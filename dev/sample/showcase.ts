import type { Day } from '@cleatbook/domain/days';
import type { CreatedFamily } from '@cleatbook/domain/family/entry';
import { reportSettings } from '@cleatbook/domain/reports/records';
import { importClubCalendar } from './calendar-import';
import { addClips, uploadClips } from './clips';
import { createSampleContext } from './context';
import { createSampleFamily, type SampleFamily } from './family';
import { addOccasionalTestResults } from './fitness-tests';
import { addAbandonedGoal } from './goals';
import { addAthleteMember, addSecondParent, registerPhone } from './members';
import { YEAR_RECORD_COUNT } from './records';
import { addFutsalCoach } from './reports';
import { pushRecords, sendRequest } from './requests';
import { addSingleEvents } from './schedule';

const GENERATORS = [addClips, addSingleEvents, addOccasionalTestResults, addAbandonedGoal, addFutsalCoach];

/** The coaches' addresses are reserved for examples, and the dev server only shows its messages on a local page. */
async function startAutoReports(url: string, { records, token }: SampleFamily): Promise<void> {
  for (const schedule of records.filter(({ recordType }) => recordType === 'reportSchedule')) {
    const settings = { ...reportSettings.parse(schedule), enabled: true };
    await sendRequest('PUT', `${url}/report-schedules/${schedule.id}`, settings, token);
  }
  // Sam's report is left unsent, for the preview of the next one.
  await sendRequest('POST', `${url}/report-schedules/mia/send`, {}, token);
}

/** Makes a year of the sample family, and adds the features that the benchmarks' families do without. */
export async function createShowcaseFamily(url: string, seed: string | number, today: Day): Promise<CreatedFamily> {
  const family = await createSampleFamily(url, { seed, today, count: YEAR_RECORD_COUNT, hasOffSeason: true });
  const context = createSampleContext({ seed: `${seed}/showcase`, today, authorMemberId: family.memberId });
  for (const addRecords of GENERATORS) addRecords(context);
  await pushRecords(url, context.records, family.token);
  await uploadClips(url, family.token);
  await importClubCalendar(url, family, today);
  await registerPhone(url, family.token, 'iphone');
  await addSecondParent(url, family.token, today);
  await addAthleteMember(url, family.token, today);
  await startAutoReports(url, family);
  return family;
}
