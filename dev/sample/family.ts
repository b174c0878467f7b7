import { type CreatedFamily, createdFamily } from '@cleatbook/domain/family/entry';
import type { SyncRecord } from '@cleatbook/domain/records/registry';
import { type SampleOptions, createSampleRecords } from './records';
import { pushRecords, sendRequest } from './requests';

export type SampleFamily = CreatedFamily & { records: SyncRecord[] };

/** Makes the family through the public API, as a phone would. */
export async function createSampleFamily(
  url: string,
  options: Omit<SampleOptions, 'authorMemberId'>,
): Promise<SampleFamily> {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const family = createdFamily.parse(
    await sendRequest('POST', `${url}/families`, { name: 'Okafor family', displayName: 'Alex', unit: 'km', timeZone }),
  );
  const records = createSampleRecords({ ...options, authorMemberId: family.memberId });
  await pushRecords(url, records, family.token);
  return { ...family, records };
}
