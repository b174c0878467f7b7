import type { Day } from '@cleatbook/domain/days';
import type { LocalValue } from './local-store';

/** This phone asked for the family's recovery key, and its user has not confirmed saving it. */
export const IS_RECOVERY_KEY_UNSAVED: LocalValue<boolean> = { name: 'isRecoveryKeyUnsaved', fallback: false };

/** For each Home row that was put off, the day on which it returns. */
export const POSTPONED_ROWS: LocalValue<Record<string, Day>> = { name: 'postponedRows', fallback: {} };
