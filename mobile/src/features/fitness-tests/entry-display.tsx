import type { FitnessTest } from '@cleatbook/domain/fitness-tests/catalogue';
import { isPersonalBest, type TestHistory, type TestResult } from '@cleatbook/domain/fitness-tests/results';
import { formatTestValue, getValueParts } from '@cleatbook/domain/fitness-tests/units';
import { formatClock } from '@cleatbook/domain/timer';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DisplayFill } from '@/components/scoreboard/display';
import { DisplayLine, DisplayText, joinDisplayParts } from '@/components/scoreboard/display-text';
import { RollingNumber } from '@/components/scoreboard/rolling-number';
import { useScoreboardLayout } from '@/components/scoreboard/use-scoreboard-layout';
import { Text } from '@/components/text';
import { useUnit } from '@/features/fitness/use-unit';
import type { TestEntry } from '@/store/settings/fitness-tests';
import { space } from '@/theme/tokens';
import { getEntryPhase } from './entry-model';
import { Readout } from './readout';
import { CountdownReadout, StopwatchReadout } from './timer-readouts';

/** Two longer numbers do not fit side by side in dot-matrix digits. */
const MAX_DOT_MATRIX_LENGTH = 4;

interface Props {
  test: FitnessTest;
  entry: TestEntry;
  history: TestHistory;
  onTimeUp(): void;
}

function EntryReadout({ test, entry, history, onTimeUp }: Props): ReactNode {
  const unit = useUnit();
  const { timer, value } = entry;
  const { countdownSec } = test;
  const { number, unitName } = getValueParts(test, value ?? 0, unit);
  if (timer && countdownSec) {
    const caption = value === undefined ? 'Go' : `${number} ${unitName}`;
    return <CountdownReadout timer={timer} durationSec={countdownSec} caption={caption} onTimeUp={onTimeUp} />;
  }
  if (timer) {
    return <StopwatchReadout timer={timer} formatSeconds={(seconds) => getValueParts(test, seconds, unit).number} />;
  }
  if (getEntryPhase(test, entry) === 'ready') {
    return <Readout value={countdownSec ? formatClock(countdownSec) : number} caption="Ready" />;
  }
  if (value === undefined) {
    const caption = entry.isTimeUp ? `How many ${unitName}?` : unitName;
    return <Readout isDim value={test.measure === 'count' ? '0' : '--'} caption={caption} />;
  }
  const isRecord = isPersonalBest(test, value, history.best?.value);
  return <Readout isFilled={isRecord} value={number} caption={joinDisplayParts(unitName, isRecord && 'New record')} />;
}

function EarlierResults({ test, history: { last, best } }: Pick<Props, 'test' | 'history'>): ReactNode {
  const { isCompact } = useScoreboardLayout();
  const unit = useUnit();
  if (!last) return <DisplayLine tone="dim" text={test.better === 'neither' ? 'First time' : 'First try'} />;

  const formatNumber = ({ value }: TestResult): string => getValueParts(test, value, unit).number;
  const isLong = [last, best ?? last].some((result) => formatNumber(result).length > MAX_DOT_MATRIX_LENGTH);
  const renderResult = (label: string, result: TestResult, alignItems: 'flex-start' | 'flex-end'): ReactNode => (
    <View
      accessible
      role="img"
      aria-label={`${label} ${formatTestValue(test, result.value, unit)}`}
      style={styles.result}
    >
      <View aria-hidden style={{ alignItems }}>
        <DisplayText tone="dim">{label}</DisplayText>
        <RollingNumber value={formatNumber(result)} variant={isCompact || isLong ? 'clock' : 'smallNumber'} />
      </View>
    </View>
  );
  return (
    <View style={styles.results}>
      {renderResult('Last', last, 'flex-start')}
      {best && renderResult('Best', best, 'flex-end')}
    </View>
  );
}

/** The instructions, the timer or the number, and the last and the best result. */
export function EntryDisplay(props: Props): ReactNode {
  const { test, entry, history } = props;
  const { isCompact } = useScoreboardLayout();
  const unit = useUnit();
  const tries = (entry.tries ?? []).map((seconds) => getValueParts(test, seconds, unit).number);
  // A sprint that only just beats the best earns no ticket, so the time that does is shown.
  const recordTarget = test.minGain && history.best ? history.best.value - test.minGain : undefined;
  const instructions = !!test.instructions && (
    <Text tone="controlText" style={styles.instructions}>
      {test.instructions}
    </Text>
  );
  // On a small display the numbers come first, so that they need no scrolling.
  return (
    <>
      {!isCompact && instructions}
      <DisplayFill>
        <EntryReadout {...props} />
        {tries.length > 1 && (
          <DisplayText centered tone="dim">
            {joinDisplayParts('Tries', ...tries)}
          </DisplayText>
        )}
        {recordTarget !== undefined && (
          <DisplayText centered tone="dim">
            {`${formatTestValue(test, recordTarget, unit)} sets a record`}
          </DisplayText>
        )}
      </DisplayFill>
      <EarlierResults test={test} history={history} />
      {isCompact && instructions}
    </>
  );
}

const styles = StyleSheet.create({
  instructions: { marginHorizontal: space.tight },
  result: { flexGrow: 1 },
  results: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', marginHorizontal: space.tight },
});
