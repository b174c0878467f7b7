import { roster, shortName } from '@cleatbook/domain/athletes/roster';
import { getSeasonYear } from '@cleatbook/domain/games/seasons';
import { groupBy } from '@cleatbook/domain/lists';
import { getRecordKey } from '@cleatbook/domain/records/registry';
import { searchEntries, searchSkills } from '@cleatbook/domain/search/search';
import type { SearchEntry } from '@cleatbook/domain/search/search-index';
import { parseQuery } from '@cleatbook/domain/search/text';
import { useLocalSearchParams } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { SearchBox } from '@/components/form';
import { EmptyState } from '@/components/page/empty-state';
import { GroupedList } from '@/components/page/grouped-list';
import { Page } from '@/components/page/page';
import { ProgressBar } from '@/components/page/progress-bar';
import { useSession } from '@/features/app/context';
import { goBack, open } from '@/features/app/navigation';
import { AthleteFilter } from '@/features/athletes/athlete-filter';
import { findOwnAthlete } from '@/features/home/own-athlete';
import { useIsParent, useRecordSet } from '@/features/records/use-records';
import { useToday } from '@/services/use-clock';
import { useMetrics } from '@/theme/metrics';
import { space } from '@/theme/tokens';
import { getResultRoute } from './result-routes';
import { ResultRow } from './result-row';
import { SkillResults } from './skill-results';
import { useSearchIndex } from './use-search-index';

const PAGE_SIZE = 50;

function NoResults({ hasQuery }: { hasQuery: boolean }): ReactNode {
  if (hasQuery) return <EmptyState icon={SearchX} title="Nothing found" hint="Try fewer or shorter words." />;
  return <EmptyState icon={Search} title="Find what you wrote" hint="Notes, reviews, opponents and more." />;
}

export function SearchScreen(): ReactNode {
  const params = useLocalSearchParams<{ athleteId?: string }>();
  const { memberId } = useSession();
  const recordSet = useRecordSet();
  const isParent = useIsParent();
  const today = useToday();
  const { margin } = useMetrics();
  const { index, progress } = useSearchIndex(recordSet);
  const [request, setRequest] = useState({ query: '', athleteId: params.athleteId, limit: PAGE_SIZE });
  const { query, limit } = request;
  const athleteId = recordSet.get('athlete', request.athleteId)?.id;

  const athletes = roster(recordSet);
  const athleteIds = athleteId ? [athleteId] : athletes.map(({ id }) => id);
  const terms = parseQuery(query);
  const skillMatches = searchSkills(recordSet, terms, athleteIds);
  const { best, others } = searchEntries(index ?? [], terms, { athleteId, limit });
  const seasons = groupBy(best, ({ day }) => day && getSeasonYear(day).name);
  const seasonGroups = [...seasons].map(([title, items]) => ({ key: title ?? 'undated', title, items }));
  const isIndexing = !index && terms.length > 0;

  const getAthleteName = (id: string | undefined): string | undefined =>
    id && athleteIds.length > 1 ? shortName(recordSet, id) : undefined;
  const openEntry = (entry: SearchEntry): void => {
    const viewer = { isParent, today, athleteId: athleteId ?? findOwnAthlete(recordSet, memberId)?.id };
    const route = getResultRoute(recordSet, entry, viewer);
    Keyboard.dismiss();
    if (route) open(...route);
  };
  const loadNextPage = (): void => {
    if (best.length + others.length === limit) setRequest({ ...request, limit: limit + PAGE_SIZE });
  };
  return (
    <Page title="Search" onBack={goBack}>
      <View style={{ paddingHorizontal: margin, paddingBottom: space.card }}>
        <SearchBox
          label="Search words"
          placeholder="Word or name"
          autoFocus
          query={query}
          onChange={(text) => setRequest({ query: text, athleteId, limit: PAGE_SIZE })}
        />
      </View>
      <GroupedList<SearchEntry>
        groups={[...seasonGroups, { key: 'others', title: 'Other matches', items: others }]}
        getKey={({ record }) => getRecordKey(record)}
        renderRow={(entry) => (
          <ResultRow
            entry={entry}
            terms={terms}
            athleteName={getAthleteName(entry.athleteId)}
            today={today}
            onPress={() => openEntry(entry)}
          />
        )}
        empty={!isIndexing && skillMatches.length === 0 && <NoResults hasQuery={terms.length > 0} />}
        scrollResetKey={query}
        keyboardDismissMode="on-drag"
        onEndReached={loadNextPage}
      >
        <AthleteFilter
          label="Athlete"
          value={athleteId}
          onChange={(id) => setRequest({ query, athleteId: id, limit: PAGE_SIZE })}
        />
        {skillMatches.length > 0 && <SkillResults matches={skillMatches} getAthleteName={getAthleteName} />}
        {isIndexing && <ProgressBar label="Searching" share={progress} />}
      </GroupedList>
    </Page>
  );
}
