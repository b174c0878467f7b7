import type { Day } from '@cleatbook/domain/days';
import { isSameName } from '@cleatbook/domain/games/names';
import { getTeam } from '@cleatbook/domain/teams/teams';
import { pluralize } from '@cleatbook/domain/words';
import { ask } from '@/components/overlay/dialog';
import type { Session } from '@/store/session';
import { countTeamGames, joinClub, listTeamCalendars, renameTeam } from './team-actions';

/**
 * Updates the athlete's teams for a changed club, so that a new club's name is never shown over the former one's games.
 * Call it before saving the athlete. Resolves with false if the user cancels.
 */
export async function prepareClubChange(
  session: Session,
  athleteId: string,
  club: string | null | undefined,
  today: Day,
): Promise<boolean> {
  const { recordSet } = session.recordStore;
  const team = getTeam(recordSet, { athleteId }, today);
  const gameCount = team.hasName ? countTeamGames(recordSet, athleteId, team.id) : 0;
  const calendarCount = team.hasName ? listTeamCalendars(recordSet, athleteId, team.id, today).length : 0;
  const hasHistory = gameCount + calendarCount > 0;
  if (!club) {
    if (hasHistory) renameTeam(session, athleteId, team.id, team.name);
    return true;
  }
  const history = gameCount > 0 ? pluralize(gameCount, 'game') : pluralize(calendarCount, 'calendar');
  const question = {
    title: `Is ${club} a new club?`,
    message: `${team.name} has ${history}. A new club starts its own totals today.`,
  };
  const answers = [
    { value: true, title: 'New club' },
    { value: false, title: 'Same club, new name' },
  ];
  const isNewClub = hasHistory && !isSameName(team.name, club) && (await ask(question, answers));
  if (isNewClub === undefined) return false;
  if (isNewClub) joinClub(session, athleteId, club, today);
  else if (recordSet.get('team', team.id)) renameTeam(session, athleteId, team.id, club);
  return true;
}
