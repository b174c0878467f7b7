import type { Day } from '@cleatbook/domain/days';
import { dayRange, type DayRange, lastDays } from '@cleatbook/domain/reports/range';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { DateField, FieldGroup } from '@/components/form';
import { Segments } from '@/components/page/segments';

/** So many days up to today, which moves on at midnight, or two dates. */
export type Span = number | DayRange;

const CUSTOM = 0;
const SPANS = [
  { value: 7, title: '7 days' },
  { value: 30, title: '30 days' },
  { value: CUSTOM, title: 'Custom' },
];

export function rangeOf(span: Span, today: Day): DayRange {
  return typeof span === 'number' ? lastDays(span, today) : span;
}

function DatePair({ range, onChange }: { range: DayRange; onChange(range: DayRange): void }): ReactNode {
  const form = useForm({ resolver: zodResolver(dayRange), values: range, mode: 'onChange' });
  // A date picked past the other end takes that end along.
  const pick = (from: Day, to: Day): void => {
    if (dayRange.safeParse({ from, to }).success) onChange({ from, to });
  };
  return (
    <FieldGroup>
      <DateField
        form={form}
        name="from"
        label="From"
        onChange={(from) => pick(from, from > range.to ? from : range.to)}
      />
      <DateField form={form} name="to" label="To" onChange={(to) => pick(to < range.from ? to : range.from, to)} />
    </FieldGroup>
  );
}

export function RangePicker({
  span,
  today,
  onChange,
}: {
  span: Span;
  today: Day;
  onChange(span: Span): void;
}): ReactNode {
  return (
    <>
      <Segments
        label="Dates"
        options={SPANS}
        value={typeof span === 'number' ? span : CUSTOM}
        onChange={(days) => onChange(days === CUSTOM ? rangeOf(span, today) : days)}
      />
      {typeof span !== 'number' && <DatePair range={span} onChange={onChange} />}
    </>
  );
}
