import { deviceList } from '@cleatbook/domain/family/devices';
import { inviteList } from '@cleatbook/domain/family/entry';
import { z } from 'zod';
import { defineSetting } from '../local-settings';

/** The server keeps only a code's hash, so only the phone that made an invite has its `code`. */
const knownInvite = inviteList.shape.invites.element.extend({ code: z.string().optional() });
export type KnownInvite = z.infer<typeof knownInvite>;

/** The open invites and the family's phones, as they were last fetched. */
export const KNOWN_INVITES = defineSetting('knownInvites', z.array(knownInvite), []);
export const KNOWN_DEVICES = defineSetting('knownDevices', deviceList.shape.devices, []);
/** This phone came in by the recovery key, and has yet to say which phone was lost. */
export const HAS_RECOVERED = defineSetting('hasRecovered', z.boolean(), false);
/** Why this phone is out of its family. It is set while the phone waits for its user to export the unsent work. */
export const REVOCATION_MESSAGE = defineSetting('revocationMessage', z.string());
