import { isKeeper } from '@cleatbook/domain/athletes/position';
import type { Day } from '@cleatbook/domain/days';
import { listPendingGames } from '@cleatbook/domain/games/pending';
import { groupBy } from '@cleatbook/domain/lists';
import { createTeamResolver } from '@cleatbook/domain/teams/teams';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactNode, useState } from 'react';
import { formatMonth } from '@/components/format';
import { ask } from '@/components/overlay/dialog';
import { RowGroup } from '@/components/page/card';
import { EmptyState } from '@/components/page/empty-state';
import { Figures } from '@/components/page/figures';
import { GroupedList } from '@/components/page/grouped-list';
import { Row } from '@/components/page/row';
import { open } from '@/features/app/navigation';
import { useDashboard } from '@/features/dashboard/use-dashboard';
import { useIsParent, useRecordSet } from '@/features/records/use-records';
import { useToday } from '@/services/use-clock';
import { GameRow } from './game-row';
import { GamesFilters } from './games-filters';
import { buildGamesModel, type GamesFilter, type GamesModel, getFigures } from './games-model';
import { PendingGames } from './pending-games';
import { formatGameChoice } from './wording';

const MAX_OFFERED_GAMES = 5;

function SeasonRows({ athleteId, model }: { athleteId: string; model: GamesModel }): ReactNode {
  const { teams, seasons } = model;
  const isParent = useIsParent();
  const hasManyTeams = teams.length > 1;
  const hasTeamsPage = hasManyTeams || seasons.length > 0;
  const openEndSeason = async (): Promise<void> => {
    const answers = teams.map(({ id, name }) => ({ value: id, title: name }));
    const teamId = model.teamId ?? (hasManyTeams ? await ask({ title: 'Which team?' }, answers) : teams[0]?.id);
    if (teamId) open('/end-season', { athleteId, teamId });
  };
  if (!isParent && !hasTeamsPage) return null;
  return (
    <RowGroup>
      {hasTeamsPage && <Row title="Teams and seasons" onPress={() => open('/teams', { athleteId })} />}
      {isParent && <Row title="End season" onPress={() => void openEndSeason()} />}
    </RowGroup>
  );
}

export function GamesScreen(): ReactNode {
  const { athlete, summary } = useDashboard();
  const recordSet = useRecordSet();
  const today = useToday();
  const [filter, setFilter] = useState<GamesFilter>({});
  const athleteId = athlete.id;
  const model = buildGamesModel(recordSet, athleteId, filter, today);
  const { teams, teamId, reviews } = model;
  const hasGames = model.years.length > 0;
  const resolveTeam = createTeamResolver(recordSet, athleteId);
  const getOtherTeamName = (reviewTeamId: string | null | undefined, date: Day): string | undefined => {
    const team = resolveTeam(reviewTeamId, date);
    return team.id === resolveTeam(teamId, today).id ? undefined : team.name;
  };

  const chooseGameToReview = async (): Promise<void> => {
    const answers = listPendingGames(recordSet, athleteId, today)
      .slice(-MAX_OFFERED_GAMES)
      .reverse()
      .map((game) => ({ value: { id: game.id }, title: formatGameChoice(game, today) }));
    const newGame = { value: { athleteId, teamId }, title: 'Another game' };
    const params =
      answers.length > 0
        ? await ask<Record<string, string | undefined>>({ title: 'Which game?' }, [...answers, newGame])
        : newGame.value;
    if (params) open('/review', params);
  };
  const groups = [...groupBy(reviews, ({ date }) => date.slice(0, 7))].map(([month, items]) => ({
    key: month,
    title: formatMonth(`${month}-01`),
    items,
  }));
  return (
    <GroupedList
      groups={groups}
      getKey={(review) => review.id}
      renderRow={(review) => <GameRow review={review} teamName={getOtherTeamName(review.teamId, review.date)} />}
      empty={
        <EmptyState
          icon={Trophy}
          title={hasGames ? 'No games in this season' : 'No games yet'}
          hint="Keep the score at the field, or review a game afterward."
        />
      }
      footer={(hasGames || teams.length > 1) && <SeasonRows athleteId={athleteId} model={model} />}
      action={{ title: 'Review game', onPress: () => void chooseGameToReview() }}
    >
      {summary}
      {hasGames && <GamesFilters model={model} onChange={setFilter} />}
      {reviews.length > 0 && <Figures figures={getFigures(model.totals, isKeeper(athlete))} />}
      <PendingGames
        athleteId={athleteId}
        teamId={teamId}
        from={model.year.from}
        duplicatePairs={model.duplicatePairs}
      />
    </GroupedList>
  );
}
