import { isSameName } from '@cleatbook/domain/games/names';
import { createTeamId, listTeams } from '@cleatbook/domain/teams/teams';
import type { Session } from '@/store/session';

type Store = Pick<Session, 'records' | 'recordStore'>;

/** Returns the id of the athlete's team called `name`, which is created if there is none. */
export function addTeam({ records, recordStore: { recordSet } }: Store, athleteId: string, name: string): string {
  const existingTeam = listTeams(recordSet, athleteId).find((team) => isSameName(team.name, name));
  if (existingTeam) return existingTeam.id;
  const id = createTeamId(recordSet, athleteId, name);
  records.save('team', id, { name }, { defaults: { athleteId } });
  return id;
}
