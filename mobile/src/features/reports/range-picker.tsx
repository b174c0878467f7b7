import type { Day } from '@cleatbook/domain/days';
import { dayRange, type DayRange } from '@cleatbook/domain/reports/range';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { DateField, FieldGroup } from '@/components/form';
import { Segments } from '@/components/page/segments';
import { getSpanRange, type ReportSpan } from './report-model';

const SPAN_OPTIONS = [
  { value: 7, title: '7 days' },
  { value: 30, title: '30 days' },
  { value: 'season', title: 'Season' },
  { value: 'custom', title: 'Custom' },
] as const;

function DateFields({ range, onChange }: { range: DayRange; onChange(range: DayRange): void }): ReactNode {
  const form = useForm({ resolver: zodResolver(dayRange), values: range, mode: 'onChange' });
  const changeRange = (from: Day, to: Day): void => {
    if (dayRange.safeParse({ from, to }).success) onChange({ from, to });
  };
  // A date picked past the other end takes that end along.
  return (
    <FieldGroup>
      <DateField
        form={form}
        name="from"
        label="From"
        onChange={(from) => changeRange(from, from > range.to ? from : range.to)}
      />
      <DateField
        form={form}
        name="to"
        label="To"
        onChange={(to) => changeRange(to < range.from ? to : range.from, to)}
      />
    </FieldGroup>
  );
}

interface Props {
  span: ReportSpan;
  today: Day;
  onChange(span: ReportSpan): void;
}

export function RangePicker({ span, today, onChange }: Props): ReactNode {
  const isCustom = typeof span === 'object';
  return (
    <>
      <Segments<(typeof SPAN_OPTIONS)[number]['value']>
        label="Dates"
        options={SPAN_OPTIONS}
        value={isCustom ? 'custom' : span}
        onChange={(value) => onChange(value === 'custom' ? getSpanRange(span, today) : value)}
      />
      {isCustom && <DateFields range={span} onChange={onChange} />}
    </>
  );
}
