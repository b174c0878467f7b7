import type { Occurrence } from '@cleatbook/domain/schedule/occurrences';
import { open } from './navigation';

export function openOccurrence({ id, athleteId }: Pick<Occurrence, 'id' | 'athleteId'>): void {
  open('/event', { athleteId, id });
}
