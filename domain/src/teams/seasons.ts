import { type Day, daysBetween, shiftDay } from '../days';
import { getSeasonYear, listReviews } from '../games/seasons';
import { compareText } from '../lists';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';
import { listTickedCoaches } from '../reports/recipients';
import { createTeamResolver, getCoachTeam, type Team } from './teams';

const MAX_SEASON_DAYS = 365;

export interface TeamSeason {
  athleteId: string;
  team: Team;
  from: Day;
  to: Day;
}

export type EndedSeason = TeamSeason & { id: string };

/** Latest first. */
export function listEndedSeasons(recordSet: RecordSet, athleteId: string): EndedSeason[] {
  const resolveTeam = createTeamResolver(recordSet, athleteId);
  return recordSet
    .list('season', athleteId)
    .map(({ id, teamId, startDate, endDate }) => ({
      id,
      athleteId,
      team: resolveTeam(teamId, endDate),
      from: startDate,
      to: endDate,
    }))
    .sort((a, b) => compareText(b.to, a.to) || compareText(a.id, b.id));
}

/** The day after the team's last season or, if it had none within a year, the start of the season year of its last game. */
export function proposeSeasonStart(recordSet: RecordSet, athleteId: string, teamId: string, lastDay: Day): Day {
  const previous = listEndedSeasons(recordSet, athleteId).find(({ team, to }) => team.id === teamId && to < lastDay);
  if (previous && daysBetween(previous.to, lastDay) <= MAX_SEASON_DAYS) return shiftDay(previous.to, 1);
  const [lastReview] = listReviews(recordSet, athleteId, {
    from: shiftDay(lastDay, -MAX_SEASON_DAYS),
    to: lastDay,
    teamId,
  });
  return getSeasonYear(lastReview?.date ?? lastDay).from;
}

/** The team's coaches who get the weekly report. */
export function listTeamRecipients(
  recordSet: RecordSet,
  { athleteId, team }: TeamSeason,
): ActiveRecord<'coachContact'>[] {
  if (!recordSet.get('reportSchedule', athleteId)?.enabled) return [];
  return listTickedCoaches(recordSet, athleteId).filter((coach) => getCoachTeam(recordSet, coach).id === team.id);
}
