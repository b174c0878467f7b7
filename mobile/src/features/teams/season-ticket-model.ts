import { isKeeper } from '@cleatbook/domain/athletes/position';
import { shortName } from '@cleatbook/domain/athletes/roster';
import { getTestTitle } from '@cleatbook/domain/fitness-tests/catalogue';
import { listPersonalBests } from '@cleatbook/domain/fitness-tests/results';
import { formatTestValue } from '@cleatbook/domain/fitness-tests/units';
import { listReviews } from '@cleatbook/domain/games/seasons';
import { getTotals } from '@cleatbook/domain/games/totals';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import { getSkillChanges, summarizeChanges } from '@cleatbook/domain/skills/changes';
import type { TeamSeason } from '@cleatbook/domain/teams/seasons';
import type { TicketContent } from '@/components/ticket/ticket';

/** The stub has room for this many gains, and as many personal bests. */
const MAX_HIGHLIGHT_COUNT = 2;

export function getSeasonTicketContent(recordSet: RecordSet, season: TeamSeason): TicketContent {
  const { athleteId, team, from, to } = season;
  const totals = getTotals(listReviews(recordSet, athleteId, { from, to, teamId: team.id }));
  const counts = isKeeper(recordSet.get('athlete', athleteId) ?? {})
    ? { Minutes: totals.minutes, Saves: totals.saves, 'Clean sheets': totals.cleanSheets }
    : { Minutes: totals.minutes, Goals: totals.goals, Assists: totals.assists };
  const countLines = Object.entries(counts).flatMap(([label, count]) => (count ? { label, value: String(count) } : []));
  const gainLines = summarizeChanges(getSkillChanges(recordSet, athleteId, season))
    .gains.slice(0, MAX_HIGHLIGHT_COUNT)
    .map(({ skill, before, after }) => ({ label: skill.name, value: `${before} to ${after} stars` }));
  const unit = recordSet.list('family')[0]?.unit ?? 'km';
  const bestLines = listPersonalBests(recordSet, athleteId, season)
    .slice(0, MAX_HIGHLIGHT_COUNT)
    .map(({ test, result }) => ({
      label: getTestTitle(test),
      value: `Best ${formatTestValue(test, result.value, unit)}`,
      isHighlighted: true,
    }));
  return {
    occasion: 'Season complete',
    day: to,
    athleteName: shortName(recordSet, athleteId),
    title: team.hasName ? team.name : 'Season',
    value: String(totals.gameCount),
    unit: totals.gameCount === 1 ? 'Game' : 'Games',
    stubLines: [...countLines, ...gainLines, ...bestLines],
  };
}
