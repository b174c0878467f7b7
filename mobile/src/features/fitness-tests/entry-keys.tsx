import type { FitnessTest } from '@cleatbook/domain/fitness-tests/catalogue';
import { getDisplayUnit } from '@cleatbook/domain/fitness-tests/units';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ControlRow } from '@/components/scoreboard/control-row';
import { Key } from '@/components/scoreboard/key';
import { LargeKey } from '@/components/scoreboard/large-key';
import { useUnit } from '@/features/fitness/use-unit';
import type { TestEntry } from '@/store/settings/fitness-tests';
import { getEntryPhase } from './entry-model';

interface Props {
  test: FitnessTest;
  entry: TestEntry;
  onStart(): void;
  onStop(): void;
  /** `step` is in display units. */
  onStep(step: number): void;
  onType(): void;
  onSave(value: number): void;
}

function MainKey({ test, entry, onStart, onStop, onType, onSave }: Props): ReactNode {
  const phase = getEntryPhase(test, entry);
  const { value } = entry;
  if (phase === 'ready') return <LargeKey title="Start" onPress={onStart} />;
  if (phase === 'running' && test.countdownSec) return <LargeKey title="Cancel" finish="metal" onPress={onStop} />;
  if (phase === 'running') return <LargeKey title="Stop" onPress={onStop} />;
  if (value === undefined) return <LargeKey title="Enter result" onPress={onType} />;
  return <LargeKey title="Save" onPress={() => onSave(value)} />;
}

export function EntryKeys(props: Props): ReactNode {
  const { test, entry, onStart, onStep, onType } = props;
  const [smallStep, largeStep] = getDisplayUnit(test, useUnit()).steps;
  const phase = getEntryPhase(test, entry);
  const isEntering = phase === 'entering';
  // A helper can tally touches while the countdown runs.
  const canStep = isEntering || (phase === 'running' && test.measure === 'count');
  const leftKeys = (
    <>
      <Key
        shape="square"
        icon={Plus}
        accessibilityLabel={`Add ${smallStep}`}
        disabled={!canStep}
        onPress={() => onStep(smallStep)}
      />
      <Key
        shape="square"
        icon={Minus}
        accessibilityLabel={`Take away ${smallStep}`}
        disabled={!canStep}
        onPress={() => onStep(-smallStep)}
      />
    </>
  );
  const rightKeys = (
    <>
      {test.measure === 'time' ? (
        <Key shape="square" title="Again" disabled={!isEntering} onPress={onStart} />
      ) : (
        <Key shape="square" title={`+${largeStep}`} disabled={!isEntering} onPress={() => onStep(largeStep)} />
      )}
      <Key
        shape="square"
        icon={Keyboard}
        accessibilityLabel="Type the result"
        disabled={phase === 'running'}
        onPress={onType}
      />
    </>
  );
  return (
    <ControlRow left={leftKeys} right={rightKeys}>
      <MainKey {...props} />
    </ControlRow>
  );
}
