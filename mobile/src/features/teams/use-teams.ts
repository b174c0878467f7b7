import { listTeams, type Team } from '@cleatbook/domain/teams/teams';
import { useSession } from '@/features/app/context';
import { useList, useRecord } from '@/features/records/use-records';

/** Renders again only when the athlete or one of their teams changes. */
export function useTeams(athleteId: string): Team[] {
  useRecord('athlete', athleteId);
  useList('team', athleteId);
  return listTeams(useSession().recordStore.recordSet, athleteId);
}
