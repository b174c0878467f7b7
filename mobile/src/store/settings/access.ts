import { invite } from '@cleatbook/domain/family/entry';
import { role } from '@cleatbook/domain/family/records';
import { z } from 'zod';
import { defineSetting } from '../local-settings';

const openInvite = invite.extend({
  role,
  /** Who was in the family when it was made. Any change may have used or voided the code. */
  lineup: z.string(),
});
export type OpenInvite = z.infer<typeof openInvite>;

/** The server keeps only a code's hash, so only the phone that made one can show it again. */
export const LAST_INVITE = defineSetting('lastInvite', openInvite);
/** This phone came in by the recovery key, and has yet to say which phone was lost. */
export const HAS_RECOVERED = defineSetting('hasRecovered', z.boolean(), false);
