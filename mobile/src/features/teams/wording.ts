import type { TeamSeason } from '@cleatbook/domain/teams/seasons';
import { fullDate, shortDate } from '@/components/format';

/** "Aug 1 to Nov 20, 2026" */
export function formatSeasonDates({ from, to }: TeamSeason): string {
  return `${shortDate(from, to)} to ${fullDate(to)}`;
}
