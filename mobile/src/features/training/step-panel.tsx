import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { listSwapOptions } from '@cleatbook/domain/training/home-session';
import { listDrillGroups } from '@cleatbook/domain/training/library';
import { type ReactNode, useState } from 'react';
import { SelectPanel } from '@/components/form/select-panel';
import { Panel } from '@/components/overlay/panel';
import { Button } from '@/components/page/button';
import { Text } from '@/components/text';
import { useSession } from '@/features/app/context';
import { useRecordSet } from '@/features/records/use-records';
import { useToday } from '@/services/use-clock';
import { DrillCard } from './drill-card';
import { swapStep } from './training-actions';
import type { SessionRow } from './use-training';
import { describeDrill } from './wording';

interface Props {
  athlete: ActiveRecord<'athlete'>;
  row: SessionRow;
  onClose(): void;
}

function SwapPanel({ athlete, row: { step }, onClose }: Props): ReactNode {
  const session = useSession();
  const recordSet = useRecordSet();
  const today = useToday();
  const drills = listSwapOptions(recordSet, athlete, today, step);
  const skillId = step.kind === 'drill' ? (step.focus?.skillId ?? step.drill.skillIds[0]) : undefined;
  const sameSkillDrills = drills.filter(({ skillIds }) => skillIds.includes(skillId ?? ''));
  const otherGroups = listDrillGroups(recordSet, athlete, today).map((group) => ({
    title: group.title,
    drills: group.drills.filter((drill) => drills.includes(drill) && !sameSkillDrills.includes(drill)),
  }));
  const options = [{ title: 'Same skill', drills: sameSkillDrills }, ...otherGroups].flatMap((group) =>
    group.drills.map((drill) => ({
      value: drill.id,
      title: drill.name,
      detail: describeDrill(recordSet, drill),
      group: group.title,
    })),
  );
  return (
    <SelectPanel
      title="Swap for"
      options={options}
      selection={[]}
      onSelect={(drillId) => swapStep(session, athlete, today, { stepId: step.id, drillId })}
      onClose={onClose}
    />
  );
}

/** Shows one step of today's session, and swaps it for another drill. */
export function StepPanel(props: Props): ReactNode {
  const { row, onClose } = props;
  const [isSwapping, setIsSwapping] = useState(false);
  if (isSwapping) return <SwapPanel {...props} />;
  const footer = (
    <>
      <Button kind="main" title="Swap" onPress={() => setIsSwapping(true)} />
      <Button title="Keep" onPress={onClose} />
    </>
  );
  return (
    <Panel title={row.title} footer={footer} onClose={onClose}>
      <Text tone="muted" centered>
        {row.reason}
      </Text>
      {row.step.kind === 'drill' ? (
        <DrillCard drill={row.step.drill} />
      ) : (
        <Text variant="strong" centered>
          {row.step.test.instructions ?? row.step.test.summary}
        </Text>
      )}
    </Panel>
  );
}
