import { shortName } from '@cleatbook/domain/athletes/roster';
import type { Drill } from '@cleatbook/domain/training/drill';
import { getHomePlan } from '@cleatbook/domain/training/home-plan';
import { listDrillGroups, listSkillDrills, listSuitableDrills } from '@cleatbook/domain/training/library';
import { useLocalSearchParams } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchBox } from '@/components/form';
import { filterOptions } from '@/components/form/select-model';
import { details } from '@/components/format';
import { EmptyState } from '@/components/page/empty-state';
import { GroupedList } from '@/components/page/grouped-list';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { Page } from '@/components/page/page';
import { Row } from '@/components/page/row';
import { Segments } from '@/components/page/segments';
import { goBack, open } from '@/features/app/navigation';
import { useRecordSet } from '@/features/records/use-records';
import { useToday } from '@/services/use-clock';
import { diagramSize } from '@/theme/diagram';
import { color, layout, radius, space } from '@/theme/tokens';
import { DrillDiagram } from './drill-diagram';
import { describeDrill } from './wording';

const SCOPE_OPTIONS = [
  { value: false, title: 'All' },
  { value: true, title: 'Fits at home' },
];

export function DrillListScreen(): ReactNode {
  const { athleteId, skillId } = useLocalSearchParams<{ athleteId: string; skillId?: string }>();
  const recordSet = useRecordSet();
  const today = useToday();
  const [query, setQuery] = useState('');
  const [isSuitableOnly, setIsSuitableOnly] = useState(false);
  const athlete = recordSet.get('athlete', athleteId);
  if (!athlete) return <NotFoundScreen />;

  const skill = recordSet.get('skill', skillId);
  const { available } = getHomePlan(recordSet, athleteId);
  const suitableDrills = new Set(listSuitableDrills(recordSet, athlete, today, available));
  const allGroups = skill
    ? [{ title: skill.name, drills: listSkillDrills(recordSet, athlete, today, { skillId: skill.id, available }) }]
    : listDrillGroups(recordSet, athlete, today);
  const groups = allGroups.map(({ title, drills }) => {
    const options = drills
      .filter((drill) => !isSuitableOnly || suitableDrills.has(drill))
      .map((drill) => ({ value: drill, title: drill.name, detail: describeDrill(recordSet, drill), group: title }));
    return { key: title, title, items: filterOptions<Drill>(options, query) };
  });
  return (
    <Page title="Drills" subtitle={shortName(recordSet, athleteId)} onBack={goBack}>
      <GroupedList
        groups={groups}
        getKey={({ value }) => value.id}
        renderRow={({ value: drill, title, detail }) => (
          <Row
            title={title}
            detail={detail}
            label={details(title, detail)}
            start={
              <View style={styles.thumbnail}>
                <View style={layout.fill}>
                  <DrillDiagram diagram={drill.diagram} isThumbnail />
                </View>
              </View>
            }
            onPress={() => open('/drill', { athleteId, id: drill.id })}
          />
        )}
        empty={<EmptyState icon={Search} title="No drill matches" hint="Try another word, or add your own." />}
        action={{ title: 'Add drill', onPress: () => open('/own-drill', { skillId }) }}
      >
        <SearchBox label="Search drills" query={query} onChange={setQuery} />
        <Segments label="Show" options={SCOPE_OPTIONS} value={isSuitableOnly} onChange={setIsSuitableOnly} />
      </GroupedList>
    </Page>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: diagramSize.thumbnailWidth,
    height: diagramSize.thumbnailHeight,
    padding: space.hair,
    borderRadius: radius.chip,
    backgroundColor: color.display,
  },
});
