import { type Day, shiftDay } from '../days';
import { compareText } from '../lists';
import type { RecordSet } from '../records/record-set';
import { getTeam } from '../teams/teams';
import type { Write } from './event-writes';
import { planEnding } from './future-changes';
import { LAST_DAY } from './occurrence';
import { getSeriesValues, listScheduledDates, listSeries } from './series';
import { planSegmentWrite } from './writes';

/** Ends a team's series after `lastDay`, with one write a series. One that starts later is next season's, and stays. */
export function planTeamRepeatsEnd(
  recordSet: RecordSet,
  { athleteId, teamId, lastDay }: { athleteId: string; teamId: string; lastDay: Day },
  createId: () => string,
): Write[] {
  const from = shiftDay(lastDay, 1);
  return listSeries(recordSet, athleteId)
    .filter(({ segments }) => segments.some(({ startDate }) => startDate <= lastDay))
    .flatMap((series) => {
      const [next] = listScheduledDates(series, from, LAST_DAY, from).sort((a, b) => compareText(a.date, b.date));
      if (!next) return [];
      const values = getSeriesValues(next.span, next.date);
      if (getTeam(recordSet, { athleteId, teamId: values.teamId }, lastDay).id !== teamId) return [];
      return planSegmentWrite(createId(), { series, ...next }, planEnding(recordSet, series, from));
    });
}
