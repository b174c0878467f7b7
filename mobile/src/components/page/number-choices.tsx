import type { ReactNode } from 'react';
import { Segments } from './segments';

interface Props {
  label: string;
  numbers: readonly number[];
  spoken(number: number): string;
  value: unknown;
  onChange(number: number): void;
}

/** @deprecated Use `Segments` with `columnCount`. */
export function NumberChoices({ numbers, spoken, value, ...props }: Props): ReactNode {
  const options = numbers.map((number) => ({ value: number, title: String(number), label: spoken(number) }));
  return <Segments {...props} columnCount={5} options={options} value={numbers.find((number) => number === value)} />;
}
