import { type Day, shiftDay } from '@cleatbook/domain/days';
import { type Credentials, credentials, invite } from '@cleatbook/domain/family/entry';
import type { Role } from '@cleatbook/domain/family/records';
import type { SyncRecord } from '@cleatbook/domain/records/registry';
import { deleteRecord } from '@cleatbook/domain/sync/deletion';
import { createSampleContext, type SampleContext } from './context';
import { pushRecords, sendRequest } from './requests';

const DAY_MS = 86_400_000;

export async function createInviteCode(url: string, parentToken: string, role: Role): Promise<string> {
  return invite.parse(await sendRequest('POST', `${url}/families/invites`, { role }, parentToken)).inviteCode;
}

/** Gives a member's phone a kind and a last sync, which Settings lists. */
export async function registerPhone(url: string, token: string, kind: 'android' | 'iphone'): Promise<void> {
  await sendRequest('PUT', `${url}/devices/current`, { kind }, token);
  await sendRequest('GET', `${url}/sync/pull?since=0`, undefined, token);
}

async function joinFamily(url: string, parentToken: string, role: Role, displayName: string): Promise<Credentials> {
  const code = await createInviteCode(url, parentToken, role);
  const member = credentials.parse(await sendRequest('POST', `${url}/families/join`, { code, displayName }));
  await registerPhone(url, member.token, 'android');
  return member;
}

/** Returns what `memberId` wrote and deleted a day later, for Recently deleted. */
function createDeletedRecords(memberId: string, today: Day): SyncRecord[] {
  const { add, records } = createSampleContext({ seed: `${memberId}/deleted`, today, authorMemberId: memberId });
  const [noteDate, workoutDate, resultDate] = [shiftDay(today, -3), shiftDay(today, -9), shiftDay(today, -16)];
  add('note', noteDate, {
    athleteId: 'mia',
    date: noteDate,
    text: 'Left her gloves at the field.',
    authorMemberId: memberId,
  });
  add('workout', workoutDate, { athleteId: 'mia', date: workoutDate, title: 'Bike ride', durationMin: 45 });
  add('testResult', resultDate, { athleteId: 'sam', date: resultDate, testId: 'juggling', value: 780 });
  return records.map((record) => deleteRecord(record, Date.parse(record.updatedAt) + DAY_MS, memberId));
}

function createMemberContext({ memberId }: Credentials, today: Day): SampleContext {
  return createSampleContext({ seed: memberId, today, authorMemberId: memberId });
}

export async function addSecondParent(url: string, parentToken: string, today: Day): Promise<void> {
  const member = await joinFamily(url, parentToken, 'parent', 'Dana');
  const { add, records, authorMemberId } = createMemberContext(member, today);
  const date = shiftDay(today, -2);
  add('note', date, { athleteId: 'mia', date, text: 'Packed her own bag for the first time.', authorMemberId });
  await pushRecords(url, [...records, ...createDeletedRecords(member.memberId, today)], member.token);
}

/** Sam joins from her own phone. */
export async function addAthleteMember(url: string, parentToken: string, today: Day): Promise<void> {
  const member = await joinFamily(url, parentToken, 'athlete', 'Sam');
  const { add, records, authorMemberId } = createMemberContext(member, today);
  const date = shiftDay(today, -4);
  const text = 'It helps to say “look” to myself before every pass.';
  add('note', date, { athleteId: 'sam', date, text, skillIds: ['scanning'], authorMemberId });
  const identity = { recordType: 'member', id: member.memberId, displayName: 'Sam', athleteId: 'sam' };
  records.push({ ...identity, updatedAt: new Date().toISOString(), deleted: false });
  await pushRecords(url, records, member.token);
}
