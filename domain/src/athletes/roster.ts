import { type Day, weekDays } from '../days';
import { memoize, compareText, getOrCreate } from '../lists';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';
import { listDayLogs } from '../today/logging';

const inOrderAdded = memoize((athletes: readonly ActiveRecord<'athlete'>[]) =>
  [...athletes].sort((a, b) => compareText(a.createdAt ?? '', b.createdAt ?? '') || compareText(a.id, b.id)),
);

/** The family's athletes, in the same order on every phone. */
export function roster(recordSet: RecordSet): readonly ActiveRecord<'athlete'>[] {
  return inOrderAdded(recordSet.list('athlete'));
}

const firstName = (name: string): string => name.replace(/ .*/, '');

/** What the family calls an athlete: the first name, unless a sibling shares it. */
export function shortName(recordSet: RecordSet, athleteId: string): string {
  const name = recordSet.get('athlete', athleteId)?.name ?? '';
  const isShared = roster(recordSet).some(
    (other) => other.id !== athleteId && firstName(other.name) === firstName(name),
  );
  return isShared ? name : firstName(name);
}

interface Activity {
  label: string;
  day: Day;
}

type ActivityRecord =
  ActiveRecord<'skillRating'> | ActiveRecord<'workout'> | ActiveRecord<'gameReview'> | ActiveRecord<'video'>;

const ACTIVITY_TYPES = ['skillRating', 'workout', 'gameReview', 'video'] as const;
const ACTIVITY_LABELS = { skillRating: 'Rated', workout: 'Workout', gameReview: 'Game', video: 'Video' };

function getActivityDay(record: ActivityRecord): Day {
  return record.recordType === 'skillRating' ? record.ratedAt : record.date;
}

/** The record with the latest day up to `today`. Within a day, the one that was edited last. */
function findLatest(records: readonly ActivityRecord[], today: Day): ActivityRecord | undefined {
  let latest: ActivityRecord | undefined;
  let latestDay = '';
  records.forEach((record) => {
    const day = getActivityDay(record);
    if (day < latestDay || day > today) return;
    if (latest && day === latestDay && record.updatedAt <= latest.updatedAt) return;
    latest = record;
    latestDay = day;
  });
  return latest;
}

/** For each list, the result of `findLatest` by `today`. */
const getLatestCache = memoize((_records: readonly ActivityRecord[]) => new Map<Day, ActivityRecord | undefined>());

export function getLastActivity(recordSet: RecordSet, athleteId: string, today: Day): Activity | undefined {
  const latestOfEachType = ACTIVITY_TYPES.flatMap((type) => {
    const records = recordSet.listRecent(type, athleteId, today) as readonly ActivityRecord[];
    return getOrCreate(getLatestCache(records), today, () => findLatest(records, today)) ?? [];
  });
  const latest = findLatest(latestOfEachType, today);
  return latest && { label: ACTIVITY_LABELS[latest.recordType], day: getActivityDay(latest) };
}

/** Returns the days of this week on which any of `athleteIds` has a workout or a game. */
export function getActiveDays(recordSet: RecordSet, athleteIds: readonly string[], today: Day): Day[] {
  return weekDays(today).filter((day) => athleteIds.some((id) => listDayLogs(recordSet, id, day).length > 0));
}
