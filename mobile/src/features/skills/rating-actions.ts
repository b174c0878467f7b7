import type { Day } from '@cleatbook/domain/days';
import { getNextOrderTimestamp, getRatingHistory } from '@cleatbook/domain/skills/ratings';
import type { Device } from '@/services/device';
import type { Session } from '@/store/session';

export interface RatingContext {
  session: Session;
  device: Pick<Device, 'now' | 'newId'>;
  athleteId: string;
  today: Day;
}

/** Saves a rating dated today, by this phone's member. */
export function addRating(
  { session, device, athleteId, today }: RatingContext,
  { id, skillId, stars }: { id: string; skillId: string; stars: number },
): void {
  const fields = { athleteId, skillId, stars, ratedAt: today, authorMemberId: session.memberId };
  const history = getRatingHistory(session.recordStore.recordSet, athleteId, skillId);
  const createdAt = getNextOrderTimestamp(history, today, device.now());
  session.records.save('skillRating', id, { ...fields, createdAt });
}
