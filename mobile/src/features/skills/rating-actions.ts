import type { Day } from '@cleatbook/domain/days';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import type { Fields } from '@cleatbook/domain/records/registry';
import { getNextOrderTimestamp, getOrderTimestamp, getRatingHistory } from '@cleatbook/domain/skills/ratings';
import type { Device } from '@/services/device';
import type { Session } from '@/store/session';

export interface RatingContext {
  session: Session;
  device: Pick<Device, 'now' | 'newId'>;
  athleteId: string;
  today: Day;
}

/** Returns the `createdAt` to save under `id`: a new rating goes last in its day, and an edited one keeps its position. */
export function getCreatedAt(
  recordSet: RecordSet,
  id: string,
  { athleteId, skillId, ratedAt }: Pick<Fields<'skillRating'>, 'athleteId' | 'skillId' | 'ratedAt'>,
  nowMs: number,
): string {
  const stored = recordSet.get('skillRating', id);
  if (stored) return getOrderTimestamp(stored);
  return getNextOrderTimestamp(getRatingHistory(recordSet, athleteId, skillId), ratedAt, nowMs);
}

/** Saves a rating dated today, by this phone's member. */
export function addRating(
  { session, device, athleteId, today }: RatingContext,
  { id, skillId, stars }: { id: string; skillId: string; stars: number },
): void {
  const fields = { athleteId, skillId, stars, ratedAt: today, authorMemberId: session.memberId };
  const createdAt = getCreatedAt(session.recordStore.recordSet, id, fields, device.now());
  session.records.save('skillRating', id, { ...fields, createdAt });
}
