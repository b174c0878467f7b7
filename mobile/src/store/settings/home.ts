import { z } from 'zod';
import { defineSetting } from '../local-settings';

/** This phone asked for the family's recovery key, and its user has not confirmed saving it. */
export const IS_RECOVERY_KEY_UNSAVED = defineSetting('isRecoveryKeyUnsaved', z.boolean(), false);

/** For each Home row that was put off, the day on which it returns. */
export const POSTPONED_ROWS = defineSetting('postponedRows', z.record(z.string(), z.string()), {});
