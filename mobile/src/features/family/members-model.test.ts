import { record } from '@cleatbook/test/support/records';
import { expect, test } from 'vitest';
import { describeMember, isLastActiveParent, type Member } from './members-model';

const NOW = Date.UTC(2027, 2, 10);
const createMember = (id: string, role: string) => record('member', { id, role }) as Member;
const createDevice = (memberId: string, kind: string | null, minutesAgo: number | null) => ({
  id: `${memberId}-${kind}`,
  memberId,
  kind,
  lastSyncedAt: minutesAgo === null ? null : new Date(NOW - minutesAgo * 60_000).toISOString(),
  isCurrent: false,
});

test.each([
  ['Athlete, Android, synced 5 min ago', [createDevice('sam', 'android', 5)]],
  ['Athlete, 2 phones, synced 1 hour ago', [createDevice('sam', 'ipad', 5000), createDevice('sam', 'iphone', 70)]],
  ['Athlete, synced 3 days ago', [createDevice('sam', 'watch', 5000)]],
  ['Athlete, not synced yet', [createDevice('sam', null, null)]],
])('a member’s row says "%s"', (expected, devices) => {
  expect(describeMember(createMember('sam', 'athlete'), devices, false, NOW)).toBe(expected);
});

test.each([
  [null, true],
  [5, false],
])('when the other parent last synced %s minutes ago, isLastActiveParent is %s', (minutesAgo, expected) => {
  const members = [createMember('alex', 'parent'), createMember('jo', 'parent')];
  const devices = [createDevice('alex', 'iphone', 0), createDevice('jo', null, minutesAgo)];
  expect(isLastActiveParent(members, devices, 'alex')).toBe(expected);
});
