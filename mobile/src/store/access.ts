import { type DeviceKind, deviceList, type FamilyDevice } from '@cleatbook/domain/family/devices';
import { type IssuedKey, issuedKey } from '@cleatbook/domain/family/entry';
import type { Role } from '@cleatbook/domain/family/records';
import type { SyncRecord } from '@cleatbook/domain/records/registry';
import { z } from 'zod';
import type { Device } from '@/services/device';
import { parseResponse } from './api';
import type { Session } from './session';
import { KNOWN_DEVICES } from './settings/access';
import { IS_RECOVERY_KEY_UNSAVED } from './settings/home';
import { SYNC_ENABLED } from './settings/sync';

const changeReply = z.object({ records: z.array(z.custom<SyncRecord>()), cursor: z.number().optional() });

async function requestChange(session: Session, method: string, url: string, data?: object): Promise<void> {
  const { records, cursor } = parseResponse(changeReply, await session.http.request({ method, url, data }));
  if (!session.settings.get(SYNC_ENABLED)) session.recordStore.receive(records, cursor);
}

/** The earlier key keeps working until `confirmRecoveryKey`, so a lost reply locks nobody out. */
export async function createRecoveryKey({ http, settings }: Session): Promise<IssuedKey> {
  const key = parseResponse(issuedKey, await http.post('/families/recovery-key', { needsConfirmation: true }));
  settings.set(IS_RECOVERY_KEY_UNSAVED, true);
  return key;
}

/** A new family's first key has no `keyId`, and needs no request. */
export async function confirmRecoveryKey(session: Session, keyId: string | undefined): Promise<void> {
  if (keyId) await requestChange(session, 'POST', '/families/recovery-key/confirm', { keyId });
  session.settings.set(IS_RECOVERY_KEY_UNSAVED, false);
}

export function setRole(session: Session, memberId: string, role: Role): Promise<void> {
  return requestChange(session, 'PUT', `/members/${memberId}/role`, { role });
}

export function removeMember(session: Session, memberId: string): Promise<void> {
  return requestChange(session, 'DELETE', `/members/${memberId}`);
}

export function eraseFamily(session: Session): Promise<void> {
  return requestChange(session, 'DELETE', `/families/${session.familyId}`);
}

export async function refreshDevices({ http, settings }: Session, signal?: AbortSignal): Promise<FamilyDevice[]> {
  const { devices } = parseResponse(deviceList, await http.get('/devices', { signal }));
  settings.set(KNOWN_DEVICES, devices);
  return devices;
}

export async function revokeDevice(session: Session, deviceId: string): Promise<void> {
  await requestChange(session, 'DELETE', `/devices/${deviceId}`);
  session.settings.update(KNOWN_DEVICES, (devices) => devices.filter(({ id }) => id !== deviceId));
}

/**
 * Asks the server whether this phone is still in its family, and sends no record. A 401 ends the session, as on any
 * request. While sync is off nothing else would notice one, so the check repeats on foreground and on reconnecting.
 * It never runs in the background.
 */
export function startMembershipChecks(session: Session, device: Device, kind: DeviceKind): void {
  let hasChecked = false;
  const checkIfDue = (): void => {
    if (!device.isInForeground() || (hasChecked && session.settings.get(SYNC_ENABLED))) return;
    hasChecked = true;
    // Any other failure is left to the next check.
    session.http.put('/devices/current', { kind }).catch(() => undefined);
  };
  session.onClose(device.onForeground(checkIfDue));
  session.onClose(device.onConnection((isConnected) => isConnected && checkIfDue()));
  checkIfDue();
}
