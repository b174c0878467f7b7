import { shiftDay } from '../days';
import { type FitnessTest, listTests } from '../fitness-tests/catalogue';
import { getTestHistory } from '../fitness-tests/results';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';
import { type Occurrence, occurrencesBetween } from '../schedule/occurrences';
import type { WallTime } from '../schedule/wall-time';
import { isExcused } from '../time-off/attendance';
import { findEventLog } from '../today/logging';
import { newestVideos } from '../videos/library';

const LOOKAHEAD_DAYS = 365;

export type VideoLink = ActiveRecord<'video'> & { url: string };

/** Newest first. An uploaded clip needs a family's sign-in, so it cannot be on a profile. */
export function listVideoLinks(recordSet: RecordSet, athleteId: string): VideoLink[] {
  return newestVideos(recordSet.list('video', athleteId)).filter(
    (video): video is VideoLink => video.source === 'link' && !!video.url,
  );
}

export function listTestBests(recordSet: RecordSet, athleteId: string): { test: FitnessTest; value: number }[] {
  return listTests(recordSet).flatMap((test) => {
    const { best } = getTestHistory(recordSet, athleteId, test);
    return best ? { test, value: best.value } : [];
  });
}

/** Returns the games at which a coach can still see the athlete, in time order. */
export function listComingGames(recordSet: RecordSet, athleteId: string, now: WallTime): Occurrence[] {
  const today = now.slice(0, 10);
  return occurrencesBetween(recordSet, athleteId, today, shiftDay(today, LOOKAHEAD_DAYS), today)
    .filter(({ type, cancelled, allDay, start }) => type === 'game' && !cancelled && (allDay || start > now))
    .filter((game) => !findEventLog(recordSet, game) && !isExcused(recordSet, game));
}
