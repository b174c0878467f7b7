import type { Period } from '@cleatbook/domain/periods';
import type { ReactNode } from 'react';
import { Segments } from '@/components/page/segments';

const OPTIONS: Record<Period, { title: string; label?: string }> = {
  '3m': { title: '3M', label: '3 months' },
  '6m': { title: '6M', label: '6 months' },
  season: { title: 'Season' },
  '1y': { title: '1Y', label: '1 year' },
  all: { title: 'All' },
};

const CHART_PERIODS: readonly Period[] = ['3m', 'season', '1y', 'all'];

interface Props {
  periods?: readonly Period[];
  value: Period;
  onChange(period: Period): void;
}

/** The ranges under a chart. */
export function PeriodSegments({ periods = CHART_PERIODS, value, onChange }: Props): ReactNode {
  const options = periods.map((period) => ({ value: period, ...OPTIONS[period] }));
  return <Segments label="Range" options={options} value={value} onChange={onChange} />;
}
