import type { ReactNode } from 'react';
import { Segments } from '@/components/page/segments';

const MAX_COLUMN_COUNT = 5;

interface Props {
  /** Names each number, as in "Rating 8". */
  label: string;
  numbers: readonly number[];
  value: unknown;
  onChange(value: number): void;
}

/** Numbers of which one is selected, five to a line. */
export function NumberGrid({ label, numbers, value, onChange }: Props): ReactNode {
  return (
    <Segments
      label={`${label} choices`}
      options={numbers.map((number) => ({ value: number, title: String(number), label: `${label} ${number}` }))}
      columnCount={Math.min(numbers.length, MAX_COLUMN_COUNT)}
      value={numbers.find((number) => number === value)}
      onChange={onChange}
    />
  );
}
