import type { FitnessTest } from '@cleatbook/domain/fitness-tests/catalogue';
import { parseTestValue } from '@cleatbook/domain/fitness-tests/input';
import type { TestHistory } from '@cleatbook/domain/fitness-tests/results';
import { type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';
import type { ZodError } from 'zod';
import type { NumberValue } from '@/components/form';
import { triggerHaptic } from '@/components/haptics';
import { Panel } from '@/components/overlay/panel';
import { blockDoubleTap } from '@/components/overlay/touch-blocker';
import { Button } from '@/components/page/button';
import { ErrorNotice } from '@/components/page/error-notice';
import { Text } from '@/components/text';
import { useUnit } from '@/features/fitness/use-unit';
import { layout } from '@/theme/tokens';
import { TestValueInputs } from './test-value-field';
import { formatLastAndBest } from './trend-model';

interface Props {
  athleteName: string;
  test: FitnessTest;
  history: TestHistory;
  initialValue: number | undefined;
  onSave(value: number): void;
  /** Receives what was typed, if it is a valid value, so that closing the panel loses nothing. */
  onClose(value: number | undefined): void;
}

/** Takes a result from the keyboard, over the scoreboard. */
export function ResultPanel({ athleteName, test, history, initialValue, onSave, onClose }: Props): ReactNode {
  const unit = useUnit();
  const [value, setValue] = useState<NumberValue>(initialValue);
  const [error, setError] = useState<ZodError>();
  const firstIssue = error?.issues[0];
  const changeValue = (nextValue: NumberValue): void => {
    setValue(nextValue);
    setError(undefined);
  };
  const saveValue = (): void => {
    if (typeof value !== 'number') {
      triggerHaptic('error');
      return setError(parseTestValue(test, value ?? '', unit).error);
    }
    Keyboard.dismiss();
    onSave(value);
  };
  const closePanel = (): void => {
    Keyboard.dismiss();
    blockDoubleTap();
    onClose(typeof value === 'number' ? value : undefined);
  };
  return (
    <Panel title={`${athleteName}: ${test.name}`} onClose={closePanel}>
      {history.last && (
        <Text centered variant="detail" tone="muted">
          {formatLastAndBest(test, history, unit)}
        </Text>
      )}
      <View style={layout.inline}>
        <TestValueInputs
          autoFocus
          isLarge
          test={test}
          label="Result"
          value={value}
          isInvalid={!!error}
          onChange={changeValue}
          onSubmitEditing={saveValue}
        />
      </View>
      {firstIssue && <ErrorNotice error={firstIssue} />}
      <Button kind="main" title="Save result" onPress={saveValue} />
      <Button title="Back" onPress={closePanel} />
    </Panel>
  );
}
