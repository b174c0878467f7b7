import { shortName } from '@cleatbook/domain/athletes/roster';
import { getHomePlan } from '@cleatbook/domain/training/home-plan';
import { DRILL_NEEDS, MAX_SESSIONS_PER_WEEK } from '@cleatbook/domain/training/records';
import type { ReactNode } from 'react';
import { toggleValue } from '@/components/form/select-model';
import { Panel } from '@/components/overlay/panel';
import { Button } from '@/components/page/button';
import { RowGroup } from '@/components/page/card';
import { Section } from '@/components/page/section';
import { Segments } from '@/components/page/segments';
import { Toggle } from '@/components/page/toggle';
import { Text } from '@/components/text';
import { useSession } from '@/features/app/context';
import { useRecordSet } from '@/features/records/use-records';
import { saveHomePlan } from './training-actions';
import { NEED_LABELS } from './wording';

const FREQUENCY_OPTIONS = Array.from({ length: MAX_SESSIONS_PER_WEEK + 1 }, (_, count) => ({
  value: count,
  title: count === 0 ? 'Off' : String(count),
}));

/** Each change is saved at once. */
export function HomeSetupPanel({ athleteId, onClose }: { athleteId: string; onClose(): void }): ReactNode {
  const session = useSession();
  const recordSet = useRecordSet();
  const { sessionsPerWeek, available, isHomeKnown } = getHomePlan(recordSet, athleteId);
  const confirmSetup = (): void => {
    if (!isHomeKnown) saveHomePlan(session, athleteId, { available: [] });
    onClose();
  };
  return (
    <Panel
      title={`Home setup for ${shortName(recordSet, athleteId)}`}
      footer={<Button kind="main" title="Done" onPress={confirmSetup} />}
      onClose={onClose}
    >
      <Section title="Sessions a week">
        <Segments
          label="Sessions a week"
          options={FREQUENCY_OPTIONS}
          value={sessionsPerWeek}
          onChange={(count) => saveHomePlan(session, athleteId, { sessionsPerWeek: count })}
        />
      </Section>
      <Section title="At home we have">
        <RowGroup>
          {DRILL_NEEDS.map((need) => (
            <Toggle
              key={need}
              title={NEED_LABELS[need].title}
              detail={NEED_LABELS[need].detail}
              isOn={available.includes(need)}
              onChange={() => saveHomePlan(session, athleteId, { available: toggleValue(available, need) })}
            />
          ))}
        </RowGroup>
      </Section>
      <Text variant="detail" tone="muted" centered>
        A ball is enough. Shoes or cups work as cones.
      </Text>
    </Panel>
  );
}
