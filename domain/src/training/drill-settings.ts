import { getAge } from '../athletes/age';
import type { Day } from '../days';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';
import { getRatingHistory, getStarsOnDay } from '../skills/ratings';
import type { Drill } from './drill';

/** Without a rating, an athlete of this age starts at level 2. A younger one never starts above it. */
const EXPERIENCED_AGE = 11;

function findSetting(
  recordSet: RecordSet,
  athleteId: string,
  drillId: string,
): ActiveRecord<'drillSetting'> | undefined {
  return recordSet.list('drillSetting', athleteId).find((setting) => setting.drillId === drillId);
}

/** Returns the id under which every phone stores this athlete's setting for this drill. */
export function getDrillSettingId(recordSet: RecordSet, athleteId: string, drillId: string): string {
  return findSetting(recordSet, athleteId, drillId)?.id ?? `${athleteId}:${drillId}`;
}

/** Returns the level that was last chosen. Before that, it follows the stars of the drill's main skill, or the age. */
export function getDrillLevel(recordSet: RecordSet, athlete: ActiveRecord<'athlete'>, drill: Drill, day: Day): number {
  const chosenLevel = findSetting(recordSet, athlete.id, drill.id)?.level;
  if (chosenLevel) return chosenLevel;
  const isExperienced = getAge(athlete, day) >= EXPERIENCED_AGE;
  const stars = getStarsOnDay(getRatingHistory(recordSet, athlete.id, drill.skillIds[0] ?? ''), day);
  if (stars === undefined) return isExperienced ? 2 : 1;
  return Math.min(Math.ceil(stars / 2), isExperienced ? 3 : 2);
}

export function findPinnedVideo(
  recordSet: RecordSet,
  athleteId: string,
  drillId: string,
): ActiveRecord<'video'> | undefined {
  return recordSet.get('video', findSetting(recordSet, athleteId, drillId)?.videoId);
}
