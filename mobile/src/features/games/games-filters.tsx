import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { details, fullDate } from '@/components/format';
import { ask } from '@/components/overlay/dialog';
import { Chip, ChipRow } from '@/components/page/chip';
import { formatSeasonDates } from '@/features/teams/wording';
import type { GamesFilter, GamesModel, Season } from './games-model';

interface Props {
  model: GamesModel;
  onChange(filter: GamesFilter): void;
}

function formatSeason(season: Season): string {
  return season.isCurrent ? `Since ${fullDate(season.from)}` : formatSeasonDates(season);
}

export function GamesFilters({ model, onChange }: Props): ReactNode {
  const { teams, years, seasons, year, teamId } = model;
  const hasManyTeams = teams.length > 1;
  const seasonTitle = model.season ? formatSeason(model.season) : year.name;
  const chooseSeason = async (): Promise<void> => {
    const seasonKey = await ask({ title: 'Season' }, [
      ...years.map(({ name }) => ({ value: name, title: name })),
      ...seasons.map((season) => ({
        value: season.id,
        title: details(hasManyTeams && season.team.name, formatSeason(season)),
      })),
    ]);
    if (seasonKey) onChange({ seasonKey, teamId });
  };
  return (
    <ChipRow isScrollable label="Season and team">
      <Chip
        title={seasonTitle}
        label={`Season: ${seasonTitle}`}
        endIcon={ChevronDown}
        onPress={() => void chooseSeason()}
      />
      {hasManyTeams &&
        [{ id: undefined, name: 'All' }, ...teams].map(({ id, name }) => (
          <Chip
            key={id ?? ''}
            role="radio"
            title={name}
            isOn={id === teamId}
            onPress={() => onChange({ seasonKey: year.name, teamId: id })}
          />
        ))}
    </ChipRow>
  );
}
