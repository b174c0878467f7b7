import type { FamilyDevice } from '@cleatbook/domain/family/devices';
import { compareText } from '@cleatbook/domain/lists';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { capitalized, pluralize } from '@cleatbook/domain/words';

export type Member = ActiveRecord<'member'>;

const DEVICE_NAMES: Record<string, string | undefined> = { iphone: 'iPhone', ipad: 'iPad', android: 'Android' };

/** Parents first, then by name. */
export function sortMembers(members: readonly Member[]): Member[] {
  return [...members].sort(
    (a, b) => compareText(b.role ?? '', a.role ?? '') || a.displayName.localeCompare(b.displayName),
  );
}

/** This phone first, then the most recently synced. */
export function listMemberDevices(devices: readonly FamilyDevice[], memberId: string): FamilyDevice[] {
  return devices
    .filter((device) => device.memberId === memberId)
    .sort(
      (a, b) => Number(b.isCurrent) - Number(a.isCurrent) || compareText(b.lastSyncedAt ?? '', a.lastSyncedAt ?? ''),
    );
}

export function getDeviceName({ kind }: FamilyDevice): string | undefined {
  return DEVICE_NAMES[kind ?? ''];
}

export function formatLastSync({ lastSyncedAt }: FamilyDevice, now: number): string {
  if (!lastSyncedAt) return 'not synced yet';
  const minutes = Math.floor((now - Date.parse(lastSyncedAt)) / 60_000);
  // The server stores the time once a minute, so a phone that is syncing now can be a minute behind.
  if (minutes < 2) return 'synced just now';
  if (minutes < 60) return `synced ${minutes} min ago`;
  const hours = Math.floor(minutes / 60);
  return `synced ${hours < 24 ? pluralize(hours, 'hour') : pluralize(Math.floor(hours / 24), 'day')} ago`;
}

function listDeviceFacts(devices: readonly FamilyDevice[], isSelf: boolean, now: number): (string | undefined)[] {
  const [device] = devices;
  if (isSelf) return [devices.length > 1 ? `this phone and ${devices.length - 1} more` : 'this phone'];
  if (!device) return [];
  return [devices.length > 1 ? pluralize(devices.length, 'phone') : getDeviceName(device), formatLastSync(device, now)];
}

/** As in "Athlete, Android, synced 5 min ago". */
export function describeMember(member: Member, devices: readonly FamilyDevice[], isSelf: boolean, now: number): string {
  const facts =
    member.deviceIds?.length === 0 ? ['no phone'] : listDeviceFacts(listMemberDevices(devices, member.id), isSelf, now);
  return [capitalized(member.role ?? ''), ...facts].filter(Boolean).join(', ');
}

/** A parent whose phone has never synced may never have received its token, and so could not run the family. */
export function isLastActiveParent(
  members: readonly Member[],
  devices: readonly FamilyDevice[],
  memberId: string,
): boolean {
  const parentIds = members.filter(({ role }) => role === 'parent').map(({ id }) => id);
  const isOtherParentDevice = (device: FamilyDevice): boolean =>
    device.memberId !== memberId && parentIds.includes(device.memberId) && device.lastSyncedAt !== null;
  return parentIds.includes(memberId) && !devices.some(isOtherParentDevice);
}
