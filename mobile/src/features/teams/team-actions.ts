import { getFeedTeamId } from '@cleatbook/domain/calendars/club-occurrences';
import type { Day } from '@cleatbook/domain/days';
import { isSameName } from '@cleatbook/domain/games/names';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { listTickedCoaches } from '@cleatbook/domain/reports/recipients';
import { planTeamRepeatsEnd } from '@cleatbook/domain/schedule/team-repeats';
import { listTeamRecipients, type TeamSeason } from '@cleatbook/domain/teams/seasons';
import { createTeamId, createTeamResolver, getTeam, listTeams, type Team } from '@cleatbook/domain/teams/teams';
import { applyWrites } from '@/store/schedule';
import type { Session } from '@/store/session';

const TYPES_WITH_TEAM = ['coachContact', 'eventSeries', 'event', 'season', 'workout', 'gameLog'] as const;

/** Returns the id of the athlete's team called `name`, which is created if there is none. */
export function addTeam({ records, recordStore: { recordSet } }: Session, athleteId: string, name: string): string {
  const existingTeam = listTeams(recordSet, athleteId).find((team) => isSameName(team.name, name));
  if (existingTeam) return existingTeam.id;
  const id = createTeamId(recordSet, athleteId, name);
  records.save('team', id, { name }, { defaults: { athleteId } });
  return id;
}

export function renameTeam({ records }: Session, athleteId: string, teamId: string, name: string): void {
  records.save('team', teamId, { name }, { defaults: { athleteId } });
}

export function countTeamGames(recordSet: RecordSet, athleteId: string, teamId: string): number {
  const resolveTeam = createTeamResolver(recordSet, athleteId);
  return recordSet
    .list('gameReview', athleteId)
    .filter((review) => resolveTeam(review.teamId, review.date).id === teamId).length;
}

export function listTeamCalendars(
  recordSet: RecordSet,
  athleteId: string,
  teamId: string,
  day: Day,
): ActiveRecord<'calendarFeed'>[] {
  const resolveTeam = createTeamResolver(recordSet, athleteId);
  return recordSet
    .list('calendarFeed', athleteId)
    .filter((feed) => resolveTeam(getFeedTeamId(recordSet, feed), day).id === teamId);
}

/** Only a team that no record names can be deleted. */
export function canDeleteTeam(recordSet: RecordSet, athleteId: string, { id }: Team): boolean {
  const isInUse = TYPES_WITH_TEAM.some((type) => recordSet.listBy(type, 'teamId', id).length > 0);
  const hasCalendar = recordSet.list('calendarFeed', athleteId).some((feed) => getFeedTeamId(recordSet, feed) === id);
  return id !== athleteId && !isInUse && !hasCalendar && countTeamGames(recordSet, athleteId, id) === 0;
}

/** Makes `name` the athlete's club from `today` on. Call it before the athlete is saved with the new club. */
export function joinClub(session: Session, athleteId: string, name: string, today: Day): void {
  const { records } = session;
  const { recordSet } = session.recordStore;
  const resolveTeam = createTeamResolver(recordSet, athleteId);
  const formerClub = getTeam(recordSet, { athleteId }, today);
  const feedIds = listTeamCalendars(recordSet, athleteId, formerClub.id, today).flatMap(({ id, teamId }) =>
    teamId ? [] : id,
  );
  records.transact(() => {
    records.save('team', formerClub.id, { name: formerClub.name, feedIds }, { defaults: { athleteId } });
    records.save('team', addTeam(session, athleteId, name), { clubSince: today });
    // Today's games, and those of an earlier spell at the same club, would otherwise change teams.
    const resolveNewTeam = createTeamResolver(session.recordStore.recordSet, athleteId);
    for (const review of recordSet.list('gameReview', athleteId)) {
      const teamId = resolveTeam(review.teamId, review.date).id;
      if (resolveNewTeam(review.teamId, review.date).id !== teamId) records.save('gameReview', review.id, { teamId });
    }
  });
}

/** Stores the season, ends its team's repeats after the last day, and stops the weekly report to its coaches. */
export function endSeason(
  { records, recordStore: { recordSet } }: Session,
  season: TeamSeason,
  createId: () => string,
): void {
  const { athleteId, team, from, to } = season;
  const coachIds = listTeamRecipients(recordSet, season).map(({ id }) => id);
  const recipientIds = listTickedCoaches(recordSet, athleteId)
    .map(({ id }) => id)
    .filter((id) => !coachIds.includes(id));
  records.transact(() => {
    records.save('season', `${team.id}.${to}`, { athleteId, teamId: team.id, startDate: from, endDate: to });
    applyWrites(records, planTeamRepeatsEnd(recordSet, { athleteId, teamId: team.id, lastDay: to }, createId));
    for (const id of coachIds) records.save('coachContact', id, { isUnticked: true });
    if (coachIds.length > 0)
      records.save('reportSchedule', athleteId, { recipientIds, enabled: recipientIds.length > 0 });
  });
}
