import type { Season } from '@cleatbook/domain/games/seasons';
import { memoize } from '@cleatbook/domain/lists';
import { pluralize } from '@cleatbook/domain/words';
import type { ReactNode } from 'react';
import { ListBody } from '@/components/page/body';
import { EmptyState } from '@/components/page/empty-state';
import { Figures } from '@/components/page/figures';
import { GroupHeading } from '@/components/page/group-heading';
import { GameRow } from './game-row';

interface Props {
  summary: ReactNode;
  seasons: readonly Season[];
  onAdd(): void;
  onOpen(id: string): void;
  onDelete(id: string): void;
}

const rowsOf = memoize((seasons: readonly Season[]) => seasons.flatMap((season) => [season, ...season.games]));

function SeasonHeading({ season }: { season: Season }): ReactNode {
  const figures = [
    { title: 'W–L–D', value: season.record },
    { title: 'Minutes', value: season.minutes },
    { title: 'Goals', value: season.goals },
    { title: 'Assists', value: season.assists },
  ];
  return (
    <GroupHeading title={`${season.name} Season`} total={pluralize(season.games.length, 'game')}>
      <Figures figures={figures} />
    </GroupHeading>
  );
}

export function GamesScreen({ summary, seasons, onAdd, onOpen, onDelete }: Props): ReactNode {
  return (
    <ListBody
      items={rowsOf(seasons)}
      keyOf={(row) => ('games' in row ? row.name : row.id)}
      getItemType={(row) => ('games' in row ? 'season' : 'game')}
      render={(row) =>
        'games' in row ? <SeasonHeading season={row} /> : <GameRow game={row} onOpen={onOpen} onDelete={onDelete} />
      }
      empty={<EmptyState title="No Games Yet" hint="Review a game to keep its score and what you learned." />}
      action={{ title: 'Review Game', onPress: onAdd }}
    >
      {summary}
    </ListBody>
  );
}
