import type { Day } from '@cleatbook/domain/days';
import type { FitnessTest } from '@cleatbook/domain/fitness-tests/catalogue';
import type { TestHistory } from '@cleatbook/domain/fitness-tests/results';
import {
  formatTestValue,
  getDisplayChange,
  getDisplayUnit,
  getValueParts,
} from '@cleatbook/domain/fitness-tests/units';
import { getPeriodStart, type Period } from '@cleatbook/domain/periods';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { ChartPanel } from '@/components/chart/chart-panel';
import { PeriodSegments } from '@/components/chart/period-segments';
import { formatSince, nearDate, shortDate } from '@/components/format';
import { Change } from '@/components/page/change';
import { LargeNumber } from '@/components/page/large-number';
import { useUnit } from '@/features/fitness/use-unit';
import { layout } from '@/theme/tokens';
import { getDailyPoints } from './trend-model';

interface Props {
  test: FitnessTest;
  history: TestHistory;
  goalValue: number | undefined;
  today: Day;
}

/** The last result as one large number, over its chart and the choice of range. */
export function TestChart({ test, history: { results, last, best }, goalValue, today }: Props): ReactNode {
  const unit = useUnit();
  const seasonStart = getPeriodStart('season', today);
  const [chosenPeriod, setChosenPeriod] = useState<Period>();
  if (!last) return null;

  const period = chosenPeriod ?? (results.filter(({ date }) => date >= seasonStart).length > 1 ? 'season' : 'all');
  const periodStart = getPeriodStart(period, today);
  const periodResults = results.filter(({ date }) => date >= periodStart);
  const points = getDailyPoints(test, periodResults);
  const formatValue = (value: number): string => formatTestValue(test, value, unit);
  const description = points
    .filter((_, index) => index === 0 || index === points.length - 1)
    .map(({ day, value }) => `${formatValue(value)} on ${shortDate(day, today)}`);
  const first = periodResults[0] ?? last;
  const delta = getDisplayChange(test, first.value, last.value, unit);
  const deltaText = delta === 0 ? 'Same' : `${Math.abs(delta)} ${getDisplayUnit(test, unit).symbol}`.trim();
  const { number, symbol, unitName } = getValueParts(test, last.value, unit);
  return (
    <View style={layout.cards}>
      <LargeNumber
        caption={nearDate(last.date, today)}
        value={number}
        unit={test.countNoun ? unitName : symbol}
        facts={best && [`Best ${formatValue(best.value)}`]}
      >
        {first !== last && <Change delta={delta} text={`${deltaText} ${formatSince(first.date, today)}`} />}
      </LargeNumber>
      <ChartPanel
        accessibilityLabel={`Result chart: ${description.join(' to ')}`}
        points={points}
        goal={goalValue === undefined ? undefined : { label: `Goal ${formatValue(goalValue)}`, value: goalValue }}
        emptyText="No result in this range"
        today={today}
      />
      <PeriodSegments value={period} onChange={setChosenPeriod} />
    </View>
  );
}
