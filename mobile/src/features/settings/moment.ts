import { timeOfDay, wallTimeOf } from '@cleatbook/domain/schedule/wall-time';
import { clock } from '@/components/format';

/** What this phone's clock shows at an instant. */
export function clockAt(instant: number): string {
  return clock(timeOfDay(wallTimeOf(instant)));
}
