import { getTotals } from '@cleatbook/domain/games/totals';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { pluralize } from '@cleatbook/domain/words';
import { type ReactNode, useState } from 'react';
import Trophy from 'lucide-react-native/icons/trophy';
import { EmptyState } from '@/components/page/empty-state';
import { Figures } from '@/components/page/figures';
import { GroupedList } from '@/components/page/grouped-list';
import { Choices } from '@/components/page/chip';
import { GameRow } from './game-row';

interface Season {
  name: string;
  games: ActiveRecord<'gameReview'>[];
}

interface Props {
  summary: ReactNode;
  seasons: readonly Season[];
  onAdd(): void;
  onOpen(id: string): void;
  onDelete(id: string): void;
}

function SeasonFigures({ season }: { season: Season }): ReactNode {
  const totals = getTotals(season.games);
  const figures = [
    { title: 'W–L–D', value: totals.record ?? '—' },
    { title: 'Minutes', value: totals.minutes ?? '—' },
    { title: 'Goals', value: totals.goals ?? '—' },
    { title: 'Assists', value: totals.assists ?? '—' },
  ];
  return <Figures figures={figures} />;
}

export function GamesScreen({ summary, seasons, onAdd, onOpen, onDelete }: Props): ReactNode {
  const [selectedName, setSelectedName] = useState<string>();
  const season = seasons.find(({ name }) => name === selectedName) ?? seasons[0];
  return (
    <GroupedList
      groups={
        season
          ? [
              {
                key: season.name,
                title: `${season.name} season`,
                end: pluralize(season.games.length, 'game'),
                items: season.games,
              },
            ]
          : []
      }
      getKey={(game) => game.id}
      renderRow={(game) => <GameRow review={game} onOpen={onOpen} onDelete={onDelete} />}
      empty={
        <EmptyState icon={Trophy} title="No games yet" hint="Review a game to keep its score and what you learned." />
      }
      action={{ title: 'Review game', onPress: onAdd }}
    >
      {summary}
      {seasons.length > 1 && (
        <Choices
          isScrollable
          label="Season"
          options={seasons.map(({ name }) => ({ value: name, title: name }))}
          value={season?.name}
          onChange={setSelectedName}
        />
      )}
      {season && <SeasonFigures season={season} />}
    </GroupedList>
  );
}
