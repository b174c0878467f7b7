import hash from '@emotion/hash';
import type { Day } from '../days';
import { normalizeName } from '../games/names';
import { compareText } from '../lists';
import type { RecordSet } from '../records/record-set';

const UNNAMED_TEAM = 'Main team';

export interface Team {
  id: string;
  name: string;
  /** False for the first team of an athlete with no club, whose `name` is a placeholder. */
  hasName: boolean;
  clubSince?: Day | null;
}

/** Returns the team of a record that is dated `day` and whose `teamId` may be absent or dangling. */
export type TeamResolver = (teamId: string | null | undefined, day: Day) => Team;

function getFirstTeam(recordSet: RecordSet, athleteId: string): Team {
  const record = recordSet.get('team', athleteId);
  const name = record?.name ?? recordSet.get('athlete', athleteId)?.club;
  return { id: athleteId, name: name ?? UNNAMED_TEAM, hasName: !!name, clubSince: record?.clubSince };
}

/** The athlete's teams: clubs first, latest first, then the others by name. There is always at least one. */
export function listTeams(recordSet: RecordSet, athleteId: string): Team[] {
  const addedTeams = recordSet
    .list('team', athleteId)
    .filter(({ id }) => id !== athleteId)
    .sort((a, b) => compareText(a.name, b.name) || compareText(a.id, b.id))
    .map(({ id, name, clubSince }) => ({ id, name, hasName: true, clubSince }));
  return [getFirstTeam(recordSet, athleteId), ...addedTeams].sort((a, b) =>
    compareText(b.clubSince ?? '', a.clubSince ?? ''),
  );
}

/** The form of `getTeam` for a loop over many records. */
export function createTeamResolver(recordSet: RecordSet, athleteId: string): TeamResolver {
  const teams = listTeams(recordSet, athleteId);
  const teamsById = new Map<unknown, Team>(teams.map((team) => [team.id, team]));
  const firstTeam = getFirstTeam(recordSet, athleteId);
  return (teamId, day) =>
    teamsById.get(teamId) ?? teams.find(({ clubSince }) => !!clubSince && clubSince <= day) ?? firstTeam;
}

/** The team that `record` names. A record that names none belongs to the athlete's club as of `day`. */
export function getTeam(recordSet: RecordSet, record: { athleteId: string; teamId?: string | null }, day: Day): Team {
  return createTeamResolver(recordSet, record.athleteId)(record.teamId, day);
}

/** The id derives from `name`, so two offline phones that add the same team make one record. */
export function createTeamId(recordSet: RecordSet, athleteId: string, name: string): string {
  const baseId = `${athleteId}.${hash(normalizeName(name))}`;
  let id = baseId;
  // A renamed team keeps the id of its former name.
  for (let suffix = 2; recordSet.get('team', id); suffix++) id = `${baseId}.${suffix}`;
  return id;
}
