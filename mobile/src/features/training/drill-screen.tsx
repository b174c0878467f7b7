import { shortName } from '@cleatbook/domain/athletes/roster';
import { getDrillLevel } from '@cleatbook/domain/training/drill-settings';
import { findDrill } from '@cleatbook/domain/training/library';
import { capitalized } from '@cleatbook/domain/words';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { details } from '@/components/format';
import { ScrollBody } from '@/components/page/body';
import { Button } from '@/components/page/button';
import { RowGroup } from '@/components/page/card';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { Page } from '@/components/page/page';
import { Row } from '@/components/page/row';
import { Section } from '@/components/page/section';
import { ValueChip } from '@/components/page/value-chip';
import { useSession } from '@/features/app/context';
import { goBack, open } from '@/features/app/navigation';
import { useRecordSet } from '@/features/records/use-records';
import { useToday } from '@/services/use-clock';
import { layout } from '@/theme/tokens';
import { DrillCard } from './drill-card';
import { PinnedVideo } from './pinned-video';
import { setDrillLevel } from './training-actions';
import { formatNeeds } from './wording';

type Params = {
  athleteId: string;
  id: string;
  /** The page lies over a paused run of this drill. */
  from?: 'run';
};

export function DrillScreen(): ReactNode {
  const { athleteId, id, from } = useLocalSearchParams<Params>();
  const session = useSession();
  const recordSet = useRecordSet();
  const today = useToday();
  const athlete = recordSet.get('athlete', athleteId);
  const drill = findDrill(recordSet, id);
  if (!athlete || !drill) return <NotFoundScreen />;

  const currentLevel = getDrillLevel(recordSet, athlete, drill, today);
  const skillNames = details(...drill.skillIds.map((skillId) => recordSet.get('skill', skillId)?.name));
  const isEditable = !from && !!recordSet.get('drill', id);
  const action = from
    ? { title: 'Back to the drill', onPress: goBack }
    : { title: 'Start drill', onPress: () => open('/train', { athleteId, start: id }) };
  const renderLevel = (text: string, index: number): ReactNode => {
    const level = index + 1;
    const isCurrent = level === currentLevel;
    return (
      <Row
        key={level}
        role="radio"
        aria-checked={isCurrent}
        label={details(`Level ${level}`, text)}
        start={
          <View style={layout.inline}>
            <ValueChip value={level} tone={isCurrent ? 'orange' : 'muted'} />
          </View>
        }
        title={text}
        accessory={isCurrent ? 'selected' : 'none'}
        onPress={() => setDrillLevel(session, athleteId, id, level)}
      />
    );
  };
  return (
    <Page
      title={drill.name}
      subtitle={shortName(recordSet, athleteId)}
      onBack={goBack}
      end={isEditable && <Button shape="pill" title="Edit" onPress={() => open('/own-drill', { id })} />}
    >
      <ScrollBody action={action}>
        <DrillCard drill={drill} />
        {drill.levels && (
          <Section title="Level">
            <View role="radiogroup" aria-label="Level">
              <RowGroup>{drill.levels.map(renderLevel)}</RowGroup>
            </View>
          </Section>
        )}
        <PinnedVideo athleteId={athleteId} drillId={id} />
        <RowGroup>
          {!!skillNames && <Row title="Skills" detail={skillNames} />}
          <Row title="Needs" detail={capitalized(formatNeeds(drill.needs) || 'room for five big steps')} />
          {!!drill.minAge && <Row title="Age" detail={`${drill.minAge} and up`} />}
        </RowGroup>
      </ScrollBody>
    </Page>
  );
}
