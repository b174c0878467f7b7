import hash from '@emotion/hash';
import type { Day } from '../days';
import { normalizeName } from '../games/names';
import { compareText, memoize } from '../lists';
import type { RecordSet } from '../records/record-set';
import type { Fields } from '../records/registry';

const UNNAMED_TEAM = 'Main team';
const ERASED_TEAM = 'Deleted team';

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

/** An offline phone or a restore can give a deleted team a record, which must not fall to the club. */
function getDeletedTeam(recordSet: RecordSet, id: string): Team {
  const name = recordSet.stored('team', id)?.name as string | undefined;
  return { id, name: name ?? ERASED_TEAM, hasName: true };
}

const listTeamIds = memoize((records: readonly { teamId?: string | null }[]) => [
  ...new Set(records.flatMap(({ teamId }) => teamId ?? [])),
]);

function listActiveTeams(recordSet: RecordSet, athleteId: string): Team[] {
  const addedTeams = recordSet
    .list('team', athleteId)
    .filter(({ id }) => id !== athleteId)
    .sort((a, b) => compareText(a.name, b.name) || compareText(a.id, b.id))
    .map(({ id, name, clubSince }) => ({ id, name, hasName: true, clubSince }));
  return [getFirstTeam(recordSet, athleteId), ...addedTeams].sort((a, b) =>
    compareText(b.clubSince ?? '', a.clubSince ?? ''),
  );
}

/** The athlete's teams: clubs, latest first, then the others by name, then deleted ones with games. Never empty. */
export function listTeams(recordSet: RecordSet, athleteId: string): Team[] {
  const activeTeams = listActiveTeams(recordSet, athleteId);
  const deletedTeams = listTeamIds(recordSet.list('gameReview', athleteId))
    .filter((id) => activeTeams.every((team) => team.id !== id))
    .map((id) => getDeletedTeam(recordSet, id));
  return [...activeTeams, ...deletedTeams];
}

/** The form of `getTeam` for a loop over many records. */
export function createTeamResolver(recordSet: RecordSet, athleteId: string): TeamResolver {
  const teams = listActiveTeams(recordSet, athleteId);
  const teamsById = new Map<unknown, Team>(teams.map((team) => [team.id, team]));
  const firstTeam = getFirstTeam(recordSet, athleteId);
  return (teamId, day) => {
    if (teamId) return teamsById.get(teamId) ?? getDeletedTeam(recordSet, teamId);
    return teams.find(({ clubSince }) => !!clubSince && clubSince <= day) ?? firstTeam;
  };
}

/** The team that `record` names. A record that names none belongs to the athlete's club as of `day`. */
export function getTeam(recordSet: RecordSet, record: { athleteId: string; teamId?: string | null }, day: Day): Team {
  return createTeamResolver(recordSet, record.athleteId)(record.teamId, day);
}

/** A coach who names no team is the first team's, so a former coach never gets the games of a new club. */
export function getCoachTeam(recordSet: RecordSet, { athleteId, teamId }: Fields<'coachContact'>): Team {
  const id = teamId ?? athleteId;
  return listTeams(recordSet, athleteId).find((team) => team.id === id) ?? getDeletedTeam(recordSet, id);
}

/** The id derives from `name`, so two offline phones that add the same team make one record. */
export function createTeamId(recordSet: RecordSet, athleteId: string, name: string): string {
  const baseId = `${athleteId}.${hash(normalizeName(name))}`;
  let id = baseId;
  // A renamed team keeps the id of its former name.
  for (let suffix = 2; recordSet.get('team', id); suffix++) id = `${baseId}.${suffix}`;
  return id;
}
