import hash from '@emotion/hash';
import { type Day, shiftDay } from '../days';
import { compareText, getOrCreate } from '../lists';
import type { RecordSet } from '../records/record-set';
import { listHomeWorkouts } from './history';

const RECENT_PRACTICE_DAYS = 7;

/** Orders skills and drills, so that sessions vary by day but never by phone. */
export interface Rotation {
  /** The last day of the past week on which a skill or drill was practiced, or the empty string. */
  getLastPracticeDay(kind: 'skillIds' | 'drillIds', id: string): Day;
  /** The drills of the past week's latest session. */
  lastSessionDrillIds: readonly string[];
  /** A pseudorandom order that depends only on the athlete and the day. */
  compareShuffled(a: string, b: string): number;
}

export function createRotation(recordSet: RecordSet, athleteId: string, day: Day): Rotation {
  const workouts = listHomeWorkouts(recordSet, athleteId, shiftDay(day, -RECENT_PRACTICE_DAYS), day).reverse();
  const sortKeys = new Map<string, string>();
  const getSortKey = (id: string): string => getOrCreate(sortKeys, id, () => hash(`${day}${id}${athleteId}`) + id);
  return {
    getLastPracticeDay: (kind, id) => workouts.find((workout) => workout[kind]?.includes(id))?.date ?? '',
    lastSessionDrillIds: workouts.find((workout) => !workout.isSingleDrill)?.drillIds ?? [],
    compareShuffled: (a, b) => compareText(getSortKey(a), getSortKey(b)),
  };
}
