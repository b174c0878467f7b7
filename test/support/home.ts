import { roster } from '@cleatbook/domain/athletes/roster';
import type { SyncRecord } from '@cleatbook/domain/records/registry';
import type { HomeContext } from '@cleatbook/mobile/src/features/home/home-row';
import { LocalSettings } from '@cleatbook/mobile/src/store/local-settings';
import { createRecordSet } from './records';

interface Options extends Partial<HomeContext> {
  /** Stored values of local settings, by name. */
  settings?: Record<string, unknown>;
}

/** Returns what Home's row sources read on a parent's phone, for the athlete "sam" and `records`. */
export function createHomeContext(records: SyncRecord[], { settings = {}, ...overrides }: Options = {}): HomeContext {
  const recordSet = createRecordSet(...records);
  const localSettings = new LocalSettings(settings, () => {});
  const now = overrides.now ?? '2027-03-10T18:00';
  return {
    recordSet,
    athletes: roster(recordSet),
    familyId: 'family',
    memberId: 'me',
    isParent: true,
    hasSynced: true,
    today: now.slice(0, 10),
    now,
    drafts: [],
    getSetting: (setting) => localSettings.get(setting),
    formatTime: (time) => time,
    formatDay: (day) => day,
    ...overrides,
  };
}
