import type { GameLog } from '@cleatbook/domain/sideline/logs';
import type { SettingReader } from '@/store/local-settings';
import { CLOCK_OFFSET_SEC, SCORER_ID } from '@/store/settings/sideline';

interface Settings {
  get: SettingReader;
}

export function isOwnLog(settings: Settings, log: GameLog): boolean {
  return !!log.scorerId && log.scorerId === settings.get(SCORER_ID);
}

/** How far the clock of the phone that keeps `log` is ahead of this phone's. */
export function getScorerSkewMs(settings: Settings, log: GameLog): number {
  return isOwnLog(settings, log) ? 0 : (settings.get(CLOCK_OFFSET_SEC) - (log.clockOffsetSec ?? 0)) * 1000;
}
