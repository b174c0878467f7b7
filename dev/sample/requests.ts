import { splitIntoBatches } from '@cleatbook/domain/tasks';
import type { SyncRecord } from '@cleatbook/domain/records/registry';
import { PUSH_RECORD_LIMIT, pushReply } from '@cleatbook/domain/sync/protocol';

export async function sendRequest(
  method: 'GET' | 'POST' | 'PUT',
  url: string,
  content: object | undefined,
  token = '',
): Promise<unknown> {
  const body =
    !content || content instanceof FormData
      ? content
      : new Blob([JSON.stringify(content)], { type: 'application/json' });
  const response = await fetch(url, { method, headers: { authorization: `Bearer ${token}` }, body });
  if (!response.ok) throw new Error(`${url} answered ${response.status}: ${await response.text()}`);
  return response.json();
}

export async function pushRecords(url: string, records: SyncRecord[], token: string): Promise<void> {
  for (const batch of splitIntoBatches(records, PUSH_RECORD_LIMIT)) {
    const { rejected } = pushReply.parse(await sendRequest('POST', `${url}/sync/push`, batch, token));
    if (rejected.length > 0) throw new Error(`The server rejected sample records: ${JSON.stringify(rejected)}`);
  }
}
