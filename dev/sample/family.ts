import { type CreatedFamily, createdFamily } from '@cleatbook/domain/family/entry';
import type { SyncRecord } from '@cleatbook/domain/records/registry';
import { PUSH_RECORD_LIMIT, pushReply } from '@cleatbook/domain/sync/protocol';
import { type SampleOptions, sampleRecords } from './records';

export type SampleFamily = CreatedFamily & { records: SyncRecord[] };

export async function post(url: string, body: unknown, token = ''): Promise<unknown> {
  const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}` };
  const response = await fetch(url, { method: 'POST', headers, body: JSON.stringify(body) });
  if (!response.ok) throw new Error(`${url} answered ${response.status}: ${await response.text()}`);
  return response.json();
}

/** Makes the family through the public API, as a phone would. */
export async function createSampleFamily(
  url: string,
  options: Omit<SampleOptions, 'authorMemberId'>,
): Promise<SampleFamily> {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const family = createdFamily.parse(
    await post(`${url}/families`, { name: 'Okafor family', displayName: 'Alex', unit: 'km', timeZone }),
  );
  const records = sampleRecords({ ...options, authorMemberId: family.memberId });
  for (let start = 0; start < records.length; start += PUSH_RECORD_LIMIT) {
    const { rejected } = pushReply.parse(
      await post(`${url}/sync/push`, records.slice(start, start + PUSH_RECORD_LIMIT), family.token),
    );
    if (rejected.length > 0) throw new Error(`The server rejected sample records: ${JSON.stringify(rejected)}`);
  }
  return { ...family, records };
}
